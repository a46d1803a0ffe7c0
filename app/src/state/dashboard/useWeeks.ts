import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { keepPreviousData, useQuery, type Query } from "@tanstack/react-query";
import { useServerDataOptions } from "../network/useServerData";

/** The whole team's weeks, up to the one that holds `to`. */
export const useWeeks = (to: CalendarDate) =>
  useQuery({
    ...useServerDataOptions("weeks", { query: { to } }),
    placeholderData: keepPreviousData,
    meta: { isCostly: true },
  });

/** Too large to fetch again at every check-in. */
export const isCostly = ({ meta }: Query): boolean => meta?.isCostly === true;
