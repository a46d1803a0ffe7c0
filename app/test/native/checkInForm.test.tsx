// The check-in's form, in the whole app and with no signal.
import { TEXT_LIMITS } from "@athlete-monitor/domain/api/fields";
import { launch } from "./launch";

const MONDAY = "2026-03-09T07:00:00Z";
const TUESDAY = "2026-03-10T07:00:00Z";

const open = async (at: string, earlier?: { kill: () => Promise<object> }) => {
  const app = await launch(at, earlier && { stored: await earlier.kill() });
  const button = (name: string) => app.screen.findByRole("button", { name });
  return {
    ...app,
    button,
    press: async (...names: string[]) => {
      for (const name of names) await app.fire.press(await button(name));
    },
    type: async (label: string, text: string) =>
      app.fire.changeText(await app.screen.findByLabelText(label), text),
    saved: async () => (await app.queue()).at(-1).payload,
  };
};

const morningAfterPain = async (words: string) => {
  const monday = await open(MONDAY);
  await monday.press("Pain");
  await monday.type("In your own words", words);
  await monday.press("Yes");
  await monday.checkIn();
  return open(TUESDAY, monday);
};

test("the answer about yesterday's words and what is typed today never change each other", async () => {
  const { screen, press, type, button, checkIn, saved } = await morningAfterPain("rib");
  const today = "a shin that I cannot describe";
  await press("Gone: “rib”", "Pain");
  await type("In your own words", today);
  expect(await button("Gone: “rib”")).toBeSelected();
  await press("Gone: “rib”", "Worse: “rib”");
  expect(screen.getByLabelText("In your own words")).toHaveDisplayValue(today);

  await type("In your own words", "x".repeat(TEXT_LIMITS.painArea));
  expect(screen.getByText(/^Together with the earlier words/)).toBeOnTheScreen();
  await type("In your own words", today);
  await press("Yes");
  await checkIn();
  expect(await saved()).toMatchObject({
    painWords: `rib; ${today}`,
    painChanges: { words: "worse" },
  });
  expect(screen.getByText(`rib; ${today} (worse)`)).toBeOnTheScreen();

  await press("Edit");
  expect(await button("Worse: “rib”")).toBeSelected();
  expect(screen.getByLabelText("In your own words")).toHaveDisplayValue(today);
  await press("Gone: “rib”", "Save changes");
  expect(await screen.findByText("Pain gone")).toBeOnTheScreen();
  expect(await saved()).not.toHaveProperty("painChanges");
});

test("after midnight, an edit offers only what it had not sent", async () => {
  const monday = await open(MONDAY);
  await monday.press("Pain", "Left knee", "No", "Comment");
  await monday.type("Comment", "Exam today");
  await monday.checkIn();
  await monday.press("Edit", "I'd like to talk");

  const { screen, fire, press, button, checkIn, saved, waitFor } = await open(TUESDAY, monday);
  const offer = await button("Use for today");
  // A banner takes no touch until it has settled.
  await waitFor(async () => {
    await fire.press(offer);
    expect(offer).not.toBeOnTheScreen();
  });
  expect(screen.getByLabelText("No total yet")).toBeOnTheScreen();
  expect(await button("Same: Left knee")).not.toBeSelected();
  await press("Gone: Left knee");
  await checkIn();
  expect(await saved()).toMatchObject({
    wantsToTalk: true,
    comment: null,
    painAreas: [],
    canTrain: null,
  });
});

test("typed hours show how they were understood", async () => {
  const { screen, fire } = await open(MONDAY);
  const field = () => screen.getByPlaceholderText("?");
  await screen.findAllByRole("adjustable");
  for (const [typed, reading, kept] of [
    ["7.30", "7 h 30 min", "7.5"],
    ["7.3", "7 h 18 min", "7.3"],
  ]) {
    await fire.changeText(field(), typed);
    expect(screen.getByText(reading, { includeHiddenElements: true })).toBeOnTheScreen();
    await fire(field(), "blur");
    expect(field()).toHaveDisplayValue(kept);
  }
});

test("History does not say that there are no check-ins yet when all are old", async () => {
  const monday = await open(MONDAY);
  await monday.checkIn();
  const { screen, fire, act } = await open("2026-05-01T07:00:00Z", monday);
  await screen.findAllByRole("adjustable");
  const { store } = require("../../src/state/store");
  const signedIn = store.get(require("../../src/state/account/signedIn").signedInAtom);
  const answers = {
    metrics: { days: [], statuses: [], since: "2026-03-09" },
    ownLoads: { loads: [], ownSessions: [] },
    heldWrites: { writeIds: [], dataDeletedAt: null },
  };
  jest.spyOn(signedIn.client, "call").mockImplementation(async (name) => answers[name]);
  await act(() => signedIn.downloadRecords());
  await fire.press(await screen.findByText("History"));
  expect(await screen.findByText("No check-ins in the last 28 days")).toBeOnTheScreen();
});

test("the disk's error goes as soon as the disk works again, whichever write had failed", async () => {
  const { screen, disk, act, checkIn } = await open(MONDAY);
  await screen.findAllByRole("adjustable");
  const { DiskFailure } = require("../../src/helpers/failures");
  const { changePreferences } = require("../../src/state/preferences");
  jest.spyOn(disk, "write").mockRejectedValueOnce(new DiskFailure("The disk is full"));
  await act(async () => changePreferences({ language: "en" }));
  await screen.findByText(/^Not saved/);
  await checkIn();
  expect(screen.queryByText(/^Not saved/)).toBeNull();
});
