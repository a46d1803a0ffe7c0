import { dateField } from "@athlete-monitor/domain/api/fields";
import type { PitchSide } from "@athlete-monitor/domain/api/sessions";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { byDisplayName } from "@athlete-monitor/domain/names";
import type { Candidate, PickableAthlete } from "./components/athletePicker";

/** Whom a session can have: the team's athletes, and former ones who are `present` in it. */
export const candidatesOf = (copy: PitchSide, present: Candidate[]): Candidate[] => {
  const others = copy.athletes.filter(
    ({ athleteId }) => !present.some((one) => one.athleteId === athleteId),
  );
  return [...present, ...others].sort(byDisplayName);
};

/** The candidates with their groups and periods. The copy lacks periods that ended before its first day. */
export const squadOn = (
  copy: PitchSide,
  candidates: Candidate[],
  typedDate: string,
  today: CalendarDate,
) => {
  const date = dateField.safeParse(typedDate).data ?? today;
  const areStatusesKnown = date >= copy.from;
  const statusesOf = new Map(copy.athletes.map((one) => [one.athleteId, one.statuses]));
  const athletes = candidates.map(({ athleteId, displayName }): PickableAthlete => ({
    athleteId,
    displayName,
    statuses: areStatusesKnown ? (statusesOf.get(athleteId) ?? []) : [],
    groupIds: copy.groups
      .filter(({ athleteIds }) => athleteIds.includes(athleteId))
      .map(({ id }) => id),
  }));
  return { athletes, date, areStatusesKnown };
};
