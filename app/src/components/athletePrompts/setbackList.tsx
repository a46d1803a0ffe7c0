import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { describeRefusal } from "../../helpers/describeError";
import { useFormats } from "../../locales/useFormats";
import { inBackground } from "../../state/store";
import { useSignedIn } from "../../state/account/useSignedIn";
import type { RatingPayload, Setback } from "../../storage/formats/outbox";
import { AnswerList } from "../answers/answerList";
import { Banner } from "../banner/banner";
import { OverruledNotices } from "../rating/overruledNotices";
import { Text } from "../text/text";
import { RestoreNotices } from "./restoreNotices";

interface RatingProps {
  rating: RatingPayload;
}

const Rating = ({ rating }: RatingProps) => {
  const { t } = useTranslation();
  return <Text>{"skipped" in rating ? t("setbacks.skipped") : t("setbacks.rating", rating)}</Text>;
};

interface SetbackBannerProps {
  setback: Setback;
}

const SetbackBanner = ({ setback }: SetbackBannerProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { sync } = useSignedIn();
  const dismiss = () => inBackground(sync.dismissSetback(setback.id));

  if (setback.kind === "refused") {
    const { write } = setback;
    return (
      <Banner
        icon="alert-circle-outline"
        title={t("setbacks.notSent", { day: formats.day(write.date) })}
        detail={describeRefusal(t, setback)}
        actions={[{ label: t("setbacks.dismiss"), onPress: dismiss }]}
      >
        {write.table === "wellness" ? (
          <AnswerList answers={write.payload} />
        ) : (
          <Rating rating={write.payload} />
        )}
      </Banner>
    );
  }

  const { kind, date } = setback;
  const answers = "answers" in setback ? setback.answers : undefined;
  const rating = "rating" in setback ? setback.rating : undefined;
  const listed = answers ? <AnswerList answers={answers} /> : rating && <Rating rating={rating} />;
  const detail = t(`setbacks.${kind}Detail`);
  return (
    <Banner
      icon="information-circle-outline"
      title={t(`setbacks.${kind}`, { day: formats.day(date) })}
      detail={kind === "superseded" && listed ? `${detail} ${t("setbacks.notKept")}` : detail}
      actions={[{ label: t("common.ok"), onPress: dismiss }]}
    >
      {listed}
    </Banner>
  );
};

/** Every save that did not become the server's copy, with the reason, until it is dismissed. */
export const SetbackList = () => (
  <>
    <RestoreNotices />
    {useAtomValue(useSignedIn().sync.outboxAtom).setbacks.map((setback) => (
      <SetbackBanner key={setback.id} setback={setback} />
    ))}
    <OverruledNotices />
  </>
);
