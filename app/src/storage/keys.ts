/** Whose data it is. Nothing stored under one owner is read or sent by another. */
export interface Owner {
  serverUrl: string;
  userId: string;
}

export const CACHE_PREFIX = "cache/";
export const SET_ASIDE_PREFIX = "setAside/";

const ownerPath = ({ serverUrl, userId }: Owner) => `${encodeURIComponent(serverUrl)}/${userId}`;

/** Outlives a sign-out and a change of team; each write names its own team. */
export const outboxKey = (owner: Owner) => `outbox/${ownerPath(owner)}`;

/** Everything under it is wiped when the user, team or role changes. */
export const cacheFolder = (owner: Owner, teamId: string | null, role: string | null) =>
  `${CACHE_PREFIX}${ownerPath(owner)}/${teamId}/${role}/`;

/** Whether a key holds a cache, or an unreadable copy of one, from outside the folder in use. */
export const isOthersCache = (key: string, ownFolder: string | null): boolean => {
  const origin = key.startsWith(SET_ASIDE_PREFIX) ? key.slice(SET_ASIDE_PREFIX.length) : key;
  return origin.startsWith(CACHE_PREFIX) && !(ownFolder && origin.startsWith(ownFolder));
};
