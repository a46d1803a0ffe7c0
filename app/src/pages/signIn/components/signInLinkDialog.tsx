import { signInLink } from "@athlete-monitor/domain/links";
import { useMutation } from "@tanstack/react-query";
import { atom, useAtom } from "jotai";
import { useContext, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { serverAddressField } from "../../../api/serverAddress";
import { ErrorBanner } from "../../../components/banner/errorBanner";
import { Button } from "../../../components/button/button";
import { Dialog } from "../../../components/dialog/dialog";
import { CopyLinkButton } from "../../../components/install/copyLinkButton";
import { PhoneAppButton } from "../../../components/install/phoneAppButton";
import { Text } from "../../../components/text/text";
import { servedFrom } from "../../../device/host";
import { needsHomeScreen } from "../../../device/install";
import { onSignInLink } from "../../../device/links";
import type { SignInLink } from "../../../device/openedLinks";
import { signInByLink } from "../../../state/account/signInByLink";
import { SignedInContext } from "../../../state/account/useSignedIn";

export const openedLinkAtom = atom<SignInLink | null>(null);

/** A link is spent only by a tap here: mail scanners open links, and anyone can send one. */
export const SignInLinkDialog = () => {
  const { t } = useTranslation();
  const signedIn = useContext(SignedInContext);
  const [link, setLink] = useAtom(openedLinkAtom);
  useEffect(() => onSignInLink(setLink), [setLink]);

  const redeem = useMutation({
    mutationFn: (checked: { token: string; serverUrl: string }) => signInByLink(checked, signedIn),
    onSuccess: () => setLink(null),
  });

  if (!link) return null;
  const { token } = link;
  const serverUrl = serverAddressField.safeParse(servedFrom ?? link.serverUrl).data;
  const close = () => {
    redeem.reset();
    setLink(null);
  };
  const facts = { server: serverUrl, name: signedIn?.me.user.displayName };

  return (
    <Dialog
      title={t("link.title")}
      message={
        serverUrl
          ? t(signedIn ? "link.replaces" : "link.message", facts)
          : t("input.insecureAddress")
      }
      onClose={close}
    >
      <ErrorBanner error={redeem.error} />
      {serverUrl && (
        <Button
          label={t("link.here")}
          isBusy={redeem.isPending}
          onPress={() => redeem.mutate({ token, serverUrl })}
        />
      )}
      {needsHomeScreen && serverUrl && (
        <>
          <Text kind="quiet">{t("install.carryLink")}</Text>
          <CopyLinkButton label={t("install.copyLink")} link={signInLink(serverUrl, token)} />
        </>
      )}
      <PhoneAppButton kind="outlined" link={{ kind: "signIn", secret: token }} />
    </Dialog>
  );
};
