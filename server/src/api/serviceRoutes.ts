import { sql } from "kysely";
import type { Routes } from "../access/serveCalls";
import type { Context } from "../context/context";
import { DONE } from "../http/route";

export const serviceRoutes = ({ db, settings }: Context) =>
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
