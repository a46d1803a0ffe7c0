import { isStaff } from "@athlete-monitor/domain/roles";
import type { Query } from "@tanstack/react-query";
import { useEffect } from "react";
import { followLiveUpdates } from "../api/liveUpdates";
import { onWake } from "../device/connectivity";
import { isInBackground } from "../device/foreground";
import { coalesce } from "../helpers/coalesce";
import { isForbidden } from "../helpers/failures";
import { changeLog } from "./dashboard/changeLog";
import { isCostly } from "./dashboard/useWeeks";
import { isReachableAtom } from "../api/connectionStatus";
import { queryClient } from "./network/queryClient";
import { RETRY_MS, keepTrying, retryFailures } from "./network/recovery";
import { refreshMe, type SignedIn } from "./account/signedIn";
import { inBackground, report, store } from "./store";

/** How long a costly query, or staff's copy of the team, gathers athletes' changes before it is fetched again. */
const GATHER_MS = 10_000;

// Never cancels a fetch: under a burst of check-ins, none would otherwise finish.
const refetcherOf = (predicate: (query: Query) => boolean) =>
  coalesce(async () => {
    const wasFetching = queryClient.isFetching({ predicate }) > 0;
    const refetch = () => queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
    await refetch();
    // A fetch that was already under way may have left before the change.
    if (wasFetching) await refetch();
  });
const refetchCheap = refetcherOf((query) => !isCostly(query));
const refetchCostly = refetcherOf(isCostly);

const download = async ({ downloadRecords }: Pick<SignedIn, "downloadRecords">) => {
  try {
    await downloadRecords?.();
  } catch (error) {
    // The user has been removed or given another role, which `/me` tells.
    if (isForbidden(error)) await refreshMe();
    else throw error;
  }
};

/** What every Retry button does: sends what waits and fetches what is shown. */
export const syncNow = (signedIn: SignedIn): Promise<unknown> => {
  changeLog.note();
  return Promise.all([
    signedIn.sync.startRound(),
    retryFailures(),
    refreshMe(),
    refetchCheap(),
    refetchCostly(),
    download(signedIn),
  ]).catch(report);
};

/** Keeps the phone and the server in step for as long as a user is signed in. */
export const useKeepInSync = ({ me, serverUrl, client, sync, downloadRecords }: SignedIn): void => {
  const zone = me.team?.timezone;
  const { teamErasedAt } = me;
  const isCopyCostly = isStaff(me.role);

  useEffect(() => {
    const forgetting = keepTrying(() => sync.forgetErased(teamErasedAt), { isOnScreen: false });
    forgetting.run();
    return forgetting.stop;
  }, [sync, teamErasedAt]);

  // A new zone can be on another date, so it starts all this again and everything is fetched.
  useEffect(() => {
    if (zone) sync.followZone(zone);
    const account = keepTrying(refreshMe, { isOnScreen: true });
    const records = keepTrying(() => download({ downloadRecords }), { isOnScreen: true });
    const sendQueue = () => void sync.startRound();
    let gathering: ReturnType<typeof setTimeout> | undefined;
    const endGathering = () => {
      clearTimeout(gathering);
      gathering = undefined;
      inBackground(refetchCostly());
      if (isCopyCostly) records.run();
    };
    const onChanged = (athleteIds?: string[]) => {
      changeLog.note(athleteIds);
      inBackground(refetchCheap());
      if (athleteIds) gathering ??= setTimeout(endGathering, GATHER_MS);
      else endGathering();
      if (!isCopyCostly) records.run();
    };
    const onAnythingChanged = () => {
      account.run();
      onChanged();
    };
    const live = zone
      ? followLiveUpdates({
          serverUrl,
          accessToken: client.accessToken,
          onChanged,
          onAnythingChanged,
          onConnected: () => {
            sendQueue();
            account.run();
          },
          onError: report,
        })
      : null;
    if (!live) onAnythingChanged();
    sendQueue();
    const stopWaking = onWake(() => {
      sendQueue();
      // A fetch from before the sleep would hold up the next one until it timed out.
      inBackground(queryClient.cancelQueries());
      (live?.reconnect ?? onAnythingChanged)();
    });
    const retrying = setInterval(() => {
      if (isInBackground()) return;
      void retryFailures();
      // After an action that got no answer, nothing else would find that the server is back.
      if (!store.get(isReachableAtom)) account.run();
    }, RETRY_MS);
    return () => {
      clearInterval(retrying);
      clearTimeout(gathering);
      stopWaking();
      live?.stop();
      account.stop();
      records.stop();
    };
  }, [zone, serverUrl, client, sync, downloadRecords, isCopyCostly]);
};
