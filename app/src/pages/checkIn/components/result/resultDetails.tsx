import type { Entry } from "@athlete-monitor/domain/api/wellness";
import { SPARKLINE_DAYS } from "@athlete-monitor/domain/wellness";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AnswerList } from "../../../../components/answers/answerList";
import { Button } from "../../../../components/button/button";
import { Card } from "../../../../components/card/card";
import { TotalsChart } from "../../../../components/dayChart/totalsChart";
import { Heading } from "../../../../components/text/text";
import { useFreeDay } from "../../../../state/athlete/useFreeDay";
import { useRecords } from "../../../../state/athlete/useRecords";
import { useEntryEditor } from "../../useEntryEditor";
import { EditWindow } from "./editWindow";
import { useResultStyles } from "./resultStyles";
import { Trends } from "./trends";

interface ResultDetailsProps {
  entry: Entry;
}

/** The week's sparkline and the day's answers. */
export const ResultDetails = ({ entry }: ResultDetailsProps) => {
  const { t } = useTranslation();
  const styles = useResultStyles();
  const navigation = useNavigation();
  const editor = useEntryEditor();
  const { entries } = useRecords();
  const freeDayOn = useFreeDay();
  return (
    <>
      <Card style={styles.section}>
        <View style={styles.sectionHead}>
          <Heading>{t("result.week")}</Heading>
          <Button
            kind="plain"
            icon="calendar-outline"
            label={t("result.history")}
            onPress={() => navigation.navigate("Tabs", { screen: "History" })}
          />
        </View>
        <Trends entry={entry} />
        <TotalsChart
          label={t("result.week")}
          entries={entries}
          today={entry.date}
          days={SPARKLINE_DAYS}
          freeDayOn={freeDayOn}
          height={116}
        />
      </Card>
      <Card style={styles.section}>
        <View style={styles.sectionHead}>
          <Heading>{t("result.answers")}</Heading>
          <Button
            kind="plain"
            icon="create-outline"
            label={t("result.edit")}
            onPress={() => editor.open(entry)}
          />
        </View>
        <AnswerList answers={entry} />
        <EditWindow date={entry.date} />
      </Card>
    </>
  );
};
