import { addDays } from "@athlete-monitor/domain/calendar";
import { expect, test } from "vitest";
import { logLoad, metricsOf, planSession } from "../../server/test/support/records";
import { accessFaults } from "../support/axe";
import { readDisk } from "../support/disk";
import { useClub } from "../support/useClub";
import { MONDAY, type Club } from "../support/world";
import { checkbox, choose, dialogButton, openAthlete, openSetting, radio } from "./screens";

const openClub = useClub({ serviceWorkers: "block" });

const loadOn = async (club: Club, date: string) =>
  (await metricsOf(club.coach, club.athlete, date, date)).days[0].dailyLoad;

const openSessions = async (club: Club) => {
  const phone = await club.openPhone({ as: club.coach });
  await phone.tab("Sessions").click();
  return phone;
};

test("acceptance check 5: session load", async () => {
  const club = await openClub();
  const athlete = await club.openPhone({ as: club.athlete });
  const coach = await openSessions(club);
  await coach.sees("No sessions yet");
  await coach.button("New session").click();
  await coach.field("Planned minutes").fill("90");
  await checkbox(coach, "Everyone").click();
  await coach.button("Save session").click();
  await coach.sees("Not rated");

  await athlete.button("Rate").click();
  expect(await athlete.field("Minutes").inputValue()).toBe("90");
  await athlete.button("Save rating").click();
  await athlete.sees("Choose an effort");
  await radio(athlete, /^7/).click();
  await athlete.sees(/effort × minutes\)\s*630/);
  await athlete.button("Save rating").click();
  await athlete.sees("Nothing to rate");

  await coach.sees("Load 630");
  await coach.button("Back").click();
  await coach.tab("Dashboard").click();
  await openAthlete(coach);
  await coach.sees(/Load today\s*630/);
  expect(await loadOn(club, MONDAY)).toBe(630);
});

test("an athlete rates, skips and corrects sessions offline, and all of it arrives", async () => {
  const club = await openClub();
  await planSession(club.coach, "2026-03-08", club.athletes);
  await planSession(club.coach, MONDAY, club.athletes);
  await planSession(club.coach, "2026-03-10", club.athletes);
  const phone = await club.openPhone({ as: club.athlete });
  await phone.sees("2 sessions to rate");
  await phone.goOffline();

  await openSetting(phone, "My session ratings");
  // Tapping another session asks before a chosen effort is lost.
  await radio(phone, /^7/).click();
  await phone.button(/^Training, Sun/).click();
  await dialogButton(phone, "Cancel").click();
  expect(await radio(phone, /^7/).isChecked()).toBe(true);
  await expect.poll(() => accessFaults(phone.page)).toEqual([]);
  await phone.button(/^Training, Sun/).click();
  await dialogButton(phone, "Discard and leave").click();
  await phone.button(/^Training, Mon/).click();
  await phone.page.getByRole("heading", { name: /^Training, Mon/ }).waitFor();
  expect(await radio(phone, /^7/).isChecked()).toBe(false);

  await radio(phone, /^0/).click();
  await phone.button("Save rating").click();
  await phone.sees(/Saved: Training, Mon/);
  await radio(phone, "I did not take part").click();
  await phone.button("Save rating").click();
  await phone.button(/Effort 0, 90 min/).click();
  await radio(phone, /^4/).click();
  await phone.button("Save rating").click();
  await phone.sees("Saved offline");

  await phone.goOnline();
  await expect
    .poll(async () => (await club.athlete.ok("GET", "/session-loads")).loads)
    .toMatchObject([{ status: "pending" }, { load: 360 }, { status: "skipped" }]);
});

