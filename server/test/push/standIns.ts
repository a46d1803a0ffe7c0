// Push services on loopback, written from the protocols' documents and not with the senders' libraries.
import * as crypto from "node:crypto";
import { once } from "node:events";
import { constants, createSecureServer } from "node:http2";
import { createServer } from "node:https";
import { buffer } from "node:stream/consumers";
import tls from "node:tls";
import { onTestFinished, vi } from "vitest";
import { makeCertificate } from "../ops/certificate";

const certificate = makeCertificate();
const createSecureContext = tls.createSecureContext;
// This process trusts the stand-ins and nobody else.
vi.spyOn(tls, "createSecureContext").mockImplementation((options) =>
  createSecureContext({ ...options, ca: certificate.cert }),
);

const listen = async (server) => {
  const sockets = new Set<tls.TLSSocket>();
  server.on("connection", (socket) => sockets.add(socket));
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address();
  const stop = async () => {
    sockets.forEach((socket) => socket.destroy());
    await new Promise((resolve) => server.close(resolve));
  };
  onTestFinished(stop);
  const resume = () => once(server.listen(port, "127.0.0.1"), "listening");
  return { host: `127.0.0.1:${port}`, stop, resume, connections: () => sockets.size };
};

/** The parts of an ES256 token, or undefined when its signature is not by `key`. */
const verifyJwt = (jwt: string, key: crypto.KeyObject) => {
  const [header, claims, signature] = jwt.split(".");
  const isSigned = crypto.verify(
    "sha256",
    Buffer.from(`${header}.${claims}`),
    { key, dsaEncoding: "ieee-p1363" },
    Buffer.from(signature, "base64url"),
  );
  const parse = (part) => JSON.parse(Buffer.from(part, "base64url").toString());
  if (isSigned && parse(header).alg === "ES256") return { ...parse(header), ...parse(claims) };
};

/** RFC 8291, with the single record of RFC 8188. */
const decrypt = (body: Buffer, browser: crypto.ECDH, auth: Buffer) => {
  const derive = (secret, salt, info, length) =>
    Buffer.from(crypto.hkdfSync("sha256", secret, salt, info, length));
  const salt = body.subarray(0, 16);
  const senderKey = body.subarray(21, 21 + body[20]);
  const record = body.subarray(21 + body[20]);
  const info = Buffer.concat([Buffer.from("WebPush: info\0"), browser.getPublicKey(), senderKey]);
  const secret = derive(browser.computeSecret(senderKey), auth, info, 32);
  const decipher = crypto.createDecipheriv(
    "aes-128-gcm",
    derive(secret, salt, "Content-Encoding: aes128gcm\0", 16),
    derive(secret, salt, "Content-Encoding: nonce\0", 12),
  );
  decipher.setAuthTag(record.subarray(-16));
  const padded = Buffer.concat([decipher.update(record.subarray(0, -16)), decipher.final()]);
  return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)).toString());
};

/** RFC 8292: signed by the key that the browser subscribed with, for this service, for a day at most. */
const checkVapid = (authorization = "", serverKey: string, origin: string) => {
  const [, jwt, key] = /^vapid t=([^,]+), ?k=(.+)$/.exec(authorization) ?? [];
  if (key !== serverKey) return undefined;
  const point = Buffer.from(key, "base64url");
  const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((n) => n.toString("base64url"));
  const jwk = { kty: "EC", crv: "P-256", x, y };
  const token = verifyJwt(jwt, crypto.createPublicKey({ key: jwk, format: "jwk" }));
  const secondsLeft = token?.exp - Date.now() / 1000;
  const isGood = token?.aud === origin && secondsLeft > 0 && secondsLeft <= 86_400;
  return isGood && /^(https|mailto):/.test(token.sub) ? token : undefined;
};

