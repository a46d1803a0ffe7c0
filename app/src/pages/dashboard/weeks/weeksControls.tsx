import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSpokenOnIos } from "../../../components/banner/useSpokenOnIos";
import { IconButton } from "../../../components/button/iconButton";
import { SmallButton } from "../../../components/button/smallButton";
import { Chip } from "../../../components/chip/chip";
import { Text } from "../../../components/text/text";
import { startPrinting } from "../../../device/printing";
import { MEASURES, type Measure } from "./columns";
import type { WeeksLayout } from "./useWeeksLayout";
import { useWeeksStyles } from "./weeksStyles";

interface WeeksControlsProps {
  dates: string;
  weeksBack: number;
  measure: Measure;
  layout: WeeksLayout;
  canPrint: boolean;
  onStep: (weeksBack: number) => void;
  onMeasure: (measure: Measure) => void;
}

export const WeeksControls = (props: WeeksControlsProps) => {
  const { dates, weeksBack, measure, layout, canPrint, onStep, onMeasure } = props;
  const { t } = useTranslation();
  const styles = useWeeksStyles();
  useSpokenOnIos(weeksBack > 0 ? dates : undefined);
  const measures = !layout.hasAllMeasures && (
    <View style={styles.measures}>
      {MEASURES.map((one) => (
        <Chip
          key={one}
          label={t(`weeks.measures.${one}`)}
          isSelected={one === measure}
          staysPut
          onPress={() => onMeasure(one)}
        />
      ))}
    </View>
  );
  return (
    <View style={styles.controls}>
      <View style={styles.stepper}>
        <IconButton
          kind="ring"
          icon="chevron-back"
          label={t("weeks.earlier")}
          onPress={() => onStep(weeksBack + 1)}
        />
        <Text kind="strong" aria-live="polite" style={styles.dates}>
          {dates}
        </Text>
        <IconButton
          kind="ring"
          icon="chevron-forward"
          label={t("weeks.later")}
          disabled={weeksBack === 0}
          onPress={() => onStep(weeksBack - 1)}
        />
      </View>
      {layout.isOneLine && measures}
      {startPrinting && canPrint && (
        <View style={styles.print}>
          <SmallButton
            label={t("weeks.print")}
            icon={layout.isOneLine ? undefined : "print-outline"}
            onPress={startPrinting}
          />
        </View>
      )}
      {!layout.isOneLine && measures}
    </View>
  );
};
