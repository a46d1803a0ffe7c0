/// <reference lib="webworker" />
import type { PushKind, PushMessage } from "@athlete-monitor/domain/pushMessages";
import { noteTap } from "../src/device/pushTap.web";

declare const self: ServiceWorkerGlobalScope;

const SCREENS: Record<PushKind, string> = {
  reminder: "/app/check-in",
  rating: "/app/rate",
  reply: "/app/check-in",
  attention: "/app/dashboard",
};

/** On iOS a notification does not replace one with the same tag. */
const closeEarlier = async (tag: PushKind) => {
  for (const earlier of await self.registration.getNotifications({ tag })) earlier.close();
};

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
  event.waitUntil(
    closeEarlier(kind).finally(() => self.registration.showNotification(title, options)),
  );
});

self.addEventListener("notificationclick", (event) => {
  const kind = event.notification.data as PushKind;
  event.notification.close();
  const open = async () => {
    // A message rather than a new address, since a reload would lose what is being typed.
    new BroadcastChannel(`${kind}-opened`).postMessage(null);
    const [page] = await self.clients.matchAll({ type: "window" });
    return page ? page.focus() : self.clients.openWindow(SCREENS[kind]);
  };
  // In this order, a page that begins to listen too late for the message still finds the note.
  event.waitUntil(noteTap(kind).finally(open));
});
