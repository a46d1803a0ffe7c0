import { allParticulars, type Flag, type FlagChip } from "@athlete-monitor/domain/api/flags";
import type { Entry } from "@athlete-monitor/domain/api/wellness";
import { CAN_TRAIN } from "@athlete-monitor/domain/concerns";
import { saidOnlyIn } from "@athlete-monitor/domain/flags/edits";
import type { Said } from "@athlete-monitor/domain/flags/finding";
import { ruleOf } from "@athlete-monitor/domain/flags/kinds";
import type { WorseDay } from "@athlete-monitor/domain/flags/worseDays";
import type { Language } from "@athlete-monitor/domain/languages";
import { areaName, asPicked, hasPain, painKey } from "@athlete-monitor/domain/pain";
import { PAIN_CHANGES } from "@athlete-monitor/domain/painChanges";
import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import type { TFunction } from "i18next";
import type { Formats } from "../../../locales/useFormats";
import { wordFor } from "../../../locales/wordFor";
import { describeLoadChange } from "../risk/describeLoadChange";

/** A card's chip, or one day's flag, which knows nothing of its run. */
export type LineFlag = Flag &
  Partial<Pick<FlagChip, "days" | "parts" | "isNew" | "earlierCount" | "worseDays">>;

interface Wording {
  t: TFunction;
  formats: Formats;
  language: Language;
  /** The check-in whose figures stand beside the lines, and so are not said again. */
  beside?: Entry | null;
}

type Part = FlagChip["parts"][number];

const ANSWERS = [...WELLNESS_ITEMS, "sleepHours"] as const;

type Words = string | false | null;

const joined = (separator: string, words: Words[]) => words.filter(Boolean).join(separator);

const dayCount = (t: TFunction, days = 1) => days > 1 && t("flags.days", { days });

const besideUsual = (t: TFunction, figure: string, usual: number | null) =>
  usual === null ? figure : t("flags.usually", { figure, usual });

/** "Left knee, 4 days: same, better, worse" */
const withCourse = (t: TFunction, words: string, part: Part | undefined) => {
  const { days, changes = [], backAfterDays } = part ?? {};
  const back = backAfterDays ? ` (${t("flags.back", { count: backAfterDays })})` : "";
  const course = changes
    .map((change) => wordFor(PAIN_CHANGES, change, (known) => t(`flags.changes.${known}`)))
    .join(", ");
  return joined(": ", [joined(", ", [words + back, dayCount(t, days)]), course]);
};

/** Each area of pain and each low answer, with its own run. */
const partsOf = (
  { t, formats, language, beside }: Wording,
  flag: Said & Partial<Pick<LineFlag, "parts" | "date">>,
): string[] => {
  const runOf = (part: string) => flag.parts?.find(({ name }) => painKey(name) === painKey(part));
  const withDays = (part: string, words: string) => withCourse(t, words, runOf(part));
  const shown: Record<string, unknown> = beside && beside.date === flag.date ? beside : {};
  const { painAreas, painWords } = asPicked(flag);
  return [
    ...painAreas.map((area) => withDays(area, areaName(area, language))),
    ...(painWords === null ? [] : [withDays(painWords, `“${painWords}”`)]),
    ...flag.lowAnswers.flatMap(({ item, score, usual }) => {
      const name = wordFor(ANSWERS, item, (known) => t(`flags.answers.${known}`));
      if (shown[item] === score) return (runOf(item)?.days ?? 1) > 1 ? withDays(item, name) : [];
      const figure =
        item === "sleepHours"
          ? t("flags.slept", { hours: formats.number(score) })
          : `${name} ${score}`;
      return withDays(item, besideUsual(t, figure, usual));
    }),
  ];
};

const abilityOf = (t: TFunction, canTrain: string | null): Words =>
  canTrain !== null && wordFor(CAN_TRAIN, canTrain, (known) => t(`flags.canTrain.${known}`));

const beforeEditOf = (wording: Wording, said: Said | undefined): Words =>
  said !== undefined &&
  wording.t("flags.beforeEdit", {
    said: joined(", ", [...partsOf(wording, said), abilityOf(wording.t, said.canTrain)]),
  });

/** What made an earlier day worse, such as "Cannot train, 14 / 25". */
export const explainWorseDay = (wording: Wording, day: WorseDay): string => {
  const { canTrain, total, lowAnswers, beforeEdit } = day;
  const answers = partsOf(wording, allParticulars({ lowAnswers }));
  const figures = joined(", ", [
    abilityOf(wording.t, canTrain),
    total !== null && wording.t("flags.total", { total }),
  ]);
  return joined(". ", [figures, ...answers, beforeEditOf(wording, beforeEdit)]);
};

const causeOf = (wording: Wording, flag: LineFlag): string => {
  const { t, beside } = wording;
  const { kind, value, total, usual, comment, days, earlierCount = 0 } = flag;
  const parts = partsOf(wording, flag);
  if (parts.length > 0 || flag.lowAnswers.length > 0) return parts.join(". ");
  if (kind === "wellness_slide") return besideUsual(t, t("flags.slide", { days: value }), usual);
  const isBeside = beside?.date === flag.date && beside.total === total;
  if (flag.checkedInLate) return t("flags.checkedInLate");
  return joined(", ", [
    ruleOf(kind)?.raisedBy === "ratio" && describeLoadChange(t, value),
    total !== null && !isBeside && besideUsual(t, String(total), usual),
    comment !== null && `“${comment}”`,
    dayCount(t, days),
    earlierCount > 0 && t("flags.earlier", { count: earlierCount }),
  ]);
};

const editOf = (t: TFunction, flag: LineFlag): Words => {
  if (flag.editedTo === null) return null;
  if (flag.total !== null) return t("flags.edited", { total: flag.editedTo });
  return t(hasPain(flag) ? "flags.painTakenBack" : "flags.takenBack");
};

/**
 * Why a line stands, such as "11, usually 20. Soreness 1, usually 4". It leaves out the figures
 * that stand beside it, and what the lines `above` have said of the same day.
 */
export const explainLine = (wording: Wording, line: LineFlag[], above: LineFlag[]): string => {
  const { t } = wording;
  const sameDay = above.filter(({ date }) => date === line[0]?.date);
  const withTotal = line.find(({ total }) => total !== null);
  const causes = line
    .filter((flag) => flag.total === null || flag === withTotal)
    .map((flag) => joined(", ", [causeOf(wording, flag), editOf(t, flag)]));

  const canTrain = line.find((flag) => flag.canTrain !== null)?.canTrain ?? null;
  const ability = !sameDay.some((flag) => flag.canTrain === canTrain) && abilityOf(t, canTrain);
  const editsOf = (flags: LineFlag[]) => flags.flatMap(({ beforeEdit }) => beforeEdit ?? []);
  const beforeEdit = beforeEditOf(wording, saidOnlyIn(editsOf(line), editsOf(sameDay)));
  const isLate = (flags: LineFlag[]) => flags.some(({ syncedLate }) => syncedLate);
  const late = isLate(line) && !isLate(sameDay) && t("flags.syncedLate");
  return joined(", ", [joined(". ", [...causes, ability, beforeEdit]), late]);
};
