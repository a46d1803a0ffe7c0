import type { SessionLoad, ratingBody } from "@athlete-monitor/domain/api/sessions";
import { sessionLoad } from "@athlete-monitor/domain/load";
import { isStaff } from "@athlete-monitor/domain/roles";
import { nextStamp, supersedes } from "@athlete-monitor/domain/stamps";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import type * as z from "zod";
import type { TeamCaller } from "../access/caller";
import type { Db, Tables } from "../db/tables";
import { Refusal } from "../http/refusal";
import { beginQueuedWrite } from "../access/queuedWrites";
import { recomputeLoad } from "./recompute";

type Load = Tables["sessionLoads"];
type Given = Pick<Load, "rpe" | "minutes">;

/** An author whose account is closed was staff, since an athlete's loads go with their account. */
const isByStaff = ({ status, enteredBy, athleteId }: Load) =>
  status !== "pending" && enteredBy !== athleteId;

/** The athlete's own rating. It is kept under staff's even when they agree, as staff's may change. */
const ownRating = (load: Load): Given | null => {
  if (isByStaff(load))
    return load.overruled === null ? null : (JSON.parse(load.overruled) as Given);
  return load.status === "pending" ? null : load;
};

const asKept = (own: Given | null) => own && JSON.stringify({ rpe: own.rpe, minutes: own.minutes });

/** `own`, unless it agrees with what stands. */
const overruledBy = (standing: Given, own: Given | null) =>
  own && (own.rpe !== standing.rpe || (own.rpe !== null && own.minutes !== standing.minutes))
    ? own
    : null;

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
  const { now, savedAt, isRepeat } = await beginQueuedWrite(trx, athlete, rating, clock);

  // Again, now that no other write can come between.
  const stored = await find();
  const store = async (values: Partial<Load>) => {
    await trx.updateTable("sessionLoads").set(values).where("id", "=", id).execute();
    return describeLoad({ ...stored, ...values });
  };
  const current = describeLoad(stored);
  if (isRepeat) return { applied: false, sessionLoad: current };
  if (
    rating.basedOn !== undefined &&
    (rating.basedOn && Date.parse(rating.basedOn)) !== stored.updatedAt
  ) {
    throw new Refusal("rating_changed", "The rating has changed since this version. Read it again");
  }
  const { rpe = null, minutes = stored.minutes } = rating;
  const isOwn = athleteId === userId;
  // A save that saw the stored version comes after it, whatever the clocks say.
  const stamp = rating.basedOn ? Date.parse(nextStamp(savedAt, rating.basedOn)) : savedAt;
  if (!supersedes(stamp, stored.updatedAt)) {
    if (!isOwn || !current.isByStaff) return { applied: false, sessionLoad: current };
    const own = { rpe, minutes };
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
  const saved = await store({
    rpe,
    minutes,
    load: sessionLoad(rpe ?? 0, minutes),
    status: rpe === null ? "skipped" : "rated",
    enteredBy: userId,
    updatedAt: stamp,
    overruled: isOwn ? null : asKept(ownRating(stored)),
    isDisputed: 0,
  });
  await recomputeLoad(trx, team, athleteId, [stored.date], now);
  return { applied: true, sessionLoad: saved };
};
