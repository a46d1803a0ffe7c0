import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Platform, Pressable, View } from "react-native";
import { RiskWord } from "../../../components/staffCard/risk/riskWord";
import { Text } from "../../../components/text/text";
import { ARROWS, findingsOf, startsMeasure, type Column, type Line } from "./columns";
import type { WeeksLayout } from "./useWeeksLayout";
import { useWeeksStyles } from "./weeksStyles";

/** A longer one, such as a large group's check-ins, is drawn smaller. */
const LONGEST_FIGURE = 7;

interface WeeksRowProps {
  line: Line;
  index: number;
  columns: Column[];
  layout: WeeksLayout;
  onOpen: (athleteId: string) => void;
  onMeasure: (athleteId: string, height: number) => void;
}

export const WeeksRow = memo((props: WeeksRowProps) => {
  const { line, index, columns, layout, onOpen, onMeasure } = props;
  const { athleteId, displayName } = line;
  const { isOneLine } = layout;
  const { t } = useTranslation();
  const styles = useWeeksStyles();
  const open = athleteId === null ? undefined : () => onOpen(athleteId);
  const measures = columns.map(({ measure }) => measure);

  const drawCell = (column: Column, place: number) => {
    const { key, measure, title, note, textOf, standingOf } = column;
    const [text, standing] = [textOf(line), standingOf?.(line)];
    // A browser's screen reader finds a cell's title by itself.
    const spoken = [
      Platform.OS !== "web" && `${t(`weeks.measures.${measure}`)} ${title} ${note ?? ""}`,
      text,
      standing && t(`weeks.standings.${standing}`),
    ];
    return (
      <View
        key={key}
        role="cell"
        accessible
        aria-label={spoken.filter(Boolean).join(", ")}
        style={[
          styles.cell,
          layout.cell,
          isOneLine && startsMeasure(columns, place) && styles.startsMeasure,
        ]}
      >
        <Text
          style={[
            styles.figure,
            (!isOneLine || text.length > LONGEST_FIGURE) && styles.smallFigure,
            note !== undefined && styles.unfinished,
            standing && styles[standing],
            measure === "wellness" && standing === "above" && styles.unshaded,
          ]}
        >
          {standing ? ARROWS[standing] + text : text}
        </Text>
      </View>
    );
  };

  const name = (
    <Text numberOfLines={2} style={[styles.name, !open && styles.groupName]}>
      {displayName}
    </Text>
  );
  return (
    // A thumb or a mouse opens the athlete anywhere on the row, and a keyboard by the name.
    <Pressable
      role="row"
      {...{ "aria-rowindex": index + 2 }}
      accessible={false}
      tabIndex={-1}
      onPress={open}
      onLayout={({ nativeEvent }) => onMeasure(athleteId ?? "", nativeEvent.layout.height)}
      style={({ pressed }) => [
        styles.row,
        { minHeight: layout.rowHeight },
        isOneLine ? styles.oneLine : styles.stacked,
        open ? pressed && styles.pressed : styles.groupRow,
      ]}
    >
      <View role="rowheader" style={[styles.who, isOneLine && styles.whoBeside]}>
        {open ? (
          <Pressable role="button" onPress={open} style={styles.shrinking}>
            {name}
          </Pressable>
        ) : (
          name
        )}
        {findingsOf(t, line, measures).map(({ words, isRisk }) => (
          <RiskWord key={words} tone={isRisk ? "amber" : "neutral"} kind="caption">
            {words}
          </RiskWord>
        ))}
      </View>
      <View style={[styles.cells, isOneLine && styles.cellsBeside]}>{columns.map(drawCell)}</View>
    </Pressable>
  );
});
