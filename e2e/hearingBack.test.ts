import { addDays } from "@athlete-monitor/domain/calendar";
import { expect, test } from "vitest";
import { cardOf, planSession } from "../server/test/support/records";
import { accessFaults } from "./support/axe";
import { answer, answersOf, checkIn, places, sliderScores } from "./support/checkIn";
import { SMALL_PHONE, type Phone } from "./support/phone";
import { useClub } from "./support/useClub";
import { MONDAY, type Club } from "./support/world";

const openClub = useClub({ serviceWorkers: "block" });

const USUAL = [4, 4, 4, 3, 3];
const PHYSIO = "See the physio at 08:30";
const LONG = "Ice it tonight, skip the sprints, and find me before the warm-up. ".repeat(4).trim();

const day = (days: number) => addDays(MONDAY, days);
const morningOf = (club: Club, days: number, time = "07:00") =>
  club.travelTo(`${day(days)}T${time}:00Z`);
const save = (club: Club, days: number, more = {}) =>
  club.athlete.ok("PUT", `/wellness/${day(days)}`, answersOf(USUAL, more));
const reply = async ({ coach, athlete }: Club, text: string) => {
  const { version } = await cardOf(coach, athlete);
  await coach.ok("POST", `/athletes/${athlete.id}/seen`, { version, reply: text });
};
const setStatus = ({ coach, athlete }: Club, status: object) =>
  coach.ok("PUT", `/athletes/${athlete.id}/status`, status);
const changeTeam = ({ coach, team }: Club, change: object) =>
  coach.ok("PATCH", `/teams/${team.id}`, change);

const wakeOn = async (club: Club, phone: Phone, days: number, time?: string) => {
  await morningOf(club, days, time);
  await phone.wake();
  await phone.page
    .getByRole("banner")
    .getByText(`${9 + days} Mar`)
    .waitFor();
  await sliderScores(phone);
};
const openOn = async (club: Club, phone: Phone, days: number, time?: string) => {
  await phone.kill();
  await morningOf(club, days, time);
  await phone.launch();
  await sliderScores(phone);
};

test("a reply shows live on the result, on the next form while unread, and in History, offline too", async () => {
  const club = await openClub({ serviceWorkers: "allow" });
  const phone = await club.openPhone({ as: club.athlete });
  await checkIn(phone, USUAL);
  await phone.sees("Sent to staff");
  await reply(club, PHYSIO);
  await phone.sees("Reply from Coach");
  await phone.sees(PHYSIO);
  expect(await accessFaults(phone.page)).toEqual([]);

  await phone.goOffline();
  await openOn(club, phone, 1);
  await phone.sees(PHYSIO);
  await checkIn(phone, USUAL);
  await phone.sees(/To your check-in of Mon,? 9 Mar/);
  await phone.button("Got it").waitFor({ state: "hidden" });

  await wakeOn(club, phone, 2);
  expect(await phone.text(PHYSIO).count()).toBe(0);
  await phone.tab("History").tap();
  await phone.sees("Reply from Coach");
  await phone.sees(PHYSIO);
});

test("a reply that was read stays through an edit and is not shown again, unless staff change it", async () => {
  const club = await openClub();
  await save(club, 0);
  await reply(club, PHYSIO);
  const phone = await club.openPhone({ as: club.athlete });
  await phone.button("Got it").tap();
  await phone.button("Got it").waitFor({ state: "hidden" });
  await phone.goOffline();
  await phone.button("Edit").tap();
  await checkIn(phone, [2]);
  await phone.sees(PHYSIO);
  await phone.goOnline();
  await phone.sees("Sent to staff");

  await openOn(club, phone, 1);
  expect(await phone.text(PHYSIO).count()).toBe(0);
  await reply(club, "Make that 09:00");
  await phone.sees("Make that 09:00");
});

