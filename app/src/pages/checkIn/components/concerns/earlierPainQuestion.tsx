import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { areaName, painParts } from "@athlete-monitor/domain/pain";
import { PAIN_CHANGES } from "@athlete-monitor/domain/painChanges";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useLanguage } from "../../../../components/answers/useLanguage";
import { Chip } from "../../../../components/chip/chip";
import { useChipStyles } from "../../../../components/chip/chipStyles";
import { Text } from "../../../../components/text/text";
import { useFormats } from "../../../../locales/useFormats";
import type { EarlierPain } from "../../../../state/athlete/earlierPain";
import type { Draft } from "../../../../storage/formats/draft";
import { useDraft, useDraftEditor } from "../../useDraft";
import { useHasLargeText } from "../../../../themes/useTheme";
import { Question } from "../form/question";
import { cueFor, type Refusals } from "../form/useSubmit";
import { useConcernStyles } from "./concernStyles";

const ANSWERS = [...PAIN_CHANGES, "gone"] as const;

interface PartProps {
  part: string;
  isWords: boolean;
  given: string | undefined;
  /** The day on which it hurt. */
  date: CalendarDate | undefined;
}

const Part = ({ part, isWords, given, date }: PartProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useConcernStyles();
  const chipStyles = useChipStyles();
  const hasLargeText = useHasLargeText();
  const language = useLanguage();
  const { latest, change } = useDraftEditor();
  const name = isWords ? t("pain.quoted", { words: part }) : areaName(part, language);
  return (
    <View style={styles.part}>
      <View style={styles.partName}>
        <Text kind="strong" style={styles.shrinks}>
          {name}
        </Text>
        {date && (
          <Text kind="caption">{t("pain.earlier", { day: formats.dayAndMonth(date) })}</Text>
        )}
      </View>
      <View style={chipStyles.row}>
        {ANSWERS.map((answer) => (
          <Chip
            key={answer}
            label={t(`pain.${answer}`)}
            spokenLabel={t("pain.spokenAnswer", { answer: t(`pain.${answer}`), pain: name })}
            staysPut
            isSelected={answer === given}
            style={hasLargeText ? styles.halfTile : styles.oneOfFour}
            onPress={() =>
              change({ earlierPain: { ...latest().earlierPain, [part]: { answer, isWords } } })
            }
          />
        ))}
      </View>
    </View>
  );
};

const earlierAnswersOf = (draft: Draft) => draft.earlierPain;

interface EarlierPainQuestionProps {
  pain: EarlierPain | undefined;
  refusals: Refusals;
}

/**
 * Better, same, worse or gone for each part of the last entry's pain. None is ever filled in. A part
 * that was answered stays when a download brings a later entry, because its answer is still sent.
 */
export const EarlierPainQuestion = ({ pain, refusals }: EarlierPainQuestionProps) => {
  const { t } = useTranslation();
  const answers = new Map(Object.entries(useDraft(earlierAnswersOf)));
  const styles = useConcernStyles();
  const asked = pain ? painParts(pain) : [];
  return (
    <Question
      label={t("pain.earlierName")}
      isMissed={refusals.tries > 0 && !asked.every((part) => answers.has(part))}
      pointedAt={cueFor(refusals, "earlierPain")}
      style={styles.earlierPain}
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
