import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text as readText } from "node:stream/consumers";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";
import { waitUntil } from "./waitUntil";

export interface Mail {
  to: string[];
  headers: string;
  text: string;
  /** The first address in the text, and the sign-in token in it. */
  link: string;
  token: string;
}

const decodeQuotedPrintable = (body: string) =>
  decodeURIComponent(body.replaceAll("=\r\n", "").replaceAll("%", "%25").replaceAll("=", "%"));

const readMail = (to: string[], raw: string): Mail => {
  const headers = raw.slice(0, raw.indexOf("\r\n\r\n"));
  const body = raw.slice(headers.length + 4);
  const text = headers.includes("quoted-printable") ? decodeQuotedPrintable(body) : body;
  const link = /https?:\/\/\S+/.exec(text)?.[0] ?? "";
  return { to, headers, text, link, token: link.split("#sign-in=")[1] ?? "" };
};

/** A real SMTP server on loopback that keeps what it is sent. Give `url` as SMTP_URL. */
export const startMailServer = async (options: SMTPServerOptions = {}) => {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: async (stream, { envelope }, done) => {
      const to = envelope.rcptTo.map(({ address }) => address);
      mails.push(readMail(to, await readText(stream)));
      done();
    },
    ...options,
  });
  smtp.on("error", () => {
    // A client that refuses the certificate hangs up, and its own error is what a test reads.
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");

  const mailsTo = (address: string) => mails.filter(({ to }) => to.includes(address));
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    mailsTo,
    /** Waits for the `nth` mail to an address, counting from 1. */
    waitForMail: (address: string, nth = 1) => waitUntil(() => mailsTo(address)[nth - 1]),
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
};
