import { DAY_MS } from "@athlete-monitor/domain/calendar";
import { LATE_SYNC_DAYS, trustedStamp } from "@athlete-monitor/domain/stamps";
import { lockAthlete } from "./locks";
import { prepared } from "../db/prepared";
import type { AthleteKey, Db, Tables } from "../db/tables";
import { Refusal } from "../http/refusal";

/** The window counts whole dates, so a write can still be accepted on its 29th day. */
const REMEMBERED_MS = (LATE_SYNC_DAYS + 2) * DAY_MS;

interface QueuedWrite {
  updatedAt?: string;
  writeId?: string;
  teamId?: string;
}

const rememberIfNew = prepared((trx, write: Tables["receivedWrites"]) =>
  trx
    .insertInto("receivedWrites")
    .values(write)
    .onConflict((conflict) => conflict.doNothing())
    .returning("receivedAt"),
);

/**
 * The first step of a write that a phone may send late or twice. It locks the athlete whose records
 * change, and remembers the write's id under its author, unless the transaction then fails.
 */
export const beginQueuedWrite = async (
  trx: Db,
  athlete: AthleteKey,
  { updatedAt, writeId, teamId }: QueuedWrite,
  clock: () => number,
  authorId = athlete.athleteId,
) => {
  if (teamId && teamId !== athlete.teamId) throw new Refusal("forbidden");
  const { dataDeletedAt } = await lockAthlete(trx, athlete);
  // Read under the lock, so that it is never earlier than a catch-up that has already run.
  const now = clock();
  const savedAt = trustedStamp(updatedAt, now);
  if (dataDeletedAt !== null && savedAt <= dataDeletedAt) throw new Refusal("data_deleted");
  const remembered = writeId
    ? await rememberIfNew(trx, {
        writeId,
        receivedAt: now,
        teamId: athlete.teamId,
        athleteId: authorId,
      })
    : undefined;
  return { now, savedAt, isRepeat: remembered?.length === 0 };
};

/** The ids of a member's writes that have arrived. One that is missing was lost, or deleted. */
export const heldWrites = async (db: Db, athlete: AthleteKey) => {
  const writes = await db
    .selectFrom("receivedWrites")
    .select("writeId")
    .where((eb) => eb.and(athlete))
    .execute();
  // Second, so that a deletion which took any of the ids is always told with them.
  const { dataDeletedAt } = await db
    .selectFrom("memberships")
    .select("dataDeletedAt")
    .where((eb) => eb.and({ teamId: athlete.teamId, userId: athlete.athleteId }))
    .executeTakeFirstOrThrow(() => new Refusal("forbidden"));
  return { writeIds: writes.map(({ writeId }) => writeId), dataDeletedAt };
};

export const forgetOldWrites = async (trx: Db, teamId: string, now: number): Promise<void> => {
  await trx
    .deleteFrom("receivedWrites")
    .where("teamId", "=", teamId)
    .where("receivedAt", "<", now - REMEMBERED_MS)
    .execute();
};
