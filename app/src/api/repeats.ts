import { CALLS } from "@athlete-monitor/domain/api/calls";
import { pathOf, type CallName } from "@athlete-monitor/domain/api/request";
import { v4 as uuid } from "uuid";
import { Unreachable, isTransient, isRefusedAs } from "../helpers/failures";
import type { Caller } from "./transport";
import { isSameWish, type UnsettledWrites, type Write } from "./unsettledWrites";

const PAUSES_MS = [300, 1_000];
/** No new try after this, so that a server that hangs keeps a button busy for two timeouts. */
const PATIENCE_MS = 15_000;

export interface Repeater {
  /** A write happens once, however often it is made again after a lost reply. */
  call: Caller;
  /**
   * The same for a write and the calls that follow it: the write keeps its key until all of `steps`
   * has succeeded, which may take several runs. `repeatKey` is for a key that is kept on the disk.
   */
  asOneAction: <Result>(
    steps: (call: Caller) => Promise<Result>,
    repeatKey?: string,
  ) => Promise<Result>;
}

const isUnanswered = (error: unknown) =>
  error instanceof Unreachable || isRefusedAs(error, "still_running");

const untilAnswered = async <Result>(attempt: () => Promise<Result>): Promise<Result> => {
  const startedAt = Date.now();
  for (const pauseMs of PAUSES_MS) {
    try {
      return await attempt();
    } catch (error) {
      if (!isUnanswered(error) || Date.now() - startedAt > PATIENCE_MS) throw error;
    }
    await new Promise<void>((resume) => setTimeout(resume, pauseMs));
  }
  return attempt();
};

const bodyOf = ([request]: readonly unknown[]) =>
  (request as { body?: { writeId?: string } } | undefined)?.body;

/** The queue's writes have their own id, and their own rounds. */
const needsKey = (name: CallName, args: readonly unknown[]) =>
  CALLS[name].method !== "GET" && !bodyOf(args)?.writeId;

/** `send` makes one try at a call, with the key that it is given. */
export const createRepeater = (
  unsettled: UnsettledWrites,
  send: (repeatKey?: string) => Caller,
): Repeater => {
  const callWithoutKey: Caller = async (name, ...args) => {
    const answer = await send()(name, ...args);
    unsettled.noteAnswer({ method: CALLS[name].method, path: pathOf(name, ...args) });
    return answer;
  };

  const asOneAction: Repeater["asOneAction"] = async (steps, repeatKey) => {
    const own: Write[] = [];
    const call: Caller = (name, ...args) => {
      if (!needsKey(name, args)) return callWithoutKey(name, ...args);
      const asked: Write = {
        method: CALLS[name].method,
        path: pathOf(name, ...args),
        wish: JSON.stringify({ ...bodyOf(args), updatedAt: undefined }),
        key: repeatKey ?? uuid(),
        args,
      };
      const tried = own.find((other) => isSameWish(other, asked));
      const write = tried ?? unsettled.begin(asked);
      if (!tried) own.push(write);
      return send(write.key)(name, ...(write.args as typeof args));
    };

    try {
      const result = await untilAnswered(() => steps(call));
      unsettled.settle(own);
      return result;
    } catch (error) {
      if (!isTransient(error)) unsettled.settle(own);
      throw error;
    }
  };

  return {
    asOneAction,
    call: (name, ...args) =>
      needsKey(name, args)
        ? asOneAction((call) => call(name, ...args))
        : callWithoutKey(name, ...args),
  };
};
