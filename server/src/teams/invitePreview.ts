import { HOUR_MS, MINUTE_MS } from "@athlete-monitor/domain/calendar";
import { normalizeIP } from "@fastify/rate-limit";
import { countUse } from "../access/allowance";
import { hashToken } from "../access/signIns";
import type { Context } from "../context/context";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";

/** Well above a squad's typos, and under one in a million of the possible codes. */
export const WRONG_CODES_PER_NETWORK = 100;

export const invalidCode = () => new Refusal("invalid_code", undefined, "code");

const findLiveInvite = (trx: Db, code: string, now: number) =>
  trx
    .selectFrom("invites")
    .innerJoin("teams", "teams.id", "invites.teamId")
    .select(["teams.id", "teams.name", "invites.role"])
    .where("code", "=", code)
    .where("usesLeft", ">", 0)
    .where("expiresAt", ">", now)
    .executeTakeFirst();

/**
 * Looks a code up for someone with no account, whose guesses can only be counted by their network.
 * A squad shares one, so only the first asking of a wrong code counts, and a code that was asked
 * for within the hour is answered even once the limit is reached.
 */
export const previewInvite = async (
  { transact, now }: Pick<Context, "transact" | "now">,
  ip: string,
  code: string,
) => {
  const network = `codes from ${normalizeIP(ip)}`;
  const at = now();
  const invite = await transact(async (trx) => {
    // Counted first and given back, so that guesses made at the same time take turns.
    const guesses = await countUse(trx, network, at, at + HOUR_MS);
    const askings = await countUse(trx, `${network} ${code}`, at, at + HOUR_MS);
    const isNew = askings.count === 1;
    if (isNew && guesses.count > WRONG_CODES_PER_NETWORK) {
      const minutes = Math.ceil((guesses.expiresAt - at) / MINUTE_MS);
      throw new Refusal("too_many_attempts", `Too many wrong codes. Try again in ${minutes} min`);
    }
    const found = await findLiveInvite(trx, code, at);
    if (found || !isNew) {
      await trx
        .updateTable("attempts")
        .set({ count: guesses.count - 1 })
        .where("key", "=", hashToken(network))
        .execute();
    }
    return found;
  });
  if (!invite) throw invalidCode();
  const { role, ...team } = invite;
  return { team, role };
};
