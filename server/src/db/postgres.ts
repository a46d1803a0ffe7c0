import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import type { Database } from "./database";
import type { Tables } from "./tables";

const CONNECT_TIMEOUT_MS = 10_000;

export const openPostgres = (connectionString: string): Database => {
  // Instants and counts are 64-bit, and pg would return them as strings.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // Without listeners, a dropped connection would end the process. The pool opens a new one.
  pool.on("error", (error) => console.warn(`Lost an idle database connection: ${error.message}`));
  pool.on("connect", (client) =>
    client.on("error", () => {
      // The query in progress rejects with the same error, and an idle client's reaches the pool.
    }),
  );
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  return { db, transact: (work) => db.transaction().execute(work) };
};
