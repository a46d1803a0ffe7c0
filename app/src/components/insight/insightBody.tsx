import { isOneOf } from "@athlete-monitor/domain/api/fields";
import {
  INSIGHT_SEVERITIES,
  INSIGHT_SOURCES,
  INSIGHT_STATUSES,
  type Insight,
  type InsightSeverity,
} from "@athlete-monitor/domain/api/insights";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Platform, View } from "react-native";
import { useFormats } from "../../locales/useFormats";
import { wordFor } from "../../locales/wordFor";
import { useTheme } from "../../themes/useTheme";
import { useSpokenOnIos } from "../banner/useSpokenOnIos";
import type { Tone } from "../staffCard/risk/riskStyles";
import { RiskWord } from "../staffCard/risk/riskWord";
import { Text } from "../text/text";
import { AthleteLink } from "./athleteLink";
import { useInsightStyles } from "./insightStyles";

const UNREADY_STATUSES = INSIGHT_STATUSES.filter((status) => status !== "ready");
const TONES: Record<InsightSeverity, Tone> = { info: "neutral", watch: "amber", act: "red" };

interface InsightBodyProps {
  insight: Insight;
  /** The athlete whose page this is, to which a link would lead nowhere. */
  openAthleteId?: string;
}

/** An insight in any of its states, for inside a card. */
export const InsightBody = ({ insight, openAthleteId }: InsightBodyProps) => {
  const { status, severity, source, parts, figures, createdAt, inputsFrom, inputsTo } = insight;
  const { t } = useTranslation();
  const styles = useInsightStyles();
  const theme = useTheme();
  const formats = useFormats();
  const period = { from: formats.dayAndMonth(inputsFrom), to: formats.dayAndMonth(inputsTo) };
  const tone = isOneOf(INSIGHT_SEVERITIES, severity) ? TONES[severity] : "neutral";
  const urgency = wordFor(INSIGHT_SEVERITIES, severity, (known) =>
    t(`insights.severities.${known}`),
  );
  // Only an insight that arrives while it is on the screen is announced.
  const [firstStatus] = useState(status);
  useSpokenOnIos(status === "ready" && firstStatus !== status ? insight.text : undefined);
  const withLinks = (pieces: Insight["parts"]) =>
    pieces.map(({ text, athleteId }, index) =>
      athleteId === null || athleteId === openAthleteId ? (
        text
      ) : (
        <AthleteLink key={index} athleteId={athleteId} name={text} />
      ),
    );
  const body =
    status === "ready"
      ? withLinks(parts)
      : wordFor(UNREADY_STATUSES, status, (known) => t(`insights.${known}`));
  const origin = wordFor(INSIGHT_SOURCES, source, (known) =>
    t(`insights.sources.${known}`, period),
  );
  return (
    <>
      <Text kind="quiet">
        <RiskWord tone={tone}>{urgency}</RiskWord>
        {` · ${formats.moment(createdAt)}`}
      </Text>
      <View aria-live="polite" style={styles.line}>
        {status === "pending" && <ActivityIndicator aria-hidden color={theme.highlight} />}
        <Text
          // On a phone, selectable text can take the taps that are meant for its links.
          selectable={Platform.OS === "web"}
          kind={status === "failed" ? "strong" : "body"}
          style={[styles.words, styles.roomy]}
        >
          {body}
        </Text>
      </View>
      {status === "ready" && <Text kind="caption">{`${t("insights.advisory")} ${origin}`}</Text>}
      {figures.length > 0 && (
        <View>
          <Text kind="strong">{t("insights.figures")}</Text>
          <Text selectable={Platform.OS === "web"} style={styles.roomy}>
            {withLinks(figures)}
          </Text>
        </View>
      )}
    </>
  );
};
