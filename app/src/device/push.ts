import type { PushAddress } from "@athlete-monitor/domain/api/devices";
import { PUSH_KINDS, type PushKind } from "@athlete-monitor/domain/pushMessages";
import notifee, { EventType } from "@notifee/react-native";
import type PushNotificationIOS from "@react-native-community/push-notification-ios";
import { Platform } from "react-native";
import { createMailbox } from "./mailbox";

// Android has no push without Firebase, so the library is not linked there and must not load.
const loadApple = () => {
  if (Platform.OS !== "ios") return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would always load
  const library: unknown = require("@react-native-community/push-notification-ios");
  return (library as { default: typeof PushNotificationIOS }).default;
};

/** Where the server can push to, or null where it cannot. Call it only with permission granted. */
export const pushAddress: (
  readServerKey: () => Promise<string>,
) => Promise<PushAddress | null> = async () => {
  const apple = loadApple();
  if (!apple) return null;
  return new Promise((resolve, reject) => {
    // The library can remove only the latest listener of each kind.
    apple.removeEventListener("register");
    apple.removeEventListener("registrationError");
    apple.addEventListener("register", (token) => resolve({ channel: "apns", token }));
    // As in a build without the push entitlement.
    apple.addEventListener("registrationError", () => resolve(null));
    apple.requestPermissions().catch(reject);
  });
};

/** Makes the address dead, so that nothing arrives after a sign-out that the server never heard of. */
export const endPush = async (): Promise<void> => loadApple()?.abandonPermissions();

const opened = createMailbox<PushKind>();

// At load, because the tap that launches the app is reported before any screen exists.
notifee.onForegroundEvent(({ type, detail }) => {
  // The server sends the kind as the collapse id, which iOS makes the notification's id.
  const kind = PUSH_KINDS.find((known) => known === detail.notification?.id);
  if (type === EventType.PRESS && kind) opened.post(kind);
});

export const onPushOpened = (listener: (kind: PushKind) => void): (() => void) =>
  opened.subscribe(listener);
