import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormats } from "../../locales/useFormats";
import { IconButton, type IconButtonProps } from "../button/iconButton";
import { Text } from "../text/text";
import { usePageInsets } from "./pageRoom";
import { usePageStyles } from "./pageStyles";

export interface HeaderProps {
  title: string;
  /** Shown quietly at the right. */
  date?: CalendarDate;
  hasBack?: boolean;
  action?: Omit<IconButtonProps, "kind">;
  isWide?: boolean;
  /** For a table, which has a use for more than `isWide` gives. */
  isFullWidth?: boolean;
}

export const Header = ({ title, date, hasBack, action, isWide, isFullWidth }: HeaderProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = usePageStyles();
  const navigation = useNavigation();
  const { top, left, right } = usePageInsets();
  return (
    <View
      role="banner"
      style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View
        style={[
          styles.headerRow,
          isWide ? styles.wideColumn : styles.column,
          isFullWidth && styles.fullColumn,
        ]}
      >
        {hasBack && (
          <View style={styles.back}>
            <IconButton icon="arrow-back" label={t("common.back")} onPress={navigation.goBack} />
          </View>
        )}
        <View style={styles.titles}>
          <Text
            kind="title"
            role="heading"
            aria-level={1}
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
            style={styles.title}
          >
            {title}
          </Text>
          {date && (
            <Text kind="quiet" maxFontSizeMultiplier={1.3}>
              {formats.day(date)}
            </Text>
          )}
        </View>
        {action && (
          <View style={styles.action}>
            <IconButton {...action} />
          </View>
        )}
      </View>
    </View>
  );
};
