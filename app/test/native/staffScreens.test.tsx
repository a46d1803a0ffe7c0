import type { Me } from "@athlete-monitor/domain/api/accounts";
import type { FlagChip } from "@athlete-monitor/domain/api/flags";
import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import i18next from "i18next";
import DateTimePickerModal from "react-native-modal-datetime-picker";
import Share from "react-native-share";
import { explainFlag } from "../../src/components/flagChip/explainFlag";
import { RatingForm } from "../../src/components/rating/ratingForm";
import { DiskFailure, Refusal } from "../../src/helpers/failures";
import "../../src/locales/i18n";
import DashboardPage from "../../src/pages/dashboard/dashboardPage";
import InvitePage from "../../src/pages/invite/invitePage";
import SessionFormPage from "../../src/pages/sessions/sessionForm/sessionFormPage";
import { queryClient } from "../../src/state/queryClient";
import { SignedInContext } from "../../src/state/useSignedIn";
import { openWorkspace } from "../../src/state/workspace";

const ATHLETE_ID = "00000000-0000-4000-8000-000000000001";
const me: Me = {
  user: { id: "coach", email: "coach@example.test", displayName: "Coach" },
  team: { id: "team", name: "U18 Squad", sport: "Football", timezone: "Europe/London" },
  role: "owner",
  canResetPassword: false,
};
const lowWellness: FlagChip = {
  id: "flag",
  date: "2026-03-09",
  kind: "low_wellness",
  value: 11,
  status: "open",
  acknowledgedAt: null,
  total: 11,
  usual: 18,
  painArea: null,
  editedTo: null,
  syncedLate: false,
  checkedInLate: false,
  days: 1,
};

const Stack = createStackNavigator();

/** Draws a screen as a phone would. The browser tests cover the calls against the real server. */
const show = async (Screen, answerTo = jest.fn()) => {
  const workspace = await openWorkspace("https://monitor.example.test", me, jest.fn());
  const call = jest.fn(async (name, request) => answerTo(name, request));
  const signedIn = { ...workspace, me, client: { ...workspace.client, call } };
  await renderAsync(
    <QueryClientProvider client={queryClient}>
      <SignedInContext value={signedIn}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Shown" component={Screen} />
            <Stack.Screen name="Session">{() => null}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </SignedInContext>
    </QueryClientProvider>,
  );
  return { call, signedIn };
};

const press = async (role, name) => fireEventAsync.press(await screen.findByRole(role, { name }));

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2026-03-09T07:00:00Z") }));
afterEach(() => queryClient.clear());

test("the dashboard acknowledges a flag with one tap, and forgets everything once refused", async () => {
  let isRefused = false;
  const card = {
    athleteId: ATHLETE_ID,
    displayName: "Athlete 01",
    wellnessTotal: 11,
    hasComment: false,
    yesterdayLoad: 630,
    acwr: 1.503,
    riskBand: "high",
    unrated: 2,
    flags: [lowWellness],
  };
  const { call, signedIn } = await show(DashboardPage, () => {
    if (isRefused) throw new Refusal(403, { code: "forbidden", message: "Forbidden" });
    return { date: "2026-03-09", checkedIn: 1, rosterSize: 1, cards: [card] };
  });
  expect(await screen.findByText("ACWR 1.51 high, 2 unrated")).toBeOnTheScreen();
  await press("button", /11, usually 18/);
  expect(call).toHaveBeenCalledWith("acknowledgeFlag", {
    params: { id: "flag" },
    body: { withEarlier: true },
  });
  expect(signedIn.lastDashboard.get()?.dashboard.cards).toEqual([card]);

  isRefused = true;
  await act(() => queryClient.invalidateQueries());
  await screen.findByText("You no longer have access to this");
  expect(screen.queryByText("Athlete 01")).toBeNull();
  expect(signedIn.lastDashboard.get()).toBeNull();
});

test.each([
  [{ usual: null }, "11"],
  [{ editedTo: 19 }, "11, usually 18, edited, now 19"],
  [{ syncedLate: true, status: "resolved" }, "11, usually 18, synced late, resolved"],
  [{ kind: "pain_reported", total: null, painArea: "Left knee", days: 3 }, "Left knee, 3 days"],
  [
    { kind: "pain_reported", total: null, painArea: "Neck", editedTo: 19 },
    "Neck, edited, now no pain",
  ],
  [{ kind: "high_acwr", total: null, value: 1.6 }, "60% above the 4-week average"],
  [{ kind: "missing_checkin", total: null, days: 4 }, "4 days"],
  [{ kind: "missing_checkin", total: null, days: 4, checkedInLate: true }, "checked in late"],
] as const)("a flag with %j reads: %s", (change, words) => {
  expect(explainFlag(i18next.t, { ...lowWellness, ...change })).toBe(words);
});

test("an invite opens the share sheet with the code and the address signed in to", async () => {
  await show(InvitePage, (name) =>
    name === "config"
      ? { magicLinks: false, publicUrl: null }
      : { code: "K7M2QX", role: "staff", maxUses: 1, expiresAt: "2026-03-16T07:00:00Z" },
  );
  await press("radio", /One staff member/);
  await press("button", "Create code");
  await press("button", "Share");
  expect(jest.mocked(Share.open).mock.lastCall?.[0].message).toMatch(
    /U18 Squad.*https:\/\/monitor\.example\.test.*K7M2QX/s,
  );
});

test("a new session takes its date from the phone's picker", async () => {
  const members = [{ userId: ATHLETE_ID, displayName: "Athlete 01", role: "athlete" }];
  const { call } = await show(SessionFormPage, (_, request) => request?.body ?? { members });
  await press("button", /^Date/);
  const picker = screen.UNSAFE_getByType(DateTimePickerModal);
  await fireEventAsync(picker, "confirm", new Date("2026-03-08T12:00:00Z"));
  await press("checkbox", /Everyone/);
  await press("button", "Increase: Planned minutes");
  await press("button", "Save session");
  expect(call.mock.calls.find(([name]) => name === "createSession")?.[1].body).toMatchObject({
    date: "2026-03-08",
    plannedMinutes: 65,
    athleteIds: [ATHLETE_ID],
  });
});

test("a rating that cannot be stored says so and keeps the form", async () => {
  const onSave = jest.fn().mockRejectedValue(new DiskFailure("full"));
  const load = {
    id: "load",
    athleteId: ATHLETE_ID,
    rpe: null,
    minutes: 90,
    load: 0,
    updatedAt: null,
  };
  await show(() => (
    <RatingForm load={{ ...load, status: "pending" }} skipLabel="Skip" onSave={onSave} />
  ));
  expect(screen.queryByRole("radio", { checked: true })).toBeNull();
  await press("radio", /Very hard/);
  await fireEventAsync.changeText(screen.getByLabelText("Minutes"), " 80 ");
  await press("button", "Save rating");

  await screen.findByText(/^Not saved/);
  expect(onSave.mock.lastCall[0]).toEqual({ rpe: 7, minutes: 80 });
  expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(/Very hard/);
  expect(screen.getByText("560")).toBeOnTheScreen();
});
