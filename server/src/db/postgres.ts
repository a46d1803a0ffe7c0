import pg from "pg";
import type { Database } from "./database";
import { migrate } from "./migrate";
import { PostgresPeers } from "./postgresPeers";
import { queriesOn } from "./postgresQueries";
import { poolSockets } from "./postgresSockets";

const CONNECT_TIMEOUT_MS = 10_000;
/** A server that vanishes inside a transaction keeps its locks from the others this long at most. */
const ABANDONED_TRANSACTION_MS = 60_000;

export const openPostgres = async (connectionString: string): Promise<Database> => {
  // Instants and counts are 64-bit, and pg would return them as strings.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const config = {
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
  };
  const sockets = poolSockets();
  // Not a start-up parameter, which PgBouncer would refuse.
  const onConnect = (client: pg.ClientBase): unknown =>
    client.query(`set idle_in_transaction_session_timeout = ${ABANDONED_TRANSACTION_MS}`);
  const pool = new pg.Pool({ ...config, pipeline: true, stream: sockets.create, onConnect });
  // Without listeners, a dropped connection would end the process. The pool opens a new one.
  pool.on("error", (error) => console.warn(`Lost an idle database connection: ${error.message}`));
  pool.on("connect", (client) =>
    client.on("error", () => {
      // The query in progress rejects with the same error, and an idle client's reaches the pool.
    }),
  );

  const peers = new PostgresPeers(config, sockets.setSilent);
  const end = async () => void (await Promise.all([peers.close(), pool.end()]));
  const { db, transact } = queriesOn(pool, end);
  await migrate(db);
  await peers.start();
  return { db, transact, peers };
};
