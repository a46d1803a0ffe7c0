import type { CalendarDate } from "../calendar";
import type { PainChanges } from "../painChanges";

/** What explains a flag. Each kind fills the fields that it needs. */
export interface Particulars {
  /** The total that raised it. */
  total: number | null;
  /** The athlete's usual total then, when there was one. */
  usual: number | null;
  lowAnswers: { item: string; score: number; usual: number | null }[];
  /** The pain that was last named on that day. */
  painAreas: string[];
  painWords: string | null;
  canTrain: string | null;
  comment: string | null;
}

/** A condition that holds, with what explains it. */
export interface Finding {
  value: number;
  particulars: Partial<Particulars> & { painChanges?: PainChanges };
}

/** The particulars that an edit can take back while their flag stays. */
export type Said = Pick<Particulars, "painAreas" | "painWords" | "canTrain" | "lowAnswers">;

/** What one save said of a flag. */
export type FlagSave = Partial<Said> & { savedAt: number; painChanges?: PainChanges };

/** How bad one day of a run was. */
export interface DayOfRun {
  date: CalendarDate;
  total?: number;
  /** Left out unless it was worse than "yes". */
  canTrain?: string;
  lowAnswer?: Particulars["lowAnswers"][number];
  /** The total or the score that raised the flag. Lower is worse. */
  figure?: number;
  beforeEdit?: Said;
}

/** An unbroken run of days with one thing, up to a flag's own day. */
export interface Run {
  /** A pain area, the athlete's words for their pain or a low item. Empty for other kinds. */
  part: string;
  since: CalendarDate;
  days: number;
  /** The last few answers on how a pain has changed, oldest first. */
  changes?: string[];
  /** How many days a pain had been gone when this run began, if that was a short while. */
  backAfterDays?: number;
  /** An earlier day of the run still asks for a mark. A card learns that without reading that day. */
  hasEarlierNews?: true;
  /** The worst few of the earlier days that nobody has marked since the run had news. */
  worstDays?: DayOfRun[];
}

/** What the rules keep track of for a flag, besides what it shows. */
export interface Tracking {
  runs: Run[];
  /** It asks for a mark, or did until it got one. */
  isNews?: boolean;
  /** Its mark was taken away, so it asks for one whatever its kind's rule says. */
  isReopened?: boolean;
  /** The stamp of the save whose answers it tells. */
  savedAt?: number;
  /** What that save said by itself, while the flag also shows what other saves added. */
  ownFinding?: Finding;
  /** The saves that raised it, newest first, once there are several. */
  saves?: FlagSave[];
  /** What those saves said that the flag no longer does. */
  beforeEdit?: Said;
  /** One of the day's saves gave a worse "Can you train?" than the save before it. */
  hasWorsened?: true;
  /** The total of the day's entry as it stands. */
  entryTotal?: number;
  /** The day's entry has been edited, and no longer raises it. */
  isTakenBack?: boolean;
  /** The day that resolved it, where a change to that day can open it again. */
  resolvedOn?: CalendarDate;
  /** Its value when it was marked. */
  markedValue?: number;
  /** A request to talk that a talk resolved. Up to release 0.2.0, a mark resolved them. */
  isTalkedAbout?: true;
  /** When a run ended of which this is the last day, if the flag itself had not resolved by then. */
  runEndedAt?: number;
  /** On the oldest comment or request that a card shows: how many older ones wait their turn. */
  earlierCount?: number;
}
