import { sql } from "kysely";
import type { Routes } from "../access/serveCalls";
import type { RouteContext } from "../context/context";
import { DONE } from "../http/route";

export const serviceRoutes = ({ db, settings }: RouteContext) =>
  ({
    health: async () => {
      await sql`select 1`.execute(db);
      return DONE;
    },

    config: async () => ({
      magicLinks: Boolean(settings.SMTP_URL),
      publicUrl: settings.PUBLIC_URL ?? null,
    }),
  }) satisfies Routes;
