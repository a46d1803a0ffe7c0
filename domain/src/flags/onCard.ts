// What stays on a card. A flag can stay unresolved for years, so each write works out which few
// flags the card needs and stores that in `shownUntil`. Reading a card then reads only those.
import { DAY_MS, type CalendarDate } from "../calendar";
import type { DayOfRun, Run } from "./finding";
import { FLAG_KINDS, isMessage, isMissedCheckIn, type FlagKind } from "./kinds";
import { runKey } from "./runs";
import { asksForMark, oldestFirst, withTracking, type FlagState } from "./state";
import { dayOfRun, isWorseThan, worstDaysWith } from "./worseDays";

/** How long news that nobody marked stays on the card once it is over. */
export const LINGER_MS = 14 * DAY_MS;

/** A card shows this many comments, and this many requests to talk. Older ones wait their turn. */
const MOST_MESSAGES_SHOWN = 3;

/** How long a card says who talked with the athlete, so that colleagues learn of it the next day. */
const TALK_SHOWN_MS = 2 * DAY_MS;

/** The `shownUntil` of a flag that no passing of time takes off the card. */
export const WHILE_IT_STANDS = Number.MAX_SAFE_INTEGER;

/** By kind, the date of the oldest message that a card showed, where older ones were waiting. */
export type OldestShown = Partial<Record<FlagKind, CalendarDate>>;

const isCurrent = ({ resolvedAt }: FlagState, now: number) =>
  resolvedAt === null || resolvedAt + LINGER_MS > now;

/** Whether a mark on today's card covers a flag: the card showed it, or a later day of its run. */
export const isCoveredByCard = (flag: FlagState, now: number, oldestShown: OldestShown = {}) =>
  isCurrent(flag, now) && flag.date >= (oldestShown[flag.kind] ?? "");

/** By the key of each run, its last flag. `flags` are oldest first. */
const lastDaysOf = (flags: readonly FlagState[]) =>
  new Map(flags.flatMap((flag) => flag.tracking.runs.map((run) => [runKey(flag.kind, run), flag])));

/**
 * The days that staff have not been shown in full, although a mark may cover one of their flags:
 * those with a message that is still unmarked, with news whose time on the card ran out, or that
 * were worse than their run's last day and went unnamed.
 */
export const datesNotShown = (flags: readonly FlagState[], now: number): CalendarDate[] => {
  const lastDayOf = lastDaysOf([...flags].sort(oldestFirst));
  const isHidden = (flag: FlagState, run: Run) => {
    const key = runKey(flag.kind, run);
    const last = lastDayOf.get(key) ?? flag;
    const lastRun = last.tracking.runs.find((other) => runKey(flag.kind, other) === key) ?? run;
    const isNamed = last === flag || lastRun.worstDays?.some(({ date }) => date === flag.date);
    return (
      (last.shownUntil ?? Infinity) <= now ||
      (!isNamed && isWorseThan(dayOfRun(flag, run), dayOfRun(last, lastRun)))
    );
  };
  const isNotShown = (flag: FlagState) =>
    isMessage(flag.kind)
      ? flag.resolvedAt === null && flag.acknowledgedAt === null
      : flag.tracking.runs.some((run) => isHidden(flag, run));
  return flags.filter(isNotShown).map(({ date }) => date);
};

/** Of requests to talk that are oldest first, the one that stands for the last talk. */
export const lastTalkedAbout = <Flag extends Pick<FlagState, "tracking" | "resolvedAt">>(
  flags: readonly Flag[],
): Flag | undefined =>
  flags
    .filter(({ tracking }) => tracking.isTalkedAbout)
    .sort((a, b) => Number(a.resolvedAt) - Number(b.resolvedAt))
    .at(-1);

