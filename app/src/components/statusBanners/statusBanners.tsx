import { isStaff } from "@athlete-monitor/domain/roles";
import { NavigationRouteContext } from "@react-navigation/native";
import { useAtom } from "jotai";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { describeError } from "../../helpers/describeError";
import { problemAtom } from "../../state/store";
import { SignedInContext } from "../../state/account/useSignedIn";
import { Banner } from "../banner/banner";
import { useBannerStyles } from "../banner/bannerStyles";
import { AttentionElsewhere } from "./attentionBanner";
import { HandOverBanner } from "./handOverBanner";
import { SessionNotices } from "./sessionNotices";
import { SyncBanner } from "./syncBanner";

/** What every screen has to say about the queue, the connection, storage and urgent check-ins. */
export const StatusBanners = () => {
  const { t } = useTranslation();
  const styles = useBannerStyles();
  const signedIn = useContext(SignedInContext);
  const route = useContext(NavigationRouteContext);
  const [problem, setProblem] = useAtom(problemAtom);
  return (
    <>
      {problem && (
        <View style={styles.dock}>
          <Banner
            icon="alert-circle-outline"
            title={problem === "setAside" ? t("errors.setAside") : describeError(t, problem.error)}
            actions={[{ label: t("common.ok"), onPress: () => setProblem(null) }]}
          />
        </View>
      )}
      {signedIn && isStaff(signedIn.me.role) && route && route.name !== "Dashboard" && (
        <AttentionElsewhere route={route} />
      )}
      {signedIn && isStaff(signedIn.me.role) && <SessionNotices sync={signedIn.sync} />}
      {signedIn && <HandOverBanner {...signedIn.me} />}
      {signedIn && <SyncBanner signedIn={signedIn} />}
    </>
  );
};
