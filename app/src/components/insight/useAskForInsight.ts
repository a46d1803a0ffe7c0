import { preferences } from "../../state/preferences";
import { useServerAction } from "../../state/network/useServerData";

/** Takes an athlete's id, or for a team summary its group, if any. The text arrives later, as a live update. */
export const useAskForInsight = () =>
  useServerAction((client, subject: string | { groupId?: string }) =>
    client.call("askForInsight", {
      query: { language: preferences.get().language },
      body: typeof subject === "string" ? { athleteId: subject } : { team: true, ...subject },
    }),
  );
