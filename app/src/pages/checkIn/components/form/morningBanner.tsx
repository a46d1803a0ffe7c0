import { useTranslation } from "react-i18next";
import { Banner } from "../../../../components/banner/banner";
import { useFormats } from "../../../../locales/useFormats";
import { useRecords } from "../../../../state/useRecords";
import { useToday } from "../../../../state/useToday";
import type { Draft } from "../../../../storage/formats/draft";
import { hasUnsentAnswers } from "../../unsentAnswers";
import { useDraft, useDraftEditor } from "../../useDraft";

const leftOverOf = (draft: Draft) => draft.leftOver;

/** Offers the answers that were on screen when the day turned. */
export const MorningBanner = () => {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const { entries } = useRecords();
  const leftOver = useDraft(leftOverOf);
  const { change } = useDraftEditor();
  const itsEntry = entries.find(({ date }) => date === leftOver?.date);
  if (!leftOver || !hasUnsentAnswers(leftOver, itsEntry)) return null;
  const carryOver = () =>
    // What it said of an earlier pain, and the entry that it showed, belonged to its own day.
    change({ ...leftOver, date: today, earlierPain: {}, openedOn: "blank", leftOver: undefined });
  return (
    <Banner
      icon="time-outline"
      title={t("checkIn.leftOver", { day: formats.day(leftOver.date) })}
      detail={leftOver.date === today ? undefined : t("checkIn.leftOverDetail")}
      actions={[
        { label: t("checkIn.discard"), onPress: () => change({ leftOver: undefined }) },
        { label: t("checkIn.useToday"), onPress: carryOver },
      ]}
    />
  );
};
