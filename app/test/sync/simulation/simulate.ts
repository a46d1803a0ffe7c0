import { DAY_MS } from "@athlete-monitor/domain/calendar";
import fc from "fast-check";
import { onTestFinished } from "vitest";
import { takeSnapshot } from "../../../../server/test/support/snapshot";
import { startTestServer } from "../../../../server/test/support/testServer";
import { createPhone } from "../simulatedPhone";

export const RUNS = Number(process.env.SIMULATION_RUNS ?? 60);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
// 6 September starts at 01:00 there, and the runs begin on the days around it.
const ZONE = "America/Santiago";
const START = "2026-09-04T11:00:00Z";

/** Plays each run of `plan` in a fresh club, on two phones: the first athlete's, and a second of theirs or the coach's. */
export const simulate = async (plan, secondPhone: "athlete" | "coach", names: string[], play) => {
  const server = await startTestServer({ at: START });
  onTestFinished(server.close);
  const { coach, team, athletes } = await server.createTeam(ZONE, names);
  const signIns = [coach, ...athletes].map((person) => ({ person, tokens: { ...person } }));
  const owners = [athletes[0]!, secondPhone === "coach" ? coach : athletes[0]!];
  // Every run starts from the same database, so none depends on those before it.
  const reset = await takeSnapshot(server);

  const playOne = async ({ steps, clockErrors, daysLater }) => {
    await reset({ forgetsDeletions: true });
    for (const { person, tokens } of signIns) Object.assign(person, tokens);
    server.setClock(new Date(Date.parse(START) + daysLater * DAY_MS + 60_000).toISOString());
    const phones = await Promise.all(
      owners.map((owner, index) =>
        createPhone(server, team, owner, {
          clockError: clockErrors[index],
          isStaff: owner === coach,
        }),
      ),
    );
    try {
      await play({ server, team, coach, athletes, athlete: athletes[0] }, phones, steps);
    } finally {
      for (const phone of phones) await phone.close();
    }
  };

  await fc.assert(fc.asyncProperty(plan, playOne), {
    numRuns: RUNS,
    seed: SEED,
    // A failure prints its path, from which the runs can start again.
    path: process.env.SIMULATION_PATH,
    endOnFailure: true,
  });
};
