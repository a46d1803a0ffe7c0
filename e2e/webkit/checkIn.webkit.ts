import { join } from "node:path";
import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import { expect, onTestFinished, test } from "vitest";
import { distDir } from "../../scripts/lib/build.js";
import { cardOf } from "../../server/test/support/records";
import { startTestServer } from "../../server/test/support/testServer";
import { startNetwork } from "../support/network";
import { MONDAY } from "../support/world";
import { openWebKit } from "./webDriver";

test("in WebKit, a check-in made with the server down outlives a reload and arrives", async () => {
  const server = await startTestServer({
    at: `${MONDAY}T07:00:00Z`,
    webRoot: join(distDir, "web"),
  });
  onTestFinished(() => server.close());
  const { coach, athletes } = await server.createTeam("Europe/London", ["Athlete 01"]);
  const athlete = athletes[0]!;
  const network = await startNetwork(server.url);
  onTestFinished(async () => void (await network.close()));
  const browser = await openWebKit();

  await browser.open(`${network.url}/app/`);
  await browser.type("//input[@aria-label='E-mail']", athlete.email);
  await browser.type("//input[@aria-label='Password']", athlete.password);
  await browser.click("//button[not(@role='tab') and .='Sign in']");
  await expect.poll(browser.words).toContain("How did you sleep?");
  await expect.poll(() => browser.read("navigator.serviceWorker.controller !== null")).toBe(true);

  network.become("cut");
  // The middle of a track is a 3.
  for (const item of WELLNESS_ITEMS) await browser.click(`//*[@data-testid='${item}-track']`);
  await browser.click("//button[@aria-label='8 hours']");
  await browser.click("//button[.='Submit']");
  await expect.poll(browser.words).toContain("Saved offline");

  await browser.reload();
  await expect.poll(browser.words).toContain("Saved offline");
  expect((await cardOf(coach, athlete)).entry).toBeNull();

  network.become("pass");
  await expect.poll(browser.words).toContain("Sent to staff");
  expect((await cardOf(coach, athlete)).entry).toMatchObject({ total: 15, sleepHours: 8 });
  expect(await browser.words()).not.toContain("Something went wrong");
});
