import { MINUTE_MS } from "@athlete-monitor/domain/calendar";
import { isStaff } from "@athlete-monitor/domain/roles";
import {
  LINK_MINUTES,
  SIGN_IN_CODE_LENGTH,
  groupSignInCode,
} from "@athlete-monitor/domain/signInCodes";
import type { TeamCaller } from "../access/caller";
import { lockActiveAthlete } from "../access/locks";
import { hashToken, newCode } from "../access/signIns";
import type { AthleteKey, Db, Tables } from "../db/tables";
import { ATHLETE_TABLES } from "../db/athleteTables";
import { Refusal } from "../http/refusal";

/** Whether an account holds only what the team's staff can read anyway. */
const isOpenToStaff = async (db: Db, { teamId, athleteId }: AthleteKey) => {
  const { hasBeenStaff } = await db
    .selectFrom("users")
    .select("hasBeenStaff")
    .where("id", "=", athleteId)
    .executeTakeFirstOrThrow();
  if (hasBeenStaff) return false;
  const otherTeams = await db
    .selectFrom("memberships")
    .select(["teamId", "userId as athleteId"])
    .where("userId", "=", athleteId)
    .where("teamId", "!=", teamId)
    .execute();
  for (const elsewhere of otherTeams) {
    for (const table of ATHLETE_TABLES) {
      const records = db.selectFrom(table).where((eb) => eb.and(elsewhere));
      if (await records.select("teamId").limit(1).executeTakeFirst()) return false;
    }
  }
  return true;
};

/** Mailed links are left alone. */
export const cancelCode = async (trx: Db, userId: string): Promise<void> => {
  await trx
    .deleteFrom("magicLinks")
    .where("userId", "=", userId)
    .where("madeBy", "is not", null)
    .execute();
};

/** A link that staff hand over themselves, to an athlete of their team. It replaces the last. */
export const issueCode = async (
  trx: Db,
  maker: TeamCaller,
  userId: string,
  clock: () => number,
) => {
  const athlete = { teamId: maker.team.id, athleteId: userId };
  await lockActiveAthlete(trx, athlete);
  if (!(await isOpenToStaff(trx, athlete))) throw new Refusal("no_code_for_account");
  await cancelCode(trx, userId);
  const code = newCode(SIGN_IN_CODE_LENGTH);
  const createdAt = clock();
  const expiresAt = createdAt + LINK_MINUTES * MINUTE_MS;
  await trx
    .insertInto("magicLinks")
    .values({ tokenHash: hashToken(code), userId, madeBy: maker.userId, createdAt, expiresAt })
    .execute();
  return { code: groupSignInCode(code), expiresAt: new Date(expiresAt).toISOString() };
};

/** For a maker who never got the code that lasts until `expiresAt`. Only its hash is stored. */
export const replaceCode = async (trx: Db, madeBy: string, userId: string, expiresAt: string) => {
  const code = newCode(SIGN_IN_CODE_LENGTH);
  await trx
    .updateTable("magicLinks")
    .set({ tokenHash: hashToken(code) })
    .where((eb) => eb.and({ userId, madeBy, expiresAt: Date.parse(expiresAt) }))
    .returning("userId")
    .executeTakeFirstOrThrow(
      () => new Refusal("invalid_link", "This code has been used or cancelled"),
    );
  return { code: groupSignInCode(code), expiresAt };
};

/** A code works only while its maker and its athlete have both held their roles, in one team. */
export const isStillGood = async (trx: Db, { userId, madeBy, createdAt }: Tables["magicLinks"]) => {
  const standing = (id: string | null) =>
    trx
      .selectFrom("memberships")
      .select(["teamId", "role"])
      .where("userId", "=", id)
      .where("status", "=", "active")
      .where("roleSince", "<=", createdAt)
      .executeTakeFirst();
  const [athlete, maker] = [await standing(userId), await standing(madeBy)];
  if (athlete?.role !== "athlete" || maker?.teamId !== athlete.teamId) return false;
  return isStaff(maker.role) && isOpenToStaff(trx, { teamId: athlete.teamId, athleteId: userId });
};

/** The codes that would work now, for the athletes of one team. */
export const listCodes = async (db: Db, teamId: string, now: number) => {
  const rows = await db
    .selectFrom("magicLinks")
    .innerJoin("memberships", "memberships.userId", "magicLinks.userId")
    .innerJoin("users as makers", "makers.id", "madeBy")
    .selectAll("magicLinks")
    .select("makers.displayName as makerName")
    .where((eb) => eb.and({ teamId, status: "active" }))
    .where("expiresAt", ">", now)
    .orderBy("expiresAt", "desc")
    .execute();
  const codes = [];
  for (const row of rows) {
    if (!(await isStillGood(db, row))) continue;
    const expiresAt = new Date(row.expiresAt).toISOString();
    codes.push({ userId: row.userId, madeBy: row.makerName, expiresAt });
  }
  return codes;
};
