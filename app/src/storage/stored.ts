import { atom, type Atom, type createStore } from "jotai/vanilla";
import { v4 as uuid } from "uuid";
import * as z from "zod";
import { parseJson } from "../helpers/parseJson";
import type { Disk } from "./disk";
import { CACHE_PREFIX, SET_ASIDE_PREFIX } from "./keys";

/** Raise it, with a migration, when a released shape changes. */
const FORMAT_VERSION = 1;

/** What stored state needs from the app around it. */
export interface Storage {
  disk: Disk;
  store: ReturnType<typeof createStore>;
  onSetAside: () => void;
  onError: (error: unknown) => void;
}

/** An atom backed by one key on the disk. */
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
  schema: z.ZodType<Value>,
  initial: Value,
): Stored<Value> => {
  const envelope = z.object({ version: z.literal(FORMAT_VERSION), data: schema });
  const valueAtom = atom(initial);
  let isClosed = false;

  const show = (value: Value) => {
    store.set(valueAtom, value);
    return value;
  };

  const read = async () => {
    const text = await disk.read(key);
    if (text === null) return initial;
    const parsed = envelope.safeParse(parseJson(text));
    if (parsed.success) return parsed.data.data;
    // It may hold answers that a later release can rescue, so it is copied before the key is reused.
    await disk.write(`${SET_ASIDE_PREFIX}${key}/${uuid()}`, text);
    await disk.remove([key]);
    onSetAside();
    return initial;
  };

  const write = async (data: Value) => {
    if (isClosed && key.startsWith(CACHE_PREFIX)) return;
    await disk.write(key, JSON.stringify({ version: FORMAT_VERSION, data }));
  };

  const load = () => disk.exclusive(key, async () => show(await read()));
  const stopWatching = disk.watch(key, () => void load().catch(onError));

  return {
    atom: valueAtom,
    get: () => store.get(valueAtom),
    load,
    update: (change) =>
      disk.exclusive(key, async () => {
        // From the disk, not from memory: another tab may have written since.
        const current = await read();
        const next = change(current);
        if (next !== current) await write(next);
        return show(next);
      }),
    set: (value) => {
      show(value);
      disk.exclusive(key, () => write(value)).catch(onError);
    },
    close: () => {
      isClosed = true;
      stopWatching();
      return disk.exclusive(key, () => Promise.resolve());
    },
  };
};
