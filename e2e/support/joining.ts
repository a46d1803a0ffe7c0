import jsQR from "jsqr";
import type { Locator } from "playwright-core";
import { PNG } from "pngjs";
import { PASSWORD } from "../../server/test/support/person";
import type { Phone } from "./phone";
import type { Club } from "./world";

export const NEWCOMER = { name: "Athlete 02", email: "athlete02@example.test" };

/** What a camera would read: from the pixels on the screen. */
export const scan = async (picture: Locator) => {
  const { data, width, height } = PNG.sync.read(await picture.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: "dontInvert" })
    ?.data;
};

export const inviteCode = async ({ coach }: Pick<Club, "coach">, maxUses = 1): Promise<string> =>
  (await coach.ok("POST", "/invites", { role: "athlete", maxUses })).code;

/** Opens a link in a new tab of the phone, which reaches the server at an address of its own. */
export const follow = async (phone: Phone, link: string) => {
  const { pathname, hash } = new URL(link, phone.network.url);
  await phone.kill();
  phone.page = await phone.openTab(pathname + hash);
};

export const fillJoinForm = async (phone: Phone, email = NEWCOMER.email) => {
  await phone.field("Your name").fill(NEWCOMER.name);
  await phone.field("E-mail").fill(email);
  await phone.field("Password").fill(PASSWORD);
};

/** Opens a sign-in link in the tab that the app is running in, which loads nothing. */
export const followInOpenTab = (phone: Phone, link: string) =>
  phone.page.evaluate((hash) => void (location.hash = hash), new URL(link, phone.network.url).hash);
