import { TEXT_LIMITS } from "@athlete-monitor/domain/api/fields";
import { teamChangeBody } from "@athlete-monitor/domain/api/teams";
import { useTranslation } from "react-i18next";
import { FormDialog } from "../../../components/form/formDialog";
import { FormField } from "../../../components/form/formField";
import { useTeam } from "../../../state/account/useSignedIn";
import { useChangeTeam } from "./useChangeTeam";
import { useSharedForm } from "./useSharedForm";

const schema = teamChangeBody.pick({ contact: true }).required();

interface ContactDialogProps {
  onClose: () => void;
}

export const ContactDialog = ({ onClose }: ContactDialogProps) => {
  const { t } = useTranslation();
  const form = useSharedForm({
    schema,
    stored: { contact: useTeam().contact ?? "" },
    save: useChangeTeam(),
    onDone: onClose,
  });
  return (
    <FormDialog
      title={t("contactLine.title")}
      message={t("contactLine.message")}
      label={t("settings.save")}
      form={form}
      onClose={onClose}
    >
      <FormField
        multiline
        control={form.control}
        name="contact"
        label={t("contactLine.label")}
        hint={t("contactLine.hint")}
        limit={TEXT_LIMITS.contact}
      />
    </FormDialog>
  );
};
