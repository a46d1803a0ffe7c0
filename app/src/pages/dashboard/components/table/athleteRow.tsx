import { lowsOf } from "@athlete-monitor/domain/flags/lows";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { Touchable } from "../../../../components/button/touchable";
import { CardButtons } from "../../../../components/staffCard/actions/cardButtons";
import { StaffLines } from "../../../../components/staffCard/actions/staffLines";
import { FlagLines } from "../../../../components/staffCard/flagLines/flagLines";
import { MarkCard } from "../../../../components/staffCard/mark/markCard";
import { Ratio, ratioOf } from "../../../../components/staffCard/risk/ratio";
import { TalkLine, besideTalk } from "../../../../components/staffCard/talk/talkLine";
import { remarksOn, useCheckInTime } from "../../../../components/staffCard/trend/checkInFacts";
import { fromUsual, signed } from "../../../../components/staffCard/trend/fromUsual";
import { WeekLine } from "../../../../components/staffCard/trend/weekLine";
import { Text } from "../../../../components/text/text";
import { useFormats } from "../../../../locales/useFormats";
import { ANSWERS } from "../../order/sort";
import { usePinnedHeight } from "../../order/usePinnedHeight";
import { CommentSign } from "../commentSign";
import { AnswerFigure, DayTotal } from "../figures";
import type { AthleteProps } from "../listProps";
import { columnName } from "./columnName";
import { RowParts } from "./rowParts";
import { useTableStyles } from "./tableStyles";
import type { AnyColumn, TableLayout } from "./useTableLayout";

const WEEK_HEIGHT = 20;

interface AthleteRowProps extends AthleteProps {
  layout: TableLayout;
  canMark: boolean;
}

/** The cells of one row. The row itself knows its index, and so is redrawn whenever it moves. */
export const AthleteRow = memo((props: AthleteRowProps) => {
  const { card, date, today, layout, canMark, onOpen, onStart } = props;
  const { athleteId, displayName, entry } = card;
  const { t } = useTranslation();
  const styles = useTableStyles();
  const formats = useFormats();
  const { onLayout, pin, pinnedStyle } = usePinnedHeight(props);
  const lows = lowsOf(card);
  const points = fromUsual(card);
  const time = useCheckInTime(card);
  const remarks = remarksOn(t, card);

  // A phone's screen reader knows no tables, so there each figure says its column.
  const drawFigure = (column: AnyColumn, figure: ReactNode) => (
    <View
      key={column}
      role="cell"
      {...(Platform.OS !== "web" && { accessible: true, accessibilityHint: columnName(t, column) })}
      style={layout.cell(column)}
    >
      {figure}
    </View>
  );

  const figures = (
    <>
      <View role="rowheader" style={layout.cell("name")}>
        <Touchable onPress={() => onOpen(athleteId)} style={[styles.pressed, layout.target]}>
          <Text kind="quiet" style={styles.name}>
            {displayName}
          </Text>
          <CommentSign card={card} />
        </Touchable>
      </View>
      {drawFigure(
        "total",
        <Text kind="quiet">
          <DayTotal card={card} lows={lows} isDense />
        </Text>,
      )}
      {drawFigure("fromUsual", points !== null && <Text kind="quiet">{signed(points)}</Text>)}
      {drawFigure(
        "week",
        <WeekLine week={card.week} usual={card.usual} date={date} height={WEEK_HEIGHT} />,
      )}
      {drawFigure("time", time && <Text kind="caption">{time}</Text>)}
      {ANSWERS.map((answer) =>
        drawFigure(
          answer,
          entry && <AnswerFigure entry={entry} answer={answer} lows={lows} isDense />,
        ),
      )}
      {drawFigure("yesterdayLoad", <Text kind="quiet">{formats.number(card.yesterdayLoad)}</Text>)}
      {drawFigure("acwr", <Ratio {...ratioOf(card, date)} kind="caption" isDense />)}
    </>
  );

  const flags = (
    <View role="cell" style={[layout.cell("flags"), styles.flags]}>
      <TalkLine
        card={card}
        today={today}
        isInRow
        isDense={layout.isDense}
        isReadOnly={!canMark}
        onAct={pin}
      />
      <FlagLines flags={besideTalk(card)} today={today} beside={entry} isDense>
        <StaffLines card={card} date={date} isDense />
        {remarks !== "" && (
          <Text kind="caption" style={styles.inset}>
            {remarks}
          </Text>
        )}
      </FlagLines>
    </View>
  );

  const buttons = (
    <>
      <View role="cell" style={layout.cell("actions")}>
        {canMark && <CardButtons card={card} onStart={onStart} asIcons isDense={layout.isDense} />}
      </View>
      <View role="cell" style={layout.cell("mark")}>
        {canMark && <MarkCard card={card} isDense={layout.isDense} onAct={pin} />}
      </View>
    </>
  );

  const padding = layout.isDense && layout.shape === "oneLine" ? styles.dense : styles.roomy;
  return (
    <View onLayout={onLayout} style={[styles.row, padding, pinnedStyle]}>
      <RowParts layout={layout} figures={figures} flags={flags} buttons={buttons} />
    </View>
  );
});
