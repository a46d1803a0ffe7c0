import { configAnswer } from "@athlete-monitor/domain/api/accounts";
import { doneAnswer } from "@athlete-monitor/domain/api/fields";
import { sql } from "kysely";
import { DONE, answers, type Routes } from "./route";

export const serviceRoutes: Routes = (app, { db, settings }) => {
  app.get(
    "/health",
    {
      config: { access: "public", rateLimit: false },
      schema: {
        summary: "Whether the server and its database are ready",
        response: answers(doneAnswer),
      },
    },
    async () => {
      await sql`select 1`.execute(db);
      return DONE;
    },
  );

  app.get(
    "/config",
    {
      config: { access: "public" },
      schema: { summary: "What this server offers", response: answers(configAnswer) },
    },
    async () => ({
      magicLinks: Boolean(settings.SMTP_URL),
      publicUrl: settings.PUBLIC_URL ?? null,
    }),
  );

  app.get("/openapi.json", { config: { access: "public" }, schema: { hide: true } }, async () =>
    app.swagger(),
  );
};
