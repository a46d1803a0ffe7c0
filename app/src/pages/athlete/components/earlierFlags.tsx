import type { Flag } from "@athlete-monitor/domain/api/flags";
import type { Reply } from "@athlete-monitor/domain/api/wellness";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../../components/card/card";
import { ReplyLine } from "../../../components/staffCard/actions/staffLines";
import { FlagLines } from "../../../components/staffCard/flagLines/flagLines";
import { Heading, Text } from "../../../components/text/text";
import { useFormats } from "../../../locales/useFormats";
import { useAthleteStyles } from "../athletePageStyles";

interface EarlierFlagsProps {
  days: { date: CalendarDate; flags: Flag[]; reply: Reply | null }[];
}

export const EarlierFlags = ({ days }: EarlierFlagsProps) => {
  const { t } = useTranslation();
  const styles = useAthleteStyles();
  const formats = useFormats();
  return (
    <Card role="region" aria-label={t("athlete.flags")}>
      <Heading>{t("athlete.flags")}</Heading>
      {days.length === 0 && <Text kind="quiet">{t("athlete.noFlags")}</Text>}
      {days.map(({ date, flags, reply }) => (
        <View key={date} style={styles.flagDay}>
          <Heading kind="strong" aria-level={3}>
            {formats.day(date)}
          </Heading>
          <FlagLines flags={flags} today={date} />
          {reply && <ReplyLine reply={reply} />}
        </View>
      ))}
    </Card>
  );
};
