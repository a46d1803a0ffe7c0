import type { SessionLoad } from "@athlete-monitor/domain/api/sessions";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../locales/useFormats";
import { useSignedIn } from "../../state/account/useSignedIn";
import { Row } from "../list/row";
import { givenWords, standingWords } from "./ratingWords";

interface LoadRowProps {
  title: string;
  load: SessionLoad;
  /** A last line, such as that the rating has yet to reach the server. */
  note?: string;
  onPress?: () => void;
}

/** One athlete's rating of one session, with their own beside it where staff's differs. */
export const LoadRow = ({ load, note, ...row }: LoadRowProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const isOwn = useSignedIn().me.user.id === load.athleteId;
  const overruled =
    load.overruled &&
    t(isOwn ? "rating.youGave" : "rating.athleteGave", { rating: givenWords(t, load.overruled) });
  return (
    <Row
      {...row}
      detail={[standingWords(t, load), overruled, note].filter(Boolean).join("\n")}
      value={
        load.status === "rated"
          ? t("rating.loadValue", { load: formats.number(load.load) })
          : undefined
      }
    />
  );
};
