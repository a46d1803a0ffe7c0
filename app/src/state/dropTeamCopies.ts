import { changeLog } from "./changeLog";
import { queryClient } from "./queryClient";
import { inBackground } from "./store";
import type { Workspace } from "./workspace";

/** After a member's deletion: drops all that a staff device would otherwise show when offline. */
export const dropTeamCopies = async ({ lastDashboard }: Workspace): Promise<void> => {
  const since = Date.now();
  changeLog.note();
  await queryClient.resetQueries({ type: "inactive" });
  await lastDashboard.update(() => null);
  // The screen in front may hold typing, so it is emptied only if it cannot be fetched again.
  const dropStale = () =>
    queryClient.resetQueries({ predicate: ({ state }) => state.dataUpdatedAt < since });
  inBackground(queryClient.invalidateQueries().then(dropStale));
};
