import type {
  InsightSeverity,
  InsightSource,
  InsightStatus,
} from "@athlete-monitor/domain/api/insights";
import type { LoadStatus, SessionType } from "@athlete-monitor/domain/api/sessions";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import type { Answers } from "@athlete-monitor/domain/concerns";
import type { Language } from "@athlete-monitor/domain/languages";
import type { FlagState } from "@athlete-monitor/domain/flags/state";
import type { LoadDay } from "@athlete-monitor/domain/load";
import type { Role } from "@athlete-monitor/domain/roles";
import type { PushKind } from "@athlete-monitor/domain/pushMessages";
import type { StatusPeriod } from "@athlete-monitor/domain/statuses";
import type { Generated, Kysely } from "kysely";

// Ids and dates are text, instants are epoch milliseconds and booleans are 0 or 1, so that both
// databases store, compare and return them alike.
type Instant = number;
type Bit = 0 | 1;
type Json = string;

/** An athlete within one team. Every record belongs to one, and goes when the membership goes. */
export interface AthleteKey {
  teamId: string;
  athleteId: string;
}

export interface Tables {
  users: {
    id: string;
    email: string;
    displayName: string;
    passwordHash: string | null;
    /** Counts the changes of password and of address, so that a restore can tell which are later. */
    passwordChanges: Generated<number>;
    /** When a mailed link proved that the address is this user's. A sign-in code undoes the proof. */
    emailVerifiedAt: Instant | null;
    /** In any team, at any time. Such an account gets no sign-in code. */
    hasBeenStaff: Generated<Bit>;
    /** The last sign-in code that opened the account, which its owner can always look up. */
    lastCodeUsedAt: Instant | null;
    lastCodeMadeBy: string | null;
    createdAt: Instant;
  };
  signIns: {
    id: string;
    userId: string;
    /** After a link or a sign-in code: until when it may set a password without the current one. */
    resetUntil: Instant | null;
    /** Who made that code. */
    codeMadeBy: string | null;
    expiresAt: Instant;
  };
  tokens: {
    accessHash: string;
    refreshHash: string;
    signInId: string;
    /** How many refreshes lie between the sign-in and this pair. */
    generation: number;
    accessExpiresAt: Instant;
    refreshExpiresAt: Instant;
  };
  /** Mailed links, and sign-in codes. Only a code has `madeBy` and `createdAt`. */
  magicLinks: {
    tokenHash: string;
    userId: string;
    madeBy: string | null;
    createdAt: Instant | null;
    expiresAt: Instant;
  };
  attempts: { key: string; count: number; expiresAt: Instant };
  /** The `idempotency-key` of each recent write. `madeId` names the record that it made, if any. */
  usedKeys: { keyHash: string; requestHash: string; madeId: string | null; expiresAt: Instant };
  teams: {
    id: string;
    name: string;
    sport: string;
    timezone: string;
    /** Its `weeks` and `breaks`. */
    calendar: Json;
    contact: string | null;
    /** Its `FormerZone` list. */
    formerZones: Json;
    ownerId: string;
    createdAt: Instant;
    /** The flags that time alone raises are right up to `caughtUpAt`, and stay so until `catchUpDueAt`. */
    caughtUpAt: Instant;
    catchUpDueAt: Instant;
    /** When a member's records were last deleted. Staff's devices then drop their older copies. */
    erasedAt: Instant | null;
  };
  memberships: {
    teamId: string;
    userId: string;
    role: Role;
    status: "active" | "removed";
    joinedAt: Instant;
    /** When the role or the status last changed. */
    roleSince: Instant;
    /** Rises with each such change whatever the clock says, so a restore can tell the later of two. */
    roleOrder: number;
    /** The last deletion request. Older writes are refused, and no check-in is due that day. */
    dataDeletedAt: Instant | null;
    /** When staff last set the fitness that was then in force. */
    fitnessSetAt: Instant | null;
    /** Counts the changes to what the athlete's card says, so that a mark can tell it is outdated. */
    cardRevision: number;
    /** The card's last mark. */
    markedAt: Instant | null;
    markedBy: string | null;
    /** The name under which a former member left, once they have taken another. */
    knownAs: string | null;
  };
  groups: { id: string; teamId: string; name: string };
  /** Part of the roster, so an athlete who deletes their records stays in their groups. */
  groupMembers: { teamId: string; userId: string; groupId: string };
  invites: {
    code: string;
    teamId: string;
    /** The group of those who join by it, which may since have been deleted. */
    groupId: string | null;
    role: "staff" | "athlete";
    usesLeft: number;
    createdBy: string;
    createdAt: Instant;
    expiresAt: Instant;
  };
  wellnessEntries: AthleteKey &
    Omit<Answers, "sleepHours" | "painAreas" | "painChanges" | "ill" | "wantsToTalk"> & {
      /** Only an imported day can lack them. */
      sleepHours: number | null;
      date: CalendarDate;
      painAreas: Json;
      painChanges: Json | null;
      ill: Bit;
      wantsToTalk: Bit;
      /** Its `SaveLog`. Null stands for one save that made the entry whole. */
      saves: Json | null;
      /** When staff marked these answers. Any change clears it. */
      seenAt: Instant | null;
      reply: string | null;
      repliedAt: Instant | null;
      repliedBy: string | null;
      /** When staff said that they had talked with the athlete, as this check-in asked. */
      talkedAt: Instant | null;
      talkedBy: string | null;
      total: number;
      /** How many check-ins running, up to this one, have had its five answers. */
      sameAnswers: number;
      /** The earliest save of the day, which decides whether the deadline was met. */
      firstSavedAt: Instant;
      updatedAt: Instant;
      syncedLate: Bit;
      /** The import that it came from, until it is answered in the app. */
      importId: string | null;
    };
  /** Periods of fitness, and absences. `date` is the first day. */
  statuses: AthleteKey & Omit<StatusPeriod, "from"> & { date: CalendarDate };
  /** The id of each queued write that has arrived. `athleteId` is its author, who may be staff. */
  receivedWrites: AthleteKey & { writeId: string; receivedAt: Instant };
  sessions: {
    id: string;
    teamId: string;
    date: CalendarDate;
    type: SessionType;
    startTime: string | null;
    plannedMinutes: number;
    /** The latest day from which it was postponed. */
    postponedFrom: CalendarDate | null;
    createdBy: string | null;
    createdAt: Instant;
  };
  sessionLoads: AthleteKey & {
    id: string;
    sessionId: string;
    /** The session's date, repeated so that an athlete's loads are one index range. */
    date: CalendarDate;
    rpe: number | null;
    minutes: number;
    load: number;
    status: LoadStatus;
    enteredBy: string | null;
    /** The athlete's own rating and its stamp, while staff's stands. */
    overruled: Json | null;
    /** Staff have yet to weigh it. */
    isDisputed: Bit;
    updatedAt: Instant | null;
  };
  /** What an athlete did apart from the team. */
  ownSessions: AthleteKey & {
    id: string;
    date: CalendarDate;
    type: SessionType;
    rpe: number;
    minutes: number;
    load: number;
    isByStaff: Bit;
    /** The import that it came from, until it is changed in the app. */
    importId: string | null;
    updatedAt: Instant;
  };
  /** The ids of own sessions that were removed. */
  removedSessions: AthleteKey & { id: string };
  /**
   * A rating writes every day that it reaches, coming days too, so midnight has nothing to compute.
   * A day without a row has `NO_LOAD`.
   */
  dailyMetrics: AthleteKey & LoadDay;
  flags: AthleteKey &
    Omit<FlagState, "particulars" | "tracking"> & { id: string; particulars: Json; tracking: Json };
  notes: AthleteKey & { id: string; text: string; authorId: string | null; createdAt: Instant };
  insights: {
    id: string;
    severity: InsightSeverity;
    text: string;
    status: InsightStatus;
    source: InsightSource;
    teamId: string;
    athleteId: string | null;
    /** The group that a team summary was limited to, as it was then named. */
    groupName: string | null;
    inputsFrom: CalendarDate;
    inputsTo: CalendarDate;
    /** Renewed by the server that waits for the model. Once past, a pending insight has failed. */
    leasedUntil: Instant | null;
    createdAt: Instant;
  };
  /** Whom an insight covered, and under which label. */
  insightAthletes: { insightId: string; athleteId: string; label: string };
  deletionRequests: {
    id: string;
    /** Null once the account is gone, which is before the request is done. */
    userId: string | null;
    /** Outlives the account, so that a restore can find it in a backup. Null from release 0.1.0. */
    userHash: string | null;
    teamId: string | null;
    scope: "my_data" | "team";
    closeAccount: Bit;
    /** Whether it removed anything, so that the database's files must be rewritten. */
    hasErased: Bit;
    status: "received" | "done";
    createdAt: Instant;
  };
  /** Only the counts. Nothing of the file is kept. */
  imports: {
    id: string;
    teamId: string;
    authorId: string | null;
    createdAt: Instant;
    checkIns: number;
    ratings: number;
    alreadyThere: number;
    firstDate: CalendarDate | null;
    lastDate: CalendarDate | null;
    isUndone: Bit;
  };
  lastBackup: { id: 1; madeAt: Instant };
  pushKeys: { name: "vapid"; publicKey: string; privateKey: string };
  /** One for each sign-in, and gone with it. */
  devices: {
    signInId: string;
    channel: "web" | "apns";
    /** A Web Push endpoint or an APNs token. */
    address: string;
    timezone: string;
    language: Language;
    /** For Web Push: this server's own address. */
    contact: string | null;
    /** A Web Push subscription's keys. Null too for a browser that last registered with 0.1.0. */
    p256dh: string | null;
    auth: string | null;
    /** Null for a device that schedules its own reminder. */
    remindAt: Instant | null;
  };
  /** The last notification of each kind to or about an athlete. `dueAt` is null once it is taken. */
  notices: AthleteKey & {
    kind: Exclude<PushKind, "rating">;
    dueAt: Instant | null;
    sentAt: Instant | null;
    expiresAt: Instant;
  };
  /** `dueAt` is null once a server has taken the prompt to send it. */
  ratingPrompts: { loadId: string; dueAt: Instant | null; expiresAt: Instant };
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
