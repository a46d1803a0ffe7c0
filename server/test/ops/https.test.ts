import { once } from "node:events";
import { get } from "node:https";
import { describe, expect, test } from "vitest";
import { readSettings } from "../../src/settings/settings";
import { makeCertificate } from "./certificate";
import { serve } from "./inProcess";
import { scratchPath } from "./scratch";

const { cert, key } = makeCertificate();
const tls = () => ({ TLS_CERT: scratchPath(cert), TLS_KEY: scratchPath(key) });

describe("settings", () => {
  test.each(["0.0.0.0", "::", "192.0.2.1", "127.0.0.1.example.test"])(
    "HOST %s needs a certificate or a proxy, and says how to get one",
    (HOST) => {
      expect(() => readSettings({ HOST })).toThrow(/^HOST: [^]*caddy[^]*TRUST_PROXY[^]*TLS_CERT/);
      expect(readSettings({ HOST, ...tls() }).HOST).toBe(HOST);
      expect(readSettings({ HOST, TRUST_PROXY: "Loopback , 10.0.0.0/24" }).TRUST_PROXY).toEqual([
        "loopback",
        "10.0.0.0/24",
      ]);
    },
  );

  test.each([
    ["TRUST_PROXY", () => ({ TRUST_PROXY: "true" })],
    ["TRUST_PROXY", () => ({ TRUST_PROXY: "0.0.0.0/0" })],
    ["TLS_CERT", () => ({ ...tls(), TLS_CERT: scratchPath() })],
    ["TLS_CERT", () => ({ ...tls(), TLS_CERT: scratchPath(key) })],
    ["TLS_CERT", () => ({ ...tls(), TLS_CERT: scratchPath("") })],
    ["TLS_CERT", () => ({ ...tls(), TLS_CERT: scratchPath(cert + cert.slice(0, 200)) })],
    ["TLS_KEY", () => ({ TLS_CERT: scratchPath(cert) })],
    ["TLS_KEY", () => ({ ...tls(), TLS_KEY: scratchPath(makeCertificate().key) })],
    ["PUBLIC_URL", () => ({ PUBLIC_URL: "http://monitor.example.test" })],
    ["PUBLIC_URL", () => ({ TRUST_PROXY: "loopback", SMTP_URL: "smtps://mail.example.test" })],
    ["PUBLIC_URL", () => ({ PUBLIC_URL: "https://club.example.test/monitor" })],
    ["PUBLIC_URL", () => ({ PUBLIC_URL: "https://club.example.test/?team=1" })],
    ["DATABASE_URL", () => ({ DATABASE_URL: "postgres://db.example.test/monitor" })],
    ["DATABASE_URL", () => ({ DATABASE_URL: "postgres://db.example.test/monitor?ssl=0" })],
    ["DATABASE_URL", () => ({ DATABASE_URL: "postgres://localhost/monitor?host=192.0.2.1" })],
    ["DATABASE_URL", () => ({ DATABASE_URL: "postgres:///monitor", PGHOST: "192.0.2.1" })],
    ["DATABASE_URL", () => ({ DATABASE_URL: "postgres://localhost:port/monitor" })],
    ["SMTP_URL", () => ({ SMTP_URL: "smtp://mail.example.test?ignoreTLS=true" })],
    ["AI_URL", () => ({ AI_URL: "http://model.example.test/v1" })],
    ["AI_URL", () => ({ AI_URL: "https://user:secret@model.example.test/v1" })],
    ["PUSH_HOSTS", () => ({ PUSH_HOSTS: "https://push.example.test" })],
    ["APNS_KEY", () => ({ APNS_TOPIC: "org.example.monitor" })],
    ["APNS_KEY", () => ({ APNS_KEY: scratchPath(key) })],
  ])("a wrong %s is named (%#)", (name, env) => {
    expect(() => readSettings(env())).toThrow(new RegExp(`^${name}: `));
  });

  test.each([
    "postgres://db.example.test/monitor?sslmode=verify-full",
    "postgres://db.example.test/monitor?sslmode=disable",
    "postgres://user:password@[::1]/monitor",
    "postgres://user@/monitor?host=/var/run/postgresql",
    "postgres:///monitor",
  ])("%s is encrypted, local or plainly meant", (DATABASE_URL) => {
    expect(readSettings({ DATABASE_URL })).toMatchObject({ DATABASE_URL });
  });
});

test("with a certificate it serves HTTPS with HSTS, and no plain HTTP", async () => {
  const { url } = await serve(tls());
  const [response] = await once(get(`${url}/health`, { ca: cert }), "response");
  expect(response.resume().statusCode).toBe(200);
  expect(response.headers["strict-transport-security"]).toBe("max-age=31536000");
  await expect(fetch(`${url.replace("https", "http")}/health`)).rejects.toThrow();
});

test.each([
  ["loopback", "https", 200],
  ["loopback", "http", 426],
  ["loopback", "https, http", 426],
  ["loopback", "", 426],
  ["192.0.2.1", "https", 426],
])(
  "with TRUST_PROXY=%s, a request forwarded as '%s' gets %i",
  async (TRUST_PROXY, scheme, status) => {
    const { url } = await serve({ TRUST_PROXY });
    const response = await fetch(`${url}/config`, { headers: { "x-forwarded-proto": scheme } });
    expect(response.status).toBe(status);
    // A refusal in the API's own JSON would make a phone give up its queued write.
    expect(response.headers.get("content-type").includes("json")).toBe(status === 200);
    expect((await fetch(`${url}/health`)).status).toBe(200);
  },
);

test("behind a proxy, each client's address has its own rate limit", async () => {
  const { inject } = await serve({ TRUST_PROXY: "loopback", RATE_LIMIT_PER_MINUTE: "1" });
  const statuses = [];
  for (const client of ["192.0.2.1", "192.0.2.2", "192.0.2.1"]) {
    const headers = { "x-forwarded-proto": "https", "x-forwarded-for": client };
    statuses.push((await inject("GET", "/config", { headers })).status);
  }
  expect(statuses).toEqual([200, 200, 429]);
});
