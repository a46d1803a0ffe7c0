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
import { answers, cardOf, logLoad, makeGroup, planSession } from "../support/records";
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

const yesterday = addDays(LAST_DAY, -1);
server.setClock(`${yesterday}T08:00:00Z`);
// This athlete stays outside the group, so that the group's dashboard differs from the team's.
const injured = await server.join(coach, "Athlete 03");
const ankle = { painAreas: ["ankle_right"], canTrain: "limited" };
await injured.ok("PUT", `/wellness/${yesterday}`, answers(18, ankle));

// A later release reads the database at `at`, which must be after every write.
server.setClock(`${LAST_DAY}T12:55:00Z`);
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

const groupId = await makeGroup(coach, "U16", [athlete, leaver]);
await coach.ok("POST", "/invites", { role: "athlete", maxUses: 20, groupId });

const [keptId, removedId] = [randomUUID(), randomUUID()];
for (const id of [keptId, removedId]) {
  const own = { date: addDays(LAST_DAY, -2), type: "rehab", rpe: 3, minutes: 40 };
  await athlete.ok("PUT", `/me/sessions/${id}`, { ...own, writeId: randomUUID() });
}
await athlete.ok("DELETE", `/me/sessions/${removedId}`, { writeId: randomUUID() });

const injuredPath = `/athletes/${injured.id}`;
const csv = `Date,Athlete,Sleep quality,Fatigue,Soreness,Stress,Mood,Sleep hours,RPE,Minutes
2026-03-02,Athlete 03,4,4,4,4,4,7.33,6,60
2026-03-03,Athlete 03,3,4,3,4,3,,,`;
await coach.ok("POST", "/imports", { file: Buffer.from(csv).toString("base64") });

const worse = { ...ankle, painChanges: { ankle_right: "worse" }, wantsToTalk: true };
await injured.ok("PUT", `/wellness/${LAST_DAY}`, answers(17, worse));
await coach.ok("POST", `${injuredPath}/talked`, {
  version: (await cardOf(coach, injured)).version,
});
for (const period of [
  { status: "out", until: addDays(LAST_DAY, 14), note: "Ankle" },
  { status: "away", until: addDays(LAST_DAY, 1), note: "Exams" },
]) {
  await coach.ok("PUT", `${injuredPath}/status`, period);
}

const overruled = await planSession(coach, addDays(LAST_DAY, -3), [injured]);
await injured.ok("PUT", `/session-loads/${overruled.loads[0].id}`, { rpe: 9, minutes: 80 });
await coach.ok("PUT", `/session-loads/${overruled.loads[0].id}`, {
  rpe: 5,
  minutes: 60,
  ownShown: null,
});
const postponed = await planSession(coach, yesterday, [injured]);
await coach.ok("PATCH", `/sessions/${postponed.id}`, { date: LAST_DAY, clearsAnswersOf: [] });

server.setClock(at);
const days = `from=${FIRST_DAY}&to=${LAST_DAY}`;
const metrics = `/athletes/${athlete.id}/metrics?${days}`;
const staffPaths = [
  "/dashboard",
  "/members",
  "/invites",
  "/sessions",
  `/sessions/${planned.id}`,
  "/insights",
  "/groups",
  "/imports",
  "/pitch-side",
  `/athletes/${athlete.id}/sessions?${days}`,
];
const users = [];
for (const [person, paths] of [
  [coach, ["/me", ...staffPaths, `/athletes/${athlete.id}/notes`]],
  [athlete, ["/me", metrics, "/session-loads", "/push-key"]],
  [leaver, ["/deletion-requests"]],
  [injured, [`${injuredPath}/metrics?from=2026-03-02&to=${LAST_DAY}`, "/session-loads"]],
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

// No answer shows that a session was removed or postponed, so a test needs their ids.
const ids = { removedSession: removedId, postponedLoad: postponed.loads[0].id };

const base = fileURLToPath(new URL(`releases/${process.argv[2] ?? version}`, import.meta.url));
// Fails when the file exists: a published release's database is never made again.
const database = new Sqlite(sqliteFile(server.env.DATA_DIR));
database.pragma("page_size = 512");
database.prepare("vacuum into ?").run(`${base}.sqlite`);
database.close();
writeFileSync(`${base}.json`, `${JSON.stringify({ at, users, ids })}\n`);
await server.close();
