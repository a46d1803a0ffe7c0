import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useTheme } from "../../themes/useTheme";
import { useEmptyStateStyles } from "./emptyStateStyles";

export const Loading = () => {
  const { t } = useTranslation();
  const styles = useEmptyStateStyles();
  const theme = useTheme();
  return (
    <View style={styles.centre}>
      <ActivityIndicator size="large" color={theme.accent} aria-label={t("common.loading")} />
    </View>
  );
};
