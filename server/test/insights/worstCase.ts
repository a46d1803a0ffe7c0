import { FLAG_KINDS } from "@athlete-monitor/domain/flags/kinds";
import { datesEnding } from "@athlete-monitor/domain/calendar";
import type { AthleteFacts, InsightFacts } from "@athlete-monitor/domain/insights";

const date = "2026-12-28";

const scores = {
  sleep: 3,
  fatigue: 3,
  soreness: 3,
  stress: 3,
  mood: 3,
  total: 15,
  sleepHours: 10.25,
};

/** Every flag at once, and every figure at its widest. */
const athlete = (number: number): AthleteFacts => ({
  label: `A${number}`,
  severity: "act",
  isExpected: true,
  latest: { date: "2020-12-28", total: 11 },
  usual: 22,
  fallenItem: { item: "sleep", score: 1, usual: 5 },
  acwr: 3.999,
  riskBand: "high",
  unrated: 28,
  flags: FLAG_KINDS.map((kind, index) => ({
    kind,
    date,
    days: 28,
    value: 7,
    total: 10 + index,
    usual: 22,
    editedTo: 11,
    isResolved: true,
    // No other kind carries the answer to "Can you train?".
    cannotTrain: kind === "pain_reported" || kind === "illness_reported",
    lowAnswers: Object.keys(scores).map((item) => ({ item, score: 1, usual: 5 })),
  })),
});

export const worstSquad = (size: number): InsightFacts => ({
  about: "team",
  date,
  athletes: Array.from({ length: size }, (_, index) => athlete(index + 1)),
});

const dates = datesEnding(date, 29);
const load = {
  dailyLoad: 12_000,
  acute7: 84_000,
  chronic28Avg: 21_000.25,
  acwr: 3.999,
  riskBand: "high",
} as const;

export const worstAthlete: InsightFacts = {
  about: "athlete",
  date,
  athlete: athlete(1),
  entries: dates.map((day) => ({ date: day, ...scores })),
  loads: dates.map((day) => ({ date: day, ...load })),
};
