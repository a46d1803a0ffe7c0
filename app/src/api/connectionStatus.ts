import type { CallName } from "@athlete-monitor/domain/api/request";
import { atom } from "jotai/vanilla";
import { takeUpdate } from "../device/updates";
import type { Storage } from "../storage/stored";
import type { ServerClock } from "./serverClock";

/** Whether the latest call got an answer from the server. */
export const isReachableAtom = atom(true);

/** Whether a sign-in proxy or a Wi-Fi portal answered the latest call in the server's place. */
export const isLoginWantedAtom = atom(false);

/**
 * The calls whose latest answer this release could not read. They are listed one by one, or the
 * calls that are still understood would make the banner blink.
 */
export const unreadableCallsAtom = atom<CallName[]>([]);

export const needsUpdateAtom = atom((get) => get(unreadableCallsAtom).length > 0);

/** Where a transport records what its calls show about the server. */
export interface ConnectionStatus {
  store: Storage["store"];
  clock: ServerClock;
}

export const recordNoAnswer = ({ store }: ConnectionStatus, isLoginWanted: boolean): void => {
  store.set(isLoginWantedAtom, isLoginWanted);
  store.set(isReachableAtom, false);
};

interface Answered {
  name: CallName;
  /** The phone's time when the request left. */
  sentAt: number;
  serverTime: number;
  isUnderstood: boolean;
}

export const recordAnswer = (
  { store, clock }: ConnectionStatus,
  { name, sentAt, serverTime, isUnderstood }: Answered,
): void => {
  clock.observe(serverTime, sentAt);
  store.set(isLoginWantedAtom, false);
  store.set(isReachableAtom, true);
  const others = store.get(unreadableCallsAtom).filter((other) => other !== name);
  store.set(unreadableCallsAtom, isUnderstood ? others : [...others, name]);
  if (!isUnderstood) takeUpdate();
};
