import { datesBetween } from "@athlete-monitor/domain/calendar";
import { beforeEach } from "vitest";
import type { Person } from "./person";
import { answers, cardOf, markCard } from "./records";
import { useServer } from "./useServer";

/** A new team of one for each test, on 1 March 2026. Times are of that month, such as "09T07:00". */
export const useMarch = () => {
  const server = useServer("2026-03-01T06:00:00Z");
  const team = {} as { coach: Person; athlete: Person };
  beforeEach(async () => {
    const { coach, athletes } = await server.createTeam("UTC", ["Athlete 01"]);
    Object.assign(team, { coach, athlete: athletes[0] });
  });

  const goTo = (time: string) => server.setClock(`2026-03-${time}:00Z`);
  /** Sends a check-in that was saved at a time, without moving the clock. */
  const sync = (time: string, total: number, rest?: object, athlete = team.athlete) =>
    athlete.ok(
      "PUT",
      `/wellness/2026-03-${time.slice(0, 2)}`,
      answers(total, { updatedAt: `2026-03-${time}:00Z`, ...rest }),
    );
  const checkIn: typeof sync = (time, ...rest) => {
    goTo(time);
    return sync(time, ...rest);
  };
  const checkInDaily = async (lastDay: string, total: number) => {
    for (const date of datesBetween("2026-03-01", `2026-03-${lastDay}`)) {
      await checkIn(`${date.slice(8)}T07:00`, total);
    }
  };
  const card = () => cardOf(team.coach, team.athlete);
  const chips = async () => (await card()).flags;
  const mark = () => markCard(team.coach, team.athlete);
  return { server, team, goTo, sync, checkIn, checkInDaily, card, chips, mark };
};
