import type { SignIn } from "@athlete-monitor/domain/api/accounts";
import type { Team } from "@athlete-monitor/domain/api/teams";
import type { FormerZone } from "@athlete-monitor/domain/formerZones";
import type { Role } from "@athlete-monitor/domain/roles";
import { sql } from "kysely";
import { prepared } from "../db/prepared";
import type { Db } from "../db/tables";
import { TEAM_COLUMNS, describeTeam, formerZonesIn, type TeamRow } from "../db/teamRows";
import { hashToken } from "./signIns";

/** A caller as an active member of their team. */
export interface TeamCaller {
  userId: string;
  role: Role;
  team: Team;
  formerZones: FormerZone[];
  caughtUpAt: number;
  catchUpDueAt: number;
  dataDeletedAt: number | null;
  teamErasedAt: number | null;
}

export interface Caller {
  signInId: string;
  user: SignIn["user"];
  canResetPassword: boolean;
  /** Null without an active membership. */
  member: TeamCaller | null;
}

/** Whether a sign-in may set a password without the current one. */
export const canResetPassword = (
  { resetUntil, passwordHash }: { resetUntil: number | null; passwordHash: string | null },
  now: number,
): boolean => passwordHash === null || (resetUntil !== null && now < resetUntil);

const signInsWithTeam = (db: Db) =>
  db
    .selectFrom("signIns")
    .leftJoin("memberships", (join) =>
      join
        .onRef("memberships.userId", "=", "signIns.userId")
        .on("memberships.status", "=", sql.lit("active")),
    );

const selectCaller = prepared((db, { accessHash, now }: { accessHash: string; now: number }) =>
  signInsWithTeam(db)
    .innerJoin("tokens", "tokens.signInId", "signIns.id")
    .innerJoin("users", "users.id", "signIns.userId")
    .leftJoin("teams", "teams.id", "memberships.teamId")
    .select(["signInId", "resetUntil", "users.id", "email", "displayName", "passwordHash"])
    .select(["role", "teamId", ...TEAM_COLUMNS, "formerZones", "catchUpDueAt", "dataDeletedAt"])
    .select(["caughtUpAt", "erasedAt"])
    .where("accessHash", "=", accessHash)
    .where("accessExpiresAt", ">", now),
);

/** Who holds an access token, with their role and team as they are at this moment. */
export const findCaller = async (db: Db, token: string, now: number): Promise<Caller | null> => {
  const [row] = await selectCaller(db, { accessHash: hashToken(token), now });
  if (!row) return null;
  const { id, email, displayName, role, teamId, dataDeletedAt } = row;
  const { caughtUpAt, catchUpDueAt } = row;
  // The join gives all of a team's columns, or none.
  const team = teamId && describeTeam({ ...row, id: teamId } as TeamRow);
  return {
    signInId: row.signInId,
    user: { id, email, displayName },
    canResetPassword: canResetPassword(row, now),
    member:
      team && role && caughtUpAt !== null && catchUpDueAt !== null
        ? {
            userId: id,
            role,
            team,
            formerZones: formerZonesIn(row.formerZones),
            caughtUpAt,
            catchUpDueAt,
            dataDeletedAt,
            teamErasedAt: row.erasedAt,
          }
        : null,
  };
};

const selectStanding = prepared((db, { signInId, now }: { signInId: string; now: number }) =>
  signInsWithTeam(db)
    .select(["teamId", "role"])
    .where("signIns.id", "=", signInId)
    .where("expiresAt", ">", now),
);

/** A sign-in's team and role, which are null without a team. Undefined once it has ended. */
export const findStanding = async (db: Db, signInId: string, now: number) =>
  (await selectStanding(db, { signInId, now })).at(0);

export const isSameStanding = (
  standing: Awaited<ReturnType<typeof findStanding>>,
  member: TeamCaller | null,
) => member !== null && standing?.teamId === member.team.id && standing.role === member.role;

/** Whether a sign-in still stands, with the same role in the same team. */
export const isStillMember = async (db: Db, signInId: string, member: TeamCaller, now: number) =>
  isSameStanding(await findStanding(db, signInId, now), member);
