import { teamBody } from "@athlete-monitor/domain/api/teams";
import { useTranslation } from "react-i18next";
import { FormDialog } from "../../../components/form/formDialog";
import { TeamFields } from "../../../components/teamFields/teamFields";
import { useTeam } from "../../../state/account/useSignedIn";
import { useChangeTeam } from "./useChangeTeam";
import { useSharedForm } from "./useSharedForm";

interface TeamDialogProps {
  onClose: () => void;
}

export const TeamDialog = ({ onClose }: TeamDialogProps) => {
  const { t } = useTranslation();
  const { name, sport, timezone } = useTeam();
  const form = useSharedForm({
    schema: teamBody,
    stored: { name, sport, timezone },
    save: useChangeTeam(),
    onDone: onClose,
  });
  return (
    <FormDialog title={t("settings.team")} label={t("settings.save")} form={form} onClose={onClose}>
      <TeamFields form={form} />
    </FormDialog>
  );
};
