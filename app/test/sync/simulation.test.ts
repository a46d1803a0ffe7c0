import { DAY_MS } from "@athlete-monitor/domain/calendar";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";
import { takeSnapshot } from "../../../server/test/support/snapshot";
import { startTestServer } from "../../../server/test/support/testServer";
import { createPhone } from "./simulatedPhone";
import {
  expectPhonesToBeAtRest,
  expectSeenToBeTrue,
  expectServerToBeRight,
  outcomes,
} from "./simulation/promises";
import { startRun } from "./simulation/run";
import { plan } from "./simulation/steps";

const RUNS = Number(process.env.SIMULATION_RUNS ?? 100);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
// 6 September starts at 01:00 there, and the runs begin on the days around it.
const ZONE = "America/Santiago";
const START = "2026-09-04T11:00:00Z";

test(
  `no answer is lost, revived or falsely seen in ${RUNS} runs of saves, failures, restores and deletions on two phones`,
  { timeout: RUNS * 5_000 },
  async ({ annotate }) => {
    const server = await startTestServer({ at: START });
    onTestFinished(server.close);
    const { coach, team, athletes } = await server.createTeam(ZONE, ["Athlete 01"]);
    const athlete = athletes[0]!;
    const signIns = [coach, athlete].map((person) => ({ person, tokens: { ...person } }));
    // Every run starts from the same database, so none depends on those before it.
    const reset = await takeSnapshot(server);

    const simulate = async ({ steps, clockErrors, daysLater }) => {
      await reset({ forgetsDeletions: true });
      for (const { person, tokens } of signIns) Object.assign(person, tokens);
      server.setClock(new Date(Date.parse(START) + daysLater * DAY_MS + 60_000).toISOString());
      const phones = await Promise.all(
        clockErrors.map((clockError) => createPhone(server, team, athlete, clockError)),
      );
      try {
        const run = await startRun({ server, team, coach, athlete }, phones);
        await Promise.all(phones.map(({ app }) => app.download()));
        for (const step of steps) {
          await run.take(step);
          expectSeenToBeTrue(run);
        }
        await run.heal();
        expectSeenToBeTrue(run);
        await expectServerToBeRight(run);
        await expectPhonesToBeAtRest(run);
      } finally {
        for (const phone of phones) await phone.close();
      }
    };

    await fc.assert(fc.asyncProperty(plan, simulate), {
      numRuns: RUNS,
      seed: SEED,
      // A failure prints its path, from which the runs can start again.
      path: process.env.SIMULATION_PATH,
      endOnFailure: true,
    });
    await annotate(JSON.stringify(outcomes));
    expect(Math.min(...Object.values(outcomes)), "every outcome was reached").toBeGreaterThan(0);
  },
);
