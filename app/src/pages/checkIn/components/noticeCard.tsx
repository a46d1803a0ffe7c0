import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SIZES } from "../../../themes/theme";
import { themedStyles, useHasLargeText } from "../../../themes/useTheme";
import { useSpokenOnIos } from "../../../components/banner/useSpokenOnIos";
import { Button } from "../../../components/button/button";
import { Card } from "../../../components/card/card";
import { Icon } from "../../../components/icon/icon";
import { Text } from "../../../components/text/text";
import type { Notice } from "../../../components/athletePrompts/notices";

const useStyles = themedStyles((theme) => ({
  card: { backgroundColor: theme.raised, paddingVertical: 12, gap: 6 },
  head: { flexDirection: "row", alignItems: "center", gap: SIZES.gap },
  titles: { flex: 1 },
  read: { alignSelf: "flex-end", marginVertical: -8, marginRight: -8 },
}));

interface NoticeCardProps {
  notice: Notice;
  onRead?: () => void;
}

export const NoticeCard = ({ notice: { icon, title, detail, text }, onRead }: NoticeCardProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  useSpokenOnIos(title);
  return (
    <Card role="status" aria-live="polite" style={styles.card}>
      <View style={styles.head}>
        {!hasLargeText && <Icon name={icon} />}
        <View style={styles.titles}>
          <Text kind="strong">{title}</Text>
          {detail && <Text kind="quiet">{detail}</Text>}
        </View>
      </View>
      <Text selectable>{text}</Text>
      {onRead && (
        <Button kind="plain" label={t("notices.read")} onPress={onRead} style={styles.read} />
      )}
    </Card>
  );
};
