import { TEXT_LIMITS } from "@athlete-monitor/domain/api/fields";
import { answersSchema } from "@athlete-monitor/domain/api/wellness";
import { useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { TextField, type TextFieldProps } from "../../../../components/textField/textField";
import { describeIssues } from "../../../../helpers/describeError";
import type { Draft } from "../../../../storage/formats/draft";
import { useDraft, useDraftEditor } from "../../useDraft";

const LIMITS = { painWords: TEXT_LIMITS.painArea, comment: TEXT_LIMITS.comment };
const textsSchema = answersSchema.pick({ painWords: true, comment: true });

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
  return (
    <TextField
      {...props}
      ref={input}
      limit={LIMITS[field]}
      value={text}
      error={describeIssues(t, textsSchema.safeParse(typed).error, typed)[field]}
      onChangeText={(next) => change({ [field]: next })}
    />
  );
};
