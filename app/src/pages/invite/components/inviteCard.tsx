import type { Invite } from "@athlete-monitor/domain/api/teams";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Card } from "../../../components/card/card";
import { Fact } from "../../../components/card/fact";
import { Text } from "../../../components/text/text";
import { useFormats } from "../../../locales/useFormats";
import { useHasLargeText } from "../../../themes/useTheme";
import { useInviteStyles } from "../invitePageStyles";

/** Six wide letters at the largest size need this much of a screen. */
const WIDTH_FOR_HERO = 390;

interface InviteCardProps {
  invite: Invite;
  address: string;
}

export const InviteCard = ({ invite, address }: InviteCardProps) => {
  const { t } = useTranslation();
  const styles = useInviteStyles();
  const formats = useFormats();
  const hasLargeText = useHasLargeText();
  const isRoomy = useWindowDimensions().width >= WIDTH_FOR_HERO && !hasLargeText;
  return (
    <Card role="status" aria-live="polite">
      <Text kind="quiet" style={styles.centred}>
        {t("invite.code")}
      </Text>
      <Text selectable testID="invite-code" kind={isRoomy ? "hero" : "large"} style={styles.code}>
        {invite.code}
      </Text>
      <Fact label={t("invite.server")} value={address} />
      <Fact label={t("invite.validUntil")} value={formats.moment(invite.expiresAt)} />
    </Card>
  );
};
