// A run is shown by its last day. These keep a worse day before it from being marked unread.
import type { FlagChip } from "../api/flags";
import { isLessAbleToTrain } from "../concerns";
import { saidOnlyIn } from "./edits";
import type { DayOfRun, Run } from "./finding";
import { oldestFirst, type FlagState } from "./state";

/** A run names this many of its earlier days, which covers a long weekend. */
const MOST_NAMED = 3;

type FlagDay = Pick<FlagState, "date" | "particulars" | "tracking">;

export const dayOfRun = ({ date, particulars, tracking }: FlagDay, { part }: Run): DayOfRun => {
  const { canTrain, total, lowAnswers } = particulars;
  const lowAnswer = lowAnswers?.find(({ item }) => item === part);
  const lowestTotal = total ? Math.min(total, tracking.entryTotal ?? total) : undefined;
  return {
    date,
    total: lowestTotal ?? tracking.entryTotal,
    canTrain: canTrain && isLessAbleToTrain(canTrain) ? canTrain : undefined,
    lowAnswer,
    figure: lowAnswer?.score ?? lowestTotal,
    beforeEdit: tracking.beforeEdit,
  };
};

const isLower = (a: DayOfRun, b: Partial<DayOfRun>) =>
  isLessAbleToTrain(a.canTrain, b.canTrain) || (a.figure ?? Infinity) < (b.figure ?? Infinity);

/** What an edit took back counts as worse, because no later day tells it. */
export const isWorseThan = (day: DayOfRun, last: Partial<DayOfRun>): boolean =>
  day.beforeEdit !== undefined || isLower(day, last);

/** The worst few days of a run, once `day` has been added to them. */
export const worstDaysWith = (days: readonly DayOfRun[], day: DayOfRun): DayOfRun[] =>
  [day, ...days]
    .filter((one) => isWorseThan(one, {}))
    .sort(
      (a, b) =>
        Number(!a.beforeEdit) - Number(!b.beforeEdit) ||
        Number(isLower(b, a)) - Number(isLower(a, b)) ||
        oldestFirst(b, a),
    )
    .slice(0, MOST_NAMED);

export type WorseDay = NonNullable<FlagChip["worseDays"]>[number];

/** The unmarked earlier days of `runs` that were worse than `flag`, with what made each worse. */
export const worseDaysOf = (flag: FlagDay, runs: readonly Run[]): WorseDay[] =>
  runs.flatMap((run) => {
    const last = dayOfRun(flag, run);
    return (run.worstDays ?? [])
      .filter((day) => isWorseThan(day, last))
      .map(({ date, total, canTrain, lowAnswer, beforeEdit }) => ({
        date,
        total: total ?? null,
        canTrain: canTrain ?? null,
        lowAnswers: lowAnswer ? [lowAnswer] : [],
        beforeEdit,
      }));
  });

type Telling = Pick<FlagChip, "date" | "total" | "canTrain" | "beforeEdit" | "worseDays">;

/** A card's worse days, newest first and each once, less what a chip of that very day tells. */
export const worseDaysOnCard = (chips: readonly Telling[]) => {
  const all = chips.flatMap(({ worseDays = [] }) => worseDays).sort((a, b) => oldestFirst(b, a));
  return [...new Set(all.map(({ date }) => date))].flatMap((date) => {
    const days = all.filter((day) => day.date === date);
    const told = chips.filter((chip) => chip.date === date);
    const untold = <Field extends "total" | "canTrain">(field: Field) =>
      days.find((day) => day[field] && !told.some((chip) => chip[field] === day[field]))?.[field] ??
      null;
    const day = {
      date,
      total: untold("total"),
      canTrain: untold("canTrain"),
      lowAnswers: days.flatMap(({ lowAnswers }) => lowAnswers),
      beforeEdit: saidOnlyIn(
        days.flatMap(({ beforeEdit }) => beforeEdit ?? []),
        told.flatMap(({ beforeEdit }) => beforeEdit ?? []),
      ),
    };
    return day.total || day.canTrain || day.lowAnswers.length > 0 || day.beforeEdit ? day : [];
  });
};
