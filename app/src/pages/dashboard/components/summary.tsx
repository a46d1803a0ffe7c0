import type { NamedGroup } from "@athlete-monitor/domain/api/groups";
import type { Dashboard } from "@athlete-monitor/domain/api/monitoring";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { isMissing } from "@athlete-monitor/domain/flags/cards";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { availabilityText, freeDayWord } from "../../../components/staffCard/actions/statusWords";
import { Text } from "../../../components/text/text";
import { hasFinePointer } from "../../../device/pointer";
import { useFormats } from "../../../locales/useFormats";
import { useDashboardStyles } from "../dashboardPageStyles";
import { Chasing } from "./chasing";
import { CopyButton } from "./copyButton";
import { MissingLine } from "./missingLine";

interface SummaryProps {
  /** Only the cards of `group`, if there is one. */
  dashboard: Dashboard;
  group: NamedGroup | undefined;
  today: CalendarDate;
  staleSince: number | null;
  isTable: boolean;
}

export const Summary = ({ dashboard, group, today, staleSince, isTable }: SummaryProps) => {
  const { date, checkedIn, expected, cards } = dashboard;
  const { t } = useTranslation();
  const styles = useDashboardStyles();
  const formats = useFormats();
  const isDense = isTable && hasFinePointer();
  const day = formats.dayAndMonth(date);
  const when = date === today ? t("dashboard.checkedIn") : t("dashboard.checkedInOn", { day });
  const freeForAll = cards.find(
    ({ freeDay }) => freeDay === "break" || freeDay === "dayOff",
  )?.freeDay;
  const away = cards.filter(({ entry, freeDay }) => !entry && freeDay === "away").length;
  const missing = cards.filter(isMissing);
  return (
    <View style={styles.withButtons}>
      <View style={styles.beforeButtons}>
        {freeForAll ? (
          <Text kind="quiet">
            <Text kind="large">{freeDayWord(t, freeForAll)}</Text>
            {` · ${checkedIn} ${when}`}
          </Text>
        ) : (
          <Text kind="quiet">
            <Text kind="large">{t("dashboard.count", { checkedIn, expected })}</Text>
            {` ${when}`}
            {away > 0 && ` · ${t("dashboard.away", { count: away })}`}
          </Text>
        )}
        {staleSince !== null && (
          <Text kind="quiet">{t("dashboard.updated", { time: formats.moment(staleSince) })}</Text>
        )}
        <MissingLine missing={missing} />
      </View>
      <Chasing
        key={`${date} ${group?.id}`}
        groupId={group?.id}
        missing={missing}
        canRemind={date === today}
        isDense={isDense}
      >
        <CopyButton
          label={t("availability.copy")}
          text={() =>
            (group ? `${group.name}\n` : "") + availabilityText({ t, formats }, date, cards)
          }
          isDense={isDense}
        />
      </Chasing>
    </View>
  );
};
