import type { CallName } from "@athlete-monitor/domain/api/request";
import { atom } from "jotai";
import { asksForLogin } from "../../api/loginPage";
import { createRepeater } from "../../api/repeats";
import { createTransport } from "../../api/transport";
import { createUnsettledWrites } from "../../api/unsettledWrites";
import { servedFrom } from "../../device/host";
import { takeUpdate } from "../../device/updates";
import { createServerClock } from "../../sync/serverClock";
import { storage, store } from "../store";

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

const isLoginWantedAtom = atom(false);

/**
 * Where to go while a sign-in proxy or a Wi-Fi portal answers in the server's place. The root is
 * outside the service worker's scope, so it comes from the network. A phone app has no such page.
 */
export const loginPageAtom = atom((get) =>
  get(isLoginWantedAtom) && servedFrom ? `${servedFrom}/` : null,
);

let latestServerUrl = "";

const fetchNotingLogin = async (url: string, request: RequestInit) => {
  let isLoginWanted = false;
  try {
    // The API never redirects. Followed to another host, a redirect would look like no signal.
    const response = await fetch(url, { ...request, redirect: "manual" });
    isLoginWanted = asksForLogin(response);
    return response;
  } finally {
    store.set(isLoginWantedAtom, isLoginWanted);
  }
};

export const transportTo = (serverUrl: string) =>
  createTransport({
    serverUrl,
    phoneNow,
    fetch: (url, request) => {
      latestServerUrl = serverUrl;
      return fetchNotingLogin(url, request);
    },
    onContact: (serverTime, sentAt) => {
      clock.observe(serverTime, sentAt);
      store.set(isReachableAtom, true);
    },
    onNoContact: () => store.set(isReachableAtom, false),
    onAnswer: noteAnswer,
  });

const ignore = () => undefined;

/** For a server that the app may have left, whose clock and silence say nothing of the one in use. */
export const quietTransportTo = (serverUrl: string) =>
  createTransport({
    serverUrl,
    phoneNow,
    fetch: (url, request) => fetch(url, { ...request, redirect: "manual" }),
    onContact: ignore,
    onNoContact: ignore,
    onAnswer: ignore,
  });

/** Asks whether the server that was called last is there, with nobody signed in. */
export const pingServer = (): Promise<unknown> => transportTo(latestServerUrl).call("health");

// A key means nothing to a server that has not seen it, so one list serves them all.
const unsettledAtEntrance = createUnsettledWrites();

/** For the ways of signing in, whose writes belong to no user yet. */
export const entranceTo = (serverUrl: string, accessToken?: string) =>
  createRepeater(unsettledAtEntrance, (repeatKey) =>
    transportTo(serverUrl).withToken(accessToken, repeatKey),
  );
