import { requestClosure } from "./closure";
import { leaveClosedAccount, type SignedIn } from "./signedIn";
import { inBackground } from "./store";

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
  if (closeAccount) {
    await requestClosure(signedIn);
    return leaveClosedAccount(signedIn);
  }
  const { client, sync, draft, downloadRecords } = signedIn;
  await client.call("requestDeletion", { body: { scope: "my_data", closeAccount } });
  onReceived();
  draft.set(null);
  await Promise.all([sync.discardQueue(), sync.discardRecords()]);
  if (downloadRecords) inBackground(downloadRecords());
};
