import { inviteLink } from "@athlete-monitor/domain/links";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner/banner";
import { ErrorBanner } from "../../../components/banner/errorBanner";
import { Button } from "../../../components/button/button";
import { ConfirmDialog } from "../../../components/confirm/confirmDialog";
import { EmptyState } from "../../../components/emptyState/emptyState";
import { NotLoaded } from "../../../components/notLoaded/notLoaded";
import { Page } from "../../../components/page/page";
import { Heading, Text } from "../../../components/text/text";
import { shareText } from "../../../device/share";
import { useFormats } from "../../../locales/useFormats";
import type { usePublicAddress } from "../../../state/network/usePublicAddress";
import { useTeam } from "../../../state/account/useSignedIn";
import { audienceOf, type ShownInvite } from "../audiences";
import { InviteCard } from "./inviteCard";

interface InviteViewProps {
  invite: ShownInvite;
  liveInvites: ShownInvite[] | undefined;
  publicAddress: ReturnType<typeof usePublicAddress>;
  onClose: () => void;
}

/** One code, to hold up or share, for as long as it works. */
export const InviteView = ({ invite, liveInvites, publicAddress, onClose }: InviteViewProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const team = useTeam();
  const share = useMutation({ mutationFn: shareText });
  const [isCancelling, setIsCancelling] = useState(false);
  const [isCancelled, setIsCancelled] = useState(false);
  const { code } = invite;
  const listed = liveInvites?.find((other) => other.code === code);
  // A list that has never had the code may be older than it.
  const [wasListed, setWasListed] = useState(false);
  if (listed && !wasListed) setWasListed(true);
  const header = { title: t("invite.title"), hasBack: true };

  if (isCancelled || (wasListed && liveInvites && !listed)) {
    return (
      <Page {...header} footer={<Button label={t("invite.all")} onPress={onClose} />}>
        <EmptyState title={t("invite.ended", { code })} detail={t("invite.endedDetail")} />
      </Page>
    );
  }

  const audience = audienceOf(invite);
  const { groupName } = listed ?? invite;
  const link = publicAddress.address && inviteLink(publicAddress.address, code);
  const until = formats.moment(invite.expiresAt);
  const footer = link && (
    <>
      <ErrorBanner error={share.error} />
      {share.data === "copied" && <Banner icon="copy-outline" title={t("invite.copied")} />}
      <Button
        icon="share-outline"
        label={t("invite.share")}
        onPress={() => share.mutate(t("invite.message", { team: team.name, link, code, until }))}
      />
    </>
  );
  return (
    <Page {...header} footer={footer}>
      <Heading>{t(`invite.audiences.${audience}.name`)}</Heading>
      {groupName && <Text kind="strong">{t("invite.intoGroup", { name: groupName })}</Text>}
      {audience === "staff" && <Text kind="quiet">{t("invite.audiences.staff.detail")}</Text>}
      {link ? (
        <InviteCard invite={listed ?? invite} link={link} />
      ) : (
        <NotLoaded query={publicAddress.query} />
      )}
      <Button kind="outlined" label={t("invite.cancel")} onPress={() => setIsCancelling(true)} />
      <Button kind="plain" label={t("invite.all")} onPress={onClose} />
      {isCancelling && (
        <ConfirmDialog
          title={t("invite.cancelTitle")}
          message={t("invite.cancelMessage", { code })}
          label={t("invite.cancel")}
          closeLabel={t("invite.keep")}
          action={(client) =>
            client.call("cancelInvite", { params: { code } }).then(() => setIsCancelled(true))
          }
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Page>
  );
};
