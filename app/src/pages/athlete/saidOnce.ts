import { isAnswered } from "@athlete-monitor/domain/answered";
import { allParticulars, type Flag, type FlagChip } from "@athlete-monitor/domain/api/flags";
import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import type { Entry } from "@athlete-monitor/domain/api/wellness";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { NO_CONCERNS, type StoredAnswers } from "@athlete-monitor/domain/concerns";
import { isMissedCheckIn, ruleOf, type FlagKind } from "@athlete-monitor/domain/flags/kinds";
import type { LineFlag } from "../../components/staffCard/flagLines/explainLine";
import { asEndOfRuns, isLasting } from "./runsOfFlags";

/** Today's answers without those that the card's lines tell. Marking takes some lines away. */
export const answersBesideFlags = (entry: Entry, onCard: readonly Flag[]): StoredAnswers => {
  const isTold = (kind: FlagKind) =>
    onCard.some((flag) => flag.kind === kind && flag.date === entry.date);
  const { painAreas, painWords, ill, canTrain, wantsToTalk, comment } = NO_CONCERNS;
  return {
    ...entry,
    ...(isTold("pain_reported") && { painAreas, painWords, canTrain }),
    ...(isTold("illness_reported") && { ill, canTrain }),
    ...(isTold("wants_to_talk") && { wantsToTalk }),
    ...(isTold("comment_left") && { comment }),
  };
};

/** A card can tell just part of a flag: the mood that nobody marked, and not that day's sleep. */
const tellsAllOf = (chip: Flag, flag: Flag) =>
  chip.id === flag.id && chip.lowAnswers.length === flag.lowAnswers.length;

/** "No check-in, 3 days" leaves nothing to say of those days, where pain or a ratio can vary. */
const countsAbsence = (chip: FlagChip, flag: Flag, flags: Flag[]) => {
  if (!isMissedCheckIn(chip.kind) || !isMissedCheckIn(flag.kind)) return false;
  // By its flags and not by the calendar, since a run passes over free days.
  const run = flags.filter(
    ({ kind, date, checkedInLate }) =>
      isMissedCheckIn(kind) && !checkedInLate && date >= flag.date && date <= chip.date,
  );
  return run.includes(flag) && run.length <= chip.days;
};

/** A comment that was stored before comments raised flags is listed as though it had one. */
const commentLine = ({ date, comment, syncedLate }: Entry): Flag => ({
  ...allParticulars({ comment }),
  id: `comment ${date}`,
  date,
  kind: "comment_left",
  value: 1,
  status: "open",
  acknowledgedAt: null,
  painArea: null,
  editedTo: null,
  syncedLate,
  checkedInLate: false,
});

const rankOfKind = ({ kind }: Flag) => ruleOf(kind)?.rank ?? Number.MAX_SAFE_INTEGER;

/** Those of `dates` that have a reply, a talk or a flag which the card does not tell. */
export const flagsByDay = (
  dates: readonly CalendarDate[],
  { flags, entries, card }: { flags: Flag[]; entries: Entry[]; card: AthleteCard | null },
) => {
  const onCard = card?.flags ?? [];
  const checkIns = entries.filter(isAnswered).map(({ date }) => date);
  const untoldOf = (flag: Flag): LineFlag | null => {
    if (isLasting(flag)) return asEndOfRuns(flag, { flags, checkIns, onCard });
    const isTold = onCard.some(
      (chip) => tellsAllOf(chip, flag) || countsAbsence(chip, flag, flags),
    );
    return isTold ? null : flag;
  };
  return dates.flatMap((date) => {
    const raised = flags.filter((flag) => flag.date === date);
    const entry = entries.find((one) => one.date === date);
    if (entry?.comment && !raised.some(({ kind }) => kind === "comment_left")) {
      raised.push(commentLine(entry));
    }
    const untold = raised
      .flatMap((flag) => untoldOf(flag) ?? [])
      .sort((a, b) => rankOfKind(a) - rankOfKind(b));
    const reply = entry?.reply ?? null;
    const talked = entry?.talked && entry.talked.at !== card?.talked?.at ? entry.talked : null;
    return untold.length > 0 || reply || talked ? { date, flags: untold, reply, talked } : [];
  });
};
