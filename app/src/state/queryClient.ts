import { QueryClient } from "@tanstack/react-query";

// The live updates say when to fetch again, and only a real call can tell whether there is a network.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: false,
      networkMode: "always",
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
    },
    mutations: { networkMode: "always" },
  },
});
