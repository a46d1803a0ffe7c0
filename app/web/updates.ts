import { HOUR_MS, MINUTE_MS } from "@athlete-monitor/domain/calendar";

const IDLE_MS = 30 * MINUTE_MS;

/** Reloads into a new release once nobody has used the page for a while and nothing is typed. */
const reloadWhenOutdatedAndIdle = () => {
  let hasWorker = navigator.serviceWorker.controller !== null;
  let isOutdated = false;
  let lastUsedAt = Date.now();
  let typedFields: HTMLInputElement[] = [];

  const noteUse = () => (lastUsedAt = Date.now());
  const reloadIfSafe = () => {
    typedFields = typedFields.filter((field) => field.isConnected && field.value !== "");
    const isIdle = Date.now() - lastUsedAt >= IDLE_MS && typedFields.length === 0;
    if (isOutdated && isIdle) location.reload();
  };

  navigator.serviceWorker.addEventListener("controllerchange", () => {
    // The first worker of a first visit holds this same release.
    isOutdated = hasWorker;
    hasWorker = true;
  });
  for (const type of ["pointerdown", "keydown", "wheel", "click", "focusin"]) {
    addEventListener(type, noteUse, { capture: true, passive: true });
  }
  addEventListener("input", ({ target }) => {
    const field = target as HTMLInputElement;
    if (!typedFields.includes(field)) typedFields.push(field);
  });
  // Phones freeze a hidden page, so there the moment comes on waking, before the first touch.
  document.addEventListener("visibilitychange", () => {
    reloadIfSafe();
    noteUse();
  });
  setInterval(reloadIfSafe, MINUTE_MS);
};

/** Makes the app open with no network, and keeps one that is never closed up to date. */
export const installServiceWorker = async () => {
  reloadWhenOutdatedAndIdle();
  const registration = await navigator.serviceWorker.register("/app/serviceWorker.js");

  // Browsers look for a new release only when a page loads.
  const lookForUpdate = () => {
    if (document.hidden) return;
    registration.update().catch((error) => console.info("Could not look for an update", error));
  };
  document.addEventListener("visibilitychange", lookForUpdate);
  addEventListener("online", lookForUpdate);
  setInterval(lookForUpdate, HOUR_MS);
};
