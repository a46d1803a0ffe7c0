import { SLEEP_HOURS, parseSleepHours } from "@athlete-monitor/domain/sleepHours";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Card } from "../../../../components/card/card";
import { Stepper } from "../../../../components/stepper/stepper";
import { useFormats } from "../../../../helpers/useFormats";
import { useFormStyles } from "./formStyles";

// The keypad has to offer a colon for "7:30". Android's decimal one has none, so there it is 7.5.
const KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "decimal-pad";

interface SleepHoursProps {
  hours: number | string;
  hasError: boolean;
  onChange: (hours: number | string) => void;
}

export const SleepHours = ({ hours, hasError, onChange }: SleepHoursProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useFormStyles();
  const value = typeof hours === "string" ? parseSleepHours(hours) : hours;
  return (
    <Card style={styles.sleepCard}>
      <Stepper
        label={t("checkIn.sleepHours")}
        text={typeof hours === "string" ? hours : formats.number(hours)}
        value={value}
        range={SLEEP_HOURS}
        keyboardType={KEYBOARD}
        error={hasError ? t("checkIn.sleepHoursError") : undefined}
        onType={onChange}
        onStep={onChange}
        // Shows how "7h30" was understood.
        onBlur={() => typeof hours === "string" && value !== null && onChange(value)}
      />
    </Card>
  );
};
