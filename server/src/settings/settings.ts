import assert from "node:assert";
import { createPrivateKey, X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";
import { createSecureContext } from "node:tls";
import { parse as parsePostgresUrl } from "pg-connection-string";
import * as z from "zod";

export const messageOf = (error: unknown): string => {
  // A refused connection to a name with several addresses has no message of its own.
  if (error instanceof AggregateError) return error.errors.map(messageOf).join("; ");
  return error instanceof Error ? error.message : String(error);
};

const count = (fallback: number) => z.coerce.number().int().min(1).default(fallback);
const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });
const webBase = (example: string) =>
  url(/^https?$/, example).transform((address) => address.replace(/\/+$/, ""));

const commaList = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((text) => text.toLowerCase().split(/\s*,\s*/))
    .pipe(z.array(item));
const host = z
  .string()
  .regex(/^(\*\.)?[\w.-]+(:\d+)?$/, "must be a host, such as push.example.org");
const appleId = z.string().regex(/^\w{10}$/, "must be the 10 characters that Apple shows");
const proxyAddress = z
  .union(
    [z.enum(["loopback", "uniquelocal"]), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
    "must be the proxy's address: loopback, uniquelocal, or such as 10.0.0.5 or 10.0.0.0/24",
  )
  .refine((address) => !address.endsWith("/0"), "must not be every address");

/** Given as a path, and read into the file's text. `parse` throws when that is not `what`. */
const pemFile = (what: string, parse: (pem: string) => unknown) =>
  z.string().transform((path, { issues }) => {
    try {
      const pem = readFileSync(path, "utf8");
      parse(pem);
      return pem;
    } catch (error) {
      const message = `must be the path of ${what} in PEM form (${messageOf(error)})`;
      issues.push({ code: "custom", input: path, message });
      return z.NEVER;
    }
  });

export const isLoopback = (name: string) => /^(localhost|127(\.\d+){3}|\[?::1\]?)$/i.test(name);

const NEEDS_ESCAPES = "In its user and password, write % as %25, # as %23, / as %2F and ? as %3F";

/** An unescaped # or / ends the host early, and an unescaped % cannot be decoded. */
const isWholeMailAddress = (address: string) => {
  try {
    const { username, password, pathname, hash } = new URL(address);
    decodeURIComponent(`${username}:${password}`);
    return pathname.length <= 1 && hash === "";
  } catch {
    return false;
  }
};

const fields = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  // Read as the server will read it, which also refuses a broken chain and a key that is too short.
  TLS_CERT: pemFile("a certificate", (cert) => [
    new X509Certificate(cert),
    createSecureContext({ cert }),
  ]).optional(),
  TLS_KEY: pemFile("a private key", createPrivateKey).optional(),
  TRUST_PROXY: commaList(proxyAddress).optional(),
  DATA_DIR: z.string().default("./data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must be an address such as postgres://user@host/database")
    .optional(),
  PUBLIC_URL: webBase("https://monitor.example.org").optional(),
  NEW_TEAMS: z.enum(["on", "off"]).default("on"),
  SMTP_URL: url(/^smtps?$/, "smtps://user:password@mail.example.org")
    .refine(isWholeMailAddress, `cannot be read. ${NEEDS_ESCAPES}`)
    .optional(),
  MAIL_FROM: z.string().optional(),
  AI_URL: webBase("http://127.0.0.1:8081/v1").optional(),
  AI_MODEL: z.string().optional(),
  AI_KEY: z.string().optional(),
  AI_TIMEOUT_MS: count(60_000),
  /** Web Push services to allow besides the browsers' own. */
  PUSH_HOSTS: commaList(host).default([]),
  APNS_KEY: pemFile("Apple's .p8 key", (pem) =>
    assert(createPrivateKey(pem).asymmetricKeyType === "ec", "this is another kind of key"),
  ).optional(),
  APNS_KEY_ID: appleId.optional(),
  APNS_TEAM_ID: appleId.optional(),
  APNS_TOPIC: z.string().optional(),
  APNS_HOST: host.default("api.push.apple.com"),
  /** For each signed-in user, and for each address that is not signed in. */
  RATE_LIMIT_PER_MINUTE: count(1200),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("warn"),
});

export type Settings = z.infer<typeof fields>;

