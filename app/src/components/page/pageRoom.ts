import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets, type EdgeInsets } from "react-native-safe-area-context";
import { SIZES } from "../../themes/theme";
import { useIsWide } from "../../themes/useTheme";

/** Where this screen has the tabs. One that was opened over them has none. */
const useTabsEdge = () => {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const edge = useIsWide() ? "left" : "bottom";
  return isInTab ? edge : undefined;
};

/** What a page must keep clear of. The tabs do that for the edge at which they stand. */
export const usePageInsets = (): EdgeInsets => {
  const insets = useSafeAreaInsets();
  const edge = useTabsEdge();
  return edge ? { ...insets, [edge]: 0 } : insets;
};

/** The width that the tabs and a phone's notch leave to this screen, margins included. */
export const usePageWidth = (): number => {
  const { left, right } = useSafeAreaInsets();
  const tabs = useTabsEdge() === "left" ? SIZES.sideTabs : 0;
  return useWindowDimensions().width - left - right - tabs;
};
