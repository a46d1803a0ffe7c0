import { sql } from "kysely";

/**
 * What every change of a member's role or status sets. `roleOrder` follows the clock where it can,
 * which also ranks the changes of two databases that have parted, but it never goes back.
 */
export const roleStamps = (now: number, leastOrder = now) => ({
  roleSince: now,
  roleOrder: sql<number>`case when memberships."roleOrder" < ${leastOrder}
    then ${leastOrder} else memberships."roleOrder" + 1 end`,
});
