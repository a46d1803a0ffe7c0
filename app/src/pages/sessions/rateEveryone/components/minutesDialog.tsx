import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { FormDialog } from "../../../../components/form/formDialog";
import { useCheckedForm } from "../../../../components/form/useCheckedForm";
import { MinutesField, typedMinutes } from "../../../../components/rating/minutesField";

const schema = z.object({ minutes: typedMinutes });

interface MinutesDialogProps {
  name: string;
  minutes: number;
  onChoose: (minutes: number) => void;
  onClose: () => void;
}

/** A dialog, because a keyboard and the pad leave a small phone no room for the field. */
export const MinutesDialog = ({ name, minutes, onChoose, onClose }: MinutesDialogProps) => {
  const { t } = useTranslation();
  const form = useCheckedForm({
    schema,
    defaultValues: { minutes: String(minutes) },
    save: (chosen) => Promise.resolve(onChoose(chosen.minutes)),
  });
  const { field, fieldState } = useController({ control: form.control, name: "minutes" });
  return (
    <FormDialog title={name} label={t("rateEveryone.useMinutes")} form={form} onClose={onClose}>
      <MinutesField
        label={t("rating.minutes")}
        text={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </FormDialog>
  );
};
