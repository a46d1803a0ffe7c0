import type { Entry } from "@athlete-monitor/domain/api/wellness";
import { FLAG_RULES } from "@athlete-monitor/domain/flags/kinds";
import type { Lows } from "@athlete-monitor/domain/flags/lows";
import { TOTAL_RANGE } from "@athlete-monitor/domain/wellness";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RiskWord } from "../../../components/risk/riskWord";
import { toneOfKind } from "../../../components/risk/toneOfKind";
import { Text, Words } from "../../../components/text/text";
import { useFormats } from "../../../locales/useFormats";
import { useDashboardStyles } from "../dashboardPageStyles";
import type { Answer } from "../order/sort";

interface TotalProps {
  total: number | null;
  lows: Lows;
  /** A table's column needs no "/ 25" on every row. */
  isDense?: boolean;
}

/** "19 / 25", "11 / 25 low" or "missing", for inside a text. */
export const Total = ({ total, lows, isDense }: TotalProps) => {
  const { t } = useTranslation();
  const styles = useDashboardStyles();
  if (total === null) return <Words>{t("dashboard.missing")}</Words>;
  const kind = isDense ? "quiet" : "title";
  const outOf = !isDense && ` / ${TOTAL_RANGE.max}`;
  if (lows.total === null) {
    return (
      <Words>
        <Text kind={kind} style={styles.figure}>
          {total}
        </Text>
        {outOf}
      </Words>
    );
  }
  const tone = toneOfKind(lows.total);
  return (
    <Words>
      <RiskWord kind={kind} tone={tone}>
        {String(total)}
      </RiskWord>
      {outOf}{" "}
      <RiskWord kind={isDense ? "caption" : "quiet"} tone={tone}>
        {t(FLAG_RULES[lows.total].readsUsual ? "dashboard.down" : "dashboard.low")}
      </RiskWord>
    </Words>
  );
};

interface AnswerFigureProps {
  entry: Entry;
  answer: Answer;
  lows: Lows;
  /** In a table the word stands beside the figure. A card has no room, and puts it below. */
  isDense?: boolean;
}

/** "4" or "1 poor". Not "low", which would read as good news beside fatigue or stress. */
export const AnswerFigure = ({ entry, answer, lows, isDense }: AnswerFigureProps) => {
  const { t } = useTranslation();
  const styles = useDashboardStyles();
  const kind = isDense ? "quiet" : "strong";
  const figure = useFormats().number(entry[answer]);
  if (!lows.answers.includes(answer)) {
    return (
      <Text kind={kind} style={styles.answer}>
        {figure}
      </Text>
    );
  }
  const tone = toneOfKind("low_answer");
  return (
    <View style={isDense && styles.beside}>
      <RiskWord kind={kind} tone={tone}>
        {figure}
      </RiskWord>
      <RiskWord kind="caption" tone={tone}>
        {t("dashboard.poor")}
      </RiskWord>
    </View>
  );
};
