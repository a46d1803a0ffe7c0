import Sqlite from "better-sqlite3";
import { openSqlite } from "../db/sqlite";
import type { Tables } from "../db/tables";
import { repeatHandOvers, type LaterOwners } from "../deletion/heirs";
import { repeatRequests } from "../deletion/repeat";
import { messageOf } from "../settings/settings";

type Request = Tables["deletionRequests"];

/** What a restore takes from a later database. */
export interface Deletions {
  requests: Request[];
  owners: LaterOwners;
}

const readOwners = (sqlite: Sqlite.Database): LaterOwners => {
  try {
    const rows = sqlite
      .prepare<[], Tables["users"] & { teamId: string }>(
        `select teams.id as "teamId", users.* from teams join users on users.id = "ownerId"`,
      )
      .all();
    return new Map(rows.map(({ teamId, ...owner }) => [teamId, owner]));
  } catch (error) {
    // Damage to these tables must not cost the requests, which were read.
    console.warn(`The teams' later owners cannot be read (${messageOf(error)}).`);
    return new Map();
  }
};

/** Changes nothing in the file, which may be damaged or from an earlier release. */
export const readDeletions = (file: string): Deletions => {
  const sqlite = new Sqlite(file, { fileMustExist: true, readonly: true });
  try {
    const requests = sqlite
      .prepare<[], Omit<Request, "userHash">>(`select * from "deletionRequests"`)
      .all()
      .map((row) => ({ userHash: null, ...row }));
    return { requests, owners: readOwners(sqlite) };
  } finally {
    sqlite.close();
  }
};

/** Migrates a copy of a backup, and carries out in it the requests that it has not heard of. */
export const carryDeletions = async (file: string, { requests, owners }: Deletions) => {
  const { db, transact } = await openSqlite(file);
  return transact(async (trx) => ({
    ...(await repeatRequests(trx, requests)),
    ownerless: await repeatHandOvers(trx, owners),
  })).finally(() => db.destroy());
};
