import { sql, type Kysely } from "kysely";

const OF_USER = `text not null references users (id) on delete cascade`;
const BY_USER = `text references users (id) on delete set null`;
const OF_TEAM = `text not null references teams (id) on delete cascade`;
const ATHLETE = `"teamId" text not null, "athleteId" text not null`;
const OF_ATHLETE = `foreign key ("teamId", "athleteId")
  references memberships ("teamId", "userId") on delete cascade`;

/** `clustered` ends a table whose rows are stored in the order of their key. */
const statements = (clustered: string) => [
  `create table users (
    id text primary key, email text not null unique, "displayName" text not null,
    "passwordHash" text, "emailVerifiedAt" bigint, "createdAt" bigint not null) ${clustered}`,
  `create table "signIns" (
    id text primary key, "userId" ${OF_USER}, "canResetPassword" integer not null,
    "expiresAt" bigint not null) ${clustered}`,
  `create index "signInsByUser" on "signIns" ("userId")`,
  `create table tokens (
    "accessHash" text primary key, "refreshHash" text not null unique,
    "signInId" text not null references "signIns" (id) on delete cascade,
    generation integer not null, "accessExpiresAt" bigint not null,
    "refreshExpiresAt" bigint not null) ${clustered}`,
  `create index "tokensBySignIn" on tokens ("signInId")`,
  `create table "magicLinks" (
    "tokenHash" text primary key, "userId" ${OF_USER}, "expiresAt" bigint not null)`,
  `create table attempts (
    key text primary key, count integer not null, "expiresAt" bigint not null)`,

  `create table teams (
    id text primary key, name text not null, sport text not null, timezone text not null,
    "ownerId" text not null references users (id), "createdAt" bigint not null,
    "caughtUpAt" bigint not null, "catchUpDueAt" bigint not null) ${clustered}`,
  `create table memberships (
    "teamId" ${OF_TEAM}, "userId" ${OF_USER}, role text not null, status text not null,
    "joinedAt" bigint not null, "roleSince" bigint not null, "dataDeletedAt" bigint,
    primary key ("teamId", "userId")) ${clustered}`,
  `create index "membershipsByUser" on memberships ("userId")`,
  `create unique index "oneActiveTeam" on memberships ("userId") where status = 'active'`,
  `create table invites (
    code text primary key, "teamId" ${OF_TEAM}, role text not null, "usesLeft" integer not null,
    "createdBy" ${OF_USER}, "createdAt" bigint not null, "expiresAt" bigint not null)`,

  `create table "wellnessEntries" (
    ${ATHLETE}, date text not null, sleep integer not null, fatigue integer not null,
    soreness integer not null, stress integer not null, mood integer not null,
    "sleepHours" double precision not null, "painArea" text, comment text, total integer not null,
    "firstSavedAt" bigint not null, "updatedAt" bigint not null, "syncedLate" integer not null,
    primary key ("teamId", "athleteId", date), ${OF_ATHLETE}) ${clustered}`,
  `create table "seenWrites" (
    ${ATHLETE}, "writeId" text not null, "seenAt" bigint not null,
    primary key ("teamId", "athleteId", "writeId"), ${OF_ATHLETE}) ${clustered}`,

  `create table sessions (
    id text primary key, "teamId" ${OF_TEAM}, date text not null, type text not null,
    "plannedMinutes" integer not null, "createdBy" ${BY_USER}, "createdAt" bigint not null)`,
  `create index "sessionsByDate" on sessions ("teamId", date, "createdAt", id)`,
  `create table "sessionLoads" (
    id text primary key, ${ATHLETE},
    "sessionId" text not null references sessions (id) on delete cascade, date text not null,
    rpe integer, minutes integer not null, load integer not null, status text not null,
    "enteredBy" ${BY_USER}, "updatedAt" bigint, unique ("sessionId", "athleteId"), ${OF_ATHLETE})`,
  `create index "loadsByAthlete" on "sessionLoads" ("teamId", "athleteId", date)`,
  `create index "pendingLoads" on "sessionLoads" ("teamId", date, "athleteId")
    where status = 'pending'`,
  `create table "dailyMetrics" (
    ${ATHLETE}, date text not null, "dailyLoad" integer not null, acute7 integer not null,
    "chronic28Avg" double precision not null, acwr double precision, "riskBand" text not null,
    primary key ("teamId", "athleteId", date), ${OF_ATHLETE}) ${clustered}`,

  `create table flags (
    id text primary key, ${ATHLETE}, date text not null, kind text not null,
    value double precision not null, total integer, usual integer, "painArea" text,
    "raisedAt" bigint not null, "acknowledgedAt" bigint, "acknowledgedBy" ${BY_USER},
    "resolvedAt" bigint, unique ("teamId", "athleteId", date, kind), ${OF_ATHLETE})`,
  `create index "unresolvedFlags" on flags ("teamId", kind, "athleteId", date)
    where "resolvedAt" is null`,
  `create index "recentFlags" on flags ("teamId", "raisedAt")`,
  `create table notes (
    id text primary key, ${ATHLETE}, text text not null, "authorId" ${BY_USER},
    "createdAt" bigint not null, ${OF_ATHLETE})`,
  `create index "notesByAthlete" on notes ("teamId", "athleteId", "createdAt")`,

  `create table insights (
    id text primary key, "teamId" ${OF_TEAM},
    "athleteId" text references users (id) on delete cascade, severity text not null,
    text text not null, "inputsFrom" text not null, "inputsTo" text not null, status text not null,
    source text not null, "leasedUntil" bigint, "createdAt" bigint not null)`,
  `create index "leasedInsights" on insights ("leasedUntil") where "leasedUntil" is not null`,
  `create index "insightsByTeam" on insights ("teamId", "createdAt")`,
  `create table "insightAthletes" (
    "insightId" text not null references insights (id) on delete cascade, "athleteId" ${OF_USER},
    label text not null, primary key ("insightId", "athleteId"))`,
  `create index "insightsByAthlete" on "insightAthletes" ("athleteId")`,
  `create table "deletionRequests" (
    id text primary key, "userId" ${BY_USER}, "teamId" text, scope text not null,
    "closeAccount" integer not null, status text not null, "createdAt" bigint not null)`,
  `create index "deletionsByUser" on "deletionRequests" ("userId")`,
];

export const initial = (isSqlite: boolean) => ({
  up: async (db: Kysely<unknown>) => {
    for (const statement of statements(isSqlite ? "without rowid" : "")) {
      await sql.raw(statement).execute(db);
    }
  },
});
