import type { Session, SessionType } from "@athlete-monitor/domain/api/sessions";
import type { Team } from "@athlete-monitor/domain/api/teams";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { atom } from "jotai/vanilla";
import { v4 as uuid } from "uuid";
import { coalesce } from "../../helpers/coalesce";
import type { RatingPayload } from "../../storage/formats/outbox";
import type { Enqueue } from "../enqueue";
import { resendLost } from "../resend";
import type { Sender } from "../sender";
import type { SyncContext } from "../syncContext";
import { forgetErased } from "./erased";
import { readSession, withHeardSession, withoutHeardUpTo } from "./heard";
import { knownSessions, ownShownIn, staffQueueOf, type ShownPitchSide } from "./shownSessions";
import { withSessionChanged } from "./staffOutbox";

interface SessionPlan {
  /** With the id of its form, a second save makes no second session. */
  id?: string;
  date: CalendarDate;
  type: SessionType;
  startTime?: string | null;
  plannedMinutes: number;
  athleteIds: string[];
}

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** What the queue offers to staff's screens. */
export const createStaffSync = (context: SyncContext, sender: Sender, enqueue: Enqueue) => {
  const { client, outbox, records, pitchSide } = context;
  const staffQueueAtom = atom((get) => staffQueueOf(get(outbox.atom), get(records.atom)));
  const knownSessionsAtom = atom((get) =>
    knownSessions(get(pitchSide.atom), get(records.atom), get(staffQueueAtom)),
  );

  const downloadPitchSide = coalesce(async () => {
    const { revision } = await records.load();
    const fetched = await client.call("pitchSide");
    // Lost writes are queued before this copy is shown, so that they never leave the screen.
    await resendLost(context, sender);
    await pitchSide.update((copy) => (isSame(copy, fetched) ? copy : fetched));
    await records.update((current) => withoutHeardUpTo(current, revision));
  });

  const noteChange = async (id: string, session: Session | null) => {
    await outbox.update((current) => withSessionChanged(current, id, session));
    await records.update((current) => withHeardSession(current, id, session));
  };

  return {
    staffQueueAtom,
    knownSessionsAtom,
    /** Null before the first download. A session that waits is listed whatever its date. */
    pitchSideAtom: atom((get): ShownPitchSide | null => {
      const copy = get(pitchSide.atom);
      if (!copy) return null;
      const sessions = get(knownSessionsAtom).filter(
        ({ date, isWaiting }) => isWaiting || (date >= copy.from && date <= copy.to),
      );
      return { ...copy, sessions };
    }),
    downloadPitchSide,

    /** Brings one session up to date without fetching the whole copy. Null if it has gone. */
    downloadSession: async (id: string): Promise<Session | null> => {
      const { revision } = records.get();
      const session = await readSession(client, id);
      await records.update((current) => {
        const heard = current.heardSessions.find((other) => other.id === id);
        const known = heard
          ? heard.session
          : pitchSide.get()?.sessions.find((one) => one.id === id);
        const isOvertaken = heard && heard.revision > revision;
        return isOvertaken || isSame(known, session)
          ? current
          : withHeardSession(current, id, session);
      });
      return session;
    },

    /** Queues a new session, and resolves with its id once it is on the disk. */
    saveSession: async (team: Team, plan: SessionPlan): Promise<string> => {
      const { id = uuid(), date, type, startTime = null, plannedMinutes } = plan;
      const names = new Map(
        pitchSide.get()?.athletes.map((one) => [one.athleteId, one.displayName]),
      );
      const athletes = [...new Set(plan.athleteIds)].map((athleteId) => ({
        athleteId,
        displayName: names.get(athleteId) ?? "",
      }));
      const session = { id, type, startTime };
      await enqueue(team, () => ({ table: "session", date, session, plannedMinutes, athletes }));
      return id;
    },

    /** `session` and `load` are as the screen showed them. */
    saveStaffRating: (
      team: Team,
      { id, date, type, startTime }: Omit<Session, "loads">,
      load: Session["loads"][number],
      payload: RatingPayload,
    ) =>
      enqueue(
        team,
        () => ({
          table: "staffRating",
          date,
          session: { id, type, startTime },
          loadId: load.id,
          athlete: { athleteId: load.athleteId, displayName: load.displayName },
          ownShown: ownShownIn(load),
          payload,
        }),
        { shownStamp: load.updatedAt },
      ),

    /** To be called with the server's answer to a change, so that no resend undoes it. */
    sessionChanged: (session: Session) => noteChange(session.id, session),
    /** To be called once the server has deleted a session, so that no resend brings it back. */
    sessionDeleted: (id: string) => noteChange(id, null),
    forgetErased: (erasedAt: string | null) =>
      forgetErased(context, sender, downloadPitchSide, erasedAt),
  };
};
