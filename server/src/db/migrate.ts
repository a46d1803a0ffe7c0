import { Migrator } from "kysely";
import { initial } from "./migrations/001Initial";
import type { Db } from "./tables";

export const migrate = async (db: Db, isSqlite: boolean): Promise<void> => {
  const migrations = { "001Initial": initial(isSqlite) };
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error) throw error;
};
