/// <reference lib="webworker" />
import { clientsClaim } from "workbox-core";
import { createHandlerBoundToURL, precacheAndRoute } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";
import "./pushHandlers";
import { keepRetiredFiles } from "./retiredFiles";

declare const self: ServiceWorkerGlobalScope;

keepRetiredFiles();
// The app's own files and nothing else: calls to the API pass by untouched.
precacheAndRoute(self.__WB_MANIFEST);
registerRoute(new NavigationRoute(createHandlerBoundToURL("index.html")));

void self.skipWaiting();
clientsClaim();
