import { isReminderDue } from "@athlete-monitor/domain/reminders";
import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { deviceTimeZone } from "../../device/locale";
import { askForPermission, permissionAtom } from "../../state/notifications/permission";
import { changePreferences, preferences } from "../../state/preferences";
import { useRecords } from "../../state/athlete/useRecords";
import { useReminded } from "../../state/notifications/useReminded";
import { useTeam } from "../../state/account/useSignedIn";
import { clockAtom } from "../../state/team/useToday";
import { Banner } from "../banner/banner";
import { InstallOffer } from "../install/installOffer";

/** Shown after a check-in, when the athlete knows what they would be reminded of. */
export const ReminderOffer = () => {
  const { t } = useTranslation();
  const permission = useAtomValue(permissionAtom);
  const { hasDeclinedReminder } = useAtomValue(preferences.atom);
  const { reminderTime } = useTeam();
  if (!permission) return null;
  // One offer at a time.
  if (permission !== "undecided" || hasDeclinedReminder) return <InstallOffer />;
  return (
    <Banner
      icon="notifications-outline"
      title={t("reminder.offer", { time: reminderTime })}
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

const isRefusedAtom = atom((get) => {
  const permission = get(permissionAtom);
  return (
    permission === "denied" ||
    (permission === "undecided" && get(preferences.atom).hasDeclinedReminder)
  );
});

export const useIsDue = (): boolean => {
  const reminded = useReminded();
  const isDueAtom = useMemo(
    () => clockAtom((now) => isReminderDue(reminded, deviceTimeZone(), now)),
    [reminded],
  );
  const isRefused = useAtomValue(isRefusedAtom);
  const { isDownloaded } = useRecords();
  return useAtomValue(isDueAtom) && isRefused && isDownloaded;
};

interface DueBannerProps {
  onOpen: () => void;
}

/** Stands in for the daily notification where that is not allowed. */
export const DueBanner = ({ onOpen }: DueBannerProps) => {
  const { t } = useTranslation();
  if (!useIsDue()) return null;
  return (
    <Banner
      icon="alarm-outline"
      title={t("reminder.due")}
      actions={[{ label: t("reminder.open"), onPress: onOpen }]}
    />
  );
};
