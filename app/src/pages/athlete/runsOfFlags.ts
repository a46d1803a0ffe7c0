import type { Flag } from "@athlete-monitor/domain/api/flags";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { isLessAbleToTrain } from "@athlete-monitor/domain/concerns";
import { isSamePart } from "@athlete-monitor/domain/flags/runs";
import { hasPain, painParts } from "@athlete-monitor/domain/pain";
import type { LineFlag } from "../../components/staffCard/flagLines/explainLine";

/** The list of spells tells when these began and ended. */
const KINDS_WITH_SPELLS = ["pain_reported", "illness_reported"];
/** These say much the same on each of their days, where a total or a ratio varies. */
const LASTING_KINDS = [...KINDS_WITH_SPELLS, "wellness_slide"];

export const isLasting = ({ kind }: Flag): boolean => LASTING_KINDS.includes(kind);

/** Each area of a pain has a run of its own. Any other flag is one nameless part. */
const partsOf = (flag: Flag) => (hasPain(flag) ? painParts(flag) : [""]);

const goesOnIn = (flag: Flag | undefined, part: string) =>
  flag?.editedTo === null && partsOf(flag).some((other) => isSamePart(other, part));

/**
 * A lasting flag as the last day of its runs, with their length, or nothing if a later day, the
 * card or a spell tells it all. A day that was edited, or worse than the next, keeps its line.
 * `checkIns` are the dates that have one, oldest first, since a day without one breaks no run.
 */
export const asEndOfRuns = (
  flag: Flag,
  known: { flags: Flag[]; checkIns: CalendarDate[]; onCard: Flag[] },
): LineFlag | null => {
  const { flags, checkIns, onCard } = known;
  const index = checkIns.indexOf(flag.date);
  const flagAfter = (steps: number) =>
    flags.find(({ kind, date }) => kind === flag.kind && date === checkIns[index + steps]);
  const next = flagAfter(1);
  const wasWorse =
    flag.beforeEdit !== undefined ||
    flag.editedTo !== null ||
    isLessAbleToTrain(flag.canTrain, next?.canTrain);
  const hasSpell = KINDS_WITH_SPELLS.includes(flag.kind);
  if (hasSpell && !wasWorse) return null;
  const toldByCard = onCard.filter(({ id }) => id === flag.id).flatMap(partsOf);

  const parts = partsOf(flag)
    .filter((part) => !toldByCard.includes(part) && (wasWorse || !goesOnIn(next, part)))
    .map((name) => {
      let days = 1;
      while (!hasSpell && goesOnIn(flagAfter(-days), name)) days += 1;
      return { name, days };
    });
  if (parts.length === 0) return null;
  const isLeft = (part: string | null) => parts.some(({ name }) => name === part);
  return {
    ...flag,
    painAreas: flag.painAreas.filter(isLeft),
    painWords: isLeft(flag.painWords) ? flag.painWords : null,
    parts,
    days: Math.max(...parts.map(({ days }) => days)),
  };
};
