import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NoticeCard } from "../noticeCard";
import {
  useReplyNotice,
  useStatusNotices,
  type Notice,
} from "../../../../components/athletePrompts/notices";
import { useIsDue } from "../../../../components/athletePrompts/reminderBanners";
import { useSpokenOnIos } from "../../../../components/banner/useSpokenOnIos";
import { IconButton } from "../../../../components/button/iconButton";
import { Touchable } from "../../../../components/button/touchable";
import { Dialog } from "../../../../components/dialog/dialog";
import { Icon } from "../../../../components/icon/icon";
import { Text } from "../../../../components/text/text";
import { useFreeDay } from "../../../../state/athlete/useFreeDay";
import { useToday } from "../../../../state/team/useToday";
import { SIZES } from "../../../../themes/theme";
import { useFontScale, useHasLargeText } from "../../../../themes/useTheme";
import { useReplies } from "../../useReplies";
import { useWhoReads } from "../../useWhoReads";
import { useFormStyles } from "./formStyles";
import { ReadersDialog } from "./readersDialog";

const useFreeDayNotices = (): Notice[] => {
  const { t } = useTranslation();
  const reason = useFreeDay()(useToday());
  if (!reason) return [];
  const title = t(`notices.freeDays.${reason}`);
  return [{ key: reason, icon: "sunny-outline", title, text: t("notices.free") }];
};

/**
 * The top of the form: replies, the status and a free day, which open in full on a tap. It is as
 * high with none of them, so that one which arrives moves no slider. It then says who reads the
 * answers, which otherwise shrinks to a lock.
 */
export const NoticeLine = () => {
  const { t } = useTranslation();
  const styles = useFormStyles();
  const height = SIZES.touchTarget * Math.max(1, useFontScale());
  const hasLargeText = useHasLargeText();
  const [isOpen, setIsOpen] = useState(false);
  const [showsReaders, setShowsReaders] = useState(false);
  const whoReads = useWhoReads();
  const { replies, unread, markRead } = useReplies();
  const replyNotices = replies.map(useReplyNotice());
  const notices = [...replyNotices, ...useStatusNotices().current, ...useFreeDayNotices()];
  const isDue = useIsDue();

  const [first] = notices;
  // Away is a status and a free day: the one has the title, and the other the kinder words.
  const away = notices.find(({ key }) => key === "away");
  const titles = new Set(notices.filter((one) => one !== away).map(({ title }) => title));
  const headline = [...titles].join(" · ");
  useSpokenOnIos(headline);
  const openReaders = () => setShowsReaders(true);
  const close = () => {
    markRead(unread);
    setIsOpen(false);
  };

  return (
    <View role="status" aria-live="polite" style={[styles.noticeLine, { height }]}>
      {first && (
        <Touchable onPress={() => setIsOpen(true)} style={[styles.notice, styles.raised]}>
          {!hasLargeText && <Icon name={first.icon} />}
          <View style={styles.noticeWords}>
            <Text numberOfLines={1} style={styles.noticeTitle}>
              {headline}
            </Text>
            <Text kind="quiet" numberOfLines={1}>
              {(replyNotices[0] ?? away ?? first).text}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} />
        </Touchable>
      )}
      {!first && isDue && (
        <View style={[styles.notice, styles.raised]}>
          {!hasLargeText && <Icon name="alarm-outline" size={18} />}
          <Text numberOfLines={2} style={[styles.noticeWords, styles.noticeTitle]}>
            {t("reminder.due")}
          </Text>
        </View>
      )}
      {first || isDue ? (
        <View style={styles.lock}>
          <IconButton icon="lock-closed-outline" label={t("readers.title")} onPress={openReaders} />
        </View>
      ) : (
        <Touchable onPress={openReaders} style={styles.notice}>
          {!hasLargeText && <Icon name="lock-closed-outline" size={18} />}
          <Text kind="caption" numberOfLines={2} style={styles.noticeWords}>
            {whoReads}
          </Text>
          <Icon name="chevron-forward" size={18} />
        </Touchable>
      )}
      {showsReaders && <ReadersDialog onClose={() => setShowsReaders(false)} />}
      {isOpen && (
        <Dialog title={t("notices.title")} closeLabel={t("notices.read")} onClose={close}>
          {notices.map((notice) => (
            <NoticeCard key={notice.key} notice={notice} />
          ))}
        </Dialog>
      )}
    </View>
  );
};
