import type { Session } from "@athlete-monitor/domain/api/sessions";
import { nextStamp } from "@athlete-monitor/domain/stamps";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../../../components/dialog/dialog";
import { RatingForm } from "../../../../components/rating/ratingForm";
import { clock } from "../../../../state/connection";
import { useServerAction } from "../../../../state/useServerData";
import type { RatingPayload } from "../../../../storage/formats/outbox";

interface RatingDialogProps {
  load: Session["loads"][number];
  onClose: () => void;
}

export const RatingDialog = ({ load, onClose }: RatingDialogProps) => {
  const { t } = useTranslation();
  const rate = useServerAction((client, rating: RatingPayload) =>
    client.call("saveRating", {
      params: { id: load.id },
      body: { ...rating, updatedAt: nextStamp(clock.now(), load.updatedAt) },
    }),
  );
  return (
    <Dialog title={load.displayName} onClose={onClose}>
      <RatingForm
        load={load}
        skipLabel={t("rating.skipped")}
        onSave={(rating) => rate.mutateAsync(rating).then(onClose)}
      />
    </Dialog>
  );
};
