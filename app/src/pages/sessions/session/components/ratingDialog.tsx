import { useTranslation } from "react-i18next";
import { Dialog } from "../../../../components/dialog/dialog";
import { RatingForm } from "../../../../components/rating/ratingForm";
import { useToday } from "../../../../state/team/useToday";
import type { ShownLoad, ShownSession } from "../../../../sync/staff/shownSessions";
import { useStaffRating } from "../../useStaffRating";

interface RatingDialogProps {
  session: ShownSession;
  /** As it stood when the dialog opened. */
  tapped: ShownLoad;
  onClose: () => void;
}

/** If the athlete is taken out or the session postponed, it stays and says so, since closing would read as saved. */
export const RatingDialog = ({ session, tapped, onClose }: RatingDialogProps) => {
  const { t } = useTranslation();
  const saveRating = useStaffRating(session);
  const isAhead = session.date > useToday();
  const standing = session.loads.find(({ id }) => id === tapped.id);
  const load = standing ?? tapped;
  const tooEarly = isAhead ? t("refusals.session_in_future") : undefined;
  return (
    <Dialog title={load.displayName} onClose={onClose}>
      <RatingForm
        load={load}
        skipLabel={t("rating.skipped")}
        obstacle={standing ? tooEarly : t("sessions.takenOut")}
        onSave={(rating) => saveRating(load, rating).then(onClose)}
      />
    </Dialog>
  );
};
