import { createRequire } from "node:module";
import moment from "moment-timezone";
import { expect, test } from "vitest";
import { recentZones } from "../../recentZones.mjs";

/** A second moment-timezone, which knows only `table`. */
const loadAlone = (table) => {
  const require = createRequire(import.meta.url);
  for (const name of ["moment", "moment-timezone/moment-timezone"]) {
    delete require.cache[require.resolve(name)];
  }
  const { tz } = require("moment-timezone/moment-timezone");
  expect(tz.names()).toEqual([]);
  tz.load(table);
  return tz;
};

test("every zone agrees with the full table, from before the first release to past its last year", () => {
  const table = recentZones(2040);
  const recent = loadAlone(table);
  expect(recent.dataVersion).toMatch(/ until 2050$/);
  expect(recent.names()).toEqual(moment.tz.names());

  const [from, to] = [Date.UTC(2025, 0), Date.UTC(2052, 0)];
  for (const name of moment.tz.names()) {
    const full = moment.tz.zone(name);
    const changes = full.untils.filter((until) => until > from && until < to);
    const instants = [from, ...changes.flatMap((until) => [until - 1, until]), to - 1];
    const offsetsIn = (zone) => instants.map((instant) => zone.utcOffset(instant));
    expect(offsetsIn(recent.zone(name)), name).toEqual(offsetsIn(full));
  }
});

test("a build machine whose clock is behind still ships ten years ahead", () => {
  const { version } = recentZones(1970);
  expect(version).toMatch(new RegExp(` until ${parseInt(version) + 10}$`));
});
