import { blame, type Settings } from "../settings/settings";
import type { Database } from "./database";

/** Opens and migrates the database. Only its driver is loaded, which keeps the process small. */
export const openDatabase = ({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> =>
  DATABASE_URL
    ? blame("DATABASE_URL", async () => (await import("./postgres")).openPostgres(DATABASE_URL))
    : blame("DATA_DIR", async () => (await import("./sqlite")).openDataDir(DATA_DIR));
