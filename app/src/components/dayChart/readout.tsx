import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg from "react-native-svg";
import { useFontScale } from "../../themes/useTheme";
import { Text } from "../text/text";
import { ChartMarks, KEY_SIZE, type Series } from "./chartMarks";
import { useDayChartStyles } from "./dayChartStyles";
import { UsualKey } from "./usual";

// Room for the longest date and value, so that no day wraps a row that another does not.
const DAY_WIDTH = 150;
const VALUE_WIDTH = 54;
const IMPORTED_WIDTH = 60;

interface DayReadoutProps {
  day: string;
  /** Left out where each series has a row of its own. */
  value: string | undefined;
  usual: number | null;
  isImported: boolean;
  /** Whether any day of the chart is. */
  hasImported: boolean;
}

export const DayReadout = ({ day, value, usual, isImported, hasImported }: DayReadoutProps) => {
  const { t } = useTranslation();
  const styles = useDayChartStyles();
  const flexBasis = (DAY_WIDTH + (hasImported ? IMPORTED_WIDTH : 0)) * useFontScale();
  return (
    <View style={styles.readout}>
      <View style={[styles.day, { flexBasis }]}>
        <Text kind="quiet" numberOfLines={1} style={styles.dayName}>
          {value === undefined ? day : `${day}:`}
        </Text>
        {value !== undefined && <Text kind="value">{value}</Text>}
        {isImported && <Text kind="caption">{t("common.imported")}</Text>}
      </View>
      {usual !== null && <UsualKey usual={usual} />}
    </View>
  );
};

interface SeriesReadoutProps {
  series: Series;
  value: string;
}

/** A series' sample, its name and its value on the chosen day. */
export const SeriesReadout = ({ series, value }: SeriesReadoutProps) => {
  const styles = useDayChartStyles();
  const minWidth = VALUE_WIDTH * useFontScale();
  const { width, height } = KEY_SIZE;
  const isBar = series.shape === "bars";
  return (
    <View style={styles.keyed}>
      <Svg {...KEY_SIZE}>
        <ChartMarks
          {...series}
          values={isBar ? [1] : [1, 1]}
          x={(index) => (isBar ? width / 2 : index * width)}
          y={() => (isBar ? 0 : height / 2)}
          dayWidth={height}
          baseline={height}
        />
      </Svg>
      <Text kind="quiet" style={styles.seriesName}>
        {series.name}
      </Text>
      <Text kind="value" style={[styles.seriesValue, { minWidth }]}>
        {value}
      </Text>
    </View>
  );
};
