import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import type { Reply } from "@athlete-monitor/domain/api/wellness";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { isNotable, type StatusPeriod } from "@athlete-monitor/domain/statuses";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../../locales/useFormats";
import { Text } from "../../text/text";
import { useCardActionsStyles } from "./cardActionsStyles";
import { describePeriod } from "./statusWords";

interface Density {
  /** For a table's row: small, and cut to one line. */
  isDense?: boolean;
}

const Line = ({ lead, words, isDense }: Density & { lead: string; words: string | null }) => {
  const styles = useCardActionsStyles();
  const kind = isDense ? "caption" : "quiet";
  return (
    <Text
      kind={kind}
      numberOfLines={isDense ? 1 : undefined}
      style={isDense ? styles.denseLine : styles.line}
    >
      <Text kind={kind} style={styles.lead}>
        {lead}
      </Text>
      {words && ` · ${words}`}
    </Text>
  );
};

interface ReplyLineProps extends Density {
  reply: Reply;
  /** The check-in's day, where it does not go without saying. */
  date?: CalendarDate;
}

export const ReplyLine = ({ reply, date, isDense }: ReplyLineProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const name = reply.authorName ?? t("notes.formerAuthor");
  const lead = date
    ? t("replying.byOn", { name, day: formats.dayAndMonth(date) })
    : t("replying.by", { name });
  return <Line lead={lead} words={reply.text} isDense={isDense} />;
};

export const StatusLine = (props: Density & { period: StatusPeriod; date: CalendarDate }) => {
  const { period, date, isDense } = props;
  const { t } = useTranslation();
  const formats = useFormats();
  const lead = describePeriod({ t, formats }, period, date);
  return <Line lead={lead} words={period.note} isDense={isDense} />;
};

/** What staff have said on the card of `date`: the statuses in force and planned, and the reply. */
export const StaffLines = (props: Density & { card: AthleteCard; date: CalendarDate }) => {
  const { card, date, isDense } = props;
  const { lastCheckIn } = card;
  return (
    <>
      {card.statuses.filter(isNotable).map((period) => (
        <StatusLine
          key={period.from + period.status}
          period={period}
          date={date}
          isDense={isDense}
        />
      ))}
      {lastCheckIn?.reply && (
        <ReplyLine
          reply={lastCheckIn.reply}
          date={lastCheckIn.date === date ? undefined : lastCheckIn.date}
          isDense={isDense}
        />
      )}
    </>
  );
};
