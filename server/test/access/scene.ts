import { randomUUID } from "node:crypto";
import { hashPassword } from "../../src/auth/passwords";
import { startSignIn } from "../../src/access/signIns";
import { answers } from "../support/records";
import { PASSWORD, Person } from "../support/person";
import type { TestServer } from "../support/testServer";

export const SCENE_TIME = "2026-03-09T09:00:00Z";
export const SCENE_DATE = "2026-03-09";
/** In every private text of the scene's athlete. */
export const SECRET = "secret-marker";

const passwordHash = hashPassword(PASSWORD);

/** Signs up without hashing a password each time, as every call gets a scene of its own. */
const quickUser = async ({ context, inject, now }: TestServer, displayName: string) => {
  const user = { id: randomUUID(), email: `${randomUUID()}@example.test`, displayName };
  const row = { ...user, passwordHash: await passwordHash, createdAt: now() };
  const signIn = await context.transact(async (trx) => {
    await trx.insertInto("users").values(row).execute();
    return startSignIn(trx, user, now());
  });
  return new Person(inject, signIn);
};

/** Two teams, and one athlete with a record of each kind. */
export const createScene = async (server: TestServer) => {
  const found = async (name: string) => {
    const person = await quickUser(server, "Coach");
    const team = await person.ok("POST", "/teams", { name, sport: "Football", timezone: "UTC" });
    return { person, team };
  };
  const { person: owner, team } = await found("U18 Squad");
  const { person: otherCoach } = await found("Other Squad");
  const join = async (name: string, role: string) => {
    const person = await quickUser(server, name);
    await person.ok("POST", "/join", await owner.ok("POST", "/invites", { role }));
    return person;
  };
  const [staff, athlete, teammate, removed, teamless] = await Promise.all([
    join("Staff", "staff"),
    join(`Athlete ${SECRET}`, "athlete"),
    join("Teammate", "athlete"),
    join("Removed", "staff"),
    quickUser(server, "Teamless"),
  ]);
  await owner.ok("DELETE", `/members/${removed.id}`);

  await athlete.ok(
    "PUT",
    `/wellness/${SCENE_DATE}`,
    answers(19, { painArea: SECRET, comment: SECRET }),
  );
  const plan = { date: SCENE_DATE, type: "gym", plannedMinutes: 60, athleteIds: [athlete.id] };
  const session = await owner.ok("POST", "/sessions", plan);
  const ownSessionId = randomUUID();
  const own = { date: SCENE_DATE, type: "gym", rpe: 5, minutes: 40 };
  await athlete.ok("PUT", `/me/sessions/${ownSessionId}`, own);
  const note = await owner.ok("POST", `/athletes/${athlete.id}/notes`, { text: SECRET });
  const group = await owner.ok("POST", "/groups", { name: SECRET });
  await owner.ok("PATCH", `/groups/${group.id}`, { addAthleteIds: [athlete.id] });
  const { cards } = await owner.ok("GET", "/dashboard");
  const { code } = await owner.ok("POST", "/invites", { role: "athlete", maxUses: 5 });

  return {
    server,
    people: { owner, staff, athlete, teammate, removed, teamless, otherCoach },
    team: team as { id: string; name: string },
    athleteId: athlete.id,
    plan,
    sessionId: session.id as string,
    ownSessionId,
    loadId: session.loads[0].id as string,
    flagId: cards[0].flags[0].id as string,
    version: cards[0].version as string,
    groupId: group.id as string,
    noteId: note.id as string,
    code: code as string,
  };
};

export type Scene = Awaited<ReturnType<typeof createScene>>;
