import { expect, onTestFinished } from "vitest";
import { startTestServer } from "../../../server/test/support/testServer";
import { answers, createPhone } from "./simulatedPhone";

export const MONDAY = "2026-03-09";
export const TUESDAY = "2026-03-10";

/** A server with one athlete, and their phone. */
export const setUp = async () => {
  const server = await startTestServer({ at: `${MONDAY}T07:00:00Z` });
  const { coach, team, athletes } = await server.createTeam("Europe/London", ["Athlete 01"]);
  const athlete = athletes[0]!;
  const addPhone = async () => {
    const phone = await createPhone(server, team, athlete);
    onTestFinished(phone.close);
    return phone;
  };
  onTestFinished(server.close);
  const phone = await addPhone();
  return {
    server,
    coach,
    team,
    athlete,
    phone,
    addPhone,
    save: (score: number, on = phone) => on.app.save(answers(score)),
    drained: (on = phone) => expect.poll(() => on.app.outbox().pending).toEqual([]),
    totals: async () => {
      const { days } = await coach.ok(
        "GET",
        `/athletes/${athlete.id}/metrics?from=2026-03-01&to=2026-05-01`,
      );
      return Object.fromEntries(
        days.filter(({ entry }) => entry).map((day) => [day.date, day.wellnessTotal]),
      );
    },
  };
};
