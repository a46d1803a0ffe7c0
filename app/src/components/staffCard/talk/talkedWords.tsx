import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { dateIn, timeOfDayIn } from "@athlete-monitor/domain/teamDay";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../../locales/useFormats";
import { useTeam } from "../../../state/account/useSignedIn";
import { Text } from "../../text/text";
import { useTalkStyles } from "./talkStyles";

interface TalkedWordsProps {
  talked: NonNullable<AthleteCard["talked"]>;
  /** A talk on any other day says which. */
  today: CalendarDate;
  isInRow?: boolean;
}

/** "Physio talked with them · 07:40" */
export const TalkedWords = ({ talked, today, isInRow }: TalkedWordsProps) => {
  const { t } = useTranslation();
  const styles = useTalkStyles();
  const formats = useFormats();
  const { timezone } = useTeam();
  const at = Date.parse(talked.at);
  const [date, time] = [dateIn(timezone, at), timeOfDayIn(timezone, at)];
  const kind = isInRow ? "caption" : "quiet";
  return (
    <Text kind={kind} style={isInRow ? styles.wordsInRow : styles.words}>
      <Text kind={kind} style={styles.lead}>
        {t("talk.by", { name: talked.byName ?? t("notes.formerAuthor") })}
      </Text>
      {` · ${date === today ? time : `${formats.day(date)}, ${time}`}`}
    </Text>
  );
};
