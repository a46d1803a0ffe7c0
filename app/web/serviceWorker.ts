/// <reference lib="webworker" />
import { clientsClaim } from "workbox-core";
import { createHandlerBoundToURL, precacheAndRoute } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";
import "./pushHandlers";

declare const self: ServiceWorkerGlobalScope;

// The app's own files and nothing else: calls to the API pass by untouched.
precacheAndRoute(self.__WB_MANIFEST);
registerRoute(new NavigationRoute(createHandlerBoundToURL("index.html")));

interface InstallEvent extends ExtendableEvent {
  addRoutes?: (routes: { condition: object; source: "fetch-event" | "network" }[]) => Promise<void>;
}

// Where the browser can, they do not even wake this worker. In Chromium a call that wakes it while
// the next release is taking over holds that release back, for up to five minutes.
self.addEventListener("install", (event: InstallEvent) => {
  void event.addRoutes?.([
    { condition: { urlPattern: "/app/*" }, source: "fetch-event" },
    { condition: { urlPattern: "/*" }, source: "network" },
  ]);
});

// A new release takes over as soon as all its files are stored. A page of the old release does
// not miss its own, because it has one script and one font and loads both at its start.
void self.skipWaiting();
clientsClaim();
