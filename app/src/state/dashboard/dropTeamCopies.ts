import { changeLog } from "./changeLog";
import { liveDashboardKey } from "./fetchDashboard";
import { queryClient } from "../network/queryClient";
import { inBackground } from "../store";
import type { Workspace } from "../account/workspace";

/** After a member's deletion: drops all that a staff device would otherwise show when offline. */
export const dropTeamCopies = async ({ folder, lastDashboard }: Workspace): Promise<void> => {
  const since = Date.now();
  changeLog.note();
  // The cards are in use on every screen, and would be written back to the disk.
  inBackground(queryClient.resetQueries({ queryKey: liveDashboardKey(folder) }));
  await queryClient.resetQueries({ type: "inactive" });
  await lastDashboard.update(() => null);
  // The screen in front may hold typing, so it is emptied only if it cannot be fetched again.
  const dropStale = () =>
    queryClient.resetQueries({ predicate: ({ state }) => state.dataUpdatedAt < since });
  inBackground(queryClient.invalidateQueries().then(dropStale));
};
