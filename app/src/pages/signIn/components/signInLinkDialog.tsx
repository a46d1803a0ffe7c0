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
import { transportTo } from "../../../state/connection";
import { refreshMe, signIn, signOut } from "../../../state/session";
import { inBackground } from "../../../state/store";
import { SessionContext } from "../../../state/useSession";

/** A link is spent only by a tap here: mail scanners open links, and anyone can send one. */
export const SignInLinkDialog = () => {
  const { t } = useTranslation();
  const session = useContext(SessionContext);
  const [link, setLink] = useState<SignInLink | null>(null);
  useEffect(() => onSignInLink(setLink), []);

  const redeem = useMutation({
    mutationFn: async ({ token, serverUrl }: { token: string; serverUrl: string }) => {
      // As the signed-in user where possible, which tells the server to leave their password alone.
      const isSameServer = session?.serverUrl === serverUrl;
      // The route is public and so never says 401: another call has to renew a stale token.
      if (isSameServer) await refreshMe();
      const { call } = isSameServer ? session.client : transportTo(serverUrl);
      const answer = await call("redeemLink", { body: { token } });
      if (session && !(isSameServer && session.me.user.id === answer.user.id))
        await signOut(session);
      await signIn(serverUrl, answer);
    },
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
  const facts = { server: serverUrl, name: session?.me.user.displayName };

  return (
    <Dialog
      title={t("link.title")}
      message={
        serverUrl
          ? t(session ? "link.replaces" : "link.message", facts)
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
