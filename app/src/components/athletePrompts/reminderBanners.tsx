import { isReminderDue } from "@athlete-monitor/domain/reminders";
import { atom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { deviceTimeZone } from "../../device/locale";
import { askForPermission, permissionAtom } from "../../state/notifications";
import { changePreferences, preferences } from "../../state/preferences";
import { useRecords } from "../../state/useRecords";
import { clockAtom, useToday } from "../../state/useToday";
import { Banner } from "../banner/banner";

/** Shown after a check-in, when the athlete knows what they would be reminded of. */
export const ReminderOffer = () => {
  const { t } = useTranslation();
  const permission = useAtomValue(permissionAtom);
  const { hasDeclinedReminder } = useAtomValue(preferences.atom);
  if (permission !== "undecided" || hasDeclinedReminder) return null;
  return (
    <Banner
      icon="notifications-outline"
      title={t("reminder.offer")}
      detail={t("reminder.offerDetail")}
      actions={[
        {
          label: t("reminder.decline"),
          onPress: () => changePreferences({ hasDeclinedReminder: true }),
        },
        { label: t("reminder.accept"), onPress: askForPermission },
      ]}
    />
  );
};

const isPastReminderAtom = clockAtom((now) => isReminderDue(deviceTimeZone(), now));

const isDueAtom = atom((get) => {
  const permission = get(permissionAtom);
  const isRefused =
    permission === "denied" ||
    (permission === "undecided" && get(preferences.atom).hasDeclinedReminder);
  return isRefused && get(isPastReminderAtom);
});

interface DueBannerProps {
  onOpen?: () => void;
}

/** Stands in for the 08:00 notification where that is not allowed. */
export const DueBanner = ({ onOpen }: DueBannerProps) => {
  const { t } = useTranslation();
  const today = useToday();
  const { entries, isDownloaded } = useRecords();
  const hasCheckedIn = entries.some(({ date }) => date === today);
  const isDue = useAtomValue(isDueAtom);
  if (!isDue || !isDownloaded || hasCheckedIn) return null;
  return (
    <Banner
      icon="alarm-outline"
      title={t("reminder.due")}
      actions={onOpen && [{ label: t("reminder.open"), onPress: onOpen }]}
    />
  );
};
