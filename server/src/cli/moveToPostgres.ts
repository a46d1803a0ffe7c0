import { existsSync, rmSync, writeFileSync } from "node:fs";
import { flush, holdDataDir, movedMarker, setAside, sqliteFile } from "../db/dataDir";
import type { Settings } from "../settings/settings";
import { copyToPostgres } from "./copyRows";
import { requireSqliteFile } from "./databaseFiles";

const MARKER_TEXT = "While this file is here, Athlete Monitor opens no SQLite database here.\n";

export const moveToPostgres = async ({ DATABASE_URL, DATA_DIR }: Settings): Promise<void> => {
  if (!DATABASE_URL) throw new Error("DATABASE_URL: is required, and names the database to fill");
  requireSqliteFile(DATA_DIR);
  // A running server would go on taking check-ins that the copy lacks.
  const release = holdDataDir(DATA_DIR, "alone");
  const marker = movedMarker(DATA_DIR);
  const wasMarked = existsSync(marker);
  try {
    // Before the copy, so that no kill can leave two databases that both take check-ins.
    writeFileSync(marker, MARKER_TEXT, { mode: 0o600 });
    flush(DATA_DIR);
    const count = await copyToPostgres(sqliteFile(DATA_DIR), DATABASE_URL).catch(
      (error: unknown) => {
        if (!wasMarked) rmSync(marker);
        throw error;
      },
    );
    console.log(`Copied ${count} rows. Start the server with the same DATABASE_URL.`);
    console.log(`The old database is kept in ${setAside(DATA_DIR, Date.now())}.`);
  } finally {
    release();
  }
};
