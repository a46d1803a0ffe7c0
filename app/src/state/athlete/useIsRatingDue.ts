import { MINUTE_MS } from "@athlete-monitor/domain/calendar";
import { ratingDueAt, type Planned } from "@athlete-monitor/domain/sessionTimes";
import { useAtomValue } from "jotai";
import { useTeam } from "../account/useSignedIn";
import { clockAtom } from "../team/useToday";

const minuteAtom = clockAtom((now) => now - (now % MINUTE_MS));

/** Whether a session's planned end has passed. The screen follows the clock by itself. */
export const useIsRatingDue = () => {
  const { timezone } = useTeam();
  const minute = useAtomValue(minuteAtom);
  return (session: Planned): boolean => ratingDueAt(timezone, session) <= minute;
};
