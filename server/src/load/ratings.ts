import type { SessionLoad, ratingBody } from "@athlete-monitor/domain/api/sessions";
import { sessionLoad } from "@athlete-monitor/domain/load";
import { isStaff } from "@athlete-monitor/domain/roles";
import { agree, isForEarlierDay, type Given } from "@athlete-monitor/domain/sessionAnswers";
import { nextStamp, supersedes } from "@athlete-monitor/domain/stamps";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import type * as z from "zod";
import type { TeamCaller } from "../access/caller";
import type { Db, Tables } from "../db/tables";
import { Refusal } from "../http/refusal";
import { beginQueuedWrite } from "../access/queuedWrites";
import { recomputeLoad } from "./recompute";

type Load = Tables["sessionLoads"];
/** One that an earlier release kept under staff's has no stamp. */
type Stamped = Given & { updatedAt?: number | null };

/** An author whose account is closed was staff, since an athlete's loads go with their account. */
const isByStaff = ({ status, enteredBy, athleteId }: Load) =>
  status !== "pending" && enteredBy !== athleteId;

/** The athlete's own rating. It is kept under staff's even when they agree, as staff's may change. */
const ownRating = (load: Load): Stamped | null => {
  if (isByStaff(load))
    return load.overruled === null ? null : (JSON.parse(load.overruled) as Stamped);
  return load.status === "pending" ? null : load;
};

const asKept = (own: Stamped | null) =>
  own && JSON.stringify({ rpe: own.rpe, minutes: own.minutes, updatedAt: own.updatedAt });

/** `own`, unless it agrees with what stands. */
const overruledBy = (standing: Given, own: Given | null) =>
  own && !agree(own, standing) ? { rpe: own.rpe, minutes: own.minutes } : null;

export const describeLoad = (row: Tables["sessionLoads"]): SessionLoad => ({
  id: row.id,
  athleteId: row.athleteId,
  rpe: row.rpe,
  minutes: row.minutes,
  load: row.load,
  status: row.status,
  updatedAt: row.updatedAt === null ? null : new Date(row.updatedAt).toISOString(),
  isByStaff: isByStaff(row),
  isDisputed: row.isDisputed === 1,
  overruled: overruledBy(row, ownRating(row)),
});

/** Rates or skips a session, as its athlete or as staff. The newest stamp wins, but staff never lose sight of the athlete's own. */
export const saveRating = async (
  trx: Db,
  { team, userId, role }: TeamCaller,
  id: string,
  rating: z.infer<typeof ratingBody>,
  clock: () => number,
) => {
  const find = () =>
    trx
      .selectFrom("sessionLoads")
      .selectAll()
      .where((eb) => eb.and({ id, teamId: team.id }))
      .executeTakeFirstOrThrow(() => new Refusal("forbidden"));
  const { athleteId } = await find();
  if (!isStaff(role) && athleteId !== userId) throw new Refusal("forbidden");
  const athlete = { teamId: team.id, athleteId };
  const { now, savedAt, isRepeat } = await beginQueuedWrite(trx, athlete, rating, clock, userId);

  // Again, now that no other write can come between.
  const stored = await find();
  const store = async (values: Partial<Load>) => {
    await trx.updateTable("sessionLoads").set(values).where("id", "=", id).execute();
    return describeLoad({ ...stored, ...values });
  };
  const current = describeLoad(stored);
  const unchanged = { applied: false, sessionLoad: current };
  const session = await trx
    .selectFrom("sessions")
    .select(["date", "postponedFrom"])
    .where("id", "=", stored.sessionId)
    .executeTakeFirstOrThrow();
  if (isRepeat || isForEarlierDay(rating.sessionDate, session)) return unchanged;
  const { rpe = null, minutes = stored.minutes } = rating;
  const isOwn = athleteId === userId;
  if (
    rating.basedOn !== undefined &&
    (rating.basedOn && Date.parse(rating.basedOn)) !== stored.updatedAt
  ) {
    // The change may be this very save, made again after its reply was lost.
    if (
      stored.enteredBy === userId &&
      stored.status !== "pending" &&
      agree(stored, { rpe, minutes })
    )
      return unchanged;
    throw new Refusal("rating_changed", "The rating has changed since this version. Read it again");
  }
  const ownBefore = ownRating(stored);
  // A save that saw the stored version comes after it, whatever the clocks say.
  const stamp = rating.basedOn ? Date.parse(nextStamp(savedAt, rating.basedOn)) : savedAt;
  if (!supersedes(stamp, stored.updatedAt)) {
    if (!isOwn || !current.isByStaff || !supersedes(stamp, ownBefore?.updatedAt)) return unchanged;
    const own = { rpe, minutes, updatedAt: stamp };
    return {
      applied: false,
      sessionLoad: await store({
        overruled: asKept(own),
        isDisputed: overruledBy(stored, own) ? 1 : 0,
      }),
    };
  }
  if (stored.date > dateIn(team.timezone, now)) {
    throw new Refusal("session_in_future", "A session cannot be rated before its day");
  }
  // Staff with no signal may not have known of the athlete's own, and so have yet to weigh it.
  const hasMissedOwn =
    !isOwn &&
    rating.ownShown !== undefined &&
    ownBefore !== null &&
    !agree(ownBefore, rating.ownShown);
  const saved = await store({
    rpe,
    minutes,
    load: sessionLoad(rpe ?? 0, minutes),
    status: rpe === null ? "skipped" : "rated",
    enteredBy: userId,
    updatedAt: stamp,
    overruled: isOwn ? null : asKept(ownBefore),
    isDisputed: hasMissedOwn && overruledBy({ rpe, minutes }, ownBefore) ? 1 : 0,
  });
  await recomputeLoad(trx, team, athleteId, [stored.date], now);
  return { applied: true, sessionLoad: saved };
};
