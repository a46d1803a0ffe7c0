import { PageList } from "../../../../components/list/pageList";
import { usePageWidth } from "../../../../components/page/pageRoom";
import { SIZES } from "../../../../themes/theme";
import { useFontScale } from "../../../../themes/useTheme";
import { useRowLayout } from "../../order/useRowLayout";
import type { ListProps } from "../listProps";
import { AthleteTile } from "./athleteTile";
import { useCardListStyles } from "./cardListStyles";

const NARROWEST_CARD = 340;
const PLAIN_CARD_HEIGHT = 146;

const useColumns = () => {
  const room = Math.min(usePageWidth(), SIZES.wideColumn) - 2 * SIZES.pageMargin;
  const count = Math.max(1, Math.floor(room / (NARROWEST_CARD * useFontScale())));
  return { count, cardWidth: count > 1 ? (room - (count - 1) * SIZES.gap) / count : undefined };
};

export const CardList = ({ cards, pinned, top, empty, onScroll, ...shared }: ListProps) => {
  const styles = useCardListStyles();
  const columns = useColumns();
  const rows = { estimate: PLAIN_CARD_HEIGHT, gap: SIZES.gap, columns: columns.count };
  const { onMeasure, getItemLayout } = useRowLayout(cards, rows);
  return (
    <PageList
      // A list cannot change its number of columns.
      key={columns.count}
      numColumns={columns.count}
      columnWrapperStyle={columns.count > 1 ? styles.columns : undefined}
      data={cards}
      keyExtractor={(card) => card.athleteId}
      getItemLayout={getItemLayout}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll}
      ListHeaderComponent={top}
      ListEmptyComponent={empty}
      renderItem={({ item }) => (
        <AthleteTile
          card={item}
          width={columns.cardWidth}
          isPinned={pinned.includes(item.athleteId)}
          onMeasure={onMeasure}
          {...shared}
        />
      )}
    />
  );
};
