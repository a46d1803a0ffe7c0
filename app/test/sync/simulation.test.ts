import { expect, test } from "vitest";
import { expectLoadsToBeRight, loadOutcomes } from "./simulation/loadPromises";
import { startLoadRun } from "./simulation/loadRun";
import {
  expectPhonesToBeAtRest,
  expectSeenToBeTrue,
  expectServerToBeRight,
  outcomes,
} from "./simulation/promises";
import { startRun } from "./simulation/run";
import { RUNS, simulate } from "./simulation/simulate";
import { checkInPlan, loadPlan } from "./simulation/steps";

test(
  `no answer is lost, revived or falsely seen in ${RUNS} runs of saves, failures, restores and deletions on two phones`,
  { timeout: RUNS * 5_000 },
  async ({ annotate }) => {
    await simulate(checkInPlan, "athlete", ["Athlete 01"], async (club, phones, steps) => {
      const run = await startRun(club, phones);
      await Promise.all(phones.map(({ app }) => app.download()));
      for (const step of steps) {
        await run.take(step);
        expectSeenToBeTrue(run);
      }
      await run.heal();
      expectSeenToBeTrue(run);
      await expectServerToBeRight(run);
      await expectPhonesToBeAtRest(run);
    });
    await annotate(JSON.stringify(outcomes));
    expect(Math.min(...Object.values(outcomes)), "every outcome was reached").toBeGreaterThan(0);
  },
);

test(
  `no load is lost or counted twice in ${RUNS} runs of staff's sessions and ratings, and an athlete's own`,
  { timeout: RUNS * 5_000 },
  async ({ annotate }) => {
    const names = ["Athlete 01", "Athlete 02", "Athlete 03"];
    await simulate(loadPlan, "coach", names, async (club, phones, steps) => {
      await Promise.all(phones.map(({ app }) => app.download()));
      const run = await startLoadRun(club, phones);
      for (const step of steps) await run.take(step);
      await run.heal();
      await expectLoadsToBeRight(run);
    });
    await annotate(JSON.stringify(loadOutcomes));
    expect(Math.min(...Object.values(loadOutcomes)), "every outcome was reached").toBeGreaterThan(
      0,
    );
  },
);
