import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { lastDashboardFormat } from "../../app/src/storage/formats/lastDashboard";
import { distDir } from "../../scripts/lib/build.js";
import { Person } from "../../server/test/support/person";
import { checkIn, sliderScores } from "../support/checkIn";
import { readDisk, writeDisk } from "../support/disk";
import { launchLeanBrowser } from "../support/leanBrowser";
import { openPhone } from "../support/phone";
import { FIXTURE_ADDRESS, moveServer, serveRelease } from "./release";

const releases = readdirSync(import.meta.dirname).flatMap(
  (name) => /^(.+)\.json$/.exec(name)?.[1] ?? [],
);

let browser: Awaited<ReturnType<typeof launchLeanBrowser>>;
beforeAll(async () => void (browser = await launchLeanBrowser()));
afterAll(() => browser.close());

/** Today's app, launched with no signal on all that a release had stored. */
const upgrade = async (release: string, who: "athlete" | "coach") => {
  const text = readFileSync(join(import.meta.dirname, `${release}.json`), "utf8");
  const { server, coach, close } = await serveRelease(release, join(distDir, "web"));
  const phone = await openPhone(browser, server.url, {});
  onTestFinished(async () => {
    await phone.close();
    await close();
    expect(phone.faults).toEqual([]);
  });
  const fixture = JSON.parse(moveServer(text, FIXTURE_ADDRESS, phone.network.url));
  const { clock, disk } = fixture[who];
  server.setClock(fixture.at);

  await phone.field("E-mail").waitFor();
  await phone.page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  // The disk is filled from a page without the app, which could write over it.
  await phone.page.goto(`${phone.network.url}/health`);
  phone.network.become("cut");
  await phone.context.setOffline(true);
  const texts = Object.entries(disk).map(([key, value]) => [key, JSON.stringify(value)]);
  await writeDisk(phone, Object.fromEntries(texts));
  await phone.setClock(clock);
  await phone.restart();

  const body = { email: coach.email, password: coach.password };
  const signIn = await server.inject("POST", "/auth/login", { body });
  const setAside = async () =>
    Object.keys(await readDisk(phone)).filter((key) => key.startsWith("setAside/"));
  return { phone, disk, setAside, coach: new Person(server.inject, signIn.body) };
};

describe.each(releases)("what release %s stored", (release) => {
  test("on an athlete's phone opens whole with no signal, its queue is then sent, and its draft can be finished", async () => {
    const { phone, disk, setAside, coach } = await upgrade(release, "athlete");
    await phone.sees("Tue 10 Mar");
    await phone.sees("2 will be sent");
    await phone.sees("Not sent: Mon 2 Feb");
    expect(await sliderScores(phone)).toEqual([2, 3, 3, 4, 5]);
    expect(await phone.field("Comment").inputValue()).toBe("Half a thought");
    await phone.tab("History").tap();
    await phone.button(/Mon 9 Mar.*11/).waitFor();
    await phone.tab("Settings").tap();
    await phone.page.getByRole("radio", { name: "Light", checked: true }).waitFor();

    await phone.goOnline();
    await phone.losesSightOf("Saved offline");
    const path = `/athletes/${disk.tokens.userId}/metrics?from=2026-03-10&to=2026-03-10`;
    expect((await coach.ok("GET", path)).days).toMatchObject([
      { entry: { total: 19, comment: "Dormi mal 😴" }, dailyLoad: 630 },
    ]);
    expect(await setAside()).toEqual([]);

    await phone.tab("Check-in").tap();
    await phone.button("I'd like to talk").tap();
    await checkIn(phone, []);
    await phone.sees("Sent to staff");
    expect((await coach.ok("GET", path)).days).toMatchObject([
      { entry: { total: 17, sleepHours: 8, wantsToTalk: true, comment: "Half a thought" } },
    ]);
  });

  test("on a coach's phone opens signed in, with the last dashboard unless its version has ended", async () => {
    const { phone, disk, setAside } = await upgrade(release, "coach");
    const { version } = disk[Object.keys(disk).find((key) => key.endsWith("/dashboard"))!];
    await phone.sees(
      version === lastDashboardFormat.version ? "1 of 2 checked in" : "Not loaded yet",
    );

    await phone.goOnline();
    await phone.sees("0 of 2 checked in");
    expect(await setAside()).toEqual([]);
  });
});
