import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../components/icon/icon";
import { useIsCramped } from "../components/page/cramped";
import type { TabRoutes } from "../helpers/routes";
import CheckInPage from "../pages/checkIn/checkInPage";
import { useSignedIn } from "../state/account/useSignedIn";
import { useTheme } from "../themes/useTheme";
import {
  DashboardPage,
  HistoryPage,
  InsightsPage,
  SessionsPage,
  SettingsPage,
} from "./deferredPages";
import { ScreenBoundary } from "./screenBoundary";

const Tabs = createBottomTabNavigator<TabRoutes>();

const TABS = {
  CheckIn: { label: "tabs.checkIn", icon: "sunny" },
  History: { label: "tabs.history", icon: "calendar" },
  Dashboard: { label: "tabs.dashboard", icon: "people" },
  Sessions: { label: "tabs.sessions", icon: "stopwatch" },
  Insights: { label: "tabs.insights", icon: "bulb" },
  Settings: { label: "tabs.settings", icon: "settings" },
} as const;

const BAR_HEIGHT = 56;

const TabBar = (props: BottomTabBarProps) => {
  const isCramped = useIsCramped();
  const bar = <BottomTabBar {...props} />;
  // On a phone the bar makes way for any keyboard by itself.
  if (Platform.OS !== "web") return bar;
  return (
    <View role="navigation" style={isCramped && { display: "none" }}>
      {bar}
    </View>
  );
};

export const TabNavigator = () => {
  const { t } = useTranslation();
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isAthlete = useSignedIn().me.role === "athlete";
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      screenOptions={({ route }) => {
        const { label, icon } = TABS[route.name];
        return {
          title: t(label),
          headerShown: false,
          tabBarHideOnKeyboard: true,
          // As in the system's own tab bars; large text gets the long-press viewer on iOS.
          tabBarAllowFontScaling: false,
          tabBarActiveTintColor: theme.name === "dark" ? theme.accent : theme.highlight,
          tabBarInactiveTintColor: theme.quiet,
          tabBarLabelStyle: { fontFamily: "System", fontSize: 12, lineHeight: 16 },
          tabBarStyle: { height: BAR_HEIGHT + bottom, borderTopWidth: 0, elevation: 0 },
          tabBarIcon: ({ focused, color }) => (
            <Icon name={focused ? icon : `${icon}-outline`} size={24} color={String(color)} />
          ),
        };
      }}
    >
      {isAthlete ? (
        <>
          <Tabs.Screen name="CheckIn" component={CheckInPage} />
          <Tabs.Screen name="History" component={HistoryPage} />
        </>
      ) : (
        <>
          <Tabs.Screen name="Dashboard" component={DashboardPage} />
          <Tabs.Screen name="Sessions" component={SessionsPage} />
          <Tabs.Screen name="Insights" component={InsightsPage} />
        </>
      )}
      <Tabs.Screen name="Settings" component={SettingsPage} />
    </Tabs.Navigator>
  );
};
