import { useSignedIn, useTeam } from "../../state/account/useSignedIn";
import type { RatingPayload } from "../../storage/formats/outbox";
import type { ShownLoad, ShownSession } from "../../sync/staff/shownSessions";

/** Queues staff's entry for one athlete, whose `load` is as the screen showed it. It rejects if the disk refuses. */
export const useStaffRating = (session: ShownSession) => {
  const { sync } = useSignedIn();
  const team = useTeam();
  return (load: ShownLoad, rating: RatingPayload) =>
    sync.saveStaffRating(team, session, load, rating);
};
