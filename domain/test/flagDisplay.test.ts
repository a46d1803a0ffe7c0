import { expect, test } from "vitest";
import type { AthleteCard } from "../src/api/monitoring";
import { chipsOf, describeFlag, inReadingOrder, type ChipRecord } from "../src/flagDisplay";

const record = (facts: Partial<ChipRecord>): ChipRecord => ({
  id: "flag",
  date: "2026-03-09",
  kind: "low_wellness",
  value: 11,
  total: null,
  usual: null,
  painArea: null,
  acknowledgedAt: null,
  resolvedAt: null,
  entryTotal: null,
  entryPainArea: null,
  entrySyncedLate: null,
  days: 1,
  unseenDays: 0,
  ...facts,
});

test.each<[Partial<ChipRecord>, object]>([
  [
    { total: 11, entryTotal: 11 },
    { editedTo: null, status: "open" },
  ],
  [
    { total: 11, entryTotal: 19, acknowledgedAt: 0 },
    { editedTo: 19, status: "acknowledged" },
  ],
  [
    { kind: "pain_reported", entryTotal: 19, entryPainArea: "Neck", entrySyncedLate: 1 },
    { editedTo: null, syncedLate: true },
  ],
  [
    { kind: "pain_reported", entryTotal: 19, acknowledgedAt: 0, resolvedAt: 0 },
    { editedTo: 19, status: "resolved" },
  ],
  [
    { kind: "missing_checkin", entryTotal: 19 },
    { editedTo: null, checkedInLate: true },
  ],
  [
    { kind: "high_acwr", entryTotal: 19, entrySyncedLate: 1 },
    { editedTo: null, syncedLate: false },
  ],
])("%j is described as %j", (facts, described) => {
  expect(describeFlag(record(facts))).toMatchObject(described);
});

test("chips come most pressing first, and one with an unseen day is open", () => {
  const records = [
    record({ kind: "missing_checkin", acknowledgedAt: 0, days: 7 }),
    record({ kind: "pain_reported", acknowledgedAt: 0, days: 2, unseenDays: 1 }),
  ];
  expect(chipsOf(records)).toMatchObject([
    { kind: "pain_reported", status: "open", acknowledgedAt: null, days: 2 },
    { kind: "missing_checkin", status: "acknowledged", days: 7 },
  ]);
});

test("cards are read in this order: unseen flags, seen flags, late check-ins, the rest by name", () => {
  const card = (displayName: string, ...flags: Partial<ChipRecord>[]) =>
    ({ displayName, flags: chipsOf(flags.map(record)) }) as AthleteCard;
  const ordered = [
    card("Z", { kind: "pain_reported" }),
    card("Y", { kind: "missing_checkin" }),
    card("X", { kind: "pain_reported", acknowledgedAt: 0 }),
    card("W", { kind: "missing_checkin", entryTotal: 19 }),
    card("athlete 2"),
    card("Athlete 10"),
    card("É"),
    card("F"),
  ];
  expect(inReadingOrder([...ordered].reverse())).toEqual(ordered);
});
