import type { ReactNode } from "react";
import { View } from "react-native";
import { useTableStyles } from "./tableStyles";
import type { TableLayout } from "./useTableLayout";

interface RowPartsProps {
  layout: TableLayout;
  figures: ReactNode;
  flags: ReactNode;
  buttons: ReactNode;
}

/** Places the cells of the header and of every row alike, so that their columns line up. */
export const RowParts = ({ layout: { shape }, figures, flags, buttons }: RowPartsProps) => {
  const styles = useTableStyles();
  if (shape === "twoLines") {
    return (
      <>
        <View style={styles.cells}>{figures}</View>
        <View style={styles.cells}>
          {flags}
          {buttons}
        </View>
      </>
    );
  }
  return (
    <View style={[styles.cells, styles.tall]}>
      <View style={[styles.rest, shape === "oneLine" && styles.cells]}>
        <View style={styles.cells}>{figures}</View>
        {flags}
      </View>
      {buttons}
    </View>
  );
};
