import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import pg from "pg";
import { onTestFinished } from "vitest";
import { distDir } from "../../../scripts/lib/build.js";
import { PASSWORD, Person, type Inject } from "../support/person";
import { createTestDatabase } from "../support/testDatabase";
import { waitUntil } from "../support/waitUntil";

export const COMMAND = join(distDir, "server/main.js");

type Env = Record<string, string>;

/** Settings for a database of this run's kind, which lasts for one test. */
export const emptyDatabase = async () => {
  const { env, remove } = await createTestDatabase();
  onTestFinished(remove);
  return env;
};

export const countPostgresTables = async ({ DATABASE_URL }: Env) => {
  const client = new pg.Client({ connectionString: DATABASE_URL });
  await client.connect();
  const tables = client.query("select from pg_tables where schemaname = 'public'");
  return (await tables.finally(() => client.end())).rowCount;
};

/** An environment in which Node runs `code` before the program. */
export const preloading = (code: string) => ({
  NODE_OPTIONS: `--import=data:text/javascript;base64,${btoa(code)}`,
});

const launch = (env: Env, words: string[]) => {
  const child = spawn(process.execPath, [COMMAND, ...words], {
    env: { PATH: process.env.PATH, PORT: "0", RATE_LIMIT_PER_MINUTE: "100000000", ...env },
  });
  const output = { stdout: "", stderr: "" };
  child.stdout.on("data", (text) => (output.stdout += text));
  child.stderr.on("data", (text) => (output.stderr += text));
  const ended = once(child, "close").then(([code]) => ({ code, ...output }));
  const stop = (signal: NodeJS.Signals = "SIGTERM") => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(async () => void (await stop("SIGKILL")));
  return { child, output, ended, stop };
};

/** Runs the built `athlete-monitor` to its end. */
export const runCommand = (env: Env, ...words: string[]) => launch(env, words).ended;

/** Starts the built server as a process of its own, on the real clock. */
export const startProcess = async (env: Env) => {
  const { child, output, stop } = launch(env, []);
  const [url] = await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(output.stderr);
    return /https?:\/\/[^/]+(?=\/app)/.exec(output.stdout);
  });
  const inject: Inject = async (method, path, { token, body } = {}) => {
    const response = await fetch(url + path, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "content-type": "application/json" }),
      },
    });
    const text = await response.text();
    return { status: response.status, headers: {}, text, body: JSON.parse(text) };
  };
  /** The same sign-in, calling this server. */
  const as = (person: Person) => new Person(inject, { ...person, user: person });
  return { url, stop, inject, as };
};

export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;

/** A team in whichever zone it is mid-afternoon, so that no test meets its noon or midnight. */
export const foundTeam = async ({ inject }: { inject: Inject }, size: number) => {
  const hoursAhead = ((15 - new Date().getUTCHours() + 36) % 24) - 12;
  const timezone = `Etc/GMT${hoursAhead > 0 ? "-" : "+"}${Math.abs(hoursAhead)}`;
  const signUp = async (name: string) => {
    const body = { email: `${name}@example.test`, password: PASSWORD, displayName: name };
    return new Person(inject, (await inject("POST", "/auth/signup", { body })).body);
  };
  const coach = await signUp("coach");
  await coach.ok("POST", "/teams", { name: "U18 Squad", sport: "Football", timezone });
  const { code } = await coach.ok("POST", "/invites", { role: "athlete", maxUses: size });
  const athletes = await Promise.all(
    Array.from({ length: size }, (_, index) => signUp(`athlete${index}`)),
  );
  for (const athlete of athletes) await athlete.ok("POST", "/join", { code });
  return { coach, athletes, today: dateIn(timezone, Date.now()) };
};
