import type { BrowserContext } from "playwright-core";
import { expect, test } from "vitest";
import { createJobs } from "../server/src/jobs/jobs";
import { startWebPushService } from "../server/test/push/standIns";
import { answers, cardOf, planSession } from "../server/test/support/records";
import { checkIn } from "./support/checkIn";
import type { Fate } from "./support/network";
import { windUntil } from "./support/timers";
import { useClub } from "./support/useClub";
import { MONDAY } from "./support/world";

const openClub = useClub();

// Chromium can subscribe only with Google, so this takes the place of that one step.
const FALSE_PUSH_MANAGER = `{
  let subscription = null;
  PushManager.prototype.getSubscription = async () => subscription;
  PushManager.prototype.subscribe = async (options) => {
    if (subscription) return subscription;
    const address = await subscribeLocally([...options.applicationServerKey]);
    if (!address) throw new DOMException("No push service", "AbortError");
    const unsubscribe = () => unsubscribeLocally((subscription = null));
    return (subscription = { options, unsubscribe, ...address, toJSON: () => ({ keys: address }) });
  };
}`;

const start = async ({
  hasPushService = true,
  asStaff = false,
  isWindable = false,
  at = `${MONDAY}T07:00:00Z`,
  fate = (() => "pass") as (call: string) => Fate,
} = {}) => {
  const service = await startWebPushService();
  const club = await openClub({ at, env: { PUSH_HOSTS: service.host } });
  const subscriptions = [];
  const prepare = async (context: BrowserContext) => {
    await context.exposeFunction("subscribeLocally", (key) => {
      if (!hasPushService) return null;
      subscriptions.push(service.subscribe(Buffer.from(key).toString("base64url")));
      return subscriptions.at(-1).address;
    });
    await context.exposeFunction("unsubscribeLocally", () => void subscriptions.pop());
    await context.addInitScript(FALSE_PUSH_MANAGER);
    if (isWindable) await context.clock.install();
  };
  const phone = await club.openPhone({ permissions: ["notifications"], prepare });
  await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
  phone.network.fate = fate;
  await phone.signIn(asStaff ? club.coach : club.athlete);
  const { context, app } = club.server;
  const devices = () => context.db.selectFrom("devices").select(["timezone", "language"]).execute();
  return { club, phone, subscriptions, devices, jobs: createJobs(context, app.log) };
};

/** Gives what sends the next push and waits for it to be shown, and what taps it. */
const watchPushes = async ({ phone, subscriptions, jobs }: Awaited<ReturnType<typeof start>>) => {
  const devTools = await phone.context.newCDPSession(phone.page);
  const registered = new Promise((resolve) =>
    devTools.on("ServiceWorker.workerRegistrationUpdated", ({ registrations: [first] }) => {
      if (first) resolve(first.registrationId);
    }),
  );
  await devTools.send("ServiceWorker.enable");
  const [worker] = phone.context.serviceWorkers();
  // Chromium forgets a notification if the list is read while it is still being shown.
  await worker.evaluate(`{
    const show = registration.showNotification.bind(registration);
    registration.showNotification = (title, options) =>
      show(title, options).then(() => (self.lastShown = title));
  }`);

  const receive = async (title: string) => {
    await worker.evaluate("self.lastShown = null");
    await jobs.run("push");
    const { message } = subscriptions[0].inbox.shift();
    const data = JSON.stringify(message);
    const target = { origin: phone.network.url, registrationId: await registered };
    await devTools.send("ServiceWorker.deliverPushMessage", { ...target, data });
    await expect.poll(() => worker.evaluate("self.lastShown")).toBe(title);
  };
  const receiveAndTap = async (title: string) => {
    await receive(title);
    // Only a real tap may extend its event or focus a window.
    await worker.evaluate(`registration.getNotifications().then(([notification]) => {
      WindowClient.prototype.focus = async () => {};
      clients.openWindow = async () => null;
      const tap = new NotificationEvent("notificationclick", { notification });
      return new Promise((waitUntil) => dispatchEvent(Object.assign(tap, { waitUntil })));
    })`);
  };
  const shown = () =>
    worker.evaluate("registration.getNotifications().then((all) => all.map(({ tag }) => tag))");
  return { worker, receive, receiveAndTap, shown };
};

