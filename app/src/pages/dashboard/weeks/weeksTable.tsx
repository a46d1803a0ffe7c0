import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { PageList } from "../../../components/list/pageList";
import { useRowLayout } from "../order/useRowLayout";
import type { Line } from "./columns";
import { WeeksHeader, type WeeksHeaderProps } from "./weeksHeader";
import { WeeksRow } from "./weeksRow";
import { useWeeksStyles } from "./weeksStyles";

const STICKY_HEADER = [0];

export const WeeksTable = ({ lines, ...header }: WeeksHeaderProps & { lines: Line[] }) => {
  const { columns, layout } = header;
  const { t } = useTranslation();
  const styles = useWeeksStyles();
  const navigation = useNavigation();
  const screenful = Math.ceil(useWindowDimensions().height / layout.rowHeight);
  const { onMeasure, getItemLayout } = useRowLayout(lines, { estimate: layout.rowHeight });
  const open = useCallback(
    (athleteId: string) => navigation.navigate("Athlete", { athleteId }),
    [navigation],
  );
  return (
    <PageList
      role="table"
      aria-label={t("dashboard.views.weeks")}
      // Only the rows near the screen are drawn, so a screen reader is told which they are.
      {...{ "aria-rowcount": lines.length + 1 }}
      style={[styles.table, layout.isOneLine && styles.inset]}
      contentContainerStyle={styles.rows}
      data={lines}
      keyExtractor={({ athleteId }) => athleteId ?? "group"}
      initialNumToRender={screenful}
      getItemLayout={getItemLayout}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      stickyHeaderIndices={STICKY_HEADER}
      ListHeaderComponent={<WeeksHeader {...header} />}
      renderItem={({ item, index }) => (
        <WeeksRow
          line={item}
          index={index}
          columns={columns}
          layout={layout}
          onOpen={open}
          onMeasure={onMeasure}
        />
      )}
    />
  );
};
