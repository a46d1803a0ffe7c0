// A week runs from Monday to Sunday. Its days are the team's dates, so no clock change affects it.
import type { WeekFigures } from "./api/weeks";
import { attendanceOf, outcomeOn, type Attendee } from "./attendance";
import { WEEK_DAYS, addDays, datesBetween, weekdayOf, type CalendarDate } from "./calendar";
import { fitnessOn } from "./statuses";

export const mondayOf = (date: CalendarDate): CalendarDate => addDays(date, 1 - weekdayOf(date));

export const sundayOf = (date: CalendarDate): CalendarDate =>
  addDays(mondayOf(date), WEEK_DAYS - 1);

/** A week, with those of its days that have come. */
export interface WeekDays {
  from: CalendarDate;
  dates: CalendarDate[];
}

/** The `count` weeks up to the one that holds `last`, oldest first. */
export const weeksEnding = (last: CalendarDate, count: number, today: CalendarDate): WeekDays[] =>
  Array.from({ length: count }, (_, index) => {
    const from = addDays(mondayOf(last), (index + 1 - count) * WEEK_DAYS);
    const sunday = sundayOf(from);
    return { from, dates: datesBetween(from, sunday < today ? sunday : today) };
  });

/** What an athlete has on each date that has anything. */
export interface DailyFigures {
  totals: ReadonlyMap<CalendarDate, number>;
  loads: ReadonlyMap<CalendarDate, number>;
}

const sumOf = (figures: readonly number[]) => figures.reduce((sum, figure) => sum + figure, 0);

export const figuresOfWeek = (
  { from, dates }: WeekDays,
  attendee: Attendee,
  { totals, loads }: DailyFigures,
  today: CalendarDate,
): WeekFigures => {
  const { checkedIn, expected } = attendanceOf(
    dates.map((date) => outcomeOn(attendee, date, today)),
  );
  const fitness = dates.map((date) => fitnessOn(attendee.statuses, date)?.status);
  return {
    from,
    load: sumOf(dates.map((date) => loads.get(date) ?? 0)),
    wellnessMean:
      checkedIn > 0 ? sumOf(dates.map((date) => totals.get(date) ?? 0)) / checkedIn : null,
    checkIns: checkedIn,
    expected,
    daysOut: fitness.filter((status) => status === "out").length,
    daysModified: fitness.filter((status) => status === "modified").length,
  };
};
