import { setImmediate as nextTurn } from "node:timers/promises";
import { MINUTE_MS } from "@athlete-monitor/domain/calendar";
import type { FastifyBaseLogger } from "fastify";
import type { Context } from "../context/context";
import { inBatches } from "../db/batches";
import { messageOf, type Settings } from "../settings/settings";
import type { Channel, Outcome, Push } from "./channel";
import type { Device } from "./devices";

/** Taken from the database and sent together: few enough not to hold up requests. */
export const PUSH_BATCH = 200;
export const RETRY_MS = 5 * MINUTE_MS;
/** web-push waits for ever on an answer that is cut off midway, and every later push would too. */
export const SEND_DEADLINE_MS = 30_000;

/** A browser whose subscription was stored without its keys gets nothing until it registers again. */
export const canSendTo = ({ APNS_KEY }: Settings, { channel, p256dh }: Device): boolean =>
  Boolean(channel === "web" ? p256dh : APNS_KEY);

/** A message goes to several devices, so it is sent again only if none of them can have it. */
export const worthRetrying = <Tried extends Outcome, Key>(
  tried: Tried[],
  keyOf: (one: Tried) => Key,
): Key[] => {
  const keysWith = (...results: Outcome["result"][]) =>
    new Set(tried.filter(({ result }) => results.includes(result)).map(keyOf));
  const perhapsShown = keysWith("sent", "failed");
  return [...keysWith("later")].filter((key) => !perhapsShown.has(key));
};

/** Sends by either channel, each loaded at its first message, and removes dead devices. */
export const createSender = (context: Context, log: FastifyBaseLogger) => {
  const { settings, transact } = context;
  const open = {
    web: async () => (await import("./webPush")).openWebPush(context),
    apns: async () => (await import("./apns")).openApns(settings),
  };
  const channels: Partial<Record<Device["channel"], Channel>> = {};

  const sendOne = (push: Push) =>
    new Promise<Outcome>((resolve) => {
      const { channel: name } = push.device;
      const channel = channels[name];
      if (!channel) return resolve({ result: "later", reason: `${name}: could not start` });
      const fail = (error: unknown) => resolve({ result: "failed", reason: messageOf(error) });
      const deadline = setTimeout(fail, SEND_DEADLINE_MS, `${name}: no answer`);
      channel
        .send(push)
        .then(resolve, fail)
        .finally(() => clearTimeout(deadline));
    });

  const openChannelsFor = async (pushes: Push[]) => {
    for (const name of new Set(pushes.map(({ device }) => device.channel))) {
      try {
        channels[name] ??= await open[name]();
      } catch (error) {
        log.error(`Push by ${name} could not start: ${messageOf(error)}`);
      }
    }
  };

  /** Returns each message that was tried, with how it went. Calls must not overlap. */
  const send = async <Message extends Push>(pushes: Message[]) => {
    const possible = pushes.filter(({ device }) => canSendTo(settings, device));
    await openChannelsFor(possible);
    const sending = [];
    for (const push of possible) {
      sending.push(sendOne(push).then((outcome) => ({ ...push, ...outcome })));
      // Encrypting a whole batch at once would hold up requests.
      await nextTurn();
    }
    const tried = await Promise.all(sending);

    const unsent = tried.filter(({ result }) => result !== "sent");
    if (unsent.length > 0) {
      const reasons = [...new Set(unsent.map(({ reason }) => reason))];
      log.warn({ count: unsent.length, reasons }, "notifications not sent");
    }
    const gone = tried
      .filter(({ result }) => result === "gone")
      .map(({ device }) => device.address);
    for (const batch of inBatches(gone)) {
      await transact((trx) => trx.deleteFrom("devices").where("address", "in", batch).execute());
    }
    return tried;
  };

  return { send, close: () => Object.values(channels).forEach((channel) => channel.close()) };
};

export type Sender = ReturnType<typeof createSender>;
