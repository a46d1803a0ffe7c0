import { blame, type Settings } from "../settings/settings";
import type { Db } from "./tables";

/** The other servers on the same database. */
export interface Peers {
  /** Passes a text of under 8,000 bytes to each of them. */
  tell: (message: string) => void;
  /** Called with each text that one of them tells, and with null when some may have been lost. */
  onMessage: (listener: (message: string | null) => void) => void;
  /** False from when the database stops answering until it answers again. */
  readonly isLinked: boolean;
}

export interface Database {
  /** `db.destroy()` closes everything that was opened with it. */
  db: Db;
  /**
   * Runs `work` atomically, and resolves once it is durable. `work` may await only queries on its
   * own `trx`: on SQLite there is one connection, so the outer `db` would wait for ever.
   */
  transact: <T>(work: (trx: Db) => Promise<T>) => Promise<T>;
  /** Only on PostgreSQL. */
  peers?: Peers;
}

/** Opens and migrates the database. Only its driver is loaded, which keeps the process small. */
export const openDatabase = ({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> =>
  DATABASE_URL
    ? blame("DATABASE_URL", async () => (await import("./postgres")).openPostgres(DATABASE_URL))
    : blame("DATA_DIR", async () => (await import("./sqlite")).openDataDir(DATA_DIR));
