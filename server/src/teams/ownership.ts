import type { Db } from "../db/tables";
import { admit } from "./memberships";

/** Makes `heirId` the team's one owner. Whoever owned it stays, as staff. */
export const passTeam = async (trx: Db, teamId: string, heirId: string, now: number) => {
  await trx
    .updateTable("memberships")
    .set({ role: "staff", roleSince: now })
    .where((eb) => eb.and({ teamId, role: "owner" }))
    .execute();
  await admit(trx, teamId, heirId, "owner", now);
  await trx.updateTable("teams").set({ ownerId: heirId }).where("id", "=", teamId).execute();
};
