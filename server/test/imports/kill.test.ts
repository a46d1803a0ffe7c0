import { addDays, datesEnding } from "@athlete-monitor/domain/calendar";
import { expect, test } from "vitest";
import { emptyDatabase, foundTeam, preloading, startProcess } from "../ops/command";

const DAYS = 60;

/** Each imported session gets a random id, so this kills the server while it stores the second athlete. */
const KILL_MIDWAY = preloading(`
  import crypto from "node:crypto";
  import { syncBuiltinESMExports } from "node:module";
  const { randomUUID } = crypto;
  let ids = 0;
  crypto.randomUUID = () => (++ids > ${1.5 * DAYS} && process.kill(process.pid, "SIGKILL"), randomUUID());
  syncBuiltinESMExports();`);

test("a kill during an import leaves none of it, and one just after its answer leaves all", async () => {
  const env = await emptyDatabase();
  const doomed = await startProcess({ ...env, ...KILL_MIDWAY });
  const { coach, today } = await foundTeam(doomed, 2);
  const rows = ["athlete0", "athlete1"].flatMap((name) =>
    datesEnding(addDays(today, -1), DAYS).map((date) => `${date},${name},4,4,4,4,4,5,60`),
  );
  const header = "Date,Athlete,Sleep quality,Fatigue,Soreness,Stress,Mood,RPE,Minutes";
  const body = { file: btoa([header, ...rows].join("\n")) };
  const standing = async (staff: typeof coach) => ({
    imports: (await staff.ok("GET", "/imports")).imports.length,
    cards: (await staff.ok("GET", "/dashboard")).cards.map(({ usual, acwr }) => [usual, acwr]),
  });

  await expect(coach.call("POST", "/imports", body)).rejects.toThrow("fetch failed");
  const second = await startProcess(env);
  expect(await standing(second.as(coach))).toEqual({
    imports: 0,
    cards: Array(2).fill([null, null]),
  });
  const answer = await second.as(coach).ok("POST", "/imports", body);
  expect(answer).toMatchObject({ checkIns: 2 * DAYS, ratings: 2 * DAYS, alreadyThere: 0 });
  await second.stop("SIGKILL");
  const third = await startProcess(env);
  expect(await standing(third.as(coach))).toEqual({ imports: 1, cards: Array(2).fill([20, 1]) });
});
