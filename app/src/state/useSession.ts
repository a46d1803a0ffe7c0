import type { Team } from "@athlete-monitor/domain/api/teams";
import { createContext, useContext } from "react";
import type { Session } from "./session";

// A context, not the atom: a screen that is on its way out keeps the session that it was drawn for.
export const SessionContext = createContext<Session | null>(null);

export const useSession = (): Session => {
  const session = useContext(SessionContext);
  if (!session) throw new Error("This screen needs a signed-in user");
  return session;
};

export const useTeam = (): Team => {
  const { team } = useSession().me;
  if (!team) throw new Error("This screen needs a team");
  return team;
};
