import { resolve } from "node:path";
import { DAY_MS } from "@athlete-monitor/domain/calendar";
import { parse } from "pg-connection-string";
import type { Context } from "../context/context";

const BACKUP_DUE_MS = 2 * DAY_MS;

const placeOf = ({ DATABASE_URL, DATA_DIR }: Context["settings"]) => {
  if (!DATABASE_URL) return `the SQLite database in ${resolve(DATA_DIR)}`;
  const { database, host, port } = parse(DATABASE_URL);
  return `the PostgreSQL database ${database ?? ""} at ${host || "localhost"}:${port || 5432}`;
};

/** Holds no password. */
export const describeDatabase = async ({ db, settings }: Context): Promise<string> => {
  const countOf = async (table: "teams" | "users") => {
    const { count } = await db
      .selectFrom(table)
      .select((eb) => eb.fn.countAll<number>().as("count"))
      .executeTakeFirstOrThrow();
    return count;
  };
  const [teams, accounts] = [await countOf("teams"), await countOf("users")];
  const content = accounts === 0 ? "It is empty." : `Teams: ${teams}. Accounts: ${accounts}.`;
  return `Opened ${placeOf(settings)}. ${content}`;
};

/** Undefined unless a backup is overdue. A new club's two days count from its first account. */
export const backupWarning = async ({ db, now }: Context): Promise<string | undefined> => {
  const last = await db.selectFrom("lastBackup").select("madeAt").executeTakeFirst();
  const { foundedAt } = await db
    .selectFrom("users")
    .select((eb) => eb.fn.min<number | null>("createdAt").as("foundedAt"))
    .executeTakeFirstOrThrow();
  const since = last?.madeAt ?? foundedAt;
  // A backup dated ahead must not keep the warning quiet until then.
  if (since === null || Math.abs(now() - since) <= BACKUP_DUE_MS) return undefined;
  const lastOne = last ? `The last was at ${new Date(since).toISOString()}` : "None is on record";
  return `No backup for two days. ${lastOne}. See Backups in docs/self-hosting.md`;
};
