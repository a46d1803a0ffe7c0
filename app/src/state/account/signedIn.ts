import type { Me, SignIn } from "@athlete-monitor/domain/api/accounts";
import { atom } from "jotai";
import { readTokens, writeTokens } from "../../api/tokens";
import { clearReminders } from "../../device/reminders";
import { vault } from "../../device/vault";
import { coalesce } from "../../helpers/coalesce";
import { waitAtMost } from "../../helpers/waitAtMost";
import { accountFormat, type Account } from "../../storage/formats/account";
import { createStored } from "../../storage/stored";
import { hasClosedAccountAtom, wasAccountClosed } from "./closeAccount";
import { unreadableCallsAtom } from "../../api/connectionStatus";
import { clock, transportTo } from "../network/connection";
import { dropTeamCopies } from "../dashboard/dropTeamCopies";
import { finishSignOutLater, resumeSignOuts } from "./offlineSignOuts";
import { changePreferences, preferences } from "../preferences";
import { queryClient } from "../network/queryClient";
import { inBackground, report, storage, store } from "../store";
import { tidyDisk } from "./tidyDisk";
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
/** That sign-in left a check-in's answers or a save on this device, for its user's return. */
export const hasKeptUnsentAtom = atom(false);
export const formerTeamAtom = atom((get) => get(account.atom)?.formerTeam);

export const dismissFormerTeam = () =>
  account.update((current) => current && { ...current, formerTeam: undefined });

const ownerOf = ({ serverUrl, me }: SignedIn) => ({ serverUrl, userId: me.user.id });

const isOwnerOf = (signedIn: SignedIn, other: { serverUrl: string; me: Me } | null) =>
  other?.serverUrl === signedIn.serverUrl && other.me.user.id === signedIn.me.user.id;

/** Forgets this user, and never one who has signed in since. The queue and the form stay. */
const forget = async (signedIn: SignedIn) => {
  await account.update((current) => (isOwnerOf(signedIn, current) ? null : current));
  if (await readTokens(vault, ownerOf(signedIn))) await vault.clear();
  await followAccount();
};

/** Has Sign-in confirm the closure, and leaves nothing of the user on this phone. */
export const leaveClosedAccount = async (signedIn: SignedIn): Promise<void> => {
  store.set(hasClosedAccountAtom, true);
  await signedIn.discardUnsent();
  await forget(signedIn);
};

const expire = async (folder: string) => {
  const signedIn = store.get(signedInAtom);
  if (signedIn?.folder !== folder || !account.get()) return;
  if (await wasAccountClosed(signedIn)) return leaveClosedAccount(signedIn);
  store.set(hasExpiredAtom, true);
  store.set(hasKeptUnsentAtom, signedIn.unsent() !== null);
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
  await tidyDisk(stored);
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
  resumeSignOuts();
};

export const signIn = async (serverUrl: string, answer: SignIn): Promise<void> => {
  const me = await transportTo(serverUrl).withToken(answer.accessToken)("me");
  await writeTokens(vault, { serverUrl, userId: me.user.id }, answer);
  changePreferences({ serverUrl });
  store.set(hasExpiredAtom, false);
  await account.update(() => ({ serverUrl, me }));
  await followAccount();
};

const withMe = ({ serverUrl, me: before, formerTeam }: Account, me: Me): Account => {
  if (me.team) return { serverUrl, me };
  const left = before.team && { name: before.team.name, wasOwner: before.role === "owner" };
  return { serverUrl, me, formerTeam: left ?? formerTeam };
};

/** Asks the server who the user is now. A new team or role changes the screens. */
export const refreshMe = coalesce(async () => {
  const signedIn = store.get(signedInAtom);
  if (!signedIn) return;
  const me = await signedIn.client.call("me");
  if (JSON.stringify(me) === JSON.stringify(account.get()?.me)) return;
  // Deleted data goes before the account is updated. If the app were killed between the two in
  // the other order, nothing would show that the copies are still there.
  await signedIn.sync.forgetDeleted(me.dataDeletedAt);
  if (me.teamErasedAt && me.teamErasedAt !== signedIn.me.teamErasedAt) {
    await dropTeamCopies(signedIn);
  }
  await account.update((current) =>
    current && isOwnerOf(signedIn, current) ? withMe(current, me) : current,
  );
  await followAccount();
});

/** How long a sign-out waits for the server before it goes ahead on the phone alone. */
const LOGOUT_WAIT_MS = 3_000;

/** Ends the sign-in and wipes caches, reminders and delivered saves. What is unsent stays for this user. */
export const signOut = async (signedIn: SignedIn): Promise<void> => {
  if (!signedIn.unsent()?.hasForm) await signedIn.draft.update(() => null);
  await signedIn.sync.discardDelivered();
  let isEnded = false;
  const ending = signedIn.client.call("logOut").then(() => (isEnded = true), report);
  await waitAtMost(ending, LOGOUT_WAIT_MS);
  // A full disk must not keep anyone signed in on the phone.
  if (!isEnded) await finishSignOutLater(ownerOf(signedIn)).catch(report);
  await forget(signedIn);
  store.set(hasExpiredAtom, false);
};
