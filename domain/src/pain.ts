import type { Language } from "./languages";
import { PAIN_WORDS } from "./painWords";

// prettier-ignore
export const PAIRED_AREAS = [
  "knee", "ankle", "foot", "calf", "hamstring", "thigh", "groin", "hip", "shoulder",
  "shin", "heel", "arm", "elbow", "wrist", "hand",
] as const;
export const SINGLE_AREAS = ["back", "neck", "head", "chest"] as const;
export const SIDES = ["left", "right"] as const;

/** A paired area may be named without its side. */
export const PAIN_AREAS = [
  ...PAIRED_AREAS.flatMap((area) => [area, ...SIDES.map((side) => `${area}_${side}` as const)]),
  ...SINGLE_AREAS,
];
type PairedArea = (typeof PAIRED_AREAS)[number];
export type PainArea =
  PairedArea | `${PairedArea}_${(typeof SIDES)[number]}` | (typeof SINGLE_AREAS)[number];

export interface Pain {
  /** Picked areas. An app may be sent a newer server's. */
  painAreas: string[];
  /** The athlete's own words. */
  painWords: string | null;
}

export const hasPain = ({ painAreas, painWords }: Pain): boolean =>
  painAreas.length > 0 || painWords !== null;

const plain = (text: string) => text.normalize().trim().replace(/\s+/g, " ").toLowerCase();

const AREA_NAMED = new Map(
  Object.values(PAIN_WORDS).flatMap((words) =>
    PAIN_AREAS.map((area) => [plain(words[area]), area]),
  ),
);

/** The same for the same pain, whether it was picked or typed, and in either language. */
export const painKey = (areaOrWords: string): string => {
  if (Object.hasOwn(PAIN_WORDS.en, areaOrWords)) return areaOrWords;
  const words = plain(areaOrWords);
  return AREA_NAMED.get(words) ?? words;
};

/** Each picked area, and the athlete's words as one more. */
export const painParts = ({ painAreas, painWords }: Pain): string[] =>
  painWords === null ? painAreas : [...painAreas, painWords];

/** Words that are just an area's name become that area, so that each reader gets their language. */
export const asPicked = ({ painAreas, painWords }: Pain): Pain => {
  const area = painWords === null ? undefined : AREA_NAMED.get(plain(painWords));
  return area
    ? { painAreas: [...new Set([...painAreas, area])], painWords: null }
    : { painAreas, painWords };
};

/** "Left knee". An area from a newer server is spelled out. */
export const areaName = (area: string, language: Language): string =>
  Object.hasOwn(PAIN_WORDS[language], area)
    ? PAIN_WORDS[language][area as PainArea]
    : area.replaceAll("_", " ");

/** "Left knee, Head; since the match", or null without pain. */
export const painText = ({ painAreas, painWords }: Pain, language: Language): string | null => {
  if (painAreas.length === 0) return painWords || null;
  const areas = painAreas.map((area) => areaName(area, language)).join(", ");
  return painWords ? `${areas}; ${painWords}` : areas;
};

/** Also "headache" or "dor no peito" in the athlete's own words. "Peito do pé" is the instep. */
export const isOfHeadOrChest = (areaOrWords: string): boolean =>
  /\bhead|cabe[cç]a|\bchest|t[oó]rax|\bpeito\b(?! do p[eé])/.test(painKey(areaOrWords));
