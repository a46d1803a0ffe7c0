import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { endOfDay, isSameWallClock } from "@athlete-monitor/domain/teamDay";
import { useTranslation } from "react-i18next";
import { Text } from "../../../../components/text/text";
import { deviceTimeZone } from "../../../../device/locale";
import { useFormats } from "../../../../locales/useFormats";
import { useTeam } from "../../../../state/account/useSignedIn";
import { useResultStyles } from "./resultStyles";

interface EditWindowProps {
  date: CalendarDate;
}

export const EditWindow = ({ date }: EditWindowProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useResultStyles();
  const { timezone } = useTeam();
  const closesAt = endOfDay(timezone, date);
  const ownZone = deviceTimeZone();
  const city = timezone.replace(/.*\//, "").replaceAll("_", " ");
  return (
    <Text kind="quiet" style={styles.editWindow}>
      {ownZone === timezone || isSameWallClock(timezone, ownZone, closesAt)
        ? t("result.editUntil")
        : t("result.editUntilTeam", { city, time: formats.time(closesAt) })}
    </Text>
  );
};
