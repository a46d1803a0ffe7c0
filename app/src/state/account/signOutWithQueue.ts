import { waitAtMost } from "../../helpers/waitAtMost";
import { signOut, type SignedIn } from "./signedIn";
import type { Unsent } from "./workspace";

const LAST_TRY_MS = 3_000;

export const unsentAfterLastTry = async (signedIn: SignedIn): Promise<Unsent | null> => {
  await waitAtMost(signedIn.sync.startRound(), LAST_TRY_MS);
  return signedIn.unsent();
};

/** What becomes of unsent answers. With "ask", any that a last try leaves stop the sign-out. */
export type QueueChoice = "ask" | "keep" | "discard";

/** Resolves with what the user must be asked about, or with null once signed out. */
export const signOutWithQueue = async (
  signedIn: SignedIn,
  choice: QueueChoice,
): Promise<Unsent | null> => {
  if (choice === "ask") {
    const unsent = await unsentAfterLastTry(signedIn);
    if (unsent) return unsent;
  }
  if (choice !== "keep") await signedIn.discardUnsent();
  await signOut(signedIn);
  return null;
};
