import type { Me } from "@athlete-monitor/domain/api/accounts";
import { allParticulars, type FlagChip } from "@athlete-monitor/domain/api/flags";
import { NO_CONCERNS } from "@athlete-monitor/domain/concerns";
import { USUAL_WEEK } from "@athlete-monitor/domain/teamWeek";
import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import DateTimePickerModal from "react-native-modal-datetime-picker";
import Share from "react-native-share";
import { FlagLines } from "../../src/components/staffCard/flagLines/flagLines";
import { RatingForm } from "../../src/components/rating/ratingForm";
import { OverlayHost } from "../../src/device/overlay";
import { DiskFailure, Refusal } from "../../src/helpers/failures";
import "../../src/locales/i18n";
import DashboardPage from "../../src/pages/dashboard/dashboardPage";
import InvitePage from "../../src/pages/invite/invitePage";
import SessionFormPage from "../../src/pages/sessions/sessionForm/sessionFormPage";
import { queryClient } from "../../src/state/network/queryClient";
import { SignedInContext } from "../../src/state/account/useSignedIn";
import { openWorkspace } from "../../src/state/account/workspace";

const ATHLETE_ID = "00000000-0000-4000-8000-000000000001";
const me: Me = {
  user: { id: "coach", email: "coach@example.test", displayName: "Coach" },
  team: {
    id: "team",
    name: "U18 Squad",
    sport: "Football",
    timezone: "Europe/London",
    ...USUAL_WEEK,
    weeks: [],
    breaks: [],
    contact: null,
  },
  role: "owner",
  canResetPassword: false,
  dataDeletedAt: null,
  teamErasedAt: null,
};
const lowWellness: FlagChip = {
  ...allParticulars({}),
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
  parts: [],
  isNew: true,
};
const scores = { sleep: 3, fatigue: 3, soreness: 1, stress: 2, mood: 2, sleepHours: 7 };
const card = {
  athleteId: ATHLETE_ID,
  displayName: "Athlete 01",
  wellnessTotal: 11,
  hasComment: false,
  entry: { date: "2026-03-09", ...scores, ...NO_CONCERNS, total: 11, reply: null },
  lastCheckIn: { date: "2026-03-09", reply: null },
  freeDay: null,
  status: "available",
  statuses: [],
  statusVersion: "",
  yesterdayLoad: 630,
  acwr: 1.503,
  riskBand: "high",
  unrated: 2,
  flags: [lowWellness],
  isNew: true,
  version: "shown",
  mark: null,
};
const dashboard = { date: "2026-03-09", checkedIn: 1, expected: 1, rosterSize: 1, cards: [card] };

const Stack = createStackNavigator();

