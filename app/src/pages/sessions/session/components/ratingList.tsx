import type { ReactNode } from "react";
import { View } from "react-native";
import { PageList } from "../../../../components/list/pageList";
import type { ShownLoad } from "../../../../sync/staff/shownSessions";
import { LoadRows } from "../../components/loadRows";
import { useSessionsStyles } from "../../sessionsPageStyles";

/** A usual squad is drawn at once, so that the buttons under it do not move. */
const ROWS_AT_FIRST = 40;

interface RatingListProps {
  loads: ShownLoad[];
  onPress: ((load: ShownLoad) => void) | undefined;
  above: ReactNode;
  below: ReactNode;
}

/** A session's ratings as one card. Of a whole academy's, only those near the screen are drawn. */
export const RatingList = ({ loads, onPress, above, below }: RatingListProps) => {
  const styles = useSessionsStyles();
  return (
    <PageList
      data={loads}
      keyExtractor={({ id }) => id}
      initialNumToRender={ROWS_AT_FIRST}
      contentContainerStyle={styles.joined}
      ListHeaderComponent={<View style={styles.beside}>{above}</View>}
      ListFooterComponent={<View style={styles.beside}>{below}</View>}
      renderItem={({ item, index }) => (
        <View style={[index === 0 && styles.first, index === loads.length - 1 && styles.last]}>
          <LoadRows loads={[item]} onPress={onPress} />
        </View>
      )}
    />
  );
};
