import { preferences } from "../../state/preferences";
import { useServerAction } from "../../state/network/useServerData";

/** Takes an athlete's id, or null for the whole team. The text arrives later, as a live update. */
export const useAskForInsight = () =>
  useServerAction((client, athleteId: string | null) =>
    client.call("askForInsight", {
      query: { language: preferences.get().language },
      body: athleteId ? { athleteId } : { team: true },
    }),
  );
