import Sqlite from "better-sqlite3";
import { messageOf } from "../settings/settings";

const ADVICE = `SQLite does not load in Node ${process.versions.node}. It is built for one major version of Node, so
after a change of Node it must be built again. Your data is not affected. Run:
  sudo npm rebuild --global --allow-scripts=better-sqlite3 better-sqlite3
In a clone, npm start does this for you.`;

/** The driver loads its binary at first use, where the failure would be blamed on a setting. */
export const requireSqlite = (): void => {
  try {
    new Sqlite(":memory:").close();
  } catch (error) {
    throw new Error(`${ADVICE}\n\n${messageOf(error)}`, { cause: error });
  }
};
