import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { Platform, View, type ViewStyle } from "react-native";
import { Crash } from "./crash";

interface ScreenBoundaryProps {
  children: ReactNode;
}

// A browser keeps covered screens in the page, where the Tab key would still reach them.
const COVERED = Platform.select({ web: { visibility: "hidden" } as ViewStyle });

/** A screen that fails leaves the others working. */
export const ScreenBoundary = ({ children }: ScreenBoundaryProps) => (
  <View style={[{ flex: 1 }, !useIsFocused() && COVERED]}>
    <ErrorBoundary FallbackComponent={Crash}>{children}</ErrorBoundary>
  </View>
);
