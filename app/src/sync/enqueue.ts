import type { Team } from "@athlete-monitor/domain/api/teams";
import { nextStamp } from "@athlete-monitor/domain/stamps";
import { v4 as uuid } from "uuid";
import type { Outbox } from "../storage/formats/outbox";
import { withWrite } from "./outbox";
import type { Sender } from "./sender";
import type { SyncContext } from "./syncContext";
import type { NewWrite } from "./writeKinds/writeKind";
import { kindOf, withPending } from "./writeKinds/writeKinds";

interface Timing {
  savedAt?: number;
  /** The stamp of what the form showed, for a record that is not in the device's own records. */
  shownStamp?: string | null;
}

/** Its function gives a write of any kind its id and stamp, and resolves once it is on the disk. */
export const createEnqueue =
  ({ records, teamId, now }: SyncContext, sender: Sender) =>
  (
    team: Team,
    writeFor: (outbox: Outbox) => NewWrite,
    { savedAt = now(), shownStamp }: Timing = {},
  ) =>
    sender.add((current) => {
      const write = writeFor(current);
      const edited = kindOf(write).editedStamp?.(
        withPending(records.get(), current, teamId),
        write,
      );
      const updatedAt = nextStamp(savedAt, edited ?? shownStamp);
      return withWrite(current, { ...write, id: uuid(), teamId: team.id, updatedAt, attempts: 0 });
    });

export type Enqueue = ReturnType<typeof createEnqueue>;
