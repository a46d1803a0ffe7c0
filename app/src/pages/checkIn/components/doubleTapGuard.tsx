import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

const DOUBLE_TAP_MS = 400;
const styles = StyleSheet.create({ untouchable: { pointerEvents: "none" } });

interface DoubleTapGuardProps {
  /** Each new number above 0 means that the children have just appeared or scrolled. */
  cue: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Takes no touch for a moment, while a tap may still be meant for what was there before. */
export const DoubleTapGuard = ({ cue, style, children }: DoubleTapGuardProps) => {
  const [settledCue, setSettledCue] = useState(0);
  useEffect(() => {
    if (cue === settledCue) return;
    const timer = setTimeout(() => setSettledCue(cue), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [cue, settledCue]);
  return (
    <View collapsable={false} style={[style, cue !== settledCue && styles.untouchable]}>
      {children}
    </View>
  );
};
