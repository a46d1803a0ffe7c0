import { sessionSchema, sessionsAnswer } from "@athlete-monitor/domain/api/sessions";
import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useServerData } from "../../api/useServerData";
import { useSession } from "../../state/useSession";

/** The team's sessions, newest first, a page at a time. */
export const useSessions = () => {
  const { client, folder } = useSession();
  return useInfiniteQuery({
    queryKey: [folder, "/sessions"],
    queryFn: ({ pageParam }) =>
      client.call({ method: "GET", path: `/sessions?offset=${pageParam}`, answer: sessionsAnswer }),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    select: ({ pages }) => pages.flatMap(({ sessions }) => sessions),
    subscribed: useIsFocused(),
  });
};

/** One session with its ratings. Without an id, nothing is fetched. */
export const useLoggedSession = (sessionId = "") =>
  useServerData(`/sessions/${encodeURIComponent(sessionId)}`, sessionSchema, {
    enabled: sessionId !== "",
  });
