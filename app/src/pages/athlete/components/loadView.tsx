import type { MetricsDay } from "@athlete-monitor/domain/api/monitoring";
import { BAND_EDGES, RATIO_HISTORY_DAYS, displayRatio } from "@athlete-monitor/domain/load";
import type { Spell } from "@athlete-monitor/domain/spells";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../../components/card/card";
import { DayChart } from "../../../components/dayChart/dayChart";
import { SpellKey } from "../../../components/dayChart/spellLanes";
import { Heading, Text } from "../../../components/text/text";
import { useFormats } from "../../../locales/useFormats";
import { useTheme } from "../../../themes/useTheme";
import { useAthleteStyles } from "../athletePageStyles";

const WEEK_STEP = 1_000;
const DAY_STEP = 200;
const USUAL_TOP_RATIO = 2;
const FROM = BAND_EDGES.optimalFrom / 100;
const TO = BAND_EDGES.optimalTo / 100;
const HIGH = BAND_EDGES.cautionTo / 100;

const loadTicks = (loads: number[], step: number) => {
  const top = Math.ceil(Math.max(1, ...loads) / step) * step;
  return [0, top / 2, top];
};

interface LoadViewProps {
  days: MetricsDay[];
  spells: Spell[];
}

export const LoadView = ({ days, spells }: LoadViewProps) => {
  const { t } = useTranslation();
  const styles = useAthleteStyles();
  const theme = useTheme();
  const formats = useFormats();
  const dates = days.map(({ date }) => date);
  const daily = days.map(({ dailyLoad }) => dailyLoad);
  const acute = days.map(({ acute7 }) => acute7);
  const chronic = days.map(({ chronic28Avg }) => Math.round(chronic28Avg));
  const ratios = days.map(({ acwr }) => (acwr === null ? null : displayRatio(acwr)));
  const topRatio = Math.ceil(Math.max(USUAL_TOP_RATIO, ...ratios.map((ratio) => ratio ?? 0)));
  // On a taller scale, the labels of the two upper edges would touch.
  const edges = topRatio === USUAL_TOP_RATIO ? [FROM, TO, HIGH] : [FROM, HIGH];
  return (
    <View style={styles.grid}>
      <Card style={styles.cell}>
        <Heading>{t("athlete.loadTrend")}</Heading>
        {/* A day is a seventh of a week's sum, and would be lost on the same scale. */}
        <DayChart
          label={t("athlete.loadTrend")}
          dates={dates}
          spells={spells}
          bands={[
            {
              height: 130,
              ticks: loadTicks([...acute, ...chronic], WEEK_STEP),
              series: [
                { name: t("athlete.acute"), values: acute, color: theme.highlight, shape: "line" },
                { name: t("athlete.chronic"), values: chronic, color: theme.text, shape: "dashed" },
              ],
            },
            {
              height: 120,
              ticks: loadTicks(daily, DAY_STEP),
              series: [
                { name: t("athlete.dailyLoad"), values: daily, color: theme.accent, shape: "bars" },
              ],
            },
          ]}
        />
        <SpellKey spells={spells} />
      </Card>
      <Card style={styles.cell}>
        <Heading>{t("athlete.ratioTrend")}</Heading>
        {ratios.some((ratio) => ratio !== null) ? (
          <>
            <DayChart
              label={t("athlete.ratioTrend")}
              dates={dates}
              spells={spells}
              bands={[
                {
                  height: 190,
                  ticks: [0, ...edges, topRatio],
                  series: [{ values: ratios, decimals: 2, color: theme.highlight, shape: "dots" }],
                },
              ]}
            />
            <SpellKey spells={spells} />
          </>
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
    </View>
  );
};
