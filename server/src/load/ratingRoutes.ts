import { idParams } from "@athlete-monitor/domain/api/fields";
import { ownLoadsAnswer, ratingAnswer, ratingBody } from "@athlete-monitor/domain/api/sessions";
import { addDays } from "@athlete-monitor/domain/calendar";
import { chronicWindowStart } from "@athlete-monitor/domain/load";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { memberOf } from "../auth/access";
import { answers, type Routes } from "../http/route";
import { describeLoad, saveRating } from "./ratings";

/** Coming sessions are listed so that a phone can prompt for them while it is offline. */
const DAYS_AHEAD = 7;

export const ratingRoutes: Routes = (app, { db, transact, now, live }) => {
  app.get(
    "/session-loads",
    {
      config: { access: "athlete" },
      schema: {
        summary: "The caller's recent and coming sessions, newest first",
        response: answers(ownLoadsAnswer),
      },
    },
    async (request) => {
      const { team, userId } = memberOf(request);
      const today = dateIn(team.timezone, now());
      const rows = await db
        .selectFrom("sessionLoads")
        .innerJoin("sessions", "sessions.id", "sessionLoads.sessionId")
        .selectAll("sessionLoads")
        .select(["type", "plannedMinutes"])
        .where("sessionLoads.teamId", "=", team.id)
        .where("athleteId", "=", userId)
        .where((eb) =>
          eb.between("sessionLoads.date", chronicWindowStart(today), addDays(today, DAYS_AHEAD)),
        )
        .orderBy("sessionLoads.date", "desc")
        .orderBy("createdAt", "desc")
        .execute();
      return {
        loads: rows.map((row) => {
          const { date, type, plannedMinutes } = row;
          return { ...describeLoad(row), date, type, plannedMinutes };
        }),
      };
    },
  );

  app.put(
    "/session-loads/:id",
    {
      config: { access: "member" },
      schema: {
        summary: "Rate or skip a session: an athlete's own, or anyone's for staff",
        params: idParams,
        body: ratingBody,
        response: answers(ratingAnswer),
      },
    },
    async (request) => {
      const member = memberOf(request);
      const answer = await transact((trx) =>
        saveRating(trx, member, request.params.id, request.body, now),
      );
      const { athleteId } = answer.sessionLoad;
      if (answer.applied) live.publish({ kind: "changed", teamId: member.team.id, athleteId });
      return answer;
    },
  );
};
