import { beforeEach, expect, test } from "vitest";
import type { Person } from "./support/person";
import { planSession } from "./support/records";
import { useServer } from "./support/useServer";

const TODAY = "2026-03-09";
const server = useServer(`${TODAY}T18:00:00Z`);
let coach: Person;
let athlete: Person;
let teammate: Person;
let sessionPath: string;
let loadPath: string;

beforeEach(async () => {
  const team = await server.createTeam("UTC", ["Athlete 01", "Athlete 02"]);
  [coach, athlete, teammate] = [team.coach, team.athletes[0]!, team.athletes[1]!];
  const session = await planSession(coach, TODAY, [athlete]);
  [sessionPath, loadPath] = [`/sessions/${session.id}`, `/session-loads/${session.loads[0].id}`];
});
const listed = async () => (await coach.ok("GET", "/sessions")).sessions[0];

test("a change of minutes alone keeps a colleague's new date and athlete, and the rating", async () => {
  const moved = await coach.ok("PATCH", sessionPath, {
    date: "2026-03-08",
    startTime: "17.30",
    addAthleteIds: [teammate.id],
  });
  await teammate.ok("PUT", `/session-loads/${moved.loads[1].id}`, { rpe: 6, minutes: 80 });
  expect(await coach.ok("PATCH", sessionPath, { plannedMinutes: 45 })).toMatchObject({
    date: "2026-03-08",
    startTime: "17:30",
    loads: [{ minutes: 45 }, { load: 480 }],
  });
  const everyone = { removeAthleteIds: [athlete.id, teammate.id] };
  expect((await coach.call("PATCH", sessionPath, everyone)).body.error.field).toBe("athleteIds");
});

test("staff's old form stops at the athlete's newer rating, and a knowing one keeps it beside", async () => {
  const { sessionLoad } = await athlete.ok("PUT", loadPath, { rpe: 9, minutes: 90 });
  const refused = await coach.call("PUT", loadPath, { rpe: 4, minutes: 90, basedOn: null });
  expect([refused.status, refused.body.error.code]).toEqual([409, "rating_changed"]);
  server.setClock(`${TODAY}T18:05:00Z`);
  await coach.ok("PUT", loadPath, { rpe: 4, minutes: 90, basedOn: sessionLoad.updatedAt });
  expect((await athlete.ok("GET", "/session-loads")).loads).toMatchObject([
    { rpe: 4, isByStaff: true, overruled: { rpe: 9, minutes: 90 }, isDisputed: false },
  ]);
});

test("a rating that syncs after staff's 'did not take part' is put before staff", async () => {
  await coach.ok("PUT", loadPath, { skipped: true });
  const late = { rpe: 7, minutes: 90, updatedAt: `${TODAY}T17:00:00Z` };
  expect(await athlete.ok("PUT", loadPath, late)).toMatchObject({
    applied: false,
    sessionLoad: { status: "skipped", isByStaff: true, overruled: { rpe: 7 }, isDisputed: true },
  });
  expect((await listed()).disputed).toBe(1);
  server.setClock(`${TODAY}T18:05:00Z`);
  const { sessionLoad } = await coach.ok("PUT", loadPath, { rpe: 7, minutes: 90 });
  expect([sessionLoad.overruled, (await listed()).disputed]).toEqual([null, 0]);
});

test("staff who took the athlete's rating and then change it still keep hers beside", async () => {
  const rate = async (rpe: number, basedOn: string) =>
    (await coach.ok("PUT", loadPath, { rpe, minutes: 90, basedOn })).sessionLoad;
  // Her clock is ahead, and must not outrank a save that saw her rating.
  const hers = { rpe: 9, minutes: 90, updatedAt: `${TODAY}T18:04:00Z` };
  const same = await rate(9, (await athlete.ok("PUT", loadPath, hers)).sessionLoad.updatedAt);
  expect(same).toMatchObject({ isByStaff: true, overruled: null });
  expect(await rate(4, same.updatedAt)).toMatchObject({ rpe: 4, overruled: { rpe: 9 } });
});

test("a postponed session asks again whoever did not take part; a corrected date does not", async () => {
  await athlete.ok("PUT", loadPath, { skipped: true });
  const statusOn = async (date: string) =>
    (await coach.ok("PATCH", sessionPath, { date })).loads[0].status;
  expect([
    await statusOn("2026-03-07"),
    await statusOn("2026-03-08"),
    await statusOn("2026-03-11"),
  ]).toEqual(["skipped", "skipped", "pending"]);
});

test("a removed athlete leaves the sessions that are still to come", async () => {
  await planSession(coach, "2026-03-10", [athlete, teammate]);
  const tonight = await planSession(coach, TODAY, [athlete, teammate]);
  await coach.ok("PATCH", `/sessions/${tonight.id}`, { startTime: "19:00" });
  await coach.ok("DELETE", `/members/${athlete.id}`);
  const { sessions } = await coach.ok("GET", "/sessions");
  expect(sessions).toMatchObject([
    { athletes: 1, unrated: 1 },
    { athletes: 1, unrated: 1 },
    { athletes: 1 },
  ]);
});
