import type { DayOutcome } from "@athlete-monitor/domain/attendance";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EntryAnswers } from "../../../components/answers/entryAnswers";
import { usePainText } from "../../../components/answers/usePainText";
import { replyTitle, talkTitle } from "../../../components/athletePrompts/notices";
import { Touchable } from "../../../components/button/touchable";
import { Card } from "../../../components/card/card";
import { Fact } from "../../../components/card/fact";
import { Icon } from "../../../components/icon/icon";
import { Row } from "../../../components/list/row";
import { ownWords } from "../../../components/ownSession/ownSessionRow";
import { standingWords } from "../../../components/rating/ratingWords";
import { sessionTitle } from "../../../components/rating/sessionTitle";
import { Text } from "../../../components/text/text";
import { useFormats } from "../../../locales/useFormats";
import { sessionTypeWord } from "../../../locales/wordFor";
import { useRecords } from "../../../state/athlete/useRecords";
import { useSignedIn } from "../../../state/account/useSignedIn";
import { useIsBeingEdited } from "../../checkIn/useDraft";
import { useHistoryStyles } from "../historyPageStyles";
import { whyNoEntry } from "./emptyDay";

interface HistoryDayProps {
  date: CalendarDate;
  outcome: DayOutcome | null;
}

/** A day's total, which opens to its answers and ratings, and the athlete's own sessions. */
export const HistoryDay = ({ date, outcome }: HistoryDayProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const styles = useHistoryStyles();
  const painText = usePainText();
  const records = useRecords();
  const { pending } = useAtomValue(useSignedIn().sync.outboxAtom);
  const [isOpen, setIsOpen] = useState(false);

  const entry = records.entries.find((other) => other.date === date);
  const isBeingEdited = useIsBeingEdited(entry);
  const loads = records.loads.filter((load) => load.date === date && load.status !== "pending");
  const ownSessions = records.ownSessions.filter((session) => session.date === date);
  const notes = [
    !entry && whyNoEntry(t, outcome),
    entry?.isImported && t("common.imported"),
    entry && painText(entry),
    entry?.ill && t("checkIn.ill"),
    entry?.wantsToTalk && t("checkIn.wantsToTalk"),
    entry?.seen && !isBeingEdited && t("result.seen"),
    pending.some((write) => write.date === date) && t("history.waiting"),
  ].filter(Boolean);

  const canOpen = entry !== undefined || loads.length > 0;
  const head = (
    <>
      <View style={styles.dayHead}>
        <Text kind="strong" style={styles.dayName}>
          {formats.day(date)}
        </Text>
        {entry && (
          <Text kind="large" maxFontSizeMultiplier={1.5}>
            {entry.total}
          </Text>
        )}
        {canOpen && <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} />}
      </View>
      {notes.length > 0 && <Text kind="quiet">{notes.join(" · ")}</Text>}
    </>
  );

  return (
    <Card style={styles.day}>
      {canOpen ? (
        <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.dayRow}>
          {head}
        </Touchable>
      ) : (
        <View accessible style={styles.dayRow}>
          {head}
        </View>
      )}
      {entry?.reply && (
        <View style={styles.reply}>
          <Text kind="value">{replyTitle(t, entry.reply)}</Text>
          <Text selectable>{entry.reply.text}</Text>
        </View>
      )}
      {entry?.talked && (
        <View style={styles.reply}>
          <Text kind="value">{talkTitle(t, entry.talked.byName)}</Text>
          <Text>{formats.moment(entry.talked.at)}</Text>
        </View>
      )}
      {isOpen && (
        <View style={styles.details}>
          {entry && <EntryAnswers entry={entry} />}
          {loads.map((load) => (
            <Fact key={load.id} label={sessionTitle(t, load)} value={standingWords(t, load)} />
          ))}
        </View>
      )}
      {ownSessions.map((session) => (
        <Row
          key={session.id}
          title={t("ownSessions.ownOfType", { type: sessionTypeWord(t, session.type) })}
          detail={ownWords(t, session)}
          onPress={() => navigation.navigate("OwnSession", { id: session.id })}
        />
      ))}
    </Card>
  );
};
