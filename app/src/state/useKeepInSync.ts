import { useEffect } from "react";
import { followLiveUpdates } from "../api/liveUpdates";
import { onWake } from "../device/connectivity";
import { coalesce } from "../helpers/coalesce";
import { isForbidden } from "../helpers/failures";
import { changeLog } from "./changeLog";
import { queryClient } from "./queryClient";
import { refreshMe, type SignedIn } from "./signedIn";
import { inBackground, report } from "./store";

// Never cancels a fetch: under a burst of check-ins, none would otherwise finish.
const refetchScreens = coalesce(async () => {
  const wasFetching = queryClient.isFetching() > 0;
  const refetch = () => queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  await refetch();
  // A fetch that was already under way may have left before the change.
  if (wasFetching) await refetch();
});

const refetchAll = (
  { downloadRecords }: Pick<SignedIn, "downloadRecords">,
  athleteIds?: string[],
) => {
  changeLog.note(athleteIds);
  return Promise.all([
    refetchScreens(),
    downloadRecords?.().catch(async (error: unknown) => {
      // The user has been removed or given another role, which `/me` tells.
      if (isForbidden(error)) await refreshMe();
      else throw error;
    }),
  ]);
};

/** What every Retry button does: sends what waits and fetches what is shown. */
export const syncNow = (signedIn: SignedIn): Promise<unknown> =>
  Promise.all([signedIn.sync.startRound(), refreshMe(), refetchAll(signedIn)]).catch(report);

/** Keeps the phone and the server in step for as long as a user is signed in. */
export const useKeepInSync = ({ me, serverUrl, client, sync, downloadRecords }: SignedIn): void => {
  const hasTeam = me.team !== null;

  useEffect(() => {
    const sendQueue = () => void sync.startRound();
    const onChanged = (athleteIds?: string[]) =>
      inBackground(refetchAll({ downloadRecords }, athleteIds));
    const onOutOfTouch = () => {
      inBackground(refreshMe());
      onChanged();
    };
    const live = hasTeam
      ? followLiveUpdates({
          serverUrl,
          accessToken: client.accessToken,
          onChanged,
          onTeamChanged: onOutOfTouch,
          onOutOfTouch,
          onConnected: () => {
            sendQueue();
            inBackground(refreshMe());
          },
          onError: report,
        })
      : null;
    if (!live) onOutOfTouch();
    sendQueue();
    const stopWaking = onWake(() => {
      sendQueue();
      // A fetch from before the sleep would hold up the next one until it timed out.
      inBackground(queryClient.cancelQueries());
      (live?.reconnect ?? onOutOfTouch)();
    });
    return () => {
      stopWaking();
      live?.stop();
    };
  }, [hasTeam, serverUrl, client, sync, downloadRecords]);
};
