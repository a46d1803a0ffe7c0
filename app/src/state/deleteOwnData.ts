import { atom } from "jotai";
import { signOut, type SignedIn } from "./signedIn";
import { inBackground, store } from "./store";

/** Closing an account ends its sign-in, so the receipt for the request is shown on Sign-in. */
export const hasClosedAccountAtom = atom(false);

interface DeletionOptions {
  closeAccount: boolean;
  /** The server has the request, and the account stays. The phone's copy is not wiped yet. */
  onReceived: () => void;
}

/** Asks the server to delete the user's records, and wipes what this phone holds of them. */
export const deleteOwnData = async (
  signedIn: SignedIn,
  { closeAccount, onReceived }: DeletionOptions,
): Promise<void> => {
  const { client, sync, draft, downloadRecords } = signedIn;
  await client.call("requestDeletion", { body: { scope: "my_data", closeAccount } });
  if (closeAccount) store.set(hasClosedAccountAtom, true);
  else onReceived();
  draft.set(null);
  await Promise.all([sync.discardQueue(), sync.discardRecords()]);
  if (closeAccount) await signOut(signedIn);
  else if (downloadRecords) inBackground(downloadRecords());
};
