import { SqliteAdapter } from "kysely";
import type { Db } from "./tables";

export const isSqlite = (db: Db): boolean => db.getExecutor().adapter instanceof SqliteAdapter;
