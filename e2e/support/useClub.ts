import { afterAll, beforeAll, expect, onTestFinished } from "vitest";
import { launchBrowser, openClub, type ClubOptions } from "./world";

/** Call at the top of a test file. Each test then opens its own club, which closes after it. */
export const useClub = () => {
  let browser: Awaited<ReturnType<typeof launchBrowser>>;
  beforeAll(async () => void (browser = await launchBrowser()));
  afterAll(() => browser.close());

  return async (options?: ClubOptions) => {
    const club = await openClub(browser, options);
    onTestFinished(async () => {
      await club.close();
      expect(club.phones.flatMap((phone) => phone.faults)).toEqual([]);
    });
    return club;
  };
};
