// Starts the whole app on the native preset, each time as a new process.
import { SERVER_TIME_HEADER } from "@athlete-monitor/domain/api/fields";

let mockZone = "Europe/London";
jest.mock("../../src/device/locale", () => ({
  deviceTimeZone: () => mockZone,
  deviceLanguage: () => "en",
}));

export const SERVER = "https://monitor.example.test";
export const TOKENS = { accessToken: "an-access-token", refreshToken: "a-refresh-token" };
export const ATHLETE = {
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

interface Stored {
  disk: Record<string, string>;
  keychain: string | null;
}

export const NOTHING_STORED: Stored = { disk: {}, keychain: null };
const SIGNED_IN: Stored = {
  disk: { account: JSON.stringify({ version: 1, data: { serverUrl: SERVER, me: ATHLETE } }) },
  keychain: JSON.stringify({ serverUrl: SERVER, userId: ATHLETE.user.id, ...TOKENS }),
};

interface LaunchOptions {
  stored?: Stored;
  /** SERVER's answers, by "METHOD /path". Any other call finds no signal. */
  routes?: Record<string, (body, headers) => object>;
  /** The link, or the push, whose tap launches the app. */
  link?: string;
  tappedPush?: string;
}

const fetchFrom =
  (routes) =>
  async (url: string, { method, headers, body }) => {
    const route = routes[`${method} ${url.replace(SERVER, "")}`];
    if (!route) throw new TypeError("Network request failed");
    const answer = route(body && JSON.parse(body), headers);
    return Response.json(answer, { headers: { [SERVER_TIME_HEADER]: String(Date.now()) } });
  };

export const launch = async (at: string, options: LaunchOptions = {}) => {
  const { stored = SIGNED_IN, routes = {}, link = null, tappedPush } = options;
  jest.resetModules();
  // A new launch is a new process, in which jotai has no store yet.
  delete globalThis.__JOTAI_DEFAULT_STORE__;
  const offset = Date.parse(at) - realNow();
  Date.now = () => realNow() + offset;
  mockZone = "Europe/London";
  global.fetch = jest.fn(fetchFrom(routes));
  const testing = require("@testing-library/react-native/pure");
  expect.extend(require("@testing-library/react-native/matchers"));
  const { default: notifee, EventType } = require("@notifee/react-native");
  const { AppState, Linking } = require("react-native");
  const { disk } = require("../../src/device/disk");
  const { vault } = require("../../src/device/vault");
  for (const [key, text] of Object.entries(stored.disk)) await disk.write(key, text);
  if (stored.keychain) await vault.write(stored.keychain);
  Linking.getInitialURL.mockResolvedValue(link);

  const shown = new Set<string>();
  notifee.getDisplayedNotifications.mockImplementation(async () =>
    [...shown].map((id) => ({ id, notification: { id } })),
  );
  notifee.cancelDisplayedNotification.mockImplementation(async (id) => shown.delete(id));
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
  if (tappedPush) {
    const tap = { type: EventType.PRESS, detail: { notification: { id: tappedPush } } };
    for (const [listener] of notifee.onForegroundEvent.mock.calls) listener(tap);
  }
  const screen = await testing.renderAsync(require("react").createElement(App));
  cleanUp = async () => {
    await testing.cleanupAsync();
    // Each holds timers, which a phone ends by killing the process.
    const { store } = require("../../src/state/store");
    await store.get(require("../../src/state/account/signedIn").signedInAtom)?.close();
    require("../../src/state/network/queryClient").queryClient.clear();
  };
  const { fireEventAsync: fire, waitFor, act } = testing;
  const step = (slider, actionName: string) =>
    fire(slider, "accessibilityAction", { nativeEvent: { actionName } });
  const tell = (emitter, name: string, value: unknown) =>
    act(async () => {
      for (const [event, listener] of [...emitter.addEventListener.mock.calls]) {
        if (event === name) listener(value);
      }
    });

  return {
    screen,
    shown,
    fire,
    step,
    disk,
    notifee,
    act,
    waitFor,
    checkIn: async () => {
      for (const slider of await screen.findAllByRole("adjustable"))
        await step(slider, "increment");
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
    queue: async () =>
      JSON.parse(await disk.read(`outbox/${encodeURIComponent(SERVER)}/athlete-1`)).data.pending,
    flyTo: (zone: string) => (mockZone = zone),
    comeToFront: () => tell(AppState, "change", "active"),
    openLink: (url: string) => tell(Linking, "url", { url }),
    /** Gives what is stored at this instant, since a killed app gets no time to write more. */
    kill: async (): Promise<Stored> => {
      const left: Stored = { disk: {}, keychain: await vault.read() };
      for (const key of await disk.keys()) left.disk[key] = await disk.read(key);
      await cleanUp();
      cleanUp = () => undefined;
      return left;
    },
  };
};
