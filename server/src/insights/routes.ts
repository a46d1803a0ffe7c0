import type { InsightFacts } from "@athlete-monitor/domain/insights";
import { figuresBehind } from "@athlete-monitor/domain/insightsSummary";
import type { Language } from "@athlete-monitor/domain/languages";
import type { Routes } from "../access/serveCalls";
import type { RouteContext } from "../context/context";
import { backgroundWork } from "../http/background";
import type { App } from "../http/route";
import { findReadableAthlete } from "../teams/memberships";
import { RENEW_EVERY_MS, renewLease, settleInsight } from "./leases";
import { askModel } from "./modelClient";
import { buildPrompt } from "./prompt";
import { createInsight, listInsights } from "./store";
import { joinText } from "./storedText";

export const insightRoutes = (context: RouteContext, app: App) => {
  const { db, now, live, settings } = context;
  const inBackground = backgroundWork(app, "insight failed");

  const writeByModel = async (
    id: string,
    facts: InsightFacts,
    language: Language,
    closing: AbortSignal,
  ) => {
    const unwanted = new AbortController();
    const renew = async () => {
      if (!(await renewLease(context.asServer, id)))
        unwanted.abort(new Error("The insight is gone"));
    };
    const renewal = setInterval(() => inBackground(renew), RENEW_EVERY_MS);
    let text: string | undefined;
    try {
      const signal = AbortSignal.any([closing, unwanted.signal]);
      const written = await askModel(settings, buildPrompt(facts, language), signal);
      text = joinText(written, figuresBehind(written, facts, language));
    } finally {
      clearInterval(renewal);
      await settleInsight(context.asServer, id, text);
    }
  };

  return {
    askForInsight: async ({
      transact,
      member: { team },
      query: { language },
      body: { athleteId, groupId },
    }) => {
      const source = settings.AI_URL ? "model" : "rules";
      const { id, status, facts } = await transact(
        (trx) => createInsight(trx, { team, athleteId, groupId, language, source }, now),
        (made) => made.id,
      );
      if (source === "rules") live.publish({ kind: "changed", teamId: team.id });
      else inBackground((closing) => writeByModel(id, facts, language, closing));
      return { id, status };
    },

    insights: async ({ member, query: { athleteId } }) => {
      if (athleteId) await findReadableAthlete(db, member, athleteId);
      return { insights: await listInsights(db, member.team.id, now(), athleteId) };
    },
  } satisfies Routes;
};
