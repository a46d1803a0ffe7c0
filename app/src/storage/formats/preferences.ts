import * as z from "zod";
import type { Format } from "../format";

const version1 = z.object({
  theme: z.enum(["dark", "light"]),
  language: z.enum(["en", "pt"]),
  /** The address last signed in to, offered on Sign-in. */
  serverUrl: z.string(),
  hasDeclinedReminder: z.boolean(),
});

const preferencesSchema = version1.extend({
  /** The group that the Dashboard was last narrowed to. */
  groupId: z.string().nullable(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesFormat: Format<Preferences> = {
  version: 2,
  migrations: { 1: version1.transform((old) => ({ ...old, groupId: null })) },
  schema: preferencesSchema,
  isRefetchable: false,
};
