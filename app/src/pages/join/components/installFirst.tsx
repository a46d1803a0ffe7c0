import { inviteLink } from "@athlete-monitor/domain/links";
import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button/button";
import { CopyLinkButton } from "../../../components/install/copyLinkButton";
import { HomeScreenSteps, isInstallAskedAtom } from "../../../components/install/homeScreenSteps";
import { PhoneAppButton } from "../../../components/install/phoneAppButton";
import { Text } from "../../../components/text/text";
import { InviteFrame, type WayInProps } from "./inviteFrame";

/** The installed app should start from this address. The code is shown for an iPhone that drops it. */
export const InstallFirst = ({ invite: { code, serverUrl }, heading }: WayInProps) => {
  const { t } = useTranslation();
  const setIsInstallAsked = useSetAtom(isInstallAskedAtom);
  return (
    <InviteFrame>
      {heading}
      <Text>{t("install.why")}</Text>
      <HomeScreenSteps lastStep={t("install.thenJoin")} />
      <Text kind="quiet">{t("install.ifAsked", { code })}</Text>
      <CopyLinkButton label={t("install.copyInvite")} link={inviteLink(serverUrl, code)} />
      <Button kind="plain" label={t("install.skip")} onPress={() => setIsInstallAsked(false)} />
      <PhoneAppButton kind="plain" link={{ kind: "invite", secret: code }} />
    </InviteFrame>
  );
};
