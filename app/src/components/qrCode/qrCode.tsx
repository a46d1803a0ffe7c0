import qrcode from "qrcode-generator";
import { useMemo } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { useQrCodeStyles } from "./qrCodeStyles";

/** The blank border that a scanner needs, in modules. */
const QUIET_ZONE = 4;
/** The library's word for the smallest version that holds the text. */
const SMALLEST = 0;

/** One path for all dark modules, as separate squares would show hairlines between them. */
const draw = (value: string) => {
  const code = qrcode(SMALLEST, "M");
  // The library keeps one byte of each character, so anything beyond ASCII is escaped.
  code.addData(value.replace(/[^ -~]+/g, encodeURIComponent));
  code.make();
  const places = Array.from({ length: code.getModuleCount() }, (_, index) => index);
  const squares = places.flatMap((row) =>
    places
      .filter((column) => code.isDark(row, column))
      .map((column) => `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`),
  );
  return { path: squares.join(""), side: places.length + 2 * QUIET_ZONE };
};

interface QrCodeProps {
  /** A link. */
  value: string;
  /** What a screen reader says in its place. */
  label: string;
}

/** Black on white in both themes, since not every scanner reads the reverse. */
export const QrCode = ({ value, label }: QrCodeProps) => {
  const styles = useQrCodeStyles();
  const { path, side } = useMemo(() => draw(value), [value]);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill="#FFFFFF" />
        <Path d={path} fill="#000000" />
      </Svg>
    </View>
  );
};
