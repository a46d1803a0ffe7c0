import { isDeepStrictEqual } from "node:util";
import { DAY_MS, addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import {
  FLAG_KINDS,
  SLIDE_NEWS_GAP_DAYS,
  type FlagKind,
} from "@athlete-monitor/domain/flags/kinds";
import { WHILE_IT_STANDS, placeOnCard } from "@athlete-monitor/domain/flags/onCard";
import { reviewLoad, type LoadChange } from "@athlete-monitor/domain/flags/reviewLoad";
import type { FlagState } from "@athlete-monitor/domain/flags/state";
import { CHRONIC_DAYS } from "@athlete-monitor/domain/load";
import { sql } from "kysely";
import { asInserted } from "../db/asInserted";
import { inBatches } from "../db/batches";
import { prepared } from "../db/prepared";
import type { AthleteKey, Db, Tables } from "../db/tables";
import { STATE_COLUMNS, rowOf, stateOf } from "./rows";

type Range = AthleteKey & { resolvedSince: number; unresolvedFrom: CalendarDate };

/** Makes a reader of one athlete's flags of these kinds. Its caller needs the athlete's lock. */
const readerOf = (kinds: FlagKind[]) => {
  const literals = kinds.map((kind) => sql.lit(kind));
  const select = prepared((trx, { resolvedSince, unresolvedFrom, ...athlete }: Range) => {
    const flags = trx
      .selectFrom("flags")
      .select(STATE_COLUMNS)
      .where((eb) => eb.and(athlete))
      .where("kind", "in", literals);
    return flags
      .where("resolvedAt", "is", null)
      .where("date", ">=", unresolvedFrom)
      .unionAll(flags.where("resolvedAt", ">=", resolvedSince))
      .unionAll(
        flags
          .where("shownUntil", "=", sql.lit(WHILE_IT_STANDS))
          // With the bare column, SQLite would choose to walk through all the earlier dates.
          .where(sql<string>`date || ''`, "<", unresolvedFrom),
      );
  });

  /**
   * The flags that a change on `from` or later can touch: those resolved since, and the unresolved.
   * With `unresolvedFrom`, the unresolved ones before that date are left out unless the card shows them.
   */
  return async (
    trx: Db,
    { teamId, athleteId }: AthleteKey,
    from: CalendarDate,
    unresolvedFrom = "",
  ) => {
    // Nothing is resolved before its date has begun, and no zone is a day ahead of UTC.
    const resolvedSince = Date.parse(from) - DAY_MS;
    return (await select(trx, { teamId, athleteId, resolvedSince, unresolvedFrom })).map(stateOf);
  };
};

export const readFlags = readerOf(FLAG_KINDS);
export const readCheckInFlags = readerOf(FLAG_KINDS.filter((kind) => kind !== "high_acwr"));
const readLoadFlags = readerOf(["high_acwr"]);

const selectSlides = prepared((trx, { from, ...athlete }: AthleteKey & { from: CalendarDate }) =>
  trx
    .selectFrom("flags")
    .select(STATE_COLUMNS)
    .where((eb) => eb.and(athlete))
    .where("date", ">=", from)
    .where("kind", "=", sql.lit("wellness_slide")),
);

/** The slides that can keep one of `date` or later from being new, resolved or not. */
export const readRecentSlides = async (trx: Db, athlete: AthleteKey, date: CalendarDate) =>
  (await selectSlides(trx, { from: addDays(date, -SLIDE_NEWS_GAP_DAYS), ...athlete })).map(stateOf);

// prettier-ignore
const REVISED_COLUMNS: (keyof Tables["flags"])[] = [
  "value", "particulars", "tracking", "acknowledgedAt", "acknowledgedBy", "resolvedAt", "shownUntil",
];

const upsert = prepared((trx, rows: Tables["flags"][]) =>
  trx
    .insertInto("flags")
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(["teamId", "athleteId", "date", "kind"])
        .doUpdateSet(asInserted(REVISED_COLUMNS)),
    ),
);

export const storeFlags = async (trx: Db, rows: Tables["flags"][]): Promise<void> => {
  for (const batch of inBatches(rows)) await upsert(trx, batch);
};

/** Compared as they would be stored, where a field that is undefined is left out. */
const isSameFlag = (a: FlagState, b: FlagState) => JSON.stringify(a) === JSON.stringify(b);

export const keyOf = ({ date, kind }: FlagState) => date + kind;

/**
 * How flags differ after a rule has run. One that the rule left out is withdrawn. `changesCard` is
 * true when a flag was raised, withdrawn or given other contents, and not only marked or resolved.
 */
export const revisionOf = (before: readonly FlagState[], after: readonly FlagState[]) => {
  const left = new Map(before.map((flag) => [keyOf(flag), flag]));
  const changed = [];
  let changesCard = false;
  for (const flag of after) {
    const stored = left.get(keyOf(flag));
    left.delete(keyOf(flag));
    if (flag === stored || (stored && isSameFlag(flag, stored))) continue;
    changed.push(flag);
    changesCard ||=
      flag.value !== stored?.value ||
      !isDeepStrictEqual(flag.particulars, stored.particulars) ||
      !isDeepStrictEqual(flag.tracking.beforeEdit, stored.tracking.beforeEdit);
  }
  return { changed, withdrawn: [...left.values()], changesCard: changesCard || left.size > 0 };
};

export const storeRevision = async (
  trx: Db,
  { teamId, athleteId }: AthleteKey,
  { changed, withdrawn }: ReturnType<typeof revisionOf>,
): Promise<void> => {
  await storeFlags(
    trx,
    changed.map((flag) => rowOf({ teamId, athleteId }, flag)),
  );
  for (const { date, kind } of withdrawn) {
    await trx
      .deleteFrom("flags")
      .where((eb) => eb.and({ teamId, athleteId, date, kind }))
      .execute();
  }
};

const countingRevision = (trx: Db, { teamId, athleteId }: AthleteKey) =>
  trx
    .updateTable("memberships")
    .set((eb) => ({ cardRevision: eb("cardRevision", "+", 1) }))
    .where("teamId", "=", teamId)
    .where("userId", "=", athleteId);

const countRevision = prepared(countingRevision);
const countRevisionAndUnname = prepared((trx, athlete: AthleteKey) =>
  countingRevision(trx, athlete).set({ markedAt: sql.lit(null), markedBy: sql.lit(null) }),
);

/** From now on, a mark for the card as it was is refused. */
export const outdateCard = async (trx: Db, athlete: AthleteKey): Promise<void> => {
  await countRevision(trx, athlete);
};

/** For answers that have arrived or changed: "Seen by" also leaves the card. */
export const outdateCardAndMark = async (trx: Db, athlete: AthleteKey): Promise<void> => {
  await countRevisionAndUnname(trx, athlete);
};

export const reviseLoadFlags = async (
  trx: Db,
  athlete: AthleteKey,
  change: LoadChange,
  now: number,
): Promise<void> => {
  // The earlier days of a run hold the ratio that was last marked.
  const from = addDays(change.from, -CHRONIC_DAYS);
  const before = await readLoadFlags(trx, athlete, from);
  const revision = revisionOf(before, placeOnCard(reviewLoad(before, change, now), now));
  await storeRevision(trx, athlete, revision);
  if (revision.changesCard) await outdateCard(trx, athlete);
};
