import type { LinkingOptions } from "@react-navigation/native";
import { Platform } from "react-native";
import type { StackRoutes } from "../helpers/routes";

/** Gives screens an address in a browser, so that its Back button and a reload work. */
export const linking: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === "web",
  prefixes: [],
  config: {
    path: "app",
    initialRouteName: "Tabs",
    screens: {
      SignIn: "sign-in",
      Join: "join",
      TeamSetup: "team",
      Account: "account",
      Tabs: {
        screens: {
          CheckIn: "check-in",
          History: "history",
          Dashboard: "dashboard",
          Sessions: "sessions",
          Insights: "insights",
          Settings: "settings",
        },
      },
      RateSession: "rate",
      OwnSession: "own-session",
      Invite: "invite",
      Athlete: "athletes/:athleteId",
      Session: "sessions/:sessionId",
      RateEveryone: "sessions/:sessionId/rate",
      SessionForm: "session-form",
      Roster: "roster",
      Group: "group",
      Import: "import",
    },
  },
};
