import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import type { ReactElement } from "react";
import type { ScrollViewProps } from "react-native";
import type { CardTask } from "../../../components/staffCard/actions/cardDialog";

/** What every card or row of a list is given alike. */
export interface SharedProps {
  /** The day that the cards describe. */
  date: CalendarDate;
  /** The day that goes without saying. Offline, it can be after `date`. */
  today: CalendarDate;
  onOpen: (athleteId: string) => void;
  onMark: (athleteId: string) => void;
  onStart: (task: CardTask) => void;
}

export interface AthleteProps extends SharedProps {
  card: AthleteCard;
  isPinned: boolean;
  onMeasure: (athleteId: string, height: number) => void;
}

export interface ListProps extends SharedProps {
  cards: AthleteCard[];
  pinned: string[];
  top: ReactElement;
  empty: ReactElement;
  onScroll: ScrollViewProps["onScroll"];
}
