import { SIGN_IN_DAYS } from "@athlete-monitor/domain/api/accounts";
import { INVITE_DAYS } from "@athlete-monitor/domain/api/teams";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@athlete-monitor/domain/calendar";
import { LINK_MINUTES } from "@athlete-monitor/domain/signInCodes";
import { sql } from "kysely";
import type { Db, Tables } from "../db/tables";

/** More than a phone's stamp may lead by, a step of NTP, or the difference between two servers. */
export const TOLERANCE_MS = 10 * MINUTE_MS;

/** The clock has gone back by `by`, to `now`. */
export interface StepBack {
  now: number;
  by: number;
}

/** Only the wrong clock can have stamped anything later than this. */
export const horizonOf = ({ now }: StepBack): number => now + TOLERANCE_MS;

export const trueTimeOf = (stamp: number, step: StepBack): number =>
  stamp > horizonOf(step) ? Math.min(step.now, stamp - step.by) : stamp;

/** For each column of instants, how far ahead of its writing a value can rightly be. */
type Leads = { [Table in keyof Tables]?: Partial<Record<keyof Tables[Table], number>> };

const LINK_MS = LINK_MINUTES * MINUTE_MS;
const SIGN_IN_MS = SIGN_IN_DAYS * DAY_MS;

const OF_A_TEAM: Leads = {
  memberships: { joinedAt: 0, roleSince: 0, dataDeletedAt: 0, markedAt: 0 },
  invites: { createdAt: 0, expiresAt: INVITE_DAYS * DAY_MS },
  wellnessEntries: { firstSavedAt: 0, updatedAt: 0, seenAt: 0, repliedAt: 0 },
  seenWrites: { seenAt: 0 },
  sessions: { createdAt: 0 },
  sessionLoads: { updatedAt: 0 },
  flags: { raisedAt: 0, acknowledgedAt: 0, resolvedAt: 0 },
  notes: { createdAt: 0 },
  notices: { dueAt: HOUR_MS, sentAt: 0, expiresAt: DAY_MS },
};

const OF_THE_SERVER: Leads = {
  users: { createdAt: 0, emailVerifiedAt: 0 },
  teams: { createdAt: 0, erasedAt: 0 },
  signIns: { resetUntil: LINK_MS, expiresAt: SIGN_IN_MS },
  tokens: { accessExpiresAt: HOUR_MS, refreshExpiresAt: SIGN_IN_MS },
  magicLinks: { createdAt: 0, expiresAt: LINK_MS },
  // The count of insights lasts to the end of a day, which can have 25 hours.
  attempts: { expiresAt: DAY_MS + HOUR_MS },
  answeredWrites: { expiresAt: HOUR_MS },
  deletionRequests: { createdAt: 0 },
  lastBackup: { madeAt: 0 },
};

/** `trueTimeOf` for every row. Equal stamps stay equal, which a mark's undoing relies on. */
const rewind = async (trx: Db, leads: Leads, step: StepBack, rows = sql`true`) => {
  for (const [table, columns] of Object.entries(leads)) {
    for (const [name, lead] of Object.entries(columns)) {
      const [column, latest] = [sql.ref(name), step.now + lead];
      await sql`update ${sql.table(table)}
        set ${column} = case
          when ${column} > ${latest + step.by} then ${latest} else ${column} - ${step.by} end
        where ${rows} and ${column} > ${horizonOf(step) + lead}`.execute(trx);
    }
  }
};

export const rewindTeamStamps = (trx: Db, teamId: string, step: StepBack): Promise<void> =>
  rewind(trx, OF_A_TEAM, step, sql`"teamId" = ${teamId}`);

export const rewindServerStamps = (trx: Db, step: StepBack): Promise<void> =>
  rewind(trx, OF_THE_SERVER, step);