/** A request to talk stays after its mark, in whatever room the unmarked ones leave. */
const placeMessages = (flags: FlagState[]): FlagState[] => {
  const open = flags.filter(({ resolvedAt }) => resolvedAt === null);
  const unmarked = open.filter(({ acknowledgedAt }) => acknowledgedAt === null);
  const ongoing = open.filter(({ acknowledgedAt }) => acknowledgedAt !== null);
  const shown = [...ongoing, ...unmarked].slice(-MOST_MESSAGES_SHOWN);
  const talked = lastTalkedAbout(flags);
  const talkShownUntil = (flag: FlagState) =>
    flag === talked ? Number(flag.resolvedAt) + TALK_SHOWN_MS : null;
  // Older ones may have been left out of `flags`. The one that was last shown has their count.
  const leftOut = flags.reduce((sum, { tracking }) => sum + (tracking.earlierCount ?? 0), 0);
  const waiting = leftOut + unmarked.filter((flag) => !shown.includes(flag)).length;
  return flags.map((flag) => ({
    ...withTracking(flag, { earlierCount: flag === shown[0] && waiting > 0 ? waiting : undefined }),
    shownUntil: shown.includes(flag) ? WHILE_IT_STANDS : talkShownUntil(flag),
  }));
};

/** The last day of a run stands for it. It is shown while the run goes on, or lingers as news. */
const placeRuns = (flags: FlagState[], now: number): FlagState[] => {
  // A late save can bring news to a run whose later days have left the card.
  const hasLeft = (flag: FlagState) =>
    flag.resolvedAt !== null && (flag.acknowledgedAt !== null || !isCurrent(flag, now));
  const lastDayOf = lastDaysOf(flags.filter((flag) => !hasLeft(flag)));
  /** By the key of each run that has news, its worst unmarked days so far. */
  const withNews = new Map<string, DayOfRun[]>();
  return flags.map((flag) => {
    const { kind, tracking, resolvedAt } = flag;
    const isNews = asksForMark(flag) && isCurrent(flag, now);
    const endingHere: string[] = [];
    const runs = tracking.runs.map((run): Run => {
      const key = runKey(kind, run);
      const hasEarlierNews = run.hasEarlierNews ?? withNews.has(key);
      const worstDays = run.worstDays ?? withNews.get(key) ?? [];
      if (hasEarlierNews || isNews) {
        const isUnmarked = flag.acknowledgedAt === null;
        withNews.set(key, isUnmarked ? worstDaysWith(worstDays, dayOfRun(flag, run)) : worstDays);
      }
      if (lastDayOf.get(key) === flag) endingHere.push(key);
      return hasEarlierNews
        ? { ...run, hasEarlierNews, ...(worstDays.length > 0 && { worstDays }) }
        : run;
    });

    const stands = resolvedAt === null && flag === flags.at(-1);
    // One that has left keeps the time at which its run ended, in case its mark is undone.
    const hasEnded = hasLeft(flag) || (!stands && endingHere.length > 0);
    const runEndedAt = hasEnded
      ? (tracking.runEndedAt ?? (resolvedAt === null ? now : undefined))
      : undefined;
    const lingers = endingHere.some((key) => withNews.has(key));
    const lingersUntil = lingers ? (runEndedAt ?? resolvedAt ?? now) + LINGER_MS : null;
    return {
      ...withTracking(flag, { runs, runEndedAt }),
      shownUntil: stands ? WHILE_IT_STANDS : lingersUntil,
    };
  });
};

/**
 * Gives each of an athlete's flags its `shownUntil`. Older flags may be left out, because the newer
 * ones carry a summary of them. Missed check-ins are counted when a card is read, and need no place.
 */
export const placeOnCard = (flags: readonly FlagState[], now: number): FlagState[] =>
  FLAG_KINDS.flatMap((kind) => {
    const ofKind = flags.filter((flag) => flag.kind === kind);
    if (ofKind.length === 0 || isMissedCheckIn(kind)) return ofKind;
    ofKind.sort(oldestFirst);
    return isMessage(kind) ? placeMessages(ofKind) : placeRuns(ofKind, now);
  });

/** Before placing flags among which is every unresolved one, so that they are counted afresh. */
export const withoutEarlierCount = (flag: FlagState): FlagState =>
  withTracking(flag, { earlierCount: undefined });

/** Before placing flags whose marks have changed. Every flag that is still current must be there. */
export const withoutEarlierNews = (flag: FlagState): FlagState =>
  withTracking(flag, {
    runs: flag.tracking.runs.map(({ hasEarlierNews, worstDays, ...run }) => run),
  });
