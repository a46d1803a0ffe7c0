import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaProvider, initialWindowMetrics } from "react-native-safe-area-context";
import { applyAppearance } from "./device/appearance";
import { protectFromEviction } from "./device/disk";
import { GestureRoot } from "./device/touchTrack";
import "./locales/i18n";
import { RootNavigator } from "./navigators/rootNavigator";
import { linking } from "./navigators/routes";
import { SignInLinkDialog } from "./pages/signIn/components/signInLinkDialog";
import { queryClient } from "./state/queryClient";
import { restoreSession, sessionAtom, type Session } from "./state/session";
import { inBackground } from "./state/store";
import { useKeepInSync } from "./state/useKeepInSync";
import { usePushRegistration } from "./state/usePushRegistration";
import { useRecords } from "./state/useRecords";
import { useReminders } from "./state/useReminders";
import { SessionContext } from "./state/useSession";
import { useTheme } from "./themes/useTheme";

// At load, so that the disk is being read while React starts.
void restoreSession();

const AthleteDuties = () => {
  useReminders();
  usePushRegistration();
  const hasCheckedIn = useRecords().entries.length > 0;
  // Not at first launch, because some browsers ask the user.
  useEffect(() => {
    if (hasCheckedIn) inBackground(protectFromEviction());
  }, [hasCheckedIn]);
  return null;
};

interface DutiesProps {
  session: Session;
}

/** What runs behind the screens for a signed-in user. */
const Duties = ({ session }: DutiesProps) => {
  useKeepInSync(session);
  return session.me.role === "athlete" && <AthleteDuties />;
};

const App = () => {
  const session = useAtomValue(sessionAtom);
  const theme = useTheme();
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const isDark = theme.name === "dark";

  useEffect(() => {
    applyAppearance({ isDark, language, pageColor: theme.page, barColor: theme.card });
  }, [isDark, language, theme]);

  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: theme.page, card: theme.card } };
  }, [isDark, theme]);

  return (
    <GestureRoot style={{ flex: 1, backgroundColor: theme.page }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {session !== undefined && (
          <QueryClientProvider client={queryClient}>
            <SessionContext value={session}>
              <NavigationContainer
                theme={navigationTheme}
                linking={linking}
                documentTitle={{ formatter: () => t("common.appName") }}
              >
                <RootNavigator />
                {session && <Duties key={session.folder} session={session} />}
                <SignInLinkDialog />
              </NavigationContainer>
            </SessionContext>
          </QueryClientProvider>
        )}
      </SafeAreaProvider>
    </GestureRoot>
  );
};

export default App;
