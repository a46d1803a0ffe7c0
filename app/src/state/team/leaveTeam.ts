import { dismissFormerTeam, refreshMe, type SignedIn } from "../account/signedIn";
import { unsentAfterLastTry } from "../account/signOutWithQueue";
import type { Unsent } from "../account/workspace";

/** Resolves with the unsent answers that the user must be asked about, or with null once they have left. */
export const leaveTeam = async (
  signedIn: SignedIn,
  { mayDiscard }: { mayDiscard: boolean },
): Promise<Unsent | null> => {
  const unsent = await unsentAfterLastTry(signedIn);
  if (unsent && !mayDiscard) return unsent;
  await signedIn.client.asOneAction(async (call) => {
    await call("removeMember", { params: { userId: signedIn.me.user.id } });
    // Only now, so that an attempt that fails loses nothing.
    await signedIn.discardUnsent();
    await refreshMe();
  });
  // That notice is for someone who does not know why their team has gone.
  await dismissFormerTeam();
  return null;
};
