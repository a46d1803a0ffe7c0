import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { Platform, View, type ViewStyle } from "react-native";
import { Button } from "../components/button/button";
import { EmptyState } from "../components/emptyState/emptyState";
import { describeError } from "../helpers/describeError";

const Crash = ({ error, resetErrorBoundary }: FallbackProps) => {
  const { t } = useTranslation();
  return (
    <EmptyState title={t("errors.crashed")} detail={describeError(t, error)}>
      <Button label={t("common.retry")} onPress={resetErrorBoundary} />
    </EmptyState>
  );
};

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
