import { TEXT_LIMITS } from "@athlete-monitor/domain/api/fields";
import { addDays } from "@athlete-monitor/domain/calendar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../../components/button/button";
import { Chip } from "../../../../components/chip/chip";
import { TextField } from "../../../../components/textField/textField";
import type { Draft } from "../../../../state/draft";
import { useRecords } from "../../../../state/useRecords";
import { findPainArea } from "../painPicker/painAreas";
import { PainPicker } from "../painPicker/painPicker";
import { useFormStyles } from "./formStyles";

interface ExtrasProps {
  draft: Draft;
  errors: Record<string, string | undefined>;
  onChange: (change: Partial<Draft>) => void;
}

/** Pain and the comment, folded until they are wanted or hold something. */
export const Extras = ({ draft, errors, onChange }: ExtrasProps) => {
  const { t } = useTranslation();
  const styles = useFormStyles();
  const [pain, setPain] = useState<"folded" | "opened" | "touched">("folded");
  const [comment, setComment] = useState<"folded" | "opened" | "touched">("folded");
  const showsPain = pain !== "folded" || draft.painArea !== "";
  const showsComment = comment !== "folded" || draft.comment !== "";

  const yesterday = addDays(draft.date, -1);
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
            onPress={() => onChange({ painArea: isStillThere ? "" : earlierPain })}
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
            onChange({ painArea });
          }}
          onClear={() => {
            setPain("folded");
            onChange({ painArea: "" });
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
            onChange({ comment: text });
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
