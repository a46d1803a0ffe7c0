import { expect, test } from "vitest";
import { answer, answersOf, checkIn, sliderScores, total } from "./support/checkIn";
import { readDisk, writeDisk } from "./support/disk";
import { useClub } from "./support/useClub";
import { MONDAY } from "./support/world";

const openClub = useClub({ serviceWorkers: "block" });

const athletePhone = async (options = {}) => {
  const club = await openClub(options);
  return { club, phone: await club.openPhone({ as: club.athlete }) };
};

test("the server commits, the reply is lost and the token expires: stored once, and later writes arrive", async () => {
  const { club, phone } = await athletePhone();
  phone.network.fate = (call) => (call.startsWith("PUT") ? "loseReply" : "pass");
  await checkIn(phone, [4, 3, 3, 4, 5]);
  await phone.sees("Saved offline");
  const stored = await club.entries();
  expect(stored).toMatchObject([{ total: 19 }]);

  await club.travelTo(`${MONDAY}T10:00:00Z`);
  phone.network.become("pass");
  await phone.sees("Sent to staff");
  expect(await club.entries()).toEqual(stored);
  expect(await phone.text("Newer answers").count()).toBe(0);
  await phone.button("Edit").tap();
  await checkIn(phone, [5]);
  await expect.poll(club.entries).toMatchObject([{ total: 20 }]);
});

test("the server is down through all five retries: still queued, and it arrives on Retry", async () => {
  const { club, phone } = await athletePhone();
  phone.network.become({ status: 503 });
  await checkIn(phone, [4, 3, 3, 4, 5]);
  await expect.poll(() => phone.network.count("PUT")).toBe(6);
  await phone.sees("Saved offline");

  phone.network.fate = (call) => (call.startsWith("PUT") ? "pass" : { status: 503 });
  await phone.button("Retry").tap();
  await expect.poll(club.entries).toMatchObject([{ total: 19 }]);
  await phone.losesSightOf("Saved offline");
});

test("hotel Wi-Fi answers 200 with a login page: still queued, and the app still opens", async () => {
  const { club, phone } = await athletePhone({ serviceWorkers: "allow" });
  await phone.page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  phone.network.become("portal");
  await checkIn(phone, [4, 3, 3, 4, 5]);
  await phone.sees("Saved offline");
  await phone.restart();
  await phone.sees("Saved offline");
  expect(await club.entries()).toEqual([]);

  phone.network.become("pass");
  await phone.sees("Sent to staff");
  expect(await club.entries()).toMatchObject([{ total: 19 }]);
});

test("the device says that it is offline but the server is up: sent", async () => {
  const { club, phone } = await athletePhone();
  await phone.page.evaluate(`
    Object.defineProperty(navigator, "onLine", { value: false });
    dispatchEvent(new Event("offline"));`);
  await checkIn(phone, [4, 3, 3, 4, 5]);
  await phone.sees("Sent to staff");
  expect(await club.entries()).toMatchObject([{ total: 19 }]);
});

test("Submit tapped four times on a slow link is one write", async () => {
  const { club, phone } = await athletePhone();
  await answer(phone, [4, 3, 3, 4, 5]);
  phone.network.fate = () => ({ delayMs: 2_500 });
  await phone
    .button("Submit")
    .evaluate((submit: HTMLElement) => [1, 2, 3, 4].forEach(() => submit.click()));
  await phone.sees("Saved offline");
  await phone.sees("Sent to staff");
  expect(phone.network.count("PUT")).toBe(1);
  expect(await club.entries()).toMatchObject([{ total: 19 }]);
});

test("a disk that fails says so, keeps the form and sends nothing", async () => {
  const { phone } = await athletePhone();
  await answer(phone, [4, 3, 3, 4, 5]);
  await phone.page.evaluate(`window.put = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = () => { throw new DOMException("Full", "QuotaExceededError"); }; 0`);
  await phone.button("Submit").tap();
  await phone.sees("Not saved: this device's storage failed");
  expect(await sliderScores(phone)).toEqual([4, 3, 3, 4, 5]);
  expect(phone.network.count("PUT")).toBe(0);

  await phone.page.evaluate("IDBObjectStore.prototype.put = window.put; 0");
  await phone.button("Submit").tap();
  await phone.sees("Sent to staff");
});

test("two tabs do not overwrite each other's queue", async () => {
  const { club, phone } = await athletePhone({
    serviceWorkers: "allow",
    at: `${MONDAY}T23:00:00Z`,
  });
  await phone.goOffline();
  const otherTab = { page: await phone.openTab() };
  await checkIn(phone, [4, 3, 3, 4, 5]);
  await expect.poll(() => total(otherTab)).toBe("19 / 25");
  await club.travelTo("2026-03-10T07:00:00Z");
  await checkIn(otherTab, [2, 2, 2, 2, 2]);
  await phone.sees("2 will be sent");

  await phone.goOnline();
  await expect.poll(club.entries).toMatchObject([{ total: 19 }, { total: 10 }]);
});

test("a tab left open after an update leaves the newer release's queue alone, and says why", async () => {
  const { club, phone } = await athletePhone();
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

test("a write that the server refuses is listed as not sent, with its answers and the reason", async () => {
  const { club, phone } = await athletePhone();
  await phone.goOffline();
  await checkIn(phone, [4, 3, 3, 4, 5]);
  await club.travelTo("2026-04-09T07:00:00Z");
  await phone.goOnline();
  await phone.sees("Not sent: Mon 9 Mar");
  await phone.sees("That day can no longer be changed");
  await phone.sees("Very good · 5");
  expect(await club.entries()).toEqual([]);
});

test("the coach's phone sleeps and the stream dies silently: the new score within 5 s of waking", async () => {
  const club = await openClub();
  const coach = await club.openPhone({ as: club.coach });
  await coach.sees("0 of 1 checked in");
  await expect.poll(() => coach.network.heartbeats).toBeGreaterThan(0);
  coach.network.fate = () => "hang";
  coach.network.silenceStreams();
  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, answersOf([4, 3, 3, 4, 5]));
  expect(await coach.text("19 / 25").count()).toBe(0);

  const streams = coach.network.count("GET /stream");
  coach.network.become("pass");
  await coach.wake();
  await coach.sees("19 / 25", 5_000);
  await expect.poll(() => coach.network.count("GET /stream")).toBeGreaterThan(streams);
});

test("the dashboard polls while the stream is down, and follows it again when it is back", async () => {
  const club = await openClub();
  const coach = await club.openPhone();
  coach.network.fate = (call) => (call.startsWith("GET /stream") ? { status: 502 } : "pass");
  await coach.signIn(club.coach);
  await coach.sees("0 of 1 checked in");
  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, answersOf([4, 3, 3, 4, 5]));
  await coach.sees("19 / 25");

  coach.network.become("pass");
  await expect.poll(() => coach.network.heartbeats).toBeGreaterThan(0);
  const tries = coach.network.count("GET /stream");
  // The next heartbeat is three polls away.
  const { heartbeats } = coach.network;
  await expect.poll(() => coach.network.heartbeats).toBeGreaterThan(heartbeats);
  expect(coach.network.count("GET /stream")).toBe(tries);
  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, answersOf([5, 3, 3, 4, 5]));
  await coach.sees("20 / 25");
});
