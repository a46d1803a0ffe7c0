import { CAN_TRAIN, asksCanTrain } from "@athlete-monitor/domain/concerns";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "../../../../components/chip/chip";
import { useChipStyles } from "../../../../components/chip/chipStyles";
import { Text } from "../../../../components/text/text";
import { answersIn } from "../../../../state/athlete/draft";
import type { Draft } from "../../../../storage/formats/draft";
import { useDraft, useDraftEditor } from "../../useDraft";
import { useRoom } from "../../useRoom";
import { Question } from "../form/question";
import { cueFor, type Refusals } from "../form/useSubmit";
import { useConcernStyles } from "./concernStyles";

/** The least room for the question beside its answers, in either language. */
const ONE_ROW_WIDTH = 360;

export const isCanTrainAsked = (draft: Draft) => asksCanTrain(answersIn(draft));
const answerOf = (draft: Draft) => answersIn(draft).canTrain;

interface CanTrainProps {
  refusals: Refusals;
}

/** Dimmed without pain or illness. It keeps its place, so that giving either moves nothing. */
export const CanTrain = ({ refusals }: CanTrainProps) => {
  const { t } = useTranslation();
  const styles = useConcernStyles();
  const chipStyles = useChipStyles();
  const isRoomy = useRoom() >= ONE_ROW_WIDTH;
  const isAsked = useDraft(isCanTrainAsked);
  const answer = useDraft(answerOf);
  const { change } = useDraftEditor();
  return (
    <Question
      label={t("canTrain.question")}
      isMissed={refusals.tries > 0 && isAsked && answer === null}
      pointedAt={cueFor(refusals, "canTrain")}
      style={isRoomy && styles.canTrainRow}
    >
      <Text kind="strong" style={[isRoomy && styles.besideAnswers, !isAsked && styles.notAsked]}>
        {t("canTrain.question")}
      </Text>
      <View style={chipStyles.row}>
        {CAN_TRAIN.map((canTrain) => (
          <Chip
            key={canTrain}
            label={t(`canTrain.${canTrain}`)}
            staysPut
            isSelected={canTrain === answer}
            disabled={!isAsked}
            style={isRoomy ? styles.snugAnswer : styles.oneOfFour}
            onPress={() => change({ canTrain })}
          />
        ))}
      </View>
    </Question>
  );
};
