import type { sessionBody } from "@athlete-monitor/domain/api/sessions";
import { useRef, useState } from "react";
import { v4 as uuid } from "uuid";
import type * as z from "zod";
import { useServerAction } from "../../../state/useServerData";

/** Corrects `existingId`, or makes one new session however often it is called. */
export const useSaveSession = (existingId: string | undefined) => {
  const [id] = useState(() => existingId ?? uuid());
  const tries = useRef(0);
  return useServerAction(async (client, plan: z.infer<typeof sessionBody>) => {
    tries.current += 1;
    if (!existingId) {
      const made = await client.call("createSession", { body: { ...plan, id } });
      // An earlier try whose reply was lost has made it already, as the form stood then.
      if (tries.current === 1) return made;
    }
    return client.call("correctSession", { params: { id }, body: plan });
  });
};
