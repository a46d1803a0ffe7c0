import { once } from "node:events";
import { request } from "node:http";
import { CALLS } from "@athlete-monitor/domain/api/calls";
import { sql } from "kysely";
import { expect, test } from "vitest";
import type { Person } from "../support/person";
import { answers } from "../support/records";
import { useServer } from "../support/useServer";
import { SCENE_DATE, SCENE_TIME, createScene, type Scene } from "./scene";
import { loadRows, prepareCall } from "./table";

const rows = await loadRows();
const server = useServer(SCENE_TIME);

/** Sends a call's headers, and waits until it is admitted. Gives what sends its body. */
const begin = async ({ method, url, token, body }: Awaited<ReturnType<typeof prepareCall>>) => {
  const text = JSON.stringify(body ?? {});
  const headers = {
    authorization: `Bearer ${token}`,
    "content-type": "application/json",
    "content-length": Buffer.byteLength(text),
  };
  // The server starts to read a body only once its guard has let the request through.
  const admitted = new Promise((resolve) =>
    server.app.server.once("request", (incoming) => incoming.once("resume", resolve)),
  );
  const outgoing = request(server.url + url, { method, headers, agent: false });
  const answered = once(outgoing, "response");
  outgoing.flushHeaders();
  await admitted;
  return async () => {
    outgoing.end(text);
    const [response] = await answered;
    return response.resume().statusCode;
  };
};

/** Every stored row, but for the count of guesses. */
const everything = async () => {
  const { db } = server.context;
  const tables = (await db.introspection.getTables()).filter(({ name }) => name !== "attempts");
  const stored = new Set<string>();
  for (const { name } of tables) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    for (const row of rows) stored.add(name + JSON.stringify(row));
  }
  return [...stored].sort().join("\n");
};

type Loser = "owner" | "staff" | "athlete";

const LOSSES = {
  "is signed out": ({ people }: Scene, who: Loser) => people[who].ok("POST", "/auth/logout"),
  "is removed": ({ people }: Scene, who: Loser) =>
    people.owner.ok("DELETE", `/members/${people[who].id}`),
  "gets another role": ({ people }: Scene, who: Loser) =>
    who === "owner"
      ? server.context.transact((trx) =>
          trx
            .updateTable("memberships")
            .set({ role: "staff" })
            .where("userId", "=", people.owner.id)
            .execute(),
        )
      : people.owner.ok("PATCH", `/members/${people[who].id}`, {
          role: who === "staff" ? "athlete" : "staff",
        }),
};

const cases = Object.values(CALLS)
  .filter(({ method, access }) => method !== "GET" && access !== "public")
  .flatMap(({ method, path, access }) => {
    const row = rows.find(({ route }) => route === `${method} ${path}`)!;
    const members = (["staff", "athlete"] as Loser[]).filter((who) => row.allowed.includes(who));
    const callers: Loser[] = members.length > 0 ? members : ["owner"];
    return callers.flatMap((who) =>
      Object.keys(LOSSES)
        .filter((loss) => access !== "signedIn" || loss === "is signed out")
        .filter((loss) => who !== "owner" || loss !== "is removed")
        .map((loss) => ({ route: row.route, row, who, loss })),
    );
  });

test.for(cases)("$route does nothing if $who $loss before its body", async ({ row, who, loss }) => {
  const scene = await createScene(server);
  const finish = await begin(await prepareCall(row, scene, who));
  await LOSSES[loss](scene, who);
  const before = await everything();
  expect(await finish()).toBe(loss === "is signed out" ? 401 : 403);
  expect((await everything()) === before, "nothing was stored").toBe(true);
});

test("a late body is taken from someone who has lost nothing", async () => {
  const token = (await createScene(server)).people.staff.accessToken;
  const finish = await begin({ method: "POST", url: "/invites", token, body: { role: "staff" } });
  expect(await finish()).toBe(200);
});

const ROUNDS = 15;
const setRole = (by: Person, { id }: Person, role: string) =>
  by.call("PATCH", `/members/${id}`, { role });

test("of two staff who demote each other at once, exactly one wins", async () => {
  const { owner, staff, teammate } = (await createScene(server)).people;
  for (let round = 0; round < ROUNDS; round++) {
    await Promise.all([setRole(owner, staff, "staff"), setRole(owner, teammate, "staff")]);
    const replies = await Promise.all([
      setRole(staff, teammate, "athlete"),
      setRole(teammate, staff, "athlete"),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 403]);
  }
});

test("a demotion amid a team's writes leaves no code of the demoted, and no write fails", async () => {
  const { people, plan, athleteId, loadId } = await createScene(server);
  const { owner, staff, athlete, teammate } = people;
  const invites = server.context.db.selectFrom("invites").select("code");
  for (let round = 0; round < ROUNDS; round++) {
    await setRole(owner, staff, "staff");
    const { code } = await staff.ok("POST", `/members/${athleteId}/sign-in-code`);
    const replies = await Promise.all([
      staff.call("POST", "/invites", { role: "staff" }),
      staff.call("PUT", `/session-loads/${loadId}`, { rpe: 5, minutes: 60 }),
      setRole(owner, staff, "athlete"),
      staff.call("POST", "/invites", { role: "staff" }),
      staff.call("POST", "/sessions", plan),
      athlete.call("PUT", `/wellness/${SCENE_DATE}`, answers(15)),
      athlete.call("POST", "/auth/magic-link/redeem", { token: code }),
      athlete.call("PATCH", "/me", { displayName: "Athlete 01" }),
      teammate.call("POST", "/deletion-requests", { scope: "my_data" }),
    ]);
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await invites.where("createdBy", "=", staff.id).execute()).toEqual([]);
  }
});
