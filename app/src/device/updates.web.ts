import { HOUR_MS, MINUTE_MS } from "@athlete-monitor/domain/calendar";
import { isWriting } from "./disk.web";
import { isMidInput, isUnderThumb, noteUse, unusedForMs } from "./pageUse.web";
import type * as Native from "./updates";

const IDLE_MS = 30 * MINUTE_MS;
const RETRY_MS = 1_000;

// Private windows of some browsers have no service workers.
const workers = "serviceWorker" in navigator ? navigator.serviceWorker : undefined;
const holds = new Set<symbol>();
let isOutdated = false;
let isWantedNow = false;

const isMidForm = () => holds.size > 0 || isMidInput();

const reloadIfDue = () => {
  const isDue = isOutdated && (isWantedNow || unusedForMs() >= IDLE_MS);
  if (!isDue || isMidForm() || isUnderThumb() || isWriting()) return;
  isOutdated = false;
  location.reload();
};

/** Asks for the page that a reload would get, so a reload that changes nothing never happens. */
const wouldReloadUpdate = async () => {
  const answer = await fetch("/app/", { cache: "no-store" });
  const scriptOf = (page: Document) =>
    page.querySelector("script[src^='/app/']")?.getAttribute("src");
  const next = scriptOf(new DOMParser().parseFromString(await answer.text(), "text/html"));
  return answer.ok && next !== undefined && next !== scriptOf(document);
};

const isActiveOrFailed = (worker: ServiceWorker) =>
  new Promise<void>((resolve) => {
    const check = () => ["activated", "redundant"].includes(worker.state) && resolve();
    worker.addEventListener("statechange", check);
    check();
  });

/** Has the service worker store the server's release, if that is another one. */
const download = async () => {
  const registration = await workers?.getRegistration();
  if (!registration?.installing) await registration?.update();
  const worker = registration?.installing ?? registration?.waiting;
  if (worker) await isActiveOrFailed(worker);
};

const noteRelease = async () => {
  if (isOutdated || !(await wouldReloadUpdate())) return;
  isOutdated = true;
  setInterval(reloadIfDue, RETRY_MS);
};

// Being offline is ordinary, and the next look tries again.
const logFailedLook = (error: unknown) => console.info("Could not look for an update", error);

const lookForUpdate = () => download().catch(logFailedLook).then(noteRelease).catch(logFailedLook);

export const takeUpdate: typeof Native.takeUpdate = () => {
  isWantedNow = true;
  void lookForUpdate().then(reloadIfDue);
};

export const holdUpdates: typeof Native.holdUpdates = () => {
  const hold = Symbol();
  holds.add(hold);
  return () => void holds.delete(hold);
};

/** Makes the app open with no network, and keeps it up to date even if it is never closed. */
export const keepUpToDate = async () => {
  // Browsers look for a new release only when a page loads.
  const lookIfShown = () => void (document.hidden || lookForUpdate());
  addEventListener("online", lookIfShown);
  setInterval(lookIfShown, HOUR_MS);
  document.addEventListener("visibilitychange", () => {
    // Phones freeze a hidden page, so there the idle moment comes on waking, before the first touch.
    reloadIfDue();
    noteUse();
    lookIfShown();
  });
  // Another tab may find the release first.
  workers?.addEventListener("controllerchange", () => void noteRelease().catch(logFailedLook));

  // Refused where site data is blocked, which the app explains by itself.
  await workers?.register("/app/serviceWorker.js").catch(logFailedLook);
  await lookForUpdate();
  // Someone who has begun a form by now is left to finish it and read the result.
  if (isOutdated && !isMidForm()) isWantedNow = true;
  reloadIfDue();
};
