import { addDays } from "@athlete-monitor/domain/calendar";
import { lowsOf } from "@athlete-monitor/domain/flags/lows";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View, useWindowDimensions } from "react-native";
import { Touchable } from "../../../../components/button/touchable";
import { CardFooter } from "../../../../components/staffCard/actions/cardButtons";
import { StaffLines } from "../../../../components/staffCard/actions/staffLines";
import { FlagLines } from "../../../../components/staffCard/flagLines/flagLines";
import { MarkCard } from "../../../../components/staffCard/mark/markCard";
import { Ratio, ratioOf } from "../../../../components/staffCard/risk/ratio";
import { TalkLine, besideTalk } from "../../../../components/staffCard/talk/talkLine";
import { CheckInFacts } from "../../../../components/staffCard/trend/checkInFacts";
import { WeekLine } from "../../../../components/staffCard/trend/weekLine";
import { Text } from "../../../../components/text/text";
import { useFormats } from "../../../../locales/useFormats";
import { useHasLargeText } from "../../../../themes/useTheme";
import { ANSWERS } from "../../order/sort";
import { usePinnedHeight } from "../../order/usePinnedHeight";
import { CommentSign } from "../commentSign";
import { AnswerFigure, DayTotal } from "../figures";
import type { AthleteProps } from "../listProps";
import { useCardListStyles } from "./cardListStyles";

const WEEK_HEIGHT = 24;
/** From this width, "poor" has room beside each answer. */
const ROOMY_FROM = 360;

interface AthleteTileProps extends AthleteProps {
  /** Set where cards stand side by side. */
  width: number | undefined;
}

export const AthleteTile = memo((props: AthleteTileProps) => {
  const { card, date, today, width, onOpen, onStart } = props;
  const { athleteId, displayName, entry, flags } = card;
  const { t } = useTranslation();
  const styles = useCardListStyles();
  const formats = useFormats();
  const hasLargeText = useHasLargeText();
  const { onLayout, pin, pinnedStyle } = usePinnedHeight(props);
  const lows = lowsOf(card);
  const hasLines = flags.length > 0 || card.mark !== null || card.talked !== null;
  const isNarrow = useWindowDimensions().width < ROOMY_FROM;
  const isToday = date === today;
  const loadLabel = isToday
    ? t("dashboard.yesterdayLoad")
    : t("dashboard.loadOn", { day: formats.dayAndMonth(addDays(date, -1)) });

  return (
    <View
      role="group"
      aria-label={displayName}
      onLayout={onLayout}
      style={[styles.card, { width, maxWidth: width }, pinnedStyle]}
    >
      <Touchable onPress={() => onOpen(athleteId)} style={styles.opener}>
        <View>
          <View style={[styles.heading, hasLargeText && styles.wrapped]}>
            <Text kind="title" style={[styles.title, hasLargeText ? styles.ownLine : styles.name]}>
              {displayName}
            </Text>
            <CommentSign card={card} />
            <WeekLine week={card.week} usual={card.usual} date={date} height={WEEK_HEIGHT} />
            <Text kind="quiet" style={styles.total}>
              {!isToday && `${formats.dayAndMonth(date)}: `}
              <DayTotal card={card} lows={lows} />
            </Text>
          </View>
          <CheckInFacts card={card} />
        </View>
        {entry && (
          <View style={styles.answers}>
            {ANSWERS.map((answer) => (
              <View key={answer} style={hasLargeText ? styles.largeAnswer : styles.answer}>
                <Text kind="caption">{t(`flags.answers.${answer}`)}</Text>
                <AnswerFigure entry={entry} answer={answer} lows={lows} isStacked={isNarrow} />
              </View>
            ))}
          </View>
        )}
        <View style={styles.line}>
          <Ratio {...ratioOf(card, date)} kind="caption" />
          <Text kind="caption" style={styles.shrinking}>
            {`${loadLabel} `}
            <Text kind="caption" style={styles.load}>
              {formats.number(card.yesterdayLoad)}
            </Text>
          </Text>
        </View>
      </Touchable>
      <View style={[styles.flags, hasLines ? styles.padded : styles.plain]}>
        <View style={styles.lines}>
          <TalkLine card={card} today={today} onAct={pin} />
          <FlagLines flags={besideTalk(card)} today={today} beside={entry} />
          <StaffLines card={card} date={date} />
        </View>
        <CardFooter card={card} onStart={onStart}>
          <MarkCard card={card} onAct={pin} />
        </CardFooter>
      </View>
    </View>
  );
});
