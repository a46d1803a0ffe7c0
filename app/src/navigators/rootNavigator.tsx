import { isStaff } from "@athlete-monitor/domain/roles";
import { createStackNavigator } from "@react-navigation/stack";
import { useAtomValue } from "jotai";
import { useContext } from "react";
import { areZonesKnownAt } from "../device/timeZone";
import type { StackRoutes } from "../helpers/routes";
import { invitationViewAtom } from "../state/team/invitation";
import { SignedInContext } from "../state/account/useSignedIn";
import { clockAtom } from "../state/team/useToday";
import {
  AthletePage,
  GroupPage,
  ImportPage,
  InvitePage,
  JoinPage,
  OwnSessionPage,
  RateEveryonePage,
  RateSessionPage,
  SessionPage,
  SessionFormPage,
  RosterPage,
  SettingsPage,
  SignInPage,
  TeamSetupPage,
} from "./deferredPages";
import { ScreenBoundary } from "./screenBoundary";
import { ZonesRunOut } from "./zonesRunOut";
import { TabNavigator } from "./tabNavigator";

const Stack = createStackNavigator<StackRoutes>();

// Without the flex, a long page grows the document in a browser and takes the footer with it.
const screenOptions = { headerShown: false, cardStyle: { flex: 1 } };

const areZonesKnownAtom = clockAtom(areZonesKnownAt);

/** A user has only the screens of their role, so no address or stale state can show another's. */
export const RootNavigator = () => {
  const signedIn = useContext(SignedInContext);
  const role = signedIn?.me.role ?? null;
  const areZonesKnown = useAtomValue(areZonesKnownAtom);
  const isJoining = useAtomValue(invitationViewAtom) === "page";
  // Signing in needs no zone, and corrects a device's wrong clock.
  if (role && !areZonesKnown) return <ZonesRunOut />;
  return (
    <Stack.Navigator
      screenOptions={screenOptions}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    >
      {isJoining && <Stack.Screen name="Join" component={JoinPage} />}
      {!signedIn && !isJoining && <Stack.Screen name="SignIn" component={SignInPage} />}
      {signedIn && !isJoining && (
        <Stack.Group navigationKey={signedIn.folder}>
          {role ? (
            <Stack.Screen name="Tabs" component={TabNavigator} />
          ) : (
            <>
              <Stack.Screen name="TeamSetup" component={TeamSetupPage} />
              <Stack.Screen name="Account" component={SettingsPage} />
            </>
          )}
          {role === "athlete" && <Stack.Screen name="RateSession" component={RateSessionPage} />}
          {role === "athlete" && <Stack.Screen name="OwnSession" component={OwnSessionPage} />}
          {isStaff(role) && (
            <>
              <Stack.Screen name="Invite" component={InvitePage} />
              <Stack.Screen name="Athlete" component={AthletePage} />
              <Stack.Screen name="Session" component={SessionPage} />
              <Stack.Screen name="RateEveryone" component={RateEveryonePage} />
              <Stack.Screen name="SessionForm" component={SessionFormPage} />
              <Stack.Screen name="Roster" component={RosterPage} />
              <Stack.Screen name="Group" component={GroupPage} />
              <Stack.Screen name="Import" component={ImportPage} />
            </>
          )}
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
};
