import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PageList } from "../../../../components/list/pageList";
import type { Sort } from "../../order/sort";
import { useRowLayout } from "../../order/useRowLayout";
import type { ListProps } from "../listProps";
import { AthleteRow } from "./athleteRow";
import { HeaderRow } from "./headerRow";
import { useTableStyles } from "./tableStyles";
import { useTableLayout } from "./useTableLayout";

const STICKY_HEADER = [0];
const SCREENFUL = 30;
/** A row's padding and divider. */
const ROW_EDGES = 5;

interface SquadTableProps extends ListProps {
  sort: Sort;
  onSort: (sort: Sort) => void;
  canMark: boolean;
}

export const SquadTable = (props: SquadTableProps) => {
  const { cards, pinned, top, empty, sort, onSort, onScroll, ...shared } = props;
  const { t } = useTranslation();
  const styles = useTableStyles();
  const layout = useTableLayout();
  const { onMeasure, getItemLayout } = useRowLayout(cards, {
    estimate: layout.target.minHeight + ROW_EDGES,
  });
  return (
    <View style={styles.frame}>
      {top}
      {cards.length === 0 ? (
        empty
      ) : (
        <PageList
          role="table"
          aria-label={t("dashboard.table")}
          // Only the rows near the screen are drawn, so a screen reader is told which they are.
          {...{ "aria-rowcount": cards.length + 1 }}
          style={styles.table}
          contentContainerStyle={styles.rows}
          data={cards}
          keyExtractor={(card) => card.athleteId}
          initialNumToRender={SCREENFUL}
          getItemLayout={getItemLayout}
          windowSize={3}
          onScroll={onScroll}
          stickyHeaderIndices={STICKY_HEADER}
          ListHeaderComponent={<HeaderRow layout={layout} sort={sort} onSort={onSort} />}
          renderItem={({ item, index }) => (
            <View role="row" {...{ "aria-rowindex": index + 2 }}>
              <AthleteRow
                card={item}
                layout={layout}
                isPinned={pinned.includes(item.athleteId)}
                onMeasure={onMeasure}
                {...shared}
              />
            </View>
          )}
        />
      )}
    </View>
  );
};
