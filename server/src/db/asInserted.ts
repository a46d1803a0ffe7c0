import { sql, type RawBuilder } from "kysely";

/** For an upsert's `doUpdateSet`: each column takes the value that was to be inserted. */
export const asInserted = (columns: string[]): Record<string, RawBuilder<unknown>> =>
  Object.fromEntries(columns.map((column) => [column, sql.ref(`excluded.${column}`)]));
