import { atom, type Atom, type createStore } from "jotai/vanilla";
import { v4 as uuid } from "uuid";
import { NewerFormat } from "../helpers/failures";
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
}

/**
 * An atom backed by one key on the disk. What a newer release has stored, as in another tab after
 * an update, is left alone: unless it is refetchable, reading and writing fail with `NewerFormat`.
 */
export interface Stored<Value> {
  atom: Atom<Value>;
  get: () => Value;
  load: () => Promise<Value>;
  /** Disk first: the screen shows the change only once it is safe. Rejects if the disk fails. */
  update: (change: (current: Value) => Value) => Promise<Value>;
  /** Screen first, for what must keep up with a thumb. The disk follows. */
  set: (value: Value) => void;
  /** Stops following other tabs. A cache also stops writing, so that a wipe stays wiped. */
  close: () => Promise<void>;
}

export const createStored = <Value>(
  { disk, store, onSetAside, onError }: Storage,
  key: string,
  format: Format<Value>,
  initial: Value,
): Stored<Value> => {
  const valueAtom = atom(initial);
  const setAsideFolder = `${SET_ASIDE_PREFIX}${key}/`;
  let isClosed = false;
  let unwrittenSets = 0;
  /** While the disk holds this text, reading gives the same object, and so redraws nothing. */
  let known: { text: string; value: Value } | undefined;

  const show = (value: Value) => {
    store.set(valueAtom, value);
    return value;
  };

  const write = async (data: Value, rejoinedKeys: string[] = []) => {
    if (isClosed && key.startsWith(CACHE_PREFIX)) return;
    const text = JSON.stringify({ version: format.version, data });
    await disk.write(key, text);
    known = { text, value: data };
    if (rejoinedKeys.length > 0) await disk.remove(rejoinedKeys);
  };

  // A migrated value is not written back, so an older tab can read it until it next changes.
  const readKey = async () => {
    const text = await disk.read(key);
    if (text === null) return initial;
    if (text === known?.text) return known.value;
    const reading = readFormat(format, parseJson(text));
    if (reading.kind === "whole") return (known = { text, value: reading.value }).value;
    // The next fetch writes over it. Removing it now would blank the screen of a newer tab.
    if (format.isRefetchable) return store.get(valueAtom);
    if (reading.kind === "newer") throw new NewerFormat();

    // It may hold answers that a later release can rescue, so it is copied before the key is reused.
    await disk.write(setAsideFolder + uuid(), text);
    await (reading.salvaged === undefined ? disk.remove([key]) : write(reading.salvaged));
    onSetAside();
    return reading.salvaged ?? initial;
  };

  // A copy stays where it is until the next change. Written back now, the older tab would hear of
  // it and move it again, without end.
  const read = async () => {
    const { rejoin } = format;
    const [stored, keys] = await Promise.all([readKey(), rejoin ? disk.keys() : []]);
    let value: Value = stored;
    const rejoinedKeys: string[] = [];
    for (const copyKey of keys.filter((other) => other.startsWith(setAsideFolder))) {
      const copy = readFormat(format, parseJson((await disk.read(copyKey)) ?? ""));
      if (copy.kind !== "whole" || !rejoin) continue;
      value = rejoin(value, copy.value);
      rejoinedKeys.push(copyKey);
    }
    return { value, rejoinedKeys };
  };

  const load = () =>
    disk.exclusive(key, async () => {
      const { value } = await read();
      // A tap that is still on its way to the disk is newer than what was read.
      return unwrittenSets > 0 ? store.get(valueAtom) : show(value);
    });
  const stopWatching = disk.watch(key, () => void load().catch(onError));

  return {
    atom: valueAtom,
    get: () => store.get(valueAtom),
    load,
    update: (change) =>
      disk.exclusive(key, async () => {
        // From the disk, not from memory: another tab may have written since.
        const { value: current, rejoinedKeys } = await read();
        const next = change(current);
        if (next !== current) await write(next, rejoinedKeys);
        return show(next);
      }),
    set: (value) => {
      show(value);
      unwrittenSets += 1;
      const save = async () => {
        // For its checks: what this replaces may be damaged, or a newer release's.
        const replaced = format.isRefetchable ? undefined : await read();
        await write(value, replaced?.rejoinedKeys);
      };
      disk.exclusive(key, () => save().finally(() => (unwrittenSets -= 1))).catch(onError);
    },
    close: () => {
      isClosed = true;
      stopWatching();
      return disk.exclusive(key, () => Promise.resolve());
    },
  };
};
