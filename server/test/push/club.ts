import { onTestFinished } from "vitest";
import { createJobs } from "../../src/jobs/jobs";
import type { Person } from "../support/person";
import { startTestServer } from "../support/testServer";
import { startWebPushService } from "./standIns";

/** A server whose push job a test runs by hand, at an instant of its choice. */
export const startPushServer = async (at: string, env: Record<string, string>) => {
  const server = await startTestServer({ at, env });
  const jobs = createJobs(server.context, server.app.log);
  onTestFinished(async () => {
    await jobs.stop();
    await server.close();
  });
  const pushAt = (instant: string) => {
    server.setClock(instant);
    return jobs.run("push");
  };
  const countDevices = async () =>
    (await server.context.db.selectFrom("devices").selectAll().execute()).length;
  return { ...server, pushAt, countDevices };
};

export const registerDevice = (athlete: Person, address: object, rest: object = {}) =>
  athlete.call("PUT", "/devices", {
    address,
    timezone: "Europe/London",
    language: "en",
    schedulesLocally: false,
    ...rest,
  });

/** A London team of two, at 06:00 on 9 March 2026 unless told, beside a Web Push service. */
export const startClub = async ({ at = "2026-03-09T06:00:00Z", env = {} } = {}) => {
  const service = await startWebPushService();
  const server = await startPushServer(at, {
    PUSH_HOSTS: service.host,
    PUBLIC_URL: "https://monitor.example.org",
    ...env,
  });
  const { coach, athletes } = await server.createTeam("Europe/London", [
    "Athlete 01",
    "Athlete 02",
  ]);
  const subscribe = async (athlete: Person, rest: object = {}) => {
    const browser = service.subscribe((await athlete.ok("GET", "/push-key")).publicKey);
    const { status, text } = await registerDevice(athlete, browser.address, rest);
    if (status !== 200) throw new Error(text);
    return browser;
  };
  return { service, server, coach, athlete: athletes[0], teammate: athletes[1], subscribe };
};
