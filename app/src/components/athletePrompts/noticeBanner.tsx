import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Banner } from "../banner/banner";
import { Text } from "../text/text";
import type { Notice } from "./notices";

const styles = StyleSheet.create({ last: { paddingBottom: 12 } });

interface NoticeBannerProps {
  notice: Notice;
  onRead?: () => void;
}

export const NoticeBanner = ({
  notice: { icon, title, detail, text },
  onRead,
}: NoticeBannerProps) => {
  const { t } = useTranslation();
  const actions = onRead && [{ label: t("notices.read"), onPress: onRead }];
  return (
    <Banner {...{ icon, title, detail, actions }}>
      <Text selectable style={!onRead && styles.last}>
        {text}
      </Text>
    </Banner>
  );
};
