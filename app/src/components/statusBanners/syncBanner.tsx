import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isReachableAtom } from "../../state/connection";
import type { Session } from "../../state/session";
import { syncNow } from "../../state/useKeepInSync";
import type { PendingWrite } from "../../sync/outbox";
import { Banner } from "../banner/banner";
import { useBannerStyles } from "../banner/bannerStyles";

/** A save that arrives sooner than this never shows the banner. */
const QUICK_SAVE_MS = 1_500;

const useIsWaiting = (pending: PendingWrite[]) => {
  const oldestId = pending[0]?.id;
  const [slowId, setSlowId] = useState<string>();
  useEffect(() => {
    if (!oldestId) return;
    const timer = setTimeout(() => setSlowId(oldestId), QUICK_SAVE_MS);
    return () => clearTimeout(timer);
  }, [oldestId]);
  return pending.some(({ id, attempts }) => attempts > 0 || id === slowId);
};

interface SyncBannerProps {
  session: Session;
}

export const SyncBanner = ({ session }: SyncBannerProps) => {
  const { t } = useTranslation();
  const styles = useBannerStyles();
  const { pending } = useAtomValue(session.sync.outboxAtom);
  const isReachable = useAtomValue(isReachableAtom);
  const isWaiting = useIsWaiting(pending) || (pending.length > 0 && !isReachable);
  const [isBusy, setIsBusy] = useState(false);
  if (!isWaiting && isReachable) return null;

  const retry = () => {
    setIsBusy(true);
    void syncNow(session).finally(() => setIsBusy(false));
  };
  const offlineDetail = session.me.role === "athlete" ? t("sync.stillWorks") : undefined;

  return (
    <View style={styles.dock}>
      <Banner
        icon="cloud-offline-outline"
        title={isWaiting ? t("sync.savedOffline") : t("sync.unreachable")}
        detail={isWaiting ? t("sync.waiting", { count: pending.length }) : offlineDetail}
        actions={[{ label: t("common.retry"), onPress: retry, isBusy }]}
      />
    </View>
  );
};
