import type { Me } from "@athlete-monitor/domain/api/accounts";
import { allParticulars, type FlagChip } from "@athlete-monitor/domain/api/flags";
import { datesEnding } from "@athlete-monitor/domain/calendar";
import { NO_CONCERNS } from "@athlete-monitor/domain/concerns";
import { USUAL_WEEK } from "@athlete-monitor/domain/teamWeek";
import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import { Dimensions, StyleSheet } from "react-native";
import { atom } from "jotai";
import DateTimePickerModal from "react-native-modal-datetime-picker";
import Share from "react-native-share";
import { Path } from "react-native-svg";
import { Ratio } from "../../src/components/staffCard/risk/ratio";
import { FlagLines } from "../../src/components/staffCard/flagLines/flagLines";
import { RatingForm } from "../../src/components/rating/ratingForm";
import { OverlayHost } from "../../src/device/overlay";
import { DiskFailure, Refusal, Unreachable } from "../../src/helpers/failures";
import "../../src/locales/i18n";
import { EarlierFlags } from "../../src/pages/athlete/components/earlierFlags";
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
  talked: null,
  usual: 18,
  week: [18, 19, null, 17, 18, 18, 11],
  sameAnswers: 1,
  checkedInAt: "2026-03-09T06:42:00Z",
};
const dashboard = {
  date: "2026-03-09",
  checkedIn: 1,
  expected: 1,
  rosterSize: 1,
  cards: [card],
  groups: [],
};

const Stack = createStackNavigator();

/** Draws a screen as a phone would. The browser tests cover the calls against the real server. */
const show = async (Screen, answerTo = jest.fn(), ownSync = {}) => {
  const workspace = await openWorkspace("https://monitor.example.test", me, jest.fn());
  // Every other screen reads the dashboard too, for its banner.
  const call = jest.fn(async (name, request) =>
    name === "dashboard" && Screen !== DashboardPage ? dashboard : answerTo(name, request),
  );
  const sync = { ...workspace.sync, ...ownSync };
  const signedIn = { ...workspace, me, sync, client: { ...workspace.client, call } };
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

test("Weeks names each figure's column for a screen reader, and offers no printing", async () => {
  const counts = { wellnessMean: 20, checkIns: 7, expected: 7, daysOut: 0, daysModified: 0 };
  const weeks = ["02-09", "02-16", "02-23", "03-02", "03-09"].map((day) => ({
    ...counts,
    from: `2026-${day}`,
    load: day === "03-02" ? 900 : 500,
  }));
  const rows = [{ athleteId: ATHLETE_ID, displayName: "Athlete 01", weeks }];
  await show(DashboardPage, (name) =>
    name === "weeks" ? { today: "2026-03-09", rows } : dashboard,
  );
  await press("tab", "Weeks");
  expect(await screen.findAllByLabelText(/^Load 2 Mar.*900, above their usual week/)).toHaveLength(
    2,
  );
  expect(screen.queryByRole("button", { name: "Print" })).toBeNull();
});

const showCard = async (change: object, answer = jest.fn()) => {
  const server = { card: { ...card, ...change } };
  const { call } = await show(DashboardPage, (name, request) => {
    if (name === "dashboard") return { ...dashboard, cards: [server.card] };
    return name === "card" ? { date: dashboard.date, card: server.card } : answer(name, request);
  });
  await screen.findByText("Athlete 01");
  return { call, server };
};

test("a card has the time, the week and the difference from the usual, and repeats no figure", async () => {
  const lowAnswers = [{ item: "soreness", score: 1, usual: 4 }];
  const lowAnswer = { ...lowWellness, id: "answer", kind: "low_answer", total: null, lowAnswers };
  await showCard({ flags: [lowWellness, lowAnswer], sameAnswers: 12 });
  expect(screen.getByText("06:42 · Same answers 12 times")).toBeOnTheScreen();
  expect(screen.getByText("−7 vs usual")).toBeOnTheScreen();
  const week = "Last 7 days: Tue 18, Wed 19, Thu none, Fri 17, Sat 18, Sun 18, Mon 11";
  const [, line] = screen.getByLabelText(week).findAllByType(Path);
  expect(line.props.d.match(/[ML]/g).join("")).toBe("MLMLLL");
  expect(screen.getByText("Low wellness")).toBeOnTheScreen();
  expect(screen.queryByText(/usually/)).toBeNull();
});

test("only a ratio that warns has a colour", async () => {
  const bands = ["low", "optimal", "caution"];
  await show(() =>
    bands.map((band) => <Ratio key={band} acwr={null} riskBand={band} unrated={0} />),
  );
  const colourOf = (band) => StyleSheet.flatten(screen.getByText(band).props.style).color;
  expect(colourOf("optimal")).toBe(colourOf("low"));
  expect(colourOf("caution")).not.toBe(colourOf("low"));
});

test("We talked waits for a settled card, says when it fails, and reads as done after a lost reply", async () => {
  const request = { ...lowWellness, kind: "wants_to_talk", total: null, isNew: false };
  const answer = jest.fn().mockRejectedValue(new Unreachable("no answer"));
  const { server } = await showCard({ flags: [request], isNew: false }, answer);
  const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText("Wants to talk · Ongoing")).toBeOnTheScreen();
  await press("button", "We talked");
  expect(answer).not.toHaveBeenCalled();

  await settle();
  await press("button", "We talked");
  await screen.findByText(/^Can.t reach the server/);
  const params = { id: ATHLETE_ID };
  expect(answer.mock.calls).toEqual([["markTalked", { params, body: { version: "shown" } }]]);

  const talked = { at: "2026-03-09T07:05:00Z", byName: "Physio" };
  server.card = { ...server.card, flags: [], talked };
  await act(() => queryClient.invalidateQueries());
  await screen.findByText("Physio talked with them · 07:05");
  expect(screen.queryByText(/^Can.t reach the server/)).toBeNull();
  await press("button", "Undo We talked");
  expect(answer).toHaveBeenCalledTimes(1);

  await settle();
  await press("button", "Undo We talked");
  expect(answer).toHaveBeenLastCalledWith("undoTalked", { params, body: { talkedAt: talked.at } });
});

