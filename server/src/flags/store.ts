import { randomUUID } from "node:crypto";
import type { FlagKind } from "@athlete-monitor/domain/api/flags";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import type { Finding } from "@athlete-monitor/domain/flags";
import { inBatches } from "../db/batches";
import type { AthleteKey, Db } from "../db/tables";

/**
 * A flag that is already there keeps its status and the total that raised it. It takes only the
 * area last named and the corrected ratio.
 */
export const raiseFlags = async (trx: Db, findings: (AthleteKey & Finding)[], now: number) => {
  for (const batch of inBatches(findings)) {
    await trx
      .insertInto("flags")
      .values(batch.map((finding) => ({ id: randomUUID(), ...finding, raisedAt: now })))
      .onConflict((conflict) =>
        conflict
          .columns(["teamId", "athleteId", "date", "kind"])
          .doUpdateSet((eb) => ({
            painArea: eb.ref("excluded.painArea"),
            value: eb.ref("excluded.value"),
          }))
          .where("flags.kind", "in", ["pain_reported", "high_acwr"]),
      )
      .execute();
  }
};

/** Resolves the flags of each kind that are older than the date on which it was clear. */
export const resolveFlags = async (
  trx: Db,
  { teamId, athleteId }: AthleteKey,
  clearOn: ReadonlyMap<FlagKind, CalendarDate>,
  now: number,
) => {
  // Nearly always one date, and so one statement.
  for (const date of new Set(clearOn.values())) {
    const kinds = [...clearOn.keys()].filter((kind) => clearOn.get(kind) === date);
    await trx
      .updateTable("flags")
      .set({ resolvedAt: now })
      .where("teamId", "=", teamId)
      .where("kind", "in", kinds)
      .where("athleteId", "=", athleteId)
      .where("date", "<", date)
      .where("resolvedAt", "is", null)
      .execute();
  }
};

/** Deletes flags that turn out never to have been true. */
export const withdrawFlags = async (
  trx: Db,
  { teamId, athleteId }: AthleteKey,
  kind: FlagKind,
  dates: CalendarDate[],
) => {
  if (dates.length === 0) return;
  await trx
    .deleteFrom("flags")
    .where((eb) => eb.and({ teamId, athleteId, kind }))
    .where("date", "in", dates)
    .execute();
};
