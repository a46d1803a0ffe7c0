import type { Session, SessionLoad } from "@athlete-monitor/domain/api/sessions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../../components/banner/banner";
import { ErrorBanner } from "../../../../components/banner/errorBanner";
import { givenWords, standingWords } from "../../../../components/rating/ratingWords";
import { useStaffRating } from "../useStaffRating";

type Side = "keepStaffs" | "useAthletes";

interface DisputesProps {
  session: Session;
}

/** Ratings that arrived after staff's entry, one at a time. Saving either of the two settles one. */
export const Disputes = ({ session }: DisputesProps) => {
  const { t } = useTranslation();
  const settle = useStaffRating(session.id);
  const [chosen, setChosen] = useState<Side>();

  if (settle.data) {
    return (
      <Banner
        icon="alert-circle-outline"
        title={t("refusals.rating_changed")}
        detail={t("rating.isNow", { rating: standingWords(t, settle.data) })}
        actions={[{ label: t("common.ok"), onPress: settle.reset }]}
      />
    );
  }

  const load = session.loads.find(({ isDisputed }) => isDisputed);
  if (!load?.overruled) return null;
  const choice = (side: Side, { rpe, minutes }: Pick<SessionLoad, "rpe" | "minutes">) => ({
    label: t(`sessions.${side}`),
    isBusy: settle.isPending && chosen === side,
    onPress: () => {
      setChosen(side);
      const rating = rpe === null ? ({ skipped: true } as const) : { rpe, minutes };
      settle.mutate({ ...rating, loadId: load.id, basedOn: load.updatedAt });
    },
  });
  return (
    <>
      <ErrorBanner error={settle.error} />
      <Banner
        key={load.id}
        icon="alert-circle-outline"
        title={t("sessions.dispute", {
          name: load.displayName,
          rating: givenWords(t, load.overruled),
        })}
        detail={t("sessions.disputeDetail", { rating: givenWords(t, load) })}
        actions={[choice("keepStaffs", load), choice("useAthletes", load.overruled)]}
      />
    </>
  );
};
