import { wellnessAnswer, wellnessBody, wellnessParams } from "@athlete-monitor/domain/api/wellness";
import { memberOf } from "../auth/access";
import { answers, type Routes } from "../http/route";
import { saveCheckIn } from "./saveCheckIn";

export const wellnessRoutes: Routes = (app, { transact, now, live }) => {
  app.put(
    "/wellness/:date",
    {
      config: { access: "athlete" },
      schema: {
        summary: "Save or edit the caller's check-in for a team date",
        params: wellnessParams,
        body: wellnessBody,
        response: answers(wellnessAnswer),
      },
    },
    async (request) => {
      const member = memberOf(request);
      const { params, body } = request;
      const answer = await transact((trx) => saveCheckIn(trx, member, params.date, body, now));
      live.publish({ kind: "changed", teamId: member.team.id, athleteId: member.userId });
      return answer;
    },
  );
};
