import { Text } from "../../text/text";
import { useRiskStyles, type Tone } from "./riskStyles";

interface RiskWordProps {
  tone: Tone;
  kind?: "caption" | "quiet" | "strong" | "title" | "large";
  children: string;
}

/** The only place where amber and red are drawn, so a colour never comes without its word. */
export const RiskWord = ({ tone, kind = "quiet", children }: RiskWordProps) => {
  const styles = useRiskStyles();
  return (
    <Text kind={kind} style={[styles.word, styles[tone]]}>
      {children}
    </Text>
  );
};
