import { MINUTE_MS } from "@athlete-monitor/domain/calendar";
import type { FastifyBaseLogger } from "fastify";
import type { Context } from "../context/context";
import { inBatches } from "../db/batches";
import { messageOf } from "../settings/settings";
import type { Channel, Outcome, Push } from "./channel";
import type { Device } from "./devices";

/** Taken from the database and sent together: few enough not to hold up requests. */
export const PUSH_BATCH = 200;
export const RETRY_MS = 5 * MINUTE_MS;

/** Sends by either channel, each loaded at its first message, and removes dead devices. */
export const createSender = (context: Context, log: FastifyBaseLogger) => {
  const { settings, transact } = context;
  const open = {
    web: async () => (await import("./webPush")).openWebPush(context),
    apns: async () => (await import("./apns")).openApns(settings),
  };
  const channels: Partial<Record<Device["channel"], Channel>> = {};

  const sendOne = async (push: Push): Promise<Outcome> => {
    try {
      const outcome = await channels[push.device.channel]?.send(push);
      return outcome ?? { result: "later", reason: `${push.device.channel}: could not start` };
    } catch (error) {
      return { result: "failed", reason: messageOf(error) };
    }
  };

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
    const possible = pushes.filter(({ device }) => device.channel === "web" || settings.APNS_KEY);
    await openChannelsFor(possible);
    const tried = await Promise.all(
      possible.map(async (push) => ({ ...push, ...(await sendOne(push)) })),
    );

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
