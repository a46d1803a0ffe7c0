import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { freeDayOn, type FreeDay } from "@athlete-monitor/domain/teamWeek";
import { useRecords } from "./useRecords";
import { useTeam } from "../account/useSignedIn";

/** Tells why the signed-in athlete is not expected on a date, if they are not. */
export const useFreeDay = (): ((date: CalendarDate) => FreeDay | null) => {
  const team = useTeam();
  const { statuses } = useRecords();
  return (date) => freeDayOn(team, date, statuses);
};
