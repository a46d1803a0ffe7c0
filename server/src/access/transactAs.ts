import type { Access } from "@athlete-monitor/domain/roles";
import type { Context } from "../context/context";
import { Refusal } from "../http/refusal";
import { findStanding, isSameStanding, type Caller } from "./caller";
import { takeTurn } from "./locks";

/**
 * The transactions of one request. Minutes can pass between the guard and a write, as while a body
 * arrives, so each first makes sure that its caller is still who the guard admitted.
 */
export const transactAs = (
  { transact, now }: Context,
  caller: Caller | null,
  access: Access,
): Context["transact"] => {
  if (access === "public" || !caller) return transact;
  const { user, member, signInId } = caller;
  return (work) =>
    transact(async (trx) => {
      // A squad checks in all at once, so athletes do not wait for each other.
      await takeTurn(
        trx,
        user.id,
        member?.team.id,
        member?.role === "athlete" ? "shared" : "alone",
      );
      const standing = await findStanding(trx, signInId, now());
      if (!standing) throw new Refusal("unauthorized");
      if (access !== "signedIn" && !isSameStanding(standing, member))
        throw new Refusal("forbidden");
      return work(trx);
    });
};
