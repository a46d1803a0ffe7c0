import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { describeTrouble } from "../../helpers/describeError";
import { Refusal, Unreachable } from "../../helpers/failures";
import { isReachableAtom, needsUpdateAtom } from "../../api/connectionStatus";
import { loginPageAtom } from "../../state/network/connection";
import { staleReasonAtom } from "../../state/network/recovery";
import type { SignedIn } from "../../state/account/signedIn";
import type { IconName } from "../icon/icon";
import { useSavedOfflineTitle } from "./useSavedOfflineTitle";

/** A save that arrives sooner than this never shows the banner. */
const QUICK_SAVE_MS = 1_500;
const QUICK_DOWNLOAD_MS = 3_000;

export interface SyncNotice {
  icon: IconName;
  title: string;
  detail?: string;
}

/** Turns on when work fails or is slow, and stays on until it is done. */
const useIsOverdue = (isDone: boolean, hasFailed: boolean, quickMs: number) => {
  const [hasWaited, setHasWaited] = useState(false);
  useEffect(() => {
    if (isDone || hasFailed) return setHasWaited(!isDone);
    const timer = setTimeout(() => setHasWaited(true), quickMs);
    return () => clearTimeout(timer);
  }, [isDone, hasFailed, quickMs]);
  return !isDone && (hasFailed || hasWaited);
};

/** What keeps the screen from being current, if anything does. */
const useObstacle = (): SyncNotice | null => {
  const { t } = useTranslation();
  const isReachable = useAtomValue(isReachableAtom);
  const loginPage = useAtomValue(loginPageAtom);
  const reason = useAtomValue(staleReasonAtom);
  if (loginPage) {
    return { icon: "log-in-outline", title: t("sync.loginWanted"), detail: t("sync.loginWhere") };
  }
  if (!isReachable || reason instanceof Unreachable) {
    return { icon: "cloud-offline-outline", title: t("sync.unreachable"), detail: t("sync.stale") };
  }
  return reason instanceof Refusal
    ? { icon: "alert-circle-outline", title: describeTrouble(t, reason), detail: t("sync.stale") }
    : null;
};

const useQueue = (sync: SignedIn["sync"], isReachable: boolean) => {
  const { pending } = useAtomValue(sync.outboxAtom);
  const hasFailed = !isReachable || pending.some(({ attempts }) => attempts > 0);
  return {
    count: pending.length,
    isWaiting: useIsOverdue(pending.length === 0, hasFailed, QUICK_SAVE_MS),
    failure: useAtomValue(sync.sendFailureAtom),
  };
};

/** The one thing that most needs saying about the queue and the connection. */
export const useSyncNotice = ({ sync, me }: SignedIn): SyncNotice | null => {
  const { t } = useTranslation();
  const isAthlete = me.role === "athlete";
  const isReachable = useAtomValue(isReachableAtom);
  const needsUpdate = useAtomValue(needsUpdateAtom);
  const { isDownloaded } = useAtomValue(sync.recordsAtom);
  const obstacle = useObstacle();
  const { count, isWaiting, failure } = useQueue(sync, isReachable);
  const savedOffline = useSavedOfflineTitle({ sync, me });
  const lacksRecords = useIsOverdue(!isAthlete || isDownloaded, !!obstacle, QUICK_DOWNLOAD_MS);

  if (needsUpdate && isReachable) {
    const detail = isWaiting ? t("sync.waitingForUpdate", { count }) : t("sync.serverIsNewer");
    return { icon: "download-outline", title: t("sync.update"), detail };
  }
  if (isWaiting && isReachable && failure instanceof Refusal) {
    const detail = t("sync.keptMeanwhile", { count });
    return { icon: "alert-circle-outline", title: describeTrouble(t, failure), detail };
  }
  if (isWaiting) {
    const detail = t("sync.waiting", { count });
    return { icon: "cloud-offline-outline", title: savedOffline, detail };
  }
  if (lacksRecords) {
    const why = obstacle ? `${obstacle.title}. ` : "";
    const detail = `${why}${t("sync.mayBeAnswered")} ${t("sync.stillWorks")}`;
    return { icon: obstacle?.icon ?? "time-outline", title: t("sync.notDownloaded"), detail };
  }
  return obstacle && isAthlete ? { ...obstacle, detail: t("sync.stillWorks") } : obstacle;
};
