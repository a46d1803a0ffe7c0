import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import type { Entry } from "@athlete-monitor/domain/api/wellness";
import type { Lows } from "@athlete-monitor/domain/flags/lows";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GAP_SIGN } from "../../../components/dayChart/chartText";
import { freeDayWord } from "../../../components/staffCard/actions/statusWords";
import { RiskWord } from "../../../components/staffCard/risk/riskWord";
import { toneOfKind } from "../../../components/staffCard/risk/toneOfKind";
import { Total } from "../../../components/staffCard/risk/total";
import { Text, Words } from "../../../components/text/text";
import { useFormats } from "../../../locales/useFormats";
import { useDashboardStyles } from "../dashboardPageStyles";
import type { Answer } from "../order/sort";

interface DayTotalProps {
  card: AthleteCard;
  lows: Lows;
  isDense?: boolean;
}

/** The total, "missing", or why no check-in is expected. For inside a text. */
export const DayTotal = ({ card: { wellnessTotal, freeDay }, lows, isDense }: DayTotalProps) => {
  const { t } = useTranslation();
  if (wellnessTotal === null) {
    return (
      <Words>{freeDay ? freeDayWord(t, freeDay).toLowerCase() : t("dashboard.missing")}</Words>
    );
  }
  return <Total total={wellnessTotal} lows={lows} kind={isDense ? "quiet" : "title"} />;
};

interface AnswerFigureProps {
  entry: Entry;
  answer: Answer;
  lows: Lows;
  isDense?: boolean;
  /** The word goes below the figure, where there is no room beside it. */
  isStacked?: boolean;
}

/** "4" or "1 poor". Not "low", which would read as good news beside fatigue or stress. */
export const AnswerFigure = ({ entry, answer, lows, isDense, isStacked }: AnswerFigureProps) => {
  const { t } = useTranslation();
  const styles = useDashboardStyles();
  const kind = isDense ? "quiet" : "strong";
  const formats = useFormats();
  const value = entry[answer];
  const figure = value === null ? GAP_SIGN : formats.number(value);
  if (!lows.answers.includes(answer)) {
    return (
      <Text kind={kind} style={styles.answer}>
        {figure}
      </Text>
    );
  }
  const tone = toneOfKind("low_answer");
  return (
    <View style={!isStacked && styles.beside}>
      <RiskWord kind={kind} tone={tone}>
        {figure}
      </RiskWord>
      <RiskWord kind="caption" tone={tone}>
        {t("dashboard.poor")}
      </RiskWord>
    </View>
  );
};
