import { atom } from "jotai";
import { createTransport } from "../api/transport";
import { createServerClock } from "../sync/serverClock";
import { storage, store } from "./store";

const phoneNow = () => Date.now();

export const clock = createServerClock(storage, phoneNow);

/** Whether the latest call got an answer from the server. */
export const isReachableAtom = atom(true);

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
  });
