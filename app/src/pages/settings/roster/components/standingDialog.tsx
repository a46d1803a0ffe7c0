import type { Member } from "@athlete-monitor/domain/api/teams";
import { useTranslation } from "react-i18next";
import type { Client } from "../../../../api/client";
import { ConfirmDialog } from "../../../../components/confirm/confirmDialog";
import { Text } from "../../../../components/text/text";
import { handOverAtom } from "../../../../state/team/handOver";
import { refreshMe } from "../../../../state/account/signedIn";
import { inBackground, store } from "../../../../state/store";
import { useSignedIn, useTeam } from "../../../../state/account/useSignedIn";

export type StandingChange = "makeStaff" | "makeAthlete" | "remove" | "handOver";

interface StandingDialogProps {
  member: Member;
  change: StandingChange;
  onClose: () => void;
}

/** Confirms a change to someone's place in the team. */
export const StandingDialog = ({ member, change, onClose }: StandingDialogProps) => {
  const { t } = useTranslation();
  const { user } = useSignedIn().me;
  const team = useTeam();
  const { userId, displayName: name } = member;

  const send = ({ call }: Client) => {
    const params = { userId };
    if (change === "remove") return call("removeMember", { params });
    if (change === "handOver")
      return call("handOverTeam", { params: { id: team.id }, body: params });
    const role = change === "makeStaff" ? "staff" : "athlete";
    return call("changeRole", { params, body: { role } });
  };
  const action = async (client: Client) => {
    await send(client);
    if (change === "handOver")
      store.set(handOverAtom, { byUserId: user.id, teamId: team.id, heirName: name });
    // Each of these can change the user's own role.
    inBackground(refreshMe());
  };
  return (
    <ConfirmDialog
      title={name}
      message={t(`roster.${change}.message`, { name, team: team.name })}
      label={t(`roster.${change}.action`)}
      action={action}
      onClose={onClose}
    >
      {member.role === "staff" && change !== "handOver" && (
        <Text kind="strong">{t("roster.codesEnd")}</Text>
      )}
    </ConfirmDialog>
  );
};
