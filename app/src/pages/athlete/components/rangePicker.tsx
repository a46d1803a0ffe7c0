import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SmallButton } from "../../../components/button/smallButton";
import { Chip } from "../../../components/chip/chip";
import { useChipStyles } from "../../../components/chip/chipStyles";
import { Text } from "../../../components/text/text";
import { useFormats } from "../../../locales/useFormats";
import { useAthleteStyles } from "../athletePageStyles";
import type { Season } from "../useAthlete";
import { RANGES, type Range } from "../useRange";

interface RangePickerProps {
  chosen: Range;
  season: Season;
  onChoose: (range: Range) => void;
  onExport: () => void;
}

/** The line under the choices always names what is drawn, which lags behind a choice that is loading. */
export const RangePicker = ({ chosen, season, onChoose, onExport }: RangePickerProps) => {
  const { t } = useTranslation();
  const styles = useAthleteStyles();
  const chips = useChipStyles();
  const formats = useFormats();
  const dates = { from: formats.dayAndMonth(season.from), to: formats.dayAndMonth(season.to) };
  const lagging = season.hasFailed ? "season.notLoaded" : "season.loading";
  return (
    <View>
      <View role="group" aria-label={t("season.range")} style={chips.row}>
        {RANGES.map((range) => (
          <Chip
            key={range}
            staysPut
            style={styles.rangeChip}
            label={t(`season.ranges.${range}`)}
            isSelected={range === chosen}
            onPress={() => onChoose(range)}
          />
        ))}
      </View>
      <View style={styles.rangeLine}>
        <Text kind="quiet" aria-live="polite" style={styles.rangeDates}>
          {season.range === chosen
            ? t("season.between", dates)
            : t(lagging, { range: t(`season.ranges.${season.range}`) })}
        </Text>
        <SmallButton label={t("season.export")} onPress={onExport} />
      </View>
    </View>
  );
};
