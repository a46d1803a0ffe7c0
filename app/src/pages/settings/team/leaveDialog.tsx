import { isStaff } from "@athlete-monitor/domain/roles";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner/banner";
import { ErrorBanner } from "../../../components/banner/errorBanner";
import { Button } from "../../../components/button/button";
import { Dialog } from "../../../components/dialog/dialog";
import { Text } from "../../../components/text/text";
import { leaveTeam } from "../../../state/team/leaveTeam";
import { useSignedIn, useTeam } from "../../../state/account/useSignedIn";
import type { Unsent } from "../../../state/account/workspace";

interface LeaveDialogProps {
  onClose: () => void;
}

/** Asks a second time if leaving would lose answers that only this device holds. */
export const LeaveDialog = ({ onClose }: LeaveDialogProps) => {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  const team = useTeam();
  const [unsent, setUnsent] = useState<Unsent | null>(null);
  const leave = useMutation({
    mutationFn: () => leaveTeam(signedIn, { mayDiscard: unsent !== null }),
    onSuccess: setUnsent,
  });
  return (
    <Dialog
      title={t("leaving.title", { team: team.name })}
      message={t("leaving.message")}
      onClose={onClose}
    >
      {isStaff(signedIn.me.role) && <Text kind="strong">{t("leaving.codesEnd")}</Text>}
      {unsent && (
        <Banner
          icon="alert-circle-outline"
          title={
            unsent.saves > 0 ? t("signOut.title", { count: unsent.saves }) : t("signOut.formTitle")
          }
          detail={t("leaving.unsent")}
        />
      )}
      <ErrorBanner error={leave.error} />
      <Button
        label={t(unsent ? "leaving.discard" : "leaving.action")}
        isBusy={leave.isPending}
        onPress={() => leave.mutate()}
      />
    </Dialog>
  );
};
