import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import type { AthleteKey, Db } from "../db/tables";
import type { ExportWords } from "@athlete-monitor/domain/exportWords";

type Cell = string | number | null | undefined;

export interface ExportedAthlete extends AthleteKey {
  displayName: string;
  /** The names of the groups that they are in today. */
  groups: string;
}

export interface Sheet {
  columns: readonly (keyof ExportWords["headers"])[];
  /**
   * One athlete's rows, oldest first, with cells that follow `columns`. With small pages and plain
   * arrays, rows are freed soon after they are sent, so memory stays flat.
   */
  pages: (
    db: Db,
    athlete: ExportedAthlete,
    words: ExportWords,
    dates: { from?: CalendarDate; to?: CalendarDate; today: CalendarDate; timezone: string },
  ) => AsyncGenerator<Cell[][]>;
}
