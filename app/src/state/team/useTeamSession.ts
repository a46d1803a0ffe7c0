import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { sessionWithQueue } from "../../sync/staff/shownSessions";
import { useSignedIn } from "../account/useSignedIn";

/**
 * One session for staff, with the queue laid over it. It comes from the device at once if it is
 * there, and follows the server while the page is open. It is undefined until it is known, and
 * null once it has gone.
 */
export const useTeamSession = (id: string) => {
  const { sync, folder } = useSignedIn();
  const query = useQuery({
    queryKey: [folder, "teamSession", id],
    queryFn: () => sync.downloadSession(id),
    subscribed: useIsFocused(),
  });
  const known = useAtomValue(sync.knownSessionsAtom).find((session) => session.id === id);
  const queue = useAtomValue(sync.staffQueueAtom);
  return { session: known ?? (query.data && sessionWithQueue(query.data, queue)), query };
};
