import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { textScale } from "../../device/host";
import { useTextStyles } from "./textStyles";

interface TextProps extends NativeTextProps {
  kind?: keyof ReturnType<typeof useTextStyles>;
}

export const Text = ({ kind = "body", style, ...props }: TextProps) => {
  const styles = useTextStyles();
  const { fontSize, lineHeight } = styles[kind];
  // A browser has no such limit of its own. On a phone this is always 1.
  const limit = Math.min(1, (props.maxFontSizeMultiplier ?? textScale) / textScale);
  const limited = limit < 1 && { fontSize: fontSize * limit, lineHeight: lineHeight * limit };
  return <NativeText style={[styles[kind], limited, style]} {...props} />;
};

/** The teal line over a section. */
export const Heading = ({ kind = "heading", ...props }: TextProps) => (
  <Text kind={kind} role="heading" aria-level={2} {...props} />
);
