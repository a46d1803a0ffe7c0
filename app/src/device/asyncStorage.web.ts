import { openDB, type DBSchema, type IDBPObjectStore } from "idb";
import { DiskFailure, StorageBlocked } from "../helpers/failures";
import type * as Native from "./asyncStorage";

// Async Storage's own web build never reopens a connection that the browser has closed. These are
// its names and its layout, in which earlier releases have stored their data.
const DATABASE = "athlete-monitor";
const STORE = "entries";

interface Schema extends DBSchema {
  [STORE]: { key: string; value: string };
}

type Work<Mode extends IDBTransactionMode, Result> = (
  store: IDBPObjectStore<Schema, [typeof STORE], typeof STORE, Mode>,
) => Promise<Result>;

const open = async () =>
  openDB<Schema>(DATABASE, 1, { upgrade: (database) => database.createObjectStore(STORE) });

let connection: ReturnType<typeof open> | undefined;

const transact = async <Mode extends IDBTransactionMode, Result>(
  mode: Mode,
  work: Work<Mode, Result>,
) => {
  const used = (connection ??= open());
  try {
    const { store, done } = (await used).transaction(STORE, mode);
    return (await Promise.all([work(store), done]))[0];
  } catch (error) {
    if (connection === used) connection = undefined;
    // Closing waits for its other transactions. One that never opened has nothing to close.
    void Promise.allSettled([used.then((database) => database.close())]);
    throw error;
  }
};

/** Chromium has no error of its own kind for a blocked database, only these words. */
const isBlocked = (cause: unknown) =>
  cause instanceof DOMException &&
  (cause.name === "SecurityError" || /denied permission/i.test(cause.message));

export const storageFailure = (cause: unknown): DiskFailure =>
  isBlocked(cause) ? new StorageBlocked(cause) : new DiskFailure(cause);

/** Any failure gets a second try on a new connection, since iOS drops one without an event. */
const run: typeof transact = (mode, work) =>
  transact(mode, work)
    .catch(() => transact(mode, work))
    .catch((cause: unknown) => {
      throw storageFailure(cause);
    });

export const asyncStorage: typeof Native.asyncStorage = {
  read: async (key) => (await run("readonly", (store) => store.get(key))) ?? null,
  write: async (key, text) => void (await run("readwrite", (store) => store.put(text, key))),
  remove: async (keys) =>
    void (await run("readwrite", (store) => Promise.all(keys.map((key) => store.delete(key))))),
  keys: () => run("readonly", (store) => store.getAllKeys()),
};
