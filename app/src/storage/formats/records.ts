import type { OwnLoad } from "@athlete-monitor/domain/api/sessions";
import type { Entry, Reply } from "@athlete-monitor/domain/api/wellness";
import type { StatusPeriod } from "@athlete-monitor/domain/statuses";
import * as z from "zod";
import type { FieldsOf, Format } from "../format";
import { storedAnswerFields, answersFromVersion1 } from "./answers";
import { loadSchema, ownSessionSchema, sessionFacts, sessionSchema } from "./sessions";

const replySchema = z.object({
  text: z.string(),
  authorName: z.string().nullable(),
  at: z.string(),
} satisfies FieldsOf<Reply>);

export const statusSchema = z.object({
  status: z.string(),
  from: z.string(),
  until: z.string().nullable(),
  note: z.string().nullable(),
} satisfies FieldsOf<StatusPeriod>);

const entrySchema = z.object({
  ...storedAnswerFields,
  date: z.string(),
  painArea: z.string().nullable(),
  total: z.number(),
  updatedAt: z.string(),
  talked: z.object({ at: z.string(), byName: z.string().nullable() }).optional(),
  slide: z.object({ lowDays: z.number(), usual: z.number() }).optional(),
  mergedFrom: z.array(z.string()).optional(),
  syncedLate: z.boolean(),
  seen: z.boolean(),
  reply: replySchema.nullable(),
  isImported: z.boolean().optional(),
} satisfies FieldsOf<Entry>);

const ownLoadSchema = z.object({
  ...loadSchema.shape,
  ...sessionFacts,
} satisfies FieldsOf<OwnLoad>);

const loadFromVersion1 = z.looseObject({}).transform((load) => ({
  ...load,
  startTime: null,
  isByStaff: false,
  isDisputed: false,
  overruled: null,
}));

/** The phone's copy of what the server holds about its user. */
const recordsSchema = z.object({
  /** Counts delivered writes, so that a download which one of them overtook can be noticed. */
  revision: z.number(),
  /** Oldest first. */
  entries: z.array(entrySchema),
  loads: z.array(ownLoadSchema),
  /** Newest date first. */
  ownSessions: z.array(ownSessionSchema),
  /** For staff: what the server has said since the team's copy was downloaded. A null session has gone. */
  heardSessions: z.array(
    z.object({ revision: z.number(), id: z.string(), session: sessionSchema.nullable() }),
  ),
  heardLoads: z.array(z.object({ revision: z.number(), load: loadSchema })),
  statuses: z.array(statusSchema),
  /** The day from which their check-ins count. Null until a download has told. */
  since: z.string().nullable(),
  /** Only this device knows these: the check-in's date, the reply's `at`, and the day of reading. */
  readReplies: z.array(z.object({ date: z.string(), at: z.string(), readOn: z.string() })),
  /** The versions of overruled ratings whose notice has been dismissed. */
  overruledRead: z.array(z.string()),
  /** False until the first download, when an empty history means "not known yet". */
  isDownloaded: z.boolean(),
});
export type Records = z.infer<typeof recordsSchema>;

export const recordsFormat: Format<Records> = {
  version: 4,
  // Refetchable, but migrated all the same: offline, an answered day must not get a blank form.
  migrations: {
    1: z
      .looseObject({
        // Version 1 went by clocks to say what staff had seen, so that waits for the next download.
        entries: z.array(
          answersFromVersion1.transform((entry) => ({ ...entry, seen: false, reply: null })),
        ),
        loads: z.array(loadFromVersion1),
      })
      .transform((records) => ({
        ...records,
        statuses: [],
        since: null,
        readReplies: [],
        overruledRead: [],
      })),
    // Version 3 only adds fields that an entry may lack.
    2: z.unknown(),
    3: z
      .looseObject({})
      .transform((records) => ({ ...records, ownSessions: [], heardSessions: [], heardLoads: [] })),
  },
  schema: recordsSchema,
  isRefetchable: true,
};
