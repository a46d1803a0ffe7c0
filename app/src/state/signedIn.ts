import type { Me, SignIn } from "@athlete-monitor/domain/api/accounts";
import { atom } from "jotai";
import { readTokens, writeTokens } from "../api/tokens";
import { clearReminders } from "../device/reminders";
import { vault } from "../device/vault";
import { coalesce } from "../helpers/coalesce";
import { waitAtMost } from "../helpers/waitAtMost";
import { removeWhere } from "../storage/disk";
import { accountFormat } from "../storage/formats/account";
import { isOthersCache } from "../storage/keys";
import { createStored } from "../storage/stored";
import { hasClosedAccountAtom, wasClosed } from "./closure";
import { clock, transportTo, unreadableCallsAtom } from "./connection";
import { changePreferences, preferences } from "./preferences";
import { queryClient } from "./queryClient";
import { inBackground, report, storage, store } from "./store";
import { folderOf, openWorkspace, type Workspace } from "./workspace";

/** Who is signed in, kept on the disk so that the app opens with no network. */
const account = createStored(storage, "account", accountFormat, null);

export interface SignedIn extends Workspace {
  me: Me;
}

/** Undefined until the disk has been read; null when nobody is signed in. */
export const signedInAtom = atom<SignedIn | null | undefined>(undefined);
/** The server ended the sign-in, which Sign-in explains. */
export const hasExpiredAtom = atom(false);

const isOwnerOf = (signedIn: SignedIn, other: { serverUrl: string; me: Me } | null) =>
  other?.serverUrl === signedIn.serverUrl && other.me.user.id === signedIn.me.user.id;

/** Forgets this user, and never one who has signed in since. The queue stays. */
const forget = async (signedIn: SignedIn) => {
  const owner = { serverUrl: signedIn.serverUrl, userId: signedIn.me.user.id };
  await account.update((current) => (isOwnerOf(signedIn, current) ? null : current));
  if (await readTokens(vault, owner)) await vault.clear();
  await followAccount();
};

/** Gives the receipt, and leaves nothing of the user on this phone. */
export const leaveClosedAccount = async (signedIn: SignedIn): Promise<void> => {
  store.set(hasClosedAccountAtom, true);
  await signedIn.sync.discardQueue();
  await forget(signedIn);
};

const expire = async (folder: string) => {
  const signedIn = store.get(signedInAtom);
  if (signedIn?.folder !== folder || !account.get()) return;
  if (await wasClosed(signedIn)) return leaveClosedAccount(signedIn);
  store.set(hasExpiredAtom, true);
  await forget(signedIn);
};

/** Makes the open workspace match the stored account, which another tab can change too. */
const followAccount = coalesce(async () => {
  const stored = account.get();
  const previous = store.get(signedInAtom);
  const folder = stored && folderOf(stored.serverUrl, stored.me);
  if (stored && previous?.folder === folder) {
    const isSame = JSON.stringify(previous.me) === JSON.stringify(stored.me);
    if (!isSame) store.set(signedInAtom, { ...previous, me: stored.me });
    return;
  }
  await previous?.close();
  queryClient.clear();
  store.set(unreadableCallsAtom, []);
  const workspace =
    stored &&
    folder &&
    (await openWorkspace(stored.serverUrl, stored.me, () => inBackground(expire(folder))));
  store.set(signedInAtom, workspace ? { ...workspace, me: stored.me } : null);
  await removeWhere(storage.disk, (key) => isOthersCache(key, folder));
  if (stored?.me.role !== "athlete") await clearReminders();
});

/** Reads the disk, and nothing else: launch never waits for the network. */
export const restoreSignIn = async (): Promise<void> => {
  try {
    await Promise.all([preferences.load(), clock.offset.load(), account.load()]);
    await followAccount();
  } catch (error) {
    // Sign-in with the reason is better than a blank screen.
    report(error);
    store.set(signedInAtom, (signedIn) => signedIn ?? null);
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
  const signedIn = store.get(signedInAtom);
  if (!signedIn) return;
  const me = await signedIn.client.call("me");
  if (JSON.stringify(me) === JSON.stringify(account.get()?.me)) return;
  await account.update((current) =>
    isOwnerOf(signedIn, current) ? { serverUrl: signedIn.serverUrl, me } : current,
  );
  await followAccount();
});

/** How long a sign-out waits for the server before it goes ahead on the phone alone. */
const LOGOUT_WAIT_MS = 3_000;

/** Ends the sign-in and wipes caches, drafts and reminders. What is queued stays for this user. */
export const signOut = async (signedIn: SignedIn): Promise<void> => {
  await waitAtMost(signedIn.client.call("logOut").catch(report), LOGOUT_WAIT_MS);
  await forget(signedIn);
  store.set(hasExpiredAtom, false);
};
