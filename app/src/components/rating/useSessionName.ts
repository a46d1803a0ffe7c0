import type { Session } from "@athlete-monitor/domain/api/sessions";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../locales/useFormats";
import { sessionTypeWord } from "../../locales/wordFor";

/** "Training, Mon 9 Mar" */
export const useSessionName = () => {
  const { t } = useTranslation();
  const formats = useFormats();
  return ({ type, date }: Pick<Session, "type" | "date">) =>
    `${sessionTypeWord(t, type)}, ${formats.day(date)}`;
};
