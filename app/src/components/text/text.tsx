import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { useTextStyles } from "./textStyles";

interface TextProps extends NativeTextProps {
  kind?: keyof ReturnType<typeof useTextStyles>;
}

export const Text = ({ kind = "body", style, ...props }: TextProps) => {
  const styles = useTextStyles();
  return <NativeText style={[styles[kind], style]} {...props} />;
};

/** The teal line over a section. */
export const Heading = ({ kind = "heading", ...props }: TextProps) => (
  <Text kind={kind} role="heading" aria-level={2} {...props} />
);
