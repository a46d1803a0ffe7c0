import { ANY_STAFF, STAFF, type Row } from "../table";

export const rows: Row[] = [
  {
    route: "GET /weeks",
    allowed: STAFF,
    request: ({ groupId }) => ({ url: `/weeks?group=${groupId}&count=2` }),
  },
  { route: "GET /groups", allowed: ANY_STAFF },
  { route: "POST /groups", allowed: ANY_STAFF, request: () => ({ body: { name: "Under 16" } }) },
  {
    route: "PATCH /groups/:id",
    allowed: STAFF,
    request: ({ groupId, athleteId, people }) => ({
      url: `/groups/${groupId}`,
      body: { name: "Keepers", addAthleteIds: [people.teammate.id], removeAthleteIds: [athleteId] },
    }),
  },
  {
    route: "DELETE /groups/:id",
    allowed: STAFF,
    request: ({ groupId }) => ({ url: `/groups/${groupId}` }),
  },
];
