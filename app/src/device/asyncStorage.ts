import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { DiskFailure } from "../helpers/failures";

// The native projects keep the database of this name out of backups.
const database = createAsyncStorage("athlete-monitor");

const fail = (cause: unknown) => {
  throw new DiskFailure(cause);
};

/** On a phone, the library keeps its data in SQLite. */
export const asyncStorage = {
  read: (key: string) => database.getItem(key).catch(fail),
  write: (key: string, text: string) => database.setItem(key, text).catch(fail),
  remove: (keys: string[]) => database.removeMany(keys).catch(fail),
  keys: () => database.getAllKeys().catch(fail),
};
