import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { answers } from "../support/records";
import { openStream } from "../support/stream";
import { useServer } from "../support/useServer";
import { SCENE_DATE, SCENE_TIME, SECRET, createScene, type Scene } from "./scene";
import { EVERYONE, STAFF, loadRows, prepareCall, type Row, type Who } from "./table";

/** Those who may know about the scene's athlete. */
const INSIDERS: Who[] = [...STAFF, "athlete"];

const rows = await loadRows();
const server = useServer(SCENE_TIME);

/** All that a stream says around a check-in by the scene's athlete, up to its caller's sign-out. */
const followStream = async (row: Row, { people }: Scene, who: Who, token: string | undefined) => {
  const stream = await openStream(server.url, token);
  if (row.allowed.includes(who) && stream.status === 200) {
    await stream.waitFor("heartbeat");
    await people.athlete.ok("PUT", `/wellness/${SCENE_DATE}`, answers(11, { comment: SECRET }));
    if (INSIDERS.includes(who)) await stream.waitFor("changed");
    await server.inject("POST", "/auth/logout", { token });
  } else if (stream.status === 200) stream.close();
  await stream.ended;
  expect(stream.events().includes("changed"), who).toBe(INSIDERS.includes(who));
  expect(stream.text(), who).not.toContain(SECRET);
  return { status: stream.status, text: stream.text() };
};

const send = async (row: Row, scene: Scene, who: Who) => {
  const { method, url, ...options } = await prepareCall(row, scene, who);
  if (url === "/stream") return followStream(row, scene, who, options.token);
  return server.inject(method, url, options);
};

test("every route has one row, and every row a route", () => {
  expect(rows.map(({ route }) => route).sort()).toEqual([...server.routes].sort());
});

test.each(rows)("$route admits only those that its row allows", async (row) => {
  let scene = await createScene(server);
  for (const who of EVERYONE.filter((name) => !row.allowed.includes(name))) {
    const { status, text } = await send(row, scene, who);
    expect(status, who).toBe(who === "stranger" ? 401 : 403);
    expect(text, who).not.toContain(SECRET);
  }
  for (const who of row.allowed) {
    const { status, text } = await send(row, scene, who);
    const expected = typeof row.status === "function" ? row.status(who) : (row.status ?? 200);
    expect([expected].flat(), `${who}: ${text.slice(0, 200)}`).toContain(status);
    if (!INSIDERS.includes(who)) {
      for (const hidden of [SECRET, scene.athleteId, scene.sessionId, scene.loadId]) {
        expect(text, who).not.toContain(hidden);
      }
    }
    // A write, or the sign-out that ends a stream, may have used up what the next caller needs.
    if (!row.route.startsWith("GET") || row.route === "GET /stream")
      scene = await createScene(server);
  }
});

test("acceptance check 10, athlete privacy: athlete A is refused athlete B's entries", async () => {
  const { people, athleteId } = await createScene(server);
  const path = `/athletes/${athleteId}/metrics?from=${SCENE_DATE}&to=${SCENE_DATE}`;
  expect((await people.athlete.ok("GET", path)).days[0].entry.comment).toBe(SECRET);

  const { status, body } = await people.teammate.call("GET", path);
  expect(status).toBe(403);
  expect(body).toEqual({ error: { code: "forbidden", message: "You do not have access to this" } });
});

test("a teammate's id, another team's id and an unknown id get the same refusal", async () => {
  const { people, athleteId } = await createScene(server);
  const read = (who: keyof typeof people, id: string) =>
    people[who].call("GET", `/athletes/${id}/metrics?from=${SCENE_DATE}&to=${SCENE_DATE}`);
  const refusals = await Promise.all([
    read("teammate", athleteId),
    read("otherCoach", athleteId),
    read("owner", randomUUID()),
  ]);
  expect(new Set(refusals.map(({ status, text }) => `${status} ${text}`)).size).toBe(1);
});
