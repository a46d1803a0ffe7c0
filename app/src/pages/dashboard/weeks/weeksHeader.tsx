import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "../../../components/button/touchable";
import { Icon } from "../../../components/icon/icon";
import { Text } from "../../../components/text/text";
import { BY_NAME, MEASURES, startsMeasure, type Column, type WeeksSort } from "./columns";
import type { WeeksLayout } from "./useWeeksLayout";
import { useWeeksStyles } from "./weeksStyles";

export interface WeeksHeaderProps {
  columns: Column[];
  layout: WeeksLayout;
  sort: WeeksSort;
  onSort: (sort: WeeksSort) => void;
}

export const WeeksHeader = ({ columns, layout, sort, onSort }: WeeksHeaderProps) => {
  const { t } = useTranslation();
  const styles = useWeeksStyles();
  const { isOneLine, hasAllMeasures } = layout;
  const direction = sort.isDescending ? "descending" : "ascending";

  const drawSorter = (column: Pick<Column, "key" | "title"> & Partial<Column>) => {
    const { key, title, note, measure, isWorstHighest = false } = column;
    const isSorted = key === sort.key;
    const spoken = [measure && t(`weeks.measures.${measure}`), title, note].filter(Boolean);
    return (
      <Touchable
        aria-label={spoken.join(" ")}
        // A phone's screen reader knows no aria-sort.
        accessibilityHint={isSorted ? t(`dashboard.sorted.${direction}`) : undefined}
        onPress={() =>
          onSort({ key, isDescending: isSorted ? !sort.isDescending : isWorstHighest })
        }
        style={[styles.sorter, layout.target, !measure && styles.nameSorter]}
      >
        <Text kind="caption" style={[styles.title, isSorted && styles.sorted]}>
          {note ? `${title}\n${note}` : title}
        </Text>
        {isSorted && <Icon name={sort.isDescending ? "chevron-down" : "chevron-up"} size={10} />}
      </Touchable>
    );
  };
  const header = (key: string) =>
    ({ role: "columnheader", ...(key === sort.key && { "aria-sort": direction }) }) as const;

  return (
    <View role="row" {...{ "aria-rowindex": 1 }} style={[styles.row, styles.header]}>
      {hasAllMeasures && (
        <View aria-hidden style={styles.oneLine}>
          <View style={styles.whoBeside} />
          {MEASURES.map((measure) => (
            <View
              key={measure}
              style={{ flex: columns.filter((column) => column.measure === measure).length }}
            >
              <Text kind="quiet" style={styles.heading}>
                {t(`weeks.headings.${measure}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
      <View style={isOneLine && styles.oneLine}>
        {isOneLine && (
          <View {...header(BY_NAME)} style={[styles.who, styles.whoBeside]}>
            {drawSorter({ key: BY_NAME, title: t("dashboard.columns.name") })}
          </View>
        )}
        {!isOneLine && (
          <View {...header(BY_NAME)}>
            <Text style={styles.unseen}>{t("dashboard.columns.name")}</Text>
          </View>
        )}
        <View style={[styles.cells, isOneLine && styles.cellsBeside]}>
          {columns.map((column, index) => (
            <View
              key={column.key}
              {...header(column.key)}
              style={[
                styles.cell,
                layout.cell,
                isOneLine && startsMeasure(columns, index) && styles.startsMeasure,
              ]}
            >
              {drawSorter(column)}
            </View>
          ))}
        </View>
      </View>
    </View>
  );
};
