import type { ReactNode } from "react";
import { View } from "react-native";
import { Heading, Text } from "../text/text";
import { useListStyles } from "./listStyles";

interface SectionProps {
  title: string;
  footnote?: string;
  role?: "radiogroup" | "group";
  children: ReactNode;
}

/** A teal heading over rows that are joined into one card. */
export const Section = ({ title, footnote, role, children }: SectionProps) => {
  const styles = useListStyles();
  return (
    <View style={styles.section}>
      <Heading>{title}</Heading>
      <View role={role} aria-label={role && title} style={styles.group}>
        {children}
      </View>
      {footnote && <Text kind="quiet">{footnote}</Text>}
    </View>
  );
};
