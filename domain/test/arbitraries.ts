import fc from "fast-check";
import { addDays } from "../src/calendar";

export const SEEDED = { seed: 20260309, numRuns: 300 };

export const anyDate = fc.integer({ min: 0, max: 4000 }).map((days) => addDays("2020-01-01", days));
export const anyInstant = fc.integer({
  min: Date.parse("2020-01-01"),
  max: Date.parse("2031-01-01"),
});

/** Zones whose days are awkward: half-hour shifts, changes at midnight, and both ends of the map. */
export const awkwardZone = fc.constantFrom(
  "America/Santiago",
  "America/Havana",
  "America/Los_Angeles",
  "Europe/London",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
);

export const usualTeam = (timezone: string) => ({ timezone, weeks: [], breaks: [] });
