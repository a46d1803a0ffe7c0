import { generateSquad } from "../../server/src/demo/generate";
import { DEMO_PASSWORD } from "../../server/src/demo/demoUser";
import { MONDAY, type Club } from "../support/world";

/** The demo's squad of 25 as a second team on the club's server. Returns its coach's sign-in. */
export const giveBadMonday = async ({ server }: Club) => {
  const morning = `${MONDAY}T08:00:00Z`;
  const moveClock = (instant: number) => server.setClock(new Date(instant).toISOString());
  const [coach] = await generateSquad(server.app, moveClock, "Europe/London", Date.parse(morning));
  server.setClock(morning);
  return { email: coach!.email, password: DEMO_PASSWORD };
};
