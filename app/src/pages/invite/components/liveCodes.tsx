import type { LiveInvite } from "@athlete-monitor/domain/api/teams";
import { useTranslation } from "react-i18next";
import { Row } from "../../../components/list/row";
import { Section } from "../../../components/list/section";
import { NotLoaded } from "../../../components/notLoaded/notLoaded";
import { useFormats } from "../../../locales/useFormats";
import { audienceOf } from "../audiences";

interface LiveCodesProps {
  invites: LiveInvite[] | undefined;
  error: Error | null;
  onOpen: (invite: LiveInvite) => void;
}

export const LiveCodes = ({ invites, error, onOpen }: LiveCodesProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  if (!invites) return <NotLoaded query={{ error }} />;
  if (invites.length === 0) return null;
  return (
    <Section title={t("invite.live")}>
      {invites.map((invite) => (
        <Row
          key={invite.code}
          title={[t(`invite.audiences.${audienceOf(invite)}.name`), invite.groupName]
            .filter(Boolean)
            .join(" · ")}
          detail={t("invite.liveDetail", {
            code: invite.code,
            name: invite.authorName,
            until: formats.moment(invite.expiresAt),
          })}
          onPress={() => onOpen(invite)}
        />
      ))}
    </Section>
  );
};
