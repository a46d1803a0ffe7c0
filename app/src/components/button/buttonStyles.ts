import { SIZES } from "../../themes/theme";
import { themedStyles } from "../../themes/useTheme";

const centred = { alignItems: "center", justifyContent: "center" } as const;
export const circle = (size: number) => ({
  ...centred,
  width: size,
  height: size,
  borderRadius: size / 2,
});

export const useButtonStyles = themedStyles((theme) => ({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  dimmed: { opacity: 0.55 },
  button: {
    ...centred,
    flexDirection: "row",
    gap: 8,
    paddingVertical: 8,
    borderRadius: SIZES.radius,
  },
  label: { textAlign: "center", flexShrink: 1 },
  filled: { minHeight: 50, paddingHorizontal: 16, backgroundColor: theme.accent },
  outlined: { minHeight: 50, paddingHorizontal: 16, borderWidth: 2, borderColor: theme.accent },
  plain: { paddingHorizontal: 8 },
  small: centred,
  smallLabel: { color: theme.highlight, fontWeight: "700" },
  dense: { minWidth: SIZES.pointerTarget, minHeight: SIZES.pointerTarget },
  bare: circle(SIZES.touchTarget),
  ring: { ...circle(SIZES.touchTarget), borderWidth: 2, borderColor: theme.accent },
  floating: {
    ...circle(60),
    position: "absolute",
    right: SIZES.pageMargin,
    bottom: SIZES.pageMargin,
    backgroundColor: theme.accent,
  },
}));
