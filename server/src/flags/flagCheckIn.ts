import { isAnswered } from "@athlete-monitor/domain/answered";
import type { Team } from "@athlete-monitor/domain/api/teams";
import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { addsOrWorsens, type Answers } from "@athlete-monitor/domain/concerns";
import { callsForStaff } from "@athlete-monitor/domain/flags/cards";
import { chipsOf } from "@athlete-monitor/domain/flags/chips";
import { withoutFalseMiss } from "@athlete-monitor/domain/flags/deadlines";
import { placeOnCard, withoutEarlierCount } from "@athlete-monitor/domain/flags/onCard";
import { endsAFlag, narrowedPain } from "@athlete-monitor/domain/flags/reach";
import { reviewEntry } from "@athlete-monitor/domain/flags/reviewEntry";
import type { FlagState } from "@athlete-monitor/domain/flags/state";
import type { Save } from "@athlete-monitor/domain/mergeSaves";
import { hasPain } from "@athlete-monitor/domain/pain";
import { SLIDE_REACH_DAYS, slideOn } from "@athlete-monitor/domain/slide";
import { WELLNESS_ITEMS, wellnessTotal } from "@athlete-monitor/domain/wellness";
import { sql } from "kysely";
import { prepared } from "../db/prepared";
import type { AthleteKey, Db } from "../db/tables";
import {
  keyOf,
  outdateCardAndMark,
  readCheckInFlags,
  readRecentSlides,
  revisionOf,
  storeRevision,
} from "./store";

type Day = AthleteKey & { date: CalendarDate };

/** What storing a save did to the entry of its day. */
export interface EntryChange {
  save: Save;
  before: Answers | undefined;
  after: Answers;
  hasNewAnswers: boolean;
  /** It asks to talk again, after staff have talked with the athlete about this day. */
  asksAgain: boolean;
  firstSavedAt: number;
  /** The stamps of all the day's saves so far, newest first. */
  stamps: number[];
}

type Reach = Day & { from: CalendarDate };

const otherEntries = (trx: Db, { date, from, ...athlete }: Reach) =>
  trx
    .selectFrom("wellnessEntries")
    .where((eb) => eb.and(athlete))
    .where("date", ">=", from)
    .where("date", "<>", date)
    .orderBy("date");

const selectOtherScores = prepared((trx, reach: Reach) =>
  otherEntries(trx, reach).select(["date", "total", "sleepHours", "importId", ...WELLNESS_ITEMS]),
);

const readOtherScores = async (trx: Db, reach: Reach) =>
  (await selectOtherScores(trx, reach)).map((row) =>
    row.importId === null ? row : { ...row, isImported: true },
  );

const selectOtherPains = prepared((trx, reach: Reach) =>
  otherEntries(trx, reach).select(["date", "painAreas", "painWords"]).where("importId", "is", null),
);

const readOtherPains = async (trx: Db, reach: Reach) =>
  (await selectOtherPains(trx, reach)).map((row) => ({
    ...row,
    painAreas: JSON.parse(row.painAreas) as string[],
  }));

const selectOldestPain = prepared((trx, athlete: AthleteKey) =>
  trx
    .selectFrom("flags")
    .select((eb) => eb.fn.min("date").as("date"))
    .where((eb) => eb.and(athlete))
    .where("kind", "=", sql.lit("pain_reported"))
    .where("resolvedAt", "is", null),
);

/** Whether a review of the latest flags shows that older ones, which were not read, may change too. */
const reachesOlderFlags = async (
  trx: Db,
  { date, ...athlete }: Day,
  before: FlagState[],
  after: FlagState[],
) => {
  if (endsAFlag(before, after)) return true;
  const pain = narrowedPain(after, date);
  if (!pain) return false;
  // An area that has hurt since the oldest unresolved day keeps every one of those days unresolved.
  const [oldest] = await selectOldestPain(trx, athlete);
  return pain.tracking.runs.every(({ since }) => since > (oldest?.date ?? ""));
};

/** What was taken back is no reason to notify anyone. */
const chipsToNotifyOf = (flags: FlagState[]) =>
  chipsOf(
    flags
      .filter(({ tracking }) => !tracking.isTakenBack)
      .map((flag) => ({ id: "", entry: null, ...flag })),
  );

/**
 * Raises and resolves the flags that follow from a stored check-in, and says whether staff should
 * be notified. It also gives the flags that it reviewed, with all of that day's. Needs the athlete's lock.
 */
export const flagCheckIn = async (
  trx: Db,
  team: Team,
  day: Day,
  { save, before, after, hasNewAnswers, asksAgain, firstSavedAt, stamps }: EntryChange,
  now: number,
): Promise<{ isPressing: boolean; flags: FlagState[] }> => {
  const { date, ...athlete } = day;
  const reach = { from: addDays(date, -SLIDE_REACH_DAYS), ...day };
  const others = await readOtherScores(trx, reach);
  const lastDate = others.findLast(isAnswered)?.date ?? "";
  // A first save of the latest day that has no pain cannot touch the course of one.
  const canTouchPain = before || lastDate > date || hasPain(after);
  const factsOf = (answers: Answers) => ({ date, total: wellnessTotal(answers), ...answers });
  const arrival = {
    save: { ...factsOf(save.answers), savedAt: save.savedAt },
    entry: factsOf(after),
    stamps,
    isWorse: before !== undefined && addsOrWorsens(before, after),
    asksAgain,
    others,
    otherPains: canTouchPain ? await readOtherPains(trx, reach) : [],
  };
  // Whether a slide is new depends on earlier ones. Only an edit, a late entry or a first save that
  // raises a slide can touch one, so most check-ins do not read them.
  const canTouchSlide = before || lastDate > date || slideOn(arrival.entry, others);
  const slides = canTouchSlide ? await readRecentSlides(trx, athlete, date) : [];
  const reviewFrom = async (unresolvedFrom?: CalendarDate) => {
    const stored = await readCheckInFlags(trx, athlete, date, unresolvedFrom);
    stored.push(...slides.filter((slide) => !stored.some((flag) => keyOf(flag) === keyOf(slide))));
    const flags = unresolvedFrom ? stored : stored.map(withoutEarlierCount);
    const reviewed = withoutFalseMiss(reviewEntry(flags, arrival, now), team, {
      date,
      firstSavedAt,
    });
    return { stored, reviewed };
  };

  // Flags can stay unresolved for years. A check-in that only adds a day to them needs just the
  // latest. All are read for one that ends something, or that arrives behind a later day's.
  const previousDate = lastDate && lastDate < date ? lastDate : undefined;
  let { stored, reviewed } = await reviewFrom(previousDate);
  if (previousDate && (await reachesOlderFlags(trx, day, stored, reviewed))) {
    ({ stored, reviewed } = await reviewFrom());
  }

  const placed = placeOnCard(reviewed, now);
  const revision = revisionOf(stored, placed);
  await storeRevision(trx, athlete, revision);
  if (revision.changesCard || hasNewAnswers || asksAgain) await outdateCardAndMark(trx, athlete);
  return {
    flags: placed,
    isPressing:
      revision.changed.length > 0 &&
      callsForStaff(chipsToNotifyOf(stored), chipsToNotifyOf(placed)),
  };
};
