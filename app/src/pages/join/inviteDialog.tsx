import { useAtomValue } from "jotai";
import { useContext, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../components/dialog/dialog";
import { SignOutButton } from "../../components/signOut/signOutButton";
import { closeInvitation, invitationAtom } from "../../state/team/invitation";
import { SignedInContext } from "../../state/account/useSignedIn";
import { MemberDialog } from "./components/memberDialog";

/** Says why an invite cannot be used as things stand, over the screen that was open. */
const InviteDialog = () => {
  const { t } = useTranslation();
  const signedIn = useContext(SignedInContext);
  const invitation = useAtomValue(invitationAtom);
  const isAccepted = invitation?.isAccepted;
  useEffect(() => {
    if (isAccepted) closeInvitation();
  }, [isAccepted]);
  if (!invitation || isAccepted) return null;

  const { code, serverUrl } = invitation;
  if (!serverUrl) {
    return (
      <Dialog
        title={t("join.unusable")}
        message={t("input.insecureAddress")}
        closeLabel={t("common.ok")}
        onClose={closeInvitation}
      />
    );
  }
  if (!signedIn) return null;
  if (signedIn.serverUrl === serverUrl)
    return <MemberDialog key={code} invite={{ code, serverUrl }} />;
  // That server is not called until this user has signed out.
  const facts = { server: serverUrl, own: signedIn.serverUrl, name: signedIn.me.user.displayName };
  return (
    <Dialog
      title={t("join.otherServer")}
      message={t("join.otherServerDetail", facts)}
      onClose={closeInvitation}
    >
      <SignOutButton />
    </Dialog>
  );
};

export default InviteDialog;
