import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useSignedIn } from "../../state/account/useSignedIn";

/** The team's sessions, newest first, a page at a time. */
export const useSessions = () => {
  const { client, folder } = useSignedIn();
  return useInfiniteQuery({
    queryKey: [folder, "sessions"],
    queryFn: ({ pageParam }) => client.call("sessions", { query: { offset: pageParam } }),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    select: ({ pages }) => pages.flatMap(({ sessions }) => sessions),
    subscribed: useIsFocused(),
  });
};

/** One session with its ratings. Without an id, nothing is fetched. */
export const useLoggedSession = (id = "") => {
  const { client, folder } = useSignedIn();
  return useQuery({
    queryKey: [folder, "session", id],
    queryFn: () => client.call("session", { params: { id } }),
    enabled: id !== "",
    subscribed: useIsFocused(),
  });
};
