import fc from "fast-check";
import moment from "moment-timezone";
import { describe, expect, test } from "vitest";
import { HOUR_MS, addDays, datesBetween, datesEnding, daysBetween } from "../src/calendar";
import { reminderTimes } from "../src/reminders";
import { dateIn, endOfDay, findTimeZone, hourIn } from "../src/teamDay";
import { cutOffOn } from "../src/teamWeek";
import { SEEDED, anyDate, anyInstant, awkwardZone, usualTeam } from "./arbitraries";

const iso = (instant: number) => new Date(instant).toISOString().replace(":00.000", "");

describe("the calendar", () => {
  test("runs through month ends and leap days", () => {
    expect(datesEnding("2028-03-01", 3)).toEqual(["2028-02-28", "2028-02-29", "2028-03-01"]);
    expect(datesBetween("2026-03-02", "2026-03-01")).toEqual([]);
  });

  test("adding days and counting them undo each other", () => {
    const property = fc.property(anyDate, fc.integer({ min: -800, max: 800 }), (date, days) => {
      expect(daysBetween(date, addDays(date, days))).toBe(days);
    });
    fc.assert(property, SEEDED);
  });
});

describe("the team's day", () => {
  test("dates and hours agree with moment's own, in every zone", () => {
    const zone = fc.oneof(awkwardZone, fc.constantFrom(...moment.tz.names()));
    const property = fc.property(zone, anyInstant, (name, instant) => {
      const local = moment.tz(instant, name);
      expect(dateIn(name, instant)).toBe(local.format("YYYY-MM-DD"));
      // The day of the next clock change, where there is one.
      const change = moment.tz.zone(name).untils.find((until) => until > instant);
      const date = dateIn(name, Number.isFinite(change) ? change : instant);
      for (const hour of [0, 1, 2, 3, 12, 23]) {
        expect(hourIn(name, date, hour)).toBe(
          moment.tz(`${date} ${hour}`, "YYYY-MM-DD H", name).valueOf(),
        );
      }
    });
    fc.assert(property, SEEDED);
  });

  test("03:30Z on 10 March is 9 March in Los Angeles", () => {
    expect(dateIn("America/Los_Angeles", Date.parse("2026-03-10T03:30Z"))).toBe("2026-03-09");
  });

  test.each([
    ["Europe/London", "2026-03-29", 23, "2026-03-29T11:00Z"],
    ["Europe/London", "2026-10-25", 25, "2026-10-25T12:00Z"],
    ["America/Santiago", "2026-09-06", 23, "2026-09-06T15:00Z"],
    ["America/Santiago", "2026-04-04", 25, "2026-04-04T15:00Z"],
    ["Asia/Kathmandu", "2026-03-09", 24, "2026-03-09T06:15Z"],
  ])("in %s, %s has %i hours and its noon at %s", (zone, date, hours, noon) => {
    expect((endOfDay(zone, date) - endOfDay(zone, addDays(date, -1))) / HOUR_MS).toBe(hours);
    expect(iso(cutOffOn(usualTeam(zone), date))).toBe(noon);
  });

  test("ends at the first instant that has the next date", () => {
    const check = (zone: string, date: string) => {
      const end = endOfDay(zone, date);
      expect([dateIn(zone, end - 1), dateIn(zone, end)]).toEqual([date, addDays(date, 1)]);
    };
    for (const date of datesBetween("2026-01-01", "2026-12-31")) {
      for (const zone of ["America/Santiago", "America/Havana"]) check(zone, date);
    }
    fc.assert(fc.property(awkwardZone, anyDate, check), SEEDED);
  });

  test("agrees with the platform's own zone data", () => {
    const zones = fc.constantFrom("Europe/London", "Asia/Kathmandu", "America/Los_Angeles");
    const property = fc.property(zones, anyInstant, (timeZone, instant) => {
      expect(dateIn(timeZone, instant)).toBe(
        new Date(instant).toLocaleDateString("sv", { timeZone }),
      );
    });
    fc.assert(property, SEEDED);
  });

  test("a zone is found in any letter case", () => {
    expect([findTimeZone(" europe/LISBON "), findTimeZone("Europe/Atlantis")]).toEqual([
      "Europe/Lisbon",
      undefined,
    ]);
  });
});

describe("reminders", () => {
  const london = { team: usualTeam("Europe/London"), statuses: [], checkedIn: [] };
  const now = Date.parse("2026-10-24T06:30Z");

  test("stay at 08:00 when the clocks go back", () => {
    expect(reminderTimes(london, "Europe/London", now, 1).map(iso)).toEqual([
      "2026-10-24T07:00Z",
      "2026-10-25T08:00Z",
    ]);
  });

  test("follow the team's week from its first day, and skip days off, breaks and days away", () => {
    const weeks = [
      { from: "2026-10-25", reminderTime: "06:45", cutOffTime: "07:30", daysOff: [7] },
    ];
    const team = { ...london.team, weeks, breaks: [{ from: "2026-10-27", to: "2026-10-28" }] };
    const statuses = [{ status: "away", from: "2026-10-29", until: "2026-10-29", note: null }];
    expect(
      reminderTimes({ team, statuses, checkedIn: [] }, team.timezone, now, 6).map(iso),
    ).toEqual(["2026-10-24T07:00Z", "2026-10-26T06:45Z", "2026-10-30T06:45Z"]);
  });

  test("skip a day that is answered, and follow the phone's zone", () => {
    expect(
      reminderTimes({ ...london, checkedIn: ["2026-10-24"] }, "Europe/London", now, 1).map(iso),
    ).toEqual(["2026-10-25T08:00Z"]);
    expect(reminderTimes(london, "Asia/Kathmandu", now, 1).map(iso)).toEqual(["2026-10-25T02:15Z"]);
  });
});
