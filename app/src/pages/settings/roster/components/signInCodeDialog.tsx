import type { Member } from "@athlete-monitor/domain/api/teams";
import { signInLink } from "@athlete-monitor/domain/links";
import { LINK_MINUTES } from "@athlete-monitor/domain/signInCodes";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../../components/banner/banner";
import { ErrorBanner } from "../../../../components/banner/errorBanner";
import { Button } from "../../../../components/button/button";
import { Dialog } from "../../../../components/dialog/dialog";
import { NotLoaded } from "../../../../components/notLoaded/notLoaded";
import { QrCode } from "../../../../components/qrCode/qrCode";
import { Text } from "../../../../components/text/text";
import { shareText } from "../../../../device/share";
import { useFormats } from "../../../../locales/useFormats";
import { clock } from "../../../../state/network/connection";
import { usePublicAddress } from "../../../../state/network/usePublicAddress";
import { useSignedIn } from "../../../../state/account/useSignedIn";
import { useRosterStyles } from "../rosterPageStyles";

const EXPIRY_CHECK_MS = 1_000;

interface SignInCodeDialogProps {
  member: Member;
  onClose: () => void;
}

/** Says what a sign-in code does, makes one, and shows it until it expires. */
export const SignInCodeDialog = ({ member, onClose }: SignInCodeDialogProps) => {
  const { t } = useTranslation();
  const styles = useRosterStyles();
  const formats = useFormats();
  const { client } = useSignedIn();
  const { address, query } = usePublicAddress();
  const { userId, displayName: name } = member;
  const [hasExpired, setHasExpired] = useState(false);
  const share = useMutation({ mutationFn: shareText });
  const create = useMutation({
    mutationFn: () => client.call("createSignInCode", { params: { userId } }),
    onSuccess: () => {
      share.reset();
      setHasExpired(false);
    },
  });
  const made = create.data;

  // Not one long timer, which stands still while a phone sleeps.
  useEffect(() => {
    if (!made) return;
    const check = () => setHasExpired(clock.now() >= Date.parse(made.expiresAt));
    const timer = setInterval(check, EXPIRY_CHECK_MS);
    return () => clearInterval(timer);
  }, [made]);

  if (!made || hasExpired) {
    return (
      <Dialog
        title={name}
        message={t("roster.signInCode.message", { name, minutes: LINK_MINUTES })}
        onClose={onClose}
      >
        {hasExpired && <Banner icon="time-outline" title={t("roster.signInCode.expired")} />}
        <ErrorBanner error={create.error} />
        <Button
          label={t("roster.signInCode.create")}
          isBusy={create.isPending}
          onPress={() => create.mutate()}
        />
      </Dialog>
    );
  }

  const { code } = made;
  const link = address && signInLink(address, code);
  const until = formats.time(made.expiresAt);
  return (
    <Dialog title={name} closeLabel={t("roster.signInCode.done")} onClose={onClose}>
      {link ? (
        <QrCode value={link} label={t("roster.signInCode.qrCode")} />
      ) : (
        <NotLoaded query={query} />
      )}
      <Text selectable role="status" testID="sign-in-code" kind="title" style={styles.code}>
        {code}
      </Text>
      <Text kind="quiet">{t("roster.signInCode.how", { until })}</Text>
      {link && (
        <Button
          icon="share-outline"
          label={t("invite.share")}
          onPress={() => share.mutate(t("roster.signInCode.shared", { link, code, until }))}
        />
      )}
      <ErrorBanner error={share.error} />
      {share.data === "copied" && <Banner icon="copy-outline" title={t("invite.copied")} />}
    </Dialog>
  );
};
