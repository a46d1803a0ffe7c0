import type { Insertable } from "kysely";
import { prepared } from "./prepared";
import type { Db, Tables } from "./tables";

/** Enough to save PostgreSQL round trips, and few enough that a table has few forms to compile. */
const ROWS_AT_ONCE = 96;

type AnyRow = Record<string, string | number | null>;
const inserters = new Map<keyof Tables, (trx: Db, rows: AnyRow[]) => Promise<unknown>>();

/** For thousands of rows with the same columns, whose statements would take long to build afresh. */
export const insertMany = async <Table extends keyof Tables>(
  trx: Db,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> => {
  const insert =
    inserters.get(table) ??
    prepared((db, some: AnyRow[]) => db.insertInto<keyof Tables>(table).values(some));
  inserters.set(table, insert);
  for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
    await insert(trx, rows.slice(start, start + ROWS_AT_ONCE));
  }
};
