import * as z from "zod";
import { daysBetween } from "../calendar";
import { RISK_BANDS, type RiskBand } from "../load";
import { STATUSES } from "../statuses";
import { SPELL_KINDS } from "../spells";
import { FREE_DAYS } from "../teamWeek";
import { TEXT_LIMITS, dateField, openEnum, requiredText } from "./fields";
import { flagChipSchema, flagSchema, type KnownChip } from "./flags";
import { groupQuery, namedGroupSchema } from "./groups";
import { sessionsQuery } from "./sessions";
import { statusPeriodSchema } from "./statuses";
import { entrySchema, replySchema, talkedSchema } from "./wellness";

const METRICS_MAX_DAYS = 731;

/** `notExpected` is an earlier day from before the athlete joined, or had their data deleted. */
export const CARD_FREE_DAYS = [...FREE_DAYS, "notExpected"] as const;

const ratio = { acwr: z.number().nullable().default(null), riskBand: openEnum(RISK_BANDS) };

export const dashboardQuery = groupQuery.extend({
  date: dateField.optional(),
  /** With `omit`, a card, its entry and its flags leave out each null, false and empty list. */
  empty: z.enum(["omit"]).optional(),
});

/** Here, in an entry and in a flag, whatever can be empty needs a default, for `empty=omit`. */
export const cardSchema = z.object({
  athleteId: z.string(),
  displayName: z.string(),
  groupIds: z.array(z.string()).default([]),
  wellnessTotal: z.number().nullable().default(null),
  hasComment: z.boolean().default(false),
  entry: entrySchema.nullable().default(null),
  /** When this date's check-in was first saved. Null for an imported day. */
  checkedInAt: z.string().nullable().default(null),
  /** The mean total of the 28 days before this date, rounded. Null with fewer than 7 check-ins. */
  usual: z.number().nullable().default(null),
  /** The totals of the 7 days that end on this date, oldest first. */
  week: z.array(z.number().nullable()).default([]),
  /** How many check-ins running, up to the last, had the same five answers. */
  sameAnswers: z.number().default(0),
  /** The check-in that a reply goes to: the last up to this date that was answered in the app. */
  lastCheckIn: z
    .object({ date: z.string(), reply: replySchema.nullable() })
    .nullable()
    .default(null),
  /** Why no check-in is expected, if none is. */
  freeDay: openEnum(CARD_FREE_DAYS).nullable().default(null),
  status: openEnum(STATUSES),
  /** They last said that they are ill or cannot train, and staff have not set their fitness since. */
  awaitsAssessment: z.boolean().default(false),
  /** The fitness and the absence in force, if staff have set them, and then what is planned. */
  statuses: z.array(statusPeriodSchema).default([]),
  statusVersion: z.string(),
  yesterdayLoad: z.number(),
  ...ratio,
  /** The day whose ratio this is. It is the day before while today's training is not in. */
  ratioDate: z.string().nullable().default(null),
  /** Sessions in the ratio's 28 days that are over and still wait for a rating. */
  unrated: z.number(),
  flags: z.array(flagChipSchema).default([]),
  isNew: z.boolean().default(false),
  /** Opaque. A mark names it, and is refused if the athlete has changed the card since. */
  version: z.string(),
  /** Today's last mark, until answers arrive or change, or something is new. `byName` is null for a closed account. */
  mark: z.object({ at: z.string(), byName: z.string().nullable() }).nullable().default(null),
  /** The last talk, for two days or until there is another request. */
  talked: talkedSchema.nullable().default(null),
});
export type AthleteCard = z.infer<typeof cardSchema>;

/** A card as the server makes it, with none of a later release's values. */
export interface KnownCard extends AthleteCard {
  riskBand: RiskBand;
  flags: KnownChip[];
}

/** Today's. `card` is null for someone who is not, or no longer, an athlete of the team. */
export const cardAnswer = z.object({ date: z.string(), card: cardSchema.nullable() });

/** Cards come in reading order: the new ones first. */
export const dashboardAnswer = z.object({
  date: z.string(),
  checkedIn: z.number(),
  /** Those who have checked in, and those who should. */
  expected: z.number(),
  rosterSize: z.number(),
  cards: z.array(cardSchema),
  /** All of the team's groups, by name. */
  groups: z.array(namedGroupSchema).default([]),
});
export type Dashboard = z.infer<typeof dashboardAnswer>;

export const metricsQuery = z
  .object({ from: dateField, to: dateField, include: z.enum(["spells"]).optional() })
  .refine(({ from, to }) => from <= to, { path: ["to"], message: "must not be before from" })
  .refine(({ from, to }) => daysBetween(from, to) < METRICS_MAX_DAYS, {
    path: ["from"],
    message: `the range must be at most ${METRICS_MAX_DAYS} days`,
  });

export const metricsDaySchema = z.object({
  date: z.string(),
  entry: entrySchema.nullable(),
  wellnessTotal: z.number().nullable(),
  dailyLoad: z.number(),
  acute7: z.number(),
  chronic28Avg: z.number(),
  ...ratio,
});
export type MetricsDay = z.infer<typeof metricsDaySchema>;

const spellSchema = z.object({
  kind: openEnum(SPELL_KINDS),
  part: z.string().nullable(),
  from: z.string(),
  to: z.string(),
  notes: z.array(z.string()),
});

/** Days oldest first, flags newest first. */
export const metricsAnswer = z.object({
  displayName: z.string(),
  unrated: z.number(),
  days: z.array(metricsDaySchema),
  flags: z.array(flagSchema),
  /** Every period that reaches `from` or later, planned ones too. */
  statuses: z.array(statusPeriodSchema),
  /** With `include=spells`: those that touch the dates, the latest to end first. One may start before `from`. */
  spells: z.array(spellSchema).optional(),
  /** The first day that can count as missed since they last joined, or had their data deleted. */
  since: z.string(),
});
export type Metrics = z.infer<typeof metricsAnswer>;

export const noteBody = z.object({ text: requiredText(TEXT_LIMITS.note) });
export const noteSchema = z.object({
  id: z.string(),
  text: z.string(),
  /** Null once the author has closed their account. */
  authorName: z.string().nullable(),
  createdAt: z.string(),
});
export type Note = z.infer<typeof noteSchema>;
const MOST_NOTES_AT_ONCE = 500;
export const notesQuery = sessionsQuery.extend({
  limit: z.coerce.number<number>().int().min(1).max(MOST_NOTES_AT_ONCE).default(MOST_NOTES_AT_ONCE),
});
/** Newest first. */
export const notesAnswer = z.object({
  notes: z.array(noteSchema),
  nextOffset: z.number().nullable().default(null),
});

export const remindAnswer = z.object({
  missing: z.number(),
  /** How many of them have no device that a notification can reach. */
  withoutNotifications: z.number(),
});

/** With `naming=athletes`, a `changed` event says whose records changed, when that is all that did. */
export const streamQuery = z.object({ naming: z.enum(["athletes"]).optional() });
export const changedEvent = z.object({ athleteIds: z.array(z.string()).optional() });
