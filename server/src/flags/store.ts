import { isDeepStrictEqual } from "node:util";
import { DAY_MS, addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { FLAG_KINDS } from "@athlete-monitor/domain/flags/kinds";
import { reviewLoad, type LoadChange } from "@athlete-monitor/domain/flags/reviewLoad";
import type { FlagState } from "@athlete-monitor/domain/flags/state";
import { CHRONIC_DAYS } from "@athlete-monitor/domain/load";
import { sql } from "kysely";
import { asInserted } from "../db/asInserted";
import { inBatches } from "../db/batches";
import { prepared } from "../db/prepared";
import type { AthleteKey, Db, Tables } from "../db/tables";
import { STATE_COLUMNS, rowOf, stateOf } from "./rows";

const selectInPlay = prepared((trx, { since, ...athlete }: AthleteKey & { since: number }) => {
  const flags = trx
    .selectFrom("flags")
    .select(STATE_COLUMNS)
    .where((eb) => eb.and(athlete));
  return (
    flags
      .where("resolvedAt", "is", null)
      // Naming every kind leads to the index of the unresolved.
      .where(
        "kind",
        "in",
        FLAG_KINDS.map((kind) => sql.lit(kind)),
      )
      .unionAll(flags.where("resolvedAt", ">=", since))
  );
});

// prettier-ignore
const REVISED_COLUMNS: (keyof Tables["flags"])[] = [
  "value", "particulars", "course", "acknowledgedAt", "acknowledgedBy", "resolvedAt",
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

const keyOf = ({ date, kind }: FlagState) => date + kind;

/** The athlete's flags that a change on `from` or later can touch. Needs the athlete's lock. */
export const flagsInPlay = async (
  trx: Db,
  { teamId, athleteId }: AthleteKey,
  from: CalendarDate,
) => {
  // Nothing is resolved before its date has begun, and no zone is a day ahead of UTC.
  const since = Date.parse(from) - DAY_MS;
  return (await selectInPlay(trx, { teamId, athleteId, since })).map(stateOf);
};

/** `saysOther` unless flags were only marked or resolved. */
export const revisionOf = (before: readonly FlagState[], after: readonly FlagState[]) => {
  const left = new Map(before.map((flag) => [keyOf(flag), flag]));
  const changed = [];
  let saysOther = false;
  for (const flag of after) {
    const stored = left.get(keyOf(flag));
    left.delete(keyOf(flag));
    if (flag === stored || (stored && JSON.stringify(flag) === JSON.stringify(stored))) continue;
    changed.push(flag);
    saysOther ||=
      flag.value !== stored?.value || !isDeepStrictEqual(flag.particulars, stored.particulars);
  }
  return { changed, withdrawn: [...left.values()], saysOther: saysOther || left.size > 0 };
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

/** Stores what a rule makes of the flags in play. Those that it leaves out are withdrawn. */
export const reviseFlags = async (
  trx: Db,
  athlete: AthleteKey,
  from: CalendarDate,
  rule: (flags: FlagState[]) => FlagState[],
) => {
  const before = await flagsInPlay(trx, athlete, from);
  const revision = revisionOf(before, rule(before));
  await storeRevision(trx, athlete, revision);
  return revision;
};

const countRevision = prepared((trx, { teamId, athleteId }: AthleteKey) =>
  trx
    .updateTable("memberships")
    .set((eb) => ({ cardRevision: eb("cardRevision", "+", 1) }))
    .where("teamId", "=", teamId)
    .where("userId", "=", athleteId),
);

/** From now on, a mark for the card as it was is refused. */
export const outdateCard = async (trx: Db, athlete: AthleteKey): Promise<void> => {
  await countRevision(trx, athlete);
};

export const reviseLoadFlags = async (
  trx: Db,
  athlete: AthleteKey,
  change: LoadChange,
  now: number,
): Promise<void> => {
  // The earlier days of a run hold the ratio that was last marked.
  const from = addDays(change.from, -CHRONIC_DAYS);
  const revision = await reviseFlags(trx, athlete, from, (flags) => reviewLoad(flags, change, now));
  if (revision.saysOther) await outdateCard(trx, athlete);
};
