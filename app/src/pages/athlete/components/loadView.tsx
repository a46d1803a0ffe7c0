import type { MetricsDay } from "@athlete-monitor/domain/api/monitoring";
import { BAND_EDGES, RATIO_HISTORY_DAYS, displayRatio } from "@athlete-monitor/domain/load";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../../components/card/card";
import { DayChart } from "../../../components/dayChart/dayChart";
import { Heading, Text } from "../../../components/text/text";
import { useFormats } from "../../../locales/useFormats";
import { useTheme } from "../../../themes/useTheme";
import { useAthleteStyles } from "../athletePageStyles";

const LOAD_STEP = 1_000;
const USUAL_TOP_RATIO = 2;
const FROM = BAND_EDGES.optimalFrom / 100;
const TO = BAND_EDGES.optimalTo / 100;
const HIGH = BAND_EDGES.cautionTo / 100;

interface LoadViewProps {
  days: MetricsDay[];
}

export const LoadView = ({ days }: LoadViewProps) => {
  const { t } = useTranslation();
  const styles = useAthleteStyles();
  const theme = useTheme();
  const formats = useFormats();
  const dates = days.map(({ date }) => date);
  const acute = days.map(({ acute7 }) => acute7);
  const chronic = days.map(({ chronic28Avg }) => chronic28Avg);
  const ratios = days.map(({ acwr }) => (acwr === null ? null : displayRatio(acwr)));
  const topLoad = Math.ceil(Math.max(1, ...acute, ...chronic) / LOAD_STEP) * LOAD_STEP;
  const topRatio = Math.ceil(Math.max(USUAL_TOP_RATIO, ...ratios.map((ratio) => ratio ?? 0)));
  // On a taller scale, the labels of the two upper edges would touch.
  const edges = topRatio === USUAL_TOP_RATIO ? [FROM, TO, HIGH] : [FROM, HIGH];
  const legend = [
    { label: t("athlete.dailyLoad"), key: styles.barsKey },
    { label: t("athlete.acute"), key: styles.lineKey },
    { label: t("athlete.chronic"), key: styles.dashedKey },
  ];
  return (
    <>
      <Card>
        <Heading>{t("athlete.dailyLoad")}</Heading>
        <DayChart
          label={t("athlete.dailyLoad")}
          dates={dates}
          height={200}
          ticks={[0, topLoad / 2, topLoad]}
          series={[
            { values: days.map(({ dailyLoad }) => dailyLoad), color: theme.outline, shape: "bars" },
            { values: chronic, color: theme.text, shape: "dashed" },
            { values: acute, color: theme.highlight, shape: "line" },
          ]}
        />
        <View style={styles.legend}>
          {legend.map(({ label, key }) => (
            <View key={label} style={styles.legendItem}>
              <View style={key} />
              <Text kind="quiet">{label}</Text>
            </View>
          ))}
        </View>
      </Card>
      <Card>
        <Heading>{t("athlete.ratioTrend")}</Heading>
        {ratios.some((ratio) => ratio !== null) ? (
          <DayChart
            label={t("athlete.ratioTrend")}
            dates={dates}
            height={190}
            ticks={[0, ...edges, topRatio]}
            series={[{ values: ratios, color: theme.highlight, shape: "dots" }]}
          />
        ) : (
          <Text>{t("athlete.noRatio", { days: RATIO_HISTORY_DAYS })}</Text>
        )}
        <Text kind="quiet">
          {t("athlete.bandEdges", {
            from: formats.number(FROM),
            to: formats.number(TO),
            high: formats.number(HIGH),
          })}{" "}
          {t("athlete.ratioMeaning")}
        </Text>
      </Card>
    </>
  );
};
