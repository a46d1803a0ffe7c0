import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../../components/dialog/dialog";
import { closeInvitation } from "../../../state/team/invitation";
import { refreshMe } from "../../../state/account/signedIn";
import { useSignedIn } from "../../../state/account/useSignedIn";
import { useInvitePreview, type Invite } from "../useInvitePreview";

interface MemberDialogProps {
  invite: Invite;
}

/** Nothing for their own team's link, which many use as the way to the app. */
export const MemberDialog = ({ invite }: MemberDialogProps) => {
  const { t } = useTranslation();
  const { team, role } = useSignedIn().me;
  const { preview, isLoading, isDead } = useInvitePreview(invite);
  // Someone who was removed, and sent a new link, is a member only on this device's disk.
  const { isFetched } = useQuery({
    queryKey: ["membership", invite],
    queryFn: () => refreshMe().then(() => null),
    gcTime: 0,
  });
  const isSameTeam = isFetched && team !== null && preview?.team.id === team.id;
  const isForStaff = isSameTeam && preview?.role === "staff" && role === "athlete";
  const isOwn = isSameTeam && !isForStaff;
  useEffect(() => {
    if (isOwn) closeInvitation();
  }, [isOwn]);
  if (isLoading || !isFetched || isOwn) return null;

  const wayOut = t(role === "owner" ? "join.handOverFirst" : "join.leaveFirst");
  const otherTeam = preview && `${t("join.otherTeam", { team: preview.team.name })} ${wayOut}`;
  const reason = otherTeam ?? t(isDead ? "join.deadForMember" : "join.unchecked");
  return (
    <Dialog
      title={t("join.alreadyIn", { team: team?.name })}
      message={isForStaff ? t("join.forStaff") : reason}
      closeLabel={t("common.ok")}
      onClose={closeInvitation}
    />
  );
};
