import type { Language } from "../languages";
import { SLIDE_WEEK_DAYS } from "../slide";
import type { FlagKind } from "./kinds";

/** What a summary may say of a flag. `day` is its date in words. */
export interface Mention {
  day: string;
  days: number;
  value: number;
  total: number | null;
  /** The low answers in words, such as "mood 1". */
  answers: string;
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
  en: ({ total, day }: Pick<Mention, "total" | "day">) => `wellness ${total} of 25 on ${day}`,
  pt: ({ total, day }: Pick<Mention, "total" | "day">) => `bem-estar ${total} de 25 em ${day}`,
};

/** What the server writes about each kind. The screens' words are in the app's locales. */
export const FLAG_WORDS: Record<FlagKind, FlagWords> = {
  wants_to_talk: {
    code: "talk",
    meaning: "asked to talk",
    name: { en: "wants to talk", pt: "quer conversar" },
    phrase: {
      en: ({ day }) => `asked to talk on ${day}`,
      pt: ({ day }) => `pediu para conversar em ${day}`,
    },
  },
  illness_reported: {
    code: "ill",
    meaning: "feels ill",
    name: { en: "illness", pt: "doença" },
    phrase: {
      en: ({ day, days }) =>
        days > 1 ? `felt ill on ${days} days, last on ${day}` : `felt ill on ${day}`,
      pt: ({ day, days }) =>
        days > 1 ? `doente em ${days} dias, a última vez em ${day}` : `doente em ${day}`,
    },
  },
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
  low_answer: {
    code: "item",
    meaning: "one very low answer",
    name: { en: "low answer", pt: "resposta baixa" },
    phrase: {
      en: ({ answers, day }) => `${answers} on ${day}`,
      pt: ({ answers, day }) => `${answers} em ${day}`,
    },
  },
  wellness_slide: {
    code: "slide",
    meaning: "most of a week low",
    name: { en: "wellness slide", pt: "declínio no bem-estar" },
    phrase: {
      en: ({ value, day }) => `wellness low on ${value} of the ${SLIDE_WEEK_DAYS} days to ${day}`,
      pt: ({ value, day }) => `bem-estar baixo em ${value} dos ${SLIDE_WEEK_DAYS} dias até ${day}`,
    },
  },
  comment_left: {
    code: "note",
    meaning: "left a comment",
    name: { en: "comment", pt: "comentário" },
    phrase: {
      en: ({ day }) => `left a comment on ${day}`,
      pt: ({ day }) => `deixou um comentário em ${day}`,
    },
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
