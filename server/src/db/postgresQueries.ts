import {
  Kysely,
  PostgresAdapter,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
} from "kysely";
import type pg from "pg";
import type { Database } from "./database";
import { statementName } from "./statementNames";
import type { Db, Tables } from "./tables";
import { together } from "./together";

/** `prepared` keeps its queries by adapter, so the pool and its transactions share one. */
const adapter = new PostgresAdapter();

class SharedAdapterDialect extends PostgresDialect {
  override createAdapter() {
    return adapter;
  }
}

const kyselyOn = (pool: PostgresPool): Db =>
  new Kysely<Tables>({ dialect: new SharedAdapterDialect({ pool }) });

/** Statements that are sent in one turn of the event loop share a packet. */
const send = (client: pg.PoolClient, text: string, values: unknown[] = []) => {
  const { stream } = client.connection;
  stream.cork();
  process.nextTick(() => stream.uncork());
  return client.query({ name: statementName(text), text, values });
};

const lend = (client: pg.PoolClient, release: PostgresPoolClient["release"]) =>
  ({
    query: (text: string, values: unknown[]) => send(client, text, values),
    release,
  }) as unknown as PostgresPoolClient;

/** Queries and transactions on a pool of pipelining connections. */
export const queriesOn = (
  pool: pg.Pool,
  end: () => Promise<void>,
): Pick<Database, "db" | "transact"> => {
  // Kysely's own transactions wait for each answer before they send the next statement.
  const handles = new WeakMap<pg.PoolClient, Db>();
  const handleOn = (client: pg.PoolClient) => {
    let handle = handles.get(client);
    if (!handle) {
      const held = lend(client, () => undefined);
      handle = kyselyOn({ connect: async () => held, end });
      handles.set(client, handle);
    }
    return handle;
  };

  const connect = async () => {
    const client = await pool.connect();
    return lend(client, (isBroken) => client.release(isBroken));
  };

  const transact: Database["transact"] = async (work) => {
    const client = await pool.connect();
    try {
      const [, result] = await together([send(client, "begin"), work(handleOn(client))]);
      const { command } = await send(client, "commit");
      // PostgreSQL answers so, with no error, once any statement of the transaction has failed.
      if (command === "ROLLBACK") throw new Error("The transaction was rolled back");
      client.release();
      return result;
    } catch (error) {
      // A connection that cannot roll back is closed, which ends its transaction too.
      await send(client, "rollback").then(
        () => client.release(),
        (failure: Error) => client.release(failure),
      );
      throw error;
    }
  };

  return { db: kyselyOn({ connect, end }), transact };
};
