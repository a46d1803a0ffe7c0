import { existsSync, readdirSync, readFileSync } from "node:fs";
import { extname, join } from "node:path";
import { expect, test } from "vitest";
import { copyRelease, hearsOfNextRelease, reachesNextRelease } from "../../../e2e/support/release";
import { distDir } from "../../../scripts/lib/build.js";
import { withBrowser } from "./browser";

const WEB = join(distDir, "web");
const TYPES = { ".js": "text/javascript", ".css": "text/css", ".html": "text/html" };
const built = readdirSync(WEB, { recursive: true });
const open = withBrowser();

/** The built app, from a server on which a test can publish a next release. */
const install = async () => {
  const { webRoot, publishNext } = copyRelease();
  const { page, stopServer } = await open((request, response) => {
    const file = join(webRoot, request.url.replace(/^\/app\//, "") || "index.html");
    if (!existsSync(file)) return response.end("An answer of the API");
    response.setHeader("content-type", TYPES[extname(file)] ?? "application/octet-stream");
    response.end(readFileSync(file));
  });
  await page.clock.install();
  // The launch's own look for an update, which would take one at once.
  const looked = page.waitForResponse((answer) => answer.request().resourceType() === "fetch");
  await page.goto("/app/");
  await (await looked).finished();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  const wake = () => page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  const publish = async () => {
    publishNext();
    await page.evaluate(() => {
      window.isStaying = true;
      navigation.addEventListener("navigate", ({ navigationType }) => {
        if (navigationType === "reload") window.isStaying = false;
      });
    });
    await Promise.all([hearsOfNextRelease(page), wake()]);
  };
  const sleepOvernight = async () => {
    await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 8 * 3_600_000);
    await wake();
  };
  const staysOnOldRelease = async () => {
    await page.clock.runFor(5_000);
    expect(await page.evaluate(() => window.isStaying)).toBe(true);
  };
  return { page, stopServer, publish, sleepOvernight, staysOnOldRelease };
};

test("the app opens at any of its addresses with no server, and API answers are not kept", async () => {
  const { page, stopServer } = await install();
  const callApi = () => page.evaluate(() => fetch("/me").then((answer) => answer.text()));
  expect(await callApi()).toBe("An answer of the API");

  stopServer();
  await page.goto("/app/athletes/7");
  await page.getByRole("textbox").first().waitFor();
  expect(await page.evaluate(async () => (await document.fonts.load("1em Ionicons")).length)).toBe(
    1,
  );
  await expect(callApi()).rejects.toThrow("Failed to fetch");
});

test("Chromium finds no fault in the manifest", async () => {
  const { page } = await install();
  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send("Page.getAppManifest");
  expect(errors).toEqual([]);
  const manifest = JSON.parse(data);
  expect(manifest).toMatchObject({ start_url: "/app/", display: "standalone" });
  expect(built).toEqual(expect.arrayContaining(manifest.icons.map(({ src }) => src)));
});

test("an app that is never closed takes a new release when it next wakes, not while in use", async () => {
  const app = await install();
  await app.publish();
  await app.page.clock.fastForward("05:00");
  await app.staysOnOldRelease();

  await app.sleepOvernight();
  await reachesNextRelease(app.page);
});

test("a new release waits for as long as a field holds typed text", async () => {
  const app = await install();
  const field = app.page.getByRole("textbox").first();
  await field.fill("half a sen");
  await app.publish();
  await app.sleepOvernight();
  await app.staysOnOldRelease();

  await field.clear();
  await app.page.clock.fastForward("31:00");
  await reachesNextRelease(app.page);
});

test("the script is plain ASCII, and holds only some years of each time zone", () => {
  const [, entry] = /src="\/app\/(assets.*?\.js)"/.exec(
    readFileSync(join(WEB, "index.html"), "utf8"),
  );
  const script = readFileSync(join(WEB, entry), "utf8");
  expect(script).toMatch(/\d{4}[a-z] until \d{4}/);
  expect(script).not.toContain("|LMT ");
  expect(script.match(/\P{ASCII}/gu)).toBeNull();
});

test("a first visit is under 600 kB, even if it fetches every file", () => {
  const sent = built.filter(
    (file) => /\.\w+$/.test(file) && !file.endsWith(".gz") && !built.includes(`${file}.br`),
  );
  const bytes = sent.reduce((sum, file) => sum + readFileSync(join(WEB, file)).length, 0);
  expect(bytes).toBeLessThan(600_000);
});
