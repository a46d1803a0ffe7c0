import { LANGUAGES } from "@athlete-monitor/domain/languages";
import * as z from "zod";
import { deviceLanguage } from "../device/locale";
import { createStored } from "../storage/stored";
import { storage } from "./store";

export const THEME_NAMES = ["dark", "light"] as const;

const preferencesSchema = z.object({
  theme: z.enum(THEME_NAMES),
  language: z.enum(LANGUAGES),
  /** The address last signed in to, offered on Sign-in. */
  serverUrl: z.string(),
  hasDeclinedReminder: z.boolean(),
});
type Preferences = z.infer<typeof preferencesSchema>;

/** They belong to the phone, and stay through a sign-out. */
export const preferences = createStored<Preferences>(storage, "preferences", preferencesSchema, {
  theme: "dark",
  language: LANGUAGES.find((language) => deviceLanguage().startsWith(language)) ?? "en",
  serverUrl: "",
  hasDeclinedReminder: false,
});

export const changePreferences = (change: Partial<Preferences>): void =>
  preferences.set({ ...preferences.get(), ...change });
