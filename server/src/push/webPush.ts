import { Agent, request, type RequestOptions } from "node:https";
import { HOUR_MS } from "@athlete-monitor/domain/calendar";
import { LRUCache } from "lru-cache";
import { getVapidHeaders } from "web-push";
import type { Context } from "../context/context";
import { messageOf } from "../settings/settings";
import { resultOfStatus, type Channel, type Outcome } from "./channel";
import { isAllowedEndpoint } from "./pushHosts";
import { vapidKeys } from "./vapidKeys";

const TIMEOUT_MS = 10_000;
/** Few enough that their handshakes do not hold up requests, and closed before a service would. */
const CONNECTIONS = { keepAlive: true, maxSockets: 32, timeout: 4000 };
/** A signature lasts 12 hours, and Apple asks that none be renewed within one. */
const SIGNATURE_REUSE_MS = 6 * HOUR_MS;

/** `https.request` follows no redirect, so nothing leaves the list of hosts. */
const post = (url: URL, options: RequestOptions, body: Buffer) =>
  new Promise<Outcome>((resolve) => {
    const outgoing = request(url, { method: "POST", ...options }, (response) => {
      const status = response.statusCode ?? 0;
      const result = status === 404 ? "gone" : resultOfStatus(status);
      // After the body, which frees the connection for the next message.
      response.resume().on("close", () => resolve({ result, reason: `${url.host}: ${status}` }));
    });
    const timer = setTimeout(() => outgoing.destroy(new Error("no answer")), TIMEOUT_MS);
    // "finish" also comes when the connection failed with the message still unsent.
    let hasLeft = false;
    outgoing
      .on("finish", () => (hasLeft = outgoing.socket?.writable === true))
      .on("close", () => clearTimeout(timer))
      .on("error", (error) =>
        resolve({
          result: hasLeft ? "failed" : "later",
          reason: `${url.host}: ${messageOf(error)}`,
        }),
      )
      .end(body);
  });

export const openWebPush = async (context: Context): Promise<Channel> => {
  const { publicKey, privateKey } = await vapidKeys(context);
  const agent = new Agent(CONNECTIONS);
  const signatures = new LRUCache<string, string, [string, string]>({
    max: 1000,
    ttl: SIGNATURE_REUSE_MS,
    memoMethod: (_key, _stale, { context: [audience, contact] }) =>
      getVapidHeaders(audience, contact, publicKey, privateKey, "aes128gcm").Authorization,
  });

  return {
    send: async ({ device, kind, expiresAt }) => {
      const { address, contact } = device;
      const sealed = kind === "reminder" ? device.sealedReminder : device.sealedRating;
      // The operator may have taken the host off the list since the device was registered.
      if (!isAllowedEndpoint(address, context.settings.PUSH_HOSTS) || !sealed || !contact) {
        return { result: "gone", reason: "not an allowed host" };
      }
      const url = new URL(address);
      const headers = {
        authorization: signatures.memo(`${url.origin} ${contact}`, {
          context: [url.origin, contact],
        }),
        "content-type": "application/octet-stream",
        "content-encoding": "aes128gcm",
        ttl: Math.max(0, Math.floor((expiresAt - context.now()) / 1000)),
        // Anything lower waits until a dozing phone is next picked up.
        urgency: "high",
      };
      return post(url, { agent, headers }, Buffer.from(sealed, "base64"));
    },
    close: () => agent.destroy(),
  };
};
