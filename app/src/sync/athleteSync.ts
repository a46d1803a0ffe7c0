import type { OwnLoad } from "@athlete-monitor/domain/api/sessions";
import type { Team } from "@athlete-monitor/domain/api/teams";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import type { Answers } from "@athlete-monitor/domain/concerns";
import { nextStamp } from "@athlete-monitor/domain/stamps";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { atom } from "jotai/vanilla";
import { v4 as uuid } from "uuid";
import { coalesce } from "../helpers/coalesce";
import type { ShownVersions } from "../storage/formats/answers";
import { draftFormat } from "../storage/formats/draft";
import { outboxFormat, type RatingPayload } from "../storage/formats/outbox";
import { recordsFormat } from "../storage/formats/records";
import { draftKey, outboxKey } from "../storage/keys";
import { createStored } from "../storage/stored";
import { forgetDeleted } from "./deleted";
import { downloadRecords } from "./download";
import { EMPTY_OUTBOX, withWrite, withoutNotice } from "./outbox";
import { withOverruledDismissed } from "./overruled";
import { NO_RECORDS } from "./records";
import { withRepliesRead, type DatedReply } from "./replies";
import { createSender } from "./sender";
import { shownVersionsOn } from "./shownVersions";
import type { SyncContext } from "./syncContext";
import type { NewWrite } from "./writeKinds/writeKind";
import { kindOf, withPending } from "./writeKinds/writeKinds";

interface SyncOptions extends Omit<SyncContext, "outbox" | "records" | "draft"> {
  cacheFolder: string;
  retryDelay: (failures: number) => number;
}

/** One user's queue and the records that it changes. Screens read and save only through this. */
export const createAthleteSync = ({ cacheFolder, retryDelay, ...options }: SyncOptions) => {
  const { storage, owner, teamId, now } = options;
  const outbox = createStored(storage, outboxKey(owner), outboxFormat, EMPTY_OUTBOX);
  const records = createStored(storage, `${cacheFolder}records`, recordsFormat, NO_RECORDS);
  const draft = createStored(storage, draftKey(cacheFolder), draftFormat, null);
  const context: SyncContext = { ...options, outbox, records, draft };
  const sender = createSender(context, retryDelay);
  let zone = "UTC";

  /** Gives a write of any kind its id and stamp, and resolves once it is on the disk. */
  const enqueue = (team: Team, write: NewWrite, savedAt = now()) =>
    sender.add((current) => {
      const onScreen = withPending(records.get(), current, teamId);
      const updatedAt = nextStamp(savedAt, kindOf(write).editedStamp(onScreen, write));
      return withWrite(current, { ...write, id: uuid(), teamId: team.id, updatedAt, attempts: 0 });
    });

  return {
    draft,
    outboxAtom: outbox.atom,
    sendFailureAtom: sender.failureAtom,
    recordsAtom: atom((get) => withPending(get(records.atom), get(outbox.atom), teamId)),
    load: () => Promise.all([outbox.load(), records.load(), draft.load()]),
    startRound: sender.startRound,

    /** The versions of this day's entry that a form shows if it opens now. */
    shownVersionsOn: (date: CalendarDate) =>
      shownVersionsOn(records.get(), outbox.get(), teamId, date),

    /** Queues today's answers. `shown` is from the moment when their form opened. */
    saveCheckIn: (team: Team, payload: Answers, shown: ShownVersions) => {
      const savedAt = now();
      const date = dateIn(team.timezone, savedAt);
      return enqueue(team, { table: "wellness", date, payload, shown }, savedAt);
    },

    saveRating: (team: Team, { id: loadId, date }: OwnLoad, payload: RatingPayload) =>
      enqueue(team, { table: "rating", loadId, date, payload }),

    /** The download ends on the team's today, so `followZone` must hear of a change of zone. */
    downloader: (team: Team) => {
      zone = team.timezone;
      return coalesce(() => downloadRecords(context, sender, () => zone));
    },
    followZone: (timezone: string) => void (zone = timezone),
    forgetDeleted: (deletedAt: string | null) => forgetDeleted(context, deletedAt),

    markRepliesRead: (replies: DatedReply[], today: CalendarDate) =>
      records.update((current) => withRepliesRead(current, replies, today)),

    dismissNotice: (id: string) => outbox.update((current) => withoutNotice(current, id)),
    dismissOverruled: (load: OwnLoad) =>
      records.update((current) => withOverruledDismissed(current, load)),
    dismissResent: () => outbox.update((current) => ({ ...current, resentDates: [] })),

    /** For a sign-out, which keeps only what is unsent. */
    discardDelivered: () => {
      sender.stopKeepingDelivered();
      return outbox.update((current) => ({ ...current, delivered: [], resentDates: [] }));
    },
    discardQueue: () => outbox.update(({ dataDeletedAt }) => ({ ...EMPTY_OUTBOX, dataDeletedAt })),
    discardRecords: () =>
      records.update(({ revision }) => ({ ...NO_RECORDS, revision: revision + 1 })),

    close: async () => {
      sender.stop();
      await Promise.all([outbox.close(), records.close(), draft.close()]);
    },
  };
};
