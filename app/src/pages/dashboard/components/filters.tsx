import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import { isMissing } from "@athlete-monitor/domain/flags/cards";
import { RISK_BANDS, type RiskBand } from "@athlete-monitor/domain/load";
import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "../../../components/chip/chip";
import { usePageWidth } from "../../../components/page/pageRoom";
import { Select } from "../../../components/select/select";
import { useFontScale, useHasLargeText } from "../../../themes/useTheme";
import { useDashboardStyles } from "../dashboardPageStyles";

interface Filter {
  band: RiskBand | "all";
  onlyMissing: boolean;
}

export const NO_FILTER: Filter = { band: "all", onlyMissing: false };

export const passes = ({ band, onlyMissing }: Filter, card: AthleteCard): boolean =>
  (band === "all" || card.riskBand === band) && (!onlyMissing || isMissing(card));

/** From this width, the label of the risk band has room beside the bar, which saves a row. */
const RAISED_FROM = 1200;

interface FiltersProps {
  filter: Filter;
  onChange: (filter: Filter) => void;
}

export const Filters = memo(({ filter, onChange }: FiltersProps) => {
  const { t } = useTranslation();
  const styles = useDashboardStyles();
  const isStacked = useHasLargeText();
  const isRaised = usePageWidth() / useFontScale() >= RAISED_FROM;
  const options = useMemo(
    () =>
      (["all", ...[...RISK_BANDS].reverse()] as const).map((value) => ({
        value,
        label: t(`dashboard.bands.${value}`),
      })),
    [t],
  );
  return (
    <View style={[styles.filters, isStacked && styles.stacked, isRaised && styles.raised]}>
      <View style={!isStacked && styles.band}>
        <Select
          label={t("dashboard.band")}
          options={options}
          value={filter.band}
          onChange={(band) => onChange({ ...filter, band })}
        />
      </View>
      <View style={!isStacked && styles.missing}>
        <Chip
          label={t("dashboard.onlyMissing")}
          isSelected={filter.onlyMissing}
          onPress={() => onChange({ ...filter, onlyMissing: !filter.onlyMissing })}
        />
      </View>
    </View>
  );
});
