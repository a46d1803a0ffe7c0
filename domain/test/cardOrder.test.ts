import { expect, test } from "vitest";
import { cannotWait, inReadingOrder } from "../src/flags/cards";

const chip = (kind: string, rest = {}) => ({
  kind,
  date: "2026-03-09",
  status: "open",
  isNew: true,
  editedTo: null,
  parts: [],
  lowAnswers: [],
  ...rest,
});
const pain = (name: string) => chip("pain_reported", { parts: [{ name, days: 1 }] });
const card = (total: number | null, usual: number | null, ...flags: object[]) => ({
  entry: total && { total },
  usual,
  flags,
  freeDay: null,
});

test("cards are ordered by what changed, and open requests follow the new ones", () => {
  const cards = Object.entries({
    "asks to talk": card(20, 20, chip("wants_to_talk")),
    "chest pain": card(20, 20, pain("chest")),
    ill: card(20, 20, chip("illness_reported")),
    "knee pain": card(20, 20, pain("knee")),
    "stress at 1": card(19, 19, chip("low_answer", { lowAnswers: [{ item: "stress", score: 1 }] })),
    "9, with no usual": card(9, null, chip("low_wellness")),
    "14, usually 19": card(14, 19, chip("wellness_drop")),
    "a slide": card(16, 19, chip("wellness_slide")),
    "12, usually 13": card(12, 13, chip("low_wellness")),
    "a comment": card(15, 20, chip("comment_left")),
    "resolved news": card(20, 20, chip("illness_reported", { status: "resolved" })),
    "an open request, and missing": card(null, 20, chip("wants_to_talk", { isNew: false })),
    "ongoing pain": card(20, 20, { ...pain("knee"), isNew: false }),
    "nothing to report": card(14, 14),
    missing: card(null, 20),
  }).map(([displayName, rest]) => ({ displayName, athleteId: displayName, ...rest }));
  expect(inReadingOrder([...cards].reverse())).toEqual(cards);
});

test.each([
  ["chest", true],
  ["Tight chest", true],
  ["dor no peito", true],
  ["peito do pé", false],
  ["since Manchester", false],
])("whether a new pain of %j cannot wait is %s", (name, isPressing) => {
  expect(cannotWait(pain(name))).toBe(isPressing);
});
