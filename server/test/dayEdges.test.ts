import { expect, test } from "vitest";
import { answers, metricsOf, statusesOf } from "./support/records";
import { useServer } from "./support/useServer";

const server = useServer("2026-03-10T03:30:00Z");
const justBefore = (instant: string) => new Date(Date.parse(instant) - 5000).toISOString();

test("a Los Angeles team at 03:30Z on 10 March is on 9 March everywhere", async () => {
  const { coach, athletes } = await server.createTeam("America/Los_Angeles", ["Athlete 01"]);
  const athlete = athletes[0]!;
  expect((await athlete.call("PUT", "/wellness/2026-03-10", answers(19))).status).toBe(422);
  await athlete.ok("PUT", "/wellness/2026-03-09", answers(19));
  expect(await coach.ok("GET", "/dashboard")).toMatchObject({ date: "2026-03-09", checkedIn: 1 });
  const { days } = await metricsOf(coach, athlete, "2026-03-08", "2026-03-12");
  expect(days.map(({ date }) => date)).toEqual(["2026-03-08", "2026-03-09"]);
});

test.each([
  [
    "a 23-hour day",
    "Europe/London",
    "2026-03-29",
    "2026-03-29T00:00:00Z",
    "2026-03-29T11:00:00Z",
    "2026-03-29T23:00:00Z",
  ],
  [
    "a 25-hour day",
    "Europe/London",
    "2026-10-25",
    "2026-10-24T23:00:00Z",
    "2026-10-25T12:00:00Z",
    "2026-10-26T00:00:00Z",
  ],
  [
    "a day that starts at 01:00",
    "America/Santiago",
    "2026-09-06",
    "2026-09-06T04:00:00Z",
    "2026-09-06T15:00:00Z",
    "2026-09-07T03:00:00Z",
  ],
  [
    "a day whose last hour repeats",
    "America/Santiago",
    "2026-04-04",
    "2026-04-04T03:00:00Z",
    "2026-04-04T15:00:00Z",
    "2026-04-05T04:00:00Z",
  ],
  [
    "a zone at +05:45",
    "Asia/Kathmandu",
    "2026-03-09",
    "2026-03-08T18:15:00Z",
    "2026-03-09T06:15:00Z",
    "2026-03-09T18:15:00Z",
  ],
])("%s (%s) starts, reaches noon and ends on time", async (_, zone, date, start, noon, end) => {
  server.setClock(new Date(Date.parse(start) - 60_000).toISOString());
  const { coach, athletes } = await server.createTeam(zone, ["Athlete 01", "Athlete 02"]);
  const [prompt, silent] = [athletes[0]!, athletes[1]!];
  const stateAt = async (instant: string) => {
    server.setClock(instant);
    return {
      isToday: (await coach.ok("GET", "/dashboard")).date === date,
      save: (await prompt.call("PUT", `/wellness/${date}`, answers(19))).status,
      missed: (await statusesOf(silent, "missing_checkin")).length,
    };
  };

  expect(await stateAt(justBefore(start))).toEqual({ isToday: false, save: 422, missed: 0 });
  expect(await stateAt(start)).toEqual({ isToday: true, save: 200, missed: 0 });
  expect(await stateAt(justBefore(noon))).toEqual({ isToday: true, save: 200, missed: 0 });
  expect(await stateAt(noon)).toEqual({ isToday: true, save: 200, missed: 1 });
  expect(await stateAt(justBefore(end))).toEqual({ isToday: true, save: 200, missed: 1 });
  expect(await stateAt(end)).toEqual({ isToday: false, save: 422, missed: 1 });
});
