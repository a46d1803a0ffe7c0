import { DATE_ORDERS, type Inspection } from "@athlete-monitor/domain/api/imports";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "../../../../components/button/touchable";
import { Icon } from "../../../../components/icon/icon";
import { Text } from "../../../../components/text/text";
import { useFormats } from "../../../../locales/useFormats";
import { itemsToAsk, type Choices } from "../choices";
import { useImportStyles } from "../importPageStyles";
import { joinParts, shorten } from "../words";
import { Step } from "./step";

interface QuestionProps<Value> {
  question: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** It has no default, since a wrong guess would misread the whole file. */
const Question = <Value extends string>(props: QuestionProps<Value>) => {
  const styles = useImportStyles();
  return (
    <View style={styles.question}>
      <Text>{props.question}</Text>
      <View role="radiogroup" aria-label={props.question} style={styles.options}>
        {props.options.map(({ value, label }) => {
          const isChosen = value === props.value;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isChosen}
              onPress={() => !isChosen && props.onChange(value)}
              style={[styles.option, isChosen && styles.chosenOption]}
            >
              <Icon name={isChosen ? "radio-button-on" : "radio-button-off"} size={20} />
              <Text kind={isChosen ? "value" : "body"} style={styles.words}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

interface QuestionsProps {
  inspection: Inspection;
  choices: Choices;
  onChange: (change: Partial<Choices>) => void;
}

export const DateOrderStep = ({ inspection, choices, onChange }: QuestionsProps) => {
  const { t } = useTranslation();
  const { tick } = useFormats();
  const date = inspection.ambiguousDate;
  if (date === null) return null;
  // Both numbers are from 1 to 12, or the date would not be ambiguous. The year is not shown.
  const [first, second] = /\b(0?[1-9]|1[0-2])\D+(0?[1-9]|1[0-2])\b/.exec(date)?.slice(1) ?? [];
  const inWords = (day?: string, month?: string) =>
    day && month && tick(`2000-${month.padStart(2, "0")}-${day.padStart(2, "0")}`);
  const readings = { dmy: inWords(first, second), mdy: inWords(second, first) };
  return (
    <Step title={t("imports.order.title")}>
      <Question
        question={t("imports.order.question", { date: shorten(date) })}
        options={DATE_ORDERS.map((value) => ({
          value,
          label: joinParts([readings[value], t(`imports.order.${value}`)]),
        }))}
        value={choices.dateOrder}
        onChange={(dateOrder) => onChange({ dateOrder })}
      />
    </Step>
  );
};

export const EndsStep = ({ inspection, choices: { fives }, onChange }: QuestionsProps) => {
  const { t } = useTranslation();
  const items = itemsToAsk(inspection);
  if (items.length === 0) return null;
  return (
    <Step title={t("imports.ends.title")}>
      <Text kind="quiet">{t("imports.ends.help")}</Text>
      {items.map((item) => (
        <Question
          key={item}
          question={t("imports.ends.question", { header: shorten(inspection.columns[item] ?? "") })}
          options={(["best", "worst"] as const).map((value) => ({
            value,
            label: t(`imports.ends.${item}.${value}`),
          }))}
          value={fives[item]}
          onChange={(end) => onChange({ fives: { ...fives, [item]: end } })}
        />
      ))}
    </Step>
  );
};
