import { sleepAxis } from "@athlete-monitor/domain/sleepAxis";
import { SCORE_RANGE, WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../../components/card/card";
import { FigureChart } from "../../../components/dayChart/figureChart";
import { SpellKey } from "../../../components/dayChart/spellLanes";
import { TotalsChart } from "../../../components/dayChart/totalsChart";
import { Heading, Text } from "../../../components/text/text";
import { useAthleteStyles } from "../athletePageStyles";
import type { Season } from "../useAthlete";

const ITEM_HEIGHT = 90;
const HOURS_HEIGHT = 120;

interface WellnessViewProps {
  season: Season;
}

export const WellnessView = ({ season }: WellnessViewProps) => {
  const { t } = useTranslation();
  const styles = useAthleteStyles();
  const { entries, days, spells, freeDayOn } = season;
  const period = { entries, spells, freeDayOn, today: season.to, days: days.length };
  const nights = days.map(({ entry }) => entry?.sleepHours ?? null);
  const charts = [
    ...WELLNESS_ITEMS.map((field) => ({
      field,
      label: t(`items.${field}.name`),
      range: SCORE_RANGE,
      height: ITEM_HEIGHT,
    })),
    {
      field: "sleepHours",
      label: t("checkIn.sleepHours"),
      range: sleepAxis(nights),
      height: HOURS_HEIGHT,
    } as const,
  ];
  return (
    <>
      <Card style={styles.tight}>
        <Heading>{t("athlete.total")}</Heading>
        <TotalsChart label={t("athlete.total")} {...period} />
        <SpellKey spells={spells} />
        <Text kind="quiet">{t("athlete.higherIsBetter")}</Text>
      </Card>
      <View style={styles.grid}>
        {charts.map(({ field, label, range, height }) => (
          <Card key={field} style={styles.cell}>
            <Heading>{label}</Heading>
            <FigureChart
              label={label}
              figure={(entry) => entry[field]}
              range={range}
              height={height}
              {...period}
            />
          </Card>
        ))}
      </View>
    </>
  );
};
