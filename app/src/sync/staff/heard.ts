// What the server has said of single sessions and loads since the team's copy was downloaded. It is
// kept in the small records, so that an answer to one write does not rewrite the whole copy.
import type { Session, SessionLoad } from "@athlete-monitor/domain/api/sessions";
import type { Client } from "../../api/client";
import { isForbidden } from "../../helpers/failures";
import type { Records } from "../../storage/formats/records";

/** Null if the session has gone. */
export const readSession = (client: Client, id: string): Promise<Session | null> =>
  client.call("session", { params: { id } }).catch((error: unknown) => {
    if (isForbidden(error)) return null;
    throw error;
  });

export const withHeardSession = (
  records: Records,
  id: string,
  session: Session | null,
): Records => {
  const revision = records.revision + 1;
  const others = records.heardSessions.filter((heard) => heard.id !== id);
  return { ...records, revision, heardSessions: [...others, { revision, id, session }] };
};

export const withHeardLoad = (records: Records, load: SessionLoad): Records => {
  const revision = records.revision + 1;
  const others = records.heardLoads.filter((heard) => heard.load.id !== load.id);
  return { ...records, revision, heardLoads: [...others, { revision, load }] };
};

/** For when a download that began at `revision` is stored. What was heard meanwhile may be newer. */
export const withoutHeardUpTo = (records: Records, revision: number): Records => {
  const isNewer = (heard: { revision: number }) => heard.revision > revision;
  const { heardSessions, heardLoads } = records;
  if (heardSessions.every(isNewer) && heardLoads.every(isNewer)) return records;
  return {
    ...records,
    heardSessions: heardSessions.filter(isNewer),
    heardLoads: heardLoads.filter(isNewer),
  };
};
