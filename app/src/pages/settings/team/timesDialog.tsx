import { teamChangeBody } from "@athlete-monitor/domain/api/teams";
import { useTranslation } from "react-i18next";
import { FormDialog } from "../../../components/form/formDialog";
import { TimeField } from "../../../components/form/timeField";
import { useTeam } from "../../../state/account/useSignedIn";
import { useChangeTeam } from "./useChangeTeam";
import { useSharedForm } from "./useSharedForm";

const schema = teamChangeBody.pick({ reminderTime: true, cutOffTime: true }).required();

interface TimesDialogProps {
  onClose: () => void;
}

export const TimesDialog = ({ onClose }: TimesDialogProps) => {
  const { t } = useTranslation();
  const { reminderTime, cutOffTime } = useTeam();
  const form = useSharedForm({
    schema,
    stored: { reminderTime, cutOffTime },
    save: useChangeTeam(),
    onDone: onClose,
  });
  return (
    <FormDialog
      title={t("week.times")}
      message={t("week.startsTomorrow")}
      label={t("settings.save")}
      form={form}
      onClose={onClose}
    >
      <TimeField
        control={form.control}
        name="reminderTime"
        label={t("week.reminder")}
        hint={t("week.reminderHint")}
      />
      <TimeField
        control={form.control}
        name="cutOffTime"
        label={t("week.cutOff")}
        hint={t("week.cutOffHint")}
      />
    </FormDialog>
  );
};
