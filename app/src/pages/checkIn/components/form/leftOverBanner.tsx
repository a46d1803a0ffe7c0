import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../../components/banner/banner";
import { useFormats } from "../../../../helpers/useFormats";
import type { Draft } from "../../../../state/draft";

interface LeftOverBannerProps {
  leftOver: Draft;
  today: CalendarDate;
  onChange: (change: Partial<Draft>) => void;
}

/** Offers the answers that were on screen when the day turned. They are never filled in unasked. */
export const LeftOverBanner = ({ leftOver, today, onChange }: LeftOverBannerProps) => {
  const { t } = useTranslation();
  const formats = useFormats();

  return (
    <Banner
      icon="time-outline"
      title={t("checkIn.leftOver", { day: formats.day(leftOver.date) })}
      detail={t("checkIn.leftOverDetail")}
      actions={[
        { label: t("checkIn.discard"), onPress: () => onChange({ leftOver: undefined }) },
        {
          label: t("checkIn.useToday"),
          onPress: () => onChange({ ...leftOver, date: today, leftOver: undefined }),
        },
      ]}
    />
  );
};
