import { useMutation } from "@tanstack/react-query";
import { useContext, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { serverAddressField } from "../../../api/serverAddress";
import { ErrorBanner } from "../../../components/banner/errorBanner";
import { Button } from "../../../components/button/button";
import { Dialog } from "../../../components/dialog/dialog";
import { servedFrom } from "../../../device/host";
import { onSignInLink, phoneAppLink, type SignInLink } from "../../../device/links";
import { signInByLink } from "../../../state/signInByLink";
import { inBackground } from "../../../state/store";
import { SignedInContext } from "../../../state/useSignedIn";

/** A link is spent only by a tap here: mail scanners open links, and anyone can send one. */
export const SignInLinkDialog = () => {
  const { t } = useTranslation();
  const signedIn = useContext(SignedInContext);
  const [link, setLink] = useState<SignInLink | null>(null);
  useEffect(() => onSignInLink(setLink), []);

  const redeem = useMutation({
    mutationFn: (checked: { token: string; serverUrl: string }) => signInByLink(checked, signedIn),
    onSuccess: () => setLink(null),
  });

  if (!link) return null;
  const { token } = link;
  const serverUrl = serverAddressField.safeParse(servedFrom ?? link.serverUrl).data;
  const appLink = phoneAppLink(token);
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
      {appLink && (
        <Button
          kind="outlined"
          label={t("link.inApp")}
          onPress={() => inBackground(Linking.openURL(appLink))}
        />
      )}
    </Dialog>
  );
};
