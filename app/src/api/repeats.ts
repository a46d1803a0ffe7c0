import { CALLS } from "@athlete-monitor/domain/api/calls";
import { pathOf, type CallName } from "@athlete-monitor/domain/api/request";
import { v4 as uuid } from "uuid";
import { Unreachable, isTransient } from "../helpers/failures";
import { bodyOf, isTrial } from "./callTraits";
import type { Caller } from "./transport";
import { isSameRequest, type UnconfirmedWrites, type KeyedWrite } from "./unconfirmedWrites";

const PAUSES_MS = [300, 1_000];
/** With this limit, a server that hangs keeps a button busy for two timeouts at most. */
const LAST_TRY_WITHIN_MS = 15_000;

export interface Repeater {
  /** A write happens once, however often it is made again after a lost reply. */
  call: Caller;
  /**
   * Runs a write together with the calls that follow it, such as signing up and then asking who
   * the user is. If a later call gets no answer, `steps` runs again and the write keeps its key.
   * Pass `repeatKey` when the key must outlast the app and is kept on the disk.
   */
  asOneAction: <Result>(
    steps: (call: Caller) => Promise<Result>,
    repeatKey?: string,
  ) => Promise<Result>;
}

const untilAnswered = async <Result>(attempt: () => Promise<Result>): Promise<Result> => {
  const startedAt = Date.now();
  for (const pauseMs of PAUSES_MS) {
    try {
      return await attempt();
    } catch (error) {
      if (!(error instanceof Unreachable) || Date.now() - startedAt > LAST_TRY_WITHIN_MS)
        throw error;
    }
    await new Promise<void>((resume) => setTimeout(resume, pauseMs));
  }
  return attempt();
};

/** A trial is a read, so a preview never makes the app forget an import whose reply was lost. */
const effectOf = (name: CallName, args: readonly unknown[]) =>
  isTrial(name, args) ? "GET" : CALLS[name].method;

/** A queued write needs no key: it has its own id, and the sender tries it again. */
const needsKey = (name: CallName, args: readonly unknown[]) =>
  effectOf(name, args) !== "GET" && !bodyOf(args)?.writeId;

/** `send` makes one try at a call, with the key that it is given. */
export const createRepeater = (
  unconfirmed: UnconfirmedWrites,
  send: (repeatKey?: string) => Caller,
): Repeater => {
  const callWithoutKey: Caller = async (name, ...args) => {
    const answer = await send()(name, ...args);
    unconfirmed.noteAnswer({ method: effectOf(name, args), path: pathOf(name, ...args) });
    return answer;
  };

  const asOneAction: Repeater["asOneAction"] = async (steps, repeatKey) => {
    const begun: KeyedWrite[] = [];
    const call: Caller = (name, ...args) => {
      if (!needsKey(name, args)) return callWithoutKey(name, ...args);
      const asked: KeyedWrite = {
        method: CALLS[name].method,
        path: pathOf(name, ...args),
        content: JSON.stringify({ ...bodyOf(args), updatedAt: undefined }),
        key: repeatKey ?? uuid(),
        args,
      };
      const tried = begun.find((other) => isSameRequest(other, asked));
      const write = tried ?? unconfirmed.begin(asked);
      if (!tried) begun.push(write);
      return send(write.key)(name, ...(write.args as typeof args));
    };

    try {
      const result = await untilAnswered(() => steps(call));
      unconfirmed.forget(begun);
      return result;
    } catch (error) {
      if (!isTransient(error)) unconfirmed.forget(begun);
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
