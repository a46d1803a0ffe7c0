import type { Answers } from "@athlete-monitor/domain/api/wellness";
import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormats } from "../../locales/useFormats";
import { Fact } from "../card/fact";
import { Text } from "../text/text";
import { useAnswerListStyles } from "./answerListStyles";
import { scoreWord } from "./scoreWord";

interface AnswerListProps {
  answers: Answers;
}

export const AnswerList = ({ answers }: AnswerListProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useAnswerListStyles();
  return (
    <View style={styles.list}>
      {WELLNESS_ITEMS.map((item) => (
        <Fact
          key={item}
          label={t(`items.${item}.name`)}
          value={`${scoreWord(t, item, answers[item])} · ${answers[item]}`}
        />
      ))}
      <Fact
        label={t("checkIn.sleepHours")}
        value={t("result.hours", { hours: formats.number(answers.sleepHours) })}
      />
      {answers.painArea && <Fact label={t("pain.label")} value={answers.painArea} />}
      {answers.comment && (
        <View accessible>
          <Text kind="quiet">{t("checkIn.comment")}</Text>
          <Text>{answers.comment}</Text>
        </View>
      )}
    </View>
  );
};
