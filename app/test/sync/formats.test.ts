import { expect, test } from "vitest";
import { BLANK_FIELDS, answersIn } from "../../src/state/athlete/draft";
import { preferencesFormat } from "../../src/storage/formats/preferences";
import { readFormat } from "../../src/storage/format";
import { accountFormat } from "../../src/storage/formats/account";
import { draftFormat } from "../../src/storage/formats/draft";
import { outboxFormat } from "../../src/storage/formats/outbox";
import { recordsFormat } from "../../src/storage/formats/records";
import { EMPTY_OUTBOX } from "../../src/sync/outbox";
import { NO_RECORDS } from "../../src/sync/records";

const SCORES = { sleep: 4, fatigue: 3, soreness: 3, stress: 4, mood: 5 };
const OLD = { ...SCORES, sleepHours: 7.5, painArea: "Wrist", comment: "Fell" };
const NEW = {
  ...SCORES,
  sleepHours: 7.5,
  painAreas: [],
  painWords: "Wrist",
  ill: false,
  wantsToTalk: false,
  canTrain: null,
  comment: "Fell",
};
const DAY = { date: "2026-03-09", updatedAt: "2026-03-09T07:00:00.000Z" };
const WRITE = { ...DAY, id: "1", teamId: "team", attempts: 2, table: "wellness" };

test("a version 1 queue keeps every write and notice, and no write claims that its form showed anything", () => {
  const rating = { ...WRITE, id: "2", table: "rating", loadId: "3", payload: { skipped: true } };
  const outbox = (payload: object, noticesName: string) => ({
    pending: [{ ...WRITE, payload }, rating],
    [noticesName]: [
      { kind: "refused", id: "4", code: "code", message: "Why", write: { ...WRITE, payload } },
      { kind: "superseded", id: "5", date: DAY.date },
      { kind: "dropped", id: "6", date: DAY.date },
    ],
  });
  expect(readFormat(outboxFormat, { version: 1, data: outbox(OLD, "setbacks") })).toEqual({
    kind: "whole",
    value: { ...EMPTY_OUTBOX, ...outbox(NEW, "notices") },
  });
});

const SHOWN = { basedOn: "2026-03-09T06:00:00.000Z", replaces: ["2026-03-09T06:30:00.000Z"] };

test("a version 2 queue keeps every write, what its form showed, and every notice", () => {
  const rating = { ...WRITE, id: "2", table: "rating", loadId: "3", payload: { skipped: true } };
  const outbox = (shownName: string, noticesName: string, resentName: string) => {
    const write = { ...WRITE, payload: NEW, [shownName]: SHOWN };
    return {
      pending: [write, rating, { ...WRITE, payload: NEW, isResend: true }],
      [noticesName]: [
        { kind: "refused", id: "4", code: "code", message: "Why", write },
        { kind: "merged", id: "5", date: DAY.date, answers: { ill: true } },
      ],
      delivered: [write, rating].map((sent) => ({ write: sent, at: DAY.updatedAt })),
      [resentName]: [DAY.date],
      dataDeletedAt: "2026-03-01T07:00:00.000Z",
    };
  };
  const data = outbox("sight", "setbacks", "putBack");
  expect(readFormat(outboxFormat, { version: 2, data })).toEqual({
    kind: "whole",
    value: { ...outbox("shown", "notices", "resentDates"), teamErasedAt: null },
  });
});

test("a version 2 draft, and the form on offer beside it, keep what they showed", () => {
  const fields = {
    date: DAY.date,
    scores: SCORES,
    sleepHours: "7h",
    painAreas: [],
    painWords: "",
    ill: false,
    wantsToTalk: false,
    canTrain: null,
    comment: "Half a ",
    earlierPain: {},
  };
  const draft = (shownName: string) => {
    const edit = { ...fields, openedOn: { answers: NEW, [shownName]: SHOWN } };
    return { ...edit, leftOver: edit };
  };
  const read = (data: object) => readFormat(draftFormat, { version: 2, data });
  expect(read(draft("sight"))).toEqual({ kind: "whole", value: draft("shown") });
  const blank = { ...fields, openedOn: "blank" };
  expect(read(blank)).toEqual({ kind: "whole", value: blank });
});

test.each([
  // What version 2 stored, and then what is left as today's and which answers are kept.
  [["knee_left", "head"], "wrist; thumb", ["head"], "thumb", { knee_left: "same", wrist: "same" }],
  [["knee_left"], "wrist", [], "", { knee_left: "same", wrist: "same" }],
  [[], "my wrist is worse", [], "my wrist is worse", {}],
])(
  "a version 2 draft that said Still with %j and %j sends the same",
  (painAreas, painWords, areas, words, kept) => {
    const earlierPain = { knee_left: "still", wrist: "still", neck: "gone" };
    const form = {
      ...BLANK_FIELDS,
      date: DAY.date,
      openedOn: "blank",
      painAreas,
      painWords,
      earlierPain,
    };
    const { value } = readFormat(draftFormat, { version: 2, data: { ...form, leftOver: form } });
    for (const draft of [value, value.leftOver]) {
      expect(draft).toMatchObject({ painAreas: areas, painWords: words });
      const answers = Object.entries(draft.earlierPain).map(([part, { answer }]) => [part, answer]);
      expect(Object.fromEntries(answers)).toEqual({ ...kept, neck: "gone" });
      expect(answersIn(draft)).toMatchObject({ painAreas, painWords });
    }
  },
);

