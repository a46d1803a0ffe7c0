import { useQuery } from "@tanstack/react-query";
import { useServerDataOptions } from "../../state/network/useServerData";

const RECHECK_MS = 5000;

/** A server that dies while it writes an insight sends no event, so a pending one is asked after. */
export const useInsights = (athleteId?: string) =>
  useQuery({
    ...useServerDataOptions("insights", { query: { athleteId } }),
    refetchInterval: ({ state }) =>
      state.data?.insights.some(({ status }) => status === "pending") ? RECHECK_MS : false,
  });
