import { randomUUID } from "node:crypto";
import { CALLS } from "@athlete-monitor/domain/api/calls";
import { REPEAT_KEY_HEADER } from "@athlete-monitor/domain/api/fields";
import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";
import { allDone, tablesHolding } from "../deletion/support";
import { useServer } from "../support/useServer";
import { SCENE_TIME, SECRET, createScene } from "./scene";
import { loadRows, prepareCall } from "./table";

const rows = await loadRows();
const server = useServer(SCENE_TIME);

/** A repeat hands out tokens and a sign-in code afresh, so for these only what they belong to counts. */
const COUNTED_COLUMNS = {
  tokens: `distinct "signInId"`,
  signIns: "id",
  magicLinks: `"userId", "expiresAt"`,
};

const everyRow = async () => {
  await allDone(server);
  const { db } = server.context;
  const all = [];
  for (const { name } of await db.introspection.getTables()) {
    const columns = sql.raw(COUNTED_COLUMNS[name] ?? "*");
    const found = await sql`select ${columns} from ${sql.table(name)}`.execute(db);
    all.push(...found.rows.map((row) => name + JSON.stringify(row)));
  }
  return all.sort();
};

const newKey = () => ({ [REPEAT_KEY_HEADER]: randomUUID() });

const rowOf = ({ method, path }) => rows.find(({ route }) => route === `${method} ${path}`)!;

const writes = Object.values(CALLS).filter(({ method }) => method !== "GET");

test.each(writes)(
  "$method $path, sent again with its key, happens once and succeeds",
  async (call) => {
    const row = rowOf(call);
    const who = row.allowed.includes("teamless") ? "teamless" : row.allowed[0]!;
    const { method, url, ...options } = await prepareCall(row, await createScene(server), who);
    const headers = newKey();
    const send = () => server.inject(method, url, { ...options, headers });

    const first = await send();
    expect(first.status).toBe(typeof row.status === "number" ? row.status : 200);
    const stored = await everyRow();
    const again = await send();
    expect(again.status).toBe(first.status);
    expect(await everyRow()).toEqual(stored);

    // A deletion has been carried out by now, and a queued write says that it was not applied again.
    const { accessToken, refreshToken, applied, status, ...same } = first.body;
    if (call === CALLS.createSignInCode) {
      const redeem = { body: { token: again.body.code } };
      expect((await server.inject("POST", "/auth/magic-link/redeem", redeem)).status).toBe(200);
    } else expect(again.body).toMatchObject(same);
    if (accessToken) {
      const me = await server.inject("GET", "/me", { token: again.body.accessToken });
      expect(me.body.user).toEqual(same.user);
    }
  },
);

test.each(writes.filter((call) => call.access === "staff" && !("endsAccess" in call)))(
  "$method $path, sent again by a coach who has been removed, shows nothing",
  async (call) => {
    const scene = await createScene(server);
    const { method, url, ...options } = await prepareCall(rowOf(call), scene, "staff");
    const request = { ...options, headers: newKey() };
    expect((await server.inject(method, url, request)).status).toBe(200);
    await scene.people.owner.ok("DELETE", `/members/${scene.people.staff.id}`);
    expect((await server.inject(method, url, request)).status).toBe(403);
  },
);

test("a repeat neither shows nor brings back what has been deleted", async () => {
  const { people, athleteId, version } = await createScene(server);
  const sender = (path: string, body: object) => {
    const request = { token: people.staff.accessToken, body, headers: newKey() };
    return () => server.inject("POST", `/athletes/${athleteId}/${path}`, request);
  };
  const [mark, addNote] = [sender("seen", { version }), sender("notes", { text: "marker-gone" })];
  expect((await mark()).body.card.entry.comment).toBe(SECRET);
  await addNote();
  await people.athlete.ok("POST", "/deletion-requests", { scope: "my_data" });

  expect((await mark()).body.card).toMatchObject({ entry: null, flags: [] });
  expect((await addNote()).status).toBe(403);
  expect(await tablesHolding(server, "marker-gone")).toEqual([]);
});

