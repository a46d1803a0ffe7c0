import type { Language } from "@athlete-monitor/domain/languages";
import { LINK_MINUTES } from "@athlete-monitor/domain/signInCodes";

// No name or team is in the mail: whoever signed up with the address chose those words.
const MESSAGES: Record<Language, { subject: string; before: string; after: string }> = {
  en: {
    subject: "Sign in to Athlete Monitor",
    before: `Open this link to sign in. It works once, for ${LINK_MINUTES} minutes.`,
    after:
      "Once signed in, you can set a new password in Settings.\n" +
      "If you did not ask for this link, ignore it, and do not pass it on.",
  },
  pt: {
    subject: "Entre no Athlete Monitor",
    before: `Abra este link para entrar. Ele vale uma vez, por ${LINK_MINUTES} minutos.`,
    after:
      "Depois de entrar, você pode definir uma nova senha nas configurações.\n" +
      "Se você não pediu este link, ignore-o e não o repasse.",
  },
};

/** The token is in the fragment, which reaches no server's log and no mail scanner's request. */
export const linkMessage = (publicUrl: string, token: string, language: Language) => {
  const { subject, before, after } = MESSAGES[language];
  return { subject, text: `${before}\n\n${publicUrl}/app/#sign-in=${token}\n\n${after}\n` };
};
