import type { Transact } from "../access/repeats";
import type { Routes } from "../access/serveCalls";
import type { RouteContext } from "../context/context";
import { DONE } from "../http/route";
import { nameInTeam } from "../teams/names";
import { answerOf, inspectUpload, previewUpload, readUpload } from "./readUpload";
import { storeImport } from "./store";
import { undoImport } from "./undo";

/** A file can be slow to arrive, and what is answered tells of the roster. Any transaction makes the check. */
const checkCallerAgain = (transact: Transact) => transact(() => Promise.resolve());

export const importRoutes = ({ db, now, live }: RouteContext) => {
  const tell = (teamId: string, athleteIds: string[]) => {
    live.publish({ kind: "changed", teamId });
    for (const athleteId of athleteIds) live.publish({ kind: "changed", teamId, athleteId });
  };

  return {
    inspectImport: async ({ transact, member, body }) => {
      await checkCallerAgain(transact);
      return inspectUpload(db, member.team, body);
    },

    importHistory: async ({ transact, member, body }) => {
      if (body.dryRun) {
        await checkCallerAgain(transact);
        return previewUpload(db, member.team, body, now());
      }
      const read = await readUpload(db, member.team, body, now());
      const { id, plan } = await transact(
        (trx) => storeImport(trx, member, read, now),
        (stored) => stored.id,
      );
      tell(
        member.team.id,
        plan.additions.map(({ athleteId }) => athleteId),
      );
      return answerOf(id, plan, read);
    },

    imports: async ({ member: { team } }) => {
      const rows = await db
        .selectFrom("imports")
        .select(["id", "createdAt", "checkIns", "ratings", "isUndone"])
        .select(["firstDate as from", "lastDate as to"])
        .select(nameInTeam(team.id, "imports.authorId").as("authorName"))
        .where("teamId", "=", team.id)
        .where("firstDate", "is not", null)
        .orderBy("createdAt", "desc")
        .execute();
      return {
        imports: rows.map((row) => ({
          ...row,
          createdAt: new Date(row.createdAt).toISOString(),
          authorName: row.authorName || null,
          isUndone: row.isUndone === 1,
        })),
      };
    },

    undoImport: async ({ transact, member: { team }, params }) => {
      tell(team.id, await transact((trx) => undoImport(trx, team, params.id, now)));
      return DONE;
    },
  } satisfies Routes;
};
