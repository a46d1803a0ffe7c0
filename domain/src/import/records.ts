import type { ImportField, ReadCheckIn, ReadLoad, Skipped } from "../api/imports";
import { MINUTES_RANGE, RPE_RANGE } from "../load";
import { SLEEP_HOURS } from "../sleepHours";
import { SCORE_RANGE, WELLNESS_ITEMS, type WellnessItem } from "../wellness";
import { isComputedHours, readHours, readMinutes, readScore, readType } from "./cells";
import type { Columns } from "./columns";
import { isOwnExport } from "./headerWords";
import { remembered } from "./remembered";
import { cellOf, type Row, type Table } from "./table";

export type Fault = Omit<Skipped, "row">;
type Figures<Record> = Omit<Record, "row" | "athleteId" | "date">;

const isWithin = (value: number, { min, max }: { min: number; max: number }) =>
  value >= min && value <= max;

/** Readers of a row's two parts. Each gives the figures, their fault, or null if there are none. */
export const recordReaders = (
  { rows, columns: all }: Table,
  columns: Columns,
  reversed: readonly WellnessItem[] = [],
) => {
  const areDecimal =
    isOwnExport(all.map(({ title }) => title)) ||
    rows.some((row) => isComputedHours(cellOf(row, columns.sleepHours)));
  const hoursIn = remembered((cell) => readHours(cell, areDecimal));
  const scoreIn = remembered(readScore);
  const minutesIn = remembered(readMinutes);
  const typeIn = remembered(readType);
  const badValue = (row: Row, field: ImportField): Fault => ({
    reason: "badValue",
    field,
    value: cellOf(row, columns[field]),
  });

  const checkInOf = (row: Row): Figures<ReadCheckIn> | Fault | null => {
    const scores = WELLNESS_ITEMS.map((item) => scoreIn(cellOf(row, columns[item])));
    if (scores.every((score) => score === null || score === 0)) return null;
    const sleepHours = hoursIn(cellOf(row, columns.sleepHours));
    const checkIn = { sleep: 0, fatigue: 0, soreness: 0, stress: 0, mood: 0, sleepHours };
    for (const [index, item] of WELLNESS_ITEMS.entries()) {
      const score = scores[index] ?? null;
      if (score === null) return { reason: "missingAnswer", field: item };
      if (!Number.isInteger(score) || !isWithin(score, SCORE_RANGE)) return badValue(row, item);
      checkIn[item] = reversed.includes(item) ? SCORE_RANGE.min + SCORE_RANGE.max - score : score;
    }
    return isWithin(sleepHours ?? 0, SLEEP_HOURS) ? checkIn : badValue(row, "sleepHours");
  };

  const loadOf = (row: Row): Figures<ReadLoad> | Fault | null => {
    const effort = scoreIn(cellOf(row, columns.rpe));
    const length = minutesIn(cellOf(row, columns.minutes));
    const hasNoLength = length === null || length === 0;
    if (hasNoLength && (effort === null || effort === 0)) return null;
    if (effort === null) return { reason: "noEffort", field: "rpe" };
    if (!isWithin(effort, RPE_RANGE)) return badValue(row, "rpe");
    if (hasNoLength) return { reason: "noMinutes", field: "minutes" };
    const minutes = Math.round(length);
    if (!isWithin(minutes, MINUTES_RANGE)) return badValue(row, "minutes");
    return { type: typeIn(cellOf(row, columns.type)), rpe: Math.round(effort), minutes };
  };

  return { checkInOf, loadOf };
};
