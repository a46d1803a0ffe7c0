import {
  IMPORT_FIELDS,
  type ImportField,
  type Inspection,
} from "@athlete-monitor/domain/api/imports";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Select } from "../../../../components/select/select";
import { Text } from "../../../../components/text/text";
import type { Columns } from "../choices";
import { useImportStyles } from "../importPageStyles";
import { fieldWord, joinParts, shorten } from "../words";
import { Step } from "./step";

const SEARCH_FROM = 15;

interface ColumnsStepProps {
  headers: Inspection["headers"];
  columns: Columns;
  onChange: (field: ImportField, header: string | null) => void;
}

export const ColumnsStep = ({ headers, columns, onChange }: ColumnsStepProps) => {
  const { t } = useTranslation();
  const styles = useImportStyles();
  // An option's value is its header's place, since a header can be any text. None is -1.
  const options = [
    { value: "-1", label: t("imports.columns.none") },
    ...headers.map(({ header }, place) => ({
      value: String(place),
      label: shorten(header),
    })),
  ];
  return (
    <Step title={t("imports.columns.title")}>
      <Text kind="quiet">{t("imports.columns.help")}</Text>
      <View style={styles.grid}>
        {IMPORT_FIELDS.map((field) => {
          const place = headers.findIndex(({ header }) => header === columns[field]);
          const examples = headers[place]?.examples;
          return (
            <View key={field} style={styles.cell}>
              <Select
                label={fieldWord(t, field)}
                options={options}
                value={String(place)}
                isSearchable={headers.length >= SEARCH_FROM}
                onChange={(chosen) => onChange(field, headers[Number(chosen)]?.header ?? null)}
              />
              {examples && (
                <Text kind="quiet" numberOfLines={2}>
                  {examples.length > 0
                    ? t("imports.columns.examples", { examples: joinParts(examples.map(shorten)) })
                    : t("imports.columns.empty")}
                </Text>
              )}
            </View>
          );
        })}
      </View>
    </Step>
  );
};
