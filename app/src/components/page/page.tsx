import { atom, useSetAtom } from "jotai";
import { useRef, useState, type ReactNode } from "react";
import { KeyboardAvoidingView, Platform, ScrollView, View } from "react-native";
import { DockContext, type NoticesAtom } from "../banner/docking";
import { useIsCramped } from "./cramped";
import { Dock } from "./dock";
import { Header, type HeaderProps } from "./header";
import { usePageInsets } from "./pageRoom";
import { usePageStyles } from "./pageStyles";
import { RevealContext, useRevealer } from "./reveal";

/** The most of a page that its content's banners take. */
const NOTICES_SHARE = 0.45;

interface PageProps extends HeaderProps {
  children: ReactNode;
  /** Pinned above the keyboard and the tab bar: the screen's main action. */
  footer?: ReactNode;
  /** The children scroll by themselves, as a FlatList does. Give it `usePageStyles().content`. */
  isList?: boolean;
  /** Uses the width of a laptop. */
  isWide?: boolean;
}

/** The frame of every screen. Banners dock at the bottom, so they never move what a thumb aims at. */
export const Page = ({ children, footer, isList, isWide, ...header }: PageProps) => {
  const styles = usePageStyles();
  const insets = usePageInsets();
  const scroller = useRef<ScrollView>(null);
  const { contentRef, hold, scrollProps, keepPlace, minHeight } = useRevealer(scroller);
  const [notices] = useState<NoticesAtom>(() => atom<ReadonlyMap<string, ReactNode>>(new Map()));
  // An atom, so that measuring the page redraws only the banners, and nothing while there are none.
  const [noticesHeight] = useState(() => atom<number>());
  const setNoticesHeight = useSetAtom(noticesHeight);
  const whileTyping = useIsCramped() && styles.hidden;
  const column = [
    isWide ? styles.wideColumn : styles.column,
    header.isFullWidth && styles.fullColumn,
  ];
  const safeArea = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };

  return (
    <KeyboardAvoidingView
      behavior={Platform.OS === "web" ? undefined : "padding"}
      style={styles.page}
    >
      <View style={whileTyping}>
        <Header {...header} isWide={isWide} />
      </View>
      <View
        role="main"
        style={[styles.body, safeArea]}
        onLayout={({ nativeEvent }) => setNoticesHeight(nativeEvent.layout.height * NOTICES_SHARE)}
      >
        <DockContext value={notices}>
          {isList ? (
            <View style={[styles.body, column]}>{children}</View>
          ) : (
            <ScrollView
              ref={scroller}
              // So that a keyboard can scroll a page that holds only text.
              tabIndex={Platform.OS === "web" ? 0 : undefined}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.scrolled, { minHeight }]}
              {...scrollProps}
            >
              <View ref={contentRef} style={[styles.content, column]}>
                <RevealContext value={hold}>{children}</RevealContext>
              </View>
            </ScrollView>
          )}
        </DockContext>
        <View style={[column, whileTyping]}>
          <Dock notices={notices} maxHeight={noticesHeight} onShrink={keepPlace} />
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
};
