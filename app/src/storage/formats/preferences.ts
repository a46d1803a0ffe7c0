import * as z from "zod";
import type { Format } from "../format";

const preferencesSchema = z.object({
  theme: z.enum(["dark", "light"]),
  language: z.enum(["en", "pt"]),
  /** The address last signed in to, offered on Sign-in. */
  serverUrl: z.string(),
  hasDeclinedReminder: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesFormat: Format<Preferences> = {
  version: 1,
  migrations: {},
  schema: preferencesSchema,
  isRefetchable: false,
};
