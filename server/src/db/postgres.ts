import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import type { Database } from "./database";
import { migrate } from "./migrate";
import { PostgresPeers } from "./postgresPeers";
import type { Db, Tables } from "./tables";

const CONNECT_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 30_000;
/** A server that vanishes inside a transaction keeps its locks from the others this long at most. */
const ABANDONED_TRANSACTION_MS = 60_000;

/** PostgreSQL's codes for a broken connection, too many connections, and a shutdown or start. */
const OUTAGE_CODES = /^(08|53300|57P)/;
/** The errors that `pg` makes itself have no code. */
const OUTAGE_MESSAGES = /timeout|Connection terminated|not queryable/;

const isOutage = (error: Error) =>
  error instanceof pg.DatabaseError
    ? OUTAGE_CODES.test(error.code ?? "")
    : "syscall" in error || error instanceof AggregateError || OUTAGE_MESSAGES.test(error.message);

const connect = (config: pg.PoolConfig): Db => {
  // This is not a start-up parameter, because PgBouncer would refuse that.
  const onConnect = (client: pg.ClientBase): unknown =>
    client.query(`set idle_in_transaction_session_timeout = ${ABANDONED_TRANSACTION_MS}`);
  const pool = new pg.Pool({ ...config, onConnect });
  // Without listeners, a dropped connection would end the process. The pool opens a new one.
  pool.on("error", (error) => console.warn(`Lost an idle database connection: ${error.message}`));
  pool.on("connect", (client) =>
    client.on("error", () => {
      // The query in progress rejects with the same error, and an idle client's reaches the pool.
    }),
  );
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
};

export const openPostgres = async (connectionString: string): Promise<Database> => {
  // Instants and counts are 64-bit, and pg would return them as strings.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const untimed = {
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
  };
  const timed = { ...untimed, query_timeout: STATEMENT_TIMEOUT_MS };

  const untimedDb = connect(untimed);
  await migrate(untimedDb);
  const db = connect(timed);
  const peers = new PostgresPeers(timed);
  await peers.start();
  return {
    db,
    untimedDb,
    transact: (work) => db.transaction().execute(work),
    close: async () => void (await Promise.all([peers.close(), db.destroy(), untimedDb.destroy()])),
    peers,
    isOutage,
  };
};
