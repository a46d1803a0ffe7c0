import type { PushKind } from "@athlete-monitor/domain/pushMessages";
import type * as Native from "./reminders";

const PERMISSIONS = { granted: "granted", denied: "denied", default: "undecided" } as const;

// Safari on an iPhone has notifications only once the app is on the home screen.
const hasNotifications = () => "Notification" in window;

/** A page cannot wake itself at a set time. The server sends the reminder by Web Push instead. */
export const schedulesLocally: typeof Native.schedulesLocally = false;

export const scheduleReminders: typeof Native.scheduleReminders = () => Promise.resolve();

/** The service worker tags each notification with its kind. */
const closeShown = async (tag?: PushKind) => {
  if (!hasNotifications() || !("serviceWorker" in navigator)) return;
  const registration = await navigator.serviceWorker.getRegistration();
  for (const shown of (await registration?.getNotifications({ tag })) ?? []) shown.close();
};

export const dismissShownReminders: typeof Native.dismissShownReminders = () =>
  closeShown("reminder");

export const clearReminders: typeof Native.clearReminders = () => closeShown();

export const notificationPermission: typeof Native.notificationPermission = async () =>
  hasNotifications() ? PERMISSIONS[Notification.permission] : "denied";

export const requestNotificationPermission: typeof Native.requestNotificationPermission =
  async () => (hasNotifications() ? PERMISSIONS[await Notification.requestPermission()] : "denied");

/** The service worker tells an open page. With none open it starts the app, on the check-in. */
export const onReminderOpened: typeof Native.onReminderOpened = (listener) => {
  const channel = new BroadcastChannel("reminder-opened");
  channel.onmessage = () => listener();
  return () => channel.close();
};
