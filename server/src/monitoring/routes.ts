import { idParams } from "@athlete-monitor/domain/api/fields";
import {
  dashboardAnswer,
  dashboardQuery,
  metricsAnswer,
  metricsQuery,
} from "@athlete-monitor/domain/api/monitoring";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { memberOf } from "../auth/access";
import { answers, type Routes } from "../http/route";
import { countUnrated } from "../load/ratings";
import { findReadableAthlete } from "../teams/memberships";
import { readDashboard } from "./dashboard";
import { readHistory } from "./metrics";

export const monitoringRoutes: Routes = (app, { db, now }) => {
  app.get(
    "/dashboard",
    {
      config: { access: "staff" },
      schema: {
        summary: "A card for each active athlete",
        querystring: dashboardQuery,
        response: answers(dashboardAnswer),
      },
    },
    (request) => readDashboard(db, memberOf(request).team, now(), request.query.date),
  );

  app.get(
    "/athletes/:id/metrics",
    {
      config: { access: "member" },
      schema: {
        summary: "An athlete's days and flags: their own, or anyone's for staff",
        params: idParams,
        querystring: metricsQuery,
        response: answers(metricsAnswer),
      },
    },
    async (request) => {
      const reader = memberOf(request);
      const { displayName, ...athlete } = await findReadableAthlete(db, reader, request.params.id);
      const { from, to } = request.query;
      const today = dateIn(reader.team.timezone, now());
      const last = to < today ? to : today;
      const [history, unrated] = await Promise.all([
        readHistory(db, athlete, from, last),
        countUnrated(db, athlete.teamId, last),
      ]);
      return { displayName, unrated: unrated.get(athlete.athleteId) ?? 0, ...history };
    },
  );
};
