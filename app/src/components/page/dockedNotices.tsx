import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { usePageStyles } from "./pageStyles";

const SHARE_OF_SCREEN = 0.4;

interface DockedNoticesProps {
  children: ReactNode;
}

/** A footer of banners that can arrive at any moment. Many or large ones scroll, so the page keeps its room. */
export const DockedNotices = ({ children }: DockedNoticesProps) => {
  const styles = usePageStyles();
  const maxHeight = useWindowDimensions().height * SHARE_OF_SCREEN;
  return (
    <ScrollView
      style={{ maxHeight }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.notices}
    >
      {children}
    </ScrollView>
  );
};
