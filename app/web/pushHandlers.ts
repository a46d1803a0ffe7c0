/// <reference lib="webworker" />
import { LANGUAGES } from "@athlete-monitor/domain/languages";
import { pushMessage, type PushKind, type PushMessage } from "@athlete-monitor/domain/pushMessages";

declare const self: ServiceWorkerGlobalScope;

const SCREENS: Record<PushKind, string> = {
  reminder: "/app/check-in",
  rating: "/app/rate",
  reply: "/app/check-in",
  attention: "/app/dashboard",
};

/** What an empty push means. A server sends one while it lacks this browser's keys. */
const plainReminder = () => {
  const language = LANGUAGES.find((code) => self.navigator.language.startsWith(code));
  return pushMessage("reminder", language ?? "en");
};

self.addEventListener("push", (event) => {
  const { kind, title, body } = event.data ? (event.data.json() as PushMessage) : plainReminder();
  const options = {
    body,
    icon: "/app/icon-192.png",
    badge: "/app/badge-96.png",
    data: kind,
    // Replaces yesterday's unread one, and still sounds.
    tag: kind,
    renotify: true,
  };
  event.waitUntil(self.registration.showNotification(title, options));
});

self.addEventListener("notificationclick", (event) => {
  const kind = event.notification.data as PushKind;
  event.notification.close();
  const open = async () => {
    const [page] = await self.clients.matchAll({ type: "window" });
    if (!page) return self.clients.openWindow(SCREENS[kind]);
    // A message rather than a new address, since a reload would lose what is being typed.
    new BroadcastChannel(`${kind}-opened`).postMessage(null);
    return page.focus();
  };
  event.waitUntil(open());
});
