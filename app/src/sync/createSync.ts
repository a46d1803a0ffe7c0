import type { OwnSession } from "@athlete-monitor/domain/api/ownSessions";
import type { OwnLoad } from "@athlete-monitor/domain/api/sessions";
import type { Team } from "@athlete-monitor/domain/api/teams";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import type { Answers } from "@athlete-monitor/domain/concerns";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { atom } from "jotai/vanilla";
import { v4 as uuid } from "uuid";
import { coalesce } from "../helpers/coalesce";
import type { ShownVersions } from "../storage/formats/answers";
import { draftFormat } from "../storage/formats/draft";
import {
  outboxFormat,
  type OwnSessionPayload,
  type RatingPayload,
} from "../storage/formats/outbox";
import { pitchSideFormat } from "../storage/formats/pitchSide";
import { recordsFormat } from "../storage/formats/records";
import { draftKey, outboxKey } from "../storage/keys";
import { createStored } from "../storage/stored";
import { forgetDeleted } from "./deleted";
import { downloadRecords } from "./download";
import { createEnqueue } from "./enqueue";
import { EMPTY_OUTBOX, withoutNotices } from "./outbox";
import { withOverruledDismissed } from "./overruled";
import { NO_RECORDS } from "./records";
import { withRepliesRead, type DatedReply } from "./replies";
import { createSender } from "./sender";
import { shownVersionsOn } from "./shownVersions";
import { withoutFormerStaffWork } from "./staff/staffOutbox";
import { createStaffSync } from "./staff/staffSync";
import type { SyncContext } from "./syncContext";
import { versionBehind } from "./writeKinds/ownSession";
import { withPending } from "./writeKinds/writeKinds";

interface SyncOptions extends Omit<SyncContext, "outbox" | "records" | "pitchSide" | "draft"> {
  isStaff: boolean;
  cacheFolder: string;
  retryDelay: (failures: number) => number;
}

/** One user's queue and the records that it changes. Screens read and save only through this. */
export const createSync = ({ isStaff, cacheFolder, retryDelay, ...options }: SyncOptions) => {
  const { storage, owner, teamId, now } = options;
  const outbox = createStored(storage, outboxKey(owner), outboxFormat, EMPTY_OUTBOX);
  const records = createStored(storage, `${cacheFolder}records`, recordsFormat, NO_RECORDS);
  const pitchSide = createStored(storage, `${cacheFolder}pitchSide`, pitchSideFormat, null);
  const draft = createStored(storage, draftKey(cacheFolder), draftFormat, null);
  const context: SyncContext = { ...options, outbox, records, pitchSide, draft };
  const sender = createSender(context, retryDelay);
  let zone = "UTC";

  const enqueue = createEnqueue(context, sender);

  return {
    ...createStaffSync(context, sender, enqueue),
    draft,
    outboxAtom: outbox.atom,
    sendFailureAtom: sender.failureAtom,
    recordsAtom: atom((get) => withPending(get(records.atom), get(outbox.atom), teamId)),
    load: () =>
      Promise.all([
        outbox.update((current) => withoutFormerStaffWork(current, isStaff ? teamId : null)),
        records.load(),
        pitchSide.load(),
        draft.load(),
      ]),
    startRound: sender.startRound,

    /** The versions of this day's entry that a form shows if it opens now. */
    shownVersionsOn: (date: CalendarDate) =>
      shownVersionsOn(records.get(), outbox.get(), teamId, date),

    /** Queues today's answers. `shown` is from the moment when their form opened. */
    saveCheckIn: (team: Team, payload: Answers, shown: ShownVersions) => {
      const savedAt = now();
      const date = dateIn(team.timezone, savedAt);
      return enqueue(team, () => ({ table: "wellness", date, payload, shown }), { savedAt });
    },

    saveRating: (team: Team, { id: loadId, date }: OwnLoad, payload: RatingPayload) =>
      enqueue(team, () => ({ table: "rating", loadId, date, payload })),

    /** Adds a session of the athlete's own, or corrects the one with `id`. Resolves with its id. */
    saveOwnSession: async (
      team: Team,
      id: string | undefined,
      { date, type, rpe, minutes }: OwnSessionPayload & { date: CalendarDate },
      shownUpdatedAt: string | null,
    ): Promise<string> => {
      const sessionId = id ?? uuid();
      await enqueue(team, (current) => ({
        table: "ownSession",
        sessionId,
        date,
        payload: { type, rpe, minutes },
        basedOn: versionBehind(current, sessionId, shownUpdatedAt),
        isRemoval: false,
      }));
      return sessionId;
    },

    removeOwnSession: (team: Team, { id, date, type, rpe, minutes }: OwnSession) =>
      enqueue(team, () => ({
        table: "ownSession",
        sessionId: id,
        date,
        payload: { type, rpe, minutes },
        basedOn: null,
        isRemoval: true,
      })),

    /** The download ends on the team's today, so `followZone` must hear of a change of zone. */
    downloader: (team: Team) => {
      zone = team.timezone;
      return coalesce(() => downloadRecords(context, sender, () => zone));
    },
    followZone: (timezone: string) => void (zone = timezone),
    forgetDeleted: (deletedAt: string | null) => forgetDeleted(context, deletedAt),

    markRepliesRead: (replies: DatedReply[], today: CalendarDate) =>
      records.update((current) => withRepliesRead(current, replies, today)),

    dismissNotice: (...ids: string[]) => outbox.update((current) => withoutNotices(current, ids)),
    dismissOverruled: (load: OwnLoad) =>
      records.update((current) => withOverruledDismissed(current, load)),
    dismissResent: () => outbox.update((current) => ({ ...current, resentDates: [] })),

    /** For a sign-out, which keeps only what is unsent. */
    discardDelivered: () => {
      sender.stopKeepingDelivered();
      return outbox.update((current) => ({ ...current, delivered: [], resentDates: [] }));
    },
    discardQueue: () =>
      outbox.update(({ dataDeletedAt, teamErasedAt }) => ({
        ...EMPTY_OUTBOX,
        dataDeletedAt,
        teamErasedAt,
      })),
    discardRecords: () =>
      records.update(({ revision }) => ({ ...NO_RECORDS, revision: revision + 1 })),

    close: async () => {
      sender.stop();
      await Promise.all([outbox.close(), records.close(), pitchSide.close(), draft.close()]);
    },
  };
};
