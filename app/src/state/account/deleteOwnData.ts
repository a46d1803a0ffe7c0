import { requestAccountClosure } from "./closeAccount";
import { leaveClosedAccount, type SignedIn } from "./signedIn";
import { inBackground } from "../store";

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
    await requestAccountClosure(signedIn);
    return leaveClosedAccount(signedIn);
  }
  const { client, sync, downloadRecords } = signedIn;
  const { createdAt } = await client.call("requestDeletion", {
    body: { scope: "my_data", closeAccount },
  });
  onReceived();
  await Promise.all([signedIn.discardUnsent(), sync.discardRecords()]);
  await sync.forgetDeleted(createdAt);
  if (downloadRecords) inBackground(downloadRecords());
};
