import { expect, test } from "vitest";
import { answer, answersOf, checkIn, sliderScores, total } from "./support/checkIn";
import { readDisk, writeDisk } from "./support/disk";
import { openWindablePhone, windUntil, windUntilShown } from "./support/timers";
import { useClub } from "./support/useClub";
import { MONDAY } from "./support/world";

const openClub = useClub({ serviceWorkers: "block" });

const athletePhone = async (options = {}) => {
  const club = await openClub(options);
  return { club, phone: await club.openPhone({ as: club.athlete }) };
};

test("the reply is lost through all five retries: still queued, and stored once after Retry", async () => {
  const club = await openClub();
  const phone = await openWindablePhone(club, { as: club.athlete });
  phone.network.fate = (call) => (call.startsWith("PUT") ? "loseReply" : { status: 503 });
  await checkIn(phone, [4, 3, 3, 4, 5]);
  await windUntil(phone, () => phone.network.count("PUT") >= 6);
  await phone.sees("Saved offline");
  const stored = await club.entries();
  expect(stored).toMatchObject([{ total: 19 }]);

  phone.network.fate = (call) => (call.startsWith("PUT") ? "pass" : { status: 503 });
  await phone.button("Retry").tap();
  await phone.sees("Sent to staff");
  await phone.losesSightOf("Saved offline");
  expect(await club.entries()).toEqual(stored);
  expect(await phone.text("Newer answers").count()).toBe(0);
});

test("Submit tapped four times on a slow link is one write, sent though the device says that it is offline", async () => {
  const { club, phone } = await athletePhone();
  await answer(phone, [4, 3, 3, 4, 5]);
  await phone.page.evaluate(`
    Object.defineProperty(navigator, "onLine", { value: false });
    dispatchEvent(new Event("offline"));`);
  phone.network.fate = () => ({ delayMs: 2_500 });
  await phone
    .button("Submit")
    .evaluate((submit: HTMLElement) => [1, 2, 3, 4].forEach(() => submit.click()));
  await phone.sees("Saved offline");
  await phone.sees("Sent to staff");
  expect(phone.network.count("PUT")).toBe(1);
  expect(await club.entries()).toMatchObject([{ total: 19 }]);
});

test("two tabs do not overwrite each other's queue", async () => {
  const { club, phone } = await athletePhone({ at: `${MONDAY}T23:00:00Z` });
  const otherTab = { page: await phone.openTab() };
  await sliderScores(otherTab);
  // A tab behind another draws seldom, and each tap waits for it.
  await phone.page.bringToFront();
  await phone.goOffline();
  await checkIn(phone, [4, 3, 3, 4, 5]);
  await expect.poll(() => total(otherTab)).toBe("19 / 25");
  await club.travelTo("2026-03-10T07:00:00Z");
  await otherTab.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await phone.wake();
  await otherTab.page.bringToFront();
  await checkIn(otherTab, [2, 2, 2, 2, 2]);
  await phone.sees("2 will be sent");

  await phone.goOnline();
  await expect.poll(club.entries).toMatchObject([{ total: 19 }, { total: 10 }]);
});

test("a refused write is listed with its answers, and a newer release's queue is left alone, each with the reason", async () => {
  const { club, phone } = await athletePhone();
  await phone.goOffline();
  await checkIn(phone, [4, 3, 3, 4, 5]);
  await club.travelTo("2026-04-09T07:00:00Z");
  await phone.goOnline();
  await phone.sees("Not sent: Mon 9 Mar");
  await phone.sees("That day can no longer be changed");
  await phone.sees("Very good · 5");
  expect(await club.entries()).toEqual([]);

  await phone.goOffline();
  const key = `outbox/${encodeURIComponent(phone.network.url)}/${club.athlete.id}`;
  const newer = { [key]: '{"version":99,"data":{"writes":["unknown"]}}' };
  await writeDisk(phone, newer);
  await answer(phone, [4, 3, 3, 4, 5]);
  await phone.button("Submit").tap();
  await phone.sees("A newer version has saved your data");

  expect(await sliderScores(phone)).toEqual([4, 3, 3, 4, 5]);
  expect(await readDisk(phone)).toMatchObject(newer);
});

test("the dashboard polls while the stream is down, follows it when it is back, and catches up on waking", async () => {
  const club = await openClub();
  const coach = await openWindablePhone(club);
  const { network } = coach;
  const save = (sleep: number) =>
    club.athlete.ok("PUT", `/wellness/${MONDAY}`, answersOf([sleep, 3, 3, 4, 5]));
  network.fate = (call) => (call.startsWith("GET /stream") ? { status: 502 } : "pass");
  await coach.signIn(club.coach);
  await coach.sees("0 of 1 checked in");
  await save(3);
  await windUntilShown(coach, "18 / 25");

  network.become("pass");
  await windUntil(coach, () => network.heartbeats > 0);
  await save(4);
  await coach.sees("19 / 25");
  const streams = network.count("GET /stream");
  // Two polls' time.
  await coach.context.clock.runFor(11_000);
  expect(network.count("GET /stream")).toBe(streams);

  // The phone sleeps, and its stream dies with no error.
  network.fate = () => "hang";
  network.silenceStreams();
  await save(5);
  expect(await coach.text("20 / 25").count()).toBe(0);
  network.become("pass");
  await coach.wake();
  await coach.sees("20 / 25", 5_000);
  await expect.poll(() => network.count("GET /stream")).toBeGreaterThan(streams);
});
