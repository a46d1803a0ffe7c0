import { setTimeout as sleep } from "node:timers/promises";
import type { Routes } from "../access/serveCalls";
import { idOfSignIn } from "../access/signIns";
import type { RouteContext } from "../context/context";
import { backgroundWork } from "../http/background";
import { Refusal } from "../http/refusal";
import { DONE, type App } from "../http/route";
import { sendMail, smtpOptions } from "../mail/send";
import { issueCode } from "./codes";
import { issueLink, limitLinks } from "./links";
import { linkMessage } from "./message";
import { redeemLink } from "./redeem";

/** Long enough for the answer to have left before any work that depends on the address. */
const ANSWER_FIRST_MS = 20;

export const magicLinkRoutes = ({ asServer, now, live, settings }: RouteContext, app: App) => {
  const inBackground = backgroundWork(app, "sign-in link not sent");

  return {
    sendLink: async ({ transact, body: { email, language = "en" } }) => {
      const { SMTP_URL, MAIL_FROM, PUBLIC_URL } = settings;
      if (!SMTP_URL) throw new Refusal("magic_links_off", "Sign-in links are off on this server");
      await transact((trx) => limitLinks(trx, email, now()));
      // Never the request's Host, which would let its sender choose where the token goes.
      const publicUrl = PUBLIC_URL ?? app.listeningOrigin;
      const from = MAIL_FROM ?? `Athlete Monitor <no-reply@${new URL(publicUrl).hostname}>`;
      inBackground(async (closing) => {
        await sleep(ANSWER_FIRST_MS);
        const token = await asServer.transact((trx) => issueLink(trx, email, now()));
        if (!token) return;
        const mail = { from, to: email, ...linkMessage(publicUrl, token, language) };
        await sendMail(smtpOptions(SMTP_URL), mail, closing);
      });
      return DONE;
    },

    createSignInCode: ({ transact, member, params }) =>
      transact(
        (trx) => issueCode(trx, member, params.userId, now),
        ({ expiresAt }) => expiresAt,
      ),

    redeemLink: async ({ transact, body, caller }) => {
      const signIn = await transact(
        (trx) => redeemLink(trx, body.token, now(), caller),
        idOfSignIn,
      );
      live.publish({ kind: "access", userId: signIn.user.id });
      return signIn;
    },
  } satisfies Routes;
};
