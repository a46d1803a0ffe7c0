import { addDays } from "@athlete-monitor/domain/calendar";
import { chronicWindowStart } from "@athlete-monitor/domain/load";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import type { Routes } from "../access/serveCalls";
import type { RouteContext } from "../context/context";
import { listOwnSessions } from "./ownSessions";
import { describeLoad, saveRating } from "./ratings";
import { START_TIME } from "./sessionQueries";

/** Coming sessions are listed so that a phone can prompt for them while it is offline. */
const DAYS_AHEAD = 7;

export const ratingRoutes = ({ db, now, live }: RouteContext) =>
  ({
    ownLoads: async ({ member: { team, userId } }) => {
      const today = dateIn(team.timezone, now());
      const rows = await db
        .selectFrom("sessionLoads")
        .innerJoin("sessions", "sessions.id", "sessionLoads.sessionId")
        .selectAll("sessionLoads")
        .select(["type", "startTime", "plannedMinutes"])
        .where("sessionLoads.teamId", "=", team.id)
        .where("athleteId", "=", userId)
        .where((eb) =>
          eb.between("sessionLoads.date", chronicWindowStart(today), addDays(today, DAYS_AHEAD)),
        )
        .orderBy("sessionLoads.date", "desc")
        .orderBy(START_TIME, "desc")
        .orderBy("createdAt", "desc")
        .execute();
      return {
        loads: rows.map((row) => {
          const { date, type, startTime, plannedMinutes } = row;
          return { ...describeLoad(row), date, type, startTime, plannedMinutes };
        }),
        ownSessions: await listOwnSessions(
          db,
          { teamId: team.id, athleteId: userId },
          { from: chronicWindowStart(today), to: today },
        ),
      };
    },

    saveRating: async ({ transact, member, params, body }) => {
      const answer = await transact((trx) => saveRating(trx, member, params.id, body, now));
      const { athleteId } = answer.sessionLoad;
      live.publish({ kind: "changed", teamId: member.team.id, athleteId });
      return answer;
    },
  }) satisfies Routes;
