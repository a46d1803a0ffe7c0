import type { Entry } from "@athlete-monitor/domain/api/wellness";
import { movedAnswerOf, sleepChangeOf } from "@athlete-monitor/domain/trends";
import { useTranslation } from "react-i18next";
import { scoreWord } from "../../../../components/answers/scoreWord";
import { Text } from "../../../../components/text/text";
import { useFormats } from "../../../../locales/useFormats";
import { useRecords } from "../../../../state/athlete/useRecords";
import { useResultStyles } from "./resultStyles";

interface TrendsProps {
  entry: Entry;
}

/** What has moved, in the form's own words. It describes, and never advises. */
export const Trends = ({ entry }: TrendsProps) => {
  const { t } = useTranslation();
  const { number } = useFormats();
  const styles = useResultStyles();
  const { entries } = useRecords();
  const moved = movedAnswerOf(entry, entries);
  const sleep = sleepChangeOf(entry.date, entries);
  const sentences = [
    entry.slide && t("result.slide", { count: entry.slide.lowDays, usual: entry.slide.usual }),
    moved &&
      t("result.moved", {
        item: t(`items.${moved.item}.name`),
        today: scoreWord(t, moved.item, moved.score),
        usual: scoreWord(t, moved.item, moved.usual),
      }),
    sleep &&
      t("result.sleep", { thisWeek: number(sleep.thisWeek), lastWeek: number(sleep.lastWeek) }),
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return <Text style={styles.trends}>{sentences.join(" ")}</Text>;
};
