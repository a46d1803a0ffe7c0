import type { Client } from "../../api/client";
import type { Answers } from "@athlete-monitor/domain/concerns";
import type { Refusal } from "../../helpers/failures";
import type {
  OwnSessionPayload,
  PendingWrite,
  RatingPayload,
  SaveNotice,
} from "../../storage/formats/outbox";
import type { Records } from "../../storage/formats/records";

/** What the server's answer to a write means for the phone. */
export interface Receipt {
  /**
   * Set when the server's copy differs from what was saved. It is judged by the row in the answer,
   * because the answer's `applied` is also false for a repeat.
   */
  notice: SaveNotice | null;
  /** Puts the server's row into the phone's records. */
  remember: (records: Records) => Records;
}

/** What a write holds, in the form in which a notice lists it. */
export interface Listed {
  answers?: Partial<Answers>;
  rating?: RatingPayload;
  ownSession?: OwnSessionPayload;
  isRemoval?: boolean;
}

/** What a screen gives of a write. The queue adds the id, the team and the stamp. */
export type NewWrite<Write extends PendingWrite = PendingWrite> = Write extends unknown
  ? Omit<Write, "id" | "teamId" | "updatedAt" | "attempts" | "isResend">
  : never;

/** All that the queue needs to know about one kind of write. */
export interface WriteKind<Write extends PendingWrite> {
  /** The stamp of the record that a new write changes, which its own stamp must follow. */
  editedStamp?: (records: Records, write: NewWrite<Write>) => string | null | undefined;
  /** Whether a new write makes it needless to send an earlier one that still waits. */
  replacesPending: (write: Write, earlier: Write) => boolean;
  /** Whether a delivered write makes it needless to keep another for a resend. */
  replacesDelivered: (write: Write, other: Write) => boolean;
  /** Whether the server must have `other` before it can take this write. */
  needs?: (write: Write, other: PendingWrite) => boolean;
  /** The user's own records as they will be once these writes have arrived, in this order. */
  applyPending?: (records: Records, writes: Write[]) => Records;
  /** What changes on the screen while a refused write has not been dismissed. */
  applyRefused?: (records: Records, write: Write) => Records;
  send: (client: Client, write: Write) => Promise<Receipt>;
  /** What to say, in place of the usual notice, when the server forbids a resend. */
  forbiddenResendNotice?: (write: Write) => SaveNotice;
  /** What to say, in place of the usual notice, when the server refuses the write. One that is held back is sent again. */
  explainRefusal?: (
    client: Client,
    write: Write,
    refusal: Refusal,
  ) => Promise<SaveNotice | "heldBack">;
  /** What the usual notice of a refusal lists. */
  listed?: (write: Write) => Listed;
}

/** The fields that the body of every queued write has. */
export const queueFields = ({ id, teamId, updatedAt }: PendingWrite) => ({
  writeId: id,
  teamId,
  updatedAt,
});
