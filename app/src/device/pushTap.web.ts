// When a tap on a notification launches the web app, iOS opens it at its start address, and the
// page is not yet there to hear a message. So the service worker leaves a note of the tap.
import { MINUTE_MS } from "@athlete-monitor/domain/calendar";
import type { PushKind } from "@athlete-monitor/domain/pushMessages";

interface Tap {
  kind: PushKind;
  at: number;
}

const CACHE = "push-tap";
const KEY = "/app/push-tap";
/** After this, a change of screen would come as a surprise. */
const LIFE_MS = MINUTE_MS;

export const noteTap = async (kind: PushKind): Promise<void> => {
  const tap: Tap = { kind, at: Date.now() };
  await (await caches.open(CACHE)).put(KEY, new Response(JSON.stringify(tap)));
};

/** The kind of notification that was just tapped, given once. */
export const takeTap = async (): Promise<PushKind | null> => {
  const note = await caches.match(KEY, { cacheName: CACHE });
  if (!note) return null;
  const { kind, at } = (await note.json()) as Tap;
  const isFirstToRead = await (await caches.open(CACHE)).delete(KEY);
  return isFirstToRead && Date.now() - at < LIFE_MS ? kind : null;
};
