import { hashToken } from "../access/signIns";
import type { Db, Tables } from "../db/tables";
import { enterRequest } from "./requests";

/**
 * Enters into a restored database the requests that were made after its backup, each at its own
 * time. The server finishes them as it starts. `nameless` counts the accounts that release 0.1.0
 * closed, which left nothing to find them by.
 */
export const repeatRequests = async (trx: Db, requests: Tables["deletionRequests"][]) => {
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
