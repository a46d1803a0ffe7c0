import { isAnswered } from "@athlete-monitor/domain/answered";
import type { Entry } from "@athlete-monitor/domain/api/wellness";
import { painBefore, painGone } from "../../state/athlete/earlierPain";
import { useRecords } from "../../state/athlete/useRecords";
import { AnswerList } from "./answerList";

interface EntryAnswersProps {
  entry: Entry;
}

/** The athlete's own answers of one day, with the pain that had gone by then. */
export const EntryAnswers = ({ entry }: EntryAnswersProps) => {
  const earlier = painBefore(useRecords().entries, entry.date);
  const gone = earlier && isAnswered(entry) ? painGone(earlier, entry) : undefined;
  return <AnswerList answers={entry} gone={gone} />;
};
