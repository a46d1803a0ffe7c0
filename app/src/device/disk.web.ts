import { asyncStorage, storageFailure } from "./asyncStorage.web";
import type * as Native from "./disk";

const otherTabs = new BroadcastChannel("athlete-monitor-disk");

let unfinishedWork = 0;

/** Whether a reload now could cut off a write, or one that waits for its lock. */
export const isWriting = () => unfinishedWork > 0;

export const disk: typeof Native.disk = {
  ...asyncStorage,
  write: async (key, text) => {
    await asyncStorage.write(key, text);
    otherTabs.postMessage(key);
  },
  remove: async (keys) => {
    await asyncStorage.remove(keys);
    for (const key of keys) otherTabs.postMessage(key);
  },
  // Settles with the work, a turn before the browser has confirmed the lock's release.
  exclusive: (name, work) =>
    new Promise((resolve, reject) => {
      unfinishedWork += 1;
      navigator.locks
        .request(name, () => work().then(resolve, reject))
        // Where site data is blocked, so are locks.
        .catch((cause: unknown) => reject(storageFailure(cause)))
        .finally(() => (unfinishedWork -= 1));
    }),
  watch: (key, onChange) => {
    const listener = (event: MessageEvent) => event.data === key && onChange();
    otherTabs.addEventListener("message", listener);
    return () => otherTabs.removeEventListener("message", listener);
  },
};

/** Asks the browser not to clear the queue when space runs short. Some browsers cannot be asked. */
export const protectFromEviction: typeof Native.protectFromEviction = async () =>
  navigator.storage?.persist?.() ?? false;
