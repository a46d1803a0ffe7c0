import type { Entry } from "@athlete-monitor/domain/api/wellness";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { AnswerList } from "../../../components/answers/answerList";
import { Banner } from "../../../components/banner/banner";
import { draftOf, fieldsOf, isEditOf, answersIn } from "../../../state/athlete/draft";
import {
  painBefore,
  withLastingPain,
  withPainAsAnswered,
} from "../../../state/athlete/earlierPain";
import { useRecords } from "../../../state/athlete/useRecords";
import { hasUnsentAnswers, withChangesOf } from "../../../state/athlete/unsentAnswers";
import { useSignedIn } from "../../../state/account/useSignedIn";
import { answersNotIn } from "../../../sync/answersNotIn";

interface StaleFormBannerProps {
  entry: Entry;
}

/** Offers what was typed in a form that was still open when the entry was saved elsewhere. */
export const StaleFormBanner = ({ entry }: StaleFormBannerProps) => {
  const { t } = useTranslation();
  const { draft, sync } = useSignedIn();
  const { entries } = useRecords();
  const stored = useAtomValue(draft.atom);
  const edit = isEditOf(entry, stored) ? stored : null;
  const stale = edit ? edit.leftOver : stored;
  const isOnOffer = stale?.date === entry.date && hasUnsentAnswers(stale, entry);
  if (!isOnOffer) return null;

  const unsent = answersNotIn(entry, answersIn(withChangesOf(stale, fieldsOf(entry))));
  const add = () => {
    const form = edit ?? draftOf(entry, sync.shownVersionsOn(entry.date), entries);
    const said = withChangesOf(stale, withLastingPain(form));
    draft.set({
      ...form,
      ...withPainAsAnswered(said, painBefore(entries, entry.date)),
      leftOver: undefined,
    });
  };
  return (
    <Banner
      icon="time-outline"
      title={t("checkIn.staleForm")}
      detail={t("checkIn.staleFormDetail")}
      actions={[
        {
          label: t("checkIn.discard"),
          onPress: () => draft.set(edit && { ...edit, leftOver: undefined }),
        },
        { label: t("checkIn.useThese"), onPress: add },
      ]}
    >
      {unsent && <AnswerList answers={unsent} />}
    </Banner>
  );
};
