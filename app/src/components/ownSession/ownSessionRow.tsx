import type { OwnSession } from "@athlete-monitor/domain/api/ownSessions";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../locales/useFormats";
import { Row } from "../list/row";
import { givenWords } from "../rating/ratingWords";
import { useSessionName } from "../rating/useSessionName";

/** "Effort 7, 60 min", and whether it was imported or staff made the last change. */
export const ownWords = (t: TFunction, session: OwnSession): string => {
  const rating = givenWords(t, session);
  if (session.isImported) return `${rating} · ${t("common.imported")}`;
  return session.isByStaff ? t("ownSessions.correctedByStaff", { rating }) : rating;
};

/** "Gym, Mon 9 Mar" */
export const useOwnSessionName = () => {
  const nameOf = useSessionName();
  return ({ type, date }: Pick<OwnSession, "type" | "date">) =>
    nameOf({ type, date, startTime: null });
};

interface OwnSessionRowProps {
  session: OwnSession;
  isAlone?: boolean;
  onPress?: () => void;
}

export const OwnSessionRow = ({ session, ...row }: OwnSessionRowProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const nameOf = useOwnSessionName();
  return (
    <Row
      {...row}
      title={nameOf(session)}
      detail={ownWords(t, session)}
      value={t("rating.loadValue", { load: formats.number(session.load) })}
    />
  );
};
