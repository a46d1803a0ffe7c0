import * as z from "zod";
import type { Particulars } from "../flags/finding";
import { FLAG_KINDS, type FlagKind } from "../flags/kinds";
import { PAIN_CHANGES } from "../painChanges";
import { TEXT_LIMITS, instantField, openEnum, optionalText, requiredText } from "./fields";

const particularsSchema = z.object({
  total: z.number().nullable().default(null),
  usual: z.number().nullable().default(null),
  lowAnswers: z
    .array(z.object({ item: z.string(), score: z.number(), usual: z.number().nullable() }))
    .default([]),
  painAreas: z.array(z.string()).default([]),
  painWords: z.string().nullable().default(null),
  canTrain: z.string().nullable().default(null),
  comment: z.string().nullable().default(null),
}) satisfies z.ZodType<Particulars>;

/** Fills in the particulars that a flag lacks. Spreading would take several times as long. */
export const allParticulars = (given: Partial<Particulars>): Particulars => ({
  total: given.total ?? null,
  usual: given.usual ?? null,
  lowAnswers: given.lowAnswers ?? [],
  painAreas: given.painAreas ?? [],
  painWords: given.painWords ?? null,
  canTrain: given.canTrain ?? null,
  comment: given.comment ?? null,
});

const saidSchema = particularsSchema.pick({
  painAreas: true,
  painWords: true,
  canTrain: true,
  lowAnswers: true,
});

export const flagSchema = z.object({
  id: z.string(),
  date: z.string(),
  kind: openEnum(FLAG_KINDS),
  /** What raised it: the total, the percent below the mean, the ratio, the number of low answers or low days, 0 for missing, else 1. */
  value: z.number(),
  status: openEnum(["open", "acknowledged", "resolved"]),
  /** Kept when the flag resolves. */
  acknowledgedAt: z.string().nullable().default(null),
  ...particularsSchema.shape,
  /** The pain as English text. */
  painArea: z.string().nullable().default(null),
  /** The day's present total, when a same-day edit changed the total or took back the cause. */
  editedTo: z.number().nullable().default(null),
  /** What an earlier save of the day said, and the flag no longer does. */
  beforeEdit: saidSchema.optional(),
  syncedLate: z.boolean().default(false),
  /** A missing_checkin whose day has an entry after all. */
  checkedInLate: z.boolean().default(false),
});
export type Flag = z.infer<typeof flagSchema>;

const partSchema = z.object({
  name: z.string(),
  days: z.number(),
  /** The last few answers on how this pain has changed, oldest first. Left out if there are none. */
  changes: z.array(openEnum(PAIN_CHANGES)).optional(),
  /** If this pain came back within 28 days of going: how many days after it had gone. */
  backAfterDays: z.number().optional(),
});

/** The newest flag of an unbroken run of one thing, standing for the whole run. */
export const flagChipSchema = flagSchema.extend({
  days: z.number(),
  /** For pain and low answers: each area, the athlete's words or each item, with its own run's days. */
  parts: z.array(partSchema).default([]),
  /** It has something that nobody on the staff has marked. */
  isNew: z.boolean().default(false),
  /**
   * On the oldest comment or request to talk of a card: how many older ones nobody has marked.
   * Marking the card leaves those unmarked, and the next of them are then shown.
   */
  earlierCount: z.number().optional(),
  /** Unmarked earlier days of the run that were worse than this one: at most three for each part. */
  worseDays: z
    .array(
      particularsSchema
        .pick({ total: true, canTrain: true, lowAnswers: true })
        .extend({ date: z.string(), beforeEdit: saidSchema.optional() }),
    )
    .optional(),
});
export type FlagChip = z.infer<typeof flagChipSchema>;
export type KnownChip = FlagChip & { kind: FlagKind };

/** `withEarlier` also covers the earlier flags of the same kind. */
export const acknowledgeBody = z.object({ withEarlier: z.boolean().optional() }).nullish();

export const markBody = z.object({
  version: z.string().max(120),
  /** For the check-in that the card's `lastCheckIn` names. */
  reply: optionalText(TEXT_LIMITS.reply),
  /** The `at` of the reply that the form showed, or null. If there is another now, the answer is 409. */
  basedOn: instantField.nullish(),
});
export const replyForm = z.object({ reply: requiredText(TEXT_LIMITS.reply) });
export type MarkBody = z.infer<typeof markBody>;
/** The caller's own, newest first. */
export const recentRepliesAnswer = z.object({ replies: z.array(z.string()) });
/** `markedAt` is the `at` of the card's mark, so that no later one is undone. */
export const undoMarkBody = z.object({ markedAt: instantField });

export const talkedBody = markBody.pick({ version: true });
/** `talkedAt` is the `at` of the card's `talked`, so that no later talk is undone. */
export const undoTalkedBody = z.object({ talkedAt: instantField });
