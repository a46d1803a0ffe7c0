import { atom } from "jotai";
import { onWake } from "../../device/connectivity";
import { notificationPermission, requestNotificationPermission } from "../../device/reminders";
import { inBackground, store } from "../store";

/** Null until the system has said. It is read again on waking, as it can change in Settings. */
export const permissionAtom = atom<Awaited<ReturnType<typeof notificationPermission>> | null>(null);

permissionAtom.onMount = (setPermission) => {
  const read = () => inBackground(notificationPermission().then(setPermission));
  read();
  return onWake(read);
};

export const askForPermission = (): void =>
  inBackground(requestNotificationPermission().then((answer) => store.set(permissionAtom, answer)));
