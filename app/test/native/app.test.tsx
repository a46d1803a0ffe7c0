// The whole app on the native preset, on a phone with no signal.
let mockZone = "Europe/London";
jest.mock("../../src/device/locale", () => ({
  deviceTimeZone: () => mockZone,
  deviceLanguage: () => "en",
}));

const SERVER = "https://monitor.example.test";
const ATHLETE = {
  user: { id: "athlete-1", email: "athlete01@example.test", displayName: "Athlete 01" },
  team: { id: "team-1", name: "U18 Squad", sport: "Football", timezone: "Europe/London" },
  role: "athlete",
  canResetPassword: false,
};

const realNow = Date.now;
let cleanUp;
afterEach(async () => {
  await cleanUp();
  Date.now = realNow;
});

const launch = async (at: string, me: typeof ATHLETE | null = ATHLETE) => {
  jest.resetModules();
  // A new launch is a new process, in which jotai has no store yet.
  delete globalThis.__JOTAI_DEFAULT_STORE__;
  const offset = Date.parse(at) - realNow();
  Date.now = () => realNow() + offset;
  mockZone = "Europe/London";
  global.fetch = jest.fn(() => Promise.reject(new TypeError("Network request failed")));
  const testing = require("@testing-library/react-native/pure");
  expect.extend(require("@testing-library/react-native/matchers"));
  const notifee = require("@notifee/react-native").default;
  const { AppState } = require("react-native");
  const { disk } = require("../../src/device/disk");
  if (me) {
    const tokens = { serverUrl: SERVER, userId: me.user.id, accessToken: "a", refreshToken: "r" };
    await require("../../src/device/vault").vault.write(JSON.stringify(tokens));
    await disk.write("account", JSON.stringify({ version: 1, data: { serverUrl: SERVER, me } }));
  }

  const alarms = new Map<string, number>();
  notifee.isChannelBlocked.mockResolvedValue(false);
  notifee.getTriggerNotificationIds.mockImplementation(async () => [...alarms.keys()]);
  notifee.cancelTriggerNotifications.mockImplementation(async (ids) =>
    ids.map((id) => alarms.delete(id)),
  );
  notifee.createTriggerNotification.mockImplementation(async ({ id }, { timestamp }) =>
    alarms.set(id, timestamp),
  );

  const App = require("../../src/app").default;
  const screen = await testing.renderAsync(require("react").createElement(App));
  cleanUp = async () => {
    await testing.cleanupAsync();
    // Each holds timers, which a phone ends by killing the process.
    const { store } = require("../../src/state/store");
    await store.get(require("../../src/state/signedIn").signedInAtom)?.close();
    require("../../src/state/queryClient").queryClient.clear();
  };
  const { fireEventAsync: fire, waitFor, act } = testing;
  const step = (slider, actionName: string) =>
    fire(slider, "accessibilityAction", { nativeEvent: { actionName } });

  return {
    screen,
    fire,
    step,
    disk,
    notifee,
    act,
    waitFor,
    checkIn: async () => {
      for (const slider of await screen.findAllByRole("slider")) await step(slider, "increment");
      await fire.press(await screen.findByRole("button", { name: "7 hours" }));
      await fire.press(screen.getByRole("button", { name: "Submit" }));
      await screen.findByText("Today's total");
    },
    expectReminders: (first: string[]) =>
      waitFor(() => {
        const times = [...alarms.values()]
          .sort()
          .map((time) => new Date(time).toISOString().slice(0, 16));
        expect(times.slice(0, first.length)).toEqual(first);
      }),
    comeToFront: () =>
      act(async () => {
        for (const [event, listener] of [...AppState.addEventListener.mock.calls]) {
          if (event === "change") listener("active");
        }
      }),
  };
};

test("a screen reader adjusts a slider and hears its value", async () => {
  const { screen, step } = await launch("2026-03-09T07:00:00Z");
  const fatigue = await screen.findByRole("slider", { name: "How tired are you?" });
  expect(fatigue.props.accessibilityRole).toBe("adjustable");
  expect(fatigue).toHaveAccessibilityValue({ text: "Fatigue, not answered" });
  await step(fatigue, "increment");
  await step(fatigue, "increment");
  expect(fatigue).toHaveAccessibilityValue({ text: "Fatigue, 4 of 5, fresh" });
  expect(screen.getByLabelText("Total 4 of 25")).toBeOnTheScreen();
});

test("with no signal, a check-in goes to the disk and says so", async () => {
  const { screen, disk, checkIn } = await launch("2026-03-09T07:00:00Z");
  await checkIn();
  expect(await screen.findByText("Saved offline")).toBeOnTheScreen();
  const outbox = JSON.parse(await disk.read(`outbox/${encodeURIComponent(SERVER)}/athlete-1`));
  expect(outbox.data.pending).toMatchObject([{ date: "2026-03-09", payload: { mood: 3 } }]);
});