test("a session form names what is wrong, asks before it is left, follows the roster and outlasts a lost reply", async () => {
  const club = await openClub();
  const phone = await openSessions(club);
  await phone.button("New session").click();
  await phone.field("Planned minutes").fill("601");
  await phone.button("Save session").click();
  await phone.sees("Must be 600 or less");
  await phone.sees("Athletes: Choose at least one");
  await expect.poll(() => accessFaults(phone.page)).toEqual([]);

  await phone.button("Back").click();
  await dialogButton(phone, "Cancel").click();
  expect(await phone.field("Planned minutes").inputValue()).toBe("601");
  await phone.page.goBack();
  await dialogButton(phone, "Discard and leave").click();
  await phone.sees("No sessions yet");

  // Log session ticks an athlete who has joined since the form last read the roster.
  await phone.tab("Dashboard").click();
  const newcomer = await club.server.join(club.coach, "Athlete 02");
  await openAthlete(phone, "Athlete 02");
  await phone.button("Log session").click();
  expect(await checkbox(phone, "Athlete 02").isChecked()).toBe(true);

  // A session whose reply is lost is sent again, and made once.
  phone.network.fate = (call) => (call === "POST /sessions" ? "loseReply" : "pass");
  await choose(phone, "Type", "Gym");
  await phone.button("Save session").click();
  await phone.sees("Not rated");
  await expect.poll(() => phone.network.count("POST /sessions")).toBeGreaterThan(0);
  phone.network.become("pass");
  await phone.losesSightOf("Saved offline");
  expect((await club.coach.ok("GET", "/sessions")).sessions).toMatchObject([{ type: "gym" }]);
  expect((await newcomer.ok("GET", "/session-loads")).loads).toHaveLength(1);

  await phone.button("Back").click();
  await phone.button("Generate insight").waitFor();
  await club.coach.ok("DELETE", `/members/${newcomer.id}`);
  await phone.sees("No longer an athlete of this team");
  expect(await phone.button(/^(Log session|Generate insight)$/).count()).toBe(0);
  await phone.tab("Load").click();
  await phone.sees("No longer an athlete of this team");
});

test("a session is corrected and deleted after saying what goes, and a wrong year is asked about and shown", async () => {
  const club = await openClub({ athletes: 2 });
  await logLoad(club.coach, club.athlete, MONDAY, 500);
  const phone = await openSessions(club);
  await phone.button(/^Training/).click();
  await phone.button("Correct session").click();
  await checkbox(phone, "Athlete 01").click();
  await phone.sees("Saving removes the ratings of Athlete 01");
  await checkbox(phone, "Everyone").click();
  await phone.page.getByLabel("Date", { exact: true }).fill("2026-03-10");
  await phone.button("Save session").click();
  await phone.sees("clears the answers of Athlete 01.");
  await dialogButton(phone, "Cancel").click();
  await phone.page.getByLabel("Date", { exact: true }).fill("2026-03-08");
  await phone.button("Save session").click();
  await phone.button(/^Athlete 02/).waitFor();
  expect([await loadOn(club, "2026-03-08"), await loadOn(club, MONDAY)]).toEqual([500, 0]);

  await phone.button("Delete session").click();
  await phone.sees(/removes Training, Sun,? 8 Mar and its ratings \(1\)/);
  await dialogButton(phone, "Delete session").click();
  await phone.sees("No sessions yet");
  expect(await loadOn(club, "2026-03-08")).toBe(0);

  const date = phone.page.getByLabel("Date", { exact: true });
  await phone.button("New session").click();
  await checkbox(phone, "Everyone").click();
  await date.fill("2027-03-09");
  await phone.button("Save session").click();
  await phone.sees(/9 Mar 2027 is 365 days from now/);
  await dialogButton(phone, "Cancel").click();
  await date.fill("2025-03-09");
  await phone.button("Save session").click();
  await phone.sees(/9 Mar 2025 was 365 days ago/);
  expect(phone.network.count("POST /sessions")).toBe(0);
  await dialogButton(phone, "Save with this date").click();
  await phone.sees(/^Date\s*Sun,? 9 Mar 2025/);

  // A date that stays as it is has been asked about already.
  await phone.losesSightOf("Saved offline");
  await phone.button("Correct session").click();
  await phone.field("Planned minutes").fill("75");
  await phone.button("Save session").click();
  await phone.sees(/^Planned minutes\s*75/);
  await phone.button("Delete session").click();
  await phone.sees(/removes Training, Sun,? 9 Mar 2025/);
  await dialogButton(phone, "Cancel").click();
  await phone.button("Back").click();
  await phone.page.getByRole("heading", { name: /^Sun,? 9 Mar 2025$/ }).waitFor();
});

