import type { Insight } from "@athlete-monitor/domain/api/insights";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useFormats } from "../../locales/useFormats";
import { useTheme } from "../../themes/useTheme";
import type { Tone } from "../risk/riskStyles";
import { RiskWord } from "../risk/riskWord";
import { Text } from "../text/text";
import { useInsightStyles } from "./insightStyles";

const TONES: Record<Insight["severity"], Tone> = { info: "neutral", watch: "amber", act: "red" };

interface InsightBodyProps {
  insight: Insight;
}

/** An insight in any of its states, for inside a card. */
export const InsightBody = ({ insight }: InsightBodyProps) => {
  const { status, severity, source, text, createdAt, inputsFrom, inputsTo } = insight;
  const { t } = useTranslation();
  const styles = useInsightStyles();
  const theme = useTheme();
  const formats = useFormats();
  const period = { from: formats.dayAndMonth(inputsFrom), to: formats.dayAndMonth(inputsTo) };
  return (
    <>
      <Text kind="quiet">
        <RiskWord tone={TONES[severity]}>{t(`insights.severities.${severity}`)}</RiskWord>
        {` · ${formats.moment(createdAt)}`}
      </Text>
      <View aria-live="polite" style={styles.line}>
        {status === "pending" && <ActivityIndicator aria-hidden color={theme.highlight} />}
        <Text selectable kind={status === "failed" ? "strong" : "body"} style={styles.words}>
          {status === "ready" ? text : t(`insights.${status}`)}
        </Text>
      </View>
      {status === "ready" && (
        <Text kind="caption">{`${t("insights.advisory")} ${t(`insights.sources.${source}`, period)}`}</Text>
      )}
    </>
  );
};
