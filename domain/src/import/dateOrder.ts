import type { DateOrder } from "../api/imports";
import { dayReader, partsOf, splitTime } from "./dates";
import { fileProblem, type Problem } from "./problem";
import { cellOf, type Column, type Row } from "./table";

interface Day {
  row: number;
  value: string;
  dmy: string | null;
  mdy: string | null;
}

const differentDays = (rows: readonly Row[], column: Column | undefined): Day[] => {
  const [dayFirst, monthFirst] = [dayReader("dmy"), dayReader("mdy")];
  const days = new Map<string, Day>();
  for (const row of rows) {
    const value = splitTime(cellOf(row, column)).day;
    if (days.has(value)) continue;
    days.set(value, { row: row.number, value, dmy: dayFirst(value), mdy: monthFirst(value) });
  }
  return [...days.values()];
};

/** 25-03-01, 25-03-02 and 25-03-03 would be read as one day in three years. */
const startWithShortYear = (days: readonly Day[]) => {
  const short = days
    .map(({ value }) => partsOf(value))
    .filter((parts) => /^\d\d \w+ \d\d$/.test(parts.join(" ")));
  const differentAt = (place: number) => new Set(short.map((parts) => parts[place])).size;
  return differentAt(2) > Math.max(2, differentAt(0));
};

/** Tells day from month over the whole file. `ambiguousDate` is set if a person has to. */
export const settleDateOrder = (
  rows: readonly Row[],
  column: Column | undefined,
  given: DateOrder | undefined,
): { order: DateOrder; ambiguousDate: string | null; problem: Problem | null } => {
  const days = differentDays(rows, column);
  const readable = days.filter(({ dmy, mdy }) => dmy ?? mdy);
  const only = { dmy: readable.filter(({ mdy }) => !mdy), mdy: readable.filter(({ dmy }) => !dmy) };
  const order = given ?? (only.mdy.length > only.dmy.length ? "mdy" : "dmy");
  const [fitting, against] = order === "dmy" ? [only.dmy, only.mdy] : [only.mdy, only.dmy];
  const problemAt = (kind: Problem["kind"], day: Day | undefined) =>
    fileProblem(kind, { fields: ["date"], row: day?.row, value: day?.value });

  // One date in the other order may be a typo. With more, no order reads the whole file right.
  const isMixed = fitting.length > 1 && against.length > 1;
  if (isMixed || readable.length === 0 || startWithShortYear(readable)) {
    const shown = isMixed ? against[0] : (readable[0] ?? days[0]);
    return { order, ambiguousDate: null, problem: problemAt("unclearDates", shown) };
  }
  if (against[0] && against.length > fitting.length) {
    return { order, ambiguousDate: against[0].value, problem: problemAt("dateOrder", against[0]) };
  }
  const isProven = fitting.length > 0 && against.length === 0;
  const open = isProven ? undefined : readable.find(({ dmy, mdy }) => dmy && mdy && dmy !== mdy);
  const problem = open && !given ? problemAt("dateOrder", open) : null;
  return { order, ambiguousDate: open?.value ?? null, problem };
};
