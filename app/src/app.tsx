import { isAnswered } from "@athlete-monitor/domain/answered";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { SafeAreaProvider, initialWindowMetrics } from "react-native-safe-area-context";
import { CopyByHandDialog } from "./components/dialog/copyByHandDialog";
import { applyAppearance } from "./device/appearance";
import { protectFromEviction } from "./device/disk";
import { OverlayHost } from "./device/overlay";
import { SecondTapGate } from "./device/secondTapGate";
import { GestureRoot } from "./device/touchTrack";
import "./locales/i18n";
import { Crash } from "./navigators/crash";
import { InviteDialog, NewPasswordPrompt } from "./navigators/deferredPages";
import { linking } from "./navigators/linking";
import { RootNavigator } from "./navigators/rootNavigator";
import { SignInLinkDialog, openedLinkAtom } from "./pages/signIn/components/signInLinkDialog";
import { followInviteLinks, invitationViewAtom } from "./state/team/invitation";
import { queryClient } from "./state/network/queryClient";
import { restoreSignIn, signedInAtom, type SignedIn } from "./state/account/signedIn";
import { inBackground, report } from "./state/store";
import { useKeepInSync } from "./state/useKeepInSync";
import { usePushRegistration } from "./state/notifications/usePushRegistration";
import { useRecords } from "./state/athlete/useRecords";
import { useReminders } from "./state/notifications/useReminders";
import { SignedInContext } from "./state/account/useSignedIn";
import { ThemeContext, themeAtom, useTheme } from "./themes/useTheme";

// At load, so that the disk is being read while React starts.
followInviteLinks();
void restoreSignIn();

/** Around what the screens can do without. Its failure is reported, and stops nothing else. */
const Contained = ({ children }: { children: ReactNode }) => (
  <ErrorBoundary fallback={null} onError={report}>
    {children}
  </ErrorBoundary>
);

const AthleteTasks = () => {
  useReminders();
  const hasCheckedIn = useRecords().entries.some(isAnswered);
  // Not at first launch, because some browsers ask the user.
  useEffect(() => {
    if (hasCheckedIn) inBackground(protectFromEviction());
  }, [hasCheckedIn]);
  return null;
};

const MemberTasks = ({ isAthlete }: { isAthlete: boolean }) => {
  usePushRegistration();
  return (
    isAthlete && (
      <Contained>
        <AthleteTasks />
      </Contained>
    )
  );
};

interface SignedInProps {
  signedIn: SignedIn;
}

/** What runs behind the screens for a signed-in user. */
const BackgroundTasks = ({ signedIn }: SignedInProps) => {
  useKeepInSync(signedIn);
  const { role } = signedIn.me;
  return (
    role && (
      <Contained>
        <MemberTasks isAthlete={role === "athlete"} />
      </Contained>
    )
  );
};

/** Once begun it stays, so that a form is not taken away when the right to reset runs out. */
const PasswordPrompt = ({ signedIn: { me } }: SignedInProps) => {
  const [isDue, setIsDue] = useState(false);
  if (me.canResetPassword && !isDue) setIsDue(true);
  return isDue && <NewPasswordPrompt />;
};

const Screens = () => {
  const signedIn = useAtomValue(signedInAtom);
  const invitationView = useAtomValue(invitationViewAtom);
  // The password prompt waits for the server, and would then cover the link that was just opened.
  const hasLinkDialog = useAtomValue(openedLinkAtom) !== null || invitationView === "dialog";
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

  if (signedIn === undefined) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <SignedInContext value={signedIn}>
        <NavigationContainer
          theme={navigationTheme}
          linking={linking}
          documentTitle={{ formatter: () => t("common.appName") }}
        >
          <OverlayHost />
          <RootNavigator />
          {signedIn && (
            <Contained key={signedIn.folder}>
              <BackgroundTasks signedIn={signedIn} />
            </Contained>
          )}
          {signedIn && !hasLinkDialog && (
            <Contained key={signedIn.me.user.id}>
              <PasswordPrompt signedIn={signedIn} />
            </Contained>
          )}
          {invitationView === "dialog" && (
            <Contained>
              <InviteDialog />
            </Contained>
          )}
          <SignInLinkDialog />
          <CopyByHandDialog />
        </NavigationContainer>
      </SignedInContext>
    </QueryClientProvider>
  );
};

const App = () => {
  const theme = useAtomValue(themeAtom);
  return (
    <ThemeContext value={theme}>
      <GestureRoot style={{ flex: 1, backgroundColor: theme.page }}>
        <SecondTapGate>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ErrorBoundary FallbackComponent={Crash}>
              <Screens />
            </ErrorBoundary>
          </SafeAreaProvider>
        </SecondTapGate>
      </GestureRoot>
    </ThemeContext>
  );
};

export default App;
