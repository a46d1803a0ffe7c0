import { errorAnswer } from "@athlete-monitor/domain/api/errors";
import { SERVER_TIME_HEADER } from "@athlete-monitor/domain/api/fields";
import type * as z from "zod";
import { Refusal, Unreachable } from "../helpers/failures";
import { parseJson } from "../helpers/parseJson";

const TIMEOUT_MS = 10_000;

export interface Call<Answer> {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  body?: unknown;
  answer: z.ZodType<Answer>;
}

/** Resolves with the checked answer; rejects with `Refusal` or `Unreachable`. */
export type Transport = <Answer>(call: Call<Answer>, accessToken?: string) => Promise<Answer>;

export interface TransportOptions {
  serverUrl: string;
  fetch: (url: string, request: RequestInit) => Promise<Response>;
  phoneNow: () => number;
  /** `serverTime` was read between the phone's `sentAt` and now. */
  onContact: (serverTime: number, sentAt: number) => void;
  onNoContact: () => void;
}

export const createTransport = (options: TransportOptions): Transport => {
  const { serverUrl, fetch, phoneNow, onContact, onNoContact } = options;

  const unreachable = (cause?: unknown) => {
    onNoContact();
    return new Unreachable(cause);
  };

  const exchange = async ({ method, path, body }: Call<unknown>, accessToken?: string) => {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    try {
      const response = await fetch(serverUrl + path, {
        method,
        signal: timeout.signal,
        headers: {
          ...(accessToken && { authorization: `Bearer ${accessToken}` }),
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

  return async (call, accessToken) => {
    const sentAt = phoneNow();
    const { response, json } = await exchange(call, accessToken);
    const serverTime = Number(response.headers.get(SERVER_TIME_HEADER));
    const answer = response.ok ? call.answer.safeParse(json).data : undefined;
    const refusal = response.ok ? undefined : errorAnswer.safeParse(json).data;
    // A proxy can answer in JSON of the same shape, but not with the server's own header.
    if (!serverTime || (answer ?? refusal) === undefined) throw unreachable();
    onContact(serverTime, sentAt);
    if (refusal) throw new Refusal(response.status, refusal.error);
    return answer as NonNullable<typeof answer>;
  };
};
