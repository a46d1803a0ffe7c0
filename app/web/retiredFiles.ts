/// <reference lib="webworker" />
// A new release takes over as soon as all its files are stored, and Workbox then deletes the old
// ones. A page of the old release may still open a screen, so its files are kept for it here.
import { cacheNames } from "workbox-core";
import { getCacheKeyForURL } from "workbox-precaching";
import { registerRoute } from "workbox-routing";

declare const self: ServiceWorkerGlobalScope;

const RETIRED = "retired-files";

const isRetired = (url: string) =>
  new URL(url).pathname.startsWith("/app/assets/") && getCacheKeyForURL(url) === undefined;

const copyRetiredFiles = async () => {
  const [stored, retired] = await Promise.all([
    caches.open(cacheNames.precache),
    caches.open(RETIRED),
  ]);
  for (const request of await stored.keys()) {
    const file = isRetired(request.url) && (await stored.match(request));
    if (file) await retired.put(request, file);
  }
};

const dropRetiredFilesUnlessInUse = async (newPageId: string) => {
  const pages = await self.clients.matchAll({ includeUncontrolled: true });
  if (pages.every(({ id }) => id === newPageId)) await caches.delete(RETIRED);
};

/** Call it before any other route is made: a request that Workbox answers reaches no later listener. */
export const keepRetiredFiles = () => {
  self.addEventListener("install", (event) => event.waitUntil(copyRetiredFiles()));
  self.addEventListener("fetch", (event) => {
    if (event.request.mode !== "navigate") return;
    event.waitUntil(dropRetiredFilesUnlessInUse(event.resultingClientId));
  });
  registerRoute(
    ({ url }) => isRetired(url.href),
    async ({ request }) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request),
  );
};
