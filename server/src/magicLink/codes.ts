import { MINUTE_MS } from "@athlete-monitor/domain/calendar";
import { isStaff } from "@athlete-monitor/domain/roles";
import {
  LINK_MINUTES,
  SIGN_IN_CODE_LENGTH,
  groupSignInCode,
} from "@athlete-monitor/domain/signInCodes";
import type { TeamCaller } from "../access/caller";
import { lockAthlete } from "../access/locks";
import { hashToken, newCode } from "../access/signIns";
import type { Db, Tables } from "../db/tables";
import { Refusal } from "../http/refusal";

/** A link that staff hand over themselves, and only to an athlete of their team. */
export const issueCode = async (
  trx: Db,
  maker: TeamCaller,
  userId: string,
  clock: () => number,
) => {
  const { role, status } = await lockAthlete(trx, { teamId: maker.team.id, athleteId: userId });
  if (role !== "athlete" || status !== "active") throw new Refusal("forbidden");
  const code = newCode(SIGN_IN_CODE_LENGTH);
  const createdAt = clock();
  const expiresAt = createdAt + LINK_MINUTES * MINUTE_MS;
  await trx
    .insertInto("magicLinks")
    .values({ tokenHash: hashToken(code), userId, madeBy: maker.userId, createdAt, expiresAt })
    .execute();
  return { code: groupSignInCode(code), expiresAt: new Date(expiresAt).toISOString() };
};

/** Whether a code's maker and its athlete have both held their roles, in one team, ever since. */
export const rolesHaveHeld = async (
  trx: Db,
  { userId, madeBy, createdAt }: Tables["magicLinks"],
) => {
  const standing = (id: string | null) =>
    trx
      .selectFrom("memberships")
      .select(["teamId", "role"])
      .where("userId", "=", id)
      .where("status", "=", "active")
      .where("roleSince", "<=", createdAt)
      .executeTakeFirst();
  const [athlete, maker] = [await standing(userId), await standing(madeBy)];
  return athlete?.role === "athlete" && maker?.teamId === athlete.teamId && isStaff(maker.role);
};
