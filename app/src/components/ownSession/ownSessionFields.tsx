import { SESSION_TYPES } from "@athlete-monitor/domain/api/sessions";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { sessionTypeWord } from "../../locales/wordFor";
import { Chip } from "../chip/chip";
import { useChipStyles } from "../chip/chipStyles";
import { EffortPicker } from "../rating/effortPicker";
import { MinutesField } from "../rating/minutesField";
import { Text } from "../text/text";
import { FieldError } from "../textField/fieldError";
import type { OwnSessionForm } from "./useOwnSessionForm";

interface OwnSessionFieldsProps {
  form: OwnSessionForm;
}

/** All but the day, which staff and athletes choose in different ways. */
export const OwnSessionFields = ({ form: { values, errors, change } }: OwnSessionFieldsProps) => {
  const { t } = useTranslation();
  const chipStyles = useChipStyles();
  return (
    <>
      <View role="group" aria-label={t("sessions.type")} style={chipStyles.row}>
        {SESSION_TYPES.map((type) => (
          <Chip
            key={type}
            staysPut
            label={sessionTypeWord(t, type)}
            isSelected={type === values.type}
            onPress={() => change({ type })}
          />
        ))}
      </View>
      <FieldError message={errors.type} />
      <MinutesField
        label={t("rating.minutes")}
        text={values.minutes}
        error={errors.minutes}
        onChange={(minutes) => change({ minutes })}
      />
      <Text kind="quiet">{t("rating.effort")}</Text>
      <EffortPicker
        value={values.rpe}
        onChange={(effort) => change({ rpe: effort === "skipped" ? null : effort })}
      />
    </>
  );
};
