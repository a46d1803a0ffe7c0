import type { TFunction } from "i18next";

const PAIRED = [
  "knee",
  "ankle",
  "foot",
  "calf",
  "hamstring",
  "thigh",
  "groin",
  "hip",
  "shoulder",
] as const;
const SINGLE = ["back", "neck", "head"] as const;

export const SIDES = ["left", "right"] as const;

interface PainArea {
  name: string;
  sides?: Record<(typeof SIDES)[number], string>;
}

/** The areas on offer. Each is stored as its words, exactly as if the athlete had typed them. */
export const painAreas = (t: TFunction): PainArea[] => [
  ...PAIRED.map((area) => ({
    name: t(`pain.paired.${area}.name`),
    sides: { left: t(`pain.paired.${area}.left`), right: t(`pain.paired.${area}.right`) },
  })),
  ...SINGLE.map((area) => ({ name: t(`pain.single.${area}`) })),
];

export const findPainArea = (t: TFunction, text: string): PainArea | undefined =>
  painAreas(t).find(({ name, sides }) => [name, sides?.left, sides?.right].includes(text));
