import { hasPain } from "@athlete-monitor/domain/pain";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTeam } from "../../../../state/account/useSignedIn";
import type { EarlierPain } from "../../../../state/athlete/earlierPain";
import { answersIn } from "../../../../state/athlete/draft";
import type { Draft } from "../../../../storage/formats/draft";
import { useDraft, useDraftEditor } from "../../useDraft";
import { useRoom } from "../../useRoom";
import { useWhoReads } from "../../useWhoReads";
import { cueFor, type Refusals } from "../form/useSubmit";
import { CanTrain, isCanTrainAsked } from "./canTrain";
import { useConcernStyles } from "./concernStyles";
import { ConcernTile } from "./concernTile";
import { DraftTextField } from "./draftTextField";
import { EarlierPainQuestion } from "./earlierPainQuestion";
import { PainPicker } from "./painPicker";

/** The least room for the four tiles in one row, with labels of two lines. */
const ONE_ROW_WIDTH = 310;

const saysPain = (draft: Draft) => hasPain(answersIn(draft));
// "Same" is a whole answer, so only pain that is added today unfolds the picker.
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

/** Under the comment: who reads it, and where to take what they should not all read. */
const useCommentHint = () => {
  const { t } = useTranslation();
  const contact = useTeam().contact ?? t("result.talkToAnAdult");
  return `${useWhoReads()} ${t("readers.privateTo", { contact })}`;
};

interface ConcernsProps {
  earlierPain: EarlierPain | undefined;
  refusals: Refusals;
}

/** All that an athlete can say besides the numbers. The four tiles come first, so they always show. */
export const Concerns = memo(({ earlierPain, refusals }: ConcernsProps) => {
  const { t } = useTranslation();
  const styles = useConcernStyles();
  const { latest, change } = useDraftEditor();
  const isHalf = useRoom() < ONE_ROW_WIDTH;
  const commentHint = useCommentHint();
  const [painTaps, setPainTaps] = useState(0);
  const [commentTaps, setCommentTaps] = useState(0);

  const asksOfEarlierPain = useDraft(answersEarlierPain) || earlierPain !== undefined;
  const hasOtherPain = useDraft(addsPain);
  const isCommented = useDraft(hasComment);
  const showsPicker = useOnceTrue(painTaps > 0 || hasOtherPain);
  const showsCanTrain = useOnceTrue(useDraft(isCanTrainAsked) || showsPicker || asksOfEarlierPain);
  const showsComment = useOnceTrue(commentTaps > 0 || isCommented);

  return (
    <>
      <View style={[styles.tiles, isHalf && styles.twoByTwo]}>
        <ConcernTile
          isHalf={isHalf}
          icon="bandage-outline"
          label={t("pain.add")}
          isOn={useDraft(saysPain)}
          isUnfolded={showsPicker}
          onPress={() => setPainTaps(painTaps + 1)}
        />
        <ConcernTile
          isHalf={isHalf}
          icon="thermometer-outline"
          label={t("checkIn.ill")}
          isOn={useDraft(saysIll)}
          onPress={() => change({ ill: !latest().ill })}
        />
        <ConcernTile
          isHalf={isHalf}
          icon="people-outline"
          label={t("checkIn.wantsToTalk")}
          isOn={useDraft(asksToTalk)}
          onPress={() => change({ wantsToTalk: !latest().wantsToTalk })}
        />
        <ConcernTile
          isHalf={isHalf}
          icon="chatbubble-outline"
          label={t("checkIn.addComment")}
          isOn={isCommented}
          isUnfolded={showsComment}
          onPress={() => setCommentTaps(commentTaps + 1)}
        />
      </View>
      {asksOfEarlierPain && <EarlierPainQuestion pain={earlierPain} refusals={refusals} />}
      {showsPicker && (
        <PainPicker openedAt={painTaps} wordsPointedAt={cueFor(refusals, "painWords")} />
      )}
      {showsCanTrain && <CanTrain refusals={refusals} />}
      {showsComment && (
        <DraftTextField
          field="comment"
          multiline
          hint={commentHint}
          label={t("checkIn.comment")}
          openedAt={commentTaps}
          pointedAt={cueFor(refusals, "comment")}
        />
      )}
    </>
  );
});
