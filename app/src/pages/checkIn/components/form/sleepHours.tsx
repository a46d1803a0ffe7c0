import { answersSchema } from "@athlete-monitor/domain/api/wellness";
import { SLEEP_HOURS } from "@athlete-monitor/domain/sleepHours";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Card } from "../../../../components/card/card";
import { Stepper } from "../../../../components/stepper/stepper";

import { readSleepHours, shownSleepHours } from "../../../../state/draft";
import type { Draft } from "../../../../storage/formats/draft";
import { useRecords } from "../../../../state/useRecords";
import { useDraft, useDraftEditor } from "../../useDraft";
import { useFormStyles } from "./formStyles";

// The keypad has to offer a colon for "7:30". Android's decimal one has none, so there it is 7.5.
const KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "decimal-pad";

const hoursOf = (draft: Draft) => draft.sleepHours;

interface SleepHoursProps {
  showsError: boolean;
}

export const SleepHours = ({ showsError }: SleepHoursProps) => {
  const { t } = useTranslation();

  const styles = useFormStyles();
  const { lastSleepHours } = useRecords();
  const hours = shownSleepHours(useDraft(hoursOf), lastSleepHours);
  const { change } = useDraftEditor();
  const onChange = (sleepHours: number | string) => change({ sleepHours });
  const value = readSleepHours(hours);
  const hasError = showsError && !answersSchema.shape.sleepHours.safeParse(value).success;
  return (
    <Card style={styles.sleepCard}>
      <Stepper
        label={t("checkIn.sleepHours")}
        text={
          typeof hours === "string" ? hours : String(hours).replace(".", t("common.decimalMark"))
        }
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
