import { HOUR_MS } from "@athlete-monitor/domain/calendar";
import { normalizeIP } from "@fastify/rate-limit";
import { countUse } from "../access/allowance";
import { hashToken } from "../access/signIns";
import type { Context } from "../context/context";
import type { Db } from "../db/tables";
import { Refusal, tooManyAttempts } from "../http/refusal";

/** Well above a squad's typos, and under one in a million of the possible codes. */
export const WRONG_CODES_PER_NETWORK = 100;

export const invalidCode = () => new Refusal("invalid_code", undefined, "code");

export const findLiveInvite = (trx: Db, code: string, now: number) =>
  trx
    .selectFrom("invites")
    .innerJoin("teams", "teams.id", "invites.teamId")
    .select(["teams.id", "teams.name", "invites.role"])
    .where("code", "=", code)
    .where("usesLeft", ">", 0)
    .where("expiresAt", ">", now)
    .executeTakeFirst();

const wasAsked = (db: Db, asking: string, now: number) =>
  db
    .selectFrom("attempts")
    .select("key")
    .where("key", "=", hashToken(asking))
    .where("expiresAt", ">", now)
    .executeTakeFirst();

/**
 * Looks a code up for someone with no account, whose guesses can only be counted by their network.
 * A squad shares one, so only the first asking of a wrong code counts, and a code that was asked
 * for within the hour is answered even once the limit is reached.
 */
export const previewInvite = async ({ db, transact, now }: Context, ip: string, code: string) => {
  const network = `codes from ${normalizeIP(ip)}`;
  const asking = `${network} ${code}`;
  const at = now();

  const findAsGuess = async (trx: Db) => {
    // Counted first and given back, so that guesses made at the same time take turns.
    const guesses = await countUse(trx, network, at, at + HOUR_MS);
    const isNew = (await countUse(trx, asking, at, at + HOUR_MS)).count === 1;
    if (isNew && guesses.count > WRONG_CODES_PER_NETWORK) {
      throw tooManyAttempts("tries", guesses.expiresAt - at);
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
  };

  // After its first member, a squad does not queue for the network's row.
  const isKnown = await wasAsked(db, asking, at);
  const invite = await (isKnown ? findLiveInvite(db, code, at) : transact(findAsGuess));
  if (!invite) throw invalidCode();
  const { role, ...team } = invite;
  return { team, role };
};
