import type { Insight } from "@athlete-monitor/domain/api/insights";
import type { Person } from "../support/person";
import { waitUntil } from "../support/waitUntil";

export const insightsOf = async (coach: Person, query = ""): Promise<Insight[]> =>
  (await coach.ok("GET", `/insights${query}`)).insights;

export const settled = (coach: Person, id: string) =>
  waitUntil(async () =>
    (await insightsOf(coach)).find((one) => one.id === id && one.status !== "pending"),
  );

/** Asks for an insight on an athlete, or on the team, and waits until it is ready or has failed. */
export const generate = async (coach: Person, athlete?: Person, language = "en") => {
  const body = athlete ? { athleteId: athlete.id } : { team: true };
  return settled(coach, (await coach.ok("POST", `/insights?language=${language}`, body)).id);
};
