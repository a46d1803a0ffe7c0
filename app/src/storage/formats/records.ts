import type { OwnLoad } from "@athlete-monitor/domain/api/sessions";
import type { Entry } from "@athlete-monitor/domain/api/wellness";
import * as z from "zod";
import type { FieldsOf, Format } from "../format";

const entrySchema = z.object({
  date: z.string(),
  sleep: z.number(),
  fatigue: z.number(),
  soreness: z.number(),
  stress: z.number(),
  mood: z.number(),
  sleepHours: z.number(),
  painArea: z.string().nullable(),
  comment: z.string().nullable(),
  total: z.number(),
  updatedAt: z.string(),
  syncedLate: z.boolean(),
} satisfies FieldsOf<Entry>);

/** Only what tells that staff have seen a day, so that a new kind of flag changes nothing here. */
const flagSchema = z.object({
  date: z.string(),
  kind: z.string(),
  acknowledgedAt: z.string().nullable(),
});

const loadSchema = z.object({
  id: z.string(),
  athleteId: z.string(),
  date: z.string(),
  type: z.string(),
  plannedMinutes: z.number(),
  rpe: z.number().nullable(),
  minutes: z.number(),
  load: z.number(),
  status: z.string(),
  updatedAt: z.string().nullable(),
} satisfies FieldsOf<OwnLoad>);

/** The phone's copy of what the server holds about its athlete. */
const recordsSchema = z.object({
  /** Counts delivered writes, so that a download which one of them overtook can be noticed. */
  revision: z.number(),
  /** Oldest first. */
  entries: z.array(entrySchema),
  flags: z.array(flagSchema),
  loads: z.array(loadSchema),
  /** Survives a break longer than the entries reach back. */
  lastSleepHours: z.number().nullable(),
  /** False until the first download, when an empty history means "not known yet". */
  isDownloaded: z.boolean(),
});
export type Records = z.infer<typeof recordsSchema>;

export const recordsFormat: Format<Records> = {
  version: 1,
  // Refetchable, but migrated all the same: offline, an answered day must not get a blank form.
  migrations: {},
  schema: recordsSchema,
  isRefetchable: true,
};
