import type { TeamCaller } from "../access/caller";
import type { Routes } from "../access/serveCalls";
import type { RouteContext } from "../context/context";
import { DONE } from "../http/route";
import { findReadableAthlete } from "../teams/memberships";
import {
  correctOwnSession,
  deleteOwnSession,
  listOwnSessions,
  removeOwnSession,
  saveOwnSession,
  type OwnSessionKey,
} from "./ownSessions";

export const keyOfOwn = ({ team, userId }: TeamCaller, { id }: { id: string }): OwnSessionKey => ({
  teamId: team.id,
  athleteId: userId,
  id,
});

export const keyOfAthletes = (
  { team }: TeamCaller,
  params: { id: string; sessionId: string },
): OwnSessionKey => ({ teamId: team.id, athleteId: params.id, id: params.sessionId });

export const ownSessionRoutes = ({ db, now, live }: RouteContext) => {
  const tell = ({ teamId, athleteId }: OwnSessionKey) =>
    live.publish({ kind: "changed", teamId, athleteId });

  return {
    saveOwnSession: async ({ transact, member, params, body }) => {
      const key = keyOfOwn(member, params);
      const answer = await transact((trx) => saveOwnSession(trx, member.team, key, body, now));
      tell(key);
      return answer;
    },

    removeOwnSession: async ({ transact, member, params, body }) => {
      const key = keyOfOwn(member, params);
      await transact((trx) => removeOwnSession(trx, member.team, key, body, now));
      tell(key);
      return DONE;
    },

    athleteSessions: async ({ member, params, query }) => {
      const athlete = await findReadableAthlete(db, member, params.id);
      return { sessions: await listOwnSessions(db, athlete, query) };
    },

    correctAthleteSession: async ({ transact, member, params, body }) => {
      const key = keyOfAthletes(member, params);
      const session = await transact((trx) => correctOwnSession(trx, member.team, key, body, now));
      tell(key);
      return session;
    },

    deleteAthleteSession: async ({ transact, member, params }) => {
      const key = keyOfAthletes(member, params);
      await transact((trx) => deleteOwnSession(trx, member.team, key, now));
      tell(key);
      return DONE;
    },
  } satisfies Routes;
};
