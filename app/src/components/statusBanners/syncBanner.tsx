import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View, useWindowDimensions } from "react-native";
import type { SignedIn } from "../../state/account/signedIn";
import { syncNow } from "../../state/useKeepInSync";
import { useFontScale } from "../../themes/useTheme";
import { Banner } from "../banner/banner";
import { useBannerStyles } from "../banner/bannerStyles";
import { useLoginAction } from "../banner/useLoginAction";
import { useSyncNotice } from "./useSyncNotice";

/** The banner does not scroll away, so on a shorter screen it keeps to its title. */
const ROOMY_HEIGHT = 640;

interface SyncBannerProps {
  signedIn: SignedIn;
}

export const SyncBanner = ({ signedIn }: SyncBannerProps) => {
  const { t } = useTranslation();
  const styles = useBannerStyles();
  const notice = useSyncNotice(signedIn);
  const logIn = useLoginAction();
  const hasRoom = useWindowDimensions().height / useFontScale() >= ROOMY_HEIGHT;
  const [isBusy, setIsBusy] = useState(false);
  if (!notice) return null;

  const retry = () => {
    setIsBusy(true);
    void syncNow(signedIn).finally(() => setIsBusy(false));
  };
  return (
    <View style={styles.dock}>
      <Banner
        {...notice}
        detail={hasRoom ? notice.detail : undefined}
        actions={[logIn ?? { label: t("common.retry"), icon: "refresh", onPress: retry, isBusy }]}
      />
    </View>
  );
};
