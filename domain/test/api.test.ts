import fc from "fast-check";
import { expect, test } from "vitest";
import type { ZodType } from "zod";
import { signUpBody } from "../src/api/accounts";
import { dateField, optionalText } from "../src/api/fields";
import { insightBody } from "../src/api/insights";
import { metricsQuery } from "../src/api/monitoring";
import { pathOf } from "../src/api/request";
import { ratingBody } from "../src/api/sessions";
import { confirmsTeamName, inviteBody, joinBody, teamBody } from "../src/api/teams";
import { SEEDED } from "./arbitraries";

const account = {
  email: "athlete01@example.test",
  password: "long enough",
  displayName: "Athlete 01",
};
const team = { name: "U18 Squad", sport: "Football", timezone: "Europe/Lisbon" };

test.each<[ZodType, object, object]>([
  [
    signUpBody,
    { ...account, email: " Athlete01@Example.Test ", displayName: " Athlete 01 " },
    account,
  ],
  [teamBody, { ...team, timezone: "europe/lisbon" }, team],
  [joinBody, { code: " k7m – x4p " }, { code: "K7MX4P" }],
  [inviteBody, { role: "staff" }, { role: "staff", maxUses: 1 }],
  [ratingBody, { rpe: 0, minutes: 1 }, { rpe: 0, minutes: 1 }],
])("%#: what people type is read as its clean form", (schema, typed, clean) => {
  expect(schema.parse(typed)).toEqual(clean);
});

test.each<[string, ZodType, object]>([
  ["email", signUpBody, { ...account, email: "athlete01" }],
  ["password", signUpBody, { ...account, password: "short" }],
  ["displayName", signUpBody, { ...account, displayName: "  " }],
  ["name", teamBody, { ...team, name: "U18\0" }],
  ["sport", teamBody, { ...team, sport: "\ud83d" }],
  ["timezone", teamBody, { ...team, timezone: "+01:00" }],
  ["maxUses", inviteBody, { role: "staff", maxUses: 2 }],
  ["minutes", ratingBody, { rpe: 5 }],
  ["rpe", ratingBody, { skipped: true, rpe: 5 }],
  ["to", metricsQuery, { from: "2026-03-09", to: "2026-03-08" }],
  ["from", metricsQuery, { from: "2024-01-01", to: "2026-01-01" }],
  ["athleteId", insightBody, {}],
])("a fault in %s is reported on that field", (field, schema, input) => {
  expect(schema.safeParse(input).error?.issues.map(({ path }) => path)).toEqual([[field]]);
});

test("a date must exist", () => {
  const dates = ["2028-02-29", "2026-02-29", "2026-3-9", "1999-12-31"];
  expect(dates.map((date) => dateField.safeParse(date).success)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test("a text's limit counts code points", () => {
  const text = fc.array(fc.constantFrom("a", "é", "😀"), {
    minLength: 1,
    maxLength: 20,
    size: "max",
  });
  const property = fc.property(text, (characters) => {
    expect(optionalText(10).safeParse(characters.join("")).success).toBe(characters.length <= 10);
  });
  fc.assert(property, SEEDED);
});

test("a team's name is confirmed whatever its case and spacing", () => {
  expect(["  u18   squad", "U18"].map((typed) => confirmsTeamName(typed, "U18 Squad"))).toEqual([
    true,
    false,
  ]);
});

test("a call's path escapes its values and leaves out what is not given", () => {
  const query = { from: "2026-03-01", to: "a&b" };
  expect(pathOf("metrics", { params: { id: "../me?" }, query })).toBe(
    "/athletes/..%2Fme%3F/metrics?from=2026-03-01&to=a%26b",
  );
  expect(pathOf("insights", { query: { athleteId: undefined } })).toBe("/insights");
  expect(pathOf("stream")).toBe("/stream");
});