test("one damaged write in a version 1 queue costs only itself", () => {
  const data = {
    pending: [
      { ...WRITE, payload: 7 },
      { ...WRITE, payload: OLD },
    ],
  };
  expect(readFormat(outboxFormat, { version: 1, data })).toEqual({
    kind: "damaged",
    salvaged: { ...EMPTY_OUTBOX, pending: [{ ...WRITE, payload: NEW }] },
  });
});

test("a version 1 draft keeps its text, and has no hours where they were untouched", () => {
  const form = { date: DAY.date, scores: SCORES, sleepHours: null, comment: "Half a " };
  const leftOver = { ...form, sleepHours: "7h", painArea: "my wrist " };
  const data = { ...form, painArea: "Joelho esquerdo", leftOver };
  expect(readFormat(draftFormat, { version: 1, data })).toMatchObject({
    value: {
      ...form,
      painAreas: ["knee_left"],
      painWords: "",
      openedOn: "blank",
      leftOver: { sleepHours: "7h", painAreas: [], painWords: "my wrist ", openedOn: "unknown" },
    },
  });
  expect(readFormat(draftFormat, { version: 1, data: null })).toEqual({
    kind: "whole",
    value: null,
  });
});

test("a version 1 account has the usual week, or still no team", () => {
  const user = { id: "1", email: "a@example.test", displayName: "Ana" };
  const team = { id: "2", name: "U18", sport: "Football", timezone: "Europe/London" };
  const read = (stored: object | null) =>
    readFormat(accountFormat, {
      version: 1,
      data: { serverUrl: "", me: { user, team: stored, role: null, canResetPassword: false } },
    });
  expect(read(team)).toMatchObject({
    value: {
      me: { team: { ...team, reminderTime: "08:00", weeks: [], breaks: [], contact: null } },
    },
  });
  expect(read(null)).toMatchObject({ value: { me: { team: null } } });
});

test("a version 2 account has no staff names yet, and version 2 records open as they are", () => {
  const user = { id: "1", email: "a@example.test", displayName: "Ana" };
  const never = { dataDeletedAt: null, teamErasedAt: null };
  const me = { user, team: null, role: null, canResetPassword: false, ...never };
  expect(readFormat(accountFormat, { version: 2, data: { serverUrl: "", me } })).toEqual({
    kind: "whole",
    value: { serverUrl: "", me: { ...me, staffNames: [] } },
  });
  const entry = {
    ...DAY,
    ...NEW,
    painArea: "Wrist",
    total: 19,
    syncedLate: false,
    seen: true,
    reply: null,
  };
  const data = { ...NO_RECORDS, entries: [entry] };
  expect(readFormat(recordsFormat, { version: 2, data })).toEqual({ kind: "whole", value: data });
});

test("version 1 records keep their entries, and call none seen", () => {
  const entry = { ...DAY, total: 19, syncedLate: false };
  const rest = { revision: 3, loads: [], isDownloaded: true };
  const flags = [{ date: DAY.date, kind: "pain_reported", acknowledgedAt: "2026-03-09T08:00:00Z" }];
  const data = { ...rest, entries: [{ ...entry, ...OLD }], flags, lastSleepHours: 7.5 };
  expect(readFormat(recordsFormat, { version: 1, data })).toEqual({
    kind: "whole",
    value: {
      ...NO_RECORDS,
      ...rest,
      entries: [{ ...entry, ...NEW, painArea: "Wrist", seen: false, reply: null }],
    },
  });
});

test("a version 3 queue and version 3 records keep all that they held", () => {
  const rating = { ...WRITE, table: "rating", loadId: "3", payload: { rpe: 5, minutes: 60 } };
  const outbox = {
    pending: [rating],
    notices: [{ kind: "postponed", id: "5", date: DAY.date }],
    delivered: [{ write: rating, at: DAY.updatedAt }],
    resentDates: [DAY.date],
    dataDeletedAt: DAY.updatedAt,
  };
  expect(readFormat(outboxFormat, { version: 3, data: outbox })).toEqual({
    kind: "whole",
    value: { ...outbox, teamErasedAt: null },
  });
  const records = {
    revision: 3,
    entries: [],
    loads: [],
    statuses: [{ status: "injured", from: DAY.date, until: null, note: null }],
    since: DAY.date,
    readReplies: [],
    overruledRead: ["1"],
    isDownloaded: true,
  };
  expect(readFormat(recordsFormat, { version: 3, data: records })).toEqual({
    kind: "whole",
    value: { ...records, ownSessions: [], heardSessions: [], heardLoads: [] },
  });
});

test("version 1 preferences are kept, with no group chosen", () => {
  const data = {
    theme: "light",
    language: "pt",
    serverUrl: "https://a.example",
    hasDeclinedReminder: true,
  };
  expect(readFormat(preferencesFormat, { version: 1, data })).toEqual({
    kind: "whole",
    value: { ...data, groupId: null },
  });
});
