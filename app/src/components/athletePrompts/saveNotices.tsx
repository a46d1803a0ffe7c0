import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { describeRefusal } from "../../helpers/describeError";
import { useFormats } from "../../locales/useFormats";
import { sessionTypeWord } from "../../locales/wordFor";
import { inBackground } from "../../state/store";
import { useSignedIn } from "../../state/account/useSignedIn";
import type { SaveNotice, SessionNotice } from "../../storage/formats/outbox";
import type { Listed } from "../../sync/writeKinds/writeKind";
import { kindOf } from "../../sync/writeKinds/writeKinds";
import { AnswerList } from "../answers/answerList";
import { Banner } from "../banner/banner";
import { OverruledNotices } from "../rating/overruledNotices";
import { Text } from "../text/text";
import { RestoreNotices } from "./restoreNotices";

const SavedContent = ({ answers, rating, ownSession, isRemoval }: Listed) => {
  const { t } = useTranslation();
  if (answers) return <AnswerList answers={answers} />;
  if (ownSession) {
    const words = { ...ownSession, type: sessionTypeWord(t, ownSession.type) };
    return <Text>{t(isRemoval ? "saveNotices.ownRemoval" : "saveNotices.ownSession", words)}</Text>;
  }
  if (!rating) return null;
  return (
    <Text>{"skipped" in rating ? t("saveNotices.skipped") : t("saveNotices.rating", rating)}</Text>
  );
};

interface NoticeBannerProps {
  notice: Exclude<SaveNotice, SessionNotice>;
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
        <SavedContent {...kindOf(write).listed?.(write)} />
      </Banner>
    );
  }

  if (notice.kind === "noLongerStaff") {
    return (
      <Banner
        icon="information-circle-outline"
        title={t("saveNotices.noLongerStaff", { count: notice.count })}
        detail={t("saveNotices.noLongerStaffDetail")}
        actions={[{ label: t("common.ok"), onPress: dismiss }]}
      />
    );
  }

  const { kind, date } = notice;
  const answers = "answers" in notice ? notice.answers : undefined;
  const rating = "rating" in notice ? notice.rating : undefined;
  const ownSession = "ownSession" in notice ? notice.ownSession : undefined;
  const listed = (answers ?? rating ?? ownSession) && (
    <SavedContent {...{ answers, rating, ownSession }} />
  );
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
    {useAtomValue(useSignedIn().sync.outboxAtom).notices.map(
      (notice) => notice.kind !== "session" && <NoticeBanner key={notice.id} notice={notice} />,
    )}
    <OverruledNotices />
  </>
);
