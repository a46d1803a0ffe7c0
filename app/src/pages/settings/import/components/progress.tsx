import { ActivityIndicator, View } from "react-native";
import { Text } from "../../../../components/text/text";
import { useTheme } from "../../../../themes/useTheme";
import { useImportStyles } from "../importPageStyles";

/** The server does not say how far it has got, so this has no percentage. */
export const Progress = ({ words }: { words: string }) => {
  const styles = useImportStyles();
  const theme = useTheme();
  return (
    <View role="status" style={styles.line}>
      <ActivityIndicator aria-hidden color={theme.highlight} />
      <Text kind="strong" style={styles.words}>
        {words}
      </Text>
    </View>
  );
};
