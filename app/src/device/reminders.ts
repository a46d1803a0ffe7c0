import type { PushKind } from "@athlete-monitor/domain/pushMessages";
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from "@notifee/react-native";
import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { Mutex } from "async-mutex";
import { Platform } from "react-native";
import { createMailbox } from "./mailbox";

type Permission = "granted" | "denied" | "undecided";

interface ReminderText {
  title: string;
  body: string;
  /** What Android's settings call these notifications. */
  channelName: string;
}

const CHANNEL = "check-in-reminder";
/** The id of a reminder that staff send, which comes by APNs. */
const PUSHED: PushKind = "reminder";
const ANDROID_13 = 33;

// Apart from the user's data, because the permission outlives a sign-out.
const permissionNotes = createAsyncStorage("notification-permission");

export const schedulesLocally: boolean = true;

export const notificationPermission = async (): Promise<Permission> => {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return "undecided";
  if (authorizationStatus !== AuthorizationStatus.DENIED) {
    return (await notifee.isChannelBlocked(CHANNEL)) ? "denied" : "granted";
  }
  // Android, which asks from version 13 on, says "denied" before it has ever asked.
  const canAsk = Platform.OS === "android" && Platform.Version >= ANDROID_13;
  return canAsk && (await permissionNotes.getItem("asked")) === null ? "undecided" : "denied";
};

export const requestNotificationPermission = async (): Promise<Permission> => {
  await notifee.requestPermission();
  await permissionNotes.setItem("asked", "yes");
  return notificationPermission();
};

const idOf = (time: number) => `${CHANNEL}-${time}`;
const scheduling = new Mutex();

/** Replaces all earlier reminders. Times are epoch milliseconds on the device's own clock. */
export const scheduleReminders = (times: number[], text: ReminderText): Promise<void> =>
  scheduling.runExclusive(async () => {
    // Those that stay are overwritten, not cancelled, so an app killed midway still reminds.
    const wanted = times.map(idOf);
    const scheduled = await notifee.getTriggerNotificationIds();
    await notifee.cancelTriggerNotifications(scheduled.filter((id) => !wanted.includes(id)));
    if (times.length === 0) return;

    const importance = AndroidImportance.DEFAULT;
    await notifee.createChannel({ id: CHANNEL, name: text.channelName, importance });
    const { android } = await notifee.getNotificationSettings();
    const type =
      android.alarm === AndroidNotificationSetting.ENABLED
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

    for (const timestamp of times) {
      // notifee refuses a time that has passed, which would lose the later ones too.
      if (timestamp <= Date.now() + 1000) continue;
      await notifee.createTriggerNotification(
        {
          id: idOf(timestamp),
          title: text.title,
          body: text.body,
          android: {
            channelId: CHANNEL,
            smallIcon: "ic_notification",
            color: "#38B2AC",
            pressAction: { id: "default" },
          },
          ios: { sound: "default" },
        },
        { type: TriggerType.TIMESTAMP, timestamp, alarmManager: { type } },
      );
    }
  });

/** Removes the reminders that are showing, and no other notification. */
export const dismissShownReminders = async (): Promise<void> => {
  for (const { notification } of await notifee.getDisplayedNotifications()) {
    const { id = "" } = notification;
    if (id === PUSHED || id.startsWith(CHANNEL)) await notifee.cancelDisplayedNotification(id);
  }
};

/** Removes the reminders to come, and every notification that is showing. */
export const clearReminders = (): Promise<void> =>
  scheduling.runExclusive(() => notifee.cancelAllNotifications());

const opened = createMailbox<void>();
let lastOpenedId: string | undefined;

// One tap can be reported twice: as an event, and as the notification that launched the app.
const noteOpened = (notification: Notification | undefined) => {
  if (!notification?.id?.startsWith(CHANNEL) || notification.id === lastOpenedId) return;
  lastOpenedId = notification.id;
  opened.post();
};

const handleEvent = async ({ type, detail }: Event) => {
  if (type === EventType.PRESS) noteOpened(detail.notification);
};

// At load, because Android reports a tap before any screen exists.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent((event) => void handleEvent(event));

export const onReminderOpened = (listener: () => void): (() => void) => {
  void notifee.getInitialNotification().then((initial) => noteOpened(initial?.notification));
  return opened.subscribe(listener);
};
