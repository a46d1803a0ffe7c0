import { randomUUID } from "node:crypto";
import type { FlagKind } from "@athlete-monitor/domain/api/flags";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import type { Finding } from "@athlete-monitor/domain/flags";
import { sql } from "kysely";
import { inBatches } from "../db/batches";
import { prepared } from "../db/prepared";
import type { AthleteKey, Db, Tables } from "../db/tables";

const isNews = sql`excluded."painArea" <> flags."painArea" or excluded.total < flags.total`;

const WHEN_RAISED_AGAIN = {
  painArea: sql<string | null>`excluded."painArea"`,
  value: sql<number>`case when flags.kind = 'high_acwr' then excluded.value else flags.value end`,
  acknowledgedAt: sql<number | null>`case when ${isNews} then null else flags."acknowledgedAt" end`,
  acknowledgedBy: sql<string | null>`case when ${isNews} then null else flags."acknowledgedBy" end`,
};

type NewFlag = Omit<Tables["flags"], "acknowledgedAt" | "acknowledgedBy" | "resolvedAt">;

const insertFlags = prepared((trx, flags: NewFlag[]) =>
  trx
    .insertInto("flags")
    .values(flags)
    .onConflict((conflict) =>
      conflict.columns(["teamId", "athleteId", "date", "kind"]).doUpdateSet(WHEN_RAISED_AGAIN),
    ),
);

const resolveBefore = prepared(
  (trx, clear: AthleteKey & { kinds: FlagKind[]; date: CalendarDate; now: number }) =>
    trx
      .updateTable("flags")
      .set({ resolvedAt: clear.now })
      .where("teamId", "=", clear.teamId)
      .where("kind", "in", clear.kinds)
      .where("athleteId", "=", clear.athleteId)
      .where("date", "<", clear.date)
      .where("resolvedAt", "is", null),
);

const deleteFlags = prepared(
  (trx, { dates, ...flag }: AthleteKey & { kind: FlagKind; dates: CalendarDate[] }) =>
    trx
      .deleteFrom("flags")
      .where((eb) => eb.and(flag))
      .where("date", "in", dates),
);

/**
 * A flag that is already there keeps the total that raised it, and takes the area last named and
 * the corrected ratio. An edit to another area or a lower total is news, so it is unseen again.
 */
export const raiseFlags = async (trx: Db, findings: (AthleteKey & Finding)[], now: number) => {
  for (const batch of inBatches(findings)) {
    await insertFlags(
      trx,
      batch.map(({ total = null, usual = null, painArea = null, ...finding }) => ({
        id: randomUUID(),
        ...finding,
        total,
        usual,
        painArea,
        raisedAt: now,
      })),
    );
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
    await resolveBefore(trx, { teamId, athleteId, kinds, date, now });
  }
};

/** Deletes flags that turn out never to have been true. */
export const withdrawFlags = async (
  trx: Db,
  { teamId, athleteId }: AthleteKey,
  kind: FlagKind,
  dates: CalendarDate[],
) => {
  if (dates.length > 0) await deleteFlags(trx, { teamId, athleteId, kind, dates });
};
