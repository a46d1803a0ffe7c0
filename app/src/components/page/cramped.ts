import { atom, useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";
import { Dimensions, Keyboard } from "react-native";

/** With less than this, the header, the main action and the tab bar leave no room for a field. */
const LEAST_HEIGHT = 240;

/** The height above the keyboard. In a browser the window itself shrinks. */
const heightAtom = atom(Infinity);
heightAtom.onMount = (setHeight) => {
  const readWindow = () => setHeight(Dimensions.get("window").height);
  readWindow();
  const listeners = [
    Dimensions.addEventListener("change", readWindow),
    Keyboard.addListener("keyboardDidHide", readWindow),
    Keyboard.addListener("keyboardDidShow", ({ endCoordinates }) => {
      // A keyboard that floats has no place at the bottom.
      if (endCoordinates.screenY > 0) setHeight(endCoordinates.screenY);
    }),
  ];
  return () => listeners.forEach((listener) => listener.remove());
};

const focusedFieldsAtom = atom(0);
const isCrampedAtom = atom((get) => get(heightAtom) < LEAST_HEIGHT && get(focusedFieldsAtom) > 0);

/** Whether a field is being typed in with so little room that the bars must give way to it. */
export const useIsCramped = (): boolean => useAtomValue(isCrampedAtom);

export const useRoomToType = (isFocused: boolean): void => {
  const setCount = useSetAtom(focusedFieldsAtom);
  useEffect(() => {
    if (!isFocused) return;
    setCount((count) => count + 1);
    return () => setCount((count) => count - 1);
  }, [isFocused, setCount]);
};
