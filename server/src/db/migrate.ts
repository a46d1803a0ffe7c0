import { Migrator } from "kysely";
import { isSqlite } from "./dialect";
import { initial } from "./migrations/001Initial";
import { push } from "./migrations/002Push";
import { deviceKeys } from "./migrations/003DeviceKeys";
import { flags } from "./migrations/004Flags";
import { marks } from "./migrations/005Marks";
import { repeats } from "./migrations/006Repeats";
import { deletions } from "./migrations/007Deletions";
import { week } from "./migrations/008Week";
import { signInCodes } from "./migrations/009SignInCodes";
import { lingering } from "./migrations/010Lingering";
import { backups } from "./migrations/011Backups";
import { stayUp } from "./migrations/012StayUp";
import { roleOrder } from "./migrations/013RoleOrder";
import { usedKeys } from "./migrations/014UsedKeys";
import { shownFlags } from "./migrations/015ShownFlags";
import { accounts } from "./migrations/016Accounts";
import { absences } from "./migrations/017Absences";
import { painAndTalk } from "./migrations/018PainAndTalk";
import { sameAnswers } from "./migrations/019SameAnswers";
import { groups } from "./migrations/020Groups";
import { ownSessions } from "./migrations/021OwnSessions";
import { imports } from "./migrations/022Imports";
import type { Db } from "./tables";

const UNKNOWN_MIGRATION = /previously executed migration \S+ is missing/;

const migratorOf = (db: Db) => {
  const migrations = {
    "001Initial": initial(isSqlite(db)),
    "002Push": push,
    "003DeviceKeys": deviceKeys,
    "004Flags": flags(isSqlite(db)),
    "005Marks": marks,
    "006Repeats": repeats,
    "007Deletions": deletions,
    "008Week": week,
    "009SignInCodes": signInCodes,
    "010Lingering": lingering,
    "011Backups": backups,
    "012StayUp": stayUp(isSqlite(db)),
    "013RoleOrder": roleOrder,
    "014UsedKeys": usedKeys,
    "015ShownFlags": shownFlags,
    "016Accounts": accounts(isSqlite(db)),
    "017Absences": absences(isSqlite(db)),
    "018PainAndTalk": painAndTalk(isSqlite(db)),
    "019SameAnswers": sameAnswers,
    "020Groups": groups,
    "021OwnSessions": ownSessions,
    "022Imports": imports(isSqlite(db)),
  };
  return new Migrator({ db, provider: { getMigrations: async () => migrations } });
};

/** For a command that may run beside an older server, whose database it must not change. */
export const requireMigrated = async (db: Db): Promise<void> => {
  const migrations = await migratorOf(db).getMigrations();
  if (migrations.every(({ executedAt }) => executedAt)) return;
  throw new Error(
    "The database is from an earlier release. Restart the server first, which upgrades it",
  );
};

/** Brings the schema up to date, whole or not at all. On failure it closes the database. */
export const migrate = async (db: Db): Promise<void> => {
  const { error } = await migratorOf(db).migrateToLatest();
  if (!(error instanceof Error)) return;
  await db.destroy();
  throw UNKNOWN_MIGRATION.test(error.message)
    ? new Error("The database is from a newer release, and was not changed. Install that release")
    : error;
};
