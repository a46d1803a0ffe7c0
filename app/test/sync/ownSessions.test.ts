import { expect, test } from "vitest";
import { planSession } from "../../../server/test/support/records";
import { MONDAY, TUESDAY, setUp } from "./setUp";

const GYM = { date: MONDAY, type: "gym", rpe: 5, minutes: 60 };

const setUpOwn = async () => {
  const club = await setUp();
  const { team, phone, athlete, drained } = club;
  const id = await phone.app.sync.saveOwnSession(team, undefined, GYM, null);
  await drained();
  const shown = () => phone.app.records().ownSessions[0]!;
  return {
    ...club,
    shown,
    path: `/athletes/${athlete.id}/sessions/${id}`,
    edit: (rpe: number) =>
      phone.app.sync.saveOwnSession(team, id, { ...shown(), rpe }, shown().updatedAt),
    reconnect: async () => {
      phone.setNetwork("pass");
      await phone.app.sync.startRound();
      await drained();
    },
  };
};

test("two offline edits after a correction that the athlete saw both count as having seen it", async () => {
  const { coach, phone, shown, path, edit, reconnect } = await setUpOwn();
  await coach.ok("PATCH", path, { minutes: 45 });
  await phone.app.download();
  phone.setNetwork("lostRequest");
  await edit(6);
  await edit(7);
  expect(shown().load).toBe(315);
  await reconnect();
  await phone.app.download();
  expect([shown().load, phone.app.outbox().notices]).toEqual([315, []]);
});

test.each([
  ["ownCorrected", "PATCH", { minutes: 45 }, [225]],
  ["ownRemoved", "DELETE", undefined, []],
] as const)(
  "an edit that missed staff's change is told as %s",
  async (kind, method, body, loads) => {
    const { coach, phone, path, edit, reconnect } = await setUpOwn();
    phone.setNetwork("lostRequest");
    await edit(7);
    await coach.ok(method, path, body);
    await reconnect();
    expect(phone.app.outbox().notices).toMatchObject([
      { kind, ownSession: { rpe: 7, minutes: 60 } },
    ]);
    expect(phone.app.records().ownSessions.map(({ load }) => load)).toEqual(loads);
  },
);

test("a skip that waited while its session was postponed does not count for the new day", async () => {
  const { server, coach, team, athlete, phone, reconnect } = await setUpOwn();
  const { id } = await planSession(coach, MONDAY, [athlete]);
  await phone.app.download();
  phone.setNetwork("lostRequest");
  await phone.app.sync.saveRating(team, phone.app.records().loads[0]!, { skipped: true });
  await coach.ok("PATCH", `/sessions/${id}`, { date: TUESDAY });
  server.setClock(`${TUESDAY}T07:00:00Z`);
  await reconnect();
  expect(phone.app.outbox().notices).toMatchObject([{ kind: "postponed" }]);
  expect(phone.app.records().loads).toMatchObject([{ status: "pending" }]);
});
