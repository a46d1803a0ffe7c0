import { isOneOf, type Open } from "@athlete-monitor/domain/api/fields";
import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { RISK_BANDS, displayRatio, type RiskBand } from "@athlete-monitor/domain/load";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../../locales/useFormats";
import { wordFor } from "../../../locales/wordFor";
import { Text } from "../../text/text";
import { useRiskStyles, type Tone } from "./riskStyles";
import { RiskWord } from "./riskWord";

/** Only a warning has a colour. A green ratio beside a bad morning would read as "all is well". */
const TONES: Record<RiskBand, Tone> = {
  insufficient: "neutral",
  low: "neutral",
  optimal: "neutral",
  caution: "amber",
  high: "red",
};

interface RatioProps {
  acwr: number | null;
  riskBand: Open<RiskBand>;
  unrated: number;
  /** Today's training is not in yet, so this is the ratio of the day before. */
  isLastNights?: boolean;
  kind?: "quiet" | "caption";
  /** For a table, whose column has the name. */
  isDense?: boolean;
}

export const ratioOf = (
  { acwr, riskBand, unrated, ratioDate }: AthleteCard,
  date: CalendarDate,
) => ({
  acwr,
  riskBand,
  unrated,
  isLastNights: (ratioDate ?? date) < date,
});

/** "ACWR 1.60 high, 2 unrated" */
export const Ratio = (props: RatioProps) => {
  const { acwr, riskBand, unrated, isLastNights, isDense, kind = "quiet" } = props;
  const { t } = useTranslation();
  const styles = useRiskStyles();
  const formats = useFormats();
  const figure = acwr === null ? "" : `${formats.number(displayRatio(acwr), 2)} `;
  const tone = isOneOf(RISK_BANDS, riskBand) ? TONES[riskBand] : "neutral";
  const word = wordFor(RISK_BANDS, riskBand, (known) => t(`workload.bands.${known}`));
  return (
    <Text kind={kind} style={styles.ratio}>
      {!isDense && `${t("workload.ratio")} `}
      <RiskWord kind={kind} tone={tone}>
        {figure + word}
      </RiskWord>
      {isLastNights && ` ${t("workload.lastNight")}`}
      {unrated > 0 && `, ${t("workload.unrated", { count: unrated })}`}
    </Text>
  );
};
