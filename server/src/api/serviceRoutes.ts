import type { Routes } from "../access/serveCalls";
import type { RouteContext } from "../context/context";
import { Refusal } from "../http/refusal";
import { DONE, type App } from "../http/route";
import { healthCheck } from "./health";

export const serviceRoutes = ({ asServer, settings }: RouteContext, app: App) => {
  const takesWrites = healthCheck(asServer, app.log);
  return {
    health: async () => {
      if (await takesWrites()) return DONE;
      throw new Refusal("unavailable", "The database takes no writes: it is full or not answering");
    },

    config: async () => ({
      magicLinks: Boolean(settings.SMTP_URL),
      newTeams: settings.NEW_TEAMS === "on",
      publicUrl: settings.PUBLIC_URL ?? null,
    }),
  } satisfies Routes;
};
