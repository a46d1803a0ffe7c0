import type { Metrics } from "@athlete-monitor/domain/api/monitoring";
import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { useState } from "react";
import { useServerData } from "../../state/network/useServerData";

export const RANGES = ["fourWeeks", "twelveWeeks", "year"] as const;
export type Range = (typeof RANGES)[number];

export const DAYS_IN: Record<Range, number> = { fourWeeks: 28, twelveWeeks: 84, year: 365 };

/** It reads one day more than the range, which the usual of four weeks needs. */
export const useMetrics = (id: string, range: Range, to: CalendarDate) =>
  useServerData("metrics", {
    params: { id },
    query: { from: addDays(to, -DAYS_IN[range]), to, include: "spells" },
  });

/** The records of the chosen range. Until they come, or if they fail to, those of the range before. */
export const useRange = (athleteId: string, chosen: Range, lastDay: CalendarDate) => {
  const { data, error } = useMetrics(athleteId, chosen, lastDay);
  const [shown, setShown] = useState<{ athleteId: string; range: Range; metrics: Metrics }>();
  if (data && data !== shown?.metrics) setShown({ athleteId, range: chosen, metrics: data });
  return { shown: shown?.athleteId === athleteId ? shown : undefined, error };
};
