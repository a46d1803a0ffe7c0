import { cannotWait } from "@athlete-monitor/domain/flags/cards";
import { useNavigation, type Route } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useLiveDashboard } from "../../state/dashboard/useLiveDashboard";
import { useToday } from "../../state/team/useToday";
import { Banner } from "../banner/banner";
import { useBannerStyles } from "../banner/bannerStyles";

interface AttentionBannerProps {
  route: Route<string>;
}

/** Tells staff, away from the dashboard, of what cannot wait and nobody has marked. */
export const AttentionBanner = ({ route: { name, params } }: AttentionBannerProps) => {
  const { t } = useTranslation();
  const styles = useBannerStyles();
  const navigation = useNavigation();
  const cards = useLiveDashboard(useToday()).data?.dashboard.cards ?? [];
  // An athlete's page already shows their card.
  const shownId = name === "Athlete" && params && "athleteId" in params && params.athleteId;
  const count = cards.filter(
    ({ athleteId, flags }) => athleteId !== shownId && flags.some(cannotWait),
  ).length;
  if (count === 0) return null;

  const open = () => navigation.navigate("Tabs", { screen: "Dashboard" }, { pop: true });
  return (
    <View style={styles.dock}>
      <Banner
        icon="notifications-outline"
        title={t("attention.title", { count })}
        actions={[{ label: t("attention.open"), icon: "arrow-forward", onPress: open }]}
      />
    </View>
  );
};
