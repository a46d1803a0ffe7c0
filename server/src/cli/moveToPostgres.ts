import { holdDataDir } from "../db/dataDir";
import type { Settings } from "../settings/settings";
import { copyToPostgres } from "./copyRows";
import { existingSqliteFile } from "./databaseFiles";

export const moveToPostgres = async ({ DATABASE_URL, DATA_DIR }: Settings): Promise<void> => {
  if (!DATABASE_URL) throw new Error("DATABASE_URL: is required, and names the database to fill");
  const file = existingSqliteFile(DATA_DIR);
  // A running server would go on taking check-ins that the copy lacks.
  const release = holdDataDir(DATA_DIR, "alone");
  const count = await copyToPostgres(file, DATABASE_URL).finally(release);
  console.log(`Copied ${count} rows. Start the server with the same DATABASE_URL.`);
  console.log(`${DATA_DIR} still holds the old copy: delete it within 30 days.`);
};
