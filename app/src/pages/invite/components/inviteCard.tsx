import { useTranslation } from "react-i18next";
import { View, useWindowDimensions } from "react-native";
import { useSpokenOnIos } from "../../../components/banner/useSpokenOnIos";
import { Card } from "../../../components/card/card";
import { Fact } from "../../../components/card/fact";
import { QrCode } from "../../../components/qrCode/qrCode";
import { Text } from "../../../components/text/text";
import { useFormats } from "../../../locales/useFormats";
import { useHasLargeText } from "../../../themes/useTheme";
import type { ShownInvite } from "../audiences";
import { useInviteStyles } from "../invitePageStyles";

/** Six wide letters at the largest size need this much of a screen. */
const WIDTH_FOR_HERO = 390;

interface InviteCardProps {
  invite: ShownInvite;
  link: string;
}

export const InviteCard = ({ invite, link }: InviteCardProps) => {
  const { t } = useTranslation();
  const styles = useInviteStyles();
  const formats = useFormats();
  const hasLargeText = useHasLargeText();
  useSpokenOnIos(`${t("invite.code")} ${invite.code}`);
  const isRoomy = useWindowDimensions().width >= WIDTH_FOR_HERO && !hasLargeText;
  return (
    <Card>
      <QrCode value={link} label={t("invite.qrCode")} />
      <View accessible role="status" aria-live="polite">
        <Text kind="quiet" style={styles.centred}>
          {t("invite.code")}
        </Text>
        <Text selectable testID="invite-code" kind={isRoomy ? "hero" : "large"} style={styles.code}>
          {invite.code}
        </Text>
      </View>
      <Text selectable testID="invite-link" kind="caption" style={styles.centred}>
        {link}
      </Text>
      <Fact label={t("invite.usesLeft")} value={formats.number(invite.usesLeft)} />
      <Fact label={t("invite.validUntil")} value={formats.moment(invite.expiresAt)} />
    </Card>
  );
};
