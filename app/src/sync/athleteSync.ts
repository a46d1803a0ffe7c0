import type { Team } from "@athlete-monitor/domain/api/teams";
import type { OwnLoad } from "@athlete-monitor/domain/api/sessions";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import type { Answers } from "@athlete-monitor/domain/concerns";
import { isAhead, nextStamp } from "@athlete-monitor/domain/stamps";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { atom } from "jotai/vanilla";
import { v4 as uuid } from "uuid";
import type { Client } from "../api/client";
import { coalesce } from "../helpers/coalesce";
import type { Sight } from "../storage/formats/answers";
import { outboxFormat, type PendingWrite, type RatingPayload } from "../storage/formats/outbox";
import { recordsFormat, type Records } from "../storage/formats/records";
import { outboxKey, type Owner } from "../storage/keys";
import { createStored, type Storage } from "../storage/stored";
import { isDeletedUpTo, outboxAfterDeletion, recordsAfterDeletion } from "./deleted";
import { deliverWrite } from "./deliver";
import { withDelivered, withLostRequeued, withoutExpired } from "./delivered";
import { downloadRecords } from "./download";
import { EMPTY_OUTBOX, withWrite, withoutSetback } from "./outbox";
import { withOverruledRead } from "./overruled";
import { NO_RECORDS, withPending } from "./records";
import { withRepliesRead, type DatedReply } from "./replies";
import { createSender } from "./sender";
import { sightOf } from "./sight";

interface SyncOptions {
  storage: Storage;
  client: Client;
  owner: Owner;
  /** Null without a team: what is queued is still sent, and the server decides. */
  teamId: string | null;
  cacheFolder: string;
  /** The server's time. */
  now: () => number;
  retryDelay: (failures: number) => number;
  /** Drops whatever else the device holds from before the user's deletion request. */
  onDeleted: (deletedAt: string) => Promise<unknown>;
}

/** One user's queue and the records that it changes. Screens read and save only through this. */
export const createAthleteSync = (options: SyncOptions) => {
  const { storage, client, owner, teamId, cacheFolder, now, retryDelay, onDeleted } = options;
  const outbox = createStored(storage, outboxKey(owner), outboxFormat, EMPTY_OUTBOX);
  const records = createStored(storage, `${cacheFolder}records`, recordsFormat, NO_RECORDS);
  let keepsDelivered = true;

  const sendFailureAtom = atom<unknown>(null);
  const sender = createSender({
    outbox,
    retryDelay,
    onTried: (failure) => storage.store.set(sendFailureAtom, failure),
    onError: storage.onError,
    exclusive: (work) => storage.disk.exclusive(`send/${outboxKey(owner)}`, work),
    deliver: async (write) => {
      const { setback, remember } = await deliverWrite(client, write);
      if (isDeletedUpTo(outbox.get(), write.updatedAt)) return null;
      // Before the write leaves the queue, so that the screen never has neither.
      await records.update((current) => ({ ...remember(current), revision: current.revision + 1 }));
      await outbox.update((current) =>
        keepsDelivered ? withDelivered(current, write, now()) : current,
      );
      return setback;
    },
  });

  const isYetToCome = (instant: string | null) =>
    instant !== null && isAhead(Date.parse(instant), now());

  const forgetDeleted = async (deletedAt: string | null) => {
    // A time yet to come is from when the server's clock was wrong, and would drop every real save.
    if (!deletedAt || isYetToCome(deletedAt)) return;
    if (isYetToCome(outbox.get().dataDeletedAt)) {
      await outbox.update((current) => ({ ...current, dataDeletedAt: null }));
    }
    if (isDeletedUpTo(outbox.get(), deletedAt)) return;
    await onDeleted(deletedAt);
    await records.update((current) => recordsAfterDeletion(current, deletedAt));
    // Last, since it remembers the deletion as dealt with.
    await outbox.update((current) => outboxAfterDeletion(current, deletedAt));
  };

  // By id, not by stamp: a newer entry can lack this phone's pain, and staff can remove a rating.
  const requeueLost = async () => {
    // First, because a write that is delivered later may be missing from the answer.
    const { delivered } = await outbox.load();
    const { writeIds, dataDeletedAt } = await client.call("heldWrites");
    await forgetDeleted(dataDeletedAt);
    const lostIds = delivered.flatMap(({ write }) =>
      write.teamId === teamId && !writeIds.includes(write.id) ? write.id : [],
    );
    await outbox.update((current) => withLostRequeued(withoutExpired(current, now()), lostIds));
    if (lostIds.length > 0) void sender.send();
  };

  const enqueue = (build: (shown: Records) => PendingWrite) =>
    sender.add((current) => withWrite(current, build(withPending(records.get(), current, teamId))));

  const newWrite = (team: Team, savedAt: number, editedStamp: string | null | undefined) => ({
    id: uuid(),
    teamId: team.id,
    updatedAt: nextStamp(savedAt, editedStamp),
    attempts: 0,
  });

  return {
    outboxAtom: outbox.atom,
    sendFailureAtom,
    recordsAtom: atom((get) => withPending(get(records.atom), get(outbox.atom), teamId)),
    load: () => Promise.all([outbox.load(), records.load()]),
    startRound: sender.startRound,

    /** What a form sees that opens now on this day's entry. */
    sightOf: (date: CalendarDate) => sightOf(records.get(), outbox.get(), teamId, date),

    /** Resolves once today's answers are on the disk. `sight` is from when their form opened. */
    saveCheckIn: (team: Team, payload: Answers, sight: Sight) => {
      const savedAt = now();
      const date = dateIn(team.timezone, savedAt);
      return enqueue(({ entries }) => {
        const edited = entries.find((entry) => entry.date === date);
        const write = newWrite(team, savedAt, edited?.updatedAt);
        return { ...write, table: "wellness", date, payload, sight };
      });
    },

    /** Resolves once the rating is on the disk. */
    saveRating: (team: Team, { id: loadId, date }: OwnLoad, payload: RatingPayload) =>
      enqueue(({ loads }) => {
        const edited = loads.find((load) => load.id === loadId);
        const write = newWrite(team, now(), edited?.updatedAt);
        return { ...write, table: "rating", loadId, date, payload };
      }),

    downloader: (team: Team) => {
      const today = () => dateIn(team.timezone, now());
      const athleteId = owner.userId;
      return coalesce(() => downloadRecords({ client, records, athleteId, today, requeueLost }));
    },

    /** Drops all that was saved up to the user's last deletion request, and remembers its time. */
    forgetDeleted,

    markRepliesRead: (replies: DatedReply[], today: CalendarDate) =>
      records.update((current) => withRepliesRead(current, replies, today)),

    dismissSetback: (id: string) => outbox.update((current) => withoutSetback(current, id)),
    dismissOverruled: (load: OwnLoad) =>
      records.update((current) => withOverruledRead(current, load)),
    dismissPutBack: () => outbox.update((current) => ({ ...current, putBack: [] })),
    /** For a sign-out: a write that is still in flight leaves no copy either. */
    discardDelivered: () => {
      keepsDelivered = false;
      return outbox.update((current) => ({ ...current, delivered: [], putBack: [] }));
    },
    discardQueue: () => outbox.update(({ dataDeletedAt }) => ({ ...EMPTY_OUTBOX, dataDeletedAt })),
    discardRecords: () =>
      records.update(({ revision }) => ({ ...NO_RECORDS, revision: revision + 1 })),

    close: async () => {
      sender.stop();
      await Promise.all([outbox.close(), records.close()]);
    },
  };
};
