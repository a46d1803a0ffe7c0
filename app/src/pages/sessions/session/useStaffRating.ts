import type { SessionLoad } from "@athlete-monitor/domain/api/sessions";
import { isRefusedAs } from "../../../helpers/failures";
import { useServerAction } from "../../../state/network/useServerData";
import type { RatingPayload } from "../../../storage/formats/outbox";

type StaffRating = RatingPayload & { loadId: string; basedOn: string | null };

/** Saves staff's entry for one athlete, or resolves with the newer rating that stopped it. */
export const useStaffRating = (sessionId: string) =>
  useServerAction(
    async (client, { loadId, ...body }: StaffRating): Promise<SessionLoad | undefined> => {
      try {
        await client.call("saveRating", { params: { id: loadId }, body });
        return undefined;
      } catch (error) {
        if (!isRefusedAs(error, "rating_changed")) throw error;
        const { loads } = await client.call("session", { params: { id: sessionId } });
        const newer = loads.find(({ id }) => id === loadId);
        if (!newer) throw error;
        return newer;
      }
    },
  );
