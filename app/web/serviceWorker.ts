/// <reference lib="webworker" />
import { clientsClaim } from "workbox-core";
import { createHandlerBoundToURL, precacheAndRoute } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";
import "./pushHandlers";

declare const self: ServiceWorkerGlobalScope;

// The app's own files and nothing else: calls to the API pass by untouched.
precacheAndRoute(self.__WB_MANIFEST);
registerRoute(new NavigationRoute(createHandlerBoundToURL("index.html")));

// A new release takes over as soon as all its files are stored. A page of the old release does
// not miss its own, because it has one script and one font and loads both at its start.
void self.skipWaiting();
clientsClaim();
