import { createStore } from "jotai/vanilla";
import { expect, test, vi } from "vitest";
import * as z from "zod";
import { readTokens } from "../../src/api/tokens";
import { DiskFailure, NewerFormat } from "../../src/helpers/failures";
import type { Disk } from "../../src/storage/disk";
import type { Format } from "../../src/storage/format";
import { createNamedLocks } from "../../src/storage/namedLocks";
import { createStored } from "../../src/storage/stored";

const noteFormat: Format<{ text: string; isUrgent: boolean } | null> = {
  version: 3,
  migrations: {
    1: z.string().transform((text) => ({ text })),
    2: z.looseObject({}).transform((note) => ({ ...note, isUrgent: false })),
  },
  schema: z.object({ text: z.string(), isUrgent: z.boolean() }).nullable(),
  isRefetchable: false,
};
const NOTE = { text: "New", isUrgent: true };

const open = (text: string, { isRefetchable = false } = {}) => {
  const texts = new Map([["note", text]]);
  const disk: Disk = {
    read: async (key) => texts.get(key) ?? null,
    write: async (key, written) => void texts.set(key, written),
    remove: async (keys) => keys.forEach((key) => texts.delete(key)),
    keys: async () => [...texts.keys()],
    exclusive: createNamedLocks(),
    watch: () => () => undefined,
  };
  const storage = {
    disk,
    store: createStore(),
    onSetAside: vi.fn(),
    onError: vi.fn(),
    onRecovered: vi.fn(),
    onWritten: vi.fn(),
    refusedSets: new Map(),
  };
  const note = createStored(storage, "note", { ...noteFormat, isRefetchable }, null);
  return { note, storage, ...storage, onDisk: () => [...texts.values()] };
};

test.each(['{"version":1,"data":"Old"}', '{"version":2,"data":{"text":"Old"}}'])(
  "%s takes each later step, and stays as it is on the disk until it changes",
  async (text) => {
    const { note, onDisk } = open(text);
    expect(await note.load()).toEqual({ text: "Old", isUrgent: false });
    expect(onDisk()).toEqual([text]);
    await note.update(() => NOTE);
    expect(onDisk()).toEqual([JSON.stringify({ version: 3, data: NOTE })]);
  },
);

const DAMAGED = ['{"version":3,"da', '{"version":3,"data":7}', '{"version":1,"data":7}'];
const NEWER = '{"version":4,"data":{"lines":[]}}';

test.each(DAMAGED)("%s is set aside and reported once", async (text) => {
  const { note, disk, onDisk, onSetAside } = open(text);
  expect([await note.load(), await note.load()]).toEqual([null, null]);
  expect(await disk.keys()).toEqual([expect.stringMatching(/^setAside\/note\//)]);
  expect(onDisk()).toEqual([text]);
  expect(onSetAside).toHaveBeenCalledOnce();
});

test.each([...DAMAGED, NEWER])("a cache of %s gives way in silence, with no copy", async (text) => {
  const { note, onDisk, onSetAside } = open(text, { isRefetchable: true });
  expect(await note.load()).toBeNull();
  await note.update(() => NOTE);
  expect(onDisk()).toEqual([JSON.stringify({ version: 3, data: NOTE })]);
  expect(onSetAside).not.toHaveBeenCalled();
});

test("what a newer release stored is neither set aside nor written over", async () => {
  const { note, onDisk, onError } = open(NEWER);
  await expect(note.load()).rejects.toThrow(NewerFormat);
  await expect(note.update(() => NOTE)).rejects.toThrow(NewerFormat);
  note.set(NOTE);
  await expect.poll(() => onError).toHaveBeenCalledWith(expect.any(NewerFormat));
  expect(onDisk()).toEqual([NEWER]);
});

test("a tap that the disk refused is written as soon as the disk takes any other key", async () => {
  const { note, storage, disk, onError, onWritten } = open('{"version":3,"data":null}');
  const full = new DiskFailure("The disk is full");
  vi.spyOn(disk, "write").mockRejectedValueOnce(full);
  note.set(NOTE);
  await expect.poll(() => onError).toHaveBeenCalledWith(full);
  expect(onWritten).not.toHaveBeenCalled();
  await createStored(storage, "other", noteFormat, null).update(() => NOTE);
  await expect.poll(() => disk.read("note")).toBe(JSON.stringify({ version: 3, data: NOTE }));
  expect(onWritten).toHaveBeenCalledTimes(2);
});

test("a read that another tab prompts does not undo a tap that is still being written", async () => {
  const { note } = open('{"version":1,"data":"Old"}');
  const loaded = note.load();
  note.set(NOTE);
  await loaded;
  expect(note.get()).toEqual(NOTE);
});

test.each([{}, { version: 1 }])(
  "tokens stored with %j are read, by their owner alone",
  async (more) => {
    const owner = { serverUrl: "https://club.example.test", userId: "athlete-1" };
    const tokens = { ...owner, accessToken: "a", refreshToken: "r" };
    const vault = {
      read: async () => JSON.stringify({ ...more, ...tokens }),
      write: vi.fn(),
      clear: vi.fn(),
    };
    expect(await readTokens(vault, owner)).toEqual(tokens);
    expect(await readTokens(vault, { ...owner, userId: "athlete-2" })).toBeNull();
  },
);
