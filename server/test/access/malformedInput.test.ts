import { errorAnswer } from "@athlete-monitor/domain/api/errors";
import { BODY_LIMIT_BYTES } from "@athlete-monitor/domain/api/fields";
import { IMPORT_BODY_LIMIT_BYTES } from "@athlete-monitor/domain/api/imports";
import fc from "fast-check";
import { expect, test } from "vitest";
import type { Answer } from "../support/person";
import { useServer } from "../support/useServer";
import { SCENE_TIME, createScene } from "./scene";
import { loadRows, prepareCall } from "./table";

const rows = (await loadRows()).filter(({ route }) => route !== "GET /stream");
const server = useServer(SCENE_TIME);

const TEXTS = [
  "",
  " ",
  "a\0b",
  "\ud800",
  "x\udfff",
  "'; --",
  "x".repeat(5000),
  "2026-02-30",
  "0000-01-01",
  "2999-12-31",
  "0000-01-01T00:00:00Z",
  "9999-12-31T23:59:59+23:59",
];
const VALUES = [...TEXTS, undefined, null, true, -1, 0.5, 2 ** 31, 1e308, [], [null], ["a\0b"], {}];
const URL_PARTS = [
  "",
  "%00",
  "a%00.js",
  "%ED%A0%80",
  "%",
  "-1",
  "1e99",
  "2999-12-31",
  "2000-01-01",
  "x".repeat(3000),
];
const RAW_BODIES = [
  "",
  "{",
  "null",
  "[]",
  "7",
  '"text"',
  '{"__proto__":{"a":1}}',
  "[".repeat(20_000),
  Buffer.from([0x7b, 0xff, 0xfe, 0x00]),
];

/** The address with each path segment and query value in turn replaced, and with its query doubled. */
const brokenUrls = (url: string) => [
  ...[...url.matchAll(/(?<=[/=])[^/?&=]+/g)].flatMap(({ 0: part, index }) =>
    URL_PARTS.map((broken) => url.slice(0, index) + broken + url.slice(index + part.length)),
  ),
  `${url}${url.includes("?") ? "&" : "?"}${url.split("?")[1] ?? "a=%00"}`,
];

const expectClean = ({ status, text, body, headers }: Answer, sent: unknown) => {
  const what = `${JSON.stringify(sent)?.slice(0, 200)} gave ${text.slice(0, 200)}`;
  expect(status, what).toBeLessThan(500);
  expect(headers["x-server-time"], what).toBeDefined();
  if (status >= 400) expect(errorAnswer.safeParse(body).success, what).toBe(true);
};

test.each(rows)("$route answers malformed input with a 4xx or a clean success", async (row) => {
  const who = row.allowed.find((name) => name === "teamless") ?? row.allowed[0]!;
  const prepare = async () => prepareCall(row, await createScene(server), who);
  let call = await prepare();
  const send = async (url: string, input: Parameters<typeof server.inject>[2]) => {
    const answer = await server.inject(call.method, url, { token: call.token, ...input });
    expectClean(answer, [url, input]);
    // A success can use up the record or the sign-in, and later input would then reach nothing.
    if (answer.status === 200 && call.method !== "GET") call = await prepare();
    return answer;
  };

  for (const index of brokenUrls(call.url).keys()) {
    await send(brokenUrls(call.url)[index]!, { body: call.body });
  }
  if (call.method === "GET") return;

  for (const raw of RAW_BODIES) await send(call.url, { raw });
  await send(call.url, { raw: "a=1", headers: { "content-type": "text/csv" } });
  const limit = call.url.startsWith("/imports") ? IMPORT_BODY_LIMIT_BYTES : BODY_LIMIT_BYTES;
  const oversized = await send(call.url, { body: { text: "x".repeat(limit) } });
  expect(oversized.body.error.code).toBe("too_large");

  const random = fc.sample(fc.jsonValue({ stringUnit: "binary", maxDepth: 2 }), {
    seed: 20260309,
    numRuns: 8,
  });
  for (const field of Object.keys(call.body ?? {})) {
    for (const value of [...VALUES, ...random]) {
      const { status, body } = await send(call.url, { body: { ...call.body, [field]: value } });
      if (status === 400 && body.error.code === "invalid_request") {
        expect(body.error.message).toContain(body.error.field);
      }
    }
  }
});
