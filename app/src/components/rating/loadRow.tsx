import { isOneOf } from "@athlete-monitor/domain/api/fields";
import { LOAD_STATUSES, type SessionLoad } from "@athlete-monitor/domain/api/sessions";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../locales/useFormats";
import { spellOut } from "../../locales/wordFor";
import { Row } from "../list/row";

interface LoadRowProps {
  title: string;
  load: SessionLoad;
  onPress?: () => void;
}

/** One athlete's rating of one session. */
export const LoadRow = ({ load: { status, rpe, minutes, load }, ...row }: LoadRowProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  if (!isOneOf(LOAD_STATUSES, status)) return <Row {...row} detail={spellOut(status)} />;
  if (status !== "rated") return <Row {...row} detail={t(`rating.${status}`)} />;
  return (
    <Row
      {...row}
      detail={t("rating.given", { rpe, minutes })}
      value={t("rating.loadValue", { load: formats.number(load) })}
    />
  );
};
