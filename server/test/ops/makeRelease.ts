// Usage, once for each release: npx tsx server/test/ops/makeRelease.ts [name, or else the version]
// Adds a small database to releases/, with what the API answered from it, for later releases to open.
import { createECDH, randomBytes, randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { addDays } from "@athlete-monitor/domain/calendar";
import Sqlite from "better-sqlite3";
import { version } from "../../../package.json";
import { sqliteFile } from "../../src/db/dataDir";
import { processDeletions } from "../../src/deletion/process";
import { answers, cardOf, logLoad, planSession } from "../support/records";
import { startTestServer } from "../support/testServer";

const [FIRST_DAY, LAST_DAY] = ["2026-02-14", "2026-03-09"];
const at = `${LAST_DAY}T13:00:00Z`;
const env = { DATABASE_URL: "", PUSH_HOSTS: "127.0.0.1" };
const server = await startTestServer({ at: `${FIRST_DAY}T13:00:00Z`, env });
const { coach, team, athletes } = await server.createTeam("Europe/Lisbon", ["Athlete 01"]);
const [athlete] = athletes;

for (let date = FIRST_DAY; date < LAST_DAY; date = addDays(date, 3)) {
  server.setClock(`${date}T08:00:00Z`);
  await athlete.ok("PUT", `/wellness/${date}`, answers(20, { sleepHours: 7.25 }));
  await logLoad(coach, athlete, date, 300);
}
server.setClock(at);
const sore = {
  painAreas: ["knee_left"],
  painWords: "Desde o jogo",
  canTrain: "limited",
  comment: "Não dormi 😴",
  writeId: randomUUID(),
};
await athlete.ok("PUT", `/wellness/${LAST_DAY}`, answers(11, sore));
await logLoad(coach, athlete, LAST_DAY, 900);
const planned = await planSession(coach, addDays(LAST_DAY, 1), [athlete]);
await coach.ok("POST", `/athletes/${athlete.id}/notes`, { text: "See the physio" });
await coach.ok(
  "POST",
  `/flags/${(await coach.ok("GET", "/dashboard")).cards[0].flags[0].id}/acknowledge`,
);
const { version: shown } = await cardOf(coach, athlete);
await coach.ok("POST", `/athletes/${athlete.id}/seen`, { version: shown, reply: "Rest today" });
await coach.ok("PUT", `/athletes/${athlete.id}/status`, { status: "modified", note: "No sprints" });
await coach.ok("PATCH", `/teams/${team.id}`, { daysOff: [7], contact: "The welfare officer" });
await coach.ok("POST", `/members/${athlete.id}/sign-in-code`);
await coach.ok("POST", "/insights", { team: true });
await coach.ok("POST", "/invites", { role: "staff" });
await athlete.ok("PUT", "/devices", {
  address: {
    channel: "web",
    endpoint: "https://127.0.0.1/push",
    p256dh: createECDH("prime256v1").generateKeys("base64url"),
    auth: randomBytes(16).toString("base64url"),
  },
  timezone: "Europe/Lisbon",
  language: "pt",
  schedulesLocally: false,
});
const leaver = await server.join(coach, "Athlete 02");
await leaver.ok("POST", "/deletion-requests", { scope: "my_data" });
await processDeletions(server.context, new AbortController().signal);

const metrics = `/athletes/${athlete.id}/metrics?from=${FIRST_DAY}&to=${LAST_DAY}`;
const staffPaths = [
  "/dashboard",
  "/members",
  "/invites",
  "/sessions",
  `/sessions/${planned.id}`,
  "/insights",
];
const users = [];
for (const [person, paths] of [
  [coach, ["/me", ...staffPaths, `/athletes/${athlete.id}/notes`]],
  [athlete, ["/me", metrics, "/session-loads", "/push-key"]],
  [leaver, ["/deletion-requests"]],
] as const) {
  const read = {};
  for (const path of paths) read[path] = await person.ok("GET", path);
  users.push({
    email: person.email,
    password: person.password,
    refreshToken: person.refreshToken,
    read,
  });
}

const base = fileURLToPath(new URL(`releases/${process.argv[2] ?? version}`, import.meta.url));
// Fails when the file exists: a published release's database is never made again.
const database = new Sqlite(sqliteFile(server.env.DATA_DIR));
database.pragma("page_size = 512");
database.prepare("vacuum into ?").run(`${base}.sqlite`);
database.close();
writeFileSync(`${base}.json`, `${JSON.stringify({ at, users })}\n`);
await server.close();
