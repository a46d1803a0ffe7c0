import type { Dashboard } from "@athlete-monitor/domain/api/monitoring";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { useTranslation } from "react-i18next";
import { Text } from "../../../components/text/text";
import { useFormats } from "../../../locales/useFormats";
import { MissingLine } from "./missingLine";

interface SummaryProps {
  dashboard: Dashboard;
  today: CalendarDate;
  staleSince: number | null;
}

export const Summary = ({ dashboard, today, staleSince }: SummaryProps) => {
  const { date, checkedIn, rosterSize, cards } = dashboard;
  const { t } = useTranslation();
  const formats = useFormats();
  const day = formats.dayAndMonth(date);
  return (
    <>
      <Text kind="quiet">
        <Text kind="large">{t("dashboard.count", { checkedIn, rosterSize })}</Text>
        {` ${date === today ? t("dashboard.checkedIn") : t("dashboard.checkedInOn", { day })}`}
      </Text>
      {staleSince !== null && (
        <Text kind="quiet">{t("dashboard.updated", { time: formats.moment(staleSince) })}</Text>
      )}
      <MissingLine missing={cards.filter(({ entry }) => !entry)} />
    </>
  );
};
