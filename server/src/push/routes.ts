import { deviceBody, pushKeyAnswer } from "@athlete-monitor/domain/api/devices";
import { doneAnswer } from "@athlete-monitor/domain/api/fields";
import { callerOf } from "../auth/access";
import { DONE, answers, type Routes } from "../http/route";
import { reachOf, saveDevice } from "./devices";
import { vapidKeys } from "./vapidKeys";

export const pushRoutes: Routes = (app, context) => {
  const { transact, now, settings } = context;
  const config = { access: "athlete" } as const;

  app.get(
    "/push-key",
    {
      config,
      schema: { summary: "The key for a Web Push subscription", response: answers(pushKeyAnswer) },
    },
    async () => ({ publicKey: (await vapidKeys(context)).publicKey }),
  );

  app.put(
    "/devices",
    {
      config,
      schema: {
        summary: "Send this sign-in's reminders and rating prompts to a device",
        body: deviceBody,
        response: answers(doneAnswer),
      },
    },
    async (request) => {
      const { signInId } = callerOf(request);
      // Push services ask who is sending, and Apple's refuses a made-up name.
      const { hostname } = URL.parse(settings.PUBLIC_URL ?? "") ?? request;
      const reach = await reachOf(request.body, `https://${hostname}`, settings.PUSH_HOSTS);
      await transact((trx) => saveDevice(trx, signInId, request.body, reach, now()));
      return DONE;
    },
  );
};
