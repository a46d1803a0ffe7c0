import {
  SQUAD_CODE_MAX_USES,
  type Invite,
  type LiveInvite,
} from "@athlete-monitor/domain/api/teams";

export const AUDIENCES = ["squad", "athlete", "staff"] as const;
export type Audience = (typeof AUDIENCES)[number];

export const GRANTS: Record<Audience, Pick<Invite, "role" | "maxUses">> = {
  squad: { role: "athlete", maxUses: SQUAD_CODE_MAX_USES },
  athlete: { role: "athlete", maxUses: 1 },
  staff: { role: "staff", maxUses: 1 },
};

/** A code that has just been made is shown before the list has it. */
export type ShownInvite = Omit<LiveInvite, "authorName">;

export const audienceOf = ({ role, usesLeft }: ShownInvite): Audience =>
  role === "staff" ? "staff" : usesLeft > 1 ? "squad" : "athlete";
