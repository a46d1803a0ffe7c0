import { useState } from "react";
import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { IconButton } from "../button/iconButton";
import { TextField, type TextFieldProps } from "../textField/textField";

export interface FormFieldProps<Typed extends FieldValues, Clean> extends TextFieldProps {
  control: Control<Typed, unknown, Clean>;
  name: Path<Typed>;
  isPassword?: boolean;
}

export const FormField = <Typed extends FieldValues, Clean>(
  props: FormFieldProps<Typed, Clean>,
) => {
  const { control, name, isPassword, ...textField } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isShown, setIsShown] = useState(false);
  const password: Partial<TextFieldProps> = {
    secureTextEntry: !isShown,
    autoCapitalize: "none",
    autoCorrect: false,
    accessory: (
      <IconButton
        icon={isShown ? "eye-off-outline" : "eye-outline"}
        label={t(isShown ? "common.hideTyping" : "common.showTyping")}
        onPress={() => setIsShown(!isShown)}
      />
    ),
  };
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ""}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...(isPassword && password)}
      {...textField}
    />
  );
};
