import { MOST_REPLACED_SAVES } from "@athlete-monitor/domain/api/wellness";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import type { Sight } from "../storage/formats/answers";
import type { Outbox } from "../storage/formats/outbox";
import type { Records } from "../storage/formats/records";

/** A blank form's. */
export const NO_SIGHT: Sight = { basedOn: null, replaces: [] };

export const stampsIn = ({ basedOn, replaces }: Sight): string[] =>
  basedOn === null ? replaces : [basedOn, ...replaces];

/**
 * The server's entry as the phone knows it, and each queued save that is shown on top of it. Those
 * may never be sent now, so what their own forms showed is handed on too.
 */
export const sightOf = (
  { entries }: Records,
  { pending }: Outbox,
  teamId: string | null,
  date: CalendarDate,
): Sight => {
  const entry = entries.find((other) => other.date === date);
  // A merged entry is named by its saves, since a restored server may give its stamp to another mix.
  const basedOn = entry && !entry.mergedFrom ? entry.updatedAt : null;
  const queued = pending.flatMap((write) =>
    write.table === "wellness" && write.teamId === teamId && write.date === date
      ? [...stampsIn(write.sight ?? NO_SIGHT).filter((stamp) => stamp !== basedOn), write.updatedAt]
      : [],
  );
  const shown = new Set([...(entry?.mergedFrom ?? []), ...queued]);
  return { basedOn, replaces: [...shown].sort().slice(-MOST_REPLACED_SAVES) };
};
