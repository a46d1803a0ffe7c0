import type { Team } from "@athlete-monitor/domain/api/teams";
import { createContext, useContext } from "react";
import type { SignedIn } from "./signedIn";

// Screens read a context and not the atom, so that one that is closing keeps its own user.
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
