import type { Database } from "./database";
import type { Db } from "./tables";

/** Bounds how long one commit keeps other requests waiting. */
const MAX_GROUP = 64;

interface Connection {
  run: (statement: string) => void;
  isInTransaction: () => boolean;
}

interface Write {
  /** Does the work, and returns what tells its caller of the result. */
  perform: (trx: Db) => Promise<() => void>;
  reject: (error: unknown) => void;
}

/**
 * Transactions for SQLite. Writes that arrive together share one commit, and so one fsync. Each has
 * a savepoint, so it fails alone, and none hears of its result before the commit is on disk.
 */
export const groupCommit = (db: Db, { run, isInTransaction }: Connection): Database["transact"] => {
  const waiting: Write[] = [];

  const attempt = async (trx: Db, { perform, reject }: Write) => {
    run("savepoint work");
    const report = await perform(trx).catch((error: unknown) => {
      // A full disk ends the whole transaction, and the others' work with it.
      if (!isInTransaction()) throw error;
      run("rollback to work");
      return () => reject(error);
    });
    run("release work");
    return report;
  };

  const commitTogether = async (trx: Db, group: Write[]) => {
    run("begin immediate");
    try {
      const reports = [];
      for (const write of group) reports.push(await attempt(trx, write));
      run("commit");
      return reports;
    } finally {
      if (isInTransaction()) run("rollback");
    }
  };

  const flush = () => {
    const group = waiting.splice(0, MAX_GROUP);
    if (waiting.length > 0) setImmediate(flush);
    db.connection()
      .execute((trx) => commitTogether(trx, group))
      .then(
        (reports) => reports.forEach((report) => report()),
        (error: unknown) => group.forEach(({ reject }) => reject(error)),
      );
  };

  return (work) =>
    new Promise((resolve, reject) => {
      const perform = async (trx: Db) => {
        const result = await work(trx);
        return () => resolve(result);
      };
      if (waiting.push({ perform, reject }) === 1) setImmediate(flush);
    });
};
