import type { Routes } from "../access/serveCalls";
import type { RouteContext } from "../context/context";
import { DONE } from "../http/route";
import { reachOf, saveDevice } from "./devices";
import { vapidKeys } from "./vapidKeys";

export const pushRoutes = (context: RouteContext) => {
  const { now, settings } = context;
  return {
    pushKey: async () => ({ publicKey: (await vapidKeys(context.asServer)).publicKey }),

    registerDevice: async (
      { transact, caller: { signInId }, member: { team }, body },
      { request },
    ) => {
      // Push services ask who is sending, and Apple's refuses a made-up name.
      const { hostname } = URL.parse(settings.PUBLIC_URL ?? "") ?? request;
      const reach = await reachOf(body, `https://${hostname}`, settings.PUSH_HOSTS);
      await transact((trx) => saveDevice(trx, { signInId, team }, body, reach, now()));
      return DONE;
    },
  } satisfies Routes;
};