test("the list opens on today with no signal, then loads the rest, and reaches older and planned sessions", async () => {
  const club = await openClub();
  for (let daysAgo = -35; daysAgo <= 38; daysAgo += 1) {
    await planSession(club.coach, addDays(MONDAY, -daysAgo), club.athletes);
  }
  const phone = await club.openPhone({ as: club.coach });
  await expect
    .poll(async () => Object.values(await readDisk(phone)).join())
    .toContain("plannedMinutes");
  await phone.goOffline();
  await phone.tab("Sessions").click();
  await phone.sees("Any other sessions appear when");
  const days = phone.page.getByRole("heading", { level: 2 });
  expect(await days.first().textContent()).toBe("Today");
  await phone.page.evaluate(`new MutationObserver(() => {
    const text = document.body.textContent;
    if (text.includes("Show older")) window.textWithButton ??= text;
  }).observe(document.body, { childList: true, subtree: true })`);
  await phone.goOnline();
  await phone.button("Show older sessions").click();
  // A row drawn later than the button would push it from under a thumb.
  expect(await phone.page.evaluate("window.textWithButton")).toMatch(/Sat,? 31 Jan/);
  await expect
    .poll(async () => {
      await phone.page.mouse.wheel(0, 2000);
      return phone.text(/Fri,? 30 Jan/).isVisible();
    })
    .toBe(true);

  await phone.tab("Planned").click();
  await phone.sees(/Mon,? 13 Apr/);
  expect(await days.first().textContent()).toMatch(/Tue,? 10 Mar/);
});

test("two trainings of a day are told apart by their start, and each is asked for at its end", async () => {
  const club = await openClub();
  const coach = await openSessions(club);
  await coach.button("New session").click();
  await coach.field(/^Start time/).fill("25");
  await checkbox(coach, "Everyone").click();
  await coach.button("Save session").click();
  await coach.sees("Enter a time such as 17:30");
  await coach.field(/^Start time/).fill("7h30");
  await coach.field(/^Start time/).blur();
  expect(await coach.field(/^Start time/).inputValue()).toBe("07:30");
  await coach.button("Save session").click();
  await coach.sees("Not rated");
  await coach.button("Back").click();
  const evening = await planSession(club.coach, MONDAY, club.athletes);
  await club.coach.ok("PATCH", `/sessions/${evening.id}`, { startTime: "17:30" });
  await coach.button(/^Training at 07:30/).waitFor();
  await coach.button(/^Training at 17:30/).waitFor();
  expect(await coach.text("unrated").count()).toBe(0);

  const athlete = await club.openPhone({ as: club.athlete });
  await openSetting(athlete, "My session ratings");
  await athlete.sees("Not over yet");
  await athlete.sees("Nothing to rate");
  await athlete.button("Back").click();
  await athlete.tab("History").click();
  await athlete.goOffline();
  await club.travelTo(`${MONDAY}T08:29:58Z`);
  await athlete.sees("1 session to rate");
  await athlete.button("Rate").click();
  await athlete.page.getByRole("heading", { name: /^Training at 07:30, Mon/ }).waitFor();
  await athlete.button(/^Training at 17:30, Mon/).waitFor();
  await coach.button(/^Training at 07:30.*1 unrated/).waitFor();

  await coach.button(/^Training at 17:30/).click();
  await coach.button("Correct session").click();
  await coach.field(/^Start time/).fill(" ");
  await coach.button("Save session").click();
  await expect
    .poll(async () => (await club.coach.ok("GET", "/sessions")).sessions)
    .toContainEqual(expect.objectContaining({ startTime: null }));
});
