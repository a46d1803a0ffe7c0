import type { Db } from "../db/tables";
import { admit } from "./memberships";
import { roleStamps } from "./roleStamps";

/** Makes `heirId` the team's one owner. Whoever owned it stays, as staff. */
export const passTeam = async (trx: Db, teamId: string, heirId: string, now: number) => {
  const former = await trx
    .updateTable("memberships")
    .set({ role: "staff", ...roleStamps(now) })
    .where((eb) => eb.and({ teamId, role: "owner" }))
    .returning("roleOrder")
    .execute();
  // Each owner ranks after the one before, so that a restore can tell who was the last.
  const leastOrder = Math.max(now, ...former.map(({ roleOrder }) => roleOrder));
  await admit(trx, teamId, heirId, "owner", now, leastOrder);
  await trx.updateTable("teams").set({ ownerId: heirId }).where("id", "=", teamId).execute();
};
