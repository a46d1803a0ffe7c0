// The server and its commands in the test's own process, which is far cheaper than launching each.
// Use command.ts only for what needs a process: a kill, a signal, an exit code or the command line.
import { onTestFinished, vi } from "vitest";
import { backup } from "../../src/cli/backup";
import { restore } from "../../src/cli/restore";
import { readSettings } from "../../src/settings/settings";
import { Person } from "../support/person";
import { startTestServer } from "../support/testServer";
import { scratchPath } from "./scratch";

type Env = Record<string, string>;

/** A server that lasts for one test, unless it is stopped earlier. */
export const serve = async (env?: Env, at?: string) => {
  const server = await startTestServer({ env, at });
  let closing: Promise<void>;
  const stop = () => (closing ??= server.close());
  onTestFinished(stop);
  /** The same sign-in, calling this server. */
  const as = (person: Person) => new Person(server.inject, { ...person, user: person });
  return { ...server, stop, as };
};

export type Server = Awaited<ReturnType<typeof serve>>;

const printedBy = async (command: () => Promise<void>) => {
  const printed = { stdout: "", stderr: "" };
  const spies = [
    vi.spyOn(console, "log").mockImplementation((line) => (printed.stdout += `${line}\n`)),
    vi.spyOn(console, "warn").mockImplementation((line) => (printed.stderr += `${line}\n`)),
  ];
  await command().finally(() => spies.forEach((spy) => spy.mockRestore()));
  return printed;
};

/** Gives the path of the new backup. */
export const backUp = async ({ env }: { env: Env }, target = scratchPath()) => {
  const { stdout } = await printedBy(() => backup(readSettings(env), target));
  return /^Backed up to (.+?)\.( It holds.*)?$/m.exec(stdout)[1];
};

export const restoreInto = (env: Env, file: string, deletionsFrom?: string) =>
  printedBy(() => restore(readSettings(env), file, deletionsFrom));
