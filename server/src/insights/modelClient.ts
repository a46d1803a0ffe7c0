import http, { type IncomingMessage } from "node:http";
import https from "node:https";
import { TEXT_LIMITS, exactText } from "@athlete-monitor/domain/api/fields";
import { labelsIn } from "@athlete-monitor/domain/insights";
import * as z from "zod";
import type { Settings } from "../settings/settings";
import type { Prompt } from "./prompt";

export const MAX_REPLY_TOKENS = 600;
const THINKING_TOKENS = 4000;
const MAX_BODY_BYTES = 256 * 1024;

// llama.cpp compiles this to a grammar, and refuses one with 2,000 repetitions or more.
const REPLY_FORMAT = {
  type: "json_schema",
  json_schema: {
    name: "insight",
    strict: true,
    schema: {
      type: "object",
      properties: { text: { type: "string", minLength: 1, maxLength: TEXT_LIMITS.insight } },
      required: ["text"],
      additionalProperties: false,
    },
  },
};

// No one request suits every server, so each of these is sent if the one before it is refused.
const TUNINGS = [
  // Ollama's models think unless told not to, which uses up the reply. Others refuse the field.
  { max_tokens: MAX_REPLY_TOKENS, temperature: 0.2, reasoning_effort: "none" },
  { max_tokens: MAX_REPLY_TOKENS, temperature: 0.2 },
  // Reasoning models refuse both `max_tokens` and a temperature, and their limit counts thinking.
  { max_completion_tokens: MAX_REPLY_TOKENS + THINKING_TOKENS },
];

// A reply that ran out of tokens is still a 200, with the reason "length".
const completionSchema = z.object({
  choices: z.tuple([
    z.object({ finish_reason: z.literal("stop"), message: z.object({ content: z.string() }) }),
  ]),
});

// A grammar ends a text at its limit wherever that falls, so one that reaches it was cut off.
const replySchema = z.object({
  text: exactText(TEXT_LIMITS.insight - 1)
    .trim()
    .min(1),
});

/** Errors are logged, so these name the fault and never quote the reply. */
const parse = <T>(schema: z.ZodType<T>, json: string, what: string): T => {
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    throw new Error(`The model's ${what} is not JSON`);
  }
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const faults = error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`);
  throw new Error(`The model's ${what} was refused (${faults.join("; ")})`);
};

const readBody = async (body: AsyncIterable<Uint8Array>) => {
  const chunks = [];
  let size = 0;
  for await (const chunk of body) {
    size += chunk.length;
    if (size > MAX_BODY_BYTES) throw new Error(`The model sent over ${MAX_BODY_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
};

/** This avoids `fetch`, which gives up after 300 seconds. It also follows no redirect. */
const post = ({ AI_URL, AI_KEY }: Settings, body: object, signal: AbortSignal) =>
  new Promise<IncomingMessage>((resolve, reject) => {
    const url = new URL(`${AI_URL}/chat/completions`);
    const headers = {
      "content-type": "application/json",
      ...(AI_KEY && { authorization: `Bearer ${AI_KEY}` }),
    };
    (url.protocol === "https:" ? https : http)
      .request(url, { method: "POST", headers, signal, agent: false }, resolve)
      .on("error", ({ code = "no connection made" }: NodeJS.ErrnoException) =>
        reject(new Error(`AI_URL could not be reached (${code})`)),
      )
      .end(JSON.stringify(body));
  });

const complete = async (settings: Settings, { system, user }: Prompt, signal: AbortSignal) => {
  const request = {
    model: settings.AI_MODEL,
    messages: [
      { role: "system", content: system },
      { role: "user", content: user },
    ],
    response_format: REPLY_FORMAT,
    stream: false,
  };
  let status;
  for (const tuning of TUNINGS) {
    const response = await post(settings, { ...request, ...tuning }, signal);
    status = response.statusCode;
    if (status === 200) return readBody(response);
    response.destroy();
    if (status !== 400 && status !== 422) break;
  }
  throw new Error(`The model's server answered ${status}`);
};

/** The text that the server at AI_URL writes. Throws unless it is whole, in time and valid. */
export const askModel = async (settings: Settings, prompt: Prompt, closing: AbortSignal) => {
  const late = new AbortController();
  const timer = setTimeout(
    () => late.abort(new Error("The model did not answer within AI_TIMEOUT_MS")),
    settings.AI_TIMEOUT_MS,
  );
  const signal = AbortSignal.any([closing, late.signal]);
  const body = await complete(settings, prompt, signal)
    .catch((error: unknown) => {
      signal.throwIfAborted();
      throw error;
    })
    .finally(() => clearTimeout(timer));
  const [{ message }] = parse(completionSchema, body, "answer").choices;
  const { text } = parse(replySchema, message.content, "message");
  if (labelsIn(text).some((label) => !prompt.labels.includes(label))) {
    throw new Error("The model named an athlete that it was not told of");
  }
  return text;
};
