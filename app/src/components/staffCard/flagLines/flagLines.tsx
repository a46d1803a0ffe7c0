import type { Entry } from "@athlete-monitor/domain/api/wellness";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { linesOf } from "@athlete-monitor/domain/flags/cards";
import {
  FLAG_KINDS,
  isMissedCheckIn,
  isRequestToTalk,
  ruleOf,
} from "@athlete-monitor/domain/flags/kinds";
import { worseDaysOnCard, type WorseDay } from "@athlete-monitor/domain/flags/worseDays";
import { weekOn } from "@athlete-monitor/domain/teamWeek";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormats } from "../../../locales/useFormats";
import { wordFor } from "../../../locales/wordFor";
import { useTeam } from "../../../state/account/useSignedIn";
import { useHasLargeText } from "../../../themes/useTheme";
import { useLanguage } from "../../answers/useLanguage";
import { RiskWord } from "../risk/riskWord";
import { toneOfKind } from "../risk/toneOfKind";
import { Text } from "../../text/text";
import { explainLine, explainWorseDay, type LineFlag } from "./explainLine";
import { useFlagLinesStyles } from "./flagLinesStyles";

const stateOf = (first: LineFlag, line: LineFlag[], today: CalendarDate) => {
  if (isMissedCheckIn(first.kind)) return null;
  if (first.status === "resolved") return "resolved";
  if (line.some(({ isNew }) => isNew)) return "new";
  // A card says once, below its lines, that it has been seen. A day's flags say it themselves.
  if (first.isNew === undefined) return first.acknowledgedAt === null ? null : "seen";
  if (isRequestToTalk(first.kind)) return "ongoing";
  return first.date < today || line.some(({ days = 1 }) => days > 1) ? "ongoing" : null;
};

/** A day's flags come in any order, and the most pressing kind names their line. */
const byKind = (a: LineFlag, b: LineFlag) =>
  FLAG_KINDS.findIndex((kind) => kind === a.kind) - FLAG_KINDS.findIndex((kind) => kind === b.kind);

interface FlagLinesProps {
  flags: readonly LineFlag[];
  /** A flag of any other day says which. */
  today: CalendarDate;
  /** The check-in whose figures stand beside the lines, and so are not said again. */
  beside?: Entry | null;
  /** For a table's row: small, and side by side where they fit. */
  isDense?: boolean;
  /** A button stands at the right, so the state follows the words, and the fill is not drawn here. */
  hasButton?: boolean;
  /** More lines, to be laid out with these. */
  children?: ReactNode;
}

/** Flags in words, each thing once. */
export const FlagLines = (props: FlagLinesProps) => {
  const { flags, today, beside, isDense, hasButton, children } = props;
  const { t } = useTranslation();
  const styles = useFlagLinesStyles();
  const formats = useFormats();
  const isStacked = useHasLargeText();
  const team = useTeam();
  const wording = { t, formats, language: useLanguage(), beside };
  const lines = linesOf(flags).map((line) => line.sort(byKind));
  const kind = isDense ? "caption" : "quiet";
  const frame = isDense ? styles.denseLine : [styles.line, isStacked && styles.stacked];

  const drawLine = (line: LineFlag[], index: number) => {
    const [first] = line;
    if (!first) return null;
    const state = stateOf(first, line, today);
    const { cutOffTime } = weekOn(team, first.date);
    const name = wordFor(FLAG_KINDS, first.kind, (known) =>
      t(`flags.kinds.${known}`, { cutOffTime }),
    );
    const reason = explainLine(wording, line, lines.slice(0, index).flat());
    const isPlain = ruleOf(first.kind)?.isQuiet && state !== "new";
    const title = (
      <>
        {isPlain ? (
          name
        ) : (
          <RiskWord kind={kind} tone={state === "resolved" ? "neutral" : toneOfKind(first.kind)}>
            {name}
          </RiskWord>
        )}
        {first.date !== today && ` · ${formats.day(first.date)}`}
      </>
    );
    const stateWord = state && (
      <Text kind="caption" style={state === "new" && styles.newWord}>
        {t(`flags.states.${state}`)}
      </Text>
    );
    const words = (
      <Text kind={kind} style={styles.words}>
        {title}
        {reason !== "" && (
          <Text kind={kind} style={state === "new" && styles.newReason}>{` · ${reason}`}</Text>
        )}
        {/* In a row, the lines that are new are the filled ones, and need no word. */}
        {(isDense ? state !== "new" : hasButton) && stateWord && <> · {stateWord}</>}
      </Text>
    );
    return (
      <View
        key={`${first.id} ${first.status}`}
        accessible
        style={[frame, hasButton ? styles.besideButton : state === "new" && styles.newLine]}
      >
        {words}
        {!isDense && !hasButton && stateWord}
      </View>
    );
  };

  const drawWorseDay = (day: WorseDay) => (
    <View key={day.date} accessible style={[frame, styles.newLine]}>
      <Text kind={kind} style={[styles.words, styles.newReason]}>
        {`${formats.day(day.date)}: ${explainWorseDay(wording, day)}`}
      </Text>
    </View>
  );

  if (lines.length === 0 && !children) return null;
  return (
    <View style={isDense ? styles.denseLines : styles.lines}>
      {lines.map(drawLine)}
      {worseDaysOnCard(flags).map(drawWorseDay)}
      {children}
    </View>
  );
};
