import type { Selectable } from "kysely";
import { hashToken } from "../access/signIns";
import type { Db, Tables } from "../db/tables";
import { countOwnerless, repeatHandOvers } from "./heirs";
import {
  repeatCancelledCodes,
  repeatPasswords,
  repeatSignOuts,
  repeatStandings,
} from "./repeatAccess";
import { enterRequest } from "./requests";

export type Standing = Pick<
  Tables["memberships"],
  "teamId" | "userId" | "role" | "status" | "joinedAt" | "roleSince" | "roleOrder" | "dataDeletedAt"
>;

/** Who could get in, and as what, in a later database. */
export interface LaterAccess {
  users: Selectable<Tables["users"]>[];
  memberships: Standing[];
  invites: Pick<Tables["invites"], "code" | "usesLeft" | "createdAt" | "expiresAt">[];
  signIns: Pick<Tables["signIns"], "id" | "expiresAt">[];
  tokens: Tables["tokens"][];
}

/** What a restore takes from a later database. `access` is missing where those tables are damaged. */
export interface Later {
  requests: Tables["deletionRequests"][];
  access?: LaterAccess;
}

/**
 * Enters into a restored database the requests that were made after its backup, each at its own
 * time. The server finishes them as it starts. `nameless` counts the accounts that release 0.1.0
 * closed, which left nothing to find them by.
 */
const repeatRequests = async (trx: Db, requests: Tables["deletionRequests"][]) => {
  const known = await trx.selectFrom("deletionRequests").select("id").execute();
  const knownIds = new Set(known.map(({ id }) => id));
  const missing = requests.filter(({ id }) => !knownIds.has(id));
  const users = await trx.selectFrom("users").select("id").execute();
  const idsByHash = new Map(users.map(({ id }) => [hashToken(id), id]));

  let nameless = 0;
  for (const request of missing.sort((a, b) => a.createdAt - b.createdAt)) {
    const userHash = request.userHash ?? (request.userId && hashToken(request.userId));
    if (!userHash && request.closeAccount) nameless += 1;
    const userId = (userHash && idsByHash.get(userHash)) ?? null;
    await enterRequest(trx, { ...request, userId, userHash });
  }
  return { repeated: missing.length - nameless, nameless };
};

/**
 * Takes away in a restored database what later ones had taken away. Each step leaves alone what is
 * newer in the backup, since the "later" database may itself come from an older backup. No
 * instant decides which is newer, as either database may have been written under a wrong clock.
 */
export const repeatRevocations = async (trx: Db, laterDatabases: Later[]) => {
  // Each lasts minutes and works once, so none is worth the risk that it was used.
  await trx.deleteFrom("magicLinks").execute();
  await trx.updateTable("signIns").set({ resetUntil: null, codeMadeBy: null }).execute();

  const counts = { requests: 0, nameless: 0, standings: 0, passwords: 0 };
  for (const { requests, access } of laterDatabases) {
    const before = await trx.selectFrom("memberships").selectAll().execute();
    // First, because a closure frees an address that an heir may have taken.
    const { repeated, nameless } = await repeatRequests(trx, requests);
    counts.requests += repeated;
    counts.nameless += nameless;
    if (!access) continue;
    await repeatHandOvers(trx, before, access);
    counts.standings += await repeatStandings(trx, before, access);
    counts.passwords += await repeatPasswords(trx, access);
    await repeatSignOuts(trx, access);
    await repeatCancelledCodes(trx, access);
  }
  return { ...counts, ownerless: await countOwnerless(trx) };
};
