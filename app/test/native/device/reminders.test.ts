import notifee, { AlarmType, AuthorizationStatus, EventType } from "@notifee/react-native";
import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import {
  clearReminders,
  notificationPermission,
  onReminderOpened,
  requestNotificationPermission,
  scheduleReminders,
} from "../../../src/device/reminders";

const TEXT = { title: "Check in", body: "How are you today?", channelName: "Reminders" };
const inDays = (days) => Math.round(Date.now() / 1000) * 1000 + days * 86_400_000;

const systemSays = (authorizationStatus, alarm = 0) =>
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });

const runOn = (os, version) => {
  Platform.OS = os;
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
};

describe("permission", () => {
  beforeEach(() => createAsyncStorage("notification-permission").clear());

  test.each([
    ["ios", "18", AuthorizationStatus.NOT_DETERMINED, "undecided"],
    ["ios", "18", AuthorizationStatus.DENIED, "denied"],
    ["ios", "18", AuthorizationStatus.PROVISIONAL, "granted"],
    ["android", 32, AuthorizationStatus.DENIED, "denied"],
    ["android", 33, AuthorizationStatus.AUTHORIZED, "granted"],
  ])("%s %s with status %i is %s", async (os, version, status, expected) => {
    runOn(os, version);
    systemSays(status);
    expect(await notificationPermission()).toBe(expected);
  });

  test("Android 13 is undecided until it has asked", async () => {
    runOn("android", 33);
    systemSays(AuthorizationStatus.DENIED);
    expect(await notificationPermission()).toBe("undecided");
    expect(await requestNotificationPermission()).toBe("denied");
    expect(await notificationPermission()).toBe("denied");
  });

  test("a channel switched off in Android's settings is a denial", async () => {
    systemSays(AuthorizationStatus.AUTHORIZED);
    notifee.isChannelBlocked.mockResolvedValueOnce(true);
    expect(await notificationPermission()).toBe("denied");
  });
});

describe("scheduling", () => {
  const triggers = new Map();
  const scheduledTimes = () => [...triggers.values()].map(({ timestamp }) => timestamp);

  beforeEach(() => {
    triggers.clear();
    systemSays(AuthorizationStatus.AUTHORIZED);
    notifee.getTriggerNotificationIds.mockImplementation(async () => [...triggers.keys()]);
    notifee.cancelTriggerNotifications.mockImplementation(async (ids) =>
      ids.forEach((id) => triggers.delete(id)),
    );
    notifee.createTriggerNotification.mockImplementation(async ({ id }, trigger) =>
      triggers.set(id, trigger),
    );
  });

  test("the last of overlapping calls wins, and an empty list clears", async () => {
    const [first, second, third] = [1, 2, 3].map(inDays);
    await Promise.all([
      scheduleReminders([first, second], TEXT),
      scheduleReminders([second, third], TEXT),
    ]);
    expect(scheduledTimes()).toEqual([second, third]);
    await scheduleReminders([], TEXT);
    expect(scheduledTimes()).toEqual([]);
  });

  test("clearing also removes what was being scheduled at that moment", async () => {
    notifee.cancelAllNotifications.mockImplementation(async () => triggers.clear());
    await Promise.all([scheduleReminders([inDays(1)], TEXT), clearReminders()]);
    expect(scheduledTimes()).toEqual([]);
  });

  test("a time that has passed is left out", async () => {
    const tomorrow = inDays(1);
    await scheduleReminders([inDays(-1), tomorrow], TEXT);
    expect(scheduledTimes()).toEqual([tomorrow]);
  });

  test.each([
    [0, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
    [1, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  ])("exact-alarm permission %i gives alarm type %i", async (alarm, type) => {
    systemSays(AuthorizationStatus.AUTHORIZED, alarm);
    await scheduleReminders([inDays(1)], TEXT);
    expect([...triggers.values()]).toMatchObject([{ alarmManager: { type } }]);
  });
});

test("a tap that launched the app is heard once, and later taps too", async () => {
  const [[inBackground]] = notifee.onBackgroundEvent.mock.calls;
  const [[inForeground]] = notifee.onForegroundEvent.mock.calls;
  const event = (type, id) => ({ type, detail: { notification: { id } } });
  notifee.getInitialNotification.mockResolvedValue({ notification: { id: "check-in-reminder-1" } });
  await inBackground(event(EventType.PRESS, "check-in-reminder-1"));

  const listener = jest.fn();
  const stop = onReminderOpened(listener);
  await notifee.getInitialNotification.mock.results.at(-1).value;
  expect(listener).toHaveBeenCalledTimes(1);

  inForeground(event(EventType.DELIVERED, "check-in-reminder-2"));
  inForeground(event(EventType.PRESS, "another-notification"));
  expect(listener).toHaveBeenCalledTimes(1);
  inForeground(event(EventType.PRESS, "check-in-reminder-2"));
  expect(listener).toHaveBeenCalledTimes(2);
  stop();
});
