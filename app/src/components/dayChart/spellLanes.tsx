import { daysBetween, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { SPELL_KINDS, type Spell, type SpellKind } from "@athlete-monitor/domain/spells";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";
import { useTheme } from "../../themes/useTheme";
import { Text } from "../text/text";
import { TICK_GAP } from "./dayBand";
import { useDayChartStyles } from "./dayChartStyles";

const SIGN_SIZE = 10;
const LANE_HEIGHT = 13;
const BAR_HEIGHT = 7;
/** On a phone, a day of a year is less than a point wide. */
const NARROWEST_BAR = 3;

/** A triangle, a cross, a square, a half-filled square and a ring, each from its top left corner. */
const SIGNS: Record<SpellKind, string> = {
  pain: "m5 0l5 10h-10z",
  ill: "m3.5 0h3v3.5h3.5v3h-3.5v3.5h-3v-3.5h-3.5v-3h3.5z",
  out: "h10v10h-10z",
  modified: "h10v10h-10zm5 1.5v7h3.5v-7z",
  away: "m0 5a5 5 0 0 1 10 0a5 5 0 0 1 -10 0zm1.5 0a3.5 3.5 0 0 0 7 0a3.5 3.5 0 0 0 -7 0z",
};

export const kindsOf = (spells: readonly Spell[]): SpellKind[] =>
  SPELL_KINDS.filter((kind) => spells.some((spell) => spell.kind === kind));

export const lanesHeight = (spells: readonly Spell[]): number =>
  kindsOf(spells).length * LANE_HEIGHT;

interface SpellLanesProps {
  spells: readonly Spell[];
  firstDate: CalendarDate;
  days: number;
  /** The index of the day that is read out. */
  chosen: number;
  width: number;
  /** Where the days start, to the right of the signs. */
  left: number;
}

/** A lane for each kind of spell, in line with a chart's days. Its sign tells it apart, not a colour. */
export const SpellLanes = ({ spells, firstDate, days, chosen, width, left }: SpellLanesProps) => {
  const theme = useTheme();
  const height = lanesHeight(spells);
  const x = (index: number) => left + (index * (width - left)) / days;
  const barOf = ({ from, to }: Spell, middle: number) => {
    const start = x(Math.max(0, daysBetween(firstDate, from)));
    const length = Math.max(NARROWEST_BAR, x(daysBetween(firstDate, to) + 1) - start);
    const corner = `M${Math.min(start, width - length)} ${middle - BAR_HEIGHT / 2}`;
    return `${corner}h${length}v${BAR_HEIGHT}h${-length}z`;
  };
  return (
    <Svg width={width} height={height}>
      <Line x1={x(chosen + 0.5)} x2={x(chosen + 0.5)} y1={0} y2={height} stroke={theme.outline} />
      {kindsOf(spells).map((kind, lane) => {
        const middle = (lane + 0.5) * LANE_HEIGHT;
        const sign = `M${left - TICK_GAP - SIGN_SIZE} ${middle - SIGN_SIZE / 2}${SIGNS[kind]}`;
        const bars = spells.flatMap((spell) => (spell.kind === kind ? barOf(spell, middle) : []));
        return (
          <Fragment key={kind}>
            <Line x1={left} x2={width} y1={middle} y2={middle} stroke={theme.line} />
            <Path d={sign + bars.join("")} fill={theme.quiet} />
          </Fragment>
        );
      })}
    </Svg>
  );
};

interface SpellSignProps {
  kind: SpellKind;
}

export const SpellSign = ({ kind }: SpellSignProps) => (
  <Svg aria-hidden width={SIGN_SIZE} height={SIGN_SIZE}>
    <Path d={`M0 0${SIGNS[kind]}`} fill={useTheme().quiet} />
  </Svg>
);

interface SpellKeyProps {
  spells: readonly Spell[];
}

export const SpellKey = ({ spells }: SpellKeyProps) => {
  const { t } = useTranslation();
  const styles = useDayChartStyles();
  if (spells.length === 0) return null;
  return (
    <View style={styles.spellKey}>
      {kindsOf(spells).map((kind) => (
        <View key={kind} style={styles.keyed}>
          <SpellSign kind={kind} />
          <Text kind="caption">{t(`season.kinds.${kind}`)}</Text>
        </View>
      ))}
    </View>
  );
};
