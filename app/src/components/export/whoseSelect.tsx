import { useTranslation } from "react-i18next";
import { describeFetchError } from "../../helpers/describeError";
import { useServerData } from "../../state/network/useServerData";
import { Select } from "../select/select";

/** With no field, it is everyone. */
export interface Whose {
  athlete?: string;
  group?: string;
  name?: string;
}

/** Fewer choices than this fit in the open list, and need no search. */
const SEARCH_FROM = 8;

const keyOf = ({ athlete, group }: Whose) => athlete ?? group ?? "everyone";

interface WhoseSelectProps {
  value: Whose;
  onChange: (whose: Whose) => void;
}

export const WhoseSelect = ({ value, onChange }: WhoseSelectProps) => {
  const { t } = useTranslation();
  const groups = useServerData("groups");
  const members = useServerData("members");
  const listed: Whose[] = [
    {},
    ...(groups.data?.groups ?? []).map(({ id, name }) => ({ group: id, name })),
    ...(members.data?.members ?? [])
      .filter(({ role }) => role === "athlete")
      .map(({ userId, displayName }) => ({ athlete: userId, name: displayName })),
  ];
  // A choice that has left the list stays chosen, so that the file never grows to hold everyone.
  const isListed = listed.some((whose) => keyOf(whose) === keyOf(value));
  const choices = isListed ? listed : [...listed, value];
  const failure = groups.error ?? members.error;
  const gone = !isListed && value.group ? t("refusals.group_gone") : undefined;

  return (
    <Select
      label={t("exports.whose")}
      value={keyOf(value)}
      options={choices.map((whose) => ({
        value: keyOf(whose),
        label: whose.group
          ? t("exports.group", { name: whose.name })
          : (whose.name ?? t("exports.everyone")),
      }))}
      isSearchable={choices.length >= SEARCH_FROM}
      error={failure ? describeFetchError(t, failure) : gone}
      onChange={(key) => onChange(choices.find((whose) => keyOf(whose) === key) ?? value)}
    />
  );
};
