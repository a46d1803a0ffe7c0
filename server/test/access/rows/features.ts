import { issueLink } from "../../../src/magicLink/links";
import { ANY_STAFF, EVERYONE, SIGNED_IN, STAFF, type Row } from "../table";

export const rows: Row[] = [
  {
    route: "POST /insights",
    allowed: STAFF,
    request: ({ athleteId }) => ({ url: "/insights?language=pt", body: { athleteId } }),
  },
  {
    route: "GET /insights",
    allowed: STAFF,
    request: async ({ people, athleteId }) => {
      await people.owner.ok("POST", "/insights", { athleteId });
      return { url: `/insights?athleteId=${athleteId}` };
    },
  },
  {
    route: "GET /export.csv",
    allowed: ANY_STAFF,
    request: () => ({ url: "/export.csv?kind=days&language=pt" }),
  },

  {
    route: "POST /deletion-requests",
    allowed: SIGNED_IN,
    request: () => ({ body: { scope: "my_data", closeAccount: false } }),
  },
  { route: "GET /deletion-requests", allowed: SIGNED_IN },
  {
    route: "DELETE /teams/:id",
    allowed: ["owner"],
    request: ({ team }) => ({ url: `/teams/${team.id}`, body: { confirmName: team.name } }),
  },

  {
    route: "POST /auth/magic-link",
    allowed: EVERYONE,
    request: ({ people }) => ({ body: { email: people.teamless.email, language: "pt" } }),
    // This server has no SMTP_URL.
    status: 409,
  },
  {
    route: "POST /auth/magic-link/redeem",
    allowed: EVERYONE,
    request: async ({ server, people }) => ({
      body: {
        token: await server.context.transact((trx) =>
          issueLink(trx, people.teamless.email, server.now()),
        ),
      },
    }),
  },
];
