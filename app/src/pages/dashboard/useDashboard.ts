import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { isForbidden } from "../../helpers/failures";
import { isReachableAtom } from "../../api/connectionStatus";
import { useLiveDashboard } from "../../state/dashboard/useLiveDashboard";
import { useSignedIn } from "../../state/account/useSignedIn";

/** Writing a large squad to the disk takes several frames, so it waits for a lull. */
const KEEP_AFTER_MS = 1_000;

/** Today's dashboard from the server, or else the last one that this device was given. */
export const useDashboard = (today: CalendarDate) => {
  const { lastDashboard } = useSignedIn();
  const kept = useAtomValue(lastDashboard.atom);
  const isReachable = useAtomValue(isReachableAtom);
  const query = useLiveDashboard(today);
  const { dataUpdatedAt, error, errorUpdatedAt } = query;
  // A refusal wipes the kept copy, and no later failure may bring the fetched one back.
  const data = error && !kept ? undefined : query.data?.dashboard;
  const hasLostAccess = isForbidden(error);

  useEffect(() => {
    if (hasLostAccess) return lastDashboard.set(null);
    if (!data) return;
    const keep = () => lastDashboard.set({ dashboard: data, updatedAt: dataUpdatedAt });
    if (lastDashboard.get()?.dashboard.date !== data.date) return keep();
    const timer = setTimeout(keep, KEEP_AFTER_MS);
    return () => clearTimeout(timer);
  }, [lastDashboard, hasLostAccess, data, dataUpdatedAt]);

  const hasFailed = !isReachable || errorUpdatedAt > dataUpdatedAt;
  const last = data ? { dashboard: data, updatedAt: dataUpdatedAt } : kept;
  // An earlier day's scores are better than nothing, but not worth a flash while today's load.
  const isWorthShowing = !hasLostAccess && (last?.dashboard.date === today || hasFailed);
  return { query, shown: isWorthShowing ? last : null, isCurrent: Boolean(data) && !hasFailed };
};
