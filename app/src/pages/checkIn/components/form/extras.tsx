import { TEXT_LIMITS } from "@athlete-monitor/domain/api/fields";
import { answersSchema } from "@athlete-monitor/domain/api/wellness";
import { addDays } from "@athlete-monitor/domain/calendar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../../components/button/button";
import { Chip } from "../../../../components/chip/chip";
import { TextField } from "../../../../components/textField/textField";
import { describeIssues } from "../../../../helpers/describeError";
import { useRecords } from "../../../../state/useRecords";
import { useToday } from "../../../../state/useToday";
import type { Draft } from "../../../../storage/formats/draft";
import { useDraft, useDraftEditor } from "../../useDraft";
import { findPainArea } from "../painPicker/painAreas";
import { PainPicker } from "../painPicker/painPicker";
import { useFormStyles } from "./formStyles";

const painOf = (draft: Draft) => draft.painArea;
const commentOf = (draft: Draft) => draft.comment;
const textFields = answersSchema.pick({ painArea: true, comment: true });

/** Pain and the comment, folded until they are wanted or hold something. */
export const Extras = () => {
  const { t } = useTranslation();
  const styles = useFormStyles();
  const draft = { painArea: useDraft(painOf), comment: useDraft(commentOf) };
  const errors = describeIssues(t, textFields.safeParse(draft).error, draft);
  const { change } = useDraftEditor();
  const [pain, setPain] = useState<"folded" | "opened" | "touched">("folded");
  const [comment, setComment] = useState<"folded" | "opened" | "touched">("folded");
  const showsPain = pain !== "folded" || draft.painArea !== "";
  const showsComment = comment !== "folded" || draft.comment !== "";

  const yesterday = addDays(useToday(), -1);
  const earlierPain = useRecords().entries.find(({ date }) => date === yesterday)?.painArea;
  const isStillThere = draft.painArea === earlierPain;
  // Saying "still" is a whole answer, so it does not unfold the picker.
  const showsPicker = showsPain && !(isStillThere && pain === "folded");

  return (
    <>
      {earlierPain && (
        <View style={styles.folded}>
          <Chip
            label={
              findPainArea(t, earlierPain)
                ? t("pain.still", { area: earlierPain.toLowerCase() })
                : t("pain.stillOwn", { area: earlierPain })
            }
            isSelected={isStillThere}
            onPress={() => change({ painArea: isStillThere ? "" : earlierPain })}
          />
        </View>
      )}
      {showsPicker && (
        <PainPicker
          text={draft.painArea}
          error={errors.painArea}
          isJustOpened={pain === "opened"}
          onChange={(painArea) => {
            if (pain === "folded") setPain("touched");
            change({ painArea });
          }}
          onClear={() => {
            setPain("folded");
            change({ painArea: "" });
          }}
        />
      )}
      {showsComment && (
        <TextField
          multiline
          autoFocus={comment === "opened"}
          label={t("checkIn.comment")}
          limit={TEXT_LIMITS.comment}
          value={draft.comment}
          error={errors.comment}
          onChangeText={(text) => {
            setComment("touched");
            change({ comment: text });
          }}
        />
      )}
      {!(showsPicker && showsComment) && (
        <View style={styles.folded}>
          {!showsPicker && (
            <Button
              kind="plain"
              icon="bandage-outline"
              label={t("pain.add")}
              onPress={() => setPain("opened")}
            />
          )}
          {!showsComment && (
            <Button
              kind="plain"
              icon="chatbubble-outline"
              label={t("checkIn.addComment")}
              onPress={() => setComment("opened")}
            />
          )}
        </View>
      )}
    </>
  );
};
