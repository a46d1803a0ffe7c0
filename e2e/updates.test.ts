import { SERVER_TIME_HEADER } from "@athlete-monitor/domain/api/fields";
import { expect, test } from "vitest";
import { answer, checkIn, sliderScores } from "./support/checkIn";
import type { Phone } from "./support/phone";
import {
  copyRelease,
  hearsOfNextRelease,
  isOnOldRelease,
  reachesNextRelease,
} from "./support/release";
import { useClub } from "./support/useClub";
import { MONDAY } from "./support/world";

const openClub = useClub();

const install = async (role: "athlete" | "coach") => {
  const { webRoot, publishNext } = copyRelease();
  const club = await openClub({ webRoot });
  const phone = await club.openPhone({ as: club[role] });
  await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
  return { club, phone, publishNext };
};

/** From now on, the app cannot understand who is signed in. It asks when it wakes. */
const confuse = (phone: Phone) => {
  const headers = { [SERVER_TIME_HEADER]: String(Date.parse(`${MONDAY}T07:00:00Z`)) };
  phone.network.fate = (call) => (call === "GET /me" ? { json: {}, headers } : "pass");
};

test("a launch takes the new release, and the queued check-in arrives from it", async () => {
  const { club, phone, publishNext } = await install("athlete");
  phone.network.fate = (call) => (call.startsWith("PUT") ? "cut" : "pass");
  await checkIn(phone, [4, 3, 3, 4, 5]);
  await phone.sees("Saved offline");
  await phone.kill();

  publishNext();
  await phone.launch();
  await reachesNextRelease(phone.page);
  await phone.sees("Saved offline");
  phone.network.become("pass");
  await phone.wake();
  await phone.sees("Sent to staff");
  expect(await club.entries()).toMatchObject([{ date: MONDAY, total: 19 }]);
});

test("an answer that cannot be understood brings a new release at once, and reloads nothing without one", async () => {
  const { phone, publishNext } = await install("coach");
  await phone.restart();
  await phone.sees("Athlete 01");
  const sourceOfMe = () =>
    phone.page.evaluate(
      () =>
        performance.getEntriesByName(`${location.origin}/me`).at(-1)?.toJSON()
          .workerFinalSourceType,
    );
  // A call that woke the service worker would hold a new release back.
  await expect.poll(sourceOfMe).toBe("network");

  let loads = 0;
  phone.page.on("load", () => (loads += 1));
  confuse(phone);
  for (let round = 0; round < 3; round += 1) {
    const asked = phone.page.waitForResponse(/\/me$/);
    const looked = phone.page.waitForResponse(/\/app\/$/);
    await phone.wake();
    await Promise.all([asked, looked]);
  }
  await phone.sees(/update the app/i);
  await phone.tab("Settings").tap();
  await phone.sees("Sign out");
  expect(loads).toBe(0);

  publishNext();
  await phone.wake();
  await reachesNextRelease(phone.page);
});

test("an urgent update waits for a begun check-in, and loses none of it", async () => {
  const { club, phone, publishNext } = await install("athlete");
  await answer(phone, [4, 3]);
  publishNext();
  confuse(phone);
  await Promise.all([hearsOfNextRelease(phone.page), phone.wake()]);

  await answer(phone, [4, 3, 3, 4, 5]);
  expect(await sliderScores(phone)).toEqual([4, 3, 3, 4, 5]);
  expect(await isOnOldRelease(phone.page)).toBe(true);
  await phone.button("Submit").tap();
  await reachesNextRelease(phone.page);
  await expect.poll(club.entries).toMatchObject([{ total: 19 }]);
});

test("an app past the last year of its time zones asks for an update, and works offline with its draft before and after taking it", async () => {
  const { club, phone, publishNext } = await install("athlete");
  await answer(phone, [4]);
  await phone.goOffline();
  await phone.setClock("2200-03-09T07:00:00Z");
  await phone.wake();
  await phone.sees("too old to know your team's time zone");
  expect(await phone.page.getByRole("slider").count()).toBe(0);
  await club.travelTo(`${MONDAY}T07:05:00Z`);
  await phone.wake();
  expect(await sliderScores(phone)).toEqual([4, 0, 0, 0, 0]);

  await phone.goOnline();
  publishNext();
  await Promise.all([hearsOfNextRelease(phone.page), phone.wake()]);
  // Or the browser's own cache would have the old files.
  await (await phone.context.newCDPSession(phone.page)).send("Network.clearBrowserCache");
  await phone.goOffline();

  await phone.tab("Settings").tap();
  await phone.sees("Sign out");
  expect(await isOnOldRelease(phone.page)).toBe(true);

  await phone.restart();
  await reachesNextRelease(phone.page);
  expect(await sliderScores(phone)).toEqual([4, 0, 0, 0, 0]);
});