test("pain, illness and a request to talk are spoken as selected, and Submit waits for Can you train", async () => {
  const { screen, fire, step, disk } = await launch("2026-03-09T07:00:00Z");
  const press = async (name: string) => fire.press(await screen.findByRole("button", { name }));
  for (const slider of await screen.findAllByRole("slider")) await step(slider, "increment");
  const answers = ["6 hours", "I feel ill", "I'd like to talk", "Left knee", "Head"];
  await press("Pain");
  for (const name of answers) await press(name);
  await fire.changeText(screen.getByLabelText("In your own words"), "Since the match");
  for (const name of answers) expect(screen.getByRole("button", { name })).toBeSelected();

  await press("Submit");
  expect(screen.getByText("Still to answer: Can you train?")).toBeOnTheScreen();
  await press("With limits");
  await press("Submit");
  expect(await screen.findByText("Left knee, Head; Since the match")).toBeOnTheScreen();
  const outbox = JSON.parse(await disk.read(`outbox/${encodeURIComponent(SERVER)}/athlete-1`));
  expect(outbox.data.pending).toMatchObject([
    { payload: { sleepHours: 6, ill: true, wantsToTalk: true, canTrain: "limited" } },
  ]);
});

test("in London on 24 and 25 October 2026 the reminders are at 07:00Z and then 08:00Z", async () => {
  const { expectReminders } = await launch("2026-10-24T05:00:00Z");
  await expectReminders(["2026-10-24T07:00", "2026-10-25T08:00"]);
});

test("after a check-in at 07:30 there is no reminder today and one tomorrow", async () => {
  const { checkIn, expectReminders } = await launch("2026-03-09T07:30:00Z");
  await expectReminders(["2026-03-09T08:00"]);
  await checkIn();
  await expectReminders(["2026-03-10T08:00"]);
});

test("reminders move when the phone changes zone", async () => {
  const { comeToFront, expectReminders } = await launch("2026-03-09T05:00:00Z");
  await expectReminders(["2026-03-09T08:00"]);
  mockZone = "Europe/Athens";
  await comeToFront();
  await expectReminders(["2026-03-09T06:00", "2026-03-10T06:00"]);
});

test("reminders follow a new time, a day off, a break and an absence as each arrives", async () => {
  const { act, disk, expectReminders } = await launch("2026-03-09T05:00:00Z");
  await expectReminders(["2026-03-09T08:00", "2026-03-10T08:00"]);
  const { store } = require("../../src/state/store");
  const { refreshMe, signedInAtom } = require("../../src/state/signedIn");
  const signedIn = store.get(signedInAtom);
  const week = { reminderTime: "06:45", cutOffTime: "07:30", daysOff: [3] };
  const team = {
    ...signedIn.me.team,
    ...week,
    weeks: [{ ...week, from: "2026-03-10" }],
    breaks: [{ from: "2026-03-12", to: "2026-03-13" }],
  };
  const away = { status: "away", from: "2026-03-10", until: "2026-03-14", note: null };
  const answers = {
    me: { ...signedIn.me, team },
    metrics: { days: [], statuses: [away], since: "2026-03-09" },
    ownLoads: { loads: [] },
    heldWrites: { writeIds: [], dataDeletedAt: null },
  };
  jest.spyOn(signedIn.client, "call").mockImplementation(async (name) => answers[name]);

  await act(() => refreshMe());
  await expectReminders(["2026-03-09T08:00", "2026-03-10T06:45", "2026-03-14T06:45"]);
  await act(() => signedIn.downloadRecords());
  await expectReminders(["2026-03-09T08:00", "2026-03-15T06:45"]);
  expect(JSON.parse(await disk.read("account")).data.me.team).toEqual(team);
});

test("a tap on the reminder opens the check-in", async () => {
  const { screen, fire, act, notifee } = await launch("2026-03-09T08:00:30Z");
  await fire.press(await screen.findByText("History"));
  expect(screen.queryAllByRole("slider")).toHaveLength(0);
  const { EventType } = require("@notifee/react-native");
  const press = { type: EventType.PRESS, detail: { notification: { id: "check-in-reminder-1" } } };
  await act(() => notifee.onBackgroundEvent.mock.calls[0][0](press));
  expect(await screen.findAllByRole("slider")).toHaveLength(5);
});

test("Sign-in asks for the server, and sends nothing to a plain-HTTP address", async () => {
  const { screen, fire } = await launch("2026-03-09T07:00:00Z", null);
  await fire.changeText(
    await screen.findByLabelText("Server address"),
    "http://monitor.example.test",
  );
  await fire.changeText(screen.getByLabelText("E-mail"), "athlete01@example.test");
  await fire.changeText(screen.getByLabelText("Password"), "a long test password");
  await fire.press(screen.getByRole("button", { name: "Sign in" }));
  expect(await screen.findByText(/must start with https/)).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();

  await fire.changeText(screen.getByLabelText("Server address"), "Monitor.Example.test/app/");
  await fire.press(screen.getByRole("button", { name: "Sign in" }));
  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(fetch).toHaveBeenCalledWith(`${SERVER}/auth/login`, expect.anything());
});
