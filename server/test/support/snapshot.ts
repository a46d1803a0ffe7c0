import { sql } from "kysely";
import { processDeletions } from "../../src/deletion/process";
import { reapplyRevocations } from "../../src/restore/reapply";
import type { TestServer } from "./testServer";

/**
 * A backup of a running SQLite server, and the function that restores it in place. It is the
 * commands' work without their files and restart, which `ops/restore.test.ts` covers.
 */
export const takeSnapshot = async ({ context }: TestServer) => {
  const tables = await context.transact(async (trx) => {
    const { rows: names } = await sql<{ name: string }>`select name from sqlite_master
      where type = 'table' and name not like 'kysely%' and name not like 'sqlite%'
      order by rowid`.execute(trx);
    const read = async ({ name }) => ({
      name,
      rows: await trx.selectFrom(name).selectAll().execute(),
    });
    return Promise.all(names.map(read));
  });

  /** `forgetsDeletions` is a restore over a database that cannot be read. */
  return async ({ forgetsDeletions = false } = {}) => {
    await processDeletions(context);
    await context.transact(async (trx) => {
      const requests = await trx.selectFrom("deletionRequests").selectAll().execute();
      for (const { name } of tables.toReversed()) await trx.deleteFrom(name).execute();
      for (const { name, rows } of tables) {
        if (rows.length > 0) await trx.insertInto(name).values(rows).execute();
      }
      if (!forgetsDeletions) await reapplyRevocations(trx, [{ requests }]);
    });
    await processDeletions(context);
  };
};
