import type { OwnLoad } from "@athlete-monitor/domain/api/sessions";
import type { Records } from "../storage/formats/records";

type Overruled = OwnLoad & { overruled: NonNullable<OwnLoad["overruled"]> };

/** A change by the athlete or by staff makes a new version, which gets a notice of its own. */
const versionOf = ({ id, updatedAt, overruled }: OwnLoad) =>
  [id, updatedAt, overruled?.rpe, overruled?.minutes].join(" ");

/** The loads in which staff's entry stands over the athlete's own, and the athlete has not dismissed the notice. */
export const undismissedOverruled = ({ loads, overruledRead }: Records): Overruled[] =>
  loads.filter(
    (load): load is Overruled =>
      load.overruled !== null && !overruledRead.includes(versionOf(load)),
  );

/** It also forgets the versions that the records no longer hold. */
export const withOverruledDismissed = (records: Records, load: OwnLoad): Records => {
  const read = [...records.overruledRead, versionOf(load)];
  const current = records.loads.map(versionOf);
  return { ...records, overruledRead: current.filter((version) => read.includes(version)) };
};
