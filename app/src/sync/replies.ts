import { isAnswered } from "@athlete-monitor/domain/answered";
import type { Entry, Reply } from "@athlete-monitor/domain/api/wellness";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import type { Records } from "../storage/formats/records";

/** A reply, with the date of the check-in that it answers. With no text, it is a talk that staff noted. */
export interface DatedReply extends Omit<Reply, "text"> {
  date: CalendarDate;
  text: string | null;
}

// One talk can answer several days' requests, and is told once, for the last of them.
const talksIn = (entries: Entry[]): DatedReply[] =>
  entries.flatMap(({ date, talked }, index) =>
    talked && !entries.slice(index + 1).some((later) => later.talked?.at === talked.at)
      ? { date, at: talked.at, authorName: talked.byName, text: null }
      : [],
  );

const repliesIn = (entries: Entry[]): DatedReply[] => [
  ...entries.flatMap(({ date, reply }) => (reply ? { ...reply, date } : [])),
  ...talksIn(entries),
];

// A changed reply has a new `at`, and so is unread again.
const isSame = (a: Pick<DatedReply, "date" | "at">) => (b: typeof a) =>
  a.date === b.date && a.at === b.at;

export const isUnread = ({ readReplies }: Records, reply: DatedReply): boolean =>
  !readReplies.some(isSame(reply));

/** What the check-in shows, newest first. One that is read stays for the day, so nothing jumps. */
export const currentReplies = (records: Records, today: CalendarDate): DatedReply[] =>
  repliesIn(records.entries)
    .filter((reply) => (records.readReplies.find(isSame(reply))?.readOn ?? today) >= today)
    .sort((a, b) => (a.at < b.at ? 1 : -1));

/** It also forgets the replies that the phone no longer holds. */
export const withRepliesRead = (
  records: Records,
  replies: DatedReply[],
  readOn: CalendarDate,
): Records => {
  const held = repliesIn(records.entries);
  const added = replies
    .filter((reply) => isUnread(records, reply))
    .map(({ date, at }) => ({ date, at, readOn }));
  const readReplies = [...records.readReplies, ...added].filter((read) => held.some(isSame(read)));
  return { ...records, readReplies };
};

/** For a new sign-in: a reply that came before a later day's check-in was shown on that form. */
export const withOldRepliesRead = (records: Records, today: CalendarDate): Records =>
  repliesIn(records.entries).reduce((result, reply) => {
    const next = records.entries
      .filter(isAnswered)
      .find(({ date, updatedAt }) => date > reply.date && date < today && updatedAt > reply.at);
    return next ? withRepliesRead(result, [reply], next.date) : result;
  }, records);
