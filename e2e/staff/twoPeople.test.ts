import { expect, test } from "vitest";
import { planSession } from "../../server/test/support/records";
import type { Phone } from "../support/phone";
import { useClub } from "../support/useClub";
import { MONDAY } from "../support/world";
import { checkbox, dialogButton, openSetting, radio } from "./screens";

const openClub = useClub({ serviceWorkers: "block" });

/** A club whose first athlete is in today's training. */
const withTraining = async () => {
  const club = await openClub({ athletes: 2 });
  const session = await planSession(club.coach, MONDAY, [club.athlete]);
  const sessionPath = `/sessions/${session.id}`;
  return {
    club,
    sessionPath,
    loadPath: `/session-loads/${session.loads[0].id}`,
    stored: () => club.coach.ok("GET", sessionPath),
    later: (minute: string) => club.travelTo(`${MONDAY}T07:${minute}:00Z`),
    openSession: async () => {
      const phone = await club.openPhone({ as: club.coach });
      await phone.tab("Sessions").click();
      await phone.button(/^Training/).click();
      return phone;
    },
  };
};

/** From now on the phone hears of no change, and its own calls still pass. */
const deafen = async ({ network }: Phone) => {
  await expect.poll(() => network.heartbeats).toBeGreaterThan(0);
  network.silenceStreams();
};

const rateOffline = async (phone: Phone, effort: string | RegExp) => {
  await phone.button("Rate").click();
  await radio(phone, effort).waitFor();
  await phone.goOffline();
  await radio(phone, effort).click();
  await phone.button("Save rating").click();
  await phone.sees(/Saved: Training/);
};

test("an open form follows a colleague's changes, and keeps those that the phone has not heard of", async () => {
  const { club, sessionPath, stored, openSession } = await withTraining();
  const phone = await openSession();
  const teammate = club.athletes[1]!;
  await phone.button("Correct session").click();
  await phone.sees("1 of 2 chosen");
  await club.coach.ok("PATCH", sessionPath, { date: "2026-03-07", addAthleteIds: [teammate.id] });
  await phone.sees("2 of 2 chosen");
  expect(await phone.page.getByLabel("Date", { exact: true }).inputValue()).toBe("2026-03-07");
  await checkbox(phone, "Athlete 02").click();
  await phone.button("Save session").click();
  await expect.poll(stored).toMatchObject({ loads: [{ athleteId: club.athlete.id }] });

  await phone.button("Correct session").click();
  await phone.sees("1 of 2 chosen");
  await phone.field("Planned minutes").fill("45");
  await deafen(phone);
  const change = { date: "2026-03-08", plannedMinutes: 70, addAthleteIds: [teammate.id] };
  const { loads } = await club.coach.ok("PATCH", sessionPath, change);
  await teammate.ok("PUT", `/session-loads/${loads[1].id}`, { rpe: 6, minutes: 80 });
  await phone.button("Save session").click();
  await phone.sees("Load 480");
  expect(await stored()).toMatchObject({
    date: "2026-03-08",
    plannedMinutes: 45,
    loads: [{ status: "pending" }, { load: 480 }],
  });
});

test("a later date is a correction that keeps every answer, or a postponement that names those it clears", async () => {
  const { club, sessionPath, loadPath, stored, openSession } = await withTraining();
  const teammate = club.athletes[1]!;
  const change = { date: "2026-03-07", addAthleteIds: [teammate.id] };
  const { loads } = await club.coach.ok("PATCH", sessionPath, change);
  const phone = await openSession();
  const moveTo = async (date: string) => {
    await phone.button("Correct session").click();
    await phone.page.getByLabel("Date", { exact: true }).fill(date);
    await phone.button("Save session").click();
  };

  await moveTo("2026-03-08");
  await phone.sees("An answer for the old date that is still on someone's phone will not count");
  await club.athlete.ok("PUT", loadPath, { skipped: true });
  await dialogButton(phone, "Correct the date").click();
  await phone.button(/^Athlete 01.*Did not take part/).waitFor();
  expect(await stored()).toMatchObject({ date: "2026-03-08", loads: [{ status: "skipped" }, {}] });

  await moveTo(MONDAY);
  await phone.sees("clears the answers of Athlete 01.");
  await teammate.ok("PUT", `/session-loads/${loads[1].id}`, { rpe: 6, minutes: 80 });
  await dialogButton(phone, "Postpone").click();
  await phone.sees("clears the answers of Athlete 01, Athlete 02.");
  await dialogButton(phone, "Postpone").click();
  await phone.button(/^Athlete 02.*Not rated/).waitFor();
  const pending = { status: "pending" };
  expect(await stored()).toMatchObject({ date: MONDAY, loads: [pending, pending] });
});

