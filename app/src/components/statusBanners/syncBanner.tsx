import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View, useWindowDimensions } from "react-native";
import { isReachableAtom, needsUpdateAtom } from "../../state/connection";
import type { SignedIn } from "../../state/signedIn";
import { syncNow } from "../../state/useKeepInSync";
import type { PendingWrite } from "../../storage/formats/outbox";
import { useFontScale } from "../../themes/useTheme";
import { Banner } from "../banner/banner";
import { useBannerStyles } from "../banner/bannerStyles";

/** A save that arrives sooner than this never shows the banner. */
const QUICK_SAVE_MS = 1_500;
/** The banner does not scroll away, so on a shorter screen it keeps to its title. */
const ROOMY_HEIGHT = 640;

/** Turns on when a send fails or is slow, and stays on until the queue is empty. */
const useIsWaiting = (pending: PendingWrite[], isReachable: boolean) => {
  const isEmpty = pending.length === 0;
  const hasFailed = !isReachable || pending.some(({ attempts }) => attempts > 0);
  const [hasWaited, setHasWaited] = useState(false);
  useEffect(() => {
    if (isEmpty || hasFailed) return setHasWaited(!isEmpty);
    const timer = setTimeout(() => setHasWaited(true), QUICK_SAVE_MS);
    return () => clearTimeout(timer);
  }, [isEmpty, hasFailed]);
  return !isEmpty && (hasFailed || hasWaited);
};

interface SyncBannerProps {
  signedIn: SignedIn;
}

export const SyncBanner = ({ signedIn }: SyncBannerProps) => {
  const { t } = useTranslation();
  const styles = useBannerStyles();
  const { pending } = useAtomValue(signedIn.sync.outboxAtom);
  const isReachable = useAtomValue(isReachableAtom);
  const needsUpdate = useAtomValue(needsUpdateAtom);
  const isWaiting = useIsWaiting(pending, isReachable);
  const hasRoom = useWindowDimensions().height / useFontScale() >= ROOMY_HEIGHT;
  const [isBusy, setIsBusy] = useState(false);
  if (!isWaiting && isReachable && !needsUpdate) return null;

  const retry = () => {
    setIsBusy(true);
    void syncNow(signedIn).finally(() => setIsBusy(false));
  };
  const count = pending.length;
  const stillWorks = signedIn.me.role === "athlete" ? t("sync.stillWorks") : undefined;
  const { icon, title, detail } =
    needsUpdate && isReachable
      ? {
          icon: "download-outline" as const,
          title: t("sync.update"),
          detail: isWaiting ? t("sync.waitingForUpdate", { count }) : t("sync.serverIsNewer"),
        }
      : {
          icon: "cloud-offline-outline" as const,
          title: t(isWaiting ? "sync.savedOffline" : "sync.unreachable"),
          detail: isWaiting ? t("sync.waiting", { count }) : stillWorks,
        };

  return (
    <View style={styles.dock}>
      <Banner
        icon={icon}
        title={title}
        detail={hasRoom ? detail : undefined}
        actions={[{ label: t("common.retry"), icon: "refresh", onPress: retry, isBusy }]}
      />
    </View>
  );
};
