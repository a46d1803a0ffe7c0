import { isStaff } from "@athlete-monitor/domain/roles";
import type { Db } from "../db/tables";
import { rememberAsStaff } from "../teams/memberships";
import type { LaterAccess } from "./laterDatabase";

type User = LaterAccess["users"][number];

/** The id, or null for someone who signed up after the backup. */
export const idIfRestored = (trx: Db, id: string | null) =>
  trx.selectFrom("users").select("id").where("id", "=", id);

/** Of the `wanted` addresses by user id, those that no account which stays as it is has. */
const freeAddresses = (wanted: Map<string, string>, restored: User[]): Map<string, string> => {
  const kept = new Set(restored.filter(({ id }) => !wanted.has(id)).map(({ email }) => email));
  const free = new Map([...wanted].filter(([, email]) => !kept.has(email)));
  return free.size === wanted.size ? free : freeAddresses(free, restored);
};

/** Reapplies passwords, addresses and what sign-in codes did. Returns how many passwords it changed. */
export const reapplyAccounts = async (trx: Db, later: LaterAccess): Promise<number> => {
  const users = await trx.selectFrom("users").selectAll().execute();
  const restored = new Map(users.map((user) => [user.id, user]));
  const pairs = later.users.flatMap((next) => {
    const own = restored.get(next.id);
    // A closed account has its id for an address.
    const isOpen = own && own.email !== own.id;
    return isOpen && next.passwordChanges >= own.passwordChanges ? [{ own, next }] : [];
  });
  const account = (id: string) => trx.updateTable("users").where("id", "=", id);

  const moved = pairs.filter(({ own, next }) => own.email !== next.email);
  const addresses = freeAddresses(new Map(moved.map(({ next }) => [next.id, next.email])), users);
  // All give theirs up first, since one person may have taken the address that another left.
  for (const id of addresses.keys()) await account(id).set({ email: id }).execute();

  for (const { own, next } of pairs) {
    const { passwordHash, passwordChanges, lastCodeUsedAt } = next;
    const email = addresses.get(own.id) ?? own.email;
    // Whatever undoes the proof of an address raises the count.
    const ownProof = passwordChanges === own.passwordChanges ? own.emailVerifiedAt : null;
    const emailVerifiedAt = email === next.email ? (ownProof ?? next.emailVerifiedAt) : null;
    const lastCode = { lastCodeUsedAt, lastCodeMadeBy: idIfRestored(trx, next.lastCodeMadeBy) };
    await account(own.id)
      .set({ email, emailVerifiedAt, passwordHash, passwordChanges })
      .$if(lastCodeUsedAt !== null, (update) => update.set(lastCode))
      .execute();
  }

  const staff = [
    ...later.users.filter(({ hasBeenStaff }) => hasBeenStaff).map(({ id }) => id),
    // A database from an earlier release says it only here.
    ...later.memberships.filter(({ role }) => isStaff(role)).map(({ userId }) => userId),
  ];
  for (const id of new Set(staff)) await rememberAsStaff(trx, id);

  return pairs.filter(({ own, next }) => own.passwordHash !== next.passwordHash).length;
};
