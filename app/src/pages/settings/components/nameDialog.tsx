import { profileBody } from "@athlete-monitor/domain/api/accounts";
import { useTranslation } from "react-i18next";
import { FormDialog } from "../../../components/form/formDialog";
import { FormField } from "../../../components/form/formField";
import { useCheckedForm } from "../../../components/form/useCheckedForm";
import { refreshMe } from "../../../state/signedIn";
import { useSignedIn } from "../../../state/useSignedIn";

interface NameDialogProps {
  onClose: () => void;
}

export const NameDialog = ({ onClose }: NameDialogProps) => {
  const { t } = useTranslation();
  const { client, me } = useSignedIn();
  const form = useCheckedForm({
    schema: profileBody,
    defaultValues: { displayName: me.user.displayName },
    save: (body) =>
      client.asOneAction(async (call) => {
        await call("changeName", { body });
        await refreshMe();
        onClose();
      }),
  });
  return (
    <FormDialog
      title={t("settings.profile")}
      label={t("settings.save")}
      form={form}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="displayName"
        label={t("settings.name")}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
};
