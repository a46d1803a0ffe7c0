import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { createContext, useContext, useState, type ReactNode } from "react";

type ChosenDay = [CalendarDate | undefined, (date: CalendarDate) => void];

const SharedDay = createContext<ChosenDay | null>(null);

interface OnOneDayProps {
  children: ReactNode;
}

/** A tap on any chart inside it turns them all to that day. */
export const OnOneDay = ({ children }: OnOneDayProps) => (
  <SharedDay value={useState<CalendarDate>()}>{children}</SharedDay>
);

export const useChosenDay = (): ChosenDay => {
  const own = useState<CalendarDate>();
  return useContext(SharedDay) ?? own;
};
