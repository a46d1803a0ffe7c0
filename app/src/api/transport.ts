import { CALLS } from "@athlete-monitor/domain/api/calls";
import { errorAnswer } from "@athlete-monitor/domain/api/errors";
import { REPEAT_KEY_HEADER, SERVER_TIME_HEADER } from "@athlete-monitor/domain/api/fields";
import {
  pathOf,
  type AnswerOf,
  type JsonCallName,
  type RequestArgs,
} from "@athlete-monitor/domain/api/request";
import type * as z from "zod";
import { NotUnderstood, Refusal, Unreachable } from "../helpers/failures";
import { parseJson } from "../helpers/parseJson";
import { bodyOf, isTrial, timeoutOf } from "./callTraits";
import { recordAnswer, recordNoAnswer, type ConnectionStatus } from "./connectionStatus";
import { asksForLogin } from "./loginPage";

/** Resolves with the checked answer; rejects with `Refusal`, `NotUnderstood` or `Unreachable`. */
export type Caller = <Name extends JsonCallName>(
  name: Name,
  ...args: RequestArgs<Name>
) => Promise<AnswerOf<Name>>;

/** Tries each call once. A screen writes through a `Repeater`, which tries again safely. */
export interface Transport {
  /** Calls with no token. */
  call: Caller;
  withToken: (accessToken: string | undefined, repeatKey?: string) => Caller;
}

interface TransportOptions {
  serverUrl: string;
  fetch: (url: string, request: RequestInit) => Promise<Response>;
  phoneNow: () => number;
  /** Left out for a server that is not the one in use. */
  status?: ConnectionStatus;
}

export const createTransport = ({
  serverUrl,
  fetch,
  phoneNow,
  status,
}: TransportOptions): Transport => {
  let latestTrial: AbortController | undefined;

  const exchange = async <Name extends JsonCallName>(
    name: Name,
    args: RequestArgs<Name>,
    headers: object,
  ) => {
    const body = bodyOf(args);
    const stopping = new AbortController();
    const timer = setTimeout(() => stopping.abort(), timeoutOf(name));
    // Only the newest trial's answer is wanted, and an older one would slow its upload.
    if (isTrial(name, args)) {
      latestTrial?.abort();
      latestTrial = stopping;
    }
    try {
      const response = await fetch(serverUrl + pathOf(name, ...args), {
        method: CALLS[name].method,
        signal: stopping.signal,
        // The API never redirects. Followed to another host, a redirect would look like no signal.
        redirect: "manual",
        headers: {
          ...headers,
          ...(body !== undefined && { "content-type": "application/json" }),
        },
        body: body === undefined ? undefined : JSON.stringify(body),
      });
      return { response, json: parseJson(await response.text()) };
    } catch (cause) {
      const isSuperseded = isTrial(name, args) && latestTrial !== stopping;
      if (status && !isSuperseded) recordNoAnswer(status, false);
      throw new Unreachable(cause);
    } finally {
      clearTimeout(timer);
    }
  };

  const callerFor =
    (accessToken?: string, repeatKey?: string): Caller =>
    async (name, ...args) => {
      const call = CALLS[name];
      const sentAt = phoneNow();
      const { response, json } = await exchange(name, args, {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(repeatKey && { [REPEAT_KEY_HEADER]: repeatKey }),
      });
      const serverTime = Number(response.headers.get(SERVER_TIME_HEADER));
      // A proxy can answer in JSON of the same shape, but not with the server's own header.
      if (!serverTime) {
        if (status) recordNoAnswer(status, asksForLogin(response));
        throw new Unreachable();
      }

      const parse = <Answer>(schema: z.ZodType<Answer>) => {
        const { success: isUnderstood, data, error } = schema.safeParse(json);
        if (status) recordAnswer(status, { name, sentAt, serverTime, isUnderstood });
        if (!isUnderstood) throw new NotUnderstood(error);
        return data;
      };
      if (!response.ok) throw new Refusal(response.status, parse(errorAnswer).error);
      return parse<unknown>(call.answer) as AnswerOf<typeof name>;
    };

  return { call: callerFor(), withToken: callerFor };
};
