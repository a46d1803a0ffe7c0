import * as z from "zod";

/** Most pressing first. */
export const FLAG_KINDS = [
  "pain_reported",
  "high_acwr",
  "low_wellness",
  "wellness_drop",
  "missing_checkin",
] as const;
export type FlagKind = (typeof FLAG_KINDS)[number];

export const flagSchema = z.object({
  id: z.string(),
  date: z.string(),
  kind: z.enum(FLAG_KINDS),
  /** What raised it: the total, the percent below the mean, the ratio, 1 for pain, 0 for missing. */
  value: z.number(),
  status: z.enum(["open", "acknowledged", "resolved"]),
  /** Kept when the flag resolves. */
  acknowledgedAt: z.string().nullable(),
  /** The total that raised a low_wellness or wellness_drop flag. */
  total: z.number().nullable(),
  /** The athlete's usual total then, for those two kinds, when there was one. */
  usual: z.number().nullable(),
  /** The last area that was named on that day, for pain_reported. */
  painArea: z.string().nullable(),
  /** The day's present total, when a same-day edit changed the total or took back the pain. */
  editedTo: z.number().nullable(),
  syncedLate: z.boolean(),
  /** A missing_checkin whose day has an entry after all. */
  checkedInLate: z.boolean(),
});
export type Flag = z.infer<typeof flagSchema>;

/** A card's newest flag of one kind, standing for `days` of them. */
export const flagChipSchema = flagSchema.extend({ days: z.number() });
export type FlagChip = z.infer<typeof flagChipSchema>;

/** `withEarlier` covers the earlier days that the same chip stands for. */
export const acknowledgeBody = z.object({ withEarlier: z.boolean().optional() }).nullish();
