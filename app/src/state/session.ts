import { meAnswer, type Me, type SignIn } from "@athlete-monitor/domain/api/accounts";
import { atom } from "jotai";
import * as z from "zod";
import { readTokens, writeTokens } from "../api/tokens";
import { clearReminders } from "../device/reminders";
import { vault } from "../device/vault";
import { coalesce } from "../helpers/coalesce";
import { waitAtMost } from "../helpers/waitAtMost";
import { removeWhere } from "../storage/disk";
import { isOthersCache } from "../storage/keys";
import { createStored } from "../storage/stored";
import { clock, transportTo } from "./connection";
import { changePreferences, preferences } from "./preferences";
import { queryClient } from "./queryClient";
import { inBackground, report, storage, store } from "./store";
import { folderOf, openWorkspace, type Workspace } from "./workspace";

/** Who is signed in, kept on the disk so that the app opens with no network. */
const account = createStored(
  storage,
  "account",
  z.object({ serverUrl: z.string(), me: meAnswer }).nullable(),
  null,
);

export interface Session extends Workspace {
  me: Me;
}

/** Undefined until the disk has been read; null when nobody is signed in. */
export const sessionAtom = atom<Session | null | undefined>(undefined);
/** The server ended the sign-in, which Sign-in explains. */
export const hasExpiredAtom = atom(false);

const isOwnerOf = (session: Session, other: { serverUrl: string; me: Me } | null) =>
  other?.serverUrl === session.serverUrl && other.me.user.id === session.me.user.id;

/** Forgets this session's user, and never one who has signed in since. The queue stays. */
const forget = async (session: Session) => {
  const owner = { serverUrl: session.serverUrl, userId: session.me.user.id };
  await account.update((current) => (isOwnerOf(session, current) ? null : current));
  if (await readTokens(vault, owner)) await vault.clear();
  await followAccount();
};

const expire = (folder: string) => {
  const session = store.get(sessionAtom);
  if (session?.folder !== folder || !account.get()) return;
  store.set(hasExpiredAtom, true);
  inBackground(forget(session));
};

/** Makes the open workspace match the stored account, which another tab can change too. */
const followAccount = coalesce(async () => {
  const signedIn = account.get();
  const previous = store.get(sessionAtom);
  const folder = signedIn && folderOf(signedIn.serverUrl, signedIn.me);
  if (signedIn && previous?.folder === folder) {
    const isSame = JSON.stringify(previous.me) === JSON.stringify(signedIn.me);
    if (!isSame) store.set(sessionAtom, { ...previous, me: signedIn.me });
    return;
  }
  await previous?.close();
  queryClient.clear();
  const workspace =
    signedIn &&
    folder &&
    (await openWorkspace(signedIn.serverUrl, signedIn.me, () => expire(folder)));
  store.set(sessionAtom, workspace ? { ...workspace, me: signedIn.me } : null);
  await removeWhere(storage.disk, (key) => isOthersCache(key, folder));
  if (signedIn?.me.role !== "athlete") await clearReminders();
});

/** Reads the disk, and nothing else: launch never waits for the network. */
export const restoreSession = async (): Promise<void> => {
  try {
    await Promise.all([preferences.load(), clock.offset.load(), account.load()]);
    await followAccount();
  } catch (error) {
    // Sign-in with the reason is better than a blank screen.
    report(error);
    store.set(sessionAtom, (session) => session ?? null);
  }
  store.sub(account.atom, () => inBackground(followAccount()));
};

export const signIn = async (serverUrl: string, answer: SignIn): Promise<void> => {
  const me = await transportTo(serverUrl).withToken(answer.accessToken)("me");
  await writeTokens(vault, { serverUrl, userId: me.user.id }, answer);
  changePreferences({ serverUrl });
  store.set(hasExpiredAtom, false);
  await account.update(() => ({ serverUrl, me }));
  await followAccount();
};

/** Asks the server who the user is now. A new team or role changes the screens. */
export const refreshMe = coalesce(async () => {
  const session = store.get(sessionAtom);
  if (!session) return;
  const me = await session.client.call("me");
  if (JSON.stringify(me) === JSON.stringify(account.get()?.me)) return;
  await account.update((current) =>
    isOwnerOf(session, current) ? { serverUrl: session.serverUrl, me } : current,
  );
  await followAccount();
});

/** How long a sign-out waits for the server before it goes ahead on the phone alone. */
const LOGOUT_WAIT_MS = 3_000;

/** Ends the sign-in and wipes caches, drafts and reminders. What is queued stays for this user. */
export const signOut = async (session: Session): Promise<void> => {
  await waitAtMost(session.client.call("logOut").catch(report), LOGOUT_WAIT_MS);
  await forget(session);
  store.set(hasExpiredAtom, false);
};
