import { dateField } from "@athlete-monitor/domain/api/fields";
import { useServerData } from "../../../state/network/useServerData";
import { useToday } from "../../../state/team/useToday";
import type { Candidate, PickableAthlete } from "./components/athletePicker";

/** The candidates with their groups, and their periods on the date in the form. */
export const useSquadOn = (typedDate: string, candidates: Candidate[]) => {
  const today = useToday();
  const date = dateField.safeParse(typedDate).data ?? today;
  // Today's cards leave out the periods that have ended, so the date's own are asked for.
  const { data, isFetched } = useServerData("dashboard", { query: { date, empty: "omit" } });
  const cards = new Map(data?.cards.map((card) => [card.athleteId, card]));
  const athletes = candidates.map(({ athleteId, displayName }): PickableAthlete => {
    const { statuses = [], groupIds = [] } = cards.get(athleteId) ?? {};
    return { athleteId, displayName, statuses, groupIds };
  });
  return {
    athletes,
    groups: data?.groups ?? [],
    date,
    isLoading: !isFetched,
    hasFailed: isFetched && !data,
  };
};
