import type { SessionSummary } from "@athlete-monitor/domain/api/sessions";
import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { earliestFirst } from "@athlete-monitor/domain/sessionTimes";
import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useSignedIn } from "../../state/account/useSignedIn";
import { useToday } from "../../state/team/useToday";
import type { ShownSession } from "../../sync/staff/shownSessions";

export type ListView = "past" | "coming";
export type ListedSession = SessionSummary & { isWaiting?: boolean };

const summaryOf = ({ loads, ...session }: ShownSession): ListedSession => ({
  ...session,
  athletes: loads.length,
  unrated: loads.filter(({ status }) => status === "pending").length,
  disputed: loads.filter(({ isDisputed }) => isDisputed).length,
  isWaiting: session.isWaiting || loads.some(({ isWaiting }) => isWaiting),
});

/** The days of a view that lie beyond the device's copy. */
const rangeToFetch = (
  view: ListView,
  today: CalendarDate,
  kept: { from: CalendarDate; to: CalendarDate } | null,
) =>
  view === "past"
    ? { to: kept ? addDays(kept.from, -1) : today }
    : { from: addDays(kept && kept.to > today ? kept.to : today, 1) };

/** The sessions of a view, nearest to today first: the device's copy, then the server's, a page at a time. */
export const useSessionList = (view: ListView) => {
  const { client, folder, sync } = useSignedIn();
  const today = useToday();
  const copy = useAtomValue(sync.pitchSideAtom);
  const range = rangeToFetch(view, today, copy);
  const query = useInfiniteQuery({
    queryKey: [folder, "sessions", range],
    queryFn: ({ pageParam }) => client.call("sessions", { query: { ...range, offset: pageParam } }),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    select: ({ pages }) => pages.flatMap(({ sessions }) => sessions),
    subscribed: useIsFocused(),
  });

  const isPast = view === "past";
  const kept = (copy?.sessions ?? []).filter(({ date }) => date <= today === isPast).map(summaryOf);
  const fetched = (query.data ?? []).filter(({ id }) => !kept.some((one) => one.id === id));
  // A waiting session can have any date, so it is sorted in among the server's.
  const sessions: ListedSession[] = [...kept, ...fetched].sort(
    (a, b) => earliestFirst(a, b) * (isPast ? -1 : 1),
  );
  return { sessions, query };
};
