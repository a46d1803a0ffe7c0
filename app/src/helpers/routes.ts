import type { NavigatorScreenParams } from "@react-navigation/native";
import type { StackScreenProps } from "@react-navigation/stack";

export type TabRoutes = {
  CheckIn: undefined;
  History: undefined;
  Dashboard: undefined;
  Sessions: undefined;
  Insights: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  Join: undefined;
  TeamSetup: undefined;
  /** Settings, for a user who has no tabs because they have no team. */
  Account: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  RateSession: undefined;
  /** An athlete's own session. It is new, unless it has an `id`. */
  OwnSession: { id?: string } | undefined;
  Invite: undefined;
  /** `lastDay` is when a former member left, which is where their charts end. */
  Athlete: { athleteId: string; lastDay?: string };
  Session: { sessionId: string };
  RateEveryone: { sessionId: string };
  /** New, unless it has a `sessionId`. `athleteId` preselects one athlete, and `copyOf` a session's plan. */
  SessionForm: { sessionId?: string; athleteId?: string; copyOf?: string } | undefined;
  Roster: undefined;
  /** New, unless it has a `groupId`. */
  Group: { groupId?: string } | undefined;
  Import: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with the library's
    interface RootParamList extends StackRoutes {}
  }
}
