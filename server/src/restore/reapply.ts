import { hashToken } from "../access/signIns";
import type { Db, Tables } from "../db/tables";
import { enterRequest } from "../deletion/requests";
import { countOwnerless, reapplyHandOvers } from "./heirs";
import type { Later } from "./laterDatabase";
import { reapplyCancelledCodes, reapplySignOuts, reapplyStandings } from "./reapplyAccess";
import { reapplyAccounts } from "./reapplyAccounts";

/**
 * Enters into a restored database the requests that were made after its backup, each at its own
 * time, and counts them. The server finishes them as it starts.
 */
const reapplyRequests = async (trx: Db, requests: Tables["deletionRequests"][]) => {
  const known = await trx.selectFrom("deletionRequests").select("id").execute();
  const knownIds = new Set(known.map(({ id }) => id));
  const missing = requests.filter(({ id }) => !knownIds.has(id));
  const users = await trx.selectFrom("users").select("id").execute();
  const idsByHash = new Map(users.map(({ id }) => [hashToken(id), id]));

  for (const request of missing.sort((a, b) => a.createdAt - b.createdAt)) {
    const userHash = request.userHash ?? (request.userId && hashToken(request.userId));
    const userId = (userHash && idsByHash.get(userHash)) ?? null;
    await enterRequest(trx, { ...request, userId, userHash });
  }
  return missing.length;
};

/**
 * Takes away in a restored database what later ones had taken away. Each step leaves alone what is
 * newer in the backup, since the "later" database may itself come from an older backup. No
 * instant decides which is newer, as either database may have been written under a wrong clock.
 */
export const reapplyRevocations = async (trx: Db, laterDatabases: Later[]) => {
  // Sign-in links and codes work only once, and any of them may have been used since the backup.
  await trx.deleteFrom("magicLinks").execute();
  await trx.updateTable("signIns").set({ resetUntil: null, codeMadeBy: null }).execute();

  const counts = { requests: 0, standings: 0, passwords: 0 };
  for (const { requests, access } of laterDatabases) {
    const before = await trx.selectFrom("memberships").selectAll().execute();
    // Requests and accounts come first, because both can free an address that a new owner has.
    counts.requests += await reapplyRequests(trx, requests);
    if (!access) continue;
    counts.passwords += await reapplyAccounts(trx, access);
    await reapplyHandOvers(trx, before, access);
    counts.standings += await reapplyStandings(trx, before, access);
    await reapplySignOuts(trx, access);
    await reapplyCancelledCodes(trx, access);
  }
  return { ...counts, ownerless: await countOwnerless(trx) };
};
