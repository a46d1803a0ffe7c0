import {
  SESSIONS_PAGE_SIZE,
  type Session,
  type sessionListQuery,
} from "@athlete-monitor/domain/api/sessions";
import { LAST_DATE, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { byDisplayName } from "@athlete-monitor/domain/names";
import { sql } from "kysely";
import type * as z from "zod";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";
import { readNames } from "../teams/roster";
import { describeLoad } from "./ratings";

/** The two databases sort null to opposite ends. */
export const START_TIME = sql`coalesce("startTime", '')`;

/** A session whose athletes have all left it, or deleted their records, counts as gone. */
const sessionsOf = (db: Db, teamId: string) =>
  db
    .selectFrom("sessions")
    .select(["id", "date", "type", "startTime", "plannedMinutes"])
    .where("teamId", "=", teamId)
    .where((eb) =>
      eb.exists(
        eb.selectFrom("sessionLoads").select("sessionId").whereRef("sessionId", "=", "sessions.id"),
      ),
    );

type Listed = ReturnType<typeof sessionsOf>;

const inOrder = (direction: "asc" | "desc") => (sessions: Listed) =>
  sessions
    .orderBy("date", direction)
    .orderBy(START_TIME, direction)
    .orderBy("createdAt", direction)
    .orderBy("id", direction);

const withLoads = async (db: Db, teamId: string, chosen: Listed): Promise<Session[]> => {
  const sessions = await chosen.execute();
  const nameOf = await readNames(db, teamId);
  const rows = await db
    .selectFrom("sessionLoads")
    .selectAll()
    .where("sessionId", "in", chosen.clearSelect().clearOrderBy().select("id"))
    .execute();
  return sessions.map((session) => ({
    ...session,
    loads: rows
      .filter(({ sessionId }) => sessionId === session.id)
      .map((row) => ({ ...describeLoad(row), displayName: nameOf(row.athleteId) }))
      .sort(byDisplayName),
  }));
};

export const readSession = async (db: Db, teamId: string, id: string): Promise<Session> => {
  const [session] = await withLoads(db, teamId, sessionsOf(db, teamId).where("id", "=", id));
  if (!session) throw new Refusal("forbidden");
  return session;
};

/** Newest first. */
export const readSessionsBetween = (db: Db, teamId: string, from: CalendarDate, to: CalendarDate) =>
  withLoads(
    db,
    teamId,
    sessionsOf(db, teamId)
      .where((eb) => eb.between("date", from, to))
      .$call(inOrder("desc")),
  );

export const listSessions = async (
  db: Db,
  teamId: string,
  { offset, from, to }: z.infer<typeof sessionListQuery>,
) => {
  const rows = await sessionsOf(db, teamId)
    .where((eb) => eb.between("date", from ?? "", to ?? LAST_DATE))
    .$call(inOrder(from && !to ? "asc" : "desc"))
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
    .limit(SESSIONS_PAGE_SIZE + 1)
    .offset(offset)
    .execute();
  return {
    sessions: rows.slice(0, SESSIONS_PAGE_SIZE),
    nextOffset: rows.length > SESSIONS_PAGE_SIZE ? offset + SESSIONS_PAGE_SIZE : null,
  };
};