test.each(["before", "after"])(
  "a note is made once when the server fails %s its commit",
  async (when) => {
    const { people, athleteId } = await createScene(server);
    const { transact } = server.context;
    const fail = () => Promise.reject(new Error("Cut off"));
    const spy = vi
      .spyOn(server.context, "transact")
      .mockImplementationOnce((work) =>
        when === "before" ? transact((trx) => work(trx).then(fail)) : transact(work).then(fail),
      );
    onTestFinished(() => spy.mockRestore());
    const path = `/athletes/${athleteId}/notes`;
    const request = { token: people.staff.accessToken, body: { text: "Once" }, headers: newKey() };
    expect((await server.inject("POST", path, request)).status).toBe(500);
    expect((await server.inject("POST", path, request)).status).toBe(200);
    const { notes } = await people.staff.ok("GET", path);
    expect(notes.filter(({ text }) => text === "Once")).toHaveLength(1);
  },
);

test("a repeat does not undo what a colleague has done since", async () => {
  const { people, team } = await createScene(server);
  const request = { token: people.staff.accessToken, body: { name: "First" }, headers: newKey() };
  await server.inject("PATCH", `/teams/${team.id}`, request);
  await people.owner.ok("PATCH", `/teams/${team.id}`, { name: "Second" });
  expect((await server.inject("PATCH", `/teams/${team.id}`, request)).body.name).toBe("Second");
});

test("a wrong invite code is wrong again when it is repeated", async () => {
  const { accessToken: token } = await server.signUp();
  const request = { token, body: { code: "WRONG" }, headers: newKey() };
  await server.inject("POST", "/join", request);
  expect((await server.inject("POST", "/join", request)).body.error.code).toBe("invalid_code");
});

test("a key that arrives many times at once makes one note, whose text is kept only there", async () => {
  const { people, athleteId } = await createScene(server);
  const send = (text: string) =>
    server.inject("POST", `/athletes/${athleteId}/notes`, {
      token: people.staff.accessToken,
      body: { text },
      headers,
    });
  const headers = { [REPEAT_KEY_HEADER]: randomUUID() };
  const answers = await Promise.all([1, 2, 3, 4].map(() => send("marker-once")));
  expect(new Set(answers.map(({ status, body }) => `${status} ${body.id}`)).size).toBe(1);
  const { notes } = await people.staff.ok("GET", `/athletes/${athleteId}/notes`);
  expect(notes.filter(({ text }) => text === "marker-once")).toHaveLength(1);
  expect(await tablesHolding(server, "marker-once")).toEqual(["notes"]);
  expect((await send("Another")).body.error).toMatchObject({ field: REPEAT_KEY_HEADER });
});

test("a used key admits nobody to anything else, and a refused write leaves its key free", async () => {
  const { people, athleteId } = await createScene(server);
  const headers = { [REPEAT_KEY_HEADER]: randomUUID() };
  const { accessToken: token } = people.teammate;
  const body = { displayName: "Renamed" };
  expect(
    (await server.inject("POST", "/join", { token, body: { code: "WRONG" }, headers })).status,
  ).toBe(409);
  expect((await server.inject("PATCH", "/me", { token, body, headers })).status).toBe(200);
  expect((await server.inject("GET", "/dashboard", { token, headers })).status).toBe(403);
  expect((await fetch(`${server.url}/dashboard`, { method: "HEAD", headers })).status).toBe(401);
  expect((await server.inject("DELETE", `/members/${athleteId}`, { token, headers })).status).toBe(
    400,
  );
  expect((await people.owner.ok("GET", "/dashboard")).rosterSize).toBe(2);
});

test("closing an account is answered again, though its sign-in is gone", async () => {
  const { accessToken: token } = await server.signUp();
  const call = {
    token,
    body: { scope: "my_data", closeAccount: true },
    headers: { [REPEAT_KEY_HEADER]: randomUUID() },
  };
  const first = await server.inject("POST", "/deletion-requests", call);
  await allDone(server);
  expect((await server.inject("POST", "/deletion-requests", call)).body).toEqual({
    ...first.body,
    status: "done",
  });
});
