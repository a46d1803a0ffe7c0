import { dateField } from "@athlete-monitor/domain/api/fields";
import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { freeDayOn } from "@athlete-monitor/domain/teamWeek";
import { BASELINE_DAYS } from "@athlete-monitor/domain/wellness";
import { isForbidden } from "../../helpers/failures";
import { useServerData } from "../../state/network/useServerData";
import { useTeam } from "../../state/account/useSignedIn";
import { useToday } from "../../state/team/useToday";
import { flagsByDay } from "./saidOnce";

const SHOWN_DAYS = 28;

/** What the page shows of an athlete once all of it is here, and until then the query to wait for. */
export const useAthlete = (athleteId: string, leftOn?: string) => {
  const today = useToday();
  const team = useTeam();
  const params = { id: athleteId };
  const current = useServerData("card", { params });
  // It comes from the address bar, and its athlete may be back in the team.
  const asked = current.data?.card ? undefined : dateField.safeParse(leftOn).data;
  const lastShown = asked && asked < today ? asked : today;
  // The usual reads one day further back than the charts show.
  const query = { from: addDays(lastShown, -BASELINE_DAYS), to: lastShown };
  const metrics = useServerData("metrics", { params, query });

  const refused = [metrics, current].find(({ error }) => isForbidden(error));
  if (refused || !metrics.data || !current.data) {
    return { awaited: refused ?? (metrics.data ? current : metrics) };
  }

  const { displayName, unrated, flags, statuses } = metrics.data;
  const { card } = current.data;
  const entries = metrics.data.days.flatMap(({ entry }) => entry ?? []);
  const days = metrics.data.days.slice(-SHOWN_DAYS);
  const earlier = days.flatMap(({ date }) => (date < today ? date : [])).reverse();
  const flagDays = flagsByDay(earlier, { flags, entries, card });
  const freeOn = (date: CalendarDate) => freeDayOn(team, date, statuses);
  return {
    athlete: { displayName, unrated, today, lastShown, card, entries, days, flagDays, freeOn },
  };
};
