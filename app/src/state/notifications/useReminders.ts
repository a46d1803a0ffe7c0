import { isAwaited, reminderTimes } from "@athlete-monitor/domain/reminders";
import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { onWake } from "../../device/connectivity";
import { deviceTimeZone } from "../../device/locale";
import {
  dismissShownReminders,
  onReminderOpened,
  scheduleReminders,
  schedulesLocally,
} from "../../device/reminders";
import { clock } from "../network/connection";
import { permissionAtom } from "./permission";
import { inBackground } from "../store";
import { useReminded } from "./useReminded";

/** One notification a day, since a recurring one cannot skip a day. iOS holds at most 64. */
const DAYS_AHEAD = 30;

/** Keeps the phone's reminders in step with the check-ins, the free days, the language and the zone. */
export const useReminders = (): void => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reminded = useReminded();
  const isAllowed = useAtomValue(permissionAtom) === "granted";
  const offset = useAtomValue(clock.offset.atom);

  useEffect(() => {
    if (!isAllowed || !schedulesLocally) return;
    const schedule = () => {
      const times = reminderTimes(reminded, deviceTimeZone(), clock.now(), DAYS_AHEAD);
      const text = {
        title: t("reminder.title"),
        body: t("reminder.body"),
        channelName: t("reminder.channel"),
      };
      // The system's alarms run on the phone's own clock, wrong or not.
      inBackground(
        scheduleReminders(
          times.map((time) => time - offset),
          text,
        ),
      );
    };
    schedule();
    return onWake(schedule);
  }, [isAllowed, offset, reminded, t]);

  useEffect(() => {
    if (!isAllowed) return;
    const dismissIfAnswered = () => {
      if (!isAwaited(reminded, clock.now())) inBackground(dismissShownReminders());
    };
    dismissIfAnswered();
    // A phone still reminds of a check-in that was made on another device while the app slept.
    return onWake(dismissIfAnswered);
  }, [isAllowed, reminded]);

  useEffect(
    () => onReminderOpened(() => navigation.navigate("Tabs", { screen: "CheckIn" }, { pop: true })),
    [navigation],
  );
};
