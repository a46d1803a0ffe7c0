import type { OwnLoad } from "@athlete-monitor/domain/api/sessions";
import type { Entry } from "@athlete-monitor/domain/api/wellness";
import type { Records } from "../storage/formats/records";

export const NO_RECORDS: Records = {
  revision: 0,
  entries: [],
  loads: [],
  ownSessions: [],
  heardSessions: [],
  heardLoads: [],
  statuses: [],
  since: null,
  readReplies: [],
  overruledRead: [],
  isDownloaded: false,
};

export const entryOn = ({ entries }: Records, date: string) =>
  entries.find((entry) => entry.date === date);

export const withEntry = (records: Records, entry: Entry): Records => ({
  ...records,
  entries: [...records.entries.filter(({ date }) => date !== entry.date), entry].sort((a, b) =>
    a.date < b.date ? -1 : 1,
  ),
});

export const withLoad = (records: Records, id: string, change: Partial<OwnLoad>): Records => ({
  ...records,
  loads: records.loads.map((load) => (load.id === id ? { ...load, ...change } : load)),
});
