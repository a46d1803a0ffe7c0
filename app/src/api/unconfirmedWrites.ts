import type { Call } from "@athlete-monitor/domain/api/calls";
import { MINUTE_MS } from "@athlete-monitor/domain/calendar";

/**
 * Once the server has been answering for this long, the screen has shown what came of a write.
 * A user who then makes the same request wants it done a second time.
 */
const COUNTS_AS_REPEAT_MS = 5 * MINUTE_MS;

type Target = Pick<Call, "method" | "path">;

export interface KeyedWrite extends Target {
  /** The body without its `updatedAt`, which is new at each tap. */
  content: string;
  key: string;
  /** The arguments of the first try, since the server honours a key only with the same request. */
  args: readonly unknown[];
}

export const isSameRequest = (one: KeyedWrite, other: KeyedWrite) =>
  one.method === other.method && one.path === other.path && one.content === other.content;

/** A read undoes nothing, and a POST can undo only what was written to its own path. */
const mayUndo = (later: Target, earlier: Target) =>
  later.method !== "GET" && (later.method !== "POST" || later.path === earlier.path);

/**
 * One user's writes that the server may or may not have received. When the user taps the button
 * again, the request gets its earlier key from here, and so happens only once. A write is forgotten
 * when a later one may have undone it, because the same request must then act again.
 */
export const createUnconfirmedWrites = () => {
  let entries: { write: KeyedWrite; serverBackAt?: number }[] = [];

  const forgetUndoneBy = (later: Target) => {
    entries = entries.filter(({ write }) => !mayUndo(later, write));
  };

  return {
    /** Gives the earlier write that this one repeats, or else this one. */
    begin: (asked: KeyedWrite): KeyedWrite => {
      const now = Date.now();
      const earlier = entries.find(
        ({ write, serverBackAt = now }) =>
          isSameRequest(write, asked) && now - serverBackAt < COUNTS_AS_REPEAT_MS,
      );
      const write = earlier?.write ?? asked;
      forgetUndoneBy(write);
      entries.push({ write });
      return write;
    },
    /** For writes whose outcome is now known. */
    forget: (writes: KeyedWrite[]) => {
      entries = entries.filter(({ write }) => !writes.includes(write));
    },
    /** Notes that the server answered a call that has no key: a read, or a queued write. */
    noteAnswer: (answered: Target) => {
      forgetUndoneBy(answered);
      for (const entry of entries) entry.serverBackAt ??= Date.now();
    },
  };
};

export type UnconfirmedWrites = ReturnType<typeof createUnconfirmedWrites>;
