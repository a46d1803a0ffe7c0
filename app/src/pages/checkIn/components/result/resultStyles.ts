import { themedStyles } from "../../../../themes/useTheme";

export const useResultStyles = themedStyles(() => ({
  scoreCard: { paddingVertical: 12, gap: 0 },
  scoreHead: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 10,
  },
  edit: { minHeight: 44 },
  status: { marginTop: 4, gap: 2 },
  statusLine: { flexDirection: "row", alignItems: "center", gap: 6 },
  statusText: { flexShrink: 1 },
  answers: { paddingVertical: 12, gap: 6 },
  section: { paddingTop: 0, paddingBottom: 12, gap: 0 },
  sectionHead: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    marginRight: -8,
  },
  trends: { marginTop: 8 },
  contact: { gap: 6 },
  editWindow: { marginTop: 4 },
}));
