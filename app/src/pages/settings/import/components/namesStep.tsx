import type { Inspection } from "@athlete-monitor/domain/api/imports";
import type { Member } from "@athlete-monitor/domain/api/teams";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../../components/button/button";
import { Select } from "../../../../components/select/select";
import { Text } from "../../../../components/text/text";
import type { Choices } from "../choices";
import { useImportStyles } from "../importPageStyles";
import { joinParts, shorten } from "../words";
import { Step } from "./step";

const NAMES_AT_A_TIME = 10;
const SEARCH_FROM = 8;
const LEFT_OUT = "leftOut";

type Name = Inspection["names"][number];

const likeliestFirst = (one: Name, other: Name) =>
  Number(other.suggestedId !== null) - Number(one.suggestedId !== null) || other.rows - one.rows;

interface NamesStepProps {
  names: Name[];
  athletes: Member[];
  chosen: Choices["athletes"];
  onChange: (chosen: Choices["athletes"]) => void;
}

export const NamesStep = ({ names, athletes, chosen, onChange }: NamesStepProps) => {
  const { t } = useTranslation();
  const styles = useImportStyles();
  const [shown, setShown] = useState(NAMES_AT_A_TIME);
  const unmatched = useMemo(
    () => names.filter(({ athleteId }) => athleteId === null).sort(likeliestFirst),
    [names],
  );
  const options = [
    { value: LEFT_OUT, label: t("imports.names.leaveOut") },
    ...athletes.map(({ userId, displayName }) => ({ value: userId, label: displayName })),
  ];
  const settle = (name: string, value: string) =>
    onChange(new Map(chosen).set(name, value === LEFT_OUT ? null : value));

  return (
    <Step title={t("imports.names.title")}>
      <Text>{t("imports.names.matched", { count: names.length - unmatched.length })}</Text>
      {unmatched.length > 0 && (
        <View>
          <Text>{t("imports.names.unmatched", { count: unmatched.length })}</Text>
          <Text kind="quiet">{t("imports.names.later")}</Text>
        </View>
      )}
      {unmatched.slice(0, shown).map(({ name, rows, suggestedId }) => {
        const suggested = athletes.find(({ userId }) => userId === suggestedId);
        return (
          <View key={name}>
            <Select
              label={joinParts([shorten(name), t("imports.rows", { count: rows })])}
              options={options}
              value={chosen.get(name) ?? LEFT_OUT}
              isSearchable={athletes.length >= SEARCH_FROM}
              onChange={(value) => settle(name, value)}
            />
            {/* It stays once it is taken, so that the next name does not move under the pointer. */}
            {suggested && (
              <Button
                kind="plain"
                style={styles.suggestion}
                label={t("imports.names.suggestion", { name: suggested.displayName })}
                disabled={chosen.get(name) === suggested.userId}
                onPress={() => settle(name, suggested.userId)}
              />
            )}
          </View>
        );
      })}
      {unmatched.length > shown && (
        <Button
          kind="outlined"
          label={t("imports.names.more", { count: unmatched.length - shown })}
          onPress={() => setShown(shown * 2)}
        />
      )}
    </Step>
  );
};
