import { waitAtMost } from "../helpers/waitAtMost";
import { signOut, type SignedIn } from "./signedIn";
import { store } from "./store";

const LAST_TRY_MS = 3_000;

/** What becomes of unsent writes. With "ask", any that a last try leaves stop the sign-out. */
export type QueueChoice = "ask" | "keep" | "discard";

/** Resolves with how many writes the user must be asked about, or with 0 once signed out. */
export const signOutWithQueue = async (
  signedIn: SignedIn,
  choice: QueueChoice,
): Promise<number> => {
  const { sync } = signedIn;
  if (choice === "ask") {
    await waitAtMost(sync.startRound(), LAST_TRY_MS);
    const { pending, setbacks } = store.get(sync.outboxAtom);
    const unsent = pending.length + setbacks.filter(({ kind }) => kind === "refused").length;
    if (unsent > 0) return unsent;
  }
  if (choice !== "keep") await sync.discardQueue();
  await signOut(signedIn);
  return 0;
};
