import { ANY_STAFF, STAFF, type Row } from "../table";

export const rows: Row[] = [
  { route: "GET /invites", allowed: ANY_STAFF },
  {
    route: "DELETE /invites/:code",
    allowed: STAFF,
    request: ({ code }) => ({ url: `/invites/${code}` }),
  },
  { route: "GET /former-members", allowed: ANY_STAFF },
  {
    route: "PUT /members/:userId/name",
    allowed: STAFF,
    request: ({ athleteId, people }) => ({
      url: `/members/${athleteId}/name`,
      body: { displayName: "Athlete 99", basedOn: people.athlete.displayName },
    }),
  },
  {
    route: "PUT /teams/:id/owner",
    allowed: ["owner"],
    request: ({ team, people }) => ({
      url: `/teams/${team.id}/owner`,
      body: { userId: people.staff.id },
    }),
  },
];
