import type { Given } from "@athlete-monitor/domain/sessionAnswers";
import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { isReachableAtom } from "../../../../api/connectionStatus";
import { Banner } from "../../../../components/banner/banner";
import { ErrorBanner } from "../../../../components/banner/errorBanner";
import { givenWords, standingWords } from "../../../../components/rating/ratingWords";
import { isTransient } from "../../../../helpers/failures";
import { useSignedIn } from "../../../../state/account/useSignedIn";
import type { ShownLoad, ShownSession } from "../../../../sync/staff/shownSessions";
import { useStaffRating } from "../../useStaffRating";

type Choice = Given & { side: "keepStaffs" | "useAthletes"; shown: ShownLoad };

interface DisputesProps {
  session: ShownSession;
}

/** Ratings that arrived after staff's entry, one at a time. Saving either of the two settles one. */
export const Disputes = ({ session }: DisputesProps) => {
  const { t } = useTranslation();
  const saveRating = useStaffRating(session);
  const { sync } = useSignedIn();
  const isReachable = useAtomValue(isReachableAtom);
  /** Resolves with the newer rating, if one has stopped it. */
  const settle = useMutation({
    mutationFn: async ({ shown, rpe, minutes }: Choice) => {
      // A queued entry would replace a colleague's unseen, so the server is asked first where it can be.
      const current = isReachable
        ? await sync.downloadSession(session.id).catch((error) => {
            if (!isTransient(error)) throw error;
          })
        : undefined;
      const standing = current?.loads.find(({ id }) => id === shown.id);
      if (standing && (standing.updatedAt ?? "") > (shown.updatedAt ?? "")) return standing;
      await saveRating(shown, rpe === null ? { skipped: true } : { rpe, minutes });
      return undefined;
    },
  });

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
  const choice = (side: Choice["side"], { rpe, minutes }: Given) => ({
    label: t(`sessions.${side}`),
    isBusy: settle.isPending && settle.variables.side === side,
    onPress: () => settle.mutate({ side, shown: load, rpe, minutes }),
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