test("a card stays in its place after a talk, so that its Undo does not move away", async () => {
  const request = { ...lowWellness, kind: "wants_to_talk", total: null, isNew: false };
  const calm = { ...card, flags: [], isNew: false };
  const asking = { ...calm, athleteId: "asking", displayName: "Athlete 02", flags: [request] };
  let cards = [asking, calm];
  await show(DashboardPage, () => ({ ...dashboard, cards }));
  await screen.findByText("We talked");

  cards = [calm, { ...asking, flags: [], talked: { at: "2026-03-09T07:05:00Z", byName: "Coach" } }];
  await act(() => queryClient.invalidateQueries());
  await screen.findByText("Undo");
  expect(screen.getAllByText(/^Athlete 0/)[0]).toHaveTextContent("Athlete 02");
});

test("on the athlete's page eleven days of one pain are left to its spell, but for a day that was worse", async () => {
  const dates = datesEnding("2026-03-08", 13).filter((date) => date !== "2026-03-01");
  const flags = dates.slice(0, 11).map((date) => ({
    ...allParticulars({ painAreas: date === "2026-03-03" ? ["knee_left", "neck"] : ["knee_left"] }),
    ...{ id: date, date, kind: "pain_reported", status: "resolved", editedTo: null },
    canTrain: date === dates[0] ? "no" : "yes",
  }));
  const entries = dates.map((date) => ({ ...card.entry, date }));
  const season = { range: "fourWeeks", days: dates.map((date) => ({ date })), flags, entries };
  await show(() => <EarlierFlags season={season} card={null} today="2026-03-09" />);
  expect(screen.getByText(/^Pain · /)).toHaveTextContent("Pain · Left knee. Cannot train");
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
  [
    other("pain_reported", {
      ...knee,
      parts: [{ name: "knee_left", days: 4, changes: ["same", "better", "worse"] }],
    }),
    "Pain · Left knee, 4 days: same, better, worse",
  ],
  [
    other("pain_reported", { ...knee, parts: [{ name: "knee_left", days: 1, backAfterDays: 12 }] }),
    "Pain · Left knee (back after 12 days)",
  ],
  [
    other("wellness_slide", { value: 5, usual: 20, days: 3 }),
    "Sliding · Low on 5 of 7 days, usually 20",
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

test.each([
  [null, "https://monitor.example.test"],
  ["https://public.example.test", "https://public.example.test"],
])(
  "with the public address %s, an invite's share sheet links to %s",
  async (publicUrl, address) => {
    await show(InvitePage, (name) =>
      name === "config"
        ? { magicLinks: false, publicUrl }
        : name === "invites"
          ? { invites: [] }
          : { code: "K7M2QX", role: "staff", maxUses: 1, expiresAt: "2026-03-16T07:00:00Z" },
    );
    await press("radio", /One staff member/);
    await press("button", "Create code");
    await press("button", "Share");
    expect(jest.mocked(Share.open).mock.lastCall?.[0].message).toMatch(
      new RegExp(`U18 Squad.*${address}/app/join#code=K7M2QX`, "s"),
    );
  },
);

test("a new session takes its date from the phone's picker, and its start from the keypad", async () => {
  const athletes = [{ athleteId: ATHLETE_ID, displayName: "Athlete 01", statuses: [] }];
  const copy = { from: "2026-03-02", to: "2026-03-16", athletes, groups: [], sessions: [] };
  const saveSession = jest.fn().mockResolvedValue("session");
  await show(SessionFormPage, undefined, { pitchSideAtom: atom(copy), saveSession });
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
  expect(saveSession.mock.lastCall[1]).toMatchObject({
    date: "2026-03-08",
    startTime: "07:30",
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
