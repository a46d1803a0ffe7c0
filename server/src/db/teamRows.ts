import type { Team } from "@athlete-monitor/domain/api/teams";
import type { FormerZone } from "@athlete-monitor/domain/formerZones";
import { latestWeek, type TeamCalendar } from "@athlete-monitor/domain/teamWeek";
import type { Tables } from "./tables";

export const TEAM_COLUMNS = ["name", "sport", "timezone", "calendar", "contact"] as const;
export type TeamRow = Pick<Tables["teams"], "id" | (typeof TEAM_COLUMNS)[number]>;

/** `json` is null for a device whose user has no team. */
export const calendarIn = (json: string | null) =>
  json === null ? { weeks: [], breaks: [] } : (JSON.parse(json) as Omit<TeamCalendar, "timezone">);

export const describeTeam = ({ id, name, sport, timezone, calendar, contact }: TeamRow): Team => {
  const { weeks, breaks } = calendarIn(calendar);
  return { id, name, sport, timezone, ...latestWeek({ weeks }), weeks, breaks, contact };
};

export const formerZonesIn = (json: string | null) => JSON.parse(json ?? "[]") as FormerZone[];
