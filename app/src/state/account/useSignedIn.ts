import type { Team } from "@athlete-monitor/domain/api/teams";
import { createContext, useContext } from "react";
import type { SignedIn } from "./signedIn";

// A context, not the atom: a screen that is on its way out keeps the user that it was drawn for.
export const SignedInContext = createContext<SignedIn | null>(null);

export const useSignedIn = (): SignedIn => {
  const signedIn = useContext(SignedInContext);
  if (!signedIn) throw new Error("This screen needs a signed-in user");
  return signedIn;
};

export const useTeam = (): Team => {
  const { team } = useSignedIn().me;
  if (!team) throw new Error("This screen needs a team");
  return team;
};
