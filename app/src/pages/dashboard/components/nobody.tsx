import type { NamedGroup } from "@athlete-monitor/domain/api/groups";
import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button/button";
import { EmptyState } from "../../../components/emptyState/emptyState";
import { chosenGroupIdAtom } from "../../../state/dashboard/chosenGroup";

interface NobodyProps {
  group: NamedGroup | undefined;
  /** Whether there would be anyone to list without the search and the filters. */
  isFiltered: boolean;
  onClear: () => void;
}

/** Stands in for an empty list, and offers the next wider one. */
export const Nobody = ({ group, isFiltered, onClear }: NobodyProps) => {
  const { t } = useTranslation();
  const choose = useSetAtom(chosenGroupIdAtom);
  const wholeTeam = group && (
    <Button kind="outlined" label={t("dashboard.showWholeTeam")} onPress={() => choose(null)} />
  );
  if (group && !isFiltered) {
    return (
      <EmptyState title={t("dashboard.emptyGroup")} detail={t("dashboard.emptyGroupDetail")}>
        {wholeTeam}
      </EmptyState>
    );
  }
  return (
    <EmptyState title={t("dashboard.noMatch")}>
      <Button
        kind="outlined"
        label={group ? t("dashboard.showAllOf", { group: group.name }) : t("dashboard.showAll")}
        onPress={onClear}
      />
      {wholeTeam}
    </EmptyState>
  );
};
