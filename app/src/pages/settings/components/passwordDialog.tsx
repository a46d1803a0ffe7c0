import { PASSWORD_MIN_LENGTH, passwordBody } from "@athlete-monitor/domain/api/accounts";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner/banner";
import { FormDialog } from "../../../components/form/formDialog";
import { FormField } from "../../../components/form/formField";
import { useCheckedForm } from "../../../components/form/useCheckedForm";
import { TextField } from "../../../components/textField/textField";
import { Refusal } from "../../../helpers/failures";
import { refreshMe } from "../../../state/account/signedIn";
import { inBackground } from "../../../state/store";
import { useSignedIn } from "../../../state/account/useSignedIn";

interface PasswordDialogProps {
  /** In place of those for a change from Settings. */
  words?: { title: string; message: string; closeLabel: string };
  onChanged: () => void;
  onClose: () => void;
}

export const PasswordDialog = ({ words, onChanged, onClose }: PasswordDialogProps) => {
  const { t } = useTranslation();
  const { client, me } = useSignedIn();
  // As it was at the opening: after a lost reply, `/me` changes because this very form was saved.
  const [isReset] = useState(me.canResetPassword);
  const [isTooLate, setIsTooLate] = useState(false);
  const form = useCheckedForm({
    schema: passwordBody,
    defaultValues: { currentPassword: isReset ? undefined : "", newPassword: "" },
    save: async (body) => {
      try {
        await client.call("changePassword", { body });
      } catch (error) {
        const needsCurrent = error instanceof Refusal && error.field === "currentPassword";
        if (!needsCurrent || body.currentPassword !== undefined) throw error;
        form.setValue("currentPassword", "");
        setIsTooLate(true);
        return;
      }
      inBackground(refreshMe());
      onChanged();
      onClose();
    },
  });
  return (
    <FormDialog
      title={t("settings.password")}
      message={t("settings.passwordMessage")}
      {...words}
      label={t("settings.save")}
      form={form}
      onClose={onClose}
    >
      {isTooLate && <Banner icon="alert-circle-outline" title={t("newPassword.tooLate")} />}
      {/* A password manager saves a new password only under an account that the form names. */}
      <TextField
        readOnly
        label={t("settings.account")}
        value={me.user.email}
        autoComplete="username"
      />
      {(!isReset || isTooLate) && (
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
