import { datesBetween } from "@athlete-monitor/domain/calendar";
import { expect, test } from "vitest";
import { useMarch } from "./support/march";
import { answers } from "./support/records";

const { server, team } = useMarch();

test("a spell that began long before the dates asked for has its true first day", async () => {
  const { athlete, coach } = team;
  const path = `/athletes/${athlete.id}`;
  for (const date of datesBetween("2026-03-01", "2026-04-10")) {
    server.setClock(`${date}T07:00:00Z`);
    const painAreas = date >= "2026-03-03" ? ["knee_left"] : [];
    await athlete.ok("PUT", `/wellness/${date}`, answers(20, { painAreas }));
    if (date.endsWith("-05"))
      await coach.ok("PUT", `${path}/status`, { status: "out", note: date });
  }

  const metrics = await coach.ok(
    "GET",
    `${path}/metrics?include=spells&from=2026-04-08&to=2026-04-30`,
  );
  const notes = ["2026-03-05", "2026-04-05"];
  expect(metrics.spells).toEqual([
    { kind: "out", part: null, from: "2026-03-05", to: "2026-04-10", notes },
    { kind: "pain", part: "knee_left", from: "2026-03-03", to: "2026-04-10", notes: [] },
  ]);
  expect(metrics.statuses).toMatchObject([{ from: "2026-04-05" }]);
});
