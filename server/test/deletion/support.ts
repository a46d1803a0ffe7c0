import { execFileSync } from "node:child_process";
import { sql } from "kysely";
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
