import { atom, type Atom, type createStore } from "jotai/vanilla";
import { v4 as uuid } from "uuid";
import { DiskFailure, NewerFormat } from "../helpers/failures";
import { parseJson } from "../helpers/parseJson";
import type { Disk } from "./disk";
import { readFormat, type Format } from "./format";
import { CACHE_PREFIX, SET_ASIDE_PREFIX } from "./keys";

/** What stored state needs from the app around it. */
export interface Storage {
  disk: Disk;
  store: ReturnType<typeof createStore>;
  onSetAside: () => void;
  onError: (error: unknown) => void;
  /** The work that failed with this error has since been done. */
  onRecovered: (error: unknown) => void;
  /** The disk has taken a write, so it is working. */
  onWritten: () => void;
  /** For each key whose `set` the disk refused, how to try again once the disk is working. */
  refusedSets: Map<string, () => void>;
}

/**
 * An atom backed by one key on the disk. What a newer release has stored, as in another tab after
 * an update, is left alone: unless it is refetchable, reading and writing fail with `NewerFormat`.
 */
export interface Stored<Value> {
  atom: Atom<Value>;
  get: () => Value;
  load: () => Promise<Value>;
  /** Writes to the disk first, so that the screen shows only what is safe. Rejects if that fails. */
  update: (change: (current: Value) => Value) => Promise<Value>;
  /** Changes the screen first and the disk afterwards, for what must keep up with a thumb. */
  set: (value: Value) => void;
  /** Stops following other tabs. A cache also stops writing, so that a wipe stays wiped. */
  close: () => Promise<void>;
}

export const createStored = <Value>(
  { disk, store, onSetAside, onError, onWritten, refusedSets }: Storage,
  key: string,
  format: Format<Value>,
  initial: Value,
): Stored<Value> => {
  const valueAtom = atom(initial);
  let isClosed = false;
  let unwrittenSets = 0;
  /** While the disk holds this text, reading gives the same object, and so redraws nothing. */
  let known: { text: string; value: Value } | undefined;

  const show = (value: Value) => {
    store.set(valueAtom, value);
    return value;
  };

  const write = async (data: Value) => {
    if (isClosed && key.startsWith(CACHE_PREFIX)) return;
    const text = JSON.stringify({ version: format.version, data });
    await disk.write(key, text);
    known = { text, value: data };
    onWritten();
    refusedSets.delete(key);
    const retries = [...refusedSets.values()];
    refusedSets.clear();
    for (const retry of retries) retry();
  };

  // An older version is migrated in memory. The disk gets the new one at the next change.
  const read = async () => {
    const text = await disk.read(key);
    if (text === null) return initial;
    if (text === known?.text) return known.value;
    const reading = readFormat(format, parseJson(text));
    if (reading.kind === "whole") return (known = { text, value: reading.value }).value;
    // The next fetch writes over it. Removing it now would blank the screen of a newer tab.
    if (format.isRefetchable) return store.get(valueAtom);
    if (reading.kind === "newer") throw new NewerFormat();

    // It may hold answers that a later release can rescue, so it is copied before the key is reused.
    await disk.write(`${SET_ASIDE_PREFIX}${key}/${uuid()}`, text);
    await (reading.salvaged === undefined ? disk.remove([key]) : write(reading.salvaged));
    onSetAside();
    return reading.salvaged ?? initial;
  };

  const load = () =>
    disk.exclusive(key, async () => {
      const value = await read();
      // A tap that is still on its way to the disk is newer than what was read.
      return unwrittenSets > 0 ? store.get(valueAtom) : show(value);
    });

  const set = (value: Value) => {
    show(value);
    unwrittenSets += 1;
    const save = async () => {
      // Reading first sets a damaged value aside, and refuses to replace a newer release's.
      if (!format.isRefetchable) await read();
      await write(value);
    };
    disk
      .exclusive(key, () => save().finally(() => (unwrittenSets -= 1)))
      .catch((error: unknown) => {
        if (error instanceof DiskFailure && !isClosed) {
          refusedSets.set(key, () => set(store.get(valueAtom)));
        }
        onError(error);
      });
  };

  const stopWatching = disk.watch(key, () => void load().catch(onError));

  return {
    atom: valueAtom,
    get: () => store.get(valueAtom),
    load,
    update: (change) =>
      disk.exclusive(key, async () => {
        // It is read from the disk, because another tab may have written since.
        const current = await read();
        const next = change(current);
        if (next !== current) await write(next);
        return show(next);
      }),
    set,
    close: () => {
      isClosed = true;
      refusedSets.delete(key);
      stopWatching();
      return disk.exclusive(key, () => Promise.resolve());
    },
  };
};
