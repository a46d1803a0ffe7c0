import * as z from "zod";

const count = (fallback: number) => z.coerce.number().int().min(1).default(fallback);
const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });
const webBase = (example: string) =>
  url(/^https?$/, example).transform((address) => address.replace(/\/+$/, ""));

const settingsSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  DATA_DIR: z.string().default("./data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must be an address such as postgres://user@host/database")
    .optional(),
  PUBLIC_URL: webBase("https://monitor.example.org").optional(),
  SMTP_URL: url(/^smtps?$/, "smtps://user:password@mail.example.org").optional(),
  MAIL_FROM: z.string().optional(),
  AI_URL: webBase("http://127.0.0.1:8081/v1").optional(),
  AI_MODEL: z.string().optional(),
  AI_KEY: z.string().optional(),
  AI_TIMEOUT_MS: count(60_000),
  /** For each signed-in user, and for each address that is not signed in. */
  RATE_LIMIT_PER_MINUTE: count(1200),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("warn"),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Throws an error that names each wrong setting. A blank setting counts as unset. */
export const readSettings = (environment: Record<string, string | undefined>): Settings => {
  const given = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`);
  throw new Error(faults.join("\n"));
};
