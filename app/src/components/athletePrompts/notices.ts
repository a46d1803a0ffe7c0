import type { Reply } from "@athlete-monitor/domain/api/wellness";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import {
  STATUSES,
  isNotable,
  periodsFrom,
  type StatusPeriod,
} from "@athlete-monitor/domain/statuses";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../locales/useFormats";
import { wordFor } from "../../locales/wordFor";
import { useRecords } from "../../state/athlete/useRecords";
import { useToday } from "../../state/team/useToday";
import type { DatedReply } from "../../sync/replies";
import type { IconName } from "../icon/icon";

/** Something that the team tells the athlete. */
export interface Notice {
  key: string;
  icon: IconName;
  title: string;
  /** What it is about, where that needs saying. */
  detail?: string;
  text: string;
}

export const replyTitle = (t: TFunction, { authorName }: Pick<Reply, "authorName">): string =>
  authorName ? t("notices.reply", { name: authorName }) : t("notices.replyFromStaff");

export const talkTitle = (t: TFunction, name: string | null): string =>
  name ? t("notices.talked", { name }) : t("notices.talkedWithStaff");

export const useReplyNotice = () => {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  return ({ date, at, authorName, text }: DatedReply): Notice => {
    const about = (key: "askedOn" | "replyTo") =>
      date === today ? undefined : t(`notices.${key}`, { day: formats.day(date) });
    return text === null
      ? {
          key: `talk ${date}`,
          icon: "people-outline",
          title: talkTitle(t, authorName),
          detail: about("askedOn"),
          text: formats.moment(at),
        }
      : {
          key: `reply ${date}`,
          icon: "chatbubble-outline",
          title: replyTitle(t, { authorName }),
          detail: about("replyTo"),
          text,
        };
  };
};

/** The fitness and the absence in force, and what staff have planned. */
export const useStatusNotices = (): { current: Notice[]; planned: Notice[] } => {
  const { t } = useTranslation();
  const { day } = useFormats();
  const today = useToday();
  const { statuses } = useRecords();

  const titleOf = (status: string, from: CalendarDate, until: CalendarDate | null) => {
    if (from <= today) return until ? t("notices.until", { status, until: day(until) }) : status;
    return until
      ? t("notices.plannedUntil", { status, from: day(from), until: day(until) })
      : t("notices.planned", { status, from: day(from) });
  };
  const noticeOf = ({ status, from, until, note }: StatusPeriod): Notice => ({
    key: `${status} ${from}`,
    icon: status === "away" ? "airplane-outline" : "clipboard-outline",
    title: titleOf(
      wordFor(STATUSES, status, (known) => t(`notices.statuses.${known}`)),
      from,
      until,
    ),
    text: note ?? t("notices.setByStaff"),
  });
  const periods = periodsFrom(statuses, today).filter(isNotable);
  return {
    current: periods.filter(({ from }) => from <= today).map(noticeOf),
    planned: periods.filter(({ from }) => from > today).map(noticeOf),
  };
};
