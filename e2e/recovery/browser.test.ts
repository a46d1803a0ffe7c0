import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { chromium, type Page } from "playwright-core";
import { expect, onTestFinished, test } from "vitest";
import { logLoad } from "../../server/test/support/records";
import { card, markButton, openAthlete, undoButton } from "../staff/screens";
import { answer, answersOf, checkIn, sliderScores } from "../support/checkIn";
import { readDisk } from "../support/disk";
import { leanOptions } from "../support/leanBrowser";
import type { Phone } from "../support/phone";
import { openWindablePhone, windUntil, windUntilGone } from "../support/timers";
import { TRANSLATE, wordsAtRisk } from "../support/translate";
import { useClub } from "../support/useClub";
import { MONDAY, openClub as openClubIn } from "../support/world";

const openClub = useClub({ serviceWorkers: "block" });

const hasDownloaded = (phone: Phone) =>
  expect.poll(async () => JSON.stringify(await readDisk(phone))).toMatch(/isDownloaded.":true/);

const NOTE_CONNECTIONS = `{
  const { transaction } = IDBDatabase.prototype;
  window.connections = new Set();
  IDBDatabase.prototype.transaction = function (...args) {
    connections.add(this);
    if (this.isLost) throw new DOMException("Connection to Indexed Database server lost", "UnknownError");
    return transaction.apply(this, args);
  };
}`;

test("a closed or lost database connection loses nothing, and a full disk keeps the form and says so until the save", async () => {
  const club = await openClub();
  const phone = await club.openPhone({
    as: club.athlete,
    prepare: (context) =>
      Promise.all([context.clock.install(), context.addInitScript(NOTE_CONNECTIONS)]),
  });
  const breakConnections = (breakIt: string) =>
    phone.page.evaluate(`connections.forEach((connection) => { ${breakIt} })`);
  const draft = async () =>
    Object.entries(await readDisk(phone)).find(([key]) => key.endsWith("draft"))?.[1];

  await answer(phone, [2, 3]);
  await breakConnections("connection.close()");
  await answer(phone, [2, 3, 3, 4, 5]);
  await expect.poll(draft).toMatch(/"sleepHours":"?8/);
  expect(await phone.text("storage failed").count()).toBe(0);

  // Any other write that the disk took would end the message too, so the app must be at rest.
  await hasDownloaded(phone);
  await expect.poll(() => phone.network.heartbeats).toBeGreaterThan(0);
  phone.network.fate = () => "hang";
  await phone.page.evaluate(`window.put = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = () => { throw new DOMException("Full", "QuotaExceededError"); }; 0`);
  await answer(phone, [4]);
  await phone.button("Submit").tap();
  await phone.sees("Not saved: this device's storage failed");
  await phone.sees("Free some space");

  await phone.page.evaluate("IDBObjectStore.prototype.put = window.put; 0");
  await phone.context.clock.runFor(21_000);
  expect(await phone.text("Free some space").isVisible()).toBe(true);
  expect(await sliderScores(phone)).toEqual([4, 3, 3, 4, 5]);
  expect(phone.network.count("PUT")).toBe(0);

  phone.network.become("pass");
  await breakConnections("connection.isLost = true");
  await phone.button("Submit").tap();
  await phone.sees("Sent to staff");
  await windUntilGone(phone, "Free some space");
  expect(await phone.text("storage failed").count()).toBe(0);
  expect(await club.entries()).toMatchObject([{ total: 19 }]);
});

test("a browser that blocks site data is told to allow it, not to free space", async () => {
  const profile = mkdtempSync(join(tmpdir(), "blocked-profile-"));
  const blocked = { profile: { default_content_setting_values: { cookies: 2 } } };
  mkdirSync(join(profile, "Default"));
  writeFileSync(join(profile, "Default", "Preferences"), JSON.stringify(blocked));
  const club = await openClubIn({
    newContext: (options) =>
      chromium.launchPersistentContext(profile, { ...leanOptions(), ...options }),
  });
  onTestFinished(async () => {
    await club.close();
    rmSync(profile, { recursive: true, maxRetries: 10 });
  });
  const phone = await club.openPhone();
  const advice = phone.page.getByText("Allow cookies and site data").first();
  await advice.waitFor();

  await phone.button("OK").click();
  await phone.field("E-mail").fill(club.athlete.email);
  await phone.field("Password").fill(club.athlete.password);
  await phone.button("Sign in").click();
  await advice.waitFor();
  expect(await phone.text("Free some space").count()).toBe(0);
  expect(phone.faults).toEqual([]);
});

// A browser without a screen shows every tab.
const setHidden = (page: Page, hidden: boolean) =>
  page.evaluate(`
    Object.defineProperty(document, "hidden", { value: ${hidden}, configurable: true });
    Object.defineProperty(document, "visibilityState", {
      value: "${hidden ? "hidden" : "visible"}",
      configurable: true,
    });
    document.dispatchEvent(new Event("visibilitychange"));`);

test("a hidden tab holds no stream and catches up, and seven in sight on HTTP/1.1 stay current", async () => {
  const club = await openClub();
  const phone = await openWindablePhone(club, { as: club.coach });
  await expect.poll(phone.network.openStreams).toBe(1);
  await setHidden(phone.page, true);
  await expect.poll(phone.network.openStreams).toBe(0);
  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, answersOf([3, 3, 3, 4, 5]));
  await setHidden(phone.page, false);
  await phone.sees("18 / 25");
  await expect.poll(phone.network.openStreams).toBe(1);

  const pages = [phone.page];
  while (pages.length < 7) pages.push(await phone.openTab());
  for (const page of pages) await page.getByText("18 / 25").waitFor();
  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, answersOf([4, 3, 3, 4, 5]));
  for (const page of pages) await windUntil(phone, () => page.getByText("19 / 25").isVisible());
  await expect.poll(phone.network.openStreams).toBe(3);

  // Those that polled take over the streams that the others leave.
  const { heartbeats } = phone.network;
  for (const page of pages.slice(0, 4)) await page.close();
  await windUntil(
    phone,
    () => phone.network.heartbeats > heartbeats && phone.network.openStreams() === 3,
  );
});

