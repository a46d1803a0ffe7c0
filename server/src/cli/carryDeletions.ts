import Sqlite from "better-sqlite3";
import { openSqlite } from "../db/sqlite";
import type { Tables } from "../db/tables";
import { repeatRequests } from "../deletion/repeat";

type Request = Tables["deletionRequests"];

/** Changes nothing in the file, which may be damaged or from an earlier release. */
export const readDeletions = (file: string): Request[] => {
  const sqlite = new Sqlite(file, { fileMustExist: true, readonly: true });
  try {
    return sqlite
      .prepare<[], Omit<Request, "userHash">>(`select * from "deletionRequests"`)
      .all()
      .map((row) => ({ userHash: null, ...row }));
  } finally {
    sqlite.close();
  }
};

/** Migrates a copy of a backup, and carries out in it the requests that it has not heard of. */
export const carryDeletions = async (file: string, requests: Request[]) => {
  const { db, transact } = await openSqlite(file);
  return transact((trx) => repeatRequests(trx, requests)).finally(() => db.destroy());
};
