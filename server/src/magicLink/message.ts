import type { Language } from "@athlete-monitor/domain/languages";
import { signInLink } from "@athlete-monitor/domain/links";
import { LINK_MINUTES } from "@athlete-monitor/domain/signInCodes";

// No name or team is in the mail: whoever signed up with the address chose those words.
const MESSAGES: Record<Language, { subject: string; before: string; after: string }> = {
  en: {
    subject: "Sign in to Athlete Monitor",
    before: `Open this link to sign in. It works once, for ${LINK_MINUTES} minutes.`,
    after:
      "The app then asks you for a new password.\n" +
      "If you did not ask for this link, ignore it, and do not pass it on.",
  },
  pt: {
    subject: "Entre no Athlete Monitor",
    before: `Abra este link para entrar. Ele vale uma vez, por ${LINK_MINUTES} minutos.`,
    after:
      "Em seguida, o aplicativo pede uma nova senha.\n" +
      "Se você não pediu este link, ignore-o e não o repasse.",
  },
};

export const linkMessage = (publicUrl: string, token: string, language: Language) => {
  const { subject, before, after } = MESSAGES[language];
  return { subject, text: `${before}\n\n${signInLink(publicUrl, token)}\n\n${after}\n` };
};
