import Sqlite from "better-sqlite3";
import type { Selectable } from "kysely";
import { hashToken } from "../access/signIns";
import type { Tables } from "../db/tables";
import { messageOf } from "../settings/settings";

export type Standing = Pick<
  Tables["memberships"],
  "teamId" | "userId" | "role" | "status" | "joinedAt" | "roleSince" | "roleOrder" | "dataDeletedAt"
>;

/** Who could get in, and as what, in a later database. */
export interface LaterAccess {
  users: Selectable<Tables["users"]>[];
  memberships: Standing[];
  invites: Pick<Tables["invites"], "code" | "usesLeft" | "createdAt" | "expiresAt">[];
  signIns: Pick<Tables["signIns"], "id" | "expiresAt">[];
  tokens: Tables["tokens"][];
}

/** What a restore takes from a later database. `access` is missing where those tables are damaged. */
export interface Later {
  requests: Tables["deletionRequests"][];
  access?: LaterAccess;
}

const rowsOf = <Row>(sqlite: Sqlite.Database, table: keyof Tables, columns = "*") =>
  sqlite.prepare<[], Row>(`select ${columns} from "${table}"`).all();

const readStandings = (sqlite: Sqlite.Database) => {
  const columns = sqlite.prepare("select * from memberships").columns();
  // A database from before this column gets the value that the migration would give it.
  const order = columns.some(({ name }) => name === "roleOrder") ? "roleOrder" : "roleSince";
  return rowsOf<Standing>(
    sqlite,
    "memberships",
    `"teamId", "userId", role, status, "joinedAt", "roleSince", "dataDeletedAt",
      "${order}" as "roleOrder"`,
  );
};

/** These stand for the columns that earlier releases lack. */
const USER_DEFAULTS = {
  passwordChanges: 0,
  hasBeenStaff: 0,
  lastCodeUsedAt: null,
  lastCodeMadeBy: null,
} as const;

const readAccess = (sqlite: Sqlite.Database): LaterAccess => ({
  users: rowsOf<Omit<LaterAccess["users"][number], keyof typeof USER_DEFAULTS>>(
    sqlite,
    "users",
  ).map((user) => ({ ...USER_DEFAULTS, ...user })),
  memberships: readStandings(sqlite),
  invites: rowsOf(sqlite, "invites", `code, "usesLeft", "createdAt", "expiresAt"`),
  signIns: rowsOf(sqlite, "signIns", `id, "expiresAt"`),
  tokens: rowsOf(sqlite, "tokens"),
});

const read = (file: string): Later => {
  const sqlite = new Sqlite(file, { fileMustExist: true, readonly: true });
  try {
    const requests = rowsOf<Omit<Tables["deletionRequests"], "userHash">>(
      sqlite,
      "deletionRequests",
    ).map((row) => ({ userHash: null, ...row }));
    try {
      return { requests, access: readAccess(sqlite) };
    } catch (error) {
      // Damage to these tables must not cost the requests, which were read.
      console.warn(
        `The accounts and rosters in ${file} cannot be read (${messageOf(error)}).\n` +
          "Removed people, old roles, passwords, codes and sign-ins are back as in the backup.",
      );
      return { requests };
    }
  } finally {
    sqlite.close();
  }
};

/**
 * Reads what a restore needs from a later database of the club that has `userIds`. Changes nothing
 * in the file, which may be damaged or from an earlier release.
 */
export const readLater = (file: string, userIds: string[]): Later => {
  const later = read(file);
  if (!later.access) return later;
  const known = new Set([
    ...later.access.users.map(({ id }) => hashToken(id)),
    ...later.requests.map(({ userHash }) => userHash),
  ]);
  // A server that finds its database gone starts a new one, which knows of nothing taken away.
  if (!userIds.some((id) => known.has(hashToken(id)))) {
    throw new Error("it is empty or another club's");
  }
  return later;
};
