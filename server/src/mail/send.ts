import { isLoopback } from "../settings/settings";

const SMTP_TIMEOUT_MS = 30_000;

interface Mail {
  from: string;
  to: string;
  subject: string;
  text: string;
}

/** Only the address and sign-in are taken from the URL, so no option in it can turn TLS off. */
export const smtpOptions = (smtpUrl: string) => {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const host = hostname.replace(/^\[|\]$/g, "");
  const secure = protocol === "smtps:";
  return {
    host,
    port: Number(port || (secure ? 465 : 587)),
    secure,
    requireTLS: !isLoopback(host),
    // A relay on this machine often offers STARTTLS with a certificate that nobody signed.
    ignoreTLS: isLoopback(host),
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
};

/** Its error can be logged: a mail server's own wording, which may quote the address, is left out. */
export const sendMail = async (
  options: ReturnType<typeof smtpOptions>,
  mail: Mail,
  signal?: AbortSignal,
) => {
  const { createTransport } = await import("nodemailer");
  try {
    await createTransport(options).sendMail({ ...mail, signal });
  } catch (error) {
    const { code, command, responseCode } = error as Record<string, string | undefined>;
    const faults = [code, command, responseCode].filter(Boolean).join(", ");
    throw new Error(`The server at SMTP_URL did not take the mail (${faults})`, { cause: error });
  }
};
