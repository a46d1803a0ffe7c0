import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { describeRefusal } from "../../helpers/describeError";
import type { SignedIn } from "../../state/account/signedIn";
import { inBackground } from "../../state/store";
import type { SessionNotice } from "../../storage/formats/outbox";
import { Banner } from "../banner/banner";
import { useBannerStyles } from "../banner/bannerStyles";
import { Button } from "../button/button";
import { Dialog } from "../dialog/dialog";
import { useSessionName } from "../rating/useSessionName";
import { Text } from "../text/text";

/** One reason, and the athletes whom it concerns. */
const Reason = ({ notices }: { notices: SessionNotice[] }) => {
  const { t } = useTranslation();
  const styles = useBannerStyles();
  const [first] = notices;
  if (!first) return null;
  const { reason, refusal } = first;
  // An athlete whom the session left out is listed once, with their rating if there was one.
  const athletes = new Map(
    notices.flatMap((one) => one.athletes).map((one) => [one.athleteId, one]),
  );
  return (
    <View>
      <Text style={styles.title}>
        {reason === "refused"
          ? refusal && describeRefusal(t, refusal)
          : t(`saveNotices.session.${reason}`)}
      </Text>
      {[...athletes.values()].map(({ athleteId, displayName, rating }) => {
        const name = displayName || t("saveNotices.session.unnamed");
        const given =
          rating &&
          ("skipped" in rating ? t("saveNotices.skipped") : t("saveNotices.rating", rating));
        return <Text key={athleteId}>{given ? `${name}: ${given}` : name}</Text>;
      })}
    </View>
  );
};

const reasonOf = ({ reason, refusal }: SessionNotice) => refusal?.code ?? reason;

/** Tells staff what became of their writes for one session. The next session's follows once it is dismissed. */
export const SessionNotices = ({ sync }: Pick<SignedIn, "sync">) => {
  const { t } = useTranslation();
  const styles = useBannerStyles();
  const nameOf = useSessionName();
  const [isOpen, setIsOpen] = useState(false);
  const all = useAtomValue(sync.outboxAtom).notices.filter((notice) => notice.kind === "session");
  const [first] = all;
  if (!first) return null;

  const notices = all.filter(({ session }) => session.id === first.session.id);
  const ratings = notices.filter(({ table }) => table === "staffRating");
  const title =
    ratings.length > 0
      ? t("saveNotices.session.ratings", { count: ratings.length })
      : t(`saveNotices.session.${first.reason === "athleteGone" ? "leftOut" : "notSaved"}`);
  const name = nameOf({ ...first.session, date: first.date });
  const dismiss = () => {
    setIsOpen(false);
    inBackground(sync.dismissNotice(...notices.map(({ id }) => id)));
  };
  return (
    <View style={styles.dock}>
      <Banner
        icon="alert-circle-outline"
        title={title}
        detail={name}
        actions={[
          {
            label: t("saveNotices.session.show"),
            icon: "arrow-forward",
            onPress: () => setIsOpen(true),
          },
        ]}
      />
      {isOpen && (
        <Dialog title={title} message={name} onClose={() => setIsOpen(false)}>
          {[...new Set(notices.map(reasonOf))].map((reason) => (
            <Reason key={reason} notices={notices.filter((one) => reasonOf(one) === reason)} />
          ))}
          {ratings.some(({ athletes }) => !athletes[0]?.rating) && (
            <Text kind="quiet">{t("saveNotices.session.erased")}</Text>
          )}
          <Button label={t("common.dismiss")} onPress={dismiss} />
        </Dialog>
      )}
    </View>
  );
};
