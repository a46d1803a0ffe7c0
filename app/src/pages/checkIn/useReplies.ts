import { inBackground } from "../../state/store";
import { useRecords } from "../../state/athlete/useRecords";
import { useSignedIn } from "../../state/account/useSignedIn";
import { useToday } from "../../state/team/useToday";
import { currentReplies, isUnread, type DatedReply } from "../../sync/replies";

/** The replies that the check-in shows today, newest first. */
export const useReplies = () => {
  const { sync } = useSignedIn();
  const records = useRecords();
  const today = useToday();
  const replies = currentReplies(records, today);
  const unread = replies.filter((reply) => isUnread(records, reply));
  const markRead = (read: DatedReply[]) => {
    if (read.length > 0) inBackground(sync.markRepliesRead(read, today));
  };
  return { replies, unread, markRead };
};
