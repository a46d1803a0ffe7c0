import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import * as z from "zod";
import { FormDialog } from "../../../components/form/formDialog";
import { CheckRow } from "../../../components/list/checkRow";
import { useFormats } from "../../../locales/useFormats";
import { useTeam } from "../../../state/account/useSignedIn";
import { useChangeTeam } from "./useChangeTeam";
import { useSharedForm } from "./useSharedForm";
import { WEEKDAYS, aDateOn } from "./weekdays";

// A field for each day, so that two people who tick different days both have their way.
const schema = z.record(z.string(), z.boolean());
const fieldOf = (weekday: number) => `day${weekday}`;

interface DaysOffDialogProps {
  onClose: () => void;
}

export const DaysOffDialog = ({ onClose }: DaysOffDialogProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const team = useTeam();
  const changeTeam = useChangeTeam();
  const form = useSharedForm({
    schema,
    stored: Object.fromEntries(WEEKDAYS.map((day) => [fieldOf(day), team.daysOff.includes(day)])),
    save: (changed) =>
      changeTeam({
        addDaysOff: WEEKDAYS.filter((day) => changed[fieldOf(day)] === true),
        removeDaysOff: WEEKDAYS.filter((day) => changed[fieldOf(day)] === false),
      }),
    onDone: onClose,
  });
  return (
    <FormDialog
      title={t("week.daysOff")}
      message={t("week.startsTomorrow")}
      label={t("settings.save")}
      form={form}
      onClose={onClose}
    >
      <View role="group" aria-label={t("week.daysOff")}>
        {WEEKDAYS.map((day) => (
          <Controller
            key={day}
            control={form.control}
            name={fieldOf(day)}
            render={({ field }) => (
              <CheckRow
                title={formats.longWeekday(aDateOn(day))}
                isChecked={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </View>
    </FormDialog>
  );
};