test("a new sign-in is shown only the last reply, and a late one reaches an athlete who has answered today", async () => {
  const club = await openClub();
  for (const days of [0, 1]) {
    await morningOf(club, days);
    await save(club, days);
    await reply(club, `Reply ${days}`);
  }
  await morningOf(club, 2);
  const phone = await club.openPhone({ as: club.athlete });
  await phone.button(/Reply 1/).tap();
  expect(await phone.page.getByRole("dialog").textContent()).not.toContain("Reply 0");
  await phone.button("Got it").tap();

  await save(club, 2);
  await phone.sees("Today's total");
  await wakeOn(club, phone, 3);
  await phone.goOffline();
  await checkIn(phone, USUAL);
  await reply(club, PHYSIO);
  await phone.goOnline();
  await phone.sees(/To your check-in of Wed,? 11 Mar/);
  await phone.button("Got it").waitFor();
});

test("a reply, a status and a break that arrive move no slider, and open in full at 200% text", async () => {
  const club = await openClub();
  await save(club, 0);
  await morningOf(club, 1);
  const phone = await club.openPhone({ as: club.athlete, viewport: SMALL_PHONE, textScale: 2 });
  await answer(phone, [2]);
  const before = await places(phone);
  await reply(club, LONG);
  await setStatus(club, { status: "out", note: "Until the scan" });
  await changeTeam(club, { addBreak: { from: day(1), to: day(2) } });
  const line = phone.button(/Reply from Coach · Out of training · Team break/);
  await line.waitFor();
  expect((await places(phone)).slice(2)).toEqual(before.slice(1));

  await line.tap();
  const dialog = phone.page.getByRole("dialog");
  await dialog.getByText(LONG).waitFor();
  await dialog.getByText("Until the scan").waitFor();
  expect(await accessFaults(phone.page)).toEqual([]);
  await phone.button("Got it").tap();
  await dialog.waitFor({ state: "detached" });
  expect(await sliderScores(phone)).toEqual([2, 0, 0, 0, 0]);
});

test("offline too, a status ends by itself, the reminder follows the team's time, and a free day asks for nothing", async () => {
  const club = await openClub({ serviceWorkers: "allow" });
  await setStatus(club, { status: "away", from: day(4), until: day(5) });
  const phone = await club.openPhone({ as: club.athlete });
  await setStatus(club, { status: "modified", until: day(1), note: "No sprints" });
  await phone.sees(/Modified training until Tue,? 10 Mar/);
  expect(await phone.text("Get a reminder").count()).toBe(0);
  await checkIn(phone, USUAL);
  await changeTeam(club, { reminderTime: "06:45", daysOff: [4] });
  await phone.sees("Get a reminder at 06:45?");
  await phone.button("No thanks").tap();
  await phone.losesSightOf("Get a reminder");

  await phone.goOffline();
  await openOn(club, phone, 1);
  await phone.sees(/Modified training until Tue,? 10 Mar/);
  await checkIn(phone, USUAL);
  await phone.sees("No sprints");
  await phone.sees(/Away from Fri,? 13 Mar until Sat,? 14 Mar/);
  await wakeOn(club, phone, 2, "06:50");
  await phone.sees("Today's check-in is waiting");
  expect(await phone.text("Modified").count()).toBe(0);
  for (const [days, why] of [
    [3, "Day off"],
    [4, "Away until"],
  ] as const) {
    await wakeOn(club, phone, days, "09:00");
    await phone.sees(why);
    await phone.sees("Check in only if you feel like it.");
    await phone.tab("History").tap();
    await phone.sees("Last 28 days");
    expect(await phone.text("check-in is waiting").count()).toBe(0);
    await phone.tab("Check-in").tap();
  }
  await phone.goOnline();
  await checkIn(phone, USUAL);
  await phone.sees("Sent to staff");
});

