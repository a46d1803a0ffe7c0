import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform, type InputModeOptions } from "react-native";
import { FormField, type FormFieldProps } from "./formField";

// For "email", react-native-web makes an input of that type, in which Chromium respells the domain
// (straße as strasse). Browsers read the mode in any case, so this gives the keyboard alone.
const INPUT_MODE = (Platform.OS === "web" ? "EMAIL" : "email") as InputModeOptions;

/** The address is the account's name, under which a password manager saves the password. */
export const EmailField = <Typed extends FieldValues, Clean>(
  props: Omit<FormFieldProps<Typed, Clean>, "label"> & { label?: string },
) => {
  const { t } = useTranslation();
  return (
    <FormField
      label={t("signIn.email")}
      inputMode={INPUT_MODE}
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
};
