import type { SMTPServerOptions } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { sendMail, smtpOptions } from "../../src/mail/send";
import { readSettings } from "../../src/settings/settings";
import { makeCertificate } from "../ops/certificate";
import { emptyDatabase, foundTeam, startProcess } from "../ops/command";
import { scratchPath } from "../ops/scratch";
import { startMailServer } from "../support/mailServer";

const NOTE = {
  from: "club@example.test",
  to: "private@example.test",
  subject: "Hello",
  text: "Hello",
};

const certificate = makeCertificate();
const KINDS = [
  { kind: "implicit TLS", scheme: "smtps", options: { ...certificate, secure: true } },
  { kind: "STARTTLS", scheme: "smtp", options: { ...certificate, disabledCommands: [] } },
];

const TRUSTED = { ca: certificate.cert };

/** A local server, and a way to mail it with the options of a distant host. */
const startDistant = async (scheme: string, options: SMTPServerOptions) => {
  const signIns: object[] = [];
  const local = await startMailServer({
    onAuth: ({ password }, { secure }, done) =>
      done(null, { user: signIns.push({ password, secure }) }),
    ...options,
  });
  onTestFinished(local.close);
  const distant = smtpOptions(`${scheme}://club:secret@mail.example.test?ignoreTLS=true`);
  const { host, port } = smtpOptions(local.url);
  const send = (tls = {}) => sendMail({ ...distant, host, port, tls }, NOTE);
  return { mails: local.mails, signIns, send };
};

test.for(KINDS)("by $kind, the password and the mail go encrypted", async ({ scheme, options }) => {
  const { mails, signIns, send } = await startDistant(scheme, options);
  await send(TRUSTED);
  expect(signIns).toEqual([{ password: "secret", secure: true }]);
  expect(mails).toMatchObject([{ to: [NOTE.to] }]);
});

test.for(KINDS)("by $kind, an untrusted certificate gets neither", async ({ scheme, options }) => {
  const { mails, signIns, send } = await startDistant(scheme, options);
  await expect(send()).rejects.toMatchObject({
    cause: { message: expect.stringMatching(/self.signed/) },
  });
  expect([...signIns, ...mails]).toEqual([]);
});

test.for(KINDS)(
  "by $kind, another host's certificate gets neither",
  async ({ scheme, options }) => {
    const { mails, signIns, send } = await startDistant(scheme, options);
    await expect(send({ ...TRUSTED, servername: "mail.example.test" })).rejects.toMatchObject({
      cause: { message: expect.stringMatching(/does not match/) },
    });
    expect([...signIns, ...mails]).toEqual([]);
  },
);

test("a distant server that offers no TLS gets neither", async () => {
  const { mails, signIns, send } = await startDistant("smtp", {});
  await expect(send()).rejects.toThrow("ETLS");
  expect([...signIns, ...mails]).toEqual([]);
});

test("a relay on loopback needs no trusted certificate", async () => {
  const relay = await startMailServer({ ...certificate, disabledCommands: [] });
  onTestFinished(relay.close);
  await sendMail(smtpOptions(relay.url), NOTE);
  expect(relay.mails).toHaveLength(1);
});

test("the built server mails a link that works, under an authority in NODE_EXTRA_CA_CERTS", async () => {
  const mail = await startMailServer({ ...certificate, secure: true });
  onTestFinished(mail.close);
  const server = await startProcess({
    ...(await emptyDatabase()),
    SMTP_URL: mail.url.replace("smtp:", "smtps:"),
    MAIL_FROM: NOTE.from,
    NODE_EXTRA_CA_CERTS: scratchPath(certificate.cert),
  });
  const { email } = (await foundTeam(server, 1)).coach;
  await server.inject("POST", "/auth/magic-link", { body: { email } });
  const { token } = await mail.waitForMail(email);
  const { body } = await server.inject("POST", "/auth/magic-link/redeem", { body: { token } });
  expect(body.user.email).toBe(email);
});

test("the URL's sign-in is used, and a refusal is told without the address", async () => {
  const signIns: unknown[] = [];
  const strict = await startMailServer({
    authOptional: false,
    onAuth: ({ username, password }, _, done) =>
      done(null, { user: signIns.push([username, password]) }),
    onRcptTo: ({ address }, _, done) => done(new Error(`No such user ${address}`)),
  });
  onTestFinished(strict.close);
  const url = strict.url.replace("//", "//club%40example.test:p%2Fw@");
  const error = await sendMail(smtpOptions(url), NOTE).catch((thrown) => thrown);
  expect(signIns).toEqual([["club@example.test", "p/w"]]);
  expect(error.stack).toContain("550");
  expect(error.stack).not.toContain(NOTE.to);
});

test("an SMTP_URL whose password needs escapes is refused at start, with how to write it", () => {
  const read = (password: string) =>
    readSettings({ SMTP_URL: `smtps://club:${password}@mail.example.org` });
  for (const password of ["100%sure", "%ff", "12#34", "12/34", "a#b"]) {
    expect(() => read(password), password).toThrow(/SMTP_URL: .*write % as %25/);
  }
  expect(smtpOptions(read("100%25sure").SMTP_URL).auth.pass).toBe("100%sure");
});
