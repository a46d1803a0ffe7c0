import type { Browser } from "playwright-core";
import { afterAll, beforeAll, expect, onTestFinished } from "vitest";
import { launchLeanBrowser } from "./leanBrowser";
import { openClub, type ClubOptions } from "./world";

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
