import { INVITE_DAYS, SQUAD_CODE_MAX_USES, type Invite } from "@athlete-monitor/domain/api/teams";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ErrorBanner } from "../../components/banner/errorBanner";
import { Button } from "../../components/button/button";
import { CheckList } from "../../components/list/checkList";
import { Page } from "../../components/page/page";
import { usePublicAddress } from "../../state/network/usePublicAddress";
import { useServerAction, useServerData } from "../../state/network/useServerData";
import { AUDIENCES, GRANTS, type Audience, type ShownInvite } from "./audiences";
import { InviteView } from "./components/inviteView";
import { LiveCodes } from "./components/liveCodes";

const shownOf = ({ maxUses, ...invite }: Invite): ShownInvite => ({ ...invite, usesLeft: maxUses });

const InvitePage = () => {
  const { t } = useTranslation();
  const [audience, setAudience] = useState<Audience>("squad");
  const [shown, setShown] = useState<ShownInvite>();
  const live = useServerData("invites");
  const publicAddress = usePublicAddress();
  const create = useServerAction((client, chosen: Audience) =>
    client.call("createInvite", { body: GRANTS[chosen] }),
  );

  if (shown) {
    return (
      <InviteView
        key={shown.code}
        invite={shown}
        liveInvites={live.data?.invites}
        publicAddress={publicAddress}
        onClose={() => setShown(undefined)}
      />
    );
  }

  const footer = (
    <>
      <ErrorBanner error={create.error} />
      <Button
        label={t("invite.create")}
        isBusy={create.isPending}
        onPress={() => create.mutate(audience, { onSuccess: (made) => setShown(shownOf(made)) })}
      />
    </>
  );
  return (
    <Page title={t("invite.title")} hasBack footer={footer}>
      <CheckList
        title={t("invite.audience")}
        footnote={t("invite.validity", { days: INVITE_DAYS })}
        options={AUDIENCES.map((value) => ({
          value,
          label: t(`invite.audiences.${value}.name`),
          detail: t(`invite.audiences.${value}.detail`, { limit: SQUAD_CODE_MAX_USES }),
        }))}
        value={audience}
        onChange={setAudience}
      />
      <LiveCodes invites={live.data?.invites} error={live.error} onOpen={setShown} />
    </Page>
  );
};

export default InvitePage;
