import { atom, useAtomValue, useSetAtom } from "jotai";
import { useId, useLayoutEffect, type ReactNode } from "react";
import { Keyboard, Modal, StyleSheet, View } from "react-native";

interface OverlayProps {
  label: string;
  /** Called for Back, Escape and a screen reader's own gesture, while this one is on top. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** In the order in which they opened. */
const overlaysAtom = atom<ReadonlyMap<string, OverlayProps>>(new Map());

/**
 * Draws its children over the whole app, for as long as it is rendered. A phone draws them in
 * `OverlayHost`, so they have only the contexts that the host has or that they bring along.
 */
export const Overlay = (props: OverlayProps): ReactNode => {
  const id = useId();
  const setOverlays = useSetAtom(overlaysAtom);
  useLayoutEffect(() => setOverlays((all) => new Map(all).set(id, props)));
  useLayoutEffect(() => {
    // Typing must not go on in a field that is now covered.
    Keyboard.dismiss();
    return () => setOverlays((all) => new Map([...all].filter(([other]) => other !== id)));
  }, [id, setOverlays]);
  return null;
};

/**
 * The app's one Modal. On iOS a second one beside it is never shown, and closing one together with
 * another inside it can leave an empty one that takes every touch.
 */
export const OverlayHost = (): ReactNode => {
  const overlays = [...useAtomValue(overlaysAtom)];
  const top = overlays.at(-1)?.[1];
  if (!top) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={top.onRequestClose}
    >
      {overlays.map(([id, overlay]) => (
        <View
          key={id}
          aria-label={overlay.label}
          aria-hidden={overlay !== top}
          onAccessibilityEscape={overlay.onRequestClose}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {overlay.children}
        </View>
      ))}
    </Modal>
  );
};
