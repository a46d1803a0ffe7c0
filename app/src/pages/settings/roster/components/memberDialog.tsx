import type { Member } from "@athlete-monitor/domain/api/teams";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Client } from "../../../../api/client";
import { Button } from "../../../../components/button/button";
import { ConfirmDialog } from "../../../../components/confirm/confirmDialog";
import { Dialog } from "../../../../components/dialog/dialog";
import { refreshMe } from "../../../../state/signedIn";
import { inBackground } from "../../../../state/store";

interface MemberDialogProps {
  member: Member;
  onClose: () => void;
}

/** Offers the two changes, then says what the chosen one does before making it. */
export const MemberDialog = ({ member, onClose }: MemberDialogProps) => {
  const { t } = useTranslation();
  const [choice, setChoice] = useState<"role" | "remove">();
  const name = member.displayName;
  const role = member.role === "athlete" ? "staff" : "athlete";
  const roleLabel = t(`roster.make.${role}.action`);

  if (!choice) {
    return (
      <Dialog title={name} onClose={onClose}>
        <Button kind="outlined" label={roleLabel} onPress={() => setChoice("role")} />
        <Button kind="outlined" label={t("roster.remove")} onPress={() => setChoice("remove")} />
      </Dialog>
    );
  }

  const isRemoval = choice === "remove";
  const change = async (client: Client) => {
    const params = { userId: member.userId };
    if (isRemoval) await client.call("removeMember", { params });
    else await client.call("changeRole", { params, body: { role } });
    // Staff can make either change to themselves.
    inBackground(refreshMe());
  };
  return (
    <ConfirmDialog
      title={name}
      message={t(isRemoval ? "roster.removeMessage" : `roster.make.${role}.message`, { name })}
      label={isRemoval ? t("roster.remove") : roleLabel}
      action={change}
      onClose={onClose}
    />
  );
};
