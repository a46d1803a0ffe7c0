import { readdirSync, readFileSync } from "node:fs";
import { extname, join } from "node:path";
import { expect, test } from "vitest";
import { distDir } from "../../../scripts/lib/build.js";
import { withBrowser } from "./browser";

const WEB = join(distDir, "web");
const TYPES = { ".js": "text/javascript", ".css": "text/css", ".html": "text/html" };
const built = readdirSync(WEB, { recursive: true });
const open = withBrowser();

/** The built app, from a server on which a test can publish a next release. */
const install = async () => {
  let isNextRelease = false;
  const { page, stopServer } = await open((request, response) => {
    const file = request.url.replace(/^\/app\//, "") || "index.html";
    if (!built.includes(file)) return response.end("An answer of the API");
    let content = readFileSync(join(WEB, file));
    if (isNextRelease && ["index.html", "serviceWorker.js"].includes(file)) {
      content = String(content)
        .replace("<head>", '<head><meta name="next-release">')
        .replace(/"revision":"/g, '"revision":"next');
    }
    response.setHeader("content-type", TYPES[extname(file)] ?? "application/octet-stream");
    response.end(content);
  });
  await page.clock.install();
  await page.goto("/app/");
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  const wake = () => page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  const publish = async () => {
    isNextRelease = true;
    await page.evaluate(() =>
      navigator.serviceWorker.addEventListener("controllerchange", () => (window.isOld = true)),
    );
    await wake();
    await page.waitForFunction(() => window.isOld);
  };
  const sleepOvernight = async () => {
    await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 8 * 3_600_000);
    await wake();
  };
  const staysOnOldRelease = async () => {
    await page.waitForTimeout(500);
    expect(await page.evaluate(() => window.isOld)).toBe(true);
  };
  const reachesNextRelease = () =>
    page.locator("meta[name=next-release]").waitFor({ state: "attached" });
  return { page, stopServer, publish, sleepOvernight, staysOnOldRelease, reachesNextRelease };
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
  await app.reachesNextRelease();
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
  await app.reachesNextRelease();
});

test("the app is one script, so no open page can lack a part after an update", () => {
  expect(built.filter((file) => /^assets.*\.js$/.test(file))).toHaveLength(1);
});

test("a first visit is under 600 kB, even if it fetches every file", () => {
  const sent = built.filter(
    (file) => /\.\w+$/.test(file) && !file.endsWith(".gz") && !built.includes(`${file}.br`),
  );
  const bytes = sent.reduce((sum, file) => sum + readFileSync(join(WEB, file)).length, 0);
  expect(bytes).toBeLessThan(600_000);
});
