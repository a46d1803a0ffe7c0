import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import { SAME_ANSWERS_SHOWN_FROM } from "@athlete-monitor/domain/sameAnswers";
import { timeOfDayIn } from "@athlete-monitor/domain/teamDay";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTeam } from "../../../state/account/useSignedIn";
import { Text } from "../../text/text";
import { fromUsual, signed } from "./fromUsual";

const styles = StyleSheet.create({
  line: { flexDirection: "row", justifyContent: "space-between", columnGap: 8, marginTop: -2 },
  words: { flexShrink: 1 },
});

/** "07:12", on the team's clock like the cut-off, wherever the reader is. */
export const useCheckInTime = ({ checkedInAt }: AthleteCard): string | null => {
  const { timezone } = useTeam();
  return checkedInAt && timeOfDayIn(timezone, Date.parse(checkedInAt));
};

/** What staff should know of how the answers came about. It is empty for most. */
export const remarksOn = (t: TFunction, { entry, sameAnswers }: AthleteCard): string =>
  [
    entry?.isImported && t("common.imported"),
    sameAnswers >= SAME_ANSWERS_SHOWN_FROM && t("trend.sameAnswers", { times: sameAnswers }),
  ]
    .filter(Boolean)
    .join(" · ");

/** The quiet line under a total: when it came, and how far it is from the athlete's usual. */
export const CheckInFacts = ({ card }: { card: AthleteCard }) => {
  const { t } = useTranslation();
  const time = useCheckInTime(card);
  if (!card.entry) return null;
  const points = fromUsual(card);
  return (
    <View style={styles.line}>
      <Text kind="caption" style={styles.words}>
        {[time, remarksOn(t, card)].filter(Boolean).join(" · ")}
      </Text>
      {points !== null && (
        <Text kind="caption">
          {points === 0 ? t("trend.asUsual") : t("trend.fromUsual", { points: signed(points) })}
        </Text>
      )}
    </View>
  );
};
