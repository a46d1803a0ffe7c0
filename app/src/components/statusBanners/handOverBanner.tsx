import type { Me } from "@athlete-monitor/domain/api/accounts";
import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { handOverAtom } from "../../state/team/handOver";
import { Banner } from "../banner/banner";
import { useBannerStyles } from "../banner/bannerStyles";

export const HandOverBanner = ({ user, team, role }: Me) => {
  const { t } = useTranslation();
  const styles = useBannerStyles();
  const [receipt, setReceipt] = useAtom(handOverAtom);
  if (role !== "staff" || receipt?.byUserId !== user.id || receipt.teamId !== team?.id) return null;
  return (
    <View style={styles.dock}>
      <Banner
        icon="checkmark"
        title={t("roster.handOver.done", { name: receipt.heirName })}
        actions={[{ label: t("common.ok"), onPress: () => setReceipt(null) }]}
      />
    </View>
  );
};
