import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button/button";
import { SignOutButton } from "../../../components/signOut/signOutButton";
import { Text } from "../../../components/text/text";
import { enterTeam } from "../../../state/team/enterTeam";
import { changeInvitation } from "../../../state/team/invitation";
import { useSignedIn } from "../../../state/account/useSignedIn";
import { InviteFrame, type WayInProps } from "./inviteFrame";
import { JoinFailure } from "./joinFailure";

/** Joining shares their answers with a team, so a link alone never does it. */
export const JoinAsUser = ({ invite: { code }, heading }: WayInProps) => {
  const { t } = useTranslation();
  const { client, me } = useSignedIn();
  const { mutate, error, isPending } = useMutation({
    mutationFn: () =>
      client.asOneAction((call) =>
        enterTeam(
          call("joinTeam", { body: { code } }).then(() => changeInvitation({ isAccepted: true })),
        ),
      ),
  });
  const join = () => mutate();
  return (
    <InviteFrame
      footer={
        <>
          <JoinFailure error={error} onRetry={join} />
          <Button label={t("join.action")} onPress={join} isBusy={isPending} />
        </>
      }
    >
      {heading}
      <Text>{t("join.as", { name: me.user.displayName, email: me.user.email })}</Text>
      <SignOutButton />
    </InviteFrame>
  );
};
