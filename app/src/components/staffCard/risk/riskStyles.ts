import { themedStyles } from "../../../themes/useTheme";

export type Tone = "neutral" | "green" | "amber" | "red";

export const useRiskStyles = themedStyles((theme) => ({
  neutral: { color: theme.quiet },
  green: { color: theme.riskGreen },
  amber: { color: theme.riskAmber },
  red: { color: theme.riskRed },
  ratio: { flexShrink: 1 },
  figure: { color: theme.highlight, fontWeight: "700" },
  word: { fontWeight: "700" },
}));
