import { CAN_TRAIN, type StoredAnswers } from "@athlete-monitor/domain/concerns";
import type { Pain } from "@athlete-monitor/domain/pain";
import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { wordFor } from "../../locales/wordFor";
import { Fact } from "../card/fact";
import { toneOfKind } from "../staffCard/risk/toneOfKind";
import { Text } from "../text/text";
import { useAnswerListStyles } from "./answerListStyles";
import { scoreWord } from "./scoreWord";
import { usePainText } from "./usePainText";

interface AnswerListProps {
  /** Whatever is left out, or says nothing, gets no row. */
  answers: Partial<StoredAnswers>;
  /** The earlier pain that these answers no longer have. */
  gone?: Pain;
  /** For staff: the answers that stand out. */
  poor?: readonly string[];
}

export const AnswerList = ({ answers, gone, poor = [] }: AnswerListProps) => {
  const { t } = useTranslation();
  const styles = useAnswerListStyles();
  const painText = usePainText();
  const [pain, painGone] = [painText(answers), gone && painText(gone)];
  const { sleepHours, ill, canTrain, wantsToTalk, comment } = answers;
  const shown = (answer: string, value: string) =>
    poor.includes(answer)
      ? { value: `${value} (${t("dashboard.poor")})`, tone: toneOfKind("low_answer") }
      : { value };
  return (
    <View style={styles.list}>
      {WELLNESS_ITEMS.map((item) => {
        const score = answers[item];
        if (score === undefined) return null;
        const value = `${scoreWord(t, item, score)} · ${score}`;
        return <Fact key={item} label={t(`items.${item}.name`)} {...shown(item, value)} />;
      })}
      {typeof sleepHours === "number" && (
        <Fact
          label={t("checkIn.sleepHours")}
          {...shown(
            "sleepHours",
            t("result.hours", { hours: String(sleepHours).replace(".", t("common.decimalMark")) }),
          )}
        />
      )}
      {pain && <Fact label={t("pain.label")} value={pain} />}
      {painGone && <Fact label={t("pain.hasGone")} value={painGone} />}
      {ill && <Fact label={t("checkIn.ill")} value={t("result.yes")} />}
      {canTrain && (
        <Fact
          label={t("canTrain.question")}
          value={wordFor(CAN_TRAIN, canTrain, (known) => t(`canTrain.${known}`))}
        />
      )}
      {wantsToTalk && <Fact label={t("checkIn.wantsToTalk")} value={t("result.yes")} />}
      {comment && (
        <View accessible>
          <Text kind="quiet">{t("checkIn.comment")}</Text>
          <Text>{comment}</Text>
        </View>
      )}
    </View>
  );
};
