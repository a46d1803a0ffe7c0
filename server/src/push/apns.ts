import type { SecureClientSessionOptions } from "node:http2";
import { pushMessage } from "@athlete-monitor/domain/pushMessages";
import apn from "@parse/node-apn";
import type { Settings } from "../settings/settings";
import { resultOfStatus, type Channel } from "./channel";

/** A failure to connect and a refused stream, which the library gives only as words. */
const NEVER_TAKEN = /pending stream has been canceled|NGHTTP2_REFUSED_STREAM/;

/** The library hands its options on to `http2.connect`, though its types do not say so. */
const HTTP2 = {
  // APNs allows a new connection one stream, and announces more after the first good message.
  peerMaxConcurrentStreams: 1,
} satisfies SecureClientSessionOptions;

export const openApns = (settings: Settings): Channel => {
  const { APNS_KEY: key = "", APNS_KEY_ID: keyId = "", APNS_TEAM_ID: teamId = "" } = settings;
  const { hostname, port } = new URL(`https://${settings.APNS_HOST}`);
  const provider = new apn.Provider({
    token: { key, keyId, teamId },
    address: hostname,
    port: Number(port || 443),
    // Its own retries would show a message twice if its answer was lost.
    connectionRetryLimit: 0,
    // Its timer also runs while a message waits for a free stream.
    requestTimeout: 25_000,
    ...HTTP2,
  });

  return {
    send: async ({ device, kind, expiresAt }) => {
      const { title, body } = pushMessage(kind, device.language);
      const notification = new apn.Notification({
        topic: settings.APNS_TOPIC,
        pushType: "alert",
        alert: { title, body },
        sound: "default",
        expiry: Math.floor(expiresAt / 1000),
        // iOS makes this the notification's id, by which the app knows what was tapped.
        collapseId: kind,
      });
      const [failure] = (await provider.send(notification, device.address)).failed;
      if (!failure) return { result: "sent", reason: "" };
      const cause = failure.response?.reason ?? failure.error?.message ?? "no answer";
      const reason = `${hostname}: ${cause}`;
      if (cause === "BadDeviceToken") return { result: "gone", reason };
      if (cause === "ExpiredProviderToken" || NEVER_TAKEN.test(cause)) {
        return { result: "later", reason };
      }
      return { result: resultOfStatus(Number(failure.status)), reason };
    },
    close: () => void provider.shutdown(),
  };
};
