import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import { byDisplayName } from "@athlete-monitor/domain/names";
import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import { fromUsual } from "../../../components/staffCard/trend/fromUsual";

export const ANSWERS = [...WELLNESS_ITEMS, "sleepHours"] as const;
export type Answer = (typeof ANSWERS)[number];

type Figure = Answer | "total" | "fromUsual" | "yesterdayLoad" | "acwr";
export type Column = Figure | "name" | "flags";

export interface Sort {
  column: Column;
  isDescending: boolean;
}

export const READING_ORDER: Sort = { column: "flags", isDescending: false };

const isOfLoad = (column: Column) => column === "yesterdayLoad" || column === "acwr";

/** A first press puts the worst on top: the lowest answer, or the highest load. */
export const afterPressing = (column: Column, sort: Sort): Sort => ({
  column,
  isDescending: column === sort.column ? !sort.isDescending : isOfLoad(column),
});

const figureOf = (card: AthleteCard, column: Figure) => {
  if (column === "fromUsual") return fromUsual(card);
  return isOfLoad(column) ? card[column] : (card.entry?.[column] ?? null);
};

/** `cards` come in reading order, which settles ties. Those without the figure are always last. */
export const sortedBy = ({ column, isDescending }: Sort, cards: AthleteCard[]): AthleteCard[] => {
  const sign = isDescending ? -1 : 1;
  if (column === "flags") return isDescending ? [...cards].reverse() : cards;
  if (column === "name") return [...cards].sort((a, b) => sign * byDisplayName(a, b));
  return [...cards].sort((a, b) => {
    const [first, second] = [figureOf(a, column), figureOf(b, column)];
    if (first === null || second === null) return Number(first === null) - Number(second === null);
    return sign * (first - second);
  });
};
