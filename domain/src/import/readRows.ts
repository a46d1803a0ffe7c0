import type { ReadCheckIn, ReadLoad, Skipped } from "../api/imports";
import type { CalendarDate } from "../calendar";
import { timestampReader } from "./dates";
import { isTimestampHeader } from "./headerWords";
import type { Plan } from "./plan";
import { recordReaders, type Fault } from "./records";
import { cellOf, isFilled, type Row } from "./table";

export interface ReadRows {
  checkIns: ReadCheckIn[];
  loads: ReadLoad[];
  skipped: Skipped[];
}

const byRow = (a: { row: number }, b: { row: number }) => a.row - b.row;

/** Every row becomes a check-in, a load or both, or is skipped with its reason. */
export const readRows = (plan: Plan, today: CalendarDate, timezone: string): ReadRows => {
  const { table, columns } = plan;
  const readTimestamp = timestampReader(plan.dateOrder, timezone);
  const { checkInOf, loadOf } = recordReaders(table, columns, plan.reversed);
  const sentAt = table.columns.find(({ title }) => isTimestampHeader(title)) ?? columns.date;

  const placeOf = (row: Row): { athleteId: string; date: CalendarDate } | Fault => {
    if (row.cells.slice(table.width).some(isFilled)) return { reason: "extraCells" };
    const { name, athleteId, isLeftOut } = plan.athleteOf(row);
    if (!name) return { reason: "noName", field: "athlete" };
    if (!athleteId) {
      return { reason: isLeftOut ? "leftOut" : "unknownAthlete", field: "athlete", value: name };
    }
    const value = cellOf(row, columns.date);
    const date = readTimestamp(value)?.date;
    if (!date) return { reason: "badDate", field: "date", value };
    return date < today ? { athleteId, date } : { reason: "notBeforeToday", field: "date", value };
  };

  /** Without two timestamps to compare, the row further down is the later one. */
  const wasSentBefore = (row: Row, above: Row) => {
    const [own, other] = [row, above].map((each) => readTimestamp(cellOf(each, sentAt)));
    return Boolean(own && other && own.instant < other.instant);
  };

  const days = new Map<string, { source: Row; checkIn: ReadCheckIn }>();
  const loads: ReadLoad[] = [];
  const skipped: Skipped[] = [];
  const keepLater = (source: Row, checkIn: ReadCheckIn) => {
    const key = checkIn.athleteId + checkIn.date;
    const above = days.get(key)?.source;
    const earlier = above && wasSentBefore(source, above) ? source : above;
    if (earlier) skipped.push({ row: earlier.number, reason: "laterRow" });
    if (earlier !== source) days.set(key, { source, checkIn });
  };

  for (const source of table.rows) {
    const row = source.number;
    const place = placeOf(source);
    if ("reason" in place) {
      skipped.push({ row, ...place });
      continue;
    }
    const [checkIn, load] = [checkInOf(source), loadOf(source)];
    if (!checkIn && !load) skipped.push({ row, reason: "nothing" });
    if (checkIn && "reason" in checkIn) skipped.push({ row, ...checkIn });
    else if (checkIn) keepLater(source, { row, ...place, ...checkIn });
    if (load && "reason" in load) skipped.push({ row, ...load });
    else if (load) loads.push({ row, ...place, ...load });
  }
  const checkIns = Array.from(days.values(), ({ checkIn }) => checkIn);
  return { checkIns: checkIns.sort(byRow), loads, skipped: skipped.sort(byRow) };
};
