import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../../components/card/card";
import { ReplyLine } from "../../../components/staffCard/actions/staffLines";
import { FlagLines } from "../../../components/staffCard/flagLines/flagLines";
import { TalkedWords } from "../../../components/staffCard/talk/talkedWords";
import { Heading, Text } from "../../../components/text/text";
import { useFormats } from "../../../locales/useFormats";
import { useAthleteStyles } from "../athletePageStyles";
import { flagsByDay } from "../saidOnce";
import type { Season } from "../useAthlete";
import { FirstRows } from "./firstRows";

interface EarlierFlagsProps {
  season: Season;
  card: AthleteCard | null;
  today: CalendarDate;
}

export const EarlierFlags = ({ season, card, today }: EarlierFlagsProps) => {
  const { t } = useTranslation();
  const styles = useAthleteStyles();
  const formats = useFormats();
  const earlier = season.days.flatMap(({ date }) => (date < today ? date : [])).reverse();
  const days = flagsByDay(earlier, { flags: season.flags, entries: season.entries, card });
  const title = t("season.flags", { range: t(`season.ranges.${season.range}`) });
  return (
    <Card role="region" aria-label={title}>
      <Heading>{title}</Heading>
      {days.length === 0 && <Text kind="quiet">{t("athlete.noFlags")}</Text>}
      <FirstRows
        rows={days}
        moreLabel={t("season.olderFlags")}
        draw={({ date, flags, reply, talked }) => (
          <View key={date} style={styles.listRow}>
            <Heading kind="strong" aria-level={3}>
              {formats.day(date)}
            </Heading>
            <FlagLines flags={flags} today={date} />
            {talked && <TalkedWords talked={talked} today={date} />}
            {reply && <ReplyLine reply={reply} />}
          </View>
        )}
      />
    </Card>
  );
};
