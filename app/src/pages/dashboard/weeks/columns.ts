import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { byDisplayName } from "@athlete-monitor/domain/names";
import {
  isWeekOver,
  type ComparedWeeks,
  type Standing,
} from "@athlete-monitor/domain/weekComparisons";
import type { TFunction } from "i18next";
import { GAP_SIGN } from "../../../components/dayChart/chartText";
import type { Formats } from "../../../locales/useFormats";

export const MEASURES = ["load", "wellness", "days"] as const;
export type Measure = (typeof MEASURES)[number];

export interface Line extends ComparedWeeks {
  /** Null on the group's line. */
  athleteId: string | null;
  displayName: string;
}

/** A column of figures, for the screen and for paper alike. */
export interface Column {
  key: string;
  measure: Measure;
  title: string;
  /** A second line of the title. */
  note?: string;
  /** A first press puts the worst on top. */
  isWorstHighest: boolean;
  figureOf: (line: Line) => number | null;
  textOf: (line: Line) => string;
  standingOf?: (line: Line) => Standing;
}

export interface WeeksSort {
  key: string;
  isDescending: boolean;
}

export const BY_NAME = "name";
export const ARROWS = { above: "▲", below: "▼" } as const;

/** Each measure opens with those on top whom a meeting would talk about. */
export const FIRST_SORTS: Record<Measure, WeeksSort> = {
  load: { key: "load change", isDescending: true },
  wellness: { key: "wellness change", isDescending: false },
  days: { key: "checkIns", isDescending: false },
};

const signed = (figure: number, size: string) => (figure > 0 ? "+" : figure < 0 ? "−" : "") + size;

export const columnsOf = (
  t: TFunction,
  formats: Formats,
  mondays: CalendarDate[],
  today: CalendarDate,
): Column[] => {
  const figureWords = {
    load: (load: number) => formats.number(Math.round(load)),
    wellness: (mean: number) => formats.number(Math.round(mean * 10) / 10, 1),
  };
  const changeWords = {
    load: (share: number) => {
      const percent = Math.round(share * 100);
      return share === Infinity ? t("weeks.fromNone") : signed(percent, `${Math.abs(percent)}%`);
    },
    wellness: (points: number) => signed(points, formats.number(Math.abs(points), 1)),
  };
  const worded = (figureOf: Column["figureOf"], words: (figure: number) => string) => ({
    figureOf,
    textOf: (line: Line) => {
      const figure = figureOf(line);
      return figure === null ? GAP_SIGN : words(figure);
    },
  });

  const series = (measure: "load" | "wellness"): Column[] => {
    const shared = { measure, isWorstHighest: measure === "load" };
    return [
      ...mondays.map((monday, index): Column => ({
        ...shared,
        key: `${measure} ${index}`,
        title: formats.tick(monday),
        note: isWeekOver(monday, today) ? undefined : t("weeks.soFar"),
        ...worded((line) => line[measure].weeks[index]?.figure ?? null, figureWords[measure]),
        standingOf: (line) => line[measure].weeks[index]?.standing ?? null,
      })),
      {
        ...shared,
        key: `${measure} change`,
        title: t("weeks.change"),
        ...worded((line) => line[measure].change, changeWords[measure]),
      },
    ];
  };
  const days = (key: "daysOut" | "daysModified"): Column => ({
    key,
    measure: "days",
    title: t(`weeks.${key}`),
    isWorstHighest: true,
    ...worded((line) => line[key], formats.number),
  });
  const checkIns: Column = {
    key: "checkIns",
    measure: "days",
    title: t("weeks.checkIns"),
    isWorstHighest: false,
    figureOf: (line) => (line.expected > 0 ? line.checkIns / line.expected : null),
    textOf: (line) => (line.expected > 0 ? `${line.checkIns}/${line.expected}` : GAP_SIGN),
  };
  return [
    ...series("load"),
    ...series("wellness"),
    checkIns,
    days("daysOut"),
    days("daysModified"),
  ];
};

export const startsMeasure = (columns: Column[], index: number): boolean =>
  columns[index]?.measure !== columns[index - 1]?.measure;

/** `lines` come by name, which settles ties. Those without the figure are always last. */
export const sortedLines = (lines: Line[], columns: Column[], sort: WeeksSort): Line[] => {
  const sign = sort.isDescending ? -1 : 1;
  const column = columns.find(({ key }) => key === sort.key);
  return [...lines].sort((a, b) => {
    if (!column) return sign * byDisplayName(a, b);
    const [first, second] = [column.figureOf(a), column.figureOf(b)];
    if (first === null || second === null) return Number(first === null) - Number(second === null);
    return first === second ? 0 : sign * (first - second);
  });
};

/** What the last whole week says of a line, in words. A light week is no risk in itself. */
export const findingsOf = (t: TFunction, line: Line, measures: readonly Measure[]) => {
  const findings: { words: string; isRisk: boolean }[] = [];
  const { standing } = line.load;
  if (measures.includes("load") && standing) {
    findings.push({ words: t(`weeks.loadIs.${standing}`), isRisk: standing === "above" });
  }
  if (measures.includes("wellness") && line.wellness.standing === "below") {
    findings.push({ words: t("weeks.wellnessDown"), isRisk: true });
  }
  return findings;
};
