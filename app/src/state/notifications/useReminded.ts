import type { Reminded } from "@athlete-monitor/domain/reminders";
import { useMemo } from "react";
import { useRecords } from "../athlete/useRecords";
import { useTeam } from "../account/useSignedIn";

/** What decides the athlete's reminders. A download that changes none of it gives the same object. */
export const useReminded = (): Reminded => {
  const { timezone, weeks, breaks } = useTeam();
  const { entries, statuses } = useRecords();
  // After a move to a zone further west, up to two entries can be later than today's.
  const checkedIn = entries.slice(-3).map(({ date }) => date);
  const written = JSON.stringify({
    team: { timezone, weeks, breaks },
    statuses,
    checkedIn,
  } satisfies Reminded);
  return useMemo(() => JSON.parse(written) as Reminded, [written]);
};
