import notifee, { EventType } from "@notifee/react-native";
import apple from "@react-native-community/push-notification-ios";
import { Platform } from "react-native";
import { endPush, onPushOpened, pushAddress } from "../../../src/device/push";

jest.mock("@react-native-community/push-notification-ios", () => ({
  __esModule: true,
  default: {
    addEventListener: jest.fn(),
    removeEventListener: jest.fn(),
    requestPermissions: jest.fn(),
    abandonPermissions: jest.fn(),
  },
}));

const [[onEvent]] = notifee.onForegroundEvent.mock.calls;
const readServerKey = jest.fn();

const iosAnswers = (event, value) =>
  apple.requestPermissions.mockImplementationOnce(async () =>
    apple.addEventListener.mock.calls.findLast(([name]) => name === event)[1](value),
  );

beforeEach(() => {
  Platform.OS = "ios";
  jest.clearAllMocks();
});

test("an iPhone's address is its APNs token, and none when iOS refuses to give one", async () => {
  iosAnswers("register", "0a1b");
  expect(await pushAddress(readServerKey)).toEqual({ channel: "apns", token: "0a1b" });
  iosAnswers("registrationError", { message: "no valid aps-environment entitlement" });
  expect(await pushAddress(readServerKey)).toBeNull();
  await endPush();
  expect(apple.abandonPermissions).toHaveBeenCalled();
});

test("Android has no address, and never calls Apple's library", async () => {
  Platform.OS = "android";
  expect(await pushAddress(readServerKey)).toBeNull();
  await endPush();
  expect(apple.requestPermissions).not.toHaveBeenCalled();
  expect(apple.abandonPermissions).not.toHaveBeenCalled();
});

test("a tap on a rating prompt waits for a screen to hear it, and other taps are ignored", () => {
  const tap = (id) => onEvent({ type: EventType.PRESS, detail: { notification: { id } } });
  const listener = jest.fn();
  tap("rating");
  onPushOpened(listener);
  tap("check-in-reminder-1");
  tap("attention");
  tap("reply");
  expect(listener.mock.calls).toEqual([["rating"], ["attention"], ["reply"]]);
});
