import { afterAll, beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { LEASE_MS, renewLease, settleInsight } from "../../src/insights/leases";
import { askModel } from "../../src/insights/modelClient";
import { createInsight } from "../../src/insights/store";
import {
  MODEL_TEXT,
  completes,
  hangs,
  sendsJson,
  startModelServer,
  writes,
  type Behaviour,
} from "../support/modelServer";
import { answers } from "../support/records";
import { openStream } from "../support/stream";
import { startTestServer } from "../support/testServer";
import { useServer } from "../support/useServer";
import { waitUntil } from "../support/waitUntil";
import { generate, insightsOf, settled } from "./support";

const AT = "2026-03-09T09:00:00Z";
const model = await startModelServer();
const elsewhere = await startModelServer();
const server = useServer(AT, {
  env: { AI_URL: model.url, AI_MODEL: "small", AI_KEY: "key", LOG_LEVEL: "silent" },
});

beforeEach(() => {
  model.behave(writes(MODEL_TEXT));
  model.requests.length = 0;
});
afterAll(() => Promise.all([model.close(), elsewhere.close()]));

const asked = (count = 1) => waitUntil(() => model.requests.length >= count);
const storedStatuses = async (teamId: string) =>
  (
    await server.context.db
      .selectFrom("insights")
      .select("status")
      .where("teamId", "=", teamId)
      .execute()
  ).map(({ status }) => status);

test("the request is answered at once, and staff hear when the model has written", async () => {
  const { coach, athletes } = await server.createTeam("UTC", ["Athlete 01"]);
  await athletes[0].ok("PUT", "/wellness/2026-03-09", answers(11));
  const stream = await openStream(server.url, coach.accessToken);
  model.behave(hangs);
  const { id, status } = await coach.ok("POST", "/insights?language=pt", {
    athleteId: athletes[0].id,
  });
  expect(status).toBe("pending");
  await asked();
  expect(await insightsOf(coach)).toMatchObject([{ status: "pending", text: "" }]);

  model.release();
  await stream.waitFor("changed");
  stream.close();
  expect(await settled(coach, id)).toMatchObject({
    status: "ready",
    source: "model",
    severity: "act",
    text: "Athlete 01 is worth a word before the next session.",
  });
  const [{ headers, text }] = model.requests;
  expect(headers.authorization).toBe("Bearer key");
  expect(JSON.parse(text)).toMatchObject({
    model: "small",
    response_format: { type: "json_schema", json_schema: { schema: { required: ["text"] } } },
    messages: [
      { role: "system", content: expect.stringContaining("Brazilian Portuguese") },
      { role: "user", content: expect.stringContaining("A1,11,,,0,low1") },
    ],
  });
});

const FAULTS: Record<string, Behaviour> = {
  "503 while loading": sendsJson(503, { error: { code: 503, message: "Loading model" } }),
  "400 for too small a context": sendsJson(400, { error: { type: "exceed_context_size_error" } }),
  "a page that is not JSON": (response) => response.end("<html>"),
  "no choices": sendsJson(200, { choices: [] }),
  "no content": completes(null),
  "prose outside the schema": completes(MODEL_TEXT),
  "a reply that ran out of tokens": completes(JSON.stringify({ text: MODEL_TEXT }), "length"),
  "blank text": writes(" \n"),
  "text cut off at the limit": writes("word ".repeat(240)),
  "over-long text": writes("x".repeat(1201)),
  "a NUL": writes("A1\0"),
  "an unknown label": writes("Talk to A1 and A2."),
  "a redirect": (response) =>
    response.writeHead(307, { location: `${elsewhere.url}/chat/completions` }).end(),
  "an oversized body": (response) => response.write(" ".repeat(300_000)),
  "a dropped connection": (response) => response.write("{", () => response.destroy()),
};

test.each(Object.keys(FAULTS))("%s fails the insight, with no fallback", async (fault) => {
  const { coach } = await server.createTeam("UTC", ["Athlete 01"]);
  model.behave(FAULTS[fault]);
  expect(await generate(coach)).toMatchObject({ status: "failed", source: "model", text: "" });
  expect(elsewhere.requests).toEqual([]);
});

test("acceptance check 9, AI unavailable: a timeout fails the insight, and a retry works", async () => {
  const impatient = await startTestServer({
    at: AT,
    env: { AI_URL: model.url, AI_TIMEOUT_MS: "1500", LOG_LEVEL: "silent" },
  });
  onTestFinished(impatient.close);
  const { coach, athletes } = await impatient.createTeam("UTC", ["Athlete 01"]);
  await athletes[0].ok("PUT", "/wellness/2026-03-09", answers(11));
  const dashboard = await coach.ok("GET", "/dashboard");

  model.behave(hangs);
  expect((await generate(coach, athletes[0])).status).toBe("failed");
  expect(await coach.ok("GET", "/dashboard")).toEqual(dashboard);
  model.behave(writes(MODEL_TEXT));
  expect((await generate(coach, athletes[0])).status).toBe("ready");
});

test("failures count towards the limit, and the 21st never reaches the model", async () => {
  const { coach } = await server.createTeam("UTC");
  model.behave(sendsJson(500, {}));
  for (let count = 0; count < 20; count++) expect((await generate(coach)).status).toBe("failed");
  expect((await coach.call("POST", "/insights", { team: true })).status).toBe(429);
  expect(model.requests).toHaveLength(20);
});

test("an insight in flight when its athlete's data is deleted does not come back", async () => {
  const other = await startTestServer({ at: AT, env: server.env });
  const { coach, team, athletes } = await server.createTeam("UTC", ["Athlete 01"]);
  model.behave(hangs);
  for (const body of [{ team: true }, { athleteId: athletes[0].id }]) {
    await other.inject("POST", "/insights", { token: coach.accessToken, body });
  }
  await asked(2);
  await athletes[0].ok("POST", "/deletion-requests", { scope: "my_data" });
  model.release();
  // By this round trip to the model the released answers have arrived, and closing waits for them.
  model.behave(writes("Nothing new."));
  const { id } = await generate(coach);
  await other.close();
  expect(await insightsOf(coach)).toMatchObject([{ id }]);
  expect(await storedStatuses(team.id)).toEqual(["ready"]);
});

test("a server that stops fails its own insights, and leaves another's", async () => {
  const other = await startTestServer({ at: AT, env: server.env });
  const { coach } = await server.createTeam("UTC", ["Athlete 01"]);
  model.behave(hangs);
  const ours = await coach.ok("POST", "/insights", { team: true });
  const theirs = await other.inject("POST", "/insights", {
    token: coach.accessToken,
    body: { team: true },
  });
  await asked(2);
  await other.close();
  expect((await settled(coach, theirs.body.id)).status).toBe("failed");
  model.release();
  expect((await settled(coach, ours.id)).status).toBe("ready");
});

/** What a crash leaves: a pending insight that no server waits for. */
const leaveOrphan = async () => {
  const { coach, team } = await server.createTeam("UTC");
  const { id } = await server.context.transact((trx) =>
    createInsight(trx, { team, language: "en", source: "model" }, server.now),
  );
  return { coach, id };
};

test("an insight stays pending while its lease is renewed, and fails for good once it is not", async () => {
  const { coach, id } = await leaveOrphan();
  const wait = (ms: number) => server.setClock(new Date(server.now() + ms).toISOString());
  for (let round = 0; round < 4; round++) {
    wait(LEASE_MS / 2);
    expect(await insightsOf(coach)).toMatchObject([{ status: "pending" }]);
    expect(await renewLease(server.context, id)).toBe(true);
  }
  wait(LEASE_MS);
  expect(await insightsOf(coach)).toMatchObject([{ status: "failed" }]);
  expect(await renewLease(server.context, id)).toBe(false);
  await settleInsight(server.context, id, "Too late.");
  expect(await insightsOf(coach)).toMatchObject([{ status: "failed", text: "" }]);
});

test.each([400, 422])(
  "thinking is turned off, unless the server refuses that with %i",
  async (status) => {
    const { coach } = await server.createTeam("UTC", ["Athlete 01"]);
    const efforts = () => model.requests.map(({ text }) => JSON.parse(text).reasoning_effort);
    expect((await generate(coach)).status).toBe("ready");
    expect(efforts()).toEqual(["none"]);

    const message = "Unrecognized request argument supplied: reasoning_effort";
    model.behave((response) =>
      (efforts().at(-1) ? sendsJson(status, { error: { message } }) : writes(MODEL_TEXT))(response),
    );
    expect((await generate(coach)).status).toBe("ready");
    expect(efforts()).toEqual(["none", "none", undefined]);
  },
);

test("a server that refuses max_tokens and a temperature is sent max_completion_tokens", async () => {
  const { coach } = await server.createTeam("UTC", ["Athlete 01"]);
  const lastRequest = () => JSON.parse(model.requests.at(-1).text);
  const refuses = sendsJson(400, { error: { code: "unsupported_parameter" } });
  model.behave((response) => {
    const { max_tokens, temperature } = lastRequest();
    (max_tokens || temperature ? refuses : writes(MODEL_TEXT))(response);
  });
  expect((await generate(coach)).status).toBe("ready");
  expect(lastRequest().max_completion_tokens).toBeGreaterThan(0);
});

test("under the model's text stand the rules' figures for those it names, as they were", async () => {
  const { coach, athletes } = await server.createTeam("UTC", ["Fine", "Low", "Sore"]);
  for (const [index, said] of [{}, { mood: 1 }, { painArea: "Knee" }].entries()) {
    await athletes[index].ok("PUT", "/wellness/2026-03-09", answers(20, said));
  }
  model.behave(writes("A2 is in a great mood.\fAll is well."));
  await generate(coach);
  await athletes[1].ok(
    "PUT",
    "/wellness/2026-03-09",
    answers(25, { updatedAt: "2026-03-09T09:01:00Z" }),
  );
  const [{ text, figures }] = await insightsOf(coach);
  expect(text).toBe("Low is in a great mood.\nAll is well.");
  expect(figures.map((part) => part.text).join("")).toBe(
    "• Low: mood 1 on 9 March; wellness 17 of 25 on 9 March; " +
      "too little rated load to compare this week with earlier ones.",
  );
  expect(figures[1].athleteId).toBe(athletes[1].id);
});

test("an AI_TIMEOUT_MS of over 300 seconds holds", async () => {
  const settings = { ...server.context.settings, AI_TIMEOUT_MS: 900_000 };
  const prompt = { system: "", user: "", labels: ["A1"] };
  const askAndWait = async (waitMs: number) => {
    const arrived = new Promise((resolve) => model.behave(resolve));
    const outcome = askModel(settings, prompt, new AbortController().signal).catch(String);
    await arrived;
    await vi.advanceTimersByTimeAsync(waitMs);
    model.release();
    return outcome;
  };
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => void vi.useRealTimers());
  expect(await askAndWait(899_000)).toBe(MODEL_TEXT);
  expect(await askAndWait(900_000)).toContain("did not answer within AI_TIMEOUT_MS");
});

test("the team's prompt dates a total that is not today's", async () => {
  const { coach, athletes } = await server.createTeam("UTC", ["Athlete 01", "Athlete 02"]);
  await athletes[0].ok("PUT", "/wellness/2026-03-09", answers(17));
  server.setClock("2026-03-11T09:00:00Z");
  await athletes[1].ok("PUT", "/wellness/2026-03-11", answers(21));
  await generate(coach);
  const sent = JSON.parse(model.requests[0].text).messages[1].content;
  expect(sent).toContain("A1,17 on 2026-03-09,");
  expect(sent).toContain("A2,21,");
});
