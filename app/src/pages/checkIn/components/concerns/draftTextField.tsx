import { TEXT_LIMITS } from "@athlete-monitor/domain/api/fields";
import { answersSchema } from "@athlete-monitor/domain/api/wellness";
import { useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { TextField, type TextFieldProps } from "../../../../components/textField/textField";
import { describeIssues } from "../../../../helpers/describeError";
import { answersIn } from "../../../../state/athlete/draft";
import type { Draft } from "../../../../storage/formats/draft";
import { useDraft, useDraftEditor } from "../../useDraft";

const LIMITS = { painWords: TEXT_LIMITS.painArea, comment: TEXT_LIMITS.comment };
const textsSchema = answersSchema.pick({ painWords: true, comment: true });

/** Earlier words that still hold are sent in the same field as today's, and share its limit. */
const overflowsWithEarlierWords = (draft: Draft) =>
  !textsSchema.shape.painWords.safeParse(answersIn(draft).painWords).success;

interface DraftTextFieldProps extends TextFieldProps {
  field: keyof typeof LIMITS;
  /** With each new number above 0, in either, it takes the focus and so comes into view. */
  openedAt?: number;
  pointedAt: number | undefined;
}

/** One of the form's two texts. Typing redraws only this. */
export const DraftTextField = ({ field, openedAt, pointedAt, ...props }: DraftTextFieldProps) => {
  const { t } = useTranslation();
  const text = useDraft(useCallback((draft: Draft) => draft[field], [field]));
  const { change } = useDraftEditor();
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (openedAt) input.current?.focus();
  }, [openedAt]);
  useEffect(() => {
    if (pointedAt) input.current?.focus();
  }, [pointedAt]);

  const typed = { [field]: text };
  const overflows = useDraft(overflowsWithEarlierWords) && field === "painWords";
  const error = describeIssues(t, textsSchema.safeParse(typed).error, typed)[field];
  return (
    <TextField
      {...props}
      ref={input}
      limit={LIMITS[field]}
      value={text}
      error={error ?? (overflows ? t("pain.tooLongTogether") : undefined)}
      onChangeText={(next) => change({ [field]: next })}
    />
  );
};
