import type { AthleteCard, Dashboard } from "@athlete-monitor/domain/api/monitoring";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { dashboardOf } from "@athlete-monitor/domain/flags/cards";
import { replaceEqualDeep } from "@tanstack/react-query";
import type { Client } from "../../api/client";
import { isForbidden } from "../../helpers/failures";
import { changeLog } from "./changeLog";

/** A browser makes six calls at a time, and the stream is one of them. */
const MOST_SINGLE_CARDS = 5;

/** A dashboard, with the position in the change log that it is up to date with. */
export interface LiveDashboard {
  dashboard: Dashboard;
  position: number;
}

export const liveDashboardKey = (folder: string) => [folder, "liveDashboard"];

/** The earlier dashboard with these athletes' cards read again, or null where that will not do. */
const withCardsOf = async (client: Client, earlier: Dashboard, athleteIds: string[]) => {
  const { date, cards, groups } = earlier;
  if (athleteIds.length === 0 || athleteIds.length > MOST_SINGLE_CARDS) return null;
  try {
    const answers = await Promise.all(
      athleteIds.map((id) => client.call("card", { params: { id } })),
    );
    if (answers.some((answer) => answer.date !== date)) return null;
    const others = cards.filter(({ athleteId }) => !athleteIds.includes(athleteId));
    const fetched = answers.flatMap(({ card }) => card ?? []);
    return { ...dashboardOf(date, [...others, ...fetched]), groups };
  } catch (error) {
    // Either that athlete or this user has left the team. The whole dashboard tells which.
    if (isForbidden(error)) return null;
    throw error;
  }
};

/** A card that has not changed stays the same object, wherever it moves, and so is not redrawn. */
const reusing = (earlier: AthleteCard[], cards: AthleteCard[]) => {
  const byId = new Map(earlier.map((card) => [card.athleteId, card]));
  return cards.map((card) => replaceEqualDeep(byId.get(card.athleteId), card));
};

/**
 * Fetches only the cards that have changed since `earlier`, where it can. As the function of one
 * query it runs once at a time, so no slow answer lands on a newer one. The position travels with
 * the answer, so a fetch that fails or is cancelled loses no change.
 */
export const fetchDashboard = async (
  client: Client,
  date: CalendarDate,
  earlier: LiveDashboard | undefined,
): Promise<LiveDashboard> => {
  const position = changeLog.position();
  const changed = earlier && changeLog.athletesAfter(earlier.position);
  const merged = changed && (await withCardsOf(client, earlier.dashboard, changed));
  const dashboard = merged ?? (await client.call("dashboard", { query: { date, empty: "omit" } }));
  const cards = reusing(earlier?.dashboard.cards ?? [], dashboard.cards);
  return { dashboard: { ...dashboard, cards }, position };
};
