import { join } from "node:path";
import type { Metrics } from "@athlete-monitor/domain/api/monitoring";
import { chromium, type Browser } from "playwright-core";
import { chromiumPath } from "../../scripts/lib/chromium.js";
import { distDir } from "../../scripts/lib/build.js";
import { startTestServer, type TestServerOptions } from "../../server/test/support/testServer";
import { openPhone, type Phone, type PhoneOptions } from "./phone";

export const MONDAY = "2026-03-09";

interface ClubOptions extends TestServerOptions {
  zone?: string;
  /** How many, named "Athlete 01" and so on. */
  athletes?: number;
  /** The default for the club's phones. */
  serviceWorkers?: PhoneOptions["serviceWorkers"];
}

export const launchOptions = () => ({
  executablePath: chromiumPath(),
  args: ["--disable-background-networking", "--disable-component-update", "--disable-sync"],
});

export const launchBrowser = () => chromium.launch(launchOptions());

/** A real server with one team, and a way to hand its people phones. */
export const openClub = async (
  browser: Pick<Browser, "newContext">,
  {
    zone = "Europe/London",
    athletes: count = 1,
    at = `${MONDAY}T07:00:00Z`,
    env,
    serviceWorkers,
    webRoot = join(distDir, "web"),
  }: ClubOptions = {},
) => {
  const server = await startTestServer({ at, env, webRoot });
  const names = Array.from(
    { length: count },
    (_, index) => `Athlete ${String(index + 1).padStart(2, "0")}`,
  );
  const { coach, team, athletes } = await server.createTeam(zone, names);
  const phones: Phone[] = [];

  return {
    server,
    team,
    coach,
    athletes,
    athlete: athletes[0]!,
    phones,
    openPhone: async (options: PhoneOptions = {}) => {
      const clock = new Date(server.now()).toISOString();
      const phone = await openPhone(browser, server.url, { clock, serviceWorkers, ...options });
      phones.push(phone);
      return phone;
    },
    /** Moves the server's clock and every phone's. */
    travelTo: async (iso: string) => {
      server.setClock(iso);
      await Promise.all(phones.map((phone) => phone.setClock(iso)));
    },
    /** The first athlete's entries, as the coach reads them. */
    entries: async (athleteId = athletes[0]!.id) => {
      const path = `/athletes/${athleteId}/metrics?from=2026-01-01&to=2026-12-31`;
      const { days }: Metrics = await coach.ok("GET", path);
      return days.flatMap(({ entry }) => entry ?? []);
    },
    close: async () => {
      await Promise.all(phones.map((phone) => phone.close()));
      await server.close();
    },
  };
};

export type Club = Awaited<ReturnType<typeof openClub>>;
export type { ClubOptions };
