import { profileBody } from "@athlete-monitor/domain/api/accounts";
import { useTranslation } from "react-i18next";
import { FormDialog } from "../../../components/form/formDialog";
import { NameField } from "../../../components/form/nameField";
import { refreshMe } from "../../../state/account/signedIn";
import { useSignedIn } from "../../../state/account/useSignedIn";
import { useSharedForm } from "../team/useSharedForm";

interface NameDialogProps {
  onClose: () => void;
}

export const NameDialog = ({ onClose }: NameDialogProps) => {
  const { t } = useTranslation();
  const { client, me } = useSignedIn();
  // Staff can rename an athlete too.
  const form = useSharedForm({
    schema: profileBody,
    stored: { displayName: me.user.displayName },
    save: ({ displayName = me.user.displayName }) =>
      client.asOneAction(async (call) => {
        await call("changeName", { body: { displayName } });
        await refreshMe();
      }),
    onDone: onClose,
  });
  return (
    <FormDialog
      title={t("settings.profile")}
      label={t("settings.save")}
      form={form}
      onClose={onClose}
    >
      <NameField
        control={form.control}
        name="displayName"
        label={t("settings.name")}
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
};
