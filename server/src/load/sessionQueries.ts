import { SESSIONS_PAGE_SIZE, type Session } from "@athlete-monitor/domain/api/sessions";
import { byDisplayName } from "@athlete-monitor/domain/names";
import { sql } from "kysely";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";
import { readNames } from "../teams/roster";
import { describeLoad } from "./ratings";

/** The two databases sort null to opposite ends. */
export const LATEST_START_FIRST = sql`coalesce("startTime", '') desc`;

const sessionsOf = (db: Db, teamId: string) =>
  db
    .selectFrom("sessions")
    .select(["id", "date", "type", "startTime", "plannedMinutes"])
    .where("teamId", "=", teamId);

export const readSession = async (db: Db, teamId: string, id: string): Promise<Session> => {
  const session = await sessionsOf(db, teamId)
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => new Refusal("forbidden"));
  const nameOf = await readNames(db, teamId);
  const rows = await db
    .selectFrom("sessionLoads")
    .selectAll()
    .where("sessionId", "=", id)
    .execute();
  const loads = rows.map((row) => ({ ...describeLoad(row), displayName: nameOf(row.athleteId) }));
  return { ...session, loads: loads.sort(byDisplayName) };
};

export const listSessions = async (db: Db, teamId: string, offset: number) => {
  const rows = await sessionsOf(db, teamId)
    .select((eb) => {
      const loads = eb
        .selectFrom("sessionLoads")
        .select(eb.fn.countAll().as("count"))
        .whereRef("sessionId", "=", "sessions.id");
      // The team and the date lead to the index of the few that are pending.
      const pending = loads
        .whereRef("sessionLoads.teamId", "=", "sessions.teamId")
        .whereRef("sessionLoads.date", "=", "sessions.date")
        .where("status", "=", sql.lit("pending"));
      return [
        loads.as("athletes"),
        pending.as("unrated"),
        loads.where("isDisputed", "=", 1).as("disputed"),
      ];
    })
    .$castTo<Omit<Session, "loads"> & { athletes: number; unrated: number; disputed: number }>()
    .orderBy("date", "desc")
    .orderBy(LATEST_START_FIRST)
    .orderBy("createdAt", "desc")
    .orderBy("id", "desc")
    .limit(SESSIONS_PAGE_SIZE + 1)
    .offset(offset)
    .execute();
  return {
    sessions: rows.slice(0, SESSIONS_PAGE_SIZE),
    nextOffset: rows.length > SESSIONS_PAGE_SIZE ? offset + SESSIONS_PAGE_SIZE : null,
  };
};
