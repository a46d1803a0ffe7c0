// The whole app on the native preset, for an athlete who is signed in.
import { PAIN_AREAS, PAIRED_AREAS, areaName } from "@athlete-monitor/domain/pain";
import { NO_CONCERNS } from "@athlete-monitor/domain/concerns";
import { TOKENS, launch } from "./launch";

const entryOf = (date: string, body: object) => ({
  ...NO_CONCERNS,
  ...body,
  date,
  total: 15,
  painArea: null,
  syncedLate: true,
  seen: false,
  reply: null,
});

test("a screen reader adjusts a slider and hears its value", async () => {
  const { screen, step, act } = await launch("2026-03-09T07:00:00Z");
  const fatigue = await screen.findByRole("adjustable", { name: "How tired are you?" });
  // iOS takes its traits from `role` where there is one, and has none for "slider".
  expect(fatigue.props.role).toBeUndefined();
  expect(fatigue).toHaveAccessibilityValue({ text: "Fatigue, not answered" });
  await step(fatigue, "increment");
  await step(fatigue, "increment");
  expect(fatigue).toHaveAccessibilityValue({ text: "Fatigue, 4 of 5, fresh" });
  // Without this handler, VoiceOver's double tap is a touch in the middle of the track.
  await act(async () => fatigue.props.onAccessibilityTap());
  expect(screen.getByLabelText("Total 4 of 25")).toBeOnTheScreen();
});

test("with no signal, a check-in goes to the disk and says so", async () => {
  const { screen, queue, checkIn } = await launch("2026-03-09T07:00:00Z");
  await checkIn();
  expect(await screen.findByText("Saved offline")).toBeOnTheScreen();
  expect(await queue()).toMatchObject([{ date: "2026-03-09", payload: { mood: 3 } }]);
  const spoken = require("react-native").AccessibilityInfo.announceForAccessibilityWithOptions;
  expect(spoken).toHaveBeenCalledWith(expect.stringMatching(/^Saved offline/), { queue: true });
});

test("a queued check-in outlives a killed app, and is sent once at a later launch", async () => {
  const first = await launch("2026-03-09T23:50:00Z");
  await first.checkIn();
  const offline = await launch("2026-03-09T23:55:00Z", { stored: await first.kill() });
  expect(await offline.screen.findByText("Today's total")).toBeOnTheScreen();
  expect(await offline.screen.findByText("Saved offline")).toBeOnTheScreen();
  const [queued] = await offline.queue();

  const save = jest.fn((body) => ({ applied: true, entry: entryOf("2026-03-09", body) }));
  const routes = { "PUT /wellness/2026-03-09": save };
  const online = await launch("2026-03-10T07:00:00Z", { stored: await offline.kill(), routes });
  await online.waitFor(async () => expect(await online.queue()).toEqual([]));
  expect(save).toHaveBeenCalledTimes(1);
  const [body, headers] = save.mock.lastCall;
  expect(body).toMatchObject({ writeId: queued.id, mood: 3, sleepHours: 7 });
  expect(body.updatedAt).toMatch(/^2026-03-09T23:5/);
  expect(headers.authorization).toBe(`Bearer ${TOKENS.accessToken}`);
});

test("pain, illness and a request to talk are spoken as selected, and Submit waits for Can you train", async () => {
  const { screen, fire, step, queue } = await launch("2026-03-09T07:00:00Z");
  const press = async (name: string) => fire.press(await screen.findByRole("button", { name }));
  for (const slider of await screen.findAllByRole("adjustable")) await step(slider, "increment");
  const answers = ["6 hours", "I feel ill", "I'd like to talk", "Left knee", "Head"];
  await press("Pain");
  const sideless: string[] = [...PAIRED_AREAS];
  const offered = PAIN_AREAS.filter((area) => !sideless.includes(area));
  for (const area of offered) {
    const name = areaName(area, "en");
    expect(screen.queryByLabelText(name) ?? screen.getByText(name)).toBeOnTheScreen();
  }
  for (const name of answers) await press(name);
  await fire.changeText(screen.getByLabelText("In your own words"), "Since the match");
  for (const name of answers) expect(screen.getByRole("button", { name })).toBeSelected();

  await press("Submit");
  expect(screen.getByText("Still to answer: Can you train?")).toBeOnTheScreen();
  await press("With limits");
  await press("Submit");
  expect(await screen.findByText("Left knee, Head; Since the match")).toBeOnTheScreen();
  expect(await queue()).toMatchObject([
    { payload: { sleepHours: 6, ill: true, wantsToTalk: true, canTrain: "limited" } },
  ]);
});