test("staff's dialog stays open with the reason when the session is postponed, or the athlete rates or is taken out", async () => {
  const { club, sessionPath, loadPath, stored, openSession } = await withTraining();
  const coach = await openSession();
  await coach.button(/^Athlete 01.*Not rated/).click();
  await radio(coach, /^4/).click();
  await club.coach.ok("PATCH", sessionPath, { date: "2026-03-10" });
  await coach.sees("This session has not taken place yet");
  expect(await dialogButton(coach, "Save rating").isDisabled()).toBe(true);

  // Minutes that nobody has touched follow a correction.
  await club.coach.ok("PATCH", sessionPath, { date: MONDAY, plannedMinutes: 45 });
  await coach.sees(/effort × minutes\)\s*180/);
  await club.athlete.ok("PUT", loadPath, { rpe: 9, minutes: 90 });
  await coach.sees("Load 810");

  await dialogButton(coach, "Save rating").click();
  await coach.sees("Not saved: this rating has just changed");
  await coach.sees("It is now: Effort 9, 90 min.");
  expect(await radio(coach, /^4/).isChecked()).toBe(true);
  expect((await stored()).loads).toMatchObject([{ rpe: 9 }]);

  await dialogButton(coach, "Save rating").click();
  await coach.sees("The athlete gave: Effort 9, 90 min");
  await expect.poll(stored).toMatchObject({ loads: [{ rpe: 4, isDisputed: false }] });

  await coach.button(/^Athlete 01/).click();
  await radio(coach, /^5/).click();
  const swap = { addAthleteIds: [club.athletes[1]!.id], removeAthleteIds: [club.athlete.id] };
  await club.coach.ok("PATCH", sessionPath, swap);
  await coach.sees("No longer in this session");
  expect(await radio(coach, /^5/).isChecked()).toBe(true);
});

test("an athlete's open form stops at staff's newer entry, and she is told once when they replace hers", async () => {
  const { club, loadPath, stored, later } = await withTraining();
  const phone = await club.openPhone({ as: club.athlete });
  await phone.button("Rate").click();
  await radio(phone, /^7/).click();
  await club.coach.ok("PUT", loadPath, { skipped: true });
  await phone.page.getByText("1 session to rate").first().waitFor({ state: "detached" });

  await phone.button("Save rating").click();
  await phone.sees("It is now: Did not take part (entered by staff).");
  expect(phone.network.count("PUT /session-loads")).toBe(0);
  await phone.button("Save rating").click();
  await expect.poll(stored).toMatchObject({ loads: [{ rpe: 7, isByStaff: false }] });

  await phone.button("Back").click();
  await later("10");
  await club.coach.ok("PUT", loadPath, { rpe: 4, minutes: 90 });
  await phone.sees(/Staff replaced your rating\s*Training, Mon/);
  await phone.sees("Theirs: Effort 4, 90 min Yours, which they can see: Effort 7, 90 min");
  await phone.button("OK").click();
  await phone.losesSightOf("Staff replaced");
  await phone.restart();
  await openSetting(phone, "My session ratings");
  await phone.sees("You gave: Effort 7, 90 min");
  expect(await phone.text("Staff replaced").count()).toBe(0);
});

test("a rating that syncs after staff's 'did not take part' is settled by them, but never over a colleague", async () => {
  const { club, loadPath, stored, later } = await withTraining();
  const athlete = await club.openPhone({ as: club.athlete });
  await rateOffline(athlete, /^7/);
  await later("10");
  await club.coach.ok("PUT", loadPath, { skipped: true });
  await athlete.goOnline();
  await athlete.sees(/Staff's entry stands\s*Training, Mon/);
  await athlete.sees("Theirs: Did not take part Yours, which they can see: Effort 7, 90 min");
  await athlete.losesSightOf("Saved offline");
  expect(await athlete.text(/Saved:|another device/).count()).toBe(0);

  const coach = await club.openPhone({ as: club.coach });
  await coach.tab("Sessions").click();
  await coach.button(/1 to settle/).click();
  await coach.sees("Athlete 01 sent: Effort 7, 90 min");
  await coach.button("Use athlete's").click();
  await coach.losesSightOf("Athlete 01 sent");
  const settled = { rpe: 7, overruled: null, isDisputed: false };
  await expect.poll(stored).toMatchObject({ loads: [settled] });
  await athlete.losesSightOf("Staff's entry stands");

  // A colleague settles the next dispute first, and this phone does not hear of it.
  // Only the server's clock moves, because a jump of the phone's would make it reconnect.
  club.server.setClock(`${MONDAY}T07:20:00Z`);
  await club.coach.ok("PUT", loadPath, { skipped: true });
  await coach.sees("Did not take part (entered by staff)");
  await club.athlete.ok("PUT", loadPath, { rpe: 8, minutes: 90, updatedAt: `${MONDAY}T07:15:00Z` });
  await coach.sees("Athlete 01 sent: Effort 8");
  await deafen(coach);
  // A download that the last changes set off would otherwise bring the news.
  coach.network.fate = (call) => (call === "GET /pitch-side" ? "hang" : "pass");
  await club.coach.ok("PUT", loadPath, { rpe: 5, minutes: 30 });
  await coach.button("Keep staff's").click();
  await coach.sees("It is now: Effort 5, 30 min (entered by staff).");
  expect((await stored()).loads).toMatchObject([{ rpe: 5 }]);
});

test("Rate session takes back 'Saved' for a rating that a postponement has outdated", async () => {
  const { club, sessionPath, later } = await withTraining();
  const phone = await club.openPhone({ as: club.athlete });
  await rateOffline(phone, /^7/);
  await later("10");
  await club.coach.ok("PATCH", sessionPath, { date: "2026-03-10" });
  await phone.goOnline();
  await phone.sees(/The session of .* was postponed/);
  expect(await phone.text("Saved:").count()).toBe(0);
});
