import { atom } from "jotai";
import { isLoginWantedAtom } from "../../api/connectionStatus";
import { createRepeater } from "../../api/repeats";
import { createServerClock } from "../../api/serverClock";
import { createTransport } from "../../api/transport";
import { createUnconfirmedWrites } from "../../api/unconfirmedWrites";
import { servedFrom } from "../../device/host";
import { storage, store } from "../store";

const device = {
  phoneNow: () => Date.now(),
  fetch: (url: string, request: RequestInit) => fetch(url, request),
};

export const clock = createServerClock(storage, device.phoneNow);

/**
 * Where to go while a sign-in proxy or a Wi-Fi portal answers in the server's place. The root is
 * outside the service worker's scope, so it comes from the network. A phone app has no such page.
 */
export const loginPageAtom = atom((get) =>
  get(isLoginWantedAtom) && servedFrom ? `${servedFrom}/` : null,
);

export const transportTo = (serverUrl: string) =>
  createTransport({ ...device, serverUrl, status: { store, clock } });

/** For a server that the app may have left. Its answers change neither the clock nor a banner. */
export const quietTransportTo = (serverUrl: string) => createTransport({ ...device, serverUrl });

// A key means nothing to a server that never received it, so one list serves all servers.
const unconfirmedSignIns = createUnconfirmedWrites();

/** For signing up and signing in, whose writes belong to no user yet. */
export const signInClientFor = (serverUrl: string, accessToken?: string) =>
  createRepeater(unconfirmedSignIns, (repeatKey) =>
    transportTo(serverUrl).withToken(accessToken, repeatKey),
  );
