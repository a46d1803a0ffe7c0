import type { Entry } from "@athlete-monitor/domain/api/wellness";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import type { Spell } from "@athlete-monitor/domain/spells";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { sliderKeys } from "../../device/focus";
import { TouchTrack } from "../../device/touchTrack";
import { useFormats } from "../../locales/useFormats";
import type { Series } from "./chartMarks";
import { GAP_SIGN, labelWidth, useChartText } from "./chartText";
import { useChosenDay } from "./chosenDay";
import { CHOSEN_DOT, DayBand, TICK_GAP, tickLabels, type Band } from "./dayBand";
import { useDayChartStyles } from "./dayChartStyles";
import { DayReadout, SeriesReadout } from "./readout";
import { SpellLanes, kindsOf, lanesHeight } from "./spellLanes";

const SLOP = 10;
const SCREEN_READER_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface DayChartProps {
  label: string;
  dates: CalendarDate[];
  /** One above the other, each on its own scale, over the same days. */
  bands: Band[];
  usual?: number | null;
  /** Marked under the days, and read out with each of them. */
  spells?: readonly Spell[];
  /** The check-ins that are drawn, so that an imported day is read out as one. */
  entries?: readonly Pick<Entry, "date" | "isImported">[];
}

/**
 * Values over days, with one day's written out: the last, until another is tapped. To a keyboard
 * and a screen reader it is a slider over the days.
 */
export const DayChart = (props: DayChartProps) => {
  const { label, dates, bands, usual = null, spells = [], entries = [] } = props;
  const { t } = useTranslation();
  const styles = useDayChartStyles();
  const formats = useFormats();
  const { fontSize } = useChartText();
  const [width, setWidth] = useState(0);
  const [chosenDate, choose] = useChosenDay();

  const last = dates.length - 1;
  const date = dates.find((one) => one === chosenDate) ?? dates[last];
  if (!date) return null;
  const chosen = dates.indexOf(date);
  const goTo = (index: number) => choose(dates[Math.min(last, Math.max(0, index))] ?? date);
  const step = (action: string | number) =>
    goTo(typeof action === "number" ? action : chosen + (action === "increment" ? 1 : -1));

  const labels = bands.flatMap((band) => tickLabels(band, formats));
  const widest = Math.max(fontSize, ...labels.map((tick) => labelWidth(tick, fontSize)));
  const left = widest + TICK_GAP;
  const valueOf = ({ values, isFree, decimals }: Series, gap = GAP_SIGN) => {
    const value = values[chosen] ?? null;
    if (value !== null) return formats.number(value, decimals);
    return isFree?.[chosen] ? t("notices.freeSign") : gap;
  };
  const allSeries = bands.flatMap(({ series }) => series);
  const unnamed = allSeries.find(({ name }) => !name);
  const spoken = allSeries.map((one) =>
    [one.name, valueOf(one, t("chart.noValue"))].filter(Boolean).join(" "),
  );
  const spellsOfDay = spells.filter(({ from, to }) => from <= date && date <= to);
  spoken.push(...kindsOf(spellsOfDay).map((kind) => t(`season.kinds.${kind}`)));
  const isImported = entries.some((entry) => entry.date === date && entry.isImported);
  if (isImported) spoken.push(t("common.imported"));

  return (
    <View
      accessible
      // Not role="slider", which on iOS would replace this and cannot be adjusted.
      accessibilityRole="adjustable"
      aria-label={usual === null ? label : `${label}. ${t("chart.usual", { usual })}`}
      aria-valuetext={`${formats.day(date)}: ${spoken.join("; ")}`}
      accessibilityActions={SCREEN_READER_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      {...sliderKeys(chosen, step, { min: 0, max: last })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <TouchTrack
        testID="days-track"
        slop={SLOP}
        style={styles.stack}
        onTouch={(x, full) =>
          goTo(Math.floor(((x - left) / (full - CHOSEN_DOT - left)) * dates.length))
        }
      >
        <DayReadout
          day={formats.day(date)}
          value={unnamed && valueOf(unnamed)}
          {...{ usual, isImported }}
          hasImported={entries.some((entry) => entry.isImported)}
        />
        {bands.map((band, index) => (
          <Fragment key={index}>
            {band.series.map(
              (one) =>
                one.name && <SeriesReadout key={one.name} series={one} value={valueOf(one)} />,
            )}
            <View style={{ height: band.height }}>
              {width > left + CHOSEN_DOT && (
                <DayBand {...band} {...{ dates, usual, chosen, width, left }} />
              )}
            </View>
          </Fragment>
        ))}
        {spells.length > 0 && (
          <View style={{ height: lanesHeight(spells) }}>
            {width > left + CHOSEN_DOT && (
              <SpellLanes
                firstDate={dates[0] ?? date}
                days={dates.length}
                width={width - CHOSEN_DOT}
                {...{ spells, chosen, left }}
              />
            )}
          </View>
        )}
      </TouchTrack>
    </View>
  );
};
