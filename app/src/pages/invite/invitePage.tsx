import { INVITE_DAYS, SQUAD_CODE_MAX_USES } from "@athlete-monitor/domain/api/teams";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ErrorBanner } from "../../components/banner/errorBanner";
import { Button } from "../../components/button/button";
import { CheckList } from "../../components/list/checkList";
import { Page } from "../../components/page/page";
import { Select } from "../../components/select/select";
import { usePublicAddress } from "../../state/network/usePublicAddress";
import { useServerAction, useServerData } from "../../state/network/useServerData";
import { AUDIENCES, GRANTS, type Audience, type ShownInvite } from "./audiences";
import { InviteView } from "./components/inviteView";
import { LiveCodes } from "./components/liveCodes";

const NO_GROUP = "none";

const InvitePage = () => {
  const { t } = useTranslation();
  const [audience, setAudience] = useState<Audience>("squad");
  const [shown, setShown] = useState<ShownInvite>();
  const live = useServerData("invites");
  const publicAddress = usePublicAddress();
  const [groupId, setGroupId] = useState(NO_GROUP);
  const groups = useServerData("groups").data?.groups ?? [];
  const offeredGroups = audience === "staff" ? [] : groups;
  const group = offeredGroups.find(({ id }) => id === groupId);
  const create = useServerAction(async (client): Promise<ShownInvite> => {
    const body = { ...GRANTS[audience], groupId: group?.id };
    const { maxUses, ...invite } = await client.call("createInvite", { body });
    return { ...invite, usesLeft: maxUses, groupName: group?.name ?? null };
  });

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
        onPress={() => create.mutate(undefined, { onSuccess: setShown })}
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
      {offeredGroups.length > 0 && (
        <Select
          label={t("invite.group")}
          options={[
            { value: NO_GROUP, label: t("invite.noGroup") },
            ...offeredGroups.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={group?.id ?? NO_GROUP}
          onChange={setGroupId}
        />
      )}
      <LiveCodes invites={live.data?.invites} error={live.error} onOpen={setShown} />
    </Page>
  );
};

export default InvitePage;
