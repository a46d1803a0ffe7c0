import { PASSWORD_MIN_LENGTH, passwordBody } from "@athlete-monitor/domain/api/accounts";
import { useTranslation } from "react-i18next";
import { FormDialog } from "../../../components/form/formDialog";
import { FormField } from "../../../components/form/formField";
import { useCheckedForm } from "../../../components/form/useCheckedForm";
import { refreshMe } from "../../../state/signedIn";
import { inBackground } from "../../../state/store";
import { useSignedIn } from "../../../state/useSignedIn";

interface PasswordDialogProps {
  onChanged: () => void;
  onClose: () => void;
}

export const PasswordDialog = ({ onChanged, onClose }: PasswordDialogProps) => {
  const { t } = useTranslation();
  const { client, me } = useSignedIn();
  const form = useCheckedForm({
    schema: passwordBody,
    defaultValues: { currentPassword: me.canResetPassword ? undefined : "", newPassword: "" },
    save: async (body) => {
      await client.call("changePassword", { body });
      inBackground(refreshMe());
      onChanged();
      onClose();
    },
  });
  return (
    <FormDialog
      title={t("settings.password")}
      message={t("settings.passwordMessage")}
      label={t("settings.save")}
      form={form}
      onClose={onClose}
    >
      {!me.canResetPassword && (
        <FormField
          isPassword
          control={form.control}
          name="currentPassword"
          label={t("settings.currentPassword")}
          autoComplete="current-password"
          onSubmitEditing={() => form.setFocus("newPassword")}
        />
      )}
      <FormField
        isPassword
        control={form.control}
        name="newPassword"
        label={t("settings.newPassword")}
        hint={t("signIn.passwordHint", { limit: PASSWORD_MIN_LENGTH })}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
};
