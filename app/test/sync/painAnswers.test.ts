import { expect, test } from "vitest";
import { answersIn, draftFor, draftOf, fieldsOf } from "../../src/state/athlete/draft";
import { hasUnsentAnswers, withChangesOf } from "../../src/state/athlete/unsentAnswers";
import { NOTHING_SHOWN } from "../../src/sync/shownVersions";
import { MONDAY, TUESDAY, setUp } from "./setUp";
import { answers } from "./simulatedPhone";

const area = (answer: string) => ({ answer, isWords: false });
const words = (answer: string) => ({ answer, isWords: true });
const knee = (change: string) => ({
  ...answers(3),
  painAreas: ["knee_left"],
  painChanges: { knee_left: change },
  canTrain: "yes",
});

const YESTERDAY = {
  ...answers(3),
  date: MONDAY,
  painAreas: ["knee_left", "head"],
  painWords: "rib",
};
const formWith = (fields: object) => ({ ...draftFor(TUESDAY, null), ...fields });
const reopened = (said: object) => {
  const entry = { ...answers(3), ...said, date: TUESDAY };
  return { entry, edit: draftOf(entry, NOTHING_SHOWN, [YESTERDAY, entry]) };
};

test.each([
  [{ knee_left: area("worse"), head: area("gone"), rib: words("better") }, ["neck"], "thumb"],
  [{ knee_left: area("same"), head: area("better"), rib: words("worse") }, [], "my rib clicks"],
  [{ knee_left: area("gone"), head: area("gone"), rib: words("gone") }, [], "thumb"],
  [{ knee_left: area("from_a_newer_server"), head: area("gone"), rib: words("same") }, [], ""],
])("an edit reopens with %j, beside %j and %j", (earlierPain, painAreas, painWords) => {
  const form = { earlierPain, painAreas, painWords };
  const { entry, edit } = reopened(answersIn(formWith({ ...form, sleepHours: 8 })));
  expect(edit).toMatchObject(form);
  expect(edit.earlierPain).toEqual(earlierPain);
  expect(hasUnsentAnswers(edit, entry)).toBe(false);
});

test("an answer follows its pain to a side, and from words to the area that they name", () => {
  const sided = formWith({ earlierPain: { knee: area("worse") }, painAreas: ["knee_left"] });
  expect(answersIn(sided).painChanges).toEqual({ knee_left: "worse" });
  const { edit } = reopened({ painWords: "Wrist", painChanges: { words: "worse" } });
  expect(answersIn(edit)).toMatchObject({ painAreas: ["wrist"], painChanges: { wrist: "worse" } });
});

test("an open edit that only says Worse is offered, also where the other save had dropped the pain", () => {
  const { entry, edit } = reopened(knee("same"));
  const stale = { ...edit, earlierPain: { ...edit.earlierPain, knee_left: area("worse") } };
  expect(hasUnsentAnswers(stale, entry)).toBe(true);
  expect(answersIn(withChangesOf(stale, fieldsOf(answers(4))))).toMatchObject({
    painAreas: ["knee_left"],
    painChanges: { knee_left: "worse" },
  });
});

test("Can you train is not sent once the illness is taken back", () => {
  expect(answersIn(formWith({ ill: true, canTrain: "no" })).canTrain).toBe("no");
  expect(answersIn(formWith({ ill: false, canTrain: "no" })).canTrain).toBeNull();
});

test("another device's Worse stays under Better and is told as kept, until a form that shows it says Better", async () => {
  const { server, phone, addPhone, drained } = await setUp();
  const other = await addPhone();
  await other.app.save(knee("worse"));
  await drained(other);
  server.setClock(`${MONDAY}T07:05:00Z`);
  await phone.app.save(knee("better"));
  await drained();
  const worse = { painAreas: ["knee_left"], painChanges: { knee_left: "worse" } };
  expect(phone.app.records().entries).toMatchObject([worse]);
  expect(phone.app.outbox().notices).toMatchObject([{ kind: "merged", answers: worse }]);

  await phone.app.save(knee("better"));
  await drained();
  expect(phone.app.records().entries).toMatchObject([{ painChanges: { knee_left: "better" } }]);
  expect(phone.app.outbox().notices).toHaveLength(1);
});

test("after a long break, an edit still has the answers on the last pain, on any device", async () => {
  const { server, athlete, phone, addPhone, drained } = await setUp();
  await athlete.ok("PUT", `/wellness/${MONDAY}`, { ...answers(3), painAreas: ["knee_left"] });
  server.setClock("2026-04-20T07:00:00Z");
  await phone.app.download();
  await phone.app.save(knee("worse"));
  await drained();

  for (const { app } of [phone, await addPhone()]) {
    await app.download();
    const { entries } = app.records();
    expect(entries.map(({ date }) => date)).toEqual([MONDAY, "2026-04-20"]);
    const edit = draftOf(entries[1], NOTHING_SHOWN, entries);
    expect(edit.earlierPain).toEqual({ knee_left: area("worse") });
  }
});
