import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { fetchDashboard, liveDashboardKey, type LiveDashboard } from "./fetchDashboard";
import { queryClient } from "../network/queryClient";
import { useSignedIn } from "../account/useSignedIn";

/** Today's cards, which follow the server's changes while the screen is in front. */
export const useLiveDashboard = (today: CalendarDate) => {
  const { client, folder } = useSignedIn();
  return useQuery({
    queryKey: [...liveDashboardKey(folder), today],
    queryFn: ({ queryKey }): Promise<LiveDashboard> =>
      fetchDashboard(client, today, queryClient.getQueryData(queryKey)),
    // It would compare cards by their place in the list.
    structuralSharing: false,
    subscribed: useIsFocused(),
  });
};
