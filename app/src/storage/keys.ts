/** Whose data it is. Nothing stored under one owner is read or sent by another. */
export interface Owner {
  serverUrl: string;
  userId: string;
}

export const CACHE_PREFIX = "cache/";
export const OUTBOX_PREFIX = "outbox/";
export const SET_ASIDE_PREFIX = "setAside/";

const ownerPath = ({ serverUrl, userId }: Owner) => `${encodeURIComponent(serverUrl)}/${userId}`;

/** Outlives a sign-out and a change of team; each write names its own team. */
export const outboxKey = (owner: Owner) => `${OUTBOX_PREFIX}${ownerPath(owner)}`;

/** Everything under it is wiped when the user, team or role changes. */
export const cacheFolder = (owner: Owner, teamId: string | null, role: string | null) =>
  `${CACHE_PREFIX}${ownerPath(owner)}/${teamId}/${role}/`;

const DRAFT = "draft";

export const draftKey = (folder: string) => folder + DRAFT;

/** Whether a key holds the form of a user who is not signed in. */
export const isOthersDraft = (key: string, owner: Owner | null): boolean =>
  key.startsWith(CACHE_PREFIX) &&
  key.endsWith(`/${DRAFT}`) &&
  !(owner && key.startsWith(`${CACHE_PREFIX}${ownerPath(owner)}/`));

/** Whether a key holds a cache, or an unreadable copy of one, from outside the folder in use. */
export const isOthersCache = (key: string, ownFolder: string | null): boolean => {
  const origin = key.startsWith(SET_ASIDE_PREFIX) ? key.slice(SET_ASIDE_PREFIX.length) : key;
  return origin.startsWith(CACHE_PREFIX) && !(ownFolder && origin.startsWith(ownFolder));
};
