import { changedEvent } from "@athlete-monitor/domain/api/monitoring";
import { pathOf } from "@athlete-monitor/domain/api/request";
import EventSource from "react-native-sse";
import { isInBackground, onBackground } from "../device/foreground";
import { createStreamSlot } from "../device/streamSlot";
import { parseJson } from "../helpers/parseJson";

const POLL_MS = 5_000;
const TICK_MS = 1_000;
/** Two missed heartbeats, and a little. A sleeping phone's stream dies without an error. */
const SILENCE_MS = 35_000;

interface LiveOptions {
  serverUrl: string;
  accessToken: () => Promise<string>;
  /** Something changed on the server: only these athletes' records, when they are named. */
  onChanged: (athleteIds?: string[]) => void;
  /** Anything may have changed: the stream is down or just back, or the team itself changed. */
  onAnythingChanged: () => void;
  onConnected: () => void;
  onError: (error: unknown) => void;
}

/**
 * Follows `/stream` while the app is in front. While it is down, or other windows hold all the
 * streams that a browser can spare, polls every 5 s and tries it again each time.
 */
export const followLiveUpdates = (options: LiveOptions) => {
  const slot = createStreamSlot();
  let source: EventSource<"changed" | "team" | "erased" | "heartbeat"> | undefined;
  let attempt = 0;
  let triedAt = 0;
  let heardAt: number | null = null;

  const drop = () => {
    attempt += 1;
    heardAt = null;
    source?.close();
    source = undefined;
  };

  const pause = () => {
    drop();
    slot.leave();
  };

  const hear = (change?: { athleteIds?: string[] }) => {
    const wasLive = heardAt !== null;
    heardAt = Date.now();
    if (!wasLive) options.onConnected();
    if (change || !wasLive) options.onChanged(wasLive ? change?.athleteIds : undefined);
  };

  const connect = async () => {
    drop();
    triedAt = Date.now();
    const thisAttempt = attempt;
    if (isInBackground()) return;
    const [token, hasSlot] = await Promise.all([options.accessToken(), slot.take()]);
    if (!hasSlot || thisAttempt !== attempt) return;
    source = new EventSource(
      options.serverUrl + pathOf("stream", { query: { naming: "athletes" } }),
      {
        headers: { Authorization: `Bearer ${token}` },
        timeoutBeforeConnection: 0,
        pollingInterval: TICK_MS,
        lineEndingCharacter: "\n",
      },
    );
    // "open" proves nothing, since a captive portal opens too. Only an event does.
    source.addEventListener("open", () => (heardAt = null));
    source.addEventListener("changed", ({ data }) =>
      hear(changedEvent.safeParse(parseJson(data ?? "")).data ?? {}),
    );
    source.addEventListener("team", () => {
      hear();
      options.onAnythingChanged();
    });
    // Asking who the user is tells which copies must go.
    source.addEventListener("erased", options.onAnythingChanged);
    source.addEventListener("heartbeat", () => hear());
    source.addEventListener("error", drop);
  };

  const reconnect = () => {
    options.onAnythingChanged();
    connect().catch(options.onError);
  };

  const ticker = setInterval(() => {
    if (isInBackground()) return;
    const [since, limit] = heardAt === null ? [triedAt, POLL_MS] : [heardAt, SILENCE_MS];
    // The absolute value keeps this working when the phone's clock is set back.
    if (Math.abs(Date.now() - since) > limit - TICK_MS / 2) reconnect();
  }, TICK_MS);
  const stopPausing = onBackground(pause);
  reconnect();

  return {
    reconnect,
    stop: () => {
      clearInterval(ticker);
      stopPausing();
      pause();
    },
  };
};
