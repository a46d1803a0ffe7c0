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

/** Their phones could queue only an athlete's check-ins and ratings, and knew no groups. */
const EARLY_RELEASES = ["0.1.0", "0.2.0"];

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
  const isEarly = EARLY_RELEASES.includes(release);

  test("on an athlete's phone opens whole with no signal, its queue is then sent, and its draft can be finished", async () => {
    const { phone, disk, setAside, coach } = await upgrade(release, "athlete");
    await phone.sees("Tue 10 Mar");
    await phone.sees(`${isEarly ? 2 : 3} will be sent`);
    await phone.sees("Not sent: Mon 2 Feb");
    expect(await sliderScores(phone)).toEqual([2, 3, 3, 4, 5]);
    expect(await phone.field("Comment").inputValue()).toBe("Half a thought");
    await phone.tab("History").tap();
    await phone.button(/Mon 9 Mar.*11/).waitFor();
    if (!isEarly) {
      await phone.button(/^Gym \(your own\).*Effort 4, 45 min/s).waitFor();
      await phone.button(/^Rehab \(your own\).*Effort 3, 40 min/s).waitFor();
    }
    await phone.tab("Settings").tap();
    await phone.page.getByRole("radio", { name: "Light", checked: true }).waitFor();

    await phone.goOnline();
    await phone.losesSightOf("Saved offline");
    const path = `/athletes/${disk.tokens.userId}/metrics?from=2026-03-10&to=2026-03-10`;
    expect((await coach.ok("GET", path)).days).toMatchObject([
      { entry: { total: 19, comment: "Dormi mal 😴" }, dailyLoad: isEarly ? 630 : 810 },
    ]);
    const ownPath = `/athletes/${disk.tokens.userId}/sessions?from=2026-03-10&to=2026-03-10`;
    expect((await coach.ok("GET", ownPath)).sessions).toMatchObject(
      isEarly ? [] : [{ type: "gym", rpe: 4, minutes: 45 }],
    );
    expect(await setAside()).toEqual([]);

    await phone.tab("Check-in").tap();
    await phone.button("I'd like to talk").tap();
    await checkIn(phone, []);
    await phone.sees("Sent to staff");
    expect((await coach.ok("GET", path)).days).toMatchObject([
      { entry: { total: 17, sleepHours: 8, wantsToTalk: true, comment: "Half a thought" } },
    ]);
  });

  test("on a coach's phone opens signed in, with the last dashboard unless its version has ended, and its queue is then sent", async () => {
    const { phone, disk, setAside, coach } = await upgrade(release, "coach");
    const { version } = disk[Object.keys(disk).find((key) => key.endsWith("/dashboard"))!];
    await phone.sees(
      version === lastDashboardFormat.version ? "1 of 2 checked in" : "Not loaded yet",
    );
    if (!isEarly) {
      await phone.tab("Sessions").tap();
      // This one is from the team's copy, and the match is from the queue.
      await phone
        .button(/^Training.*1 athlete/s)
        .first()
        .waitFor();
      await phone.button(/^Match.*2 athletes.*Saved offline/s).tap();
      await phone.button(/^Athlete 01.*Saved offline.*Load 420/s).waitFor();
      await phone.button("Back").tap();
      await phone.tab("Dashboard").tap();
    }

    await phone.goOnline();
    // Where there is a group, the team has three athletes, so this count is the remembered group's.
    await phone.sees("0 of 2 checked in");
    const matches = async () =>
      (await coach.ok("GET", "/pitch-side")).sessions.filter(({ type }) => type === "match");
    const loads = [
      { displayName: "Athlete 01", load: 420, isByStaff: true },
      { displayName: "Athlete 02", status: "pending" },
    ];
    await expect.poll(matches).toMatchObject(isEarly ? [] : [{ date: "2026-03-09", loads }]);
    expect(await setAside()).toEqual([]);
  });
});
