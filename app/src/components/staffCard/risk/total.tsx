import { FLAG_RULES } from "@athlete-monitor/domain/flags/kinds";
import type { Lows } from "@athlete-monitor/domain/flags/lows";
import { TOTAL_RANGE } from "@athlete-monitor/domain/wellness";
import { useTranslation } from "react-i18next";
import { Text, Words } from "../../text/text";
import { useRiskStyles } from "./riskStyles";
import { RiskWord } from "./riskWord";
import { toneOfKind } from "./toneOfKind";

interface TotalProps {
  total: number;
  lows: Lows;
  /** `quiet` is for a table's column, which needs no "/ 25" on every row. */
  kind: "quiet" | "title" | "large";
}

/** "19 / 25" or "11 / 25 low", for inside a text. */
export const Total = ({ total, lows, kind }: TotalProps) => {
  const { t } = useTranslation();
  const styles = useRiskStyles();
  const isDense = kind === "quiet";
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
