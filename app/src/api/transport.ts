import { CALLS } from "@athlete-monitor/domain/api/calls";
import { errorAnswer } from "@athlete-monitor/domain/api/errors";
import { REPEAT_KEY_HEADER, SERVER_TIME_HEADER } from "@athlete-monitor/domain/api/fields";
import {
  pathOf,
  type AnswerOf,
  type CallName,
  type JsonCallName,
  type RequestArgs,
} from "@athlete-monitor/domain/api/request";
import type * as z from "zod";
import { NotUnderstood, Refusal, Unreachable } from "../helpers/failures";
import { parseJson } from "../helpers/parseJson";

const TIMEOUT_MS = 10_000;

/** Resolves with the checked answer; rejects with `Refusal`, `NotUnderstood` or `Unreachable`. */
export type Caller = <Name extends JsonCallName>(
  name: Name,
  ...args: RequestArgs<Name>
) => Promise<AnswerOf<Name>>;

/** One try at each call. A screen writes through a `Repeater`, which gives the keys. */
export interface Transport {
  /** As nobody. */
  call: Caller;
  withToken: (accessToken: string | undefined, repeatKey?: string) => Caller;
}

export interface TransportOptions {
  serverUrl: string;
  fetch: (url: string, request: RequestInit) => Promise<Response>;
  phoneNow: () => number;
  /** `serverTime` was read between the phone's `sentAt` and now. */
  onContact: (serverTime: number, sentAt: number) => void;
  onNoContact: () => void;
  /** After each contact: whether this release could read what the server said. */
  onAnswer: (name: CallName, isUnderstood: boolean) => void;
}

export const createTransport = (options: TransportOptions): Transport => {
  const { serverUrl, fetch, phoneNow, onContact, onNoContact, onAnswer } = options;

  const unreachable = (cause?: unknown) => {
    onNoContact();
    return new Unreachable(cause);
  };

  const exchange = async (method: string, path: string, body?: object, headers?: object) => {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    try {
      const response = await fetch(serverUrl + path, {
        method,
        signal: timeout.signal,
        headers: {
          ...headers,
          ...(body !== undefined && { "content-type": "application/json" }),
        },
        body: body === undefined ? undefined : JSON.stringify(body),
      });
      return { response, json: parseJson(await response.text()) };
    } catch (cause) {
      throw unreachable(cause);
    } finally {
      clearTimeout(timer);
    }
  };

  const callerFor =
    (accessToken?: string, repeatKey?: string): Caller =>
    async (name, ...args) => {
      const call = CALLS[name];
      const { body } = (args[0] ?? {}) as { body?: object };
      const sentAt = phoneNow();
      const { response, json } = await exchange(call.method, pathOf(name, ...args), body, {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(repeatKey && { [REPEAT_KEY_HEADER]: repeatKey }),
      });
      const serverTime = Number(response.headers.get(SERVER_TIME_HEADER));
      // A proxy can answer in JSON of the same shape, but not with the server's own header.
      if (!serverTime) throw unreachable();
      onContact(serverTime, sentAt);

      const understand = <Answer>(schema: z.ZodType<Answer>) => {
        const read = schema.safeParse(json);
        onAnswer(name, read.success);
        if (!read.success) throw new NotUnderstood(read.error);
        return read.data;
      };
      if (!response.ok) throw new Refusal(response.status, understand(errorAnswer).error);
      return understand<unknown>(call.answer) as AnswerOf<typeof name>;
    };

  return { call: callerFor(), withToken: callerFor };
};
