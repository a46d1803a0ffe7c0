import { PUSH_KINDS } from "@athlete-monitor/domain/pushMessages";
import { onWake } from "./connectivity.web";
import type * as Native from "./push";
import { takeTap } from "./pushTap.web";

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

/** The service worker tells a page that listens, and leaves a note for one that is starting or asleep. */
export const onPushOpened: typeof Native.onPushOpened = (listener) => {
  if (!canPush()) return () => undefined;
  const channels = PUSH_KINDS.map((kind) => {
    const channel = new BroadcastChannel(`${kind}-opened`);
    channel.onmessage = () => {
      listener(kind);
      void takeTap();
    };
    return channel;
  });
  const readNote = () => void takeTap().then((kind) => kind && listener(kind));
  readNote();
  const stopWaking = onWake(readNote);
  return () => {
    channels.forEach((channel) => channel.close());
    stopWaking();
  };
};
