import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { useTheme } from "../../themes/useTheme";
import { Text } from "../text/text";
import { KEY_SIZE } from "./chartMarks";
import { useDayChartStyles } from "./dayChartStyles";

interface UsualLineProps {
  from: number;
  to: number | string;
  y: number;
}

export const UsualLine = ({ from, to, y }: UsualLineProps) => (
  <Line x1={from} x2={to} y1={y} y2={y} stroke={useTheme().quiet} strokeDasharray="3 3" />
);

interface UsualKeyProps {
  usual: number;
}

/** Names the line. It stands outside the drawing, where no value can run through it. */
export const UsualKey = ({ usual }: UsualKeyProps) => {
  const { t } = useTranslation();
  const styles = useDayChartStyles();
  return (
    <View style={styles.keyed}>
      <Svg aria-hidden {...KEY_SIZE}>
        <UsualLine from={0} to={KEY_SIZE.width} y={KEY_SIZE.height / 2} />
      </Svg>
      <Text kind="quiet">{t("chart.usual", { usual })}</Text>
    </View>
  );
};
