import { QueryClient, type Query } from "@tanstack/react-query";
import { forgetFailure, noteFailure } from "./recovery";

// The live updates say when to fetch again, and only a real call can tell whether there is a network.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A query's own retries would hide the failure while they last, and hold up every refetch.
      retry: false,
      networkMode: "always",
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
    },
    mutations: { networkMode: "always" },
  },
});

/** Makes the same fetch that failed. For a list, that may be the fetch of its next page. */
const fetchAgain = (query: Query) =>
  query.fetch(undefined, { meta: query.state.fetchMeta ?? undefined });

queryClient.getQueryCache().subscribe((event) => {
  const query = event.query as Query;
  const outcome = event.type === "updated" ? event.action.type : undefined;
  if (outcome === "success" || event.type === "removed" || !query.isActive()) forgetFailure(query);
  else if (outcome === "error") {
    noteFailure(query, {
      error: query.state.error,
      retry: () => fetchAgain(query),
      isOnScreen: true,
    });
  }
});
