import type { Entry } from "@athlete-monitor/domain/api/wellness";
import { needsSomeoneToTalkTo } from "@athlete-monitor/domain/concerns";
import { useTranslation } from "react-i18next";
import { NoticeCard } from "../noticeCard";
import { useReplyNotice, useStatusNotices } from "../../../../components/athletePrompts/notices";
import { Card } from "../../../../components/card/card";
import { Heading, Text } from "../../../../components/text/text";
import { useTeam } from "../../../../state/account/useSignedIn";
import { useReplies } from "../../useReplies";
import { useResultStyles } from "./resultStyles";

const SomeoneToTalkTo = () => {
  const { t } = useTranslation();
  const styles = useResultStyles();
  const { contact } = useTeam();
  return (
    <Card style={styles.contact}>
      <Heading>{t("result.talk")}</Heading>
      <Text kind="strong" selectable>
        {contact ?? t("result.talkToAnAdult")}
      </Text>
      <Text kind="quiet">{t("result.notForEmergencies")}</Text>
    </Card>
  );
};

interface TeamNoticesProps {
  entry: Entry;
}

/** What the athlete hears back: whom to contact, staff's replies, and who talked with them. */
export const TeamNotices = ({ entry }: TeamNoticesProps) => {
  const { replies, unread, markRead } = useReplies();
  const noticeOf = useReplyNotice();
  return (
    <>
      {needsSomeoneToTalkTo(entry) && <SomeoneToTalkTo />}
      {replies.map((reply) => (
        <NoticeCard
          key={noticeOf(reply).key}
          notice={noticeOf(reply)}
          onRead={unread.includes(reply) ? () => markRead([reply]) : undefined}
        />
      ))}
    </>
  );
};

export const StatusNotices = () => {
  const { current, planned } = useStatusNotices();
  return [...current, ...planned].map((notice) => <NoticeCard key={notice.key} notice={notice} />);
};
