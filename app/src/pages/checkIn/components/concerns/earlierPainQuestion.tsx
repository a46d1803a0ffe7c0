import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { areaName, painParts } from "@athlete-monitor/domain/pain";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../../../components/answers/useLanguage";
import { Chip } from "../../../../components/chip/chip";
import { Text } from "../../../../components/text/text";
import { useFormats } from "../../../../locales/useFormats";
import type { Draft, PainAnswer } from "../../../../storage/formats/draft";
import type { EarlierPain } from "../../earlierPain";
import { useDraft, useDraftEditor } from "../../useDraft";
import { Question } from "../form/question";
import { cueFor, type Refusals } from "../form/useSubmit";
import { AnswerRow } from "./answerRow";

/** "Still" is stored as `same`. */
const ANSWERS = ["same", "gone"] as const;

interface PartProps {
  part: string;
  isWords: boolean;
  given: PainAnswer["answer"] | undefined;
  /** The day on which it hurt. */
  date: CalendarDate | undefined;
}

const Part = ({ part, isWords, given, date }: PartProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const language = useLanguage();
  const { latest, change } = useDraftEditor();
  const name = isWords ? t("pain.quoted", { words: part }) : areaName(part, language);
  return (
    <AnswerRow
      answers={(style) =>
        ANSWERS.map((answer) => (
          <Chip
            key={answer}
            label={t(`pain.${answer}`)}
            spokenLabel={t("pain.spokenAnswer", { answer: t(`pain.${answer}`), pain: name })}
            staysPut
            isSelected={answer === given}
            style={style}
            onPress={() =>
              change({ earlierPain: { ...latest().earlierPain, [part]: { answer, isWords } } })
            }
          />
        ))
      }
    >
      <Text kind="strong">{name}</Text>
      {date && <Text kind="caption">{t("pain.earlier", { day: formats.dayAndMonth(date) })}</Text>}
    </AnswerRow>
  );
};

const earlierAnswersOf = (draft: Draft) => draft.earlierPain;

interface EarlierPainQuestionProps {
  pain: EarlierPain | undefined;
  refusals: Refusals;
}

/**
 * "Still" or "Gone" for each part of the last entry's pain. Neither is ever filled in. A part that
 * was answered stays when a download brings a later entry, because its answer is still sent.
 */
export const EarlierPainQuestion = ({ pain, refusals }: EarlierPainQuestionProps) => {
  const { t } = useTranslation();
  const answers = new Map(Object.entries(useDraft(earlierAnswersOf)));
  const asked = pain ? painParts(pain) : [];
  return (
    <Question
      label={t("pain.earlierName")}
      isMissed={refusals.tries > 0 && !asked.every((part) => answers.has(part))}
      pointedAt={cueFor(refusals, "earlierPain")}
    >
      {[...new Set([...asked, ...answers.keys()])].map((part) => (
        <Part
          key={part}
          part={part}
          isWords={
            asked.includes(part) ? part === pain?.painWords : answers.get(part)?.isWords === true
          }
          given={answers.get(part)?.answer}
          date={asked.includes(part) ? pain?.date : undefined}
        />
      ))}
    </Question>
  );
};
