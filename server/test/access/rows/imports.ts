import { ANY_STAFF, STAFF, type Row } from "../table";

const body = { file: btoa("Date,Athlete,RPE,Minutes\n2026-03-02,Teammate,6,90\n") };

export const rows: Row[] = [
  { route: "POST /imports/inspect", allowed: ANY_STAFF, request: () => ({ body }) },
  { route: "POST /imports", allowed: ANY_STAFF, request: () => ({ body }) },
  { route: "GET /imports", allowed: ANY_STAFF },
  {
    route: "DELETE /imports/:id",
    allowed: STAFF,
    request: async ({ people }) => ({
      url: `/imports/${(await people.owner.ok("POST", "/imports", body)).id}`,
    }),
  },
];
