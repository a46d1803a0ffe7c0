import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../../components/banner/banner";
import { hasValues } from "../../../../helpers/hasValues";
import { useFormats } from "../../../../helpers/useFormats";
import { readDraft, type Draft } from "../../../../state/draft";
import { useRecords } from "../../../../state/useRecords";
import { useSession } from "../../../../state/useSession";

interface LeftOverBannerProps {
  leftOver: Draft;
  today: CalendarDate;
}

/** Offers the answers that were on screen when the day turned. They are never filled in unasked. */
export const LeftOverBanner = ({ leftOver, today }: LeftOverBannerProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { draft } = useSession();
  const { entries, lastSleepHours } = useRecords();
  const saved = entries.find(({ date }) => date === leftOver.date);
  const answers = readDraft(leftOver, lastSleepHours).data;
  // Edit was opened and nothing was changed.
  if (saved && answers && hasValues(saved, answers)) return null;
  return (
    <Banner
      icon="time-outline"
      title={t("checkIn.leftOver", { day: formats.day(leftOver.date) })}
      detail={t("checkIn.leftOverDetail")}
      actions={[
        { label: t("checkIn.discard"), onPress: () => draft.set(null) },
        { label: t("checkIn.useToday"), onPress: () => draft.set({ ...leftOver, date: today }) },
      ]}
    />
  );
};
