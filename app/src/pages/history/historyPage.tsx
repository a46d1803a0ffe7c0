import { addDays, datesEnding } from "@athlete-monitor/domain/calendar";
import { BASELINE_DAYS, baselineBefore, usualTotal } from "@athlete-monitor/domain/wellness";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { RatingsBanner } from "../../components/athletePrompts/ratingsBanner";
import { DueBanner } from "../../components/athletePrompts/reminderBanners";
import { SetbackList } from "../../components/athletePrompts/setbackList";
import { Button } from "../../components/button/button";
import { Card } from "../../components/card/card";
import { Fact } from "../../components/card/fact";
import { TotalsChart } from "../../components/dayChart/totalsChart";
import { EmptyState } from "../../components/emptyState/emptyState";
import { NotDownloaded } from "../../components/notLoaded/notDownloaded";
import { Page } from "../../components/page/page";
import { Heading } from "../../components/text/text";
import { useRecords } from "../../state/useRecords";
import { useToday } from "../../state/useToday";
import { HistoryDay } from "./components/historyDay";

const HistoryPage = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { entries, loads, isDownloaded } = useRecords();

  const first = addDays(today, 1 - BASELINE_DAYS);
  const checkIns = entries.filter(({ date }) => date >= first && date <= today);
  const answeredLoads = loads.filter(({ status }) => status !== "pending");
  const days = datesEnding(today, BASELINE_DAYS)
    .filter((day) => [...checkIns, ...answeredLoads].some(({ date }) => date === day))
    .reverse();
  const baseline = baselineBefore(today, entries);
  const openCheckIn = () => navigation.navigate("Tabs", { screen: "CheckIn" });

  const nothingYet = () => {
    if (!isDownloaded) {
      return (
        <NotDownloaded
          offline={{ title: t("history.offline"), detail: t("history.offlineDetail") }}
        />
      );
    }
    return (
      <EmptyState title={t("history.empty")} detail={t("history.emptyDetail")}>
        <Button label={t("reminder.open")} onPress={openCheckIn} />
      </EmptyState>
    );
  };

  return (
    <Page title={t("tabs.history")}>
      <SetbackList />
      {days.length > 0 && <DueBanner onOpen={openCheckIn} />}
      <RatingsBanner />
      {days.length === 0 ? (
        nothingYet()
      ) : (
        <Card>
          <Heading>{t("history.period")}</Heading>
          <TotalsChart
            label={t("history.period")}
            entries={entries}
            today={today}
            days={BASELINE_DAYS}
          />
          <Fact
            label={t("history.checkIns")}
            value={t("history.ofDays", { count: checkIns.length, days: BASELINE_DAYS })}
          />
          {baseline && <Fact label={t("history.usual")} value={String(usualTotal(baseline))} />}
        </Card>
      )}
      {days.map((date) => (
        <HistoryDay key={date} date={date} />
      ))}
      {answeredLoads.length > 0 && (
        <Button
          kind="plain"
          label={t("history.correctRating")}
          onPress={() => navigation.navigate("RateSession")}
        />
      )}
    </Page>
  );
};

export default HistoryPage;
