import type { Team } from "@athlete-monitor/domain/api/teams";
import { timeZoneNames } from "@athlete-monitor/domain/teamDay";
import { useMemo } from "react";
import { useController, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "../form/formField";
import { Select } from "../select/select";
import { Text } from "../text/text";

interface TeamFieldsProps {
  form: Pick<
    UseFormReturn<Pick<Team, "name" | "sport" | "timezone">, unknown>,
    "control" | "setFocus"
  >;
}

export const TeamFields = ({ form: { control, setFocus } }: TeamFieldsProps) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "timezone" });
  const zones = useMemo(
    () => timeZoneNames().map((value) => ({ value, label: value.replaceAll("_", " ") })),
    [],
  );
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t("teamSetup.name")}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("sport")}
      />
      <FormField control={control} name="sport" label={t("teamSetup.sport")} returnKeyType="done" />
      <Select
        isSearchable
        label={t("teamSetup.timezone")}
        options={zones}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <Text kind="quiet">{t("teamSetup.timezoneHint")}</Text>
    </>
  );
};
