/// <reference lib="webworker" />
import type { PushKind, PushMessage } from "@athlete-monitor/domain/push";

declare const self: ServiceWorkerGlobalScope;

const SCREENS: Record<PushKind, string> = { reminder: "/app/check-in", rating: "/app/rate" };

self.addEventListener("push", (event) => {
  const { kind, title, body } = event.data?.json() as PushMessage;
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
