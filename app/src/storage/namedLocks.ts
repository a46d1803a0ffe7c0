import { Mutex } from "async-mutex";
import type { Disk } from "./disk";

/** `exclusive` for a disk that only one process uses. */
export const createNamedLocks = (): Disk["exclusive"] => {
  const locks = new Map<string, Mutex>();
  return (name, work) => {
    const lock = locks.get(name) ?? new Mutex();
    locks.set(name, lock);
    return lock.runExclusive(work);
  };
};
