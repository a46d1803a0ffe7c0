import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { describeRefusal } from "../../helpers/describeError";
import { useFormats } from "../../locales/useFormats";
import { inBackground } from "../../state/store";
import { useSignedIn } from "../../state/account/useSignedIn";
import type { SaveNotice } from "../../storage/formats/outbox";
import type { Listed } from "../../sync/writeKinds/writeKind";
import { kindOf } from "../../sync/writeKinds/writeKinds";
import { AnswerList } from "../answers/answerList";
import { Banner } from "../banner/banner";
import { OverruledNotices } from "../rating/overruledNotices";
import { Text } from "../text/text";
import { RestoreNotices } from "./restoreNotices";

const SavedContent = ({ answers, rating }: Listed) => {
  const { t } = useTranslation();
  if (answers) return <AnswerList answers={answers} />;
  if (!rating) return null;
  return (
    <Text>{"skipped" in rating ? t("saveNotices.skipped") : t("saveNotices.rating", rating)}</Text>
  );
};

interface NoticeBannerProps {
  notice: SaveNotice;
}

const NoticeBanner = ({ notice }: NoticeBannerProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { sync } = useSignedIn();
  const dismiss = () => inBackground(sync.dismissNotice(notice.id));

  if (notice.kind === "refused") {
    const { write } = notice;
    return (
      <Banner
        icon="alert-circle-outline"
        title={t("saveNotices.notSent", { day: formats.day(write.date) })}
        detail={describeRefusal(t, notice)}
        actions={[{ label: t("common.dismiss"), onPress: dismiss }]}
      >
        <SavedContent {...kindOf(write).listed(write)} />
      </Banner>
    );
  }

  const { kind, date } = notice;
  const answers = "answers" in notice ? notice.answers : undefined;
  const rating = "rating" in notice ? notice.rating : undefined;
  const listed = (answers ?? rating) && <SavedContent answers={answers} rating={rating} />;
  const detail = t(`saveNotices.${kind}Detail`);
  return (
    <Banner
      icon="information-circle-outline"
      title={t(`saveNotices.${kind}`, { day: formats.day(date) })}
      detail={kind === "superseded" && listed ? `${detail} ${t("saveNotices.notKept")}` : detail}
      actions={[{ label: t("common.ok"), onPress: dismiss }]}
    >
      {listed}
    </Banner>
  );
};

/** Every save that did not become the server's copy, with the reason, until it is dismissed. */
export const SaveNotices = () => (
  <>
    <RestoreNotices />
    {useAtomValue(useSignedIn().sync.outboxAtom).notices.map((notice) => (
      <NoticeBanner key={notice.id} notice={notice} />
    ))}
    <OverruledNotices />
  </>
);
