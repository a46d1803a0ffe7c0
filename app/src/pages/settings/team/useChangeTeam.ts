import type { TeamChange } from "@athlete-monitor/domain/api/teams";
import { refreshMe } from "../../../state/account/signedIn";
import { inBackground } from "../../../state/store";
import { useSignedIn, useTeam } from "../../../state/account/useSignedIn";

/** Resolves once the screens show the change. */
export const useChangeTeam = () => {
  const { client } = useSignedIn();
  const { id } = useTeam();
  return (body: TeamChange): Promise<void> =>
    client.asOneAction(async (call) => {
      try {
        await call("changeTeam", { params: { id }, body });
      } catch (error) {
        // A colleague's change may be the reason.
        inBackground(refreshMe());
        throw error;
      }
      await refreshMe();
    });
};
