// The team's sessions as they will be once the queue has been sent. This is what the screens show.
import type { PitchSide, Session, SessionLoad } from "@athlete-monitor/domain/api/sessions";
import { sessionLoad } from "@athlete-monitor/domain/load";
import { byDisplayName } from "@athlete-monitor/domain/names";
import { agree, loadIdIn, type Given } from "@athlete-monitor/domain/sessionAnswers";
import { earliestFirst } from "@athlete-monitor/domain/sessionTimes";
import type { Outbox, PendingSession, PendingStaffRating } from "../../storage/formats/outbox";
import type { Records } from "../../storage/formats/records";

export type ShownLoad = Session["loads"][number] & { isWaiting: boolean };

export interface ShownSession extends Session {
  loads: ShownLoad[];
  /** The session itself has yet to reach the server. Each load says so of its own rating. */
  isWaiting: boolean;
}

export interface ShownPitchSide extends PitchSide {
  sessions: ShownSession[];
}

/** What this device knows that a session read from the server may lack. */
export interface StaffQueue {
  sessions: PendingSession[];
  /** By load. */
  ratings: Map<string, PendingStaffRating>;
  heardLoads: Map<string, SessionLoad>;
}

export const staffQueueOf = ({ pending }: Outbox, { heardLoads }: Records): StaffQueue => ({
  sessions: pending.filter((write) => write.table === "session"),
  ratings: new Map(
    pending.flatMap((write) => (write.table === "staffRating" ? [[write.loadId, write]] : [])),
  ),
  heardLoads: new Map(heardLoads.map(({ load }) => [load.id, load])),
});

const standingIn = ({ status, rpe, minutes }: SessionLoad): Given | null =>
  status === "pending" ? null : { rpe, minutes };

/** The athlete's own rating, as far as a load shows it. One that agrees with staff's is not listed apart. */
export const ownShownIn = (load: SessionLoad): Given | null => load.overruled ?? standingIn(load);

const isLater = (stamp: string | null, { updatedAt }: SessionLoad) =>
  (stamp ?? "") > (updatedAt ?? "");

const rated = (load: SessionLoad, { payload, ownShown, updatedAt }: PendingStaffRating) => {
  const given = "skipped" in payload ? { rpe: null, minutes: load.minutes } : payload;
  const own = load.isByStaff ? load.overruled : standingIn(load);
  const overruled = own && !agree(own, given) ? own : null;
  return {
    ...given,
    status: given.rpe === null ? "skipped" : "rated",
    load: sessionLoad(given.rpe ?? 0, given.minutes),
    updatedAt,
    isByStaff: true,
    isDisputed: overruled !== null && !agree(overruled, ownShown),
    overruled,
  };
};

const loadWithQueue = (stored: ShownLoad, { ratings, heardLoads }: StaffQueue): ShownLoad => {
  const heard = heardLoads.get(stored.id);
  const load = heard && isLater(heard.updatedAt, stored) ? { ...stored, ...heard } : stored;
  const write = ratings.get(load.id);
  return write && isLater(write.updatedAt, load)
    ? { ...load, ...rated(load, write), isWaiting: true }
    : load;
};

/** Gives the same object for the same input, so that a tap redraws only what it has changed. */
const remembering = <Input extends object, Result>(make: (input: Input) => Result) => {
  const made = new WeakMap<Input, Result>();
  return (input: Input): Result => {
    const result = made.get(input) ?? make(input);
    made.set(input, result);
    return result;
  };
};

const atRest = remembering((session: Session): ShownSession => ({
  ...session,
  loads: session.loads.map((load) => ({ ...load, isWaiting: false })),
  isWaiting: false,
}));

// It is remembered by its athletes, which stay the same object when a failed try is counted.
const placesIn = remembering((athletes: PendingSession["athletes"]) =>
  remembering(({ id }: PendingSession["session"]) =>
    athletes.map((one) => ({ ...one, id: loadIdIn(id, one.athleteId) })).sort(byDisplayName),
  ),
);

const UNRATED = {
  rpe: null,
  load: 0,
  status: "pending",
  updatedAt: null,
  isByStaff: false,
  isDisputed: false,
  overruled: null,
};

const planned = remembering(
  ({ session, date, plannedMinutes, athletes }: PendingSession): Session => ({
    ...session,
    date,
    plannedMinutes,
    loads: placesIn(athletes)(session).map((place) => ({
      ...place,
      ...UNRATED,
      minutes: plannedMinutes,
    })),
  }),
);

/** Lays the queue over a session, from the copy or straight from the server. */
export const sessionWithQueue = (session: Session, queue: StaffQueue): ShownSession => {
  const stored = atRest(session);
  const loads = stored.loads.map((load) => loadWithQueue(load, queue));
  const isWaiting = queue.sessions.some((write) => write.session.id === session.id);
  const isSame = !isWaiting && loads.every((load, index) => load === stored.loads[index]);
  return isSame ? stored : { ...stored, loads, isWaiting };
};

/** Every session that the device knows of, newest first. */
export const knownSessions = (
  copy: PitchSide | null,
  { heardSessions }: Records,
  queue: StaffQueue,
): ShownSession[] => {
  // The sort keeps the order of sessions that start together, so the one made last is added last.
  const byId = new Map([...(copy?.sessions ?? [])].reverse().map((one) => [one.id, one]));
  for (const { id, session } of heardSessions) {
    if (session) byId.set(id, session);
    else byId.delete(id);
  }
  for (const write of queue.sessions) {
    if (!byId.has(write.session.id)) byId.set(write.session.id, planned(write));
  }
  return [...byId.values()]
    .reverse()
    .sort((a, b) => earliestFirst(b, a))
    .map((session) => sessionWithQueue(session, queue));
};
