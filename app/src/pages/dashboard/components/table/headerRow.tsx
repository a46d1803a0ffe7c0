import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "../../../../components/button/touchable";
import { Icon } from "../../../../components/icon/icon";
import { Text } from "../../../../components/text/text";
import { ANSWERS, afterPressing, type Column, type Sort } from "../../order/sort";
import { columnName } from "./columnName";
import { RowParts } from "./rowParts";
import { useTableStyles } from "./tableStyles";
import type { AnyColumn, TableLayout } from "./useTableLayout";

const TOTAL_COLUMNS = ["name", "total", "fromUsual"] as const;
const DAY_COLUMNS = ["week", "time"] as const;
const FIGURE_COLUMNS = [...ANSWERS, "yesterdayLoad", "acwr"] as const;
const BUTTON_COLUMNS = ["actions", "mark"] as const;

interface HeaderRowProps {
  layout: TableLayout;
  sort: Sort;
  onSort: (sort: Sort) => void;
}

export const HeaderRow = memo(({ layout, sort, onSort }: HeaderRowProps) => {
  const { t } = useTranslation();
  const styles = useTableStyles();
  const direction = sort.isDescending ? "descending" : "ascending";

  const drawHeader = (column: Column) => {
    const isSorted = column === sort.column;
    return (
      <View
        key={column}
        role="columnheader"
        {...(isSorted && { "aria-sort": direction })}
        style={layout.cell(column)}
      >
        <Touchable
          // A phone's screen reader knows no aria-sort.
          accessibilityHint={isSorted ? t(`dashboard.sorted.${direction}`) : undefined}
          onPress={() => onSort(afterPressing(column, sort))}
          style={[styles.pressed, layout.target, column === "flags" && styles.inset]}
        >
          <Text kind="caption" style={[styles.columnName, isSorted && styles.sorted]}>
            {columnName(t, column)}
          </Text>
          {isSorted && <Icon name={sort.isDescending ? "caret-down" : "caret-up"} size={10} />}
        </Touchable>
      </View>
    );
  };

  const drawUnsorted = (column: AnyColumn) => (
    <View key={column} role="columnheader" style={layout.cell(column)}>
      <Text kind="caption" style={styles.columnName}>
        {columnName(t, column)}
      </Text>
    </View>
  );

  return (
    <View role="row" {...{ "aria-rowindex": 1 }} style={[styles.row, styles.header]}>
      <RowParts
        layout={layout}
        figures={
          <>
            {TOTAL_COLUMNS.map(drawHeader)}
            {DAY_COLUMNS.map(drawUnsorted)}
            {FIGURE_COLUMNS.map(drawHeader)}
          </>
        }
        flags={drawHeader("flags")}
        buttons={BUTTON_COLUMNS.map(drawUnsorted)}
      />
    </View>
  );
});
