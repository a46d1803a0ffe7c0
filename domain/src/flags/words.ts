import type { Language } from "../languages";
import type { FlagKind } from "./kinds";

/** What a summary may say of a flag. `day` is its date in words. */
export interface Mention {
  day: string;
  days: number;
  total: number | null;
}

interface FlagWords {
  /** In the model's table. Short, because a row can hold every kind. */
  code: string;
  /** Tells the model what the code means. */
  meaning: string;
  /** In the export. */
  name: Record<Language, string>;
  /** In a summary written by rules. */
  phrase: Record<Language, (mention: Mention) => string>;
}

export const WELLNESS_PHRASE = {
  en: ({ total, day }: Omit<Mention, "days">) => `wellness ${total} of 25 on ${day}`,
  pt: ({ total, day }: Omit<Mention, "days">) => `bem-estar ${total} de 25 em ${day}`,
};

/** What the server writes about each kind. The screens' words are in the app's locales. */
export const FLAG_WORDS: Record<FlagKind, FlagWords> = {
  pain_reported: {
    code: "pain",
    meaning: "reported",
    name: { en: "pain", pt: "dor" },
    phrase: {
      en: ({ day, days }) =>
        days > 1 ? `pain reported on ${days} days, last on ${day}` : `pain reported on ${day}`,
      pt: ({ day, days }) =>
        days > 1
          ? `dor relatada em ${days} dias, a última vez em ${day}`
          : `dor relatada em ${day}`,
    },
  },
  high_acwr: {
    code: "load",
    meaning: "change over 50",
    name: { en: "high load", pt: "carga alta" },
    phrase: { en: ({ day }) => `high load on ${day}`, pt: ({ day }) => `carga alta em ${day}` },
  },
  low_wellness: {
    code: "low",
    meaning: "wellness 12 or less",
    name: { en: "low wellness", pt: "bem-estar baixo" },
    phrase: WELLNESS_PHRASE,
  },
  wellness_drop: {
    code: "drop",
    meaning: "wellness 20% under usual",
    name: { en: "wellness drop", pt: "queda no bem-estar" },
    phrase: WELLNESS_PHRASE,
  },
  missing_checkin: {
    code: "absent",
    meaning: "no check-in",
    name: { en: "missing check-in", pt: "sem check-in" },
    phrase: {
      en: ({ day, days }) => (days > 1 ? `no check-in for ${days} days` : `no check-in on ${day}`),
      pt: ({ day, days }) => (days > 1 ? `sem check-in há ${days} dias` : `sem check-in em ${day}`),
    },
  },
};
