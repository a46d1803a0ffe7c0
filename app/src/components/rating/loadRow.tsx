import type { SessionLoad } from "@athlete-monitor/domain/api/sessions";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../locales/useFormats";
import { useSignedIn } from "../../state/account/useSignedIn";
import { Row } from "../list/row";
import { givenWords, standingWords } from "./ratingWords";

interface LoadRowProps {
  title: string;
  load: SessionLoad;
  onPress?: () => void;
}

/** One athlete's rating of one session, with their own beside it where staff's differs. */
export const LoadRow = ({ load, ...row }: LoadRowProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const isOwn = useSignedIn().me.user.id === load.athleteId;
  const overruled =
    load.overruled &&
    t(isOwn ? "rating.youGave" : "rating.athleteGave", { rating: givenWords(t, load.overruled) });
  return (
    <Row
      {...row}
      detail={[standingWords(t, load), overruled].filter(Boolean).join("\n")}
      value={
        load.status === "rated"
          ? t("rating.loadValue", { load: formats.number(load.load) })
          : undefined
      }
    />
  );
};
