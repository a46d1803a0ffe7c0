import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../components/icon/icon";
import { useIsCramped } from "../components/page/cramped";
import type { TabRoutes } from "../helpers/routes";
import CheckInPage from "../pages/checkIn/checkInPage";
import { useSignedIn } from "../state/account/useSignedIn";
import { SIZES } from "../themes/theme";
import { useIsWide, useTheme } from "../themes/useTheme";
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
const SIDE_PADDING = 2;

const usePlacement = (): BottomTabNavigationOptions => {
  const { bottom, left } = useSafeAreaInsets();
  if (!useIsWide()) {
    return {
      tabBarHideOnKeyboard: true,
      tabBarStyle: { height: BAR_HEIGHT + bottom, borderTopWidth: 0, elevation: 0 },
    };
  }
  return {
    tabBarPosition: "left",
    // Only this variant puts labels under the icons at the side, which keeps the bar narrow.
    tabBarVariant: "material",
    tabBarLabelPosition: "below-icon",
    tabBarActiveBackgroundColor: "transparent",
    tabBarStyle: {
      width: SIZES.sideTabs + left,
      paddingStart: SIDE_PADDING + left,
      paddingEnd: SIDE_PADDING,
      borderRightWidth: 0,
    },
  };
};

const TabBar = (props: BottomTabBarProps) => {
  const isCramped = useIsCramped();
  const isAtSide = useIsWide();
  const bar = <BottomTabBar {...props} />;
  // On a phone the bar makes way for any keyboard by itself.
  if (Platform.OS !== "web") return bar;
  return (
    <View
      role="navigation"
      style={isAtSide ? { flexDirection: "row" } : isCramped && { display: "none" }}
    >
      {bar}
    </View>
  );
};

export const TabNavigator = () => {
  const { t } = useTranslation();
  const theme = useTheme();
  const placement = usePlacement();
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
          ...placement,
          // As in the system's own tab bars; large text gets the long-press viewer on iOS.
          tabBarAllowFontScaling: false,
          tabBarActiveTintColor: theme.name === "dark" ? theme.accent : theme.highlight,
          tabBarInactiveTintColor: theme.quiet,
          tabBarLabelStyle: { fontFamily: "System", fontSize: 12, lineHeight: 16 },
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
