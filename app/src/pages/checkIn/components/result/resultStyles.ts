import { themedStyles } from "../../../../themes/useTheme";

export const useResultStyles = themedStyles(() => ({
  scoreCard: { alignItems: "center", gap: 0 },
  centred: { textAlign: "center", flexShrink: 1 },
  status: { marginTop: 8, gap: 2, maxWidth: "100%" },
  statusLine: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
  section: { paddingTop: 4, paddingBottom: 12, gap: 0 },
  sectionHead: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    marginRight: -8,
  },
  trends: { marginBottom: 8 },
  contact: { gap: 6 },
  editWindow: { marginTop: 10 },
}));
