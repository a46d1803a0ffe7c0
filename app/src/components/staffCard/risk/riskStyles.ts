import { themedStyles } from "../../../themes/useTheme";

export type Tone = "neutral" | "amber" | "red";

export const useRiskStyles = themedStyles((theme) => ({
  neutral: { color: theme.quiet },
  amber: { color: theme.riskAmber },
  red: { color: theme.riskRed },
  ratio: { flexShrink: 1 },
  figure: { color: theme.highlight, fontWeight: "700" },
  word: { fontWeight: "700" },
}));
