import * as z from "zod";
import { dateField } from "./fields";
import { groupQuery } from "./groups";

/** This week and the four before. */
export const WEEKS_SHOWN = 5;
const MOST_WEEKS = 53;

export const weeksQuery = groupQuery.extend({
  /** A day of the last week. The default is today, and so is any later day. */
  to: dateField.optional(),
  count: z.coerce.number<number>().int().min(1).max(MOST_WEEKS).default(WEEKS_SHOWN),
});

const weekSchema = z.object({
  /** Its Monday. */
  from: z.string(),
  load: z.number(),
  /** Not rounded. Null for a week with no check-in. */
  wellnessMean: z.number().nullable(),
  checkIns: z.number(),
  /** The days with a check-in, and those before today on which one was missed. */
  expected: z.number(),
  daysOut: z.number(),
  daysModified: z.number(),
});
export type WeekFigures = z.infer<typeof weekSchema>;

const weeksRowSchema = z.object({
  athleteId: z.string(),
  displayName: z.string(),
  /** Oldest first. */
  weeks: z.array(weekSchema),
});
export type WeeksRow = z.infer<typeof weeksRowSchema>;

/** A row for each active athlete, by name. The week that holds `today` is not over. */
export const weeksAnswer = z.object({ today: z.string(), rows: z.array(weeksRowSchema) });
