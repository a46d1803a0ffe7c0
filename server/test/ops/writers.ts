import { expect } from "vitest";
import { answers, metricsOf } from "../support/records";
import type { ServerProcess, foundTeam } from "./command";

type Team = Awaited<ReturnType<typeof foundTeam>>;

const startedAt = Date.now();
let lastNumber = 0;

/** Each athlete edits their check-in without pause, with a rising number as its comment. */
export const keepWriting = (server: ServerProcess, { athletes, today }: Team) => {
  const acknowledged = new Map<string, number>();
  let isStopped = false;
  const writers = athletes.map(server.as).map(async (athlete) => {
    while (!isStopped) {
      const number = ++lastNumber;
      const updatedAt = new Date(startedAt + number).toISOString();
      const body = answers(5 + (number % 21), { comment: String(number), updatedAt });
      const answer = await athlete.call("PUT", `/wellness/${today}`, body).catch(() => null);
      // The server is gone.
      if (!answer) return;
      expect(answer.body.applied, answer.text).toBe(true);
      acknowledged.set(athlete.id, number);
    }
  });
  const stop = async () => {
    isStopped = true;
    await Promise.all(writers);
  };
  return { acknowledged, stop };
};

/** The server holds each acknowledged edit, or a later one. */
export const expectKept = async (
  server: ServerProcess,
  { athletes, today }: Team,
  acknowledged: Map<string, number>,
) => {
  for (const athlete of athletes.map(server.as)) {
    const { entry } = (await metricsOf(athlete, athlete, today, today)).days[0];
    expect(Number(entry.comment)).toBeGreaterThanOrEqual(acknowledged.get(athlete.id));
    expect(entry.total).toBe(5 + (Number(entry.comment) % 21));
  }
};
