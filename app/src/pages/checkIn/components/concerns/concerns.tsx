import { hasPain } from "@athlete-monitor/domain/pain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { answersIn } from "../../../../state/athlete/draft";
import type { Draft } from "../../../../storage/formats/draft";
import type { EarlierPain } from "../../earlierPain";
import { useDraft, useDraftEditor } from "../../useDraft";
import { cueFor, type Refusals } from "../form/useSubmit";
import { CanTrain, isCanTrainAsked } from "./canTrain";
import { useConcernStyles } from "./concernStyles";
import { ConcernTile } from "./concernTile";
import { DraftTextField } from "./draftTextField";
import { EarlierPainQuestion } from "./earlierPainQuestion";
import { PainPicker } from "./painPicker";

const saysPain = (draft: Draft) => hasPain(answersIn(draft));
// "Still" is a whole answer, so only pain that is added today unfolds the picker.
const addsPain = (draft: Draft) => draft.painAreas.length > 0 || draft.painWords.trim() !== "";
const answersEarlierPain = (draft: Draft) => Object.keys(draft.earlierPain).length > 0;
const saysIll = (draft: Draft) => draft.ill;
const asksToTalk = (draft: Draft) => draft.wantsToTalk;
const hasComment = (draft: Draft) => answersIn(draft).comment !== null;

/** What has unfolded stays unfolded: folding it would pull the page from under the thumb. */
const useOnceTrue = (isTrue: boolean) => {
  const [wasTrue, setWasTrue] = useState(isTrue);
  if (isTrue && !wasTrue) setWasTrue(true);
  return isTrue || wasTrue;
};

interface ConcernsProps {
  earlierPain: EarlierPain | undefined;
  refusals: Refusals;
}

/** All that an athlete can say besides the numbers. What unfolds does so below the four tiles. */
export const Concerns = ({ earlierPain, refusals }: ConcernsProps) => {
  const { t } = useTranslation();
  const styles = useConcernStyles();
  const { latest, change } = useDraftEditor();
  const [painTaps, setPainTaps] = useState(0);
  const [commentTaps, setCommentTaps] = useState(0);

  const asksOfEarlierPain = useDraft(answersEarlierPain) || earlierPain !== undefined;
  const hasOtherPain = useDraft(addsPain);
  const isCommented = useDraft(hasComment);
  const showsPicker = useOnceTrue(painTaps > 0 || hasOtherPain);
  const showsCanTrain = useOnceTrue(useDraft(isCanTrainAsked) || showsPicker);
  const showsComment = useOnceTrue(commentTaps > 0 || isCommented);

  return (
    <>
      <View style={styles.stack}>
        {asksOfEarlierPain && (
          <>
            <EarlierPainQuestion pain={earlierPain} refusals={refusals} />
            <CanTrain refusals={refusals} />
          </>
        )}
        <View style={styles.tiles}>
          <ConcernTile
            icon="bandage-outline"
            label={t("pain.add")}
            isOn={useDraft(saysPain)}
            isUnfolded={showsPicker}
            onPress={() => setPainTaps(painTaps + 1)}
          />
          <ConcernTile
            icon="thermometer-outline"
            label={t("checkIn.ill")}
            isOn={useDraft(saysIll)}
            onPress={() => change({ ill: !latest().ill })}
          />
          <ConcernTile
            icon="people-outline"
            label={t("checkIn.wantsToTalk")}
            isOn={useDraft(asksToTalk)}
            onPress={() => change({ wantsToTalk: !latest().wantsToTalk })}
          />
          <ConcernTile
            icon="chatbubble-outline"
            label={t("checkIn.addComment")}
            isOn={isCommented}
            isUnfolded={showsComment}
            onPress={() => setCommentTaps(commentTaps + 1)}
          />
        </View>
        {showsPicker && (
          <PainPicker openedAt={painTaps} wordsPointedAt={cueFor(refusals, "painWords")} />
        )}
        {showsCanTrain && !asksOfEarlierPain && <CanTrain refusals={refusals} />}
      </View>
      {showsComment && (
        <DraftTextField
          field="comment"
          multiline
          label={t("checkIn.comment")}
          openedAt={commentTaps}
          pointedAt={cueFor(refusals, "comment")}
        />
      )}
    </>
  );
};
