import { answeredOn } from "@athlete-monitor/domain/answered";
import { MOST_REPLACED_SAVES } from "@athlete-monitor/domain/api/wellness";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import type { ShownVersions } from "../storage/formats/answers";
import type { Outbox, PendingCheckIn } from "../storage/formats/outbox";
import type { Records } from "../storage/formats/records";

/** What a blank form shows. */
export const NOTHING_SHOWN: ShownVersions = { basedOn: null, replaces: [] };

export const stampsIn = ({ basedOn, replaces }: ShownVersions): string[] =>
  basedOn === null ? replaces : [basedOn, ...replaces];

export const pendingCheckInsOn = ({ pending }: Outbox, date: CalendarDate): PendingCheckIn[] =>
  pending.flatMap((write) => (write.table === "wellness" && write.date === date ? write : []));

/**
 * The versions of a day's entry that a form shows if it opens now: the server's, and each queued
 * save on top of it. Saving the form may replace those queued saves before they are sent, so the
 * versions that their own forms showed are included too.
 */
export const shownVersionsOn = (
  { entries }: Records,
  outbox: Outbox,
  teamId: string | null,
  date: CalendarDate,
): ShownVersions => {
  const entry = answeredOn(entries, date);
  // A merged entry is named by its saves, since a restored server may give its stamp to another mix.
  const basedOn = entry && !entry.mergedFrom ? entry.updatedAt : null;
  const queued = pendingCheckInsOn(outbox, date)
    .filter((write) => write.teamId === teamId)
    .flatMap(({ shown = NOTHING_SHOWN, updatedAt }) => [
      ...stampsIn(shown).filter((stamp) => stamp !== basedOn),
      updatedAt,
    ]);
  const stamps = new Set([...(entry?.mergedFrom ?? []), ...queued]);
  return { basedOn, replaces: [...stamps].sort().slice(-MOST_REPLACED_SAVES) };
};
