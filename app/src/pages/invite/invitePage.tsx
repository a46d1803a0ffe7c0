import { INVITE_DAYS, SQUAD_CODE_MAX_USES, type Invite } from "@athlete-monitor/domain/api/teams";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/banner/banner";
import { ErrorBanner } from "../../components/banner/errorBanner";
import { Button } from "../../components/button/button";
import { CheckList } from "../../components/list/checkList";
import { Page } from "../../components/page/page";
import { Heading, Text } from "../../components/text/text";
import { shareText } from "../../device/share";
import { useServerAction } from "../../state/useServerData";
import { useSignedIn, useTeam } from "../../state/useSignedIn";
import { InviteCard } from "./components/inviteCard";

const AUDIENCES = ["athlete", "squad", "staff"] as const;
type Audience = (typeof AUDIENCES)[number];

const GRANTS: Record<Audience, Pick<Invite, "role" | "maxUses">> = {
  athlete: { role: "athlete", maxUses: 1 },
  squad: { role: "athlete", maxUses: SQUAD_CODE_MAX_USES },
  staff: { role: "staff", maxUses: 1 },
};

const InvitePage = () => {
  const { t } = useTranslation();
  const { serverUrl } = useSignedIn();
  const team = useTeam();
  const [audience, setAudience] = useState<Audience>("athlete");
  const share = useMutation({ mutationFn: shareText });
  const create = useServerAction(async (client, chosen: Audience) => {
    // First, so that nothing can fail once the code is made.
    const { publicUrl } = await client.call("config");
    const invite = await client.call("createInvite", { body: GRANTS[chosen] });
    return { invite, chosen, address: publicUrl ?? serverUrl };
  });
  const header = { title: t("invite.title"), hasBack: true };
  const describe = (value: Audience) => ({
    value,
    label: t(`invite.audiences.${value}.name`),
    detail: t(`invite.audiences.${value}.detail`, { limit: SQUAD_CODE_MAX_USES }),
  });

  if (!create.data) {
    const footer = (
      <>
        <ErrorBanner error={create.error} />
        <Button
          label={t("invite.create")}
          isBusy={create.isPending}
          onPress={() => create.mutate(audience)}
        />
      </>
    );
    return (
      <Page {...header} footer={footer}>
        <CheckList
          title={t("invite.audience")}
          footnote={t("invite.validity", { days: INVITE_DAYS })}
          options={AUDIENCES.map(describe)}
          value={audience}
          onChange={setAudience}
        />
      </Page>
    );
  }

  const { invite, chosen, address } = create.data;
  const message = t("invite.message", {
    team: team.name,
    address,
    code: invite.code,
    days: INVITE_DAYS,
  });
  const startAgain = () => {
    share.reset();
    create.reset();
  };
  const footer = (
    <>
      <ErrorBanner error={share.error} />
      {share.data === "copied" && <Banner icon="copy-outline" title={t("invite.copied")} />}
      <Button
        icon="share-outline"
        label={t("invite.share")}
        onPress={() => share.mutate(message)}
      />
    </>
  );
  return (
    <Page {...header} footer={footer}>
      <Heading>{describe(chosen).label}</Heading>
      <Text kind="quiet">{describe(chosen).detail}</Text>
      <InviteCard invite={invite} address={address} />
      <Button kind="plain" label={t("invite.another")} onPress={startAgain} />
    </Page>
  );
};

export default InvitePage;
