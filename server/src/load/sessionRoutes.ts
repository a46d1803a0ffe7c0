import type { TeamCaller } from "../access/caller";
import type { Transact } from "../access/repeats";
import type { Routes } from "../access/serveCalls";
import type { RouteContext } from "../context/context";
import type { Db } from "../db/tables";
import { DONE } from "../http/route";
import { planRatingPrompts } from "../push/ratingPrompts";
import { readPitchSide } from "./pitchSide";
import { listSessions, readSession } from "./sessionQueries";
import {
  correctSession,
  createSession,
  deleteSession,
  planAfter,
  type SessionChange,
} from "./sessionWrites";

export const sessionRoutes = ({ db, now, live }: RouteContext) => {
  const writeAndTell = async <Change extends SessionChange>(
    transact: Transact,
    { team }: TeamCaller,
    write: (trx: Db) => Promise<Change>,
  ): Promise<Change["after"]> => {
    const { before, after } = await transact(
      async (trx) => {
        const written = await write(trx);
        if (written.after) await planRatingPrompts(trx, team.timezone, written.after, now());
        return written;
      },
      (written) => written.after?.id ?? "",
    );
    const loads = [...(before?.loads ?? []), ...(after?.loads ?? [])];
    live.publish({ kind: "changed", teamId: team.id });
    for (const athleteId of new Set(loads.map((load) => load.athleteId))) {
      live.publish({ kind: "changed", teamId: team.id, athleteId });
    }
    return after;
  };

  return {
    sessions: ({ member, query }) => listSessions(db, member.team.id, query),

    pitchSide: ({ member }) => readPitchSide(db, member.team, now()),

    session: ({ member, params }) => readSession(db, member.team.id, params.id),

    createSession: ({ transact, member, body }) =>
      writeAndTell(transact, member, (trx) => createSession(trx, member, body, now)),

    correctSession: ({ transact, member, params, body }) =>
      writeAndTell(transact, member, (trx) =>
        correctSession(trx, member, params.id, () => body, now),
      ),

    changeSession: ({ transact, member, params, body }) =>
      writeAndTell(transact, member, (trx) =>
        correctSession(trx, member, params.id, (before) => planAfter(body, before), now),
      ),

    deleteSession: async ({ transact, member, params }) => {
      await writeAndTell(transact, member, (trx) => deleteSession(trx, member, params.id, now));
      return DONE;
    },
  } satisfies Routes;
};
