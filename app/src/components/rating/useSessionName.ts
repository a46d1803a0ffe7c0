import type { Session } from "@athlete-monitor/domain/api/sessions";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../locales/useFormats";
import { sessionTitle } from "./sessionTitle";

/** "Training at 17:30, Mon 9 Mar" */
export const useSessionName = () => {
  const { t } = useTranslation();
  const formats = useFormats();
  return (session: Pick<Session, "type" | "date" | "startTime">) =>
    `${sessionTitle(t, session)}, ${formats.day(session.date)}`;
};
