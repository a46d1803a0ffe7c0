import type { Skipped } from "@athlete-monitor/domain/api/imports";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../../components/button/button";
import { Text } from "../../../../components/text/text";
import { localFiles } from "../../../../device/localFiles";
import { fieldWord, placeWords, reasonWords } from "../words";
import { Step } from "./step";

const SHOWN_OF_A_REASON = 5;

/** The commonest reason comes first. */
const groupByReason = (skipped: Skipped[]) => {
  const groups = new Map<string, Skipped[]>();
  for (const one of skipped) {
    const group = groups.get(one.reason) ?? [];
    group.push(one);
    groups.set(one.reason, group);
  }
  return [...groups].sort(([, one], [, other]) => other.length - one.length);
};

export const SkippedRows = ({ skipped }: { skipped: Skipped[] }) => {
  const { t } = useTranslation();
  const groups = useMemo(() => groupByReason(skipped), [skipped]);
  if (groups.length === 0) return null;

  // The list is plain text, so that no spreadsheet takes a cell of it for a formula.
  const save = () => {
    const lineOf = ({ row, field, value }: Skipped) =>
      [row, field && fieldWord(t, field), value && JSON.stringify(value)]
        .filter(Boolean)
        .join("  ");
    const parts = groups.map(
      ([reason, rows]) => `${reasonWords(t, reason)}\n${rows.map(lineOf).join("\n")}\n`,
    );
    localFiles?.saveText(t("imports.skipped.fileName"), parts.join("\n"));
  };

  return (
    <Step title={t("imports.skipped.title")}>
      {groups.map(([reason, rows]) => (
        <View key={reason}>
          <Text>{reasonWords(t, reason)}</Text>
          {rows.slice(0, SHOWN_OF_A_REASON).map(({ row, field, value = null }, place) => (
            <Text key={place} kind="quiet">
              {placeWords(t, { row, fields: field ? [field] : [], value })}
            </Text>
          ))}
          {rows.length > SHOWN_OF_A_REASON && (
            <Text kind="quiet">
              {t("imports.skipped.more", { count: rows.length - SHOWN_OF_A_REASON })}
            </Text>
          )}
        </View>
      ))}
      <Button
        kind="outlined"
        icon="download-outline"
        label={t("imports.skipped.save")}
        onPress={save}
      />
    </Step>
  );
};
