import { deleteTeamBody } from "@athlete-monitor/domain/api/teams";
import { useTranslation } from "react-i18next";
import { FormDialog } from "../../../components/form/formDialog";
import { FormField } from "../../../components/form/formField";
import { useCheckedForm } from "../../../components/form/useCheckedForm";
import { Text } from "../../../components/text/text";
import { refreshMe } from "../../../state/account/signedIn";
import { useSignedIn, useTeam } from "../../../state/account/useSignedIn";
import { useServerData } from "../../../state/network/useServerData";

interface DeleteTeamDialogProps {
  onClose: () => void;
}

export const DeleteTeamDialog = ({ onClose }: DeleteTeamDialogProps) => {
  const { t } = useTranslation();
  const { client } = useSignedIn();
  const team = useTeam();
  const isClosed = useServerData("config").data?.newTeams === false;
  const form = useCheckedForm({
    schema: deleteTeamBody,
    defaultValues: { confirmName: "" },
    save: (body) =>
      client.asOneAction(async (call) => {
        await call("deleteTeam", { params: { id: team.id }, body });
        await refreshMe();
      }),
  });
  return (
    <FormDialog
      title={t("deletion.teamTitle", { team: team.name })}
      message={t("deletion.teamMessage")}
      label={t("deletion.team")}
      form={form}
      onClose={onClose}
    >
      {isClosed && <Text kind="strong">{t("deletion.noNewTeams")}</Text>}
      <FormField
        control={form.control}
        name="confirmName"
        label={t("deletion.teamName")}
        autoCorrect={false}
      />
    </FormDialog>
  );
};
