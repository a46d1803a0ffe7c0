import { sessionBody, sessionChangeBody, type Session } from "@athlete-monitor/domain/api/sessions";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { v4 as uuid } from "uuid";
import { isRefusedAs } from "../../../helpers/failures";
import { useSignedIn, useTeam } from "../../../state/account/useSignedIn";
import { changeBetween, planOf, type Plan } from "./plan";

interface Save {
  plan: Plan;
  /** Makes the change a postponement. */
  clearsAnswersOf?: string[];
}

/** `newer` is the session with an answer that a postponement did not name, and so was not saved. */
type Outcome = { savedId: string; newer?: undefined } | { savedId?: undefined; newer: Session };

/** Sends only what the plan changes in `shown`. Without one, it queues one new session however often it is called. */
export const useSaveSession = (shown: Session | undefined) => {
  const { client, sync } = useSignedIn();
  const team = useTeam();
  const [newId] = useState(() => uuid());

  const correct = async (session: Session, { plan, clearsAnswersOf }: Save): Promise<Outcome> => {
    const params = { id: session.id };
    const change = changeBetween(planOf(session), plan);
    if (!change) return { savedId: session.id };
    try {
      const body = sessionChangeBody.parse({ ...change, clearsAnswersOf });
      await sync.sessionChanged(await client.call("changeSession", { params, body }));
    } catch (error) {
      // The page says that the session was deleted once it has heard so.
      if (isRefusedAs(error, "forbidden")) await sync.downloadSession(session.id);
      if (!isRefusedAs(error, "session_answered")) throw error;
      return { newer: await client.call("session", { params }) };
    }
    return { savedId: session.id };
  };

  return useMutation({
    mutationFn: async (save: Save): Promise<Outcome> =>
      shown
        ? correct(shown, save)
        : { savedId: await sync.saveSession(team, { ...sessionBody.parse(save.plan), id: newId }) },
  });
};
