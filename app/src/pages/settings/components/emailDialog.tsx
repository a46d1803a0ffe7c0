import { emailBody } from "@athlete-monitor/domain/api/accounts";
import { useTranslation } from "react-i18next";
import { EmailField } from "../../../components/form/emailField";
import { FormDialog } from "../../../components/form/formDialog";
import { FormField } from "../../../components/form/formField";
import { useCheckedForm } from "../../../components/form/useCheckedForm";
import { refreshMe } from "../../../state/account/signedIn";
import { useSignedIn } from "../../../state/account/useSignedIn";

interface EmailDialogProps {
  onClose: () => void;
}

export const EmailDialog = ({ onClose }: EmailDialogProps) => {
  const { t } = useTranslation();
  const { client, me } = useSignedIn();
  const form = useCheckedForm({
    schema: emailBody,
    defaultValues: { email: me.user.email, currentPassword: "" },
    save: async (body) => {
      await client.asOneAction(async (call) => {
        await call("changeEmail", { body });
        await refreshMe();
      });
      onClose();
    },
  });
  return (
    <FormDialog
      title={t("settings.email")}
      message={t("settings.emailMessage")}
      label={t("settings.save")}
      form={form}
      onClose={onClose}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t("settings.newEmail")}
        onSubmitEditing={() => form.setFocus("currentPassword")}
      />
      <FormField
        isPassword
        control={form.control}
        name="currentPassword"
        label={t("settings.currentPassword")}
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
};
