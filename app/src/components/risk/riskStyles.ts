import { themedStyles } from "../../themes/useTheme";

export type Tone = "neutral" | "green" | "amber" | "red";

export const useRiskStyles = themedStyles((theme) => ({
  neutral: { color: theme.quiet },
  green: { color: theme.riskGreen },
  amber: { color: theme.riskAmber },
  red: { color: theme.riskRed },
  word: { fontWeight: "700" },
}));
