import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { isForbidden } from "../../helpers/failures";
import { isReachableAtom } from "../../state/connection";
import { useServerData } from "../../state/useServerData";
import { useSignedIn } from "../../state/useSignedIn";

/** Today's dashboard from the server, or else the last one that this device was given. */
export const useDashboard = (today: CalendarDate) => {
  const { lastDashboard } = useSignedIn();
  const kept = useAtomValue(lastDashboard.atom);
  const isReachable = useAtomValue(isReachableAtom);
  const query = useServerData("dashboard", { query: { date: today } });
  const { dataUpdatedAt, error, errorUpdatedAt } = query;
  // After a failure only the kept copy counts, since that is the one a refusal wipes.
  const data = error ? undefined : query.data;
  const hasLostAccess = isForbidden(error);

  useEffect(() => {
    if (hasLostAccess) lastDashboard.set(null);
    else if (data) lastDashboard.set({ dashboard: data, updatedAt: dataUpdatedAt });
  }, [lastDashboard, hasLostAccess, data, dataUpdatedAt]);

  const hasFailed = !isReachable || errorUpdatedAt > dataUpdatedAt;
  const last = data ? { dashboard: data, updatedAt: dataUpdatedAt } : kept;
  // An earlier day's scores are better than nothing, but not worth a flash while today's load.
  const isWorthShowing = !hasLostAccess && (last?.dashboard.date === today || hasFailed);
  return { query, shown: isWorthShowing ? last : null, isCurrent: Boolean(data) && !hasFailed };
};
