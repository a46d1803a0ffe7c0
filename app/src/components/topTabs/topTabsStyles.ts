import { themedStyles } from "../../themes/useTheme";

export const useTopTabsStyles = themedStyles((theme) => ({
  strip: { flexDirection: "row", flexWrap: "wrap" },
  tab: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 8,
    borderBottomWidth: 3,
    borderColor: theme.raised,
  },
  activeTab: { borderColor: theme.accent },
  label: { textAlign: "center" },
}));
