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
import type { Db, Tables } from "../db/tables";
import { Refusal } from "../http/refusal";

/** A link that staff hand over themselves, and only to an athlete of their team. */
export const issueCode = async (
  trx: Db,
  maker: TeamCaller,
  userId: string,
  clock: () => number,
) => {
  await lockActiveAthlete(trx, { teamId: maker.team.id, athleteId: userId });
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
