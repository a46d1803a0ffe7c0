import { addDays, type CalendarDate } from "./calendar";

export const STATUSES = ["available", "modified", "out", "away"] as const;
export type Status = (typeof STATUSES)[number];

export interface StatusPeriod {
  /** One of `STATUSES`, or a newer server's value. */
  status: string;
  from: CalendarDate;
  /** Its last day, if it has one. */
  until: CalendarDate | null;
  note: string | null;
}

const covers = ({ from, until }: StatusPeriod, date: CalendarDate) =>
  from <= date && date <= (until ?? date);

/** The period in force, or none, which is "available". A trip in the middle of an injury wins. */
export const periodOn = <Period extends StatusPeriod>(
  periods: readonly Period[],
  date: CalendarDate,
): Period | undefined =>
  periods
    .filter((period) => covers(period, date))
    .reduce<Period | undefined>((a, b) => (a && a.from > b.from ? a : b), undefined);

/**
 * An athlete's periods once staff set one. One that covers today ends whatever was in force, and
 * leaves what is planned. A past or a planned one changes only its own days. "Available" on
 * the very days of a planned one calls it off, so that an injury beneath it goes on.
 */
export const withPeriod = (
  periods: readonly StatusPeriod[],
  added: StatusPeriod,
  today: CalendarDate,
): StatusPeriod[] => {
  const calledOff = periods.find(
    ({ from, until }) =>
      added.status === "available" && from > today && from === added.from && until === added.until,
  );
  if (calledOff) return periods.filter((period) => period !== calledOff);

  const kept = periods.flatMap((period) => {
    if (covers(added, today)) {
      if (period.from > today || (period.until ?? today) < added.from) return period;
      return period.from < added.from ? { ...period, until: addDays(added.from, -1) } : [];
    }
    if (period.from < added.from || period.from > (added.until ?? added.from)) return period;
    const rest = added.until && addDays(added.until, 1);
    return rest && covers(period, rest) ? { ...period, from: rest } : [];
  });
  return [...kept, added].sort((a, b) => (a.from < b.from ? -1 : 1));
};