/** RFC 8030. A subscription's `refusals` are answered in turn before anything is accepted. */
export const startWebPushService = async () => {
  const subscriptions = new Map();
  const signatures = new Set();
  const server = createServer(certificate, async (request, response) => {
    const { headers } = request;
    const body = await buffer(request);
    const subscription = subscriptions.get(request.url);
    if (!subscription) return response.writeHead(404).end();
    const { inbox, refusals, serverKey, browser, auth } = subscription;
    const refusal = refusals.shift();
    if (typeof refusal === "object") return response.writeHead(307, refusal).end();
    if (typeof refusal === "number") return response.writeHead(refusal).end();
    const token = checkVapid(headers.authorization, serverKey, `https://${service.host}`);
    if (!token) return response.writeHead(403).end();
    signatures.add(headers.authorization);
    const isWellFormed = /^\d+$/.test(String(headers.ttl)) && headers["content-length"];
    const isReadable = headers["content-encoding"] === "aes128gcm";
    if (!isWellFormed || !isReadable || request.method !== "POST") {
      return response.writeHead(400).end();
    }
    inbox.push({
      message: decrypt(body, browser, auth),
      ttl: Number(headers.ttl),
      from: token.sub,
    });
    if (refusal === "lose the answer") return response.destroy();
    if (refusal === "cut the answer off") {
      return response.writeHead(201).write("half", () => request.socket.end());
    }
    response.writeHead(201).end();
  });
  const service = await listen(server);

  const subscribe = (serverKey: string) => {
    const browser = crypto.createECDH("prime256v1");
    const auth = crypto.randomBytes(16);
    const path = `/push/${crypto.randomUUID()}`;
    const address = {
      channel: "web",
      endpoint: `https://${service.host}${path}`,
      p256dh: browser.generateKeys("base64url"),
      auth: auth.toString("base64url"),
    };
    const subscription = { address, inbox: [], refusals: [], serverKey, browser, auth };
    subscriptions.set(path, subscription);
    return subscription;
  };
  return { ...service, subscribe, signatures };
};

/**
 * Apple's provider API: HTTP/2, a signed provider token, and a JSON reason with each refusal. It
 * keeps to the one stream at a time that Apple allows a new connection.
 */
export const startApns = async () => {
  const { privateKey, publicKey } = crypto.generateKeyPairSync("ec", { namedCurve: "P-256" });
  const account = { keyId: "KEY0123456", teamId: "TEAM012345", topic: "org.example.monitor" };
  const phones = new Map();
  const options = { ...certificate, settings: { maxConcurrentStreams: 1 } };
  const server = createSecureServer(options, async (request, response) => {
    const { headers } = request;
    const body = await buffer(request);
    const refuse = (status, reason) => response.writeHead(status).end(JSON.stringify({ reason }));
    const token = verifyJwt(String(headers.authorization).replace("bearer ", ""), publicKey);
    if (token?.kid !== account.keyId || token.iss !== account.teamId) {
      return refuse(403, "InvalidProviderToken");
    }
    if (!(Date.now() / 1000 - token.iat < 3600)) return refuse(403, "ExpiredProviderToken");
    if (headers["apns-topic"] !== account.topic) return refuse(400, "TopicDisallowed");
    if (headers["apns-push-type"] !== "alert") return refuse(400, "InvalidPushType");
    const phone = phones.get(request.url);
    if (!phone) return refuse(400, "BadDeviceToken");
    const refusal = phone.refusals.shift();
    if (refusal === "refuse the stream") {
      return request.stream.close(constants.NGHTTP2_REFUSED_STREAM);
    }
    if (Array.isArray(refusal)) return refuse(...refusal);
    phone.inbox.push({
      payload: JSON.parse(body.toString()),
      id: headers["apns-collapse-id"],
      expiresAt: new Date(Number(headers["apns-expiration"]) * 1000).toISOString(),
    });
    if (refusal === "lose the answer") return request.stream.close(constants.NGHTTP2_CANCEL);
    response.writeHead(200, { "apns-id": crypto.randomUUID() }).end();
  });

  const register = () => {
    const token = crypto.randomBytes(32).toString("hex");
    const phone = { address: { channel: "apns", token }, inbox: [], refusals: [] };
    phones.set(`/3/device/${token}`, phone);
    return phone;
  };
  const key = privateKey.export({ type: "pkcs8", format: "pem" });
  return { ...(await listen(server)), ...account, key, register };
};
