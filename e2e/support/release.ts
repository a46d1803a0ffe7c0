import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Page } from "playwright-core";
import { onTestFinished } from "vitest";
import { distDir } from "../../scripts/lib/build.js";

const renamed = (text: string) => text.replace(/(-[\w-]{8})\.js\b/g, "$1-next.js");

/** A copy of the built web app, which one test can replace with a next release. */
export const copyRelease = () => {
  const webRoot = mkdtempSync(join(tmpdir(), "athlete-release-"));
  onTestFinished(() => rmSync(webRoot, { recursive: true }));
  cpSync(join(distDir, "web"), webRoot, {
    recursive: true,
    filter: (file) => !/\.(br|gz)$/.test(file),
  });

  /** Every script gets a new name, and the old names are gone from the server. */
  const publishNext = () => {
    for (const file of readdirSync(webRoot, { recursive: true, encoding: "utf8" })) {
      if (!/\.(js|html)$/.test(file)) continue;
      const text = renamed(readFileSync(join(webRoot, file), "utf8"));
      rmSync(join(webRoot, file));
      writeFileSync(join(webRoot, renamed(file)), text.replace(/"revision":"/g, "$&next"));
    }
  };
  return { webRoot, publishNext };
};

const NEXT_SCRIPT = "script[src$='-next.js']";

export const reachesNextRelease = (page: Page) =>
  page.locator(NEXT_SCRIPT).waitFor({ state: "attached" });

export const isOnOldRelease = async (page: Page) => (await page.locator(NEXT_SCRIPT).count()) === 0;

/** Settles once the page has been told of the next release. Call it before what makes it look. */
export const hearsOfNextRelease = (page: Page) =>
  page.waitForResponse(
    async (answer) => answer.url().endsWith("/app/") && (await answer.text()).includes("-next.js"),
  );
