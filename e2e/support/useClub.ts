import { chromium, type Browser } from "playwright-core";
import { afterAll, beforeAll, expect, onTestFinished } from "vitest";
import { launchOptions, openClub, type ClubOptions } from "./world";

const DISABLED_FEATURES = [
  // For each new profile Chromium prepares its address bar and a spare process, which no test uses.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "SpareRendererForSitePerProcess",
  // This list replaces Playwright's, so it repeats those that keep Chromium steady and off the internet.
  "AimEnabled",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

const launchLeanBrowser = () => {
  const { executablePath, args } = launchOptions();
  return chromium.launch({
    executablePath,
    args: [...args, "--disable-gpu", `--disable-features=${DISABLED_FEATURES.join()}`],
  });
};

/**
 * Call at the top of a test file. Each test then opens its own club, which closes after it.
 * Installing the service worker is a fifth of a short test's work, so most files block it, and
 * allow it for a phone that must launch with no signal.
 */
export const useClub = (defaults?: Pick<ClubOptions, "serviceWorkers">) => {
  let browser: Browser;
  beforeAll(async () => void (browser = await launchLeanBrowser()));
  afterAll(() => browser.close());

  return async (options?: ClubOptions) => {
    const club = await openClub(browser, { ...defaults, ...options });
    onTestFinished(async () => {
      await club.close();
      expect(club.phones.flatMap((phone) => phone.faults)).toEqual([]);
    });
    return club;
  };
};
