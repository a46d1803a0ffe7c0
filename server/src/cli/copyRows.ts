import type Sqlite from "better-sqlite3";
import { sql, type Kysely } from "kysely";
import { privateFile } from "../db/dataDir";
import { openPostgres } from "../db/postgres";
import { openSqlite } from "../db/sqlite";
import type { Db } from "../db/tables";
import { blame } from "../settings/settings";
import { usingSqlite } from "./databaseFiles";

// Both databases store every value alike, so rows cross unchanged, whatever their table.
type Row = Record<string, unknown>;
type AnyDb = Kysely<Record<string, Row>>;

const BATCH_ROWS = 500;

/** In the order of their creation, which puts each after those that it refers to. */
const tablesOf = (sqlite: Sqlite.Database) =>
  sqlite
    .prepare<[], string>(
      `select name from sqlite_master where type = 'table'
        and name not like 'kysely%' and name not like 'sqlite%' order by rowid`,
    )
    .pluck()
    .all();

/** Brings a SQLite file to this release's schema first, so that its tables match PostgreSQL's. */
const usingBoth = async <T>(
  file: string,
  url: string,
  work: (sqlite: Sqlite.Database, postgres: Db) => Promise<T>,
) => {
  await (await openSqlite(file)).close();
  const { untimedDb, close } = await blame("DATABASE_URL", () => openPostgres(url));
  return usingSqlite(file, (sqlite) => work(sqlite, untimedDb)).finally(close);
};

const refuseUnlessEmpty = async (trx: AnyDb, tables: string[]) => {
  // No server may add a row between this check and the commit.
  await sql`lock table ${sql.join(tables.map((table) => sql.table(table)))} in exclusive mode`.execute(
    trx,
  );
  for (const table of tables) {
    if (await trx.selectFrom(table).selectAll().limit(1).executeTakeFirst()) {
      throw new Error("DATABASE_URL: the database holds data already. Name a new, empty one");
    }
  }
};

/** Copies every row in one transaction, and returns their number. */
export const copyToPostgres = (file: string, url: string): Promise<number> =>
  usingBoth(file, url, (sqlite, postgres) =>
    (postgres as unknown as AnyDb).transaction().execute(async (trx) => {
      const tables = tablesOf(sqlite);
      await refuseUnlessEmpty(trx, tables);
      let count = 0;
      for (const table of tables) {
        const batch: Row[] = [];
        const insert = () => trx.insertInto(table).values(batch.splice(0)).execute();
        for (const row of sqlite.prepare<[], Row>(`select * from "${table}"`).iterate()) {
          count++;
          if (batch.push(row) === BATCH_ROWS) await insert();
        }
        if (batch.length > 0) await insert();
        await sql`analyze ${sql.table(table)}`.execute(trx);
      }
      return count;
    }),
  );

/** Fills a new SQLite file with every row as it stood at one moment. */
export const copyFromPostgres = (url: string, file: string): Promise<void> =>
  usingBoth(privateFile(file), url, (sqlite, postgres) =>
    postgres
      .transaction()
      .setIsolationLevel("repeatable read")
      .execute(async (trx) => {
        sqlite.exec("pragma journal_mode = delete; begin");
        for (const table of tablesOf(sqlite)) {
          const columns = sqlite.prepare(`select * from "${table}"`).columns();
          const values = columns.map(({ name }) => `@${name}`).join();
          const insert = sqlite.prepare(`insert into "${table}" values (${values})`);
          await sql`declare copied cursor for select * from ${sql.table(table)}`.execute(trx);
          let rows: Row[];
          do {
            ({ rows } = await sql<Row>`fetch ${sql.lit(BATCH_ROWS)} from copied`.execute(trx));
            for (const row of rows) insert.run(row);
          } while (rows.length > 0);
          await sql`close copied`.execute(trx);
        }
        sqlite.exec("commit");
      }),
  );
