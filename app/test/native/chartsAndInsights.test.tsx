import type { Insight } from "@athlete-monitor/domain/api/insights";
import { datesEnding } from "@athlete-monitor/domain/calendar";
import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { TotalsChart } from "../../src/components/dayChart/totalsChart";
import { InsightBody } from "../../src/components/insight/insightBody";
import { GestureRoot } from "../../src/device/touchTrack";
import "../../src/locales/i18n";

const TODAY = "2026-03-09";
const week = datesEnding("2026-03-07", 7).map((date) => ({ date, total: 20 }));
const entries = [...week, { date: TODAY, total: 11 }];

const showChart = (days: number, shown = entries) =>
  renderAsync(
    <GestureRoot style={{ flex: 1 }}>
      <TotalsChart label="Total" entries={shown} today={TODAY} days={days} />
    </GestureRoot>,
  );

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2026-03-09T07:00:00Z") }));

test("a screen reader steps through a chart's days, and stops at the last", async () => {
  await showChart(28);
  const chart = screen.getByLabelText("Total. Usual 20");
  await fireEventAsync(chart, "layout", { nativeEvent: { layout: { width: 300 } } });
  const after = async (actionName: string) => {
    await fireEventAsync(chart, "accessibilityAction", { nativeEvent: { actionName } });
    return chart;
  };
  expect(await after("increment")).toHaveAccessibilityValue({ text: /9 Mar: 11$/ });
  expect(await after("decrement")).toHaveAccessibilityValue({ text: /8 Mar: none$/ });
  expect(await after("decrement")).toHaveAccessibilityValue({ text: /7 Mar: 20$/ });
});

test("the sparkline names the usual once seven check-ins come before today's", async () => {
  await showChart(7, entries.slice(1));
  expect(screen.queryByText(/Usual/)).toBeNull();
  await showChart(7);
  expect(screen.getByText("Usual 20")).toBeOnTheScreen();
});

test("a name in an insight is a link to that athlete, unless their page is open", async () => {
  const insight: Insight = {
    id: "insight",
    athleteId: null,
    athleteName: null,
    createdAt: `${TODAY}T07:00:00Z`,
    severity: "act",
    text: "Ana and Bea",
    parts: [
      { text: "Ana", athleteId: "ana" },
      { text: " and ", athleteId: null },
      { text: "Bea", athleteId: "bea" },
    ],
    figures: [
      { text: "Caio", athleteId: "caio" },
      { text: ": mood 1 on 9 March.", athleteId: null },
    ],
    inputsFrom: "2026-02-09",
    inputsTo: TODAY,
    status: "ready",
    source: "model",
  };
  const Stack = createStackNavigator<{ Shown: undefined; Athlete: { athleteId: string } }>();
  await renderAsync(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Shown">
          {() => <InsightBody insight={insight} openAthleteId="ana" />}
        </Stack.Screen>
        <Stack.Screen name="Athlete">
          {({ route }) => <Text>{`Page of ${route.params.athleteId}`}</Text>}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  expect(screen.getByText("Ana and Bea")).toBeOnTheScreen();
  expect(screen.getByText("Caio: mood 1 on 9 March.")).toBeOnTheScreen();
  expect(screen.getAllByRole("link")).toHaveLength(2);
  await fireEventAsync.press(screen.getByRole("link", { name: "Bea" }));
  expect(await screen.findByText("Page of bea")).toBeOnTheScreen();
});