test("the result says what moved, and History counts expected days from joining", async () => {
  const club = await openClub();
  await changeTeam(club, { daysOff: [7] });
  for (const days of [0, 1, 2, 3, 4, 5, 7, 8, 10, 11, 12]) {
    await morningOf(club, days);
    await save(club, days, { sleepHours: days < 8 ? 9 : 6 });
  }
  await morningOf(club, 14);
  const phone = await club.openPhone({ as: club.athlete });
  await checkIn(phone, [4, 4, 2, 3, 3]);
  await phone.sees("Muscle soreness moved most: “Sore” today, usually “Barely”.");
  await phone.sees("You slept 6.4 h a night in the last 7 days, and 9 h the week before.");
  await phone.sees("2 below your usual 18");
  await phone.sees("Usual 18");
  expect(
    await phone.page.getByRole("img", { name: /^Last 7 days/ }).getAttribute("aria-label"),
  ).toBe("Last 7 days: Tue 18, Wed none, Thu 18, Fri 18, Sat 18, Sun off, Mon 16");
  expect(await phone.text("Someone to talk to").count()).toBe(0);

  await phone.tab("History").tap();
  await phone.sees("Check-ins since 9 Mar");
  await phone.sees("12 of 13");
  const history = phone.page.getByRole("main").filter({ hasText: "Each answer" });
  expect(await history.getByText(/usual/i).count()).toBe(1);
  expect(await history.getByText("No check-in").count()).toBe(1);
  expect(await history.getByText("Day off").count()).toBe(2);
  const items = phone.page.getByRole("slider", { name: "Each answer" });
  expect(await items.getAttribute("aria-valuetext")).toContain("Muscle soreness 2; Stress 3");
  expect(await accessFaults(phone.page)).toEqual([]);
});

test("the form names all staff, and a request to talk ends with who talked, offline too", async () => {
  const club = await openClub({ serviceWorkers: "allow" });
  const { coach, athlete } = club;
  const phone = await club.openPhone({ as: athlete });
  await phone.sees("All staff can read this: Coach.");
  await checkIn(phone, [3, 3, 3, 3, 1]);
  await phone.sees("Speak to a coach or another trusted adult.");
  for (let number = 2; number <= 12; number += 1) {
    await club.server.join(coach, `Staff ${String(number).padStart(2, "0")}`, "staff");
  }
  const contact = "The welfare officer, in room 2";
  await changeTeam(club, { contact });
  await phone.sees(contact);

  await phone.goOffline();
  await wakeOn(club, phone, 1);
  await phone.button("Comment").tap();
  await phone.sees(`Coach, Staff 02 and 10 more. For anything private: ${contact}`);
  await phone.button("I'd like to talk").tap();
  await checkIn(phone, USUAL);
  await phone.sees(contact);
  await phone.sees("Staff may not see your check-in at once. This app is not for emergencies.");

  await morningOf(club, 1, "16:30");
  await phone.goOnline();
  await phone.sees("Sent to staff");
  const { version } = await cardOf(coach, athlete);
  await coach.ok("POST", `/athletes/${athlete.id}/talked`, { version });
  await phone.sees("Coach talked with you");
  await phone.sees(/Tue,? 10 Mar.* 16:30/);
  expect(await accessFaults(phone.page)).toEqual([]);

  await phone.goOffline();
  await openOn(club, phone, 2);
  await phone.button(/Coach talked with you/).waitFor();
  await phone.button("Who can read this").tap();
  expect(await phone.page.getByRole("dialog").textContent()).toMatch(
    /CoachStaff 02.*Staff 12.*room 2/,
  );
  await phone.button("Got it").tap();
  await phone.tab("History").tap();
  await phone.page
    .getByRole("main")
    .filter({ hasText: /Last 28 days.*Coach talked with you/ })
    .waitFor();
});

test("the result describes a slide, and draws a queued rating whose minutes are in any script's digits", async () => {
  const club = await openClub();
  for (let days = 0; days <= 20; days += 1) {
    await morningOf(club, days);
    await save(club, days, days > 15 ? { sleep: 2, fatigue: 2 } : {});
  }
  await planSession(club.coach, day(19), club.athletes);
  const phone = await club.openPhone({ as: club.athlete });
  await phone.sees("low on 5 of the last 7 days. In the weeks before, it was usually 18.");
  const training = (name: string) => phone.page.getByRole("img", { name, exact: true }).waitFor();
  await training("Training load: Sat not rated");

  await phone.goOffline();
  await phone.button("Rate").tap();
  await phone.page.getByRole("radio", { name: /^5/ }).tap();
  for (const [typed, fault] of [
    ["1,000", "Must be 600 or less"],
    ["0x10", "Enter a whole number"],
  ]) {
    await phone.field("Minutes").fill(typed);
    await phone.button("Save rating").tap();
    await phone.sees(fault);
  }
  await phone.field("Minutes").fill("٦٠");
  await phone.button("Save rating").tap();
  await phone.button("Back").tap();
  await training("Training load: Sat 300");
});
