import * as z from "zod";
import { ROLES } from "../roles";
import { comparableText, plainCode } from "../typed";
import {
  TEXT_LIMITS,
  clearableText,
  dateField,
  idField,
  nameField,
  requiredText,
  timeField,
  timeZoneField,
  wholeNumber,
} from "./fields";

export const INVITE_CODE_LENGTH = 6;
export const INVITE_DAYS = 7;
export const SQUAD_CODE_MAX_USES = 200;

const grantedRole = z.enum(["staff", "athlete"]);

export const teamBody = z.object({
  name: nameField(TEXT_LIMITS.teamName),
  sport: nameField(TEXT_LIMITS.sport),
  timezone: timeZoneField,
});

export const MOST_BREAKS = 50;

export const breakField = z
  .object({ from: dateField, to: dateField })
  .refine(({ from, to }) => from <= to, {
    path: ["to"],
    message: "must not end before it starts",
    params: { problem: "endsEarly" },
  });

const weekdaysField = z.array(wholeNumber({ min: 1, max: 7 })).max(7);

/** Only what is to change. `addBreak` and `removeBreak` leave a colleague's breaks alone. */
export const teamChangeBody = teamBody
  .extend({
    reminderTime: timeField,
    cutOffTime: timeField,
    daysOff: weekdaysField,
    addDaysOff: weekdaysField,
    removeDaysOff: weekdaysField,
    breaks: z.array(breakField).max(MOST_BREAKS),
    addBreak: breakField,
    removeBreak: breakField,
    contact: clearableText(TEXT_LIMITS.contact),
  })
  .partial();
export type TeamChange = z.infer<typeof teamChangeBody>;

const week = { reminderTime: z.string(), cutOffTime: z.string(), daysOff: z.array(z.number()) };

export const teamSchema = z.object({
  id: z.string(),
  name: z.string(),
  sport: z.string(),
  timezone: z.string(),
  /** As last set. `weeks` says from when. */
  ...week,
  weeks: z.array(z.object({ from: z.string(), ...week })),
  breaks: z.array(z.object({ from: z.string(), to: z.string() })),
  /** Whom an athlete can talk to, in the team's own words. */
  contact: z.string().nullable(),
});
export type Team = z.infer<typeof teamSchema>;

export const deleteTeamBody = z.object({ confirmName: requiredText(TEXT_LIMITS.teamName) });

export const confirmsTeamName = (typed: string, teamName: string): boolean =>
  comparableText(typed) === comparableText(teamName);

export const inviteBody = z
  .object({
    role: grantedRole,
    maxUses: wholeNumber({ min: 1, max: SQUAD_CODE_MAX_USES }).default(1),
    /** The group that those who join by it are put in. */
    groupId: idField.optional(),
  })
  .refine(({ role, maxUses }) => role === "athlete" || maxUses === 1, {
    path: ["maxUses"],
    message: "a staff code admits one person",
  })
  .refine(({ role, groupId }) => role === "athlete" || !groupId, {
    path: ["groupId"],
    message: "only athletes are in groups",
  });

export const inviteAnswer = z.object({
  code: z.string(),
  role: grantedRole,
  maxUses: z.number(),
  expiresAt: z.string(),
});
export type Invite = z.infer<typeof inviteAnswer>;

const liveInviteSchema = inviteAnswer.omit({ maxUses: true }).extend({
  usesLeft: z.number(),
  authorName: z.string(),
  groupName: z.string().nullable().default(null),
});
export type LiveInvite = z.infer<typeof liveInviteSchema>;
export const invitesAnswer = z.object({ invites: z.array(liveInviteSchema) });

/** A code of the wrong shape is simply one that is not valid. */
export const inviteCodeField = requiredText(40).transform(plainCode);

export const joinBody = z.object({ code: inviteCodeField });
export const invitePreviewAnswer = z.object({
  team: teamSchema.pick({ id: true, name: true }),
  role: grantedRole,
});
export const joinAnswer = z.object({ team: teamSchema, role: z.enum(ROLES) });

export const memberParams = z.object({ userId: idField });
export const memberBody = z.object({ role: grantedRole });
export const memberSchema = z.object({
  userId: z.string(),
  /** With a tag, for someone who shares their name. */
  displayName: z.string(),
  role: z.enum(ROLES),
  joinedAt: z.string(),
});
export type Member = z.infer<typeof memberSchema>;
export const membersAnswer = z.object({ members: z.array(memberSchema) });

const formerMemberSchema = memberSchema.extend({ leftAt: z.string() });
export type FormerMember = z.infer<typeof formerMemberSchema>;
export const formerMembersAnswer = z.object({ members: z.array(formerMemberSchema) });
