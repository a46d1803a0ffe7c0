import type { CallName } from "@athlete-monitor/domain/api/request";
import { atom } from "jotai";
import { createTransport } from "../api/transport";
import { takeUpdate } from "../device/updates";
import { createServerClock } from "../sync/serverClock";
import { storage, store } from "./store";

const phoneNow = () => Date.now();

export const clock = createServerClock(storage, phoneNow);

/** Whether the latest call got an answer from the server. */
export const isReachableAtom = atom(true);

/** By call, because the calls that are still understood would otherwise make the banner blink. */
export const unreadableCallsAtom = atom<CallName[]>([]);

/** Whether the latest answer to any call was one that this release cannot read. */
export const needsUpdateAtom = atom((get) => get(unreadableCallsAtom).length > 0);

const noteAnswer = (name: CallName, isUnderstood: boolean) => {
  const others = store.get(unreadableCallsAtom).filter((other) => other !== name);
  store.set(unreadableCallsAtom, isUnderstood ? others : [...others, name]);
  if (!isUnderstood) takeUpdate();
};

export const transportTo = (serverUrl: string) =>
  createTransport({
    serverUrl,
    phoneNow,
    fetch: (url, request) => fetch(url, request),
    onContact: (serverTime, sentAt) => {
      clock.observe(serverTime, sentAt);
      store.set(isReachableAtom, true);
    },
    onNoContact: () => store.set(isReachableAtom, false),
    onAnswer: noteAnswer,
  });
