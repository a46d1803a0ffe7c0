import { areaName, painParts } from "@athlete-monitor/domain/pain";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../../../components/answers/useLanguage";
import { Chip } from "../../../../components/chip/chip";
import { Text } from "../../../../components/text/text";
import { useFormats } from "../../../../locales/useFormats";
import type { Draft } from "../../../../storage/formats/draft";
import { isAnswered, outcomeOf, withOutcome, type EarlierPain } from "../../earlierPain";
import { useDraft, useDraftEditor } from "../../useDraft";
import { Question } from "../form/question";
import { cueFor, type Refusals } from "../form/useSubmit";
import { AnswerRow } from "./answerRow";

interface PartProps {
  pain: EarlierPain;
  part: string;
}

const Part = ({ pain, part }: PartProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const language = useLanguage();
  const given = useDraft(useCallback((draft: Draft) => outcomeOf(draft, pain, part), [pain, part]));
  const { latest, change } = useDraftEditor();
  const name =
    part === pain.painWords ? t("pain.quoted", { words: part }) : areaName(part, language);
  return (
    <AnswerRow
      answers={(style) =>
        (["still", "gone"] as const).map((outcome) => (
          <Chip
            key={outcome}
            label={t(`pain.${outcome}`)}
            spokenLabel={t("pain.spokenAnswer", { answer: t(`pain.${outcome}`), pain: name })}
            isSelected={outcome === given}
            style={style}
            onPress={() => change(withOutcome(latest(), pain, part, outcome))}
          />
        ))
      }
    >
      <Text kind="strong">{name}</Text>
      <Text kind="caption">{t("pain.earlier", { day: formats.dayAndMonth(pain.date) })}</Text>
    </AnswerRow>
  );
};

interface EarlierPainQuestionProps {
  pain: EarlierPain;
  refusals: Refusals;
}

/** "Still" or "Gone" for each part of the last entry's pain. Neither is ever filled in. */
export const EarlierPainQuestion = ({ pain, refusals }: EarlierPainQuestionProps) => {
  const { t } = useTranslation();
  const isDone = useDraft(useCallback((draft: Draft) => isAnswered(draft, pain), [pain]));
  return (
    <Question
      label={t("pain.earlierName")}
      isMissed={refusals.tries > 0 && !isDone}
      pointedAt={cueFor(refusals, "earlierPain")}
    >
      {painParts(pain).map((part) => (
        <Part key={part} pain={pain} part={part} />
      ))}
    </Question>
  );
};
