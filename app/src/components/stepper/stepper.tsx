import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputProps } from "react-native";
import { useFontScale, useTheme } from "../../themes/useTheme";
import { IconButton } from "../button/iconButton";
import { useHeldInSight } from "../page/reveal";
import { Text } from "../text/text";
import { FieldError } from "../textField/fieldError";
import { useStepperStyles } from "./stepperStyles";

interface StepperProps {
  label: string;
  /** What the field shows, which may be half typed. */
  text: string;
  /** What the text means, or null when it means nothing. */
  value: number | null;
  /** How the text was understood. It takes the label's place, so that nothing moves. */
  reading?: string;
  range: { min: number; max: number; step: number };
  /** Where the first step lands while there is no value. */
  start?: number;
  keyboardType: TextInputProps["keyboardType"];
  error?: string;
  /** For a fault that is worded elsewhere. */
  isInvalid?: boolean;
  onType: (text: string) => void;
  onStep: (value: number) => void;
  onBlur?: () => void;
}

/** Two round buttons around a large value. A tap on the value types it. */
export const Stepper = (props: StepperProps) => {
  const { label, text, value, range, start, keyboardType, error, onType, onStep, onBlur } = props;
  const { t } = useTranslation();
  const styles = useStepperStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const field = useHeldInSight(isFocused);
  const fontScale = useFontScale();
  const width = 68 * Math.min(fontScale, 2);

  const step = (direction: 1 | -1) => {
    if (value === null && start !== undefined) return onStep(start);
    const steps = (value ?? range.min) / range.step;
    // From a typed value between two steps, go to the nearer one in that direction.
    const next = (direction > 0 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1) * range.step;
    onStep(Math.min(range.max, Math.max(range.min, next)));
  };

  return (
    <View ref={field} collapsable={false} style={styles.stepper}>
      <View style={styles.row}>
        <Text kind="strong" aria-hidden style={[styles.label, { flexBasis: 88 * fontScale }]}>
          {props.reading ?? label}
        </Text>
        <View style={styles.controls}>
          <IconButton
            kind="ring"
            icon="remove"
            label={t("common.less", { label })}
            onPress={() => step(-1)}
          />
          <TextInput
            aria-label={label}
            aria-invalid={props.isInvalid ?? Boolean(error)}
            value={text}
            placeholder="?"
            placeholderTextColor={theme.quiet}
            onChangeText={onType}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            keyboardType={keyboardType}
            keyboardAppearance={theme.name}
            returnKeyType="done"
            autoCorrect={false}
            maxFontSizeMultiplier={2}
            selectTextOnFocus
            style={[styles.value, { width }]}
          />
          <IconButton
            kind="ring"
            icon="add"
            label={t("common.more", { label })}
            onPress={() => step(1)}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
};
