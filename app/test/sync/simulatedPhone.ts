import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { readFile, rename, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import type { Team } from "@athlete-monitor/domain/api/teams";
import { NO_CONCERNS, type Answers } from "@athlete-monitor/domain/concerns";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { createStore } from "jotai/vanilla";
import type { Person } from "../../../server/test/support/person";
import type { TestServer } from "../../../server/test/support/testServer";
import { createClient } from "../../src/api/client";
import { writeTokens } from "../../src/api/tokens";
import { createTransport } from "../../src/api/transport";
import type { Vault } from "../../src/device/vault";
import type { Disk } from "../../src/storage/disk";
import { createNamedLocks } from "../../src/storage/namedLocks";
import { createAthleteSync } from "../../src/sync/athleteSync";
import { createServerClock } from "../../src/sync/serverClock";

export const FATES = [
  "pass",
  "slow",
  "lostRequest",
  "lostReply",
  "5xx",
  "portal",
  "proxy403",
  "newerServer",
] as const;
export type Fate = (typeof FATES)[number];

const never = () => new Promise<never>(() => undefined);

/** The app's real queue, client and clock over files and HTTP, on a network that can be told to fail. */
export const createPhone = async (server: TestServer, team: Team, person: Person) => {
  const folder = mkdtempSync(join(tmpdir(), "athlete-phone-"));
  const owner = { serverUrl: server.url, userId: person.id };
  const fileOf = (key: string) => join(folder, Buffer.from(key).toString("base64url"));
  const writing = new Set<Promise<void>>();

  const files = {
    read: (key: string) =>
      readFile(fileOf(key), "utf8").catch((error) => {
        if (error.code === "ENOENT") return null;
        throw error;
      }),
    write: (key: string, text: string) => {
      if (phone.isDiskFull) return Promise.reject(new Error("The disk is full"));
      const draft = `${fileOf(key)}.new`;
      const done = writeFile(draft, text).then(() => rename(draft, fileOf(key)));
      writing.add(done);
      return done.finally(() => writing.delete(done));
    },
    remove: async (keys: string[]) => {
      for (const key of keys) await rm(fileOf(key), { force: true });
    },
    keys: async () => readdirSync(folder).map((name) => Buffer.from(name, "base64url").toString()),
  };

  const travel = async (url: string, request: RequestInit) => {
    const call = `${request.method} ${new URL(url).pathname}`;
    phone.calls.push(call);
    const fate = phone.script.shift() ?? phone.fate(call);
    if (fate === "lostRequest") throw new TypeError("Network request failed");
    if (fate === "5xx") return new Response("Bad gateway", { status: 502 });
    if (fate === "portal") return new Response("<h1>Hotel Wi-Fi</h1>");
    if (fate === "proxy403") {
      return Response.json({ error: { code: "forbidden", message: "Blocked" } }, { status: 403 });
    }
    if (fate === "slow") await sleep(8);
    const response = await fetch(url, request);
    if (fate === "newerServer") {
      const { status, headers } = response;
      return Response.json({ reshaped: await response.json() }, { status, headers });
    }
    if (fate !== "lostReply") return response;
    await response.text();
    throw new TypeError("Network request failed");
  };

  const launch = async () => {
    let isAlive = true;
    // A killed process neither starts anything nor hears how it ended.
    const whileAlive =
      <Args extends unknown[], Result>(work: (...args: Args) => Promise<Result>) =>
      (...args: Args) =>
        isAlive ? work(...args).finally(() => (isAlive ? undefined : never())) : never();
    const disk: Disk = {
      read: whileAlive(files.read),
      write: whileAlive(files.write),
      remove: whileAlive(files.remove),
      keys: whileAlive(files.keys),
      exclusive: createNamedLocks(),
      watch: () => () => undefined,
    };
    const vault: Vault = {
      read: () => disk.read("vault"),
      write: (text) => disk.write("vault", text),
      clear: () => disk.remove(["vault"]),
    };
    const store = createStore();
    const storage = {
      disk,
      store,
      onSetAside: () => phone.reports.push("set aside"),
      onError: (error: unknown) => phone.reports.push(String(error)),
    };
    const phoneNow = () => server.now() + phone.clockError;
    const clock = createServerClock(storage, phoneNow);
    const transport = createTransport({
      serverUrl: server.url,
      fetch: whileAlive(travel),
      phoneNow,
      onContact: clock.observe,
      onNoContact: () => undefined,
      onAnswer: () => undefined,
    });
    const onSignedOut = () => phone.reports.push("signed out");
    const client = createClient({
      owner,
      transport,
      vault,
      exclusive: disk.exclusive,
      onSignedOut,
    });
    const sync = createAthleteSync({
      storage,
      client,
      owner,
      teamId: team.id,
      cacheFolder: "cache/",
      now: clock.now,
      retryDelay: () => phone.retryDelayMs,
    });
    await Promise.all([clock.offset.load(), sync.load()]);
    return {
      sync,
      vault,
      /** Saves from a form that has just opened on what the phone shows for today. */
      save: (given: Answers) =>
        sync.saveCheckIn(team, given, sync.sightOf(dateIn(team.timezone, clock.now()))),
      download: sync.downloader(team),
      askWhoIAm: () => client.call("me"),
      outbox: () => store.get(sync.outboxAtom),
      records: () => store.get(sync.recordsAtom),
      kill: async () => {
        isAlive = false;
        await Promise.allSettled(writing);
      },
    };
  };

  const phone = {
    owner,
    files,
    app: undefined as unknown as Awaited<ReturnType<typeof launch>>,
    /** The fates of the next requests. After them, `fate` decides. */
    script: [] as Fate[],
    fate: (() => "pass") as (call: string) => Fate,
    calls: [] as string[],
    /** Whatever the app would have told the user outside the queue's own lists. */
    reports: [] as string[],
    clockError: 0,
    retryDelayMs: 1,
    isDiskFull: false,
    count: (start: string) => phone.calls.filter((call) => call.startsWith(start)).length,
    setNetwork: (fate: Fate, script: Fate[] = []) =>
      Object.assign(phone, { fate: () => fate, script }),
    restart: async () => {
      await phone.app.kill();
      phone.app = await launch();
    },
    close: async () => {
      await phone.app.kill();
      rmSync(folder, { recursive: true, force: true });
    },
  };

  phone.app = await launch();
  const credentials = { email: person.email, password: person.password };
  const signIn = await server.inject("POST", "/auth/login", { body: credentials });
  await writeTokens(phone.app.vault, owner, signIn.body);
  await phone.app.askWhoIAm();
  return phone;
};

export const answers = (score: number, comment: string | null = null) => ({
  sleep: score,
  fatigue: score,
  soreness: score,
  stress: score,
  mood: score,
  sleepHours: 8,
  ...NO_CONCERNS,
  comment,
});
