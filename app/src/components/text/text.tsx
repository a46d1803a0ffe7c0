import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from "react";
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { textScale } from "../../device/host";
import { isolateParts, splitAtIsolates } from "../../helpers/direction";
import { useTextStyles } from "./textStyles";

interface TextProps extends NativeTextProps {
  kind?: keyof ReturnType<typeof useTextStyles>;
}

const OWN_DIRECTION = { dir: "auto" } as NativeTextProps;

/** A browser isolates words by an element, so that no mark is in what its user selects and copies. */
const withDirections = (words: ReactNode): ReactNode => {
  if (typeof words !== "string") return words;
  const marked = isolateParts(words);
  const pieces = splitAtIsolates(marked);
  if (Platform.OS !== "web" || pieces.length === 1) return marked;
  return pieces.map((piece, index) => (
    <NativeText key={index} {...(index % 2 === 1 && OWN_DIRECTION)}>
      {piece}
    </NativeText>
  ));
};

/**
 * A browser that translates the page replaces its text nodes. React copes where the words are all
 * that an element holds. Words beside other children would stop changing, and crash on removal.
 */
const wordsApart = (children: ReactNode): ReactNode =>
  Children.map(children, (child) => {
    if (typeof child !== "object") return <NativeText>{withDirections(child)}</NativeText>;
    const isFragment = isValidElement<PropsWithChildren>(child) && child.type === Fragment;
    return isFragment ? wordsApart(child.props.children) : child;
  });

/** Text in the style of the text around it. A component that goes inside a text returns this. */
export const Words = ({ children, ...props }: NativeTextProps) => (
  <NativeText {...props}>
    {typeof children === "object" ? wordsApart(children) : withDirections(children)}
  </NativeText>
);

export const Text = ({ kind = "body", style, ...props }: TextProps) => {
  const styles = useTextStyles();
  const { fontSize, lineHeight } = styles[kind];
  // A browser has no such limit of its own. On a phone this is always 1.
  const limit = Math.min(1, (props.maxFontSizeMultiplier ?? textScale) / textScale);
  const limited = limit < 1 && { fontSize: fontSize * limit, lineHeight: lineHeight * limit };
  return <Words style={[styles[kind], limited, style]} {...props} />;
};

/** The teal line over a section. */
export const Heading = ({ kind = "heading", ...props }: TextProps) => (
  <Text kind={kind} role="heading" aria-level={2} {...props} />
);
