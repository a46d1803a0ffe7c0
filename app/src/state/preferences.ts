import { LANGUAGES } from "@athlete-monitor/domain/languages";
import { deviceLanguage } from "../device/locale";
import { preferencesFormat, type Preferences } from "../storage/formats/preferences";
import { createStored } from "../storage/stored";
import { storage } from "./store";

export const THEME_NAMES = ["dark", "light"] as const;

/** They belong to the phone, and stay through a sign-out. */
export const preferences = createStored<Preferences>(storage, "preferences", preferencesFormat, {
  theme: "dark",
  language: LANGUAGES.find((language) => deviceLanguage().startsWith(language)) ?? "en",
  serverUrl: "",
  hasDeclinedReminder: false,
  groupId: null,
});

export const changePreferences = (change: Partial<Preferences>): void =>
  preferences.set({ ...preferences.get(), ...change });
