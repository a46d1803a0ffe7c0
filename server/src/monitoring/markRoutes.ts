import { describeFlag } from "@athlete-monitor/domain/flags/chips";
import type { TeamCaller } from "../access/caller";
import type { Routes } from "../access/serveCalls";
import type { RouteContext } from "../context/context";
import { acknowledgeFlag, markCard, undoMark } from "../flags/marks";
import { markTalked, undoTalked } from "../flags/talks";
import { recentReplies, saveReply } from "../wellness/replies";
import { readCard } from "./dashboard";

export const markRoutes = ({ db, now, live }: RouteContext) => {
  const tellAndShow = ({ team }: TeamCaller, athleteId: string) => {
    live.publish({ kind: "changed", teamId: team.id, athleteId });
    return readCard(db, team, athleteId, now());
  };

  return {
    markCard: async ({ transact, member, params: { id }, body }) => {
      await transact(async (trx) => {
        const date = await markCard(trx, member, id, body.version, now);
        if (body.reply) await saveReply(trx, member, { athleteId: id, date }, body, now());
      });
      return tellAndShow(member, id);
    },

    recentReplies: async ({ member }) => ({ replies: await recentReplies(db, member) }),

    undoMark: async ({ transact, member, params: { id }, body }) => {
      const athlete = { teamId: member.team.id, athleteId: id };
      await transact((trx) => undoMark(trx, athlete, Date.parse(body.markedAt), now()));
      return tellAndShow(member, id);
    },

    markTalked: async ({ transact, member, params: { id }, body }) => {
      await transact((trx) => markTalked(trx, member, id, body.version, now));
      return tellAndShow(member, id);
    },

    undoTalked: async ({ transact, member, params: { id }, body }) => {
      const athlete = { teamId: member.team.id, athleteId: id };
      await transact((trx) => undoTalked(trx, athlete, Date.parse(body.talkedAt), now()));
      return tellAndShow(member, id);
    },

    acknowledgeFlag: async ({ transact, member, params: { id }, body }) => {
      const meant = { id, withEarlier: body?.withEarlier ?? false };
      const flag = await transact((trx) => acknowledgeFlag(trx, member, meant, now));
      live.publish({ kind: "changed", teamId: member.team.id, athleteId: flag.athleteId });
      return describeFlag(flag);
    },
  } satisfies Routes;
};
