import { dateField } from "@athlete-monitor/domain/api/fields";
import type { Metrics } from "@athlete-monitor/domain/api/monitoring";
import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { freeDayOn } from "@athlete-monitor/domain/teamWeek";
import { isForbidden } from "../../helpers/failures";
import { useServerData } from "../../state/network/useServerData";
import { useTeam } from "../../state/account/useSignedIn";
import { useToday } from "../../state/team/useToday";
import { DAYS_IN, useMetrics, useRange, type Range } from "./useRange";

const entriesOf = ({ days }: Metrics) => days.flatMap(({ entry }) => entry ?? []);

/**
 * What the page shows of an athlete once all of it is here, and until then the query to wait for.
 * Only its `season` follows the chosen range.
 */
export const useAthlete = (athleteId: string, chosen: Range, leftOn?: string) => {
  const today = useToday();
  const team = useTeam();
  const current = useServerData("card", { params: { id: athleteId } });
  // It comes from the address bar, and its athlete may be back in the team.
  const asked = current.data?.card ? undefined : dateField.safeParse(leftOn).data;
  const lastDay = asked && asked < today ? asked : today;
  const recent = useMetrics(athleteId, "fourWeeks", lastDay);
  const { shown, error } = useRange(athleteId, chosen, lastDay);

  const refused = [recent, current].find((query) => isForbidden(query.error));
  if (refused || !recent.data || !current.data) {
    return { awaited: refused ?? (recent.data ? current : recent) };
  }

  const { range, metrics } = shown ?? { range: "fourWeeks" as const, metrics: recent.data };
  const days = metrics.days.slice(-DAYS_IN[range]);
  const to = days.at(-1)?.date ?? lastDay;
  const from = addDays(to, 1 - days.length);
  const freeDays = new Map(days.map(({ date }) => [date, freeDayOn(team, date, metrics.statuses)]));
  const season = {
    range,
    from,
    to,
    days,
    entries: entriesOf(metrics),
    flags: metrics.flags,
    spells: metrics.spells?.filter((spell) => spell.to >= from) ?? [],
    freeDayOn: (date: CalendarDate) => freeDays.get(date) ?? null,
    hasFailed: error !== null,
  };
  const { displayName, unrated, days: recentDays } = recent.data;
  const { card } = current.data;
  const entries = entriesOf(recent.data);
  return { athlete: { displayName, unrated, today, card, entries, recentDays, season } };
};

export type Season = NonNullable<ReturnType<typeof useAthlete>["athlete"]>["season"];
