import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { readFile, rename, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import type { Team } from "@athlete-monitor/domain/api/teams";
import { NO_CONCERNS, type Answers } from "@athlete-monitor/domain/concerns";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { createStore } from "jotai/vanilla";
import { startSignIn } from "../../../server/src/access/signIns";
import type { Person } from "../../../server/test/support/person";
import type { TestServer } from "../../../server/test/support/testServer";
import { createClient } from "../../src/api/client";
import { writeTokens } from "../../src/api/tokens";
import { createTransport } from "../../src/api/transport";
import type { Vault } from "../../src/device/vault";
import { DiskFailure } from "../../src/helpers/failures";
import type { Disk } from "../../src/storage/disk";
import { createNamedLocks } from "../../src/storage/namedLocks";
import { createSync } from "../../src/sync/createSync";
import { createServerClock } from "../../src/api/serverClock";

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

const SIGNED_OUT = /signed out|sign-in has ended/;

const never = () => new Promise<never>(() => undefined);

/** The app's real queue, client and clock over files and HTTP, on a network that can be told to fail. */
export const createPhone = async (
  server: TestServer,
  team: Team,
  person: Person,
  { clockError = 0, isStaff = false } = {},
) => {
  const folder = mkdtempSync(join(tmpdir(), "athlete-phone-"));
  const owner = { serverUrl: server.url, userId: person.id };
  const fileOf = (key: string) => join(folder, Buffer.from(key).toString("base64url"));
  const writing = new Set<Promise<void>>();
  const atServer = new Set<Promise<unknown>>();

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
    const reply = fetch(url, request);
    atServer.add(reply);
    const response = await reply.finally(() => atServer.delete(reply));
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
    const whileOpen = <Args extends unknown[], Result>(work: (...args: Args) => Promise<Result>) =>
      whileAlive(async (...args: Args) => {
        if (phone.isDiskClosed()) throw new DiskFailure("The connection is closed");
        return work(...args);
      });
    const disk: Disk = {
      read: whileOpen(files.read),
      write: whileOpen(files.write),
      remove: whileOpen(files.remove),
      keys: whileOpen(files.keys),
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
      onRecovered: (error: unknown) => phone.recovered.push(String(error)),
      onWritten: () => undefined,
      refusedSets: new Map(),
    };
    const phoneNow = () => server.now() + phone.clockError;
    const clock = createServerClock(storage, phoneNow);
    const transport = createTransport({
      serverUrl: server.url,
      fetch: whileAlive(travel),
      phoneNow,
      status: { store, clock },
    });
    const onSignedOut = () => phone.reports.push("signed out");
    const client = createClient({
      owner,
      transport,
      vault,
      exclusive: disk.exclusive,
      onSignedOut,
    });
    const sync = createSync({
      storage,
      client,
      owner,
      teamId: team.id,
      isStaff: phone.isStaff,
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
        sync.saveCheckIn(team, given, sync.shownVersionsOn(dateIn(team.timezone, clock.now()))),
      download: phone.isStaff ? sync.downloadPitchSide : sync.downloader(team),
      askWhoIAm: () => client.call("me"),
      outbox: () => store.get(sync.outboxAtom),
      records: () => store.get(sync.recordsAtom),
      pitchSide: () => store.get(sync.pitchSideAtom),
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
    /** Those of the reports that the app has taken back. */
    recovered: [] as string[],
    clockError,
    isStaff,
    retryDelayMs: 1,
    isDiskFull: false,
    /** Asked before each use of the disk. */
    isDiskClosed: () => false,
    /** Resolves once the server has answered all that has reached it. */
    leavesServerIdle: async () => {
      while (atServer.size > 0) await Promise.allSettled(atServer);
    },
    /** As after a sign-in that the server ended: new tokens, no cache, and the queue as it was. */
    signInAgain: async () => {
      await phone.app?.kill();
      const tokens = await server.context.transact((trx) => startSignIn(trx, person, server.now()));
      await files.remove((await files.keys()).filter((key) => key.startsWith("cache/")));
      phone.reports = phone.reports.filter((report) => !SIGNED_OUT.test(report));
      phone.app = await launch();
      await writeTokens(phone.app.vault, owner, tokens);
    },
    isSignedOut: () => phone.reports.some((report) => SIGNED_OUT.test(report)),
    count: (start: string) => phone.calls.filter((call) => call.startsWith(start)).length,
    setNetwork: (fate: Fate, script: Fate[] = []) =>
      Object.assign(phone, { fate: () => fate, script }),
    restart: async () => {
      await phone.app.kill();
      phone.app = await launch();
    },
    close: async () => {
      await phone.app.kill();
      await phone.leavesServerIdle();
      rmSync(folder, { recursive: true, force: true });
    },
  };

  await phone.signInAgain();
  await phone.app.askWhoIAm();
  return phone;
};

export type SimulatedPhone = Awaited<ReturnType<typeof createPhone>>;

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
