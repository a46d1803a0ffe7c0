import type * as Native from "./streamSlot";

/** On HTTP/1.1 all of a browser's windows share six connections to a server. Calls keep three. */
const SLOTS = ["stream/1", "stream/2", "stream/3"];

/** Resolves with what lets go of the lock, or with null if another window has it. */
const tryLock = (name: string) =>
  new Promise<(() => void) | null>((resolve, reject) => {
    const hold = (lock: Lock | null) => (lock ? new Promise<void>(resolve) : resolve(null));
    navigator.locks.request(name, { ifAvailable: true }, hold).catch(reject);
  });

const lockAny = async () => {
  for (const name of SLOTS) {
    const release = await tryLock(name);
    if (release) return release;
  }
  return null;
};

export const createStreamSlot: typeof Native.createStreamSlot = () => {
  let held: ReturnType<typeof lockAny> = Promise.resolve(null);
  // A refusal has gone to whoever asked, and leaves nothing held.
  const settled = () => held.catch(() => null);
  return {
    take: async () => (await (held = settled().then((release) => release ?? lockAny()))) !== null,
    leave: () => {
      held = settled().then((release) => {
        release?.();
        return null;
      });
    },
  };
};