const ALL_OR_NONE: (keyof Settings)[][] = [
  ["TLS_CERT", "TLS_KEY"],
  ["APNS_KEY", "APNS_KEY_ID", "APNS_TEAM_ID", "APNS_TOPIC"],
];

const NEEDS_ENCRYPTION = `is not loopback, so traffic must be encrypted. Do one of these:
  - Leave HOST unset, set TRUST_PROXY=loopback and run Caddy, which gets its own certificate:
      caddy reverse-proxy --from monitor.example.org --to 127.0.0.1:8080
  - Set TRUST_PROXY to the address of the HTTPS proxy that is in front of this server.
  - Set TLS_CERT and TLS_KEY to a certificate and its key, such as certbot gets.`;

const NEEDS_TLS = `is not loopback, so the connection must be encrypted. Add ?sslmode=verify-full, or
  ?sslmode=disable if something else encrypts it or it never leaves this machine`;

/** Reads the address with the driver's own parser. `defaultHost` is for one that names no host. */
const postgresFault = (address: string, defaultHost = "localhost") => {
  try {
    const { host, ssl, sslmode } = parsePostgresUrl(address);
    const name = host || defaultHost;
    const isLocal = isLoopback(name) || name.startsWith("/");
    return isLocal || ssl || sslmode === "disable" ? undefined : `${name} ${NEEDS_TLS}`;
  } catch (error) {
    return messageOf(error);
  }
};

/** What is wrong with settings that are each right alone. */
const conflictsIn = function* (settings: Settings, postgresHost?: string) {
  const { HOST, TLS_CERT, TLS_KEY, TRUST_PROXY, PUBLIC_URL, SMTP_URL, AI_URL } = settings;
  for (const group of ALL_OR_NONE) {
    const given = group.find((name) => settings[name]);
    const missing = given ? group.filter((name) => !settings[name]) : [];
    yield* missing.map((name) => `${name}: is required with ${given}`);
  }
  if (TLS_CERT && TLS_KEY) {
    const isPair = new X509Certificate(TLS_CERT).checkPrivateKey(createPrivateKey(TLS_KEY));
    if (!isPair) yield "TLS_KEY: is not the key of TLS_CERT";
  }
  if (!isLoopback(HOST) && !TLS_CERT && !TRUST_PROXY) yield `HOST: ${HOST} ${NEEDS_ENCRYPTION}`;
  for (const name of ["PUBLIC_URL", "AI_URL"] as const) {
    const address = URL.parse(settings[name] ?? "");
    if (address?.protocol === "http:" && !isLoopback(address.hostname)) {
      yield `${name}: must begin with https:// unless it is on loopback`;
    }
  }
  const site = URL.parse(PUBLIC_URL ?? "");
  if (site && site.href !== `${site.origin}/`) {
    yield `PUBLIC_URL: must be only ${site.origin}, as the app cannot be served under a path`;
  }
  const fault = settings.DATABASE_URL && postgresFault(settings.DATABASE_URL, postgresHost);
  if (fault) yield `DATABASE_URL: ${fault}`;
  const model = URL.parse(AI_URL ?? "");
  if (model?.username || model?.password) yield "AI_URL: must hold no password. Use AI_KEY";
  if (URL.parse(SMTP_URL ?? "")?.search) yield "SMTP_URL: takes no options after a ?";
  if (SMTP_URL && !PUBLIC_URL && (TLS_CERT ?? TRUST_PROXY)) {
    yield "PUBLIC_URL: is required with SMTP_URL, as the address in sign-in links";
  }
};

/** Throws an error that names each wrong setting. A blank setting counts as unset. */
export const readSettings = (environment: Record<string, string | undefined>): Settings => {
  const given = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const { data, error } = fields.safeParse(Object.fromEntries(given));
  const faults = data
    ? [...conflictsIn(data, environment.PGHOST || undefined)]
    : error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  if (!data || faults.length > 0) throw new Error(faults.join("\n"));
  return data;
};

/** Runs a step whose failure is down to a setting, and puts that setting's name on its error. */
export const blame = async <T>(name: string, step: () => Promise<T>): Promise<T> => {
  try {
    return await step();
  } catch (error) {
    throw new Error(`${name}: ${messageOf(error)}`, { cause: error });
  }
};
