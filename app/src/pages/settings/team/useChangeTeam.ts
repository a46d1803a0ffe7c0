import type { TeamChange } from "@athlete-monitor/domain/api/teams";
import { refreshMe } from "../../../state/signedIn";
import { inBackground } from "../../../state/store";
import { useSignedIn, useTeam } from "../../../state/useSignedIn";

/** Resolves once the screens show the change. Sending one twice does no harm. */
export const useChangeTeam = () => {
  const { client } = useSignedIn();
  const { id } = useTeam();
  return async (body: TeamChange): Promise<void> => {
    try {
      await client.call("changeTeam", { params: { id }, body });
    } catch (error) {
      // A colleague's change may be the reason, or only the answer may have been lost.
      inBackground(refreshMe());
      throw error;
    }
    await refreshMe();
  };
};
