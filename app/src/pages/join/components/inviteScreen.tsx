import { useAtomValue } from "jotai";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner/banner";
import { ErrorBanner } from "../../../components/banner/errorBanner";
import { Button } from "../../../components/button/button";
import { EmptyState } from "../../../components/emptyState/emptyState";
import { Loading } from "../../../components/emptyState/loading";
import { isInstallAskedAtom } from "../../../components/install/homeScreenSteps";
import { Heading, Text } from "../../../components/text/text";
import { servedFrom } from "../../../device/host";
import { closeInvitation } from "../../../state/team/invitation";
import { SignedInContext } from "../../../state/account/useSignedIn";
import { isRefusedAs } from "../../../helpers/failures";
import { useInvitePreview, type Invite } from "../useInvitePreview";
import { InstallFirst } from "./installFirst";
import { InviteFrame } from "./inviteFrame";
import { JoinAsNewcomer } from "./joinAsNewcomer";
import { JoinAsUser } from "./joinAsUser";

interface InviteScreenProps {
  invite: Invite;
}

/** Chooses the way in. With no signal the form is there all the same, and the team's name follows. */
export const InviteScreen = ({ invite }: InviteScreenProps) => {
  const { t } = useTranslation();
  const signedIn = useContext(SignedInContext);
  const isInstallAsked = useAtomValue(isInstallAskedAtom);
  const { preview, error, isLoading, isDead } = useInvitePreview(invite);

  if (isLoading) {
    return (
      <InviteFrame>
        <Loading />
      </InviteFrame>
    );
  }
  if (isDead) {
    const label = t(signedIn ? "common.ok" : "join.toSignIn");
    return (
      <InviteFrame footer={<Button label={label} onPress={closeInvitation} />}>
        <EmptyState
          title={t("refusals.invalid_code")}
          detail={t(signedIn ? "join.dead" : "join.deadOrJoined")}
        />
      </InviteFrame>
    );
  }

  const heading = (
    <>
      <Heading kind="large">{preview?.team.name ?? t("teamSetup.title")}</Heading>
      {preview?.role === "staff" && <Text kind="quiet">{t("join.asStaff")}</Text>}
      {servedFrom === null && (
        <Text kind="quiet">{t("join.server", { server: invite.serverUrl })}</Text>
      )}
      {isRefusedAs(error, "too_many_attempts") ? (
        !signedIn && <Banner icon="alert-circle-outline" title={t("join.networkLimited")} />
      ) : (
        <ErrorBanner error={error} isFetch />
      )}
    </>
  );
  if (signedIn) return <JoinAsUser invite={invite} heading={heading} />;
  if (isInstallAsked) return <InstallFirst invite={invite} heading={heading} />;
  return <JoinAsNewcomer invite={invite} heading={heading} />;
};
