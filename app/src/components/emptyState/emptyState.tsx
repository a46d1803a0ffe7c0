import type { ReactNode } from "react";
import { View } from "react-native";
import { Heading, Text } from "../text/text";
import { useEmptyStateStyles } from "./emptyStateStyles";

interface EmptyStateProps {
  title: string;
  /** What to do next. */
  detail?: string;
  children?: ReactNode;
}

export const EmptyState = ({ title, detail, children }: EmptyStateProps) => {
  const styles = useEmptyStateStyles();
  return (
    <View style={styles.centre}>
      <Heading kind="title" style={styles.words}>
        {title}
      </Heading>
      {detail && (
        <Text kind="quiet" style={styles.words}>
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
};
