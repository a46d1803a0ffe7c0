import { countCodePoints } from "@athlete-monitor/domain/api/fields";
import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { useTheme } from "../../themes/useTheme";
import { useRoomToType } from "../page/cramped";
import { useHeldInSight } from "../page/reveal";
import { Text } from "../text/text";
import { FieldError } from "./fieldError";
import { useTextFieldStyles } from "./textFieldStyles";

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text can be typed, so that nothing is cut off in silence. */
  limit?: number;
  /** A control inside the field's right edge. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export const TextField = (props: TextFieldProps) => {
  const { label, hint, error, limit, accessory, onBlur, style, ...input } = props;
  const styles = useTextFieldStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const field = useHeldInSight(isFocused);
  useRoomToType(isFocused);
  return (
    <View ref={field} collapsable={false} style={styles.field}>
      <View style={styles.labelRow}>
        <Text kind="quiet" aria-hidden style={styles.label}>
          {label}
        </Text>
        {limit && (
          <Text kind="quiet">{`${countCodePoints(input.value?.trim() ?? "")}/${limit}`}</Text>
        )}
      </View>
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          keyboardAppearance={theme.name}
          placeholderTextColor={theme.quiet}
          cursorColor={theme.highlight}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.box,
            styles.input,
            input.multiline && styles.multiline,
            Boolean(accessory) && styles.besideAccessory,
            Boolean(error) && styles.invalid,
            style,
          ]}
          {...input}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {hint && !error && <Text kind="quiet">{hint}</Text>}
      <FieldError message={error} />
    </View>
  );
};
