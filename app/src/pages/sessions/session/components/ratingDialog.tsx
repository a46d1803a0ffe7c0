import type { Session } from "@athlete-monitor/domain/api/sessions";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../../../components/dialog/dialog";
import { RatingForm } from "../../../../components/rating/ratingForm";
import { useStaffRating } from "../useStaffRating";

interface RatingDialogProps {
  sessionId: string;
  load: Session["loads"][number];
  onClose: () => void;
}

/** Closes by itself only once staff's entry is the one that counts. */
export const RatingDialog = ({ sessionId, load, onClose }: RatingDialogProps) => {
  const { t } = useTranslation();
  const rate = useStaffRating(sessionId);
  return (
    <Dialog title={load.displayName} onClose={onClose}>
      <RatingForm
        load={load}
        skipLabel={t("rating.skipped")}
        onSave={async (rating, basedOn) =>
          (await rate.mutateAsync({ ...rating, loadId: load.id, basedOn })) ?? onClose()
        }
      />
    </Dialog>
  );
};
