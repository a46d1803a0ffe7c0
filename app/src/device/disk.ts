import type { Disk } from "../storage/disk";
import { createNamedLocks } from "../storage/namedLocks";
import { asyncStorage } from "./asyncStorage";

export const disk: Disk = {
  ...asyncStorage,
  exclusive: createNamedLocks(),
  // A phone runs one copy of the app, so nobody else writes.
  watch: () => () => undefined,
};

/** A phone does not evict an app's data. */
export const protectFromEviction = (): Promise<boolean> => Promise.resolve(true);
