import type { Session } from "@athlete-monitor/domain/api/sessions";
import type { TFunction } from "i18next";
import { sessionTypeWord } from "../../locales/wordFor";

/** "Training at 17:30", or "Training": what tells a session from the others of its day. */
export const sessionTitle = (
  t: TFunction,
  { type, startTime }: Pick<Session, "type" | "startTime">,
): string => {
  const word = sessionTypeWord(t, type);
  return startTime ? t("sessions.typeAt", { type: word, time: startTime }) : word;
};
