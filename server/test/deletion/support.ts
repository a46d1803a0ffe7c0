import { execFileSync } from "node:child_process";
import { sql } from "kysely";
import { POSTGRES_URL } from "../support/testDatabase";
import type { TestServer } from "../support/testServer";
import { waitUntil } from "../support/waitUntil";

export const allDone = ({ context: { db } }: TestServer) =>
  waitUntil(
    async () =>
      !(await db
        .selectFrom("deletionRequests")
        .select("id")
        .where("status", "=", "received")
        .executeTakeFirst()),
  );

/** The tables that have `text` in any column. */
export const tablesHolding = async ({ context: { db } }: TestServer, text: string) => {
  const holding = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    if (JSON.stringify(rows).includes(text)) holding.push(name);
  }
  return holding.sort();
};

const PRINT_FOLDER = `for (const name of fs.readdirSync(".")) process.stdout.write(fs.readFileSync(name))`;

/** Every byte of the data folder. Read by another process: closing a file here would drop SQLite's locks. */
export const bytesOnDisk = ({ env }: TestServer) =>
  execFileSync(process.execPath, ["-e", PRINT_FOLDER], { cwd: env.DATA_DIR, maxBuffer: 2 ** 28 });

/** Whether any file of the database holds `text`. PostgreSQL reads its own, which takes a superuser. */
export const filesHold = async (server: TestServer, text: string) => {
  if (!POSTGRES_URL) return bytesOnDisk(server).includes(text);
  const { db } = server.context;
  await sql`checkpoint`.execute(db);
  const { rows } = await sql`select name
    from pg_database, concat('base/', oid, '/') folder, pg_ls_dir(folder) name
    where datname = current_database()
      and position(${Buffer.from(text)} in pg_read_binary_file(folder || name, 0, 1 << 26, true)) > 0
  `.execute(db);
  return rows.length > 0;
};
