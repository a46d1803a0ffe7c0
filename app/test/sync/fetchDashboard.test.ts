import { CALLS } from "@athlete-monitor/domain/api/calls";
import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import { expect, test, vi } from "vitest";
import { answers } from "../../../server/test/support/records";
import { useMarch } from "../../../server/test/support/march";
import { pathOf } from "@athlete-monitor/domain/api/request";
import type { Client } from "../../src/api/client";
import { Refusal, Unreachable } from "../../src/helpers/failures";
import { fetchDashboard } from "../../src/state/dashboard/fetchDashboard";
import { changeLog } from "../../src/state/dashboard/changeLog";

const { server, team, goTo } = useMarch();
const DATE = "2026-03-01";

const openDashboard = async () => {
  goTo("01T07:00");
  const teammate = await server.join(team.coach, "Athlete 02");
  const call = vi.fn(async (name: "card", request: { params: { id: string } }) =>
    CALLS[name].answer.parse(await team.coach.ok("GET", pathOf(name, request))),
  );
  const fetch = fetchDashboard.bind(null, { call } as unknown as Client, DATE);
  const first = await fetch(undefined);
  call.mockClear();
  await teammate.ok("PUT", `/wellness/${DATE}`, answers(11));
  changeLog.note([teammate.id]);
  return { teammate, call, fetch, first, called: () => call.mock.calls.map(([name]) => name) };
};

const whole = () => team.coach.ok("GET", "/dashboard");

test("a named change fetches one card, and leaves the others the same objects", async () => {
  const { fetch, first, called } = await openDashboard();
  const { dashboard } = await fetch(first);
  expect(called()).toEqual(["card"]);
  expect(dashboard).toEqual(await whole());
  expect(dashboard.cards[1]).toBe(first.dashboard.cards[0]);
});

test.each([
  ["an unnamed change", undefined],
  ["many changes", ["a", "b", "c", "d", "e"]],
])("after %s the whole dashboard is fetched", async (_, athleteIds) => {
  const { fetch, first, called } = await openDashboard();
  changeLog.note(athleteIds);
  const { dashboard } = await fetch(first);
  expect(called()).toEqual(["dashboard"]);
  expect(dashboard.cards[1]).toBe(first.dashboard.cards[0]);
});

test("neither a failed fetch nor a change during a fetch loses an update", async () => {
  const { call, fetch, first } = await openDashboard();
  call.mockRejectedValueOnce(new Unreachable());
  await expect(fetch(first)).rejects.toThrow(Unreachable);

  const underWay = fetch(first);
  changeLog.note([team.athlete.id]);
  const second = await underWay;
  await team.athlete.ok("PUT", `/wellness/${DATE}`, answers(19));
  const { cards } = (await fetch(second)).dashboard;
  expect(cards.map(({ wellnessTotal }: AthleteCard) => wellnessTotal)).toEqual([11, 19]);
});

test("a refused card, or the next day's, is not merged", async () => {
  const { call, fetch, first, called } = await openDashboard();
  call.mockRejectedValueOnce(new Refusal(403, { code: "forbidden", message: "Forbidden" }));
  expect((await fetch(first)).dashboard).toEqual(await whole());
  goTo("02T00:01");
  expect((await fetch(first)).dashboard.checkedIn).toBe(1);
  expect(called()).toEqual(["card", "dashboard", "card", "dashboard"]);
});
