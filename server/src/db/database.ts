import type { Settings } from "../settings";
import { migrate } from "./migrate";
import type { Db } from "./tables";

export interface Database {
  db: Db;
  /**
   * Runs `work` atomically, and resolves once it is durable. `work` may await only queries on its
   * own `trx`: on SQLite there is one connection, so the outer `db` would wait for ever.
   */
  transact: <T>(work: (trx: Db) => Promise<T>) => Promise<T>;
}

export const openDatabase = async ({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> => {
  // Only the driver in use is loaded, which keeps the start quick and the process small.
  const database = DATABASE_URL
    ? (await import("./postgres")).openPostgres(DATABASE_URL)
    : (await import("./sqlite")).openSqlite(DATA_DIR);
  try {
    await migrate(database.db, !DATABASE_URL);
  } catch (error) {
    await database.db.destroy();
    throw error;
  }
  return database;
};
