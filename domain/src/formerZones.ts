import { DAY_MS, type CalendarDate } from "./calendar";
import { LATE_SYNC_DAYS } from "./stamps";
import { dateIn } from "./teamDay";

/** A time zone that a team had until an instant. A phone that is offline still counts its days in it. */
export interface FormerZone {
  zone: string;
  until: number;
}

const recent = (zones: readonly FormerZone[], now: number) =>
  zones.filter(({ until }) => until > now - LATE_SYNC_DAYS * DAY_MS);

/** A team's former zones, oldest first, once it has left `zone`. */
export const withFormerZone = (
  zones: readonly FormerZone[],
  zone: string,
  now: number,
): FormerZone[] => [
  ...recent(zones, now).filter((former) => former.zone !== zone),
  { zone, until: now },
];

/** The zones in any of which a queued check-in may have been saved on its day. */
export const zonesInUse = (
  timezone: string,
  zones: readonly FormerZone[],
  now: number,
): string[] => [timezone, ...recent(zones, now).map(({ zone }) => zone)];

/** A change of zone moves the cut-off under the athletes, so it makes nobody missing up to that day. */
export const isExcusedByZone = (
  timezone: string,
  zones: readonly FormerZone[],
  date: CalendarDate,
): boolean => zones.some(({ until }) => date <= dateIn(timezone, until));
