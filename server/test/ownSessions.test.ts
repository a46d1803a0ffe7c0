import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import type { Person } from "./support/person";
import { cardOf, logLoad } from "./support/records";
import { useServer } from "./support/useServer";

const TODAY = "2026-03-09";
const server = useServer(`${TODAY}T18:00:00Z`);
const GYM = { date: TODAY, type: "gym", rpe: 5, minutes: 60 };
const at = (time: string) => ({ updatedAt: `${TODAY}T${time}:00.000Z`, writeId: randomUUID() });

const start = async () => {
  const { coach, athletes } = await server.createTeam("UTC", ["Athlete 01", "Athlete 02"]);
  const [athlete, teammate] = athletes as [Person, Person];
  const id = randomUUID();
  const metrics = `/athletes/${athlete.id}/metrics?from=2026-03-08&to=${TODAY}`;
  return {
    ...{ coach, athlete, teammate },
    path: `/me/sessions/${id}`,
    staffPath: `/athletes/${athlete.id}/sessions/${id}`,
    loads: async () => (await coach.ok("GET", metrics)).days.map(({ dailyLoad }) => dailyLoad),
  };
};

test("it counts once beside the team's sessions, moves with its date, and is not in their list", async () => {
  const { coach, athlete, path, loads } = await start();
  await logLoad(coach, athlete, TODAY, 600);
  const write = { ...GYM, ...at("17:00") };
  for (const applied of [true, false]) {
    expect((await athlete.ok("PUT", path, write)).applied).toBe(applied);
  }
  expect(await loads()).toEqual([0, 900]);
  await athlete.ok("PUT", path, { ...GYM, date: "2026-03-08", ...at("17:20") });
  await athlete.ok("PUT", path, { ...GYM, rpe: 9, ...at("17:10") });
  expect(await loads()).toEqual([300, 600]);
  expect((await coach.ok("GET", "/sessions")).sessions).toHaveLength(1);
  expect((await athlete.ok("GET", "/session-loads")).ownSessions).toMatchObject([{ load: 300 }]);
  const rows = (await coach.call("GET", "/export.csv?kind=sessions")).text.trim().split(/\r?\n/);
  expect(rows[1]).toMatch(/^2026-03-08,Athlete 01,gym,,rated,5,60,300,.*,yes,no$/);
  expect(rows[2]).toMatch(/,600,.*,no,no$/);
});

test("it starts the ratio, raises a flag and is today's training, as any load", async () => {
  const { coach, athlete, path } = await start();
  const first = { ...GYM, date: "2026-02-14", updatedAt: "2026-02-14T18:00:00Z" };
  await athlete.ok("PUT", `/me/sessions/${randomUUID()}`, first);
  await athlete.ok("PUT", path, GYM);
  expect(await cardOf(coach, athlete)).toMatchObject({
    acwr: 2,
    ratioDate: TODAY,
    flags: [{ kind: "high_acwr" }],
  });
});

test("an athlete reaches a week back from the day of saving, and no day ahead", async () => {
  const { athlete } = await start();
  const codeFor = async (more: object) =>
    (await athlete.call("PUT", `/me/sessions/${randomUUID()}`, { ...GYM, ...more })).body.error
      ?.code;
  expect(await codeFor({ date: "2026-03-02" })).toBeUndefined();
  expect(await codeFor({ date: "2026-03-01" })).toBe("edit_window_closed");
  expect(await codeFor({ date: "2026-03-01", updatedAt: "2026-03-08T09:00:00Z" })).toBeUndefined();
  expect(await codeFor({ date: "2026-03-10" })).toBe("session_in_future");
});

test("an older one can be changed by staff alone", async () => {
  const { coach, athlete, path, staffPath } = await start();
  await athlete.ok("PUT", path, GYM);
  server.setClock("2026-03-17T18:00:00Z");
  expect((await athlete.call("PUT", path, { ...GYM, date: "2026-03-17" })).status).toBe(422);
  expect((await athlete.call("DELETE", path)).status).toBe(422);
  expect((await coach.ok("PATCH", staffPath, { minutes: 45 })).load).toBe(225);
});

test("a removal is final, even if it arrives before the session", async () => {
  const { athlete, path, loads } = await start();
  await athlete.ok("DELETE", path, at("17:10"));
  expect(await athlete.ok("PUT", path, GYM)).toEqual({ applied: false, session: null });
  expect(await loads()).toEqual([0, 0]);
});

test("staff's correction stays against a form that did not show it, and staff can remove the session", async () => {
  const { coach, athlete, path, staffPath, loads } = await start();
  const { session } = await athlete.ok("PUT", path, { ...GYM, ...at("17:00") });
  const corrected = await coach.ok("PATCH", staffPath, { minutes: 45 });
  server.setClock(`${TODAY}T19:00:00Z`);
  const stale = await athlete.ok("PUT", path, { ...GYM, rpe: 7, basedOn: session.updatedAt });
  expect(stale).toEqual({ applied: false, session: corrected });
  await athlete.ok("PUT", path, { ...GYM, rpe: 7, minutes: 45, basedOn: corrected.updatedAt });
  expect(await loads()).toEqual([0, 315]);
  await coach.ok("DELETE", staffPath);
  expect(await loads()).toEqual([0, 0]);
});

test("a teammate's call with its id neither shows nor changes it", async () => {
  const { athlete, teammate, path, loads } = await start();
  await athlete.ok("PUT", path, GYM);
  const theirs = await teammate.ok("PUT", path, { ...GYM, rpe: 1, ...at("08:00") });
  expect(theirs).toMatchObject({ applied: true, session: { rpe: 1 } });
  await teammate.ok("DELETE", path);
  expect(await loads()).toEqual([0, 300]);
});
