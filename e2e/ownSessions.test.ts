import { expect, test } from "vitest";
import { metricsOf } from "../server/test/support/records";
import { choose, dialogButton, openAthlete, openSetting, radio } from "./staff/screens";
import { accessFaults } from "./support/axe";
import type { Phone } from "./support/phone";
import { centreOf, thumbOn } from "./support/thumb";
import { useClub } from "./support/useClub";
import { MONDAY, type Club } from "./support/world";

const openClub = useClub({ serviceWorkers: "block" });

const SUNDAY = "2026-03-08";
const FRIDAY = "2026-03-13";
const SATURDAY = "2026-03-14";

const loadOn = async (club: Club, date: string) =>
  (await metricsOf(club.coach, club.athlete, date, date)).days[0].dailyLoad;

const plan = ({ coach, athlete }: Club, date: string, type: string) =>
  coach.ok("POST", "/sessions", { date, type, plannedMinutes: 60, athleteIds: [athlete.id] });

const showsMinutes = (phone: Phone, minutes: string) =>
  expect.poll(() => phone.field("Minutes").inputValue()).toBe(minutes);

test("a rating's untouched fields follow staff's correction, and a postponed match is asked about again", async () => {
  const club = await openClub();
  const { coach } = club;
  const training = await plan(club, MONDAY, "training");
  const phone = await club.openPhone({ as: club.athlete });
  await phone.sees("1 session to rate");

  // The form opens on the phone's copy, and the correction arrives after it.
  await phone.goOffline();
  await coach.ok("PATCH", `/sessions/${training.id}`, { plannedMinutes: 45 });
  await phone.button("Rate").click();
  await radio(phone, /^7/).click();
  await phone.goOnline();
  await showsMinutes(phone, "45");
  await phone.button("Save rating").click();
  await expect.poll(() => loadOn(club, MONDAY)).toBe(315);

  await club.travelTo(`${MONDAY}T07:05:00Z`);
  await phone.button(/^Training.*Load 315/).click();
  await coach.ok("PUT", `/session-loads/${training.loads[0].id}`, { rpe: 5, minutes: 30 });
  await showsMinutes(phone, "30");
  expect(await radio(phone, /^5/).isChecked()).toBe(true);
  await radio(phone, /^7/).click();
  await phone.button("Save rating").click();
  await expect.poll(() => loadOn(club, MONDAY)).toBe(210);

  await club.travelTo(`${FRIDAY}T20:00:00Z`);
  const match = await plan(club, FRIDAY, "match");
  await phone.wake();
  await phone.page.getByRole("heading", { name: /^Match, Fri/ }).waitFor();
  await phone.goOffline();
  await radio(phone, "I did not take part").click();
  await phone.button("Save rating").click();
  await phone.sees("Saved offline");
  await coach.ok("PATCH", `/sessions/${match.id}`, { date: SATURDAY, clearsAnswersOf: [] });
  await club.travelTo(`${SATURDAY}T08:00:00Z`);
  await phone.goOnline();
  await phone.page.getByRole("heading", { name: /^Match, Sat/ }).waitFor();
  await phone.losesSightOf("Saved");
  expect(await radio(phone, "I did not take part").isChecked()).toBe(false);
  expect((await coach.ok("GET", `/sessions/${match.id}`)).loads).toMatchObject([
    { status: "pending" },
  ]);
});

test("an athlete's own session counts once, and both they and staff can correct and remove it", async () => {
  const club = await openClub();
  await plan(club, SUNDAY, "match");
  const stored = async () => (await club.athlete.ok("GET", "/session-loads")).ownSessions;
  const phone = await club.openPhone({ as: club.athlete });
  await phone.sees("1 session to rate");
  await phone.goOffline();

  await openSetting(phone, "Add a session");
  await phone.button("Save session").click();
  await phone.sees("Choose an effort");
  await radio(phone, /^5/).click();
  await expect.poll(() => accessFaults(phone.page)).toEqual([]);
  const [thumb, save] = [await thumbOn(phone), await centreOf(phone.button("Save session"))];
  await thumb.tap(save);
  await thumb.tapAgain(save, 150);
  await phone.sees("Saved offline");
  await phone.button("Done").click();
  await phone.goOnline();
  await expect.poll(stored).toMatchObject([{ date: MONDAY, type: "gym", load: 300 }]);

  // The match that staff are waiting for takes what was typed, and a second one is asked about.
  const typeMatch = async () => {
    await phone.button("Add a session").click();
    await choose(phone, "Day", "Sun 8 Mar");
    await phone.page.getByRole("group", { name: "Type" }).getByText("Match").click();
    await phone.field("Minutes").fill("70");
    await radio(phone, /^8/).click();
    await phone.button("Save session").click();
  };
  await phone.tab("History").click();
  await typeMatch();
  await dialogButton(phone, "Yes, rate Match").click();
  await phone.sees(/Saved: Match, Sun/);
  await expect.poll(() => loadOn(club, SUNDAY)).toBe(560);
  expect(await stored()).toHaveLength(1);
  await phone.button("Done").click();
  await typeMatch();
  await phone.sees(/is already counted: Effort 8, 70 min/);
  await dialogButton(phone, "Add as another session").click();
  await expect.poll(() => loadOn(club, SUNDAY)).toBe(1120);
  await phone.button("Done").click();

  // Each of two open forms changes only what was touched in it.
  await club.travelTo(`${MONDAY}T07:05:00Z`);
  await phone.button(/^Gym \(your own\)/).click();
  await radio(phone, /^7/).click();
  const coach = await club.openPhone({ as: club.coach });
  await openAthlete(coach);
  await coach.tab("Load").click();
  await coach.sees("The athlete's own sessions (2)");
  await coach.button(/^Gym, Mon/).click();
  await coach.field("Minutes").fill("45");
  const request = coach.page.waitForRequest((call) => call.method() === "PATCH");
  await dialogButton(coach, "Save session").click();
  expect((await request).postDataJSON()).toEqual({ minutes: 45 });
  await showsMinutes(phone, "45");
  await phone.button("Save session").click();
  await coach.sees("Load 315");

  await coach.button(/^Gym, Mon/).click();
  await radio(coach, /^3/).click();
  await phone.button(/^Gym, Mon/).click();
  await phone.button("Remove session").click();
  await dialogButton(phone, "Remove").click();
  await expect.poll(() => loadOn(club, MONDAY)).toBe(0);
  await dialogButton(coach, "Save session").click();
  await coach.sees("has been removed meanwhile");
  await dialogButton(coach, "OK").click();

  await phone.button("Done").click();
  await phone.button(/^Match \(your own\)/).click();
  await coach.button(/^Match, Sun/).click();
  await dialogButton(coach, "Remove session").click();
  await dialogButton(coach, "Remove").click();
  await phone.sees("This session is gone");
  await coach.losesSightOf("The athlete's own session");
  expect(await loadOn(club, SUNDAY)).toBe(560);
});