test("translated staff screens follow the squad without a crash", async () => {
  const club = await openClub({ athletes: 2 });
  await logLoad(club.coach, club.athlete, MONDAY, 630);
  const phone = await club.openPhone({ as: club.coach });
  const isSafeWith = async (text: string | RegExp) => {
    await phone.sees(text);
    expect(await wordsAtRisk(phone)).toEqual([]);
  };
  await phone.page.evaluate(TRANSLATE);
  await isSafeWith("0 of 2");
  const low = answersOf([1, 2, 2, 2, 2], { painArea: "Head", comment: "A fall" });
  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, low);
  await isSafeWith("1 of 2");
  await markButton(phone).click();
  await undoButton(phone).waitFor();
  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, answersOf([4, 3, 3, 4, 5]));
  await card(phone).getByText("19 / 25").waitFor();

  await openAthlete(phone);
  await phone.button("Generate insight").click();
  await isSafeWith("Written by fixed rules");
  for (const view of ["Wellness", "Load", "Notes"]) await phone.tab(view).click();
  await isSafeWith(/No notes/);
  await phone.button("Back").click();
  await phone.page.setViewportSize({ width: 1440, height: 900 });
  await isSafeWith("1 of 2");
  await phone.tab("Insights").click();
  await phone.button("Team summary").click();
  await isSafeWith("Written by fixed rules");
  await phone.tab("Sessions").click();
  await phone.button(/Training/).click();
  await isSafeWith("630");
});

const LOGIN = "GET /login";

test("a proxy that wants a login, by a redirect or by its page: the app opens, keeps the save and leads there", async () => {
  const club = await openClub({ serviceWorkers: "allow" });
  const phone = await club.openPhone();
  const openLogin = async () => {
    const opened = phone.context.waitForEvent("page");
    await phone.button("Log in").click();
    return opened;
  };
  await phone.page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await phone.field("E-mail").fill(club.athlete.email);
  await phone.field("Password").fill(club.athlete.password);
  phone.network.become({ status: 401 });
  await phone.button("Sign in").click();
  await (await openLogin()).getByText("From a proxy").waitFor();
  expect(await phone.field("E-mail").inputValue()).toBe(club.athlete.email);

  phone.network.become("pass");
  await phone.signIn(club.athlete);
  await hasDownloaded(phone);
  phone.network.become("portal");
  await phone.wake();
  await phone.sees("The network wants a login");

  // Launched anew, so that only the redirect can have brought the message.
  phone.network.fate = (call) => (call === LOGIN ? "portal" : { redirect: "/login" });
  await phone.restart();
  await phone.sees("The network wants a login");
  await checkIn(phone, [4, 3, 3, 4, 5]);
  phone.network.become("portal");
  await phone.restart();
  await phone.sees("Saved offline");
  expect(await club.entries()).toEqual([]);
  await (await openLogin()).getByText("Hotel Wi-Fi").waitFor();
  phone.network.become("pass");
  await phone.wake();
  await phone.sees("Sent to staff");
  await phone.button("Log in").waitFor({ state: "hidden" });
  expect(await club.entries()).toMatchObject([{ total: 19 }]);
});
