import { useTranslation } from "react-i18next";
import { inBackground } from "../../state/store";
import { useRecords } from "../../state/athlete/useRecords";
import { useSignedIn } from "../../state/account/useSignedIn";
import { undismissedOverruled } from "../../sync/overruled";
import { Banner } from "../banner/banner";
import { givenWords } from "./ratingWords";
import { useSessionName } from "./useSessionName";

/** Tells the athlete of each session for which staff's entry counts in place of their own. */
export const OverruledNotices = () => {
  const { t } = useTranslation();
  const { sync } = useSignedIn();
  const nameOf = useSessionName();
  return undismissedOverruled(useRecords()).map((load) => (
    <Banner
      key={load.id}
      icon="information-circle-outline"
      title={t(load.isDisputed ? "rating.staffStands" : "rating.staffReplaced")}
      detail={[
        nameOf(load),
        t("rating.staffGave", { rating: givenWords(t, load) }),
        t("rating.staffSee", { rating: givenWords(t, load.overruled) }),
      ].join("\n")}
      actions={[
        { label: t("common.ok"), onPress: () => inBackground(sync.dismissOverruled(load)) },
      ]}
    />
  ));
};
