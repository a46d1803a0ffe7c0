import { View } from "react-native";
import { Touchable } from "../button/touchable";
import { Text } from "../text/text";
import { useTopTabsStyles } from "./topTabsStyles";

interface TopTabsProps<Value> {
  tabs: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export const TopTabs = <Value extends string>({ tabs, value, onChange }: TopTabsProps<Value>) => {
  const styles = useTopTabsStyles();
  return (
    <View role="tablist" style={styles.strip}>
      {tabs.map((tab) => (
        <Touchable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          style={[styles.tab, tab.value === value && styles.activeTab]}
        >
          <Text kind={tab.value === value ? "heading" : "strong"} style={styles.label}>
            {tab.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};
