import type { Db } from "./tables";

/** The other servers on the same database. */
export interface Peers {
  /** Passes a text of under 8,000 bytes to each of them. */
  tell: (message: string) => void;
  /** Called with each text that one of them tells, and with null when some may have been lost. */
  onMessage: (listener: (message: string | null) => void) => void;
}

export interface Database {
  db: Db;
  /** The same database, for statements that may rightly take minutes, such as rewriting a table. */
  untimedDb: Db;
  /**
   * Runs `work` atomically, and resolves once it is durable. `work` may await only queries on its
   * own `trx`: on SQLite there is one connection, so the outer `db` would wait for ever.
   */
  transact: <T>(work: (trx: Db) => Promise<T>) => Promise<T>;
  close: () => Promise<void>;
  /** Only on PostgreSQL. */
  peers?: Peers;
  /** Only on PostgreSQL: whether an error means that the database is not answering. */
  isOutage?: (error: Error) => boolean;
}
