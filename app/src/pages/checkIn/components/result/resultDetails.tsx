import type { Entry } from "@athlete-monitor/domain/api/wellness";
import { SPARKLINE_DAYS } from "@athlete-monitor/domain/wellness";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EntryAnswers } from "../../../../components/answers/entryAnswers";
import { AddSessionButton } from "../../../../components/athletePrompts/addSessionButton";
import { Button } from "../../../../components/button/button";
import { Card } from "../../../../components/card/card";
import { TotalsChart } from "../../../../components/dayChart/totalsChart";
import { Heading } from "../../../../components/text/text";
import { useFreeDay } from "../../../../state/athlete/useFreeDay";
import { useIsRatingDue } from "../../../../state/athlete/useIsRatingDue";
import { useRecords } from "../../../../state/athlete/useRecords";
import { EditWindow } from "./editWindow";
import { useResultStyles } from "./resultStyles";
import { StatusNotices } from "./teamNotices";
import { Trends } from "./trends";

interface ResultDetailsProps {
  entry: Entry;
}

/** The week's sparkline, the athlete's status and the day's answers. */
export const ResultDetails = ({ entry }: ResultDetailsProps) => {
  const { t } = useTranslation();
  const styles = useResultStyles();
  const navigation = useNavigation();
  const { entries, loads, ownSessions } = useRecords();
  const isOver = useIsRatingDue();
  const teamSessions = loads.filter((load) =>
    load.status === "pending" ? isOver(load) : load.status !== "skipped",
  );
  const training = [
    ...teamSessions,
    ...ownSessions.map(({ date, load }) => ({ date, load, status: "rated" })),
  ];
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
        <TotalsChart
          label={t("result.week")}
          entries={entries}
          today={entry.date}
          days={SPARKLINE_DAYS}
          freeDayOn={freeDayOn}
          training={training}
          height={104}
        />
        <Trends entry={entry} />
      </Card>
      <StatusNotices />
      <AddSessionButton />
      <Card style={styles.answers}>
        <Heading>{t("result.answers")}</Heading>
        <EntryAnswers entry={entry} />
        <EditWindow date={entry.date} />
      </Card>
    </>
  );
};
