import type { Call } from "@athlete-monitor/domain/api/calls";
import { MINUTE_MS } from "@athlete-monitor/domain/calendar";

/** By then the screen has long shown what came of a write, so the same request is a new wish. */
const IN_TOUCH_FOR_MS = 5 * MINUTE_MS;

type Target = Pick<Call, "method" | "path">;

export interface Write extends Target {
  /** What the user asked for: the body without its stamp, which is new at each tap. */
  wish: string;
  key: string;
  /** Those of the first try, since the server honours a key only with the same request. */
  args: readonly unknown[];
}

export const isSameWish = (one: Write, other: Write) =>
  one.method === other.method && one.path === other.path && one.wish === other.wish;

/** A read undoes nothing, and a POST nothing that was written elsewhere. */
const mayUndo = (later: Target, earlier: Target) =>
  later.method !== "GET" && (later.method !== "POST" || later.path === earlier.path);

/** One user's writes whose outcome is unknown, for as long as the same request is a repeat. */
export const createUnsettledWrites = () => {
  let entries: { write: Write; inTouchSince?: number }[] = [];

  const forgetUndone = (later: Target) => {
    entries = entries.filter(({ write }) => !mayUndo(later, write));
  };

  return {
    /** Gives the earlier write that this one repeats, or else this one. */
    begin: (asked: Write): Write => {
      const now = Date.now();
      const earlier = entries.find(
        ({ write, inTouchSince = now }) =>
          isSameWish(write, asked) && now - inTouchSince < IN_TOUCH_FOR_MS,
      );
      const write = earlier?.write ?? asked;
      forgetUndone(write);
      entries.push({ write });
      return write;
    },
    settle: (writes: Write[]) => {
      entries = entries.filter(({ write }) => !writes.includes(write));
    },
    /** For a call that has no key: a read, or one of the queue's writes. */
    noteAnswer: (answered: Target) => {
      forgetUndone(answered);
      for (const entry of entries) entry.inTouchSince ??= Date.now();
    },
  };
};

export type UnsettledWrites = ReturnType<typeof createUnsettledWrites>;
