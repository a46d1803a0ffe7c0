import { Children, type ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { textScale } from "../../device/host";
import { useTextStyles } from "./textStyles";

interface TextProps extends NativeTextProps {
  kind?: keyof ReturnType<typeof useTextStyles>;
}

/**
 * A browser that translates the page replaces its text nodes. React copes where the words are all
 * that an element holds. Words beside other children would stop changing, and crash on removal.
 */
const withWordsApart = (children: ReactNode) =>
  Array.isArray(children)
    ? Children.map(children as ReactNode[], (child) =>
        typeof child === "object" ? child : <NativeText>{child}</NativeText>,
      )
    : children;

export const Text = ({ kind = "body", style, children, ...props }: TextProps) => {
  const styles = useTextStyles();
  const { fontSize, lineHeight } = styles[kind];
  // A browser has no such limit of its own. On a phone this is always 1.
  const limit = Math.min(1, (props.maxFontSizeMultiplier ?? textScale) / textScale);
  const limited = limit < 1 && { fontSize: fontSize * limit, lineHeight: lineHeight * limit };
  return (
    <NativeText style={[styles[kind], limited, style]} {...props}>
      {withWordsApart(children)}
    </NativeText>
  );
};

/** The teal line over a section. */
export const Heading = ({ kind = "heading", ...props }: TextProps) => (
  <Text kind={kind} role="heading" aria-level={2} {...props} />
);