test("in London on 24 and 25 October 2026 the reminders are at 07:00Z and then 08:00Z", async () => {
  const { expectReminders } = await launch("2026-10-24T05:00:00Z");
  await expectReminders(["2026-10-24T07:00", "2026-10-25T08:00"]);
});

test("after a check-in at 07:30 there is no reminder today and one tomorrow", async () => {
  const { checkIn, expectReminders } = await launch("2026-03-09T07:30:00Z");
  await expectReminders(["2026-03-09T08:00"]);
  await checkIn();
  await expectReminders(["2026-03-10T08:00"]);
});

test("a check-in clears the reminders that are showing, and leaves a reply", async () => {
  const { checkIn, shown, comeToFront, expectReminders, waitFor } =
    await launch("2026-03-09T09:00:00Z");
  ["check-in-reminder-1", "check-in-reminder-2", "reminder", "reply"].forEach((id) =>
    shown.add(id),
  );
  await comeToFront();
  await expectReminders(["2026-03-10T08:00"]);
  expect(shown.size).toBe(4);
  await checkIn();
  await waitFor(() => expect([...shown]).toEqual(["reply"]));
});

test("reminders move when the phone changes zone", async () => {
  const { comeToFront, expectReminders, flyTo } = await launch("2026-03-09T05:00:00Z");
  await expectReminders(["2026-03-09T08:00"]);
  flyTo("Europe/Athens");
  await comeToFront();
  await expectReminders(["2026-03-09T06:00", "2026-03-10T06:00"]);
});

test("reminders follow a new time, a day off, a break and an absence as each arrives", async () => {
  const { act, disk, expectReminders } = await launch("2026-03-09T05:00:00Z");
  await expectReminders(["2026-03-09T08:00", "2026-03-10T08:00"]);
  const { store } = require("../../src/state/store");
  const { refreshMe, signedInAtom } = require("../../src/state/account/signedIn");
  const signedIn = store.get(signedInAtom);
  const week = { reminderTime: "06:45", cutOffTime: "07:30", daysOff: [3] };
  const team = {
    ...signedIn.me.team,
    ...week,
    weeks: [{ ...week, from: "2026-03-10" }],
    breaks: [{ from: "2026-03-12", to: "2026-03-13" }],
  };
  const away = { status: "away", from: "2026-03-10", until: "2026-03-14", note: null };
  const answers = {
    me: { ...signedIn.me, team },
    metrics: { days: [], statuses: [away], since: "2026-03-09" },
    ownLoads: { loads: [] },
    heldWrites: { writeIds: [], dataDeletedAt: null },
  };
  jest.spyOn(signedIn.client, "call").mockImplementation(async (name) => answers[name]);

  await act(() => refreshMe());
  await expectReminders(["2026-03-09T08:00", "2026-03-10T06:45", "2026-03-14T06:45"]);
  await act(() => signedIn.downloadRecords());
  await expectReminders(["2026-03-09T08:00", "2026-03-15T06:45"]);
  expect(JSON.parse(await disk.read("account")).data.me.team).toEqual(team);
});

test("a tap on the reminder opens the check-in", async () => {
  const { screen, fire, act, notifee } = await launch("2026-03-09T08:00:30Z");
  await fire.press(await screen.findByText("History"));
  expect(screen.queryAllByRole("adjustable")).toHaveLength(0);
  const { EventType } = require("@notifee/react-native");
  const press = { type: EventType.PRESS, detail: { notification: { id: "check-in-reminder-1" } } };
  await act(() => notifee.onBackgroundEvent.mock.calls[0][0](press));
  expect(await screen.findAllByRole("adjustable")).toHaveLength(5);
});

test("a tap on a push that launched the app opens its screen", async () => {
  const { screen } = await launch("2026-03-09T18:00:00Z", { tappedPush: "rating" });
  expect(await screen.findByRole("heading", { name: "Rate session" })).toBeOnTheScreen();
});
