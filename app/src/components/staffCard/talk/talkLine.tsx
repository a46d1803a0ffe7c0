import type { FlagChip } from "@athlete-monitor/domain/api/flags";
import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { isRequestToTalk } from "@athlete-monitor/domain/flags/kinds";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FlagLines } from "../flagLines/flagLines";
import { TapButton, type TapProps } from "../mark/tapButton";
import type { CardTap } from "../mark/useCardTap";
import { TalkedWords } from "./talkedWords";
import { useTalkStyles } from "./talkStyles";

const isOpenRequest = ({ kind, status }: FlagChip) =>
  isRequestToTalk(kind) && status !== "resolved";

export const awaitsTalk = ({ flags }: AthleteCard): boolean => flags.some(isOpenRequest);

/** The flags that the line of a request to talk leaves to the card's other lines. */
export const besideTalk = ({ flags }: AthleteCard): FlagChip[] =>
  flags.filter((flag) => !isOpenRequest(flag));

const TALK: CardTap = {
  isDue: awaitsTalk,
  // A request that came after the talk asks for another.
  doneAt: (card) => (awaitsTalk(card) ? undefined : card.talked?.at),
  send: (client, { athleteId: id, version }) =>
    client.call("markTalked", { params: { id }, body: { version } }),
  undo: (client, { athleteId: id }, talkedAt) =>
    client.call("undoTalked", { params: { id }, body: { talkedAt } }),
};

interface TalkLineProps extends TapProps {
  today: CalendarDate;
  /** For a table, under a mouse or a thumb. */
  isInRow?: boolean;
  isReadOnly?: boolean;
}

const Line = ({ today, isInRow, isReadOnly, ...button }: TalkLineProps) => {
  const { flags, talked } = button.card;
  const { t } = useTranslation();
  const styles = useTalkStyles();
  const requests = flags.filter(isOpenRequest);
  const words = (
    <View style={isInRow ? styles.beforeInRow : styles.before}>
      {requests.length > 0 ? (
        <FlagLines flags={requests} today={today} isDense={isInRow} hasButton={!isInRow} />
      ) : (
        talked && <TalkedWords talked={talked} today={today} isInRow={isInRow} />
      )}
    </View>
  );
  if (isReadOnly) return words;
  return (
    <TapButton
      {...button}
      isSmall
      tap={TALK}
      label={t("talk.action")}
      undoLabel={t("talk.undo")}
      style={[styles.line, !isInRow && requests.some(({ isNew }) => isNew) && styles.newLine]}
    >
      {words}
    </TapButton>
  );
};

/** An open request to talk with "We talked", and then who did and when, with Undo. */
export const TalkLine = (props: TalkLineProps) =>
  awaitsTalk(props.card) || props.card.talked ? <Line {...props} /> : null;
