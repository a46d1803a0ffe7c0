import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../locales/useFormats";
import { inBackground } from "../../state/store";
import { useSignedIn } from "../../state/account/useSignedIn";
import { holdsDeleted } from "../../sync/deleted";
import { Banner } from "../banner/banner";

/** One line for all that a restored server had lost, however many days that was. */
const ResentBanner = () => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { sync } = useSignedIn();
  const { pending, resentDates } = useAtomValue(sync.outboxAtom);
  const waiting = pending.flatMap(({ isResend, date }) => (isResend ? date : []));
  const days = [...new Set([...resentDates, ...waiting])].sort();
  if (!days[0]) return null;
  const isSent = waiting.length === 0;
  const dismiss = () => inBackground(sync.dismissResent());
  return (
    <Banner
      icon="information-circle-outline"
      title={t(isSent ? "restore.sent" : "restore.sending")}
      detail={t("restore.lost", { count: days.length, day: formats.day(days[0]) })}
      actions={isSent ? [{ label: t("common.ok"), onPress: dismiss }] : []}
    />
  );
};

/** Only this device may know of the request, and staff can read those records until it is made again. */
const UndeletedBanner = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useSignedIn();
  const { dataDeletedAt } = useAtomValue(sync.outboxAtom);
  const records = useAtomValue(sync.recordsAtom);
  if (!holdsDeleted(records, dataDeletedAt)) return null;
  const openSettings = () => navigation.navigate("Tabs", { screen: "Settings" }, { pop: true });
  return (
    <Banner
      icon="alert-circle-outline"
      title={t("restore.undeleted")}
      detail={t("restore.undeletedDetail")}
      actions={[{ label: t("tabs.settings"), onPress: openSettings }]}
    />
  );
};

/** What the athlete has to know after the server was restored from a backup. */
export const RestoreNotices = () => (
  <>
    <ResentBanner />
    <UndeletedBanner />
  </>
);
