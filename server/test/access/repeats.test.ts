import { randomUUID } from "node:crypto";
import { CALLS } from "@athlete-monitor/domain/api/calls";
import { REPEAT_KEY_HEADER } from "@athlete-monitor/domain/api/fields";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { allDone, tablesHolding } from "../deletion/support";
import { useServer } from "../support/useServer";
import { SCENE_TIME, createScene } from "./scene";
import { loadRows, prepareCall } from "./table";

const rows = await loadRows();
const server = useServer(SCENE_TIME);

const everyRow = async () => {
  await allDone(server);
  const { db } = server.context;
  const all = [];
  for (const { name } of await db.introspection.getTables()) {
    const found = await sql`select * from ${sql.table(name)}`.execute(db);
    all.push(...found.rows.map((row) => name + JSON.stringify(row)));
  }
  return all.sort();
};

const writes = Object.values(CALLS).filter(({ method }) => method !== "GET");

test.each(writes)(
  "$method $path, sent again with its key, happens once and answers the same",
  async (call) => {
    const row = rows.find(({ route }) => route === `${call.method} ${call.path}`)!;
    const who = row.allowed.includes("teamless") ? "teamless" : row.allowed[0]!;
    const { method, url, ...options } = await prepareCall(row, await createScene(server), who);
    const send = () =>
      server.inject(method, url, { ...options, headers: { [REPEAT_KEY_HEADER]: key } });
    const key = randomUUID();

    const first = await send();
    expect(first.status).toBe(typeof row.status === "number" ? row.status : 200);
    const stored = await everyRow();
    expect((await send()).text).toBe(first.text);
    expect(await everyRow()).toEqual(stored);
  },
);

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
  for (const { status } of answers) expect([200, 503]).toContain(status);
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
  expect((await server.inject("POST", "/deletion-requests", call)).body).toEqual(first.body);
});
