import { PUSH_KINDS } from "@athlete-monitor/domain/pushMessages";
import type * as Native from "./push";

const bytesOf = (base64url: string) =>
  Uint8Array.from(atob(base64url.replaceAll("-", "+").replaceAll("_", "/")), (letter) =>
    letter.charCodeAt(0),
  );

const canPush = () => "serviceWorker" in navigator && "PushManager" in window;

export const pushAddress: typeof Native.pushAddress = async (readServerKey) => {
  if (!canPush()) return null;
  const applicationServerKey = bytesOf(await readServerKey());
  const { pushManager } = await navigator.serviceWorker.ready;

  // A server that was set up anew has a new key, and the old subscription would block the new one.
  const earlier = await pushManager.getSubscription();
  const earlierKey = new Uint8Array(earlier?.options.applicationServerKey ?? []);
  if (earlierKey.join() !== applicationServerKey.join()) await earlier?.unsubscribe();

  try {
    const subscription = await pushManager.subscribe({
      userVisibleOnly: true,
      applicationServerKey,
    });
    const { p256dh = "", auth = "" } = subscription.toJSON().keys ?? {};
    return { channel: "web", endpoint: subscription.endpoint, p256dh, auth };
  } catch (error) {
    // Private windows, and browsers whose push service is off, refuse even with permission.
    if (error instanceof DOMException) return null;
    throw error;
  }
};

export const endPush: typeof Native.endPush = async () => {
  if (!canPush()) return;
  const registration = await navigator.serviceWorker.getRegistration();
  await (await registration?.pushManager.getSubscription())?.unsubscribe();
};

/** The service worker tells an open page. With none open it starts the app, on the kind's screen. */
export const onPushOpened: typeof Native.onPushOpened = (listener) => {
  const channels = PUSH_KINDS.map((kind) => {
    const channel = new BroadcastChannel(`${kind}-opened`);
    channel.onmessage = () => listener(kind);
    return channel;
  });
  return () => channels.forEach((channel) => channel.close());
};
