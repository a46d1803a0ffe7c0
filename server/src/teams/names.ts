import { sql } from "kysely";
import { lockUser } from "../access/locks";
import type { Db } from "../db/tables";

/** The name by which a team knows the user whose id is in `column`. Null if the account is gone. */
export const nameInTeam = (teamId: string, column: string) =>
  sql<string | null>`(
    select coalesce(place."knownAs", named."displayName") from users as named
    left join memberships as place on place."teamId" = ${teamId} and place."userId" = named.id
    where named.id = ${sql.ref(column)})`;

/** The teams that the user has left keep the name that they knew. */
export const renameUser = async (trx: Db, userId: string, displayName: string): Promise<void> => {
  const { displayName: knownAs } = await lockUser(trx, userId);
  await trx
    .updateTable("memberships")
    .set({ knownAs })
    .where((eb) => eb.and({ userId, status: "removed" }))
    .where("knownAs", "is", null)
    .execute();
  await trx.updateTable("users").set({ displayName }).where("id", "=", userId).execute();
};
