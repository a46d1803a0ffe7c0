import { FLAG_KINDS } from "@athlete-monitor/domain/flags/kinds";
import type { Dashboard } from "@athlete-monitor/domain/api/monitoring";
import type { WeeksRow } from "@athlete-monitor/domain/api/weeks";
import { RISK_BANDS } from "@athlete-monitor/domain/load";
import { SAME_ANSWERS_SHOWN_FROM } from "@athlete-monitor/domain/sameAnswers";
import { STATUSES } from "@athlete-monitor/domain/statuses";
import { expect, onTestFinished, test } from "vitest";
import { DEMO_PASSWORD } from "../src/demo/demoUser";
import { generateSquad } from "../src/demo/generate";
import { Person } from "./support/person";
import { startTestServer } from "./support/testServer";

test.each([
  ["just after midnight", "2026-10-24T23:05:00Z"],
  ["in the evening", "2027-02-03T21:00:00Z"],
])(
  "the demo squad shows every flag, band and status, groups, telling weeks, a reply and a rating to do, %s",
  async (_, at) => {
    const { app, setClock, inject, close } = await startTestServer();
    onTestFinished(close);
    const moveClock = (instant: number) => setClock(new Date(instant).toISOString());
    const signIns = await generateSquad(app, moveClock, "Europe/London", Date.parse(at));
    setClock(at);
    const [coach, , athlete] = await Promise.all(
      signIns.map(async ({ email }) => {
        const { body } = await inject("POST", "/auth/login", {
          body: { email, password: DEMO_PASSWORD },
        });
        return new Person(inject, body);
      }),
    );

    const { cards }: Dashboard = await coach!.ok("GET", "/dashboard");
    const unseen = cards.flatMap(({ flags }) => flags).filter(({ status }) => status === "open");
    expect(new Set(cards.flatMap(({ flags }) => flags.map(({ kind }) => kind)))).toEqual(
      new Set(FLAG_KINDS),
    );
    expect(unseen.length).toBeGreaterThanOrEqual(4);
    const chips = cards.flatMap(({ flags }) => flags);
    expect(chips.filter(({ kind }) => kind === "wellness_slide")).toContainEqual(
      expect.objectContaining({ isNew: true }),
    );
    expect(chips.filter(({ kind }) => kind === "wants_to_talk")).toMatchObject([
      { isNew: true },
      { isNew: false },
    ]);
    expect(chips.flatMap(({ parts }) => parts).filter(({ changes }) => changes)).toMatchObject([
      { changes: ["same", "worse"] },
      { changes: ["same", "better", "better"], backAfterDays: 10 },
    ]);
    expect(cards.filter(({ sameAnswers }) => sameAnswers >= SAME_ANSWERS_SHOWN_FROM)).toHaveLength(
      1,
    );
    expect(new Set(cards.map(({ riskBand }) => riskBand))).toEqual(new Set(RISK_BANDS));
    expect(cards.find(({ athleteId }) => athleteId === athlete!.id)).toMatchObject({
      wellnessTotal: null,
      unrated: 1,
      freeDay: null,
      lastCheckIn: { reply: { authorName: "Coach" } },
    });
    expect(new Set(cards.map(({ status }) => status))).toEqual(new Set(STATUSES));
    expect(cards.map(({ groupIds }) => groupIds.length).filter((count) => count !== 1)).toEqual([
      2,
    ]);

    const { rows }: { rows: WeeksRow[] } = await coach!.ok("GET", "/weeks");
    const weeksOf = (name: string) => rows.find(({ displayName }) => displayName === name)!.weeks;
    const lastWholeWeekAgainstTheOneBefore = (name: string, figure: "load" | "wellnessMean") =>
      weeksOf(name).at(-2)![figure]! / weeksOf(name).at(-3)![figure]!;
    expect(lastWholeWeekAgainstTheOneBefore("Athlete 07", "load")).toBeGreaterThan(1.2);
    expect(lastWholeWeekAgainstTheOneBefore("Athlete 08", "load")).toBeLessThan(0.9);
    expect(lastWholeWeekAgainstTheOneBefore("Athlete 21", "wellnessMean")).toBeLessThan(0.95);
    expect(weeksOf("Athlete 22").some(({ daysOut }) => daysOut >= 3)).toBe(true);
    expect((await athlete!.ok("GET", "/session-loads")).ownSessions).toHaveLength(2);
    expect((await coach!.ok("GET", "/me")).team).toMatchObject({
      daysOff: [expect.any(Number)],
      breaks: [expect.anything()],
      contact: expect.any(String),
    });
  },
);
