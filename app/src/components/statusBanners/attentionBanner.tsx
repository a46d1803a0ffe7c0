import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import { cannotWait } from "@athlete-monitor/domain/flags/cards";
import { useNavigation, type Route } from "@react-navigation/native";
import { useAtom, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { chosenGroupIdAtom } from "../../state/dashboard/chosenGroup";
import { freshStartsAtom } from "../../state/dashboard/freshStart";
import { useLiveDashboard } from "../../state/dashboard/useLiveDashboard";
import { useToday } from "../../state/team/useToday";
import { Banner } from "../banner/banner";
import { useBannerStyles } from "../banner/bannerStyles";

const needsStaff = ({ flags }: AthleteCard) => flags.some(cannotWait);

/** Tells staff of what cannot wait and nobody has marked, among cards that may be out of sight. */
export const AttentionBanner = ({ cards }: { cards: readonly AthleteCard[] }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setFreshStarts = useSetAtom(freshStartsAtom);
  const [groupId, chooseGroup] = useAtom(chosenGroupIdAtom);
  const waiting = cards.filter(needsStaff);
  const count = waiting.length;
  if (count === 0) return null;

  const open = () => {
    setFreshStarts((starts) => starts + 1);
    // A fresh start sets the group aside, which is needless if it hides none of them.
    if (groupId && waiting.every(({ groupIds }) => groupIds.includes(groupId)))
      chooseGroup(groupId);
    navigation.navigate("Tabs", { screen: "Dashboard" }, { pop: true });
  };
  return (
    <Banner
      icon="notifications-outline"
      title={t("attention.title", { count })}
      actions={[{ label: t("attention.open"), icon: "arrow-forward", onPress: open }]}
    />
  );
};

/** For every screen but the dashboard, which knows by itself what it has out of sight. */
export const AttentionElsewhere = ({ route: { name, params } }: { route: Route<string> }) => {
  const styles = useBannerStyles();
  const cards = useLiveDashboard(useToday()).data?.dashboard.cards ?? [];
  // An athlete's page already shows their card.
  const shownId = name === "Athlete" && params && "athleteId" in params && params.athleteId;
  const waiting = cards.filter((card) => card.athleteId !== shownId && needsStaff(card));
  if (waiting.length === 0) return null;
  return (
    <View style={styles.dock}>
      <AttentionBanner cards={waiting} />
    </View>
  );
};
