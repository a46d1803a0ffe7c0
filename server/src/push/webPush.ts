import { HOUR_MS } from "@athlete-monitor/domain/calendar";
import { pushMessage } from "@athlete-monitor/domain/pushMessages";
import { LRUCache } from "lru-cache";
import { WebPushError, getVapidHeaders, sendNotification } from "web-push";
import type { Context } from "../context/context";
import { messageOf } from "../settings/settings";
import { resultOfStatus, type Channel, type Outcome } from "./channel";
import { PushAgent } from "./pushAgent";
import { isAllowedEndpoint } from "./pushHosts";
import { vapidKeys } from "./vapidKeys";

const TIMEOUT_MS = 10_000;
/** A signature lasts 12 hours. Apple asks that none be renewed within one, as web-push would. */
const SIGNATURE_REUSE_MS = 6 * HOUR_MS;

export const openWebPush = async (context: Context): Promise<Channel> => {
  const { publicKey, privateKey } = await vapidKeys(context);
  const agent = new PushAgent();
  const signatures = new LRUCache<string, string, [string, string]>({
    max: 1000,
    ttl: SIGNATURE_REUSE_MS,
    memoMethod: (_key, _stale, { context: [audience, contact] }) =>
      getVapidHeaders(audience, contact, publicKey, privateKey, "aes128gcm").Authorization,
  });

  const outcomeOf = (host: string, error: unknown): Outcome => {
    if (error instanceof WebPushError) {
      const status = error.statusCode;
      const result = status === 404 ? "gone" : resultOfStatus(status);
      return { result, reason: `${host}: ${status}` };
    }
    const isUnsent = error instanceof Error && agent.connectionFailures.has(error);
    return { result: isUnsent ? "later" : "failed", reason: `${host}: ${messageOf(error)}` };
  };

  return {
    send: async ({ device, kind, expiresAt }) => {
      const { address, contact, p256dh, auth, language } = device;
      // The operator may have taken the host off the list since the device was registered.
      if (!isAllowedEndpoint(address, context.settings.PUSH_HOSTS) || !contact) {
        return { result: "gone", reason: "not an allowed host" };
      }
      const payload = JSON.stringify(pushMessage(kind, language));

      const { origin, host } = new URL(address);
      const signature = signatures.memo(`${origin} ${contact}`, { context: [origin, contact] });
      const keys = { p256dh: p256dh ?? "", auth: auth ?? "" };
      // It follows no redirect, so nothing leaves the list of hosts.
      return sendNotification({ endpoint: address, keys }, payload, {
        agent,
        timeout: TIMEOUT_MS,
        headers: { Authorization: signature },
        TTL: Math.max(0, Math.floor((expiresAt - context.now()) / 1000)),
        // Anything lower waits until a dozing phone is next picked up.
        urgency: "high",
      }).then(
        (): Outcome => ({ result: "sent", reason: "" }),
        (error: unknown) => outcomeOf(host, error),
      );
    },
    close: () => agent.destroy(),
  };
};
