import { isDeepStrictEqual } from "node:util";
import { DAY_MS, addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { FLAG_KINDS } from "@athlete-monitor/domain/flags/kinds";
import { reviewLoad, type LoadChange } from "@athlete-monitor/domain/flags/reviewLoad";
import type { FlagState } from "@athlete-monitor/domain/flags/state";
import { CHRONIC_DAYS } from "@athlete-monitor/domain/load";
import { sql } from "kysely";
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

const upsert = prepared((trx, rows: Tables["flags"][]) =>
  trx
    .insertInto("flags")
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(["teamId", "athleteId", "date", "kind"]).doUpdateSet((eb) => ({
        value: eb.ref("excluded.value"),
        particulars: eb.ref("excluded.particulars"),
        course: eb.ref("excluded.course"),
        acknowledgedAt: eb.ref("excluded.acknowledgedAt"),
        acknowledgedBy: eb.ref("excluded.acknowledgedBy"),
        resolvedAt: eb.ref("excluded.resolvedAt"),
      })),
    ),
);

export const storeFlags = async (trx: Db, rows: Tables["flags"][]): Promise<void> => {
  for (const batch of inBatches(rows)) await upsert(trx, batch);
};

const keyOf = ({ date, kind }: FlagState) => date + kind;

/**
 * Gives a rule the athlete's flags that a change on `from` or later can touch, and stores what it
 * makes of them. Those that it leaves out are withdrawn. Needs the athlete's lock.
 * Resolves with whether they now say anything else, as opposed to being marked or resolved.
 */
export const reviseFlags = async (
  trx: Db,
  { teamId, athleteId }: AthleteKey,
  from: CalendarDate,
  rule: (flags: FlagState[]) => FlagState[],
): Promise<boolean> => {
  const athlete = { teamId, athleteId };
  // Nothing is resolved before its date has begun, and no zone is a day ahead of UTC.
  const since = Date.parse(from) - DAY_MS;
  const before = (await selectInPlay(trx, { ...athlete, since })).map(stateOf);
  const left = new Map(before.map((flag) => [keyOf(flag), flag]));
  const changed = [];
  let saysOther = false;
  for (const flag of rule(before)) {
    const stored = left.get(keyOf(flag));
    left.delete(keyOf(flag));
    if (flag === stored || JSON.stringify(flag) === JSON.stringify(stored)) continue;
    changed.push(rowOf(athlete, flag));
    saysOther ||=
      flag.value !== stored?.value || !isDeepStrictEqual(flag.particulars, stored.particulars);
  }
  await storeFlags(trx, changed);
  for (const { date, kind } of left.values()) {
    await trx
      .deleteFrom("flags")
      .where((eb) => eb.and({ ...athlete, date, kind }))
      .execute();
  }
  return saysOther || left.size > 0;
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
  if (await reviseFlags(trx, athlete, from, (flags) => reviewLoad(flags, change, now))) {
    await outdateCard(trx, athlete);
  }
};
