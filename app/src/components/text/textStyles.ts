import { textScale } from "../../device/host";
import { themedStyles } from "../../themes/useTheme";

export const font = (size: number, color: string, fontWeight: "400" | "700" = "400") => ({
  fontSize: size * textScale,
  lineHeight: Math.round(size * 1.3) * textScale,
  fontWeight,
  color,
});

export const useTextStyles = themedStyles((theme) => ({
  /** The one large number of a screen. */
  hero: font(56, theme.highlight, "700"),
  large: font(26, theme.highlight, "700"),
  title: font(20, theme.text, "700"),
  heading: font(16, theme.highlight, "700"),
  strong: font(16, theme.text, "700"),
  body: font(16, theme.text),
  value: font(16, theme.highlight, "700"),
  quiet: font(14, theme.quiet),
  caption: font(12, theme.quiet),
}));
