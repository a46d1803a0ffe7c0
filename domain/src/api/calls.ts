import type * as z from "zod";
import type { Access } from "../roles";
import * as accounts from "./accounts";
import * as devices from "./devices";
import { doneAnswer, idParams } from "./fields";
import * as flags from "./flags";
import * as groups from "./groups";
import * as imports from "./imports";
import * as insights from "./insights";
import * as monitoring from "./monitoring";
import * as ownSessions from "./ownSessions";
import * as privacy from "./privacy";
import * as roster from "./roster";
import * as sessions from "./sessions";
import * as statuses from "./statuses";
import * as teams from "./teams";
import * as weeks from "./weeks";
import * as wellness from "./wellness";

export interface Call {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Each `:name` in it is a field of `params`. */
  path: string;
  access: Access;
  /** It can take away its own caller's access, so a repeat of it needs none. It tells nothing private. */
  endsAccess?: true;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** In bytes, for a call that carries a file. */
  bodyLimit?: number;
  /** A schema for JSON, or the media type of an answer that is streamed. */
  answer: z.ZodType | "text/csv" | "text/event-stream";
}

/** The whole API. The server registers its routes from this, and the app calls through it. */
// prettier-ignore
export const CALLS = {
  health: {
    method: "GET", path: "/health", access: "public",
    summary: "Whether the server is up and its database takes writes",
    answer: doneAnswer,
  },
  config: {
    method: "GET", path: "/config", access: "public",
    summary: "What this server offers",
    answer: accounts.configAnswer,
  },

  signUp: {
    method: "POST", path: "/auth/signup", access: "public",
    summary: "Create an account",
    body: accounts.signUpBody, answer: accounts.signInAnswer,
  },
  logIn: {
    method: "POST", path: "/auth/login", access: "public",
    summary: "Sign in",
    body: accounts.loginBody, answer: accounts.signInAnswer,
  },
  refresh: {
    method: "POST", path: "/auth/refresh", access: "public",
    summary: "Get new tokens",
    body: accounts.refreshBody, answer: accounts.signInAnswer,
  },
  logOut: {
    method: "POST", path: "/auth/logout", access: "signedIn", endsAccess: true,
    summary: "End this sign-in",
    answer: doneAnswer,
  },
  endSignIn: {
    method: "POST", path: "/auth/end-sign-in", access: "public",
    summary: "End a sign-in by its refresh token's SHA-256, as after a sign-out with no network",
    body: accounts.endSignInBody, answer: doneAnswer,
  },
  sendLink: {
    method: "POST", path: "/auth/magic-link", access: "public",
    summary: "Mail a sign-in link. The answer is the same for an address with no account",
    body: accounts.magicLinkBody, answer: doneAnswer,
  },
  redeemLink: {
    method: "POST", path: "/auth/magic-link/redeem", access: "public",
    summary: "Sign in with a link's token or a sign-in code",
    body: accounts.redeemLinkBody, answer: accounts.signInAnswer,
  },
  createSignInCode: {
    method: "POST", path: "/members/:userId/sign-in-code", access: "staff",
    summary: "Make a code that signs an athlete in once and erases their password. It replaces the last",
    params: teams.memberParams, answer: accounts.signInCodeAnswer,
  },
  signInCodes: {
    method: "GET", path: "/sign-in-codes", access: "staff",
    summary: "The athletes who have a sign-in code that still works",
    answer: accounts.signInCodesAnswer,
  },
  cancelSignInCode: {
    method: "DELETE", path: "/members/:userId/sign-in-code", access: "staff",
    summary: "Stop an athlete's sign-in code, if they have one",
    params: teams.memberParams, answer: doneAnswer,
  },
  me: {
    method: "GET", path: "/me", access: "signedIn",
    summary: "The caller, their team and their role",
    answer: accounts.meAnswer,
  },
  heldWrites: {
    method: "GET", path: "/me/writes", access: "member",
    summary: "The ids of the caller's queued writes that the server holds",
    answer: accounts.heldWritesAnswer,
  },
  changeName: {
    method: "PATCH", path: "/me", access: "signedIn",
    summary: "Change the display name",
    body: accounts.profileBody, answer: accounts.meAnswer,
  },
  changeEmail: {
    method: "PUT", path: "/me/email", access: "signedIn",
    summary: "Change the e-mail address, which needs the password",
    body: accounts.emailBody, answer: doneAnswer,
  },
  passwordReset: {
    method: "GET", path: "/me/password-reset", access: "signedIn",
    summary: "Why this sign-in may set a password without the current one, and the last code used",
    answer: accounts.passwordResetAnswer,
  },
  changePassword: {
    method: "POST", path: "/me/password", access: "signedIn",
    summary: "Set the password and end the other sign-ins",
    body: accounts.passwordBody, answer: doneAnswer,
  },

  createTeam: {
    method: "POST", path: "/teams", access: "signedIn",
    summary: "Create a team and own it",
    body: teams.teamBody, answer: teams.teamSchema,
  },
  changeTeam: {
    method: "PATCH", path: "/teams/:id", access: "staff",
    summary: "Correct the team, or set its week, its breaks or its contact line",
    params: idParams, body: teams.teamChangeBody, answer: teams.teamSchema,
  },
  handOverTeam: {
    method: "PUT", path: "/teams/:id/owner", access: "owner", endsAccess: true,
    summary: "Make a member of staff the owner. The caller becomes staff",
    params: idParams, body: roster.handOverBody, answer: doneAnswer,
  },
  invites: {
    method: "GET", path: "/invites", access: "staff",
    summary: "The invite codes that still work, newest first",
    answer: teams.invitesAnswer,
  },
  cancelInvite: {
    method: "DELETE", path: "/invites/:code", access: "staff",
    summary: "Stop an invite code",
    params: teams.joinBody, answer: doneAnswer,
  },
  createInvite: {
    method: "POST", path: "/invites", access: "staff",
    summary: "Make an invite code",
    body: teams.inviteBody, answer: teams.inviteAnswer,
  },
  previewInvite: {
    method: "POST", path: "/join/preview", access: "public",
    summary: "The team and role that a code leads to. It does not use the code",
    body: teams.joinBody, answer: teams.invitePreviewAnswer,
  },
  joinTeam: {
    method: "POST", path: "/join", access: "signedIn",
    summary: "Join a team by its code",
    body: teams.joinBody, answer: teams.joinAnswer,
  },
  members: {
    method: "GET", path: "/members", access: "staff",
    summary: "The active members, by role and name",
    answer: teams.membersAnswer,
  },
  formerMembers: {
    method: "GET", path: "/former-members", access: "staff",
    summary: "Those who have left or were removed, by name",
    answer: teams.formerMembersAnswer,
  },
  renameAthlete: {
    method: "PUT", path: "/members/:userId/name", access: "staff",
    summary: "Change an athlete's name",
    params: teams.memberParams, body: roster.renameBody, answer: doneAnswer,
  },
  changeRole: {
    method: "PATCH", path: "/members/:userId", access: "staff", endsAccess: true,
    summary: "Change a member's role",
    params: teams.memberParams, body: teams.memberBody, answer: doneAnswer,
  },
  removeMember: {
    method: "DELETE", path: "/members/:userId", access: "member", endsAccess: true,
    summary: "Leave the team, or for staff remove anyone from it. Their records are kept",
    params: teams.memberParams, answer: doneAnswer,
  },

  groups: {
    method: "GET", path: "/groups", access: "staff",
    summary: "The team's groups and their athletes, by name",
    answer: groups.groupsAnswer,
  },
  createGroup: {
    method: "POST", path: "/groups", access: "staff",
    summary: "Make a group",
    body: groups.groupBody, answer: groups.groupSchema,
  },
  changeGroup: {
    method: "PATCH", path: "/groups/:id", access: "staff",
    summary: "Rename a group, or add and remove athletes",
    params: idParams, body: groups.groupChangeBody, answer: groups.groupSchema,
  },
  deleteGroup: {
    method: "DELETE", path: "/groups/:id", access: "staff",
    summary: "Delete a group. Its athletes and their records stay",
    params: idParams, answer: doneAnswer,
  },

  saveCheckIn: {
    method: "PUT", path: "/wellness/:date", access: "athlete",
    summary: "Save or edit the caller's check-in for a team date",
    params: wellness.wellnessParams, body: wellness.wellnessBody, answer: wellness.wellnessAnswer,
  },
  dashboard: {
    method: "GET", path: "/dashboard", access: "staff",
    summary: "A card for each active athlete",
    query: monitoring.dashboardQuery, answer: monitoring.dashboardAnswer,
  },
  weeks: {
    method: "GET", path: "/weeks", access: "staff",
    summary: "Each active athlete's load, wellness, check-ins and days out, week by week",
    query: weeks.weeksQuery, answer: weeks.weeksAnswer,
  },
  metrics: {
    method: "GET", path: "/athletes/:id/metrics", access: "member",
    summary: "An athlete's days and flags: their own, or anyone's for staff",
    params: idParams, query: monitoring.metricsQuery, answer: monitoring.metricsAnswer,
  },
  card: {
    method: "GET", path: "/athletes/:id/card", access: "staff",
    summary: "One card of today's dashboard",
    params: idParams, answer: monitoring.cardAnswer,
  },
  markCard: {
    method: "POST", path: "/athletes/:id/seen", access: "staff",
    summary: "Mark a card as seen, unless the athlete has changed it since that version",
    params: idParams, body: flags.markBody, answer: monitoring.cardAnswer,
  },
  undoMark: {
    method: "DELETE", path: "/athletes/:id/seen", access: "staff",
    summary: "Take a mark back",
    params: idParams, body: flags.undoMarkBody, answer: monitoring.cardAnswer,
  },
  markTalked: {
    method: "POST", path: "/athletes/:id/talked", access: "staff",
    summary: "Resolve an athlete's requests to talk, unless they have changed the card since that version",
    params: idParams, body: flags.talkedBody, answer: monitoring.cardAnswer,
  },
  undoTalked: {
    method: "DELETE", path: "/athletes/:id/talked", access: "staff",
    summary: "Open again the requests that a talk resolved",
    params: idParams, body: flags.undoTalkedBody, answer: monitoring.cardAnswer,
  },
  recentReplies: {
    method: "GET", path: "/replies", access: "staff",
    summary: "The caller's last few different replies",
    answer: flags.recentRepliesAnswer,
  },
  setStatus: {
    method: "PUT", path: "/athletes/:id/status", access: "staff",
    summary: "Set an athlete's fitness, or save an absence",
    params: idParams, body: statuses.statusBody, answer: monitoring.cardAnswer,
  },
  removeAbsence: {
    method: "DELETE", path: "/athletes/:id/absences/:from", access: "staff",
    summary: "Remove the absence that starts on a date",
    params: statuses.absenceParams, body: statuses.removeAbsenceBody, answer: monitoring.cardAnswer,
  },
  remind: {
    method: "POST", path: "/reminders", access: "staff",
    summary: "Notify today's missing athletes, at most once an hour each",
    query: groups.groupQuery, answer: monitoring.remindAnswer,
  },
  acknowledgeFlag: {
    method: "POST", path: "/flags/:id/acknowledge", access: "staff",
    summary: "Mark a flag as seen by staff",
    params: idParams, body: flags.acknowledgeBody, answer: flags.flagSchema,
  },
  notes: {
    method: "GET", path: "/athletes/:id/notes", access: "staff",
    summary: "Staff notes on an athlete, newest first",
    params: idParams, query: monitoring.notesQuery, answer: monitoring.notesAnswer,
  },
  addNote: {
    method: "POST", path: "/athletes/:id/notes", access: "staff",
    summary: "Add a staff note",
    params: idParams, body: monitoring.noteBody, answer: monitoring.noteSchema,
  },
  deleteNote: {
    method: "DELETE", path: "/notes/:id", access: "staff",
    summary: "Delete a staff note",
    params: idParams, answer: doneAnswer,
  },

  sessions: {
    method: "GET", path: "/sessions", access: "staff",
    summary: "The team's sessions, newest date first",
    query: sessions.sessionListQuery, answer: sessions.sessionsAnswer,
  },
  pitchSide: {
    method: "GET", path: "/pitch-side", access: "staff",
    summary: "The athletes, the groups and the sessions of a week each way, for use with no signal",
    answer: sessions.pitchSideAnswer,
  },
  createSession: {
    method: "POST", path: "/sessions", access: "staff",
    summary: "Log or plan a session",
    body: sessions.newSessionBody, answer: sessions.sessionSchema,
  },
  session: {
    method: "GET", path: "/sessions/:id", access: "staff",
    summary: "A session and its ratings",
    params: idParams, answer: sessions.sessionSchema,
  },
  correctSession: {
    method: "PUT", path: "/sessions/:id", access: "staff",
    summary: "Correct a session",
    params: idParams, body: sessions.sessionBody, answer: sessions.sessionSchema,
  },
  changeSession: {
    method: "PATCH", path: "/sessions/:id", access: "staff",
    summary: "Change some of a session, and leave the rest as it now is",
    params: idParams, body: sessions.sessionChangeBody, answer: sessions.sessionSchema,
  },
  deleteSession: {
    method: "DELETE", path: "/sessions/:id", access: "staff",
    summary: "Delete a session and its ratings",
    params: idParams, answer: doneAnswer,
  },
  ownLoads: {
    method: "GET", path: "/session-loads", access: "athlete",
    summary: "The caller's recent and coming sessions, newest first",
    answer: ownSessions.ownLoadsAnswer,
  },
  saveRating: {
    method: "PUT", path: "/session-loads/:id", access: "member",
    summary: "Rate or skip a session: an athlete's own, or anyone's for staff",
    params: idParams, body: sessions.ratingBody, answer: sessions.ratingAnswer,
  },
  saveOwnSession: {
    method: "PUT", path: "/me/sessions/:id", access: "athlete",
    summary: "Add or correct a session of the caller's own",
    params: idParams, body: ownSessions.ownSessionBody, answer: ownSessions.ownSessionAnswer,
  },
  removeOwnSession: {
    method: "DELETE", path: "/me/sessions/:id", access: "athlete",
    summary: "Remove a session of the caller's own, for good",
    params: idParams, body: ownSessions.removeOwnSessionBody, answer: doneAnswer,
  },
  athleteSessions: {
    method: "GET", path: "/athletes/:id/sessions", access: "staff",
    summary: "An athlete's own sessions between two dates, newest first",
    params: idParams, query: ownSessions.ownSessionsQuery, answer: ownSessions.ownSessionsAnswer,
  },
  correctAthleteSession: {
    method: "PATCH", path: "/athletes/:id/sessions/:sessionId", access: "staff",
    summary: "Correct some of an athlete's own session",
    params: ownSessions.athleteSessionParams, body: ownSessions.ownSessionChangeBody,
    answer: ownSessions.ownSessionSchema,
  },
  deleteAthleteSession: {
    method: "DELETE", path: "/athletes/:id/sessions/:sessionId", access: "staff",
    summary: "Remove an athlete's own session, if it is there",
    params: ownSessions.athleteSessionParams, answer: doneAnswer,
  },

  askForInsight: {
    method: "POST", path: "/insights", access: "staff",
    summary: "Ask for an insight on an athlete or the team. A model's comes later",
    query: insights.newInsightQuery, body: insights.insightBody,
    answer: insights.insightStartedAnswer,
  },
  insights: {
    method: "GET", path: "/insights", access: "staff",
    summary: "The newest 100 insights of the team, or on one athlete",
    query: insights.insightsQuery, answer: insights.insightsAnswer,
  },

  exportCsv: {
    method: "GET", path: "/export.csv", access: "staff",
    summary: "The records of the team, a group or an athlete as CSV, with a row for each day, rating or note",
    query: privacy.exportQuery, answer: "text/csv",
  },
  inspectImport: {
    method: "POST", path: "/imports/inspect", access: "staff",
    summary: "The columns, names and dates of a CSV file, and what must be settled. It stores nothing",
    body: imports.inspectImportBody, bodyLimit: imports.IMPORT_BODY_LIMIT_BYTES,
    answer: imports.inspectionAnswer,
  },
  importHistory: {
    method: "POST", path: "/imports", access: "staff",
    summary: "Add earlier check-ins and loads from a CSV file, whole or not at all",
    body: imports.importBody, bodyLimit: imports.IMPORT_BODY_LIMIT_BYTES,
    answer: imports.importAnswer,
  },
  imports: {
    method: "GET", path: "/imports", access: "staff",
    summary: "The team's imports, newest first",
    answer: imports.importsAnswer,
  },
  undoImport: {
    method: "DELETE", path: "/imports/:id", access: "staff",
    summary: "Remove what an import added, unless it has been changed in the app",
    params: idParams, answer: doneAnswer,
  },
  requestDeletion: {
    method: "POST", path: "/deletion-requests", access: "signedIn", endsAccess: true,
    summary: "Delete the caller's records, or the team that they own",
    body: privacy.deletionBody, answer: privacy.deletionSchema,
  },
  deletionRequests: {
    method: "GET", path: "/deletion-requests", access: "signedIn",
    summary: "The caller's requests, newest first",
    answer: privacy.deletionsAnswer,
  },
  deleteTeam: {
    method: "DELETE", path: "/teams/:id", access: "owner", endsAccess: true,
    summary: "Delete the team and all its records",
    params: idParams, body: teams.deleteTeamBody, answer: doneAnswer,
  },

  pushKey: {
    method: "GET", path: "/push-key", access: "member",
    summary: "The key for a Web Push subscription",
    answer: devices.pushKeyAnswer,
  },
  registerDevice: {
    method: "PUT", path: "/devices", access: "member",
    summary: "Send this sign-in's notifications to a device",
    body: devices.deviceBody, answer: doneAnswer,
  },
  stream: {
    method: "GET", path: "/stream", access: "member",
    summary: "Server-sent `changed`, `team` and `erased` events, and a `heartbeat` every 15 seconds",
    query: monitoring.streamQuery, answer: "text/event-stream",
  },
} as const satisfies Record<string, Call>;
