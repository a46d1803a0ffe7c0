import type { Entry } from "@athlete-monitor/domain/api/wellness";
import { SPARKLINE_DAYS } from "@athlete-monitor/domain/wellness";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AnswerList } from "../../../../components/answers/answerList";
import { RatingsBanner } from "../../../../components/athletePrompts/ratingsBanner";
import { ReminderOffer } from "../../../../components/athletePrompts/reminderBanners";
import { SetbackList } from "../../../../components/athletePrompts/setbackList";
import { Button } from "../../../../components/button/button";
import { Card } from "../../../../components/card/card";
import { TotalsChart } from "../../../../components/dayChart/totalsChart";
import { Page } from "../../../../components/page/page";
import { Heading } from "../../../../components/text/text";
import { useFormats } from "../../../../helpers/useFormats";
import { draftOf } from "../../../../state/draft";
import { useRecords } from "../../../../state/useRecords";
import { useSession } from "../../../../state/useSession";
import { EditWindow } from "./editWindow";
import { useResultStyles } from "./resultStyles";
import { ScoreCard } from "./scoreCard";

interface CheckInResultProps {
  entry: Entry;
}

/** It has no pinned button: a second tap on Submit must land on nothing. */
export const CheckInResult = ({ entry }: CheckInResultProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useResultStyles();
  const navigation = useNavigation();
  const { draft } = useSession();
  const { entries } = useRecords();
  return (
    <Page title={t("tabs.checkIn")} note={formats.day(entry.date)}>
      <SetbackList />
      <ScoreCard entry={entry} />
      <RatingsBanner />
      <ReminderOffer />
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
            onPress={() => draft.set(draftOf(entry.date, entry))}
          />
        </View>
        <AnswerList answers={entry} />
        <EditWindow date={entry.date} />
      </Card>
    </Page>
  );
};
