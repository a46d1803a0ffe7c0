import { addDays } from "@athlete-monitor/domain/calendar";

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const A_SUNDAY = "2026-03-08";

/** A date on that weekday, by which a date format can name it. */
export const aDateOn = (weekday: number) => addDays(A_SUNDAY, weekday);