/** Draws a screen as a phone would. The browser tests cover the calls against the real server. */
const show = async (Screen, answerTo = jest.fn()) => {
  const workspace = await openWorkspace("https://monitor.example.test", me, jest.fn());
  // Every other screen reads the dashboard too, for its banner.
  const call = jest.fn(async (name, request) =>
    name === "dashboard" && Screen !== DashboardPage ? dashboard : answerTo(name, request),
  );
  const signedIn = { ...workspace, me, client: { ...workspace.client, call } };
  await renderAsync(
    <QueryClientProvider client={queryClient}>
      <SignedInContext value={signedIn}>
        <NavigationContainer>
          <OverlayHost />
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

test("the dashboard marks a card with one tap, and forgets everything once refused", async () => {
  let isRefused = false;
  const { call, signedIn } = await show(DashboardPage, (name) => {
    if (isRefused) throw new Refusal(403, { code: "forbidden", message: "Forbidden" });
    return name === "dashboard" ? dashboard : { date: dashboard.date, card };
  });
  expect(await screen.findByText("ACWR 1.51 high, 2 unrated")).toBeOnTheScreen();
  expect(screen.getByText("11 / 25 low")).toBeOnTheScreen();
  await press("button", "Mark seen");
  expect(call).toHaveBeenCalledTimes(1);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await press("button", "Mark seen");
  expect(call).toHaveBeenCalledWith("markCard", {
    params: { id: ATHLETE_ID },
    body: { version: "shown" },
  });
  expect(signedIn.lastDashboard.get()?.dashboard.cards).toEqual([card]);

  isRefused = true;
  await act(() => queryClient.invalidateQueries());
  await screen.findByText("You no longer have access to this");
  expect(screen.queryByText("Athlete 01")).toBeNull();
  expect(signedIn.lastDashboard.get()).toBeNull();
});

test("a tablet has the table, whose figures name their column for a screen reader", async () => {
  const phone = Dimensions.get("window");
  Dimensions.set({ window: { ...phone, width: 1180, fontScale: 1 } });
  await show(DashboardPage, () => dashboard);
  expect(await screen.findByHintText("Soreness")).toHaveTextContent("1poor");
  await press("button", "Mood");
  expect(screen.getByHintText("Sorted, ascending")).toHaveTextContent(/^Mood/);
  await act(() => Dimensions.set({ window: phone }));
});

const other = (kind: string, said: object = {}) => ({ kind, total: null, ...said });
const knee = { painAreas: ["knee_left"], parts: [{ name: "knee_left", days: 3 }] };

test.each([
  [{ usual: null }, "Low wellness · 11"],
  [{ editedTo: 19 }, "Low wellness · 11, usually 18, edited, now 19"],
  [{ syncedLate: true, days: 2 }, "Low wellness · 11, usually 18, 2 days, synced late"],
  [
    other("pain_reported", { ...knee, painWords: "since the match", canTrain: "limited" }),
    "Pain · Left knee, 3 days. “since the match”. Can train with limits",
  ],
  [
    other("pain_reported", { painWords: "Pescoço", editedTo: 19 }),
    "Pain · Neck, edited, now no pain",
  ],
  [other("wants_to_talk", { editedTo: 19 }), "Wants to talk · taken back in an edit"],
  [
    other("low_answer", { lowAnswers: [{ item: "sleepHours", score: 4.5, usual: 8 }] }),
    "Poor answer · Slept 4.5 h, usually 8",
  ],
  [other("high_acwr", { value: 1.6 }), "High load · 60% above the 4-week average"],
  [other("missing_checkin", { days: 4 }), "No check-in by 12:00 · 4 days"],
  [
    other("missing_checkin", { days: 4, checkedInLate: true }),
    "No check-in by 12:00 · checked in late",
  ],
  [other("travel_strain"), "Travel strain"],
])("a flag with %j reads: %s", async (change, words) => {
  await show(() => <FlagLines flags={[{ ...lowWellness, ...change }]} today="2026-03-09" />);
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test("an invite opens the share sheet with a link to the address signed in to", async () => {
  await show(InvitePage, (name) =>
    name === "config"
      ? { magicLinks: false, publicUrl: null }
      : name === "invites"
        ? { invites: [] }
        : { code: "K7M2QX", role: "staff", maxUses: 1, expiresAt: "2026-03-16T07:00:00Z" },
  );
  await press("radio", /One staff member/);
  await press("button", "Create code");
  await press("button", "Share");
  expect(jest.mocked(Share.open).mock.lastCall?.[0].message).toMatch(
    /U18 Squad.*https:\/\/monitor\.example\.test\/app\/join#code=K7M2QX/s,
  );
});

test("a new session takes its date from the phone's picker, and its start from the keypad", async () => {
  const members = [{ userId: ATHLETE_ID, displayName: "Athlete 01", role: "athlete" }];
  const { call } = await show(SessionFormPage, (name, request) =>
    name === "createSession"
      ? { ...request.body, loads: [{ athleteId: ATHLETE_ID }] }
      : { members },
  );
  await press("button", /^Date/);
  const picker = screen.UNSAFE_getByType(DateTimePickerModal);
  await fireEventAsync(picker, "confirm", new Date("2026-03-08T12:00:00Z"));
  await press("checkbox", /Everyone/);
  await press("button", "Increase: Planned minutes");
  const start = screen.getByLabelText(/^Start time/);
  await fireEventAsync.changeText(start, "7,30");
  await fireEventAsync(start, "blur");
  expect(start).toHaveDisplayValue("07:30");
  await press("button", "Save session");
  expect(call.mock.calls.find(([name]) => name === "createSession")?.[1].body).toMatchObject({
    date: "2026-03-08",
    startTime: "07:30",
    plannedMinutes: 65,
    athleteIds: [ATHLETE_ID],
  });
  expect(call).not.toHaveBeenCalledWith("changeSession", expect.anything());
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
    isByStaff: false,
    isDisputed: false,
    overruled: null,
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
