import { isOneOf, type Open } from "@athlete-monitor/domain/api/fields";
import { RISK_BANDS, displayRatio, type RiskBand } from "@athlete-monitor/domain/load";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../../locales/useFormats";
import { wordFor } from "../../../locales/wordFor";
import { Text } from "../../text/text";
import { useRiskStyles, type Tone } from "./riskStyles";
import { RiskWord } from "./riskWord";

const TONES: Record<RiskBand, Tone> = {
  insufficient: "neutral",
  low: "neutral",
  optimal: "green",
  caution: "amber",
  high: "red",
};

interface RatioProps {
  acwr: number | null;
  riskBand: Open<RiskBand>;
  unrated: number;
  /** For a table, whose column has the name. */
  isDense?: boolean;
}

/** "ACWR 1.60 high, 2 unrated" */
export const Ratio = ({ acwr, riskBand, unrated, isDense }: RatioProps) => {
  const { t } = useTranslation();
  const styles = useRiskStyles();
  const formats = useFormats();
  const figure = acwr === null ? "" : `${formats.number(displayRatio(acwr), 2)} `;
  const tone = isOneOf(RISK_BANDS, riskBand) ? TONES[riskBand] : "neutral";
  const word = wordFor(RISK_BANDS, riskBand, (known) => t(`workload.bands.${known}`));
  const kind = isDense ? "caption" : "quiet";
  return (
    <Text kind={kind} style={styles.ratio}>
      {!isDense && `${t("workload.ratio")} `}
      <RiskWord kind={kind} tone={tone}>
        {figure + word}
      </RiskWord>
      {unrated > 0 && `, ${t("workload.unrated", { count: unrated })}`}
    </Text>
  );
};
