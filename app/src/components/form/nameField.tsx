import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField, type FormFieldProps } from "./formField";

/** The user's own name, which the device may fill in. */
export const NameField = <Typed extends FieldValues, Clean>(
  props: Omit<FormFieldProps<Typed, Clean>, "label"> & { label?: string },
) => {
  const { t } = useTranslation();
  return (
    <FormField label={t("signIn.name")} autoComplete="name" autoCapitalize="words" {...props} />
  );
};
