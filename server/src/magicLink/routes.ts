import { setTimeout as sleep } from "node:timers/promises";
import { findStanding } from "../access/caller";
import { lockActiveAthlete } from "../access/locks";
import type { Routes } from "../access/serveCalls";
import { idOfSignIn } from "../access/signIns";
import type { RouteContext } from "../context/context";
import { backgroundWork } from "../http/background";
import { Refusal } from "../http/refusal";
import { DONE, type App } from "../http/route";
import { sendMail, smtpOptions } from "../mail/send";
import { cancelCode, issueCode, listCodes } from "./codes";
import { issueLink, limitLinks } from "./links";
import { linkMessage } from "./message";
import { redeemLink } from "./redeem";

/** Long enough for the answer to have left before any work that depends on the address. */
const ANSWER_FIRST_MS = 20;

export const magicLinkRoutes = ({ db, asServer, now, live, settings }: RouteContext, app: App) => {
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

    createSignInCode: async ({ transact, member, params }) => {
      const made = await transact(
        (trx) => issueCode(trx, member, params.userId, now),
        ({ expiresAt }) => expiresAt,
      );
      live.publish({ kind: "changed", teamId: member.team.id });
      return made;
    },

    signInCodes: async ({ member }) => ({ codes: await listCodes(db, member.team.id, now()) }),

    cancelSignInCode: async ({ transact, member, params: { userId } }) => {
      const teamId = member.team.id;
      await transact(async (trx) => {
        await lockActiveAthlete(trx, { teamId, athleteId: userId });
        await cancelCode(trx, userId);
      });
      live.publish({ kind: "changed", teamId });
      return DONE;
    },

    redeemLink: async ({ transact, body, caller }) => {
      const signIn = await transact(
        (trx) => redeemLink(trx, body.token, now(), caller),
        idOfSignIn,
      );
      live.publish({ kind: "access", userId: signIn.user.id });
      // Staff may have a code on their screens that has just stopped working.
      const teamId = (await findStanding(db, signIn.signInId, now()))?.teamId;
      if (teamId) live.publish({ kind: "changed", teamId });
      return signIn;
    },
  } satisfies Routes;
};
