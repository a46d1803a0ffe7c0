import { clockOffsetFormat } from "../storage/formats/clockOffset";
import { createStored, type Storage } from "../storage/stored";

/** A smaller difference is network delay, not a wrong clock. */
const NOISE_MS = 500;
/** A slower reply may have waited while the phone slept, so its time is old. */
const FRESH_REPLY_MS = 15_000;

/** The server's time, kept as an offset from the phone's so that it works offline. */
export const createServerClock = (storage: Storage, phoneNow: () => number) => {
  const offset = createStored(storage, "clockOffset", clockOffsetFormat, 0);
  return {
    offset,
    now: () => phoneNow() + offset.get(),
    observe: (serverTime: number, sentAt: number) => {
      const receivedAt = phoneNow();
      if (Math.abs(receivedAt - sentAt) > FRESH_REPLY_MS) return;
      // The server read its clock somewhere between the two, which bounds the true offset.
      const least = serverTime - receivedAt;
      const most = serverTime - sentAt;
      if (offset.get() < least - NOISE_MS || offset.get() > most + NOISE_MS) offset.set(least);
    },
  };
};

export type ServerClock = ReturnType<typeof createServerClock>;
