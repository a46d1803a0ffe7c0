import type { Outbox, PendingWrite } from "../../storage/formats/outbox";
import type { Records } from "../../storage/formats/records";
import { checkInKind } from "./checkIn";
import { ownSessionKind } from "./ownSession";
import { ratingKind } from "./rating";
import { sessionKind } from "./session";
import { staffRatingKind } from "./staffRating";
import type { WriteKind } from "./writeKind";

type WriteByTable = { [Write in PendingWrite as Write["table"]]: Write };
type Table = keyof WriteByTable;

/** Every kind of write that can wait in the outbox. The compiler asks for a row for each. */
const WRITE_KINDS: { [Name in Table]: WriteKind<WriteByTable[Name]> } = {
  wellness: checkInKind,
  rating: ratingKind,
  ownSession: ownSessionKind,
  session: sessionKind,
  staffRating: staffRatingKind,
};

export const kindOf = <Name extends Table>(write: { table: Name }): WriteKind<WriteByTable[Name]> =>
  WRITE_KINDS[write.table];

/** Only a write of the same kind can replace another, so a kind is asked about its own alone. */
export const replaces = (
  rule: "replacesPending" | "replacesDelivered",
  write: PendingWrite,
  other: PendingWrite,
): boolean => write.table === other.table && kindOf(write)[rule](write, other);

/** Whether the server must have one of `others` before it can take the write. */
export const needsAny = (write: PendingWrite, others: PendingWrite[]): boolean =>
  others.some((other) => kindOf(write).needs?.(write, other));

/** The records as they will be once the queue has been sent. This is what the screens show. */
export const withPending = (records: Records, outbox: Outbox, teamId: string | null): Records => {
  const isOwn = (write: PendingWrite) => write.teamId === teamId;
  let shown = records;
  for (const table of Object.keys(WRITE_KINDS) as Table[]) {
    const writes = outbox.pending.filter((write) => isOwn(write) && write.table === table);
    shown = kindOf({ table }).applyPending?.(shown, writes) ?? shown;
  }
  for (const notice of outbox.notices) {
    if (notice.kind !== "refused" || !isOwn(notice.write)) continue;
    shown = kindOf(notice.write).applyRefused?.(shown, notice.write) ?? shown;
  }
  return shown;
};
