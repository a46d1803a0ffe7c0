import { sessionBody, sessionChangeBody, type Session } from "@athlete-monitor/domain/api/sessions";
import { useState } from "react";
import { v4 as uuid } from "uuid";
import { useServerAction } from "../../../state/network/useServerData";
import { changeBetween, planOf, type Plan } from "./plan";

/** Sends only what the plan changes in `shown`. Without one, makes one session however often it is called. */
export const useSaveSession = (shown: Session | undefined) => {
  const [newId] = useState(() => uuid());
  return useServerAction(async (client, plan: Plan) => {
    // An id that an earlier try has used gives that session back, as the form stood then.
    const session =
      shown ??
      (await client.call("createSession", { body: { ...sessionBody.parse(plan), id: newId } }));
    const change = changeBetween(planOf(session), plan);
    if (!change) return session;
    const body = sessionChangeBody.parse(change);
    return client.call("changeSession", { params: { id: session.id }, body });
  });
};
