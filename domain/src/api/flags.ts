import * as z from "zod";
import { FLAG_KINDS, type FlagKind } from "../flags/kinds";
import { openEnum } from "./fields";

/** What explains a flag. Each kind fills the fields that it needs. */
const particularsSchema = z.object({
  /** The total that raised it. */
  total: z.number().nullable(),
  /** The athlete's usual total then, when there was one. */
  usual: z.number().nullable(),
  /** The last area that was named on that day. */
  painArea: z.string().nullable(),
});
export type Particulars = Partial<z.infer<typeof particularsSchema>>;
export const NO_PARTICULARS: Required<Particulars> = { total: null, usual: null, painArea: null };

export const flagSchema = z.object({
  id: z.string(),
  date: z.string(),
  kind: openEnum(FLAG_KINDS),
  /** What raised it: the total, the percent below the mean, the ratio, 1 for pain, 0 for missing. */
  value: z.number(),
  status: openEnum(["open", "acknowledged", "resolved"]),
  /** Kept when the flag resolves. */
  acknowledgedAt: z.string().nullable(),
  ...particularsSchema.shape,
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
export type KnownChip = FlagChip & { kind: FlagKind };

/** `withEarlier` covers the earlier days that the same chip stands for. */
export const acknowledgeBody = z.object({ withEarlier: z.boolean().optional() }).nullish();