test("pushes are shown, a check-in clears only the reminder, and a tap opens the rating, at a launch too", async () => {
  const started = await start();
  const { club, phone, devices } = started;
  await expect.poll(devices).toEqual([{ timezone: "Europe/London", language: "en" }]);
  const { worker, receive, receiveAndTap, shown } = await watchPushes(started);
  await club.travelTo(`${MONDAY}T08:00:00Z`);
  await receive("Time to check in");
  await planSession(club.coach, MONDAY, [club.athlete]);
  await receive("Rate today's session");
  expect(await shown()).toHaveLength(2);
  await checkIn(phone, [3, 3, 3, 3, 3]);
  await expect.poll(shown).toEqual(["rating"]);

  await planSession(club.coach, MONDAY, [club.athlete]);
  await receiveAndTap("Rate today's session");
  await phone.page.waitForURL("**/app/rate");

  // iOS launches a closed app at its start address, whatever was tapped.
  const tapWhileClosed = async (minutesAgo: number) => {
    await phone.page.goto("about:blank");
    await worker.evaluate(`Date.now = () => ${club.server.now() - minutesAgo * 60_000}; null`);
    await planSession(club.coach, MONDAY, [club.athlete]);
    await receiveAndTap("Rate today's session");
  };
  const launchesOn = async (screen: string) => {
    await phone.page.goto(`${phone.network.url}/app/`);
    await expect
      .poll(() => worker.evaluate(`caches.match("/app/push-tap").then(Boolean)`))
      .toBe(false);
    await phone.page.waitForURL(`**/app/${screen}`);
  };

  await tapWhileClosed(0);
  await launchesOn("rate");
  await launchesOn("check-in");
  await tapWhileClosed(2);
  await launchesOn("check-in");
});

test("staff are told of what cannot wait, and a tap opens the dashboard", async () => {
  const started = await start({ asStaff: true });
  const { club, phone, devices } = started;
  await expect.poll(devices).toHaveLength(1);
  const { receiveAndTap } = await watchPushes(started);
  await phone.tab("Sessions").click();
  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, answers(20, { wantsToTalk: true }));
  await receiveAndTap("A check-in needs you");
  await phone.page.waitForURL("**/app/dashboard");
});

test("Remind reaches a missing athlete once an hour, and it or a reply opens their check-in", async () => {
  const started = await start();
  const { club, phone, devices } = started;
  await expect.poll(devices).toHaveLength(1);
  const { receiveAndTap } = await watchPushes(started);
  const coach = await club.openPhone({ as: club.coach, serviceWorkers: "block" });
  await coach.button("Remind").click();
  await coach.sees("Trying to notify 1 athlete.");
  await phone.tab("History").click();
  await receiveAndTap("Time to check in");
  await phone.page.waitForURL("**/app/check-in");
  await coach.button("Remind").click();
  await coach.sees(/hour/);

  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, answers(20));
  await phone.tab("History").click();
  const { athleteId, version } = await cardOf(club.coach, club.athlete);
  await club.coach.ok("POST", `/athletes/${athleteId}/seen`, { version, reply: "Thanks" });
  await receiveAndTap("Your staff have replied");
  await phone.page.waitForURL("**/app/check-in");
});

test("a browser with permission but no push service shows the banner instead", async () => {
  const { phone, devices } = await start({ hasPushService: false, at: `${MONDAY}T09:00:00Z` });
  await phone.sees("Today's check-in is waiting");
  expect(await devices()).toEqual([]);
});

test("a registration that fails is made again in silence, and a sign-out with no signal unsubscribes", async () => {
  const { phone, subscriptions, devices } = await start({
    isWindable: true,
    fate: (call) => (call.includes("/devices") ? "serverError" : "pass"),
  });
  await windUntil(
    phone,
    () => phone.network.calls.filter((call) => call.includes("/devices")).length > 1,
  );
  expect(await phone.text("The server has a problem").count()).toBe(0);
  phone.network.become("pass");
  await windUntil(phone, async () => (await devices()).length === 1);

  await phone.goOffline();
  await phone.tab("Settings").click();
  await phone.button("Sign out").click();
  await expect.poll(() => subscriptions).toEqual([]);
});
