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
import { useServerAction, useServerData } from "../../../../state/network/useServerData";
import { useRosterStyles } from "../rosterPageStyles";

const EXPIRY_CHECK_MS = 1_000;

interface SignInCodeDialogProps {
  member: Member;
  onClose: () => void;
}

/** Says what a sign-in code does, makes one, and shows it for as long as it works. */
export const SignInCodeDialog = ({ member, onClose }: SignInCodeDialogProps) => {
  const { t } = useTranslation();
  const styles = useRosterStyles();
  const formats = useFormats();
  const { address, query } = usePublicAddress();
  const { userId, displayName: name } = member;
  const [hasExpired, setHasExpired] = useState(false);
  const share = useMutation({ mutationFn: shareText });
  const live = useServerData("signInCodes").data?.codes.find((code) => code.userId === userId);
  const cancel = useServerAction((client) =>
    client.call("cancelSignInCode", { params: { userId } }),
  );
  const create = useServerAction(async (client) => {
    const code = await client.call("createSignInCode", { params: { userId } });
    share.reset();
    cancel.reset();
    setHasExpired(false);
    return code;
  });
  const made = create.data;

  // A code that the list has not shown yet may only be newer than the list.
  const [listed, setListed] = useState<typeof made>();
  const isListed = made !== undefined && live?.expiresAt === made.expiresAt;
  if (isListed && listed !== made) setListed(made);
  const hasEnded = made ? listed === made && !isListed : cancel.isSuccess && !live;
  const cancelButton = (
    <>
      <ErrorBanner error={cancel.error} />
      <Button
        kind="outlined"
        label={t("invite.cancel")}
        isBusy={cancel.isPending}
        onPress={() => cancel.mutate()}
      />
    </>
  );

  // Not one long timer, which stands still while a phone sleeps.
  useEffect(() => {
    if (!made) return;
    const check = () => setHasExpired(clock.now() >= Date.parse(made.expiresAt));
    const timer = setInterval(check, EXPIRY_CHECK_MS);
    return () => clearInterval(timer);
  }, [made]);

  if (!made || hasExpired || hasEnded) {
    return (
      <Dialog
        title={name}
        message={t("roster.signInCode.message", { name, minutes: LINK_MINUTES })}
        closeLabel={t(live ? "roster.signInCode.done" : "common.cancel")}
        onClose={onClose}
      >
        {(hasExpired || hasEnded) && (
          <Banner
            icon="time-outline"
            title={t(`roster.signInCode.${hasExpired ? "expired" : "ended"}`)}
          />
        )}
        {live && !isListed && !create.isPending && (
          <>
            <Banner
              icon="lock-closed-outline"
              title={t("roster.signInCode.live", {
                name: live.madeBy,
                until: formats.time(live.expiresAt),
              })}
              detail={t("roster.signInCode.replaces")}
            />
            {cancelButton}
          </>
        )}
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
      {cancelButton}
    </Dialog>
  );
};
