import { randomUUID } from "node:crypto";
import { PASSWORD } from "../../support/person";
import { answers } from "../../support/records";
import { SCENE_DATE, SCENE_TIME, type Scene } from "../scene";
import {
  ANY_STAFF,
  ATHLETES,
  EVERYONE,
  MEMBERS,
  SIGNED_IN,
  STAFF,
  type Row,
  type Who,
} from "../table";

const oneTeamEach = (who: Who) => (MEMBERS.includes(who) ? 409 : 200);
const queued = ({ team }: Scene) => ({
  writeId: randomUUID(),
  teamId: team.id,
  updatedAt: `${SCENE_DATE}T08:00:00Z`,
});
const member = ({ athleteId }: Scene) => ({ url: `/members/${athleteId}` });
const session = ({ sessionId }: Scene) => ({ url: `/sessions/${sessionId}` });
const ownSession = ({ athleteId, ownSessionId }: Scene) => ({
  url: `/athletes/${athleteId}/sessions/${ownSessionId}`,
});
const notes = ({ athleteId }: Scene) => ({ url: `/athletes/${athleteId}/notes` });

export const rows: Row[] = [
  { route: "GET /health", allowed: EVERYONE },
  { route: "GET /config", allowed: EVERYONE },
  { route: "GET /openapi.json", allowed: EVERYONE },
  { route: "GET /", allowed: EVERYONE, status: 302 },
  { route: "GET /app", allowed: EVERYONE, status: 302 },
  {
    route: "GET /app/*",
    allowed: EVERYONE,
    request: () => ({ url: "/app/absent.js" }),
    status: 404,
  },

  {
    route: "POST /auth/signup",
    allowed: EVERYONE,
    request: () => ({
      body: { email: `${randomUUID()}@example.test`, password: PASSWORD, displayName: "New" },
    }),
  },
  {
    route: "POST /auth/login",
    allowed: EVERYONE,
    request: ({ people }) => ({ body: { email: people.teamless.email, password: PASSWORD } }),
  },
  {
    route: "POST /auth/refresh",
    allowed: EVERYONE,
    request: ({ people }) => ({ body: { refreshToken: people.teamless.refreshToken } }),
  },
  { route: "POST /auth/logout", allowed: SIGNED_IN },
  {
    route: "POST /members/:userId/sign-in-code",
    allowed: STAFF,
    request: ({ athleteId }) => ({ url: `/members/${athleteId}/sign-in-code` }),
  },
  { route: "GET /sign-in-codes", allowed: ANY_STAFF },
  {
    route: "DELETE /members/:userId/sign-in-code",
    allowed: STAFF,
    request: ({ athleteId }) => ({ url: `/members/${athleteId}/sign-in-code` }),
  },
  {
    route: "PUT /me/email",
    allowed: SIGNED_IN,
    request: ({ athleteId }) => ({
      body: { email: `${athleteId}@example.test`, currentPassword: PASSWORD },
    }),
  },
  {
    route: "POST /auth/end-sign-in",
    allowed: EVERYONE,
    request: () => ({ body: { refreshTokenHash: "0".repeat(64) } }),
  },
  { route: "GET /me/password-reset", allowed: SIGNED_IN },
  { route: "GET /me", allowed: SIGNED_IN },
  { route: "PATCH /me", allowed: SIGNED_IN, request: () => ({ body: { displayName: "Renamed" } }) },
  {
    route: "POST /me/password",
    allowed: SIGNED_IN,
    request: () => ({ body: { currentPassword: PASSWORD, newPassword: PASSWORD } }),
  },

  {
    route: "POST /teams",
    allowed: SIGNED_IN,
    request: () => ({ body: { name: "New Squad", sport: "Rowing", timezone: "Europe/Lisbon" } }),
    status: oneTeamEach,
  },
  {
    route: "POST /invites",
    allowed: ANY_STAFF,
    request: () => ({ body: { role: "athlete", maxUses: 2 } }),
  },
  {
    route: "POST /join",
    allowed: SIGNED_IN,
    request: ({ code }) => ({ body: { code } }),
    status: oneTeamEach,
  },
  {
    route: "PATCH /teams/:id",
    allowed: STAFF,
    request: ({ team }) => ({
      url: `/teams/${team.id}`,
      body: {
        name: "U19",
        sport: "Futsal",
        timezone: "Europe/Lisbon",
        reminderTime: "7.30",
        cutOffTime: "09:00",
        daysOff: [7],
        breaks: [{ from: SCENE_DATE, to: SCENE_DATE }],
        contact: "The club's welfare officer",
      },
    }),
  },
  { route: "GET /replies", allowed: ANY_STAFF },
  {
    route: "PUT /athletes/:id/status",
    allowed: STAFF,
    request: ({ athleteId }) => ({
      url: `/athletes/${athleteId}/status`,
      body: { status: "out", from: SCENE_DATE, until: SCENE_DATE, note: "Resting" },
    }),
  },
  {
    route: "DELETE /athletes/:id/absences/:from",
    allowed: STAFF,
    request: ({ athleteId }) => ({ url: `/athletes/${athleteId}/absences/${SCENE_DATE}` }),
  },
  { route: "GET /members", allowed: ANY_STAFF },
  {
    route: "PATCH /members/:userId",
    allowed: STAFF,
    request: (scene) => ({ ...member(scene), body: { role: "staff" } }),
  },
  { route: "DELETE /members/:userId", allowed: [...STAFF, "athlete"], request: member },

  {
    route: "PUT /wellness/:date",
    allowed: ATHLETES,
    request: (scene) => ({
      url: `/wellness/${SCENE_DATE}`,
      body: answers(15, {
        painArea: "Stiff neck",
        painAreas: ["neck"],
        painWords: "Stiff neck",
        ill: true,
        wantsToTalk: true,
        canTrain: "no",
        comment: "Stiff",
        basedOn: SCENE_TIME,
        replaces: [SCENE_TIME],
        ...queued(scene),
      }),
    }),
  },
  {
    route: "GET /dashboard",
    allowed: ANY_STAFF,
    request: () => ({ url: `/dashboard?date=${SCENE_DATE}` }),
  },
  {
    route: "GET /athletes/:id/metrics",
    allowed: [...STAFF, "athlete"],
    request: ({ athleteId }) => ({
      url: `/athletes/${athleteId}/metrics?from=2026-03-01&to=${SCENE_DATE}`,
    }),
  },
  {
    route: "POST /flags/:id/acknowledge",
    allowed: STAFF,
    request: ({ flagId }) => ({ url: `/flags/${flagId}/acknowledge`, body: { withEarlier: true } }),
  },
  {
    route: "GET /athletes/:id/card",
    allowed: STAFF,
    request: ({ athleteId }) => ({ url: `/athletes/${athleteId}/card` }),
  },
  {
    route: "POST /athletes/:id/seen",
    allowed: STAFF,
    request: ({ athleteId, version }) => ({
      url: `/athletes/${athleteId}/seen`,
      body: { version, reply: "See the physio" },
    }),
  },
  {
    route: "DELETE /athletes/:id/seen",
    allowed: STAFF,
    request: ({ athleteId }) => ({
      url: `/athletes/${athleteId}/seen`,
      body: { markedAt: SCENE_TIME },
    }),
  },
  {
    route: "POST /athletes/:id/talked",
    allowed: STAFF,
    request: ({ athleteId, version }) => ({
      url: `/athletes/${athleteId}/talked`,
      body: { version },
    }),
  },
  {
    route: "DELETE /athletes/:id/talked",
    allowed: STAFF,
    request: ({ athleteId }) => ({
      url: `/athletes/${athleteId}/talked`,
      body: { talkedAt: SCENE_TIME },
    }),
  },
  { route: "GET /stream", allowed: MEMBERS },
  { route: "GET /athletes/:id/notes", allowed: STAFF, request: notes },
  {
    route: "POST /athletes/:id/notes",
    allowed: STAFF,
    request: (scene) => ({ ...notes(scene), body: { text: "Noted" } }),
  },
  {
    route: "DELETE /notes/:id",
    allowed: STAFF,
    request: ({ noteId }) => ({ url: `/notes/${noteId}` }),
  },

  { route: "GET /sessions", allowed: ANY_STAFF, request: () => ({ url: "/sessions?offset=0" }) },
  {
    route: "POST /sessions",
    allowed: STAFF,
    request: ({ plan }) => ({ body: { id: randomUUID(), ...plan } }),
  },
  { route: "GET /sessions/:id", allowed: STAFF, request: session },
  {
    route: "PUT /sessions/:id",
    allowed: STAFF,
    request: (scene) => ({ ...session(scene), body: scene.plan }),
  },
  {
    route: "PATCH /sessions/:id",
    allowed: STAFF,
    request: (scene) => ({
      ...session(scene),
      body: {
        date: SCENE_DATE,
        type: "match",
        startTime: "7h30",
        plannedMinutes: 45,
        addAthleteIds: [scene.people.teammate.id],
        removeAthleteIds: [scene.athleteId],
      },
    }),
  },
  { route: "DELETE /sessions/:id", allowed: STAFF, request: session },
  { route: "GET /me/writes", allowed: MEMBERS },
  { route: "GET /pitch-side", allowed: ANY_STAFF },
  { route: "GET /session-loads", allowed: ATHLETES },
  {
    route: "PUT /session-loads/:id",
    allowed: [...STAFF, "athlete"],
    request: (scene) => ({
      url: `/session-loads/${scene.loadId}`,
      body: { rpe: 7, minutes: 90, skipped: false, sessionDate: SCENE_DATE, ...queued(scene) },
    }),
  },
  {
    route: "PUT /me/sessions/:id",
    allowed: ATHLETES,
    request: (scene) => ({
      url: `/me/sessions/${randomUUID()}`,
      body: { date: SCENE_DATE, type: "gym", rpe: 5, minutes: 40, ...queued(scene) },
    }),
  },
  {
    route: "DELETE /me/sessions/:id",
    allowed: ATHLETES,
    request: ({ ownSessionId }) => ({ url: `/me/sessions/${ownSessionId}` }),
  },
  {
    route: "GET /athletes/:id/sessions",
    allowed: STAFF,
    request: ({ athleteId }) => ({
      url: `/athletes/${athleteId}/sessions?from=${SCENE_DATE}&to=${SCENE_DATE}`,
    }),
  },
  {
    route: "PATCH /athletes/:id/sessions/:sessionId",
    allowed: STAFF,
    request: (scene) => ({ ...ownSession(scene), body: { type: "match", minutes: 45 } }),
  },
  { route: "DELETE /athletes/:id/sessions/:sessionId", allowed: STAFF, request: ownSession },
];
