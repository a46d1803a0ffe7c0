import { answersSchema } from "@athlete-monitor/domain/api/wellness";
import {
  COMMON_SLEEP_HOURS,
  SLEEP_HOURS,
  inHoursAndMinutes,
  writeSleepHours,
} from "@athlete-monitor/domain/sleepHours";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View, useWindowDimensions } from "react-native";
import { Stepper } from "../../../../components/stepper/stepper";
import { FieldError } from "../../../../components/textField/fieldError";
import { readSleepHours } from "../../../../state/athlete/draft";
import type { Draft } from "../../../../storage/formats/draft";
import { useDraft, useDraftEditor } from "../../useDraft";
import { useFormStyles } from "./formStyles";
import { Question } from "./question";
import { WholeHour } from "./wholeHour";

// The keypad has to offer a colon for "7:30". Android's decimal one has none, so there it is "7.30".
const KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "decimal-pad";
/** The first step lands between the one-tap choices, which leans neither way. */
const FIRST_STEP = (Math.min(...COMMON_SLEEP_HOURS) + Math.max(...COMMON_SLEEP_HOURS)) / 2;
const INSET_HOURS_WIDTH = 340;

const hoursOf = (draft: Draft) => draft.sleepHours;

interface SleepHoursProps {
  showsFault: boolean;
  pointedAt: number | undefined;
}

export const SleepHours = memo(({ showsFault, pointedAt }: SleepHoursProps) => {
  const { t } = useTranslation();
  const styles = useFormStyles();
  const isInset = useWindowDimensions().width >= INSET_HOURS_WIDTH;
  const hours = useDraft(hoursOf);
  const { change } = useDraftEditor();
  const value = readSleepHours(hours);
  const isFaulty = showsFault && !answersSchema.shape.sleepHours.safeParse(value).success;
  const label = t("checkIn.sleepHours");
  const isFractionTyped = typeof hours === "string" && value !== null && !Number.isInteger(value);
  return (
    <Question label={label} isMissed={isFaulty} pointedAt={pointedAt} style={styles.sleepCard}>
      <Stepper
        label={label}
        text={
          typeof hours === "number"
            ? writeSleepHours(hours, t("common.decimalMark"))
            : (hours ?? "")
        }
        value={value}
        reading={
          isFractionTyped ? t("checkIn.hoursAndMinutes", inHoursAndMinutes(value)) : undefined
        }
        range={SLEEP_HOURS}
        start={FIRST_STEP}
        keyboardType={KEYBOARD}
        isInvalid={isFaulty}
        onType={(text) => change({ sleepHours: text || null })}
        onStep={(sleepHours) => change({ sleepHours })}
        // Shows how "7h30" was understood.
        onBlur={() => typeof hours === "string" && value !== null && change({ sleepHours: value })}
      />
      <View style={isInset ? styles.insetHours : styles.hours}>
        {COMMON_SLEEP_HOURS.map((whole) => (
          <WholeHour key={whole} hours={whole} isSelected={whole === value} />
        ))}
      </View>
      <FieldError message={isFaulty && hours !== null ? t("checkIn.sleepHoursError") : undefined} />
    </Question>
  );
});
