import {
  insightBody,
  insightStartedAnswer,
  insightsAnswer,
  insightsQuery,
  newInsightQuery,
} from "@athlete-monitor/domain/api/insights";
import { memberOf } from "../auth/access";
import { backgroundWork } from "../background";
import { answers, type Routes } from "../http/route";
import { findReadableAthlete } from "../teams/memberships";
import { RENEW_EVERY_MS, failAbandonedInsights, renewLease, settleInsight } from "./leases";
import { askModel } from "./modelClient";
import { buildPrompt, type Prompt } from "./prompt";
import { createInsight, listInsights } from "./store";

export const insightRoutes: Routes = (app, context) => {
  const { db, transact, now, live, settings } = context;
  const config = { access: "staff" } as const;
  const inBackground = backgroundWork(app, "insight failed");

  const writeByModel = async (id: string, prompt: Prompt, closing: AbortSignal) => {
    const unwanted = new AbortController();
    const renew = async () => {
      if (!(await renewLease(context, id))) unwanted.abort(new Error("The insight is gone"));
    };
    const renewal = setInterval(() => inBackground(renew), RENEW_EVERY_MS);
    let text: string | undefined;
    try {
      text = await askModel(settings, prompt, AbortSignal.any([closing, unwanted.signal]));
    } finally {
      clearInterval(renewal);
      await settleInsight(context, id, text);
    }
  };

  // SQLite has one server, so whatever is pending when it starts was left by a crash.
  app.addHook("onListen", async () => {
    if (settings.DATABASE_URL) return;
    inBackground(() => failAbandonedInsights(context, Number.MAX_SAFE_INTEGER));
  });

  app.post(
    "/insights",
    {
      config,
      schema: {
        summary: "Ask for an insight on an athlete or the team. A model's comes later",
        querystring: newInsightQuery,
        body: insightBody,
        response: answers(insightStartedAnswer),
      },
    },
    async (request) => {
      const { team } = memberOf(request);
      const { language } = request.query;
      const source = settings.AI_URL ? "model" : "rules";
      const { id, status, facts } = await transact((trx) =>
        createInsight(trx, { team, athleteId: request.body.athleteId, language, source }, now),
      );
      if (source === "rules") live.publish({ kind: "changed", teamId: team.id });
      else inBackground((closing) => writeByModel(id, buildPrompt(facts, language), closing));
      return { id, status };
    },
  );

  app.get(
    "/insights",
    {
      config,
      schema: {
        summary: "The newest 100 insights of the team, or on one athlete",
        querystring: insightsQuery,
        response: answers(insightsAnswer),
      },
    },
    async (request) => {
      const reader = memberOf(request);
      const { athleteId } = request.query;
      if (athleteId) await findReadableAthlete(db, reader, athleteId);
      return { insights: await listInsights(db, reader.team.id, now(), athleteId) };
    },
  );
};
