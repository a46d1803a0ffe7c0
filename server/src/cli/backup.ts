import { existsSync, mkdtempSync, renameSync, rmSync } from "node:fs";
import { dirname, join } from "node:path";
import { privateFile } from "../db/dataDir";
import type { Settings } from "../settings/settings";
import { copyFromPostgres } from "./copyRows";
import { checkDatabase, existingSqliteFile, flush, usingSqlite } from "./databaseFiles";

/** A backup is one SQLite file, whichever database it came from. It gets its name only when whole. */
export const backup = async ({ DATABASE_URL, DATA_DIR }: Settings, file: string): Promise<void> => {
  if (existsSync(file)) throw new Error(`${file} exists already. Name a new file`);
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}`);
  const scratch = mkdtempSync(`${file}.partial-`);
  const draft = privateFile(join(scratch, "backup"));
  try {
    if (DATABASE_URL) await copyFromPostgres(DATABASE_URL, draft);
    else {
      // One read transaction, which does not block writers, and copies no freed pages.
      await usingSqlite(existingSqliteFile(DATA_DIR), (sqlite) =>
        sqlite.prepare("vacuum into ?").run(draft),
      );
    }
    await checkDatabase(draft, "The database");
    flush(draft);
    renameSync(draft, file);
    flush(dirname(file));
  } finally {
    rmSync(scratch, { recursive: true });
  }
  console.log(`Backed up to ${file}. It holds health data: delete it within 30 days.`);
};
