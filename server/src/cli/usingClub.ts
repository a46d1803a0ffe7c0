import Sqlite from "better-sqlite3";
import { Kysely, PostgresDialect, SqliteDialect } from "kysely";
import pg from "pg";
import { holdDataDir, sqliteFile } from "../db/dataDir";
import type { Db, Tables } from "../db/tables";
import { blame, type Settings } from "../settings/settings";
import { requireSqliteFile } from "./databaseFiles";

/** Long enough to outwait a server's rewrite of the file after a deletion. */
const WAIT_MS = 60_000;

export const hasTable = async (db: Db, table: keyof Tables): Promise<boolean> =>
  (await db.introspection.getTables()).some(({ name }) => name === table);

/** A club whose members have all closed their accounts still has their requests. */
const holdsClub = async (db: Db) => {
  if (!(await hasTable(db, "deletionRequests"))) return false;
  const anyOf = (table: "users" | "deletionRequests") =>
    db.selectFrom(table).select("id").limit(1).executeTakeFirst();
  return Boolean((await anyOf("users")) ?? (await anyOf("deletionRequests")));
};

const dialectOf = ({ DATABASE_URL: connectionString, DATA_DIR }: Settings) =>
  connectionString
    ? new PostgresDialect({
        pool: new pg.Pool({ connectionString, connectionTimeoutMillis: WAIT_MS }).on(
          "error",
          (error) => console.warn(`Lost an idle database connection: ${error.message}`),
        ),
      })
    : new SqliteDialect({
        database: async () =>
          new Sqlite(sqliteFile(DATA_DIR), { fileMustExist: true, timeout: WAIT_MS }),
      });

/**
 * Gives `work` the club's database as it is, not migrated. An empty one is refused untouched: it
 * means a wrong setting or a lost database, and its backups would push out the real ones.
 */
export const usingClub = async <T>(settings: Settings, work: (db: Db) => Promise<T>) => {
  const { DATABASE_URL, DATA_DIR } = settings;
  if (!DATABASE_URL) requireSqliteFile(DATA_DIR);
  const release = DATABASE_URL ? undefined : holdDataDir(DATA_DIR, "shared");
  const db = new Kysely<Tables>({ dialect: dialectOf(settings) });
  try {
    await blame(DATABASE_URL ? "DATABASE_URL" : "DATA_DIR", async () => {
      if (!(await holdsClub(db))) throw new Error("the database is empty: nobody has signed up");
    });
    return await work(db);
  } finally {
    await db.destroy();
    release?.();
  }
};
