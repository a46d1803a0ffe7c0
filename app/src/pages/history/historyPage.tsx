import { attendanceOf, outcomeOn } from "@athlete-monitor/domain/attendance";
import { addDays, datesEnding } from "@athlete-monitor/domain/calendar";
import { BASELINE_DAYS } from "@athlete-monitor/domain/wellness";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { AddSessionButton } from "../../components/athletePrompts/addSessionButton";
import { RatingsBanner } from "../../components/athletePrompts/ratingsBanner";
import { DueBanner } from "../../components/athletePrompts/reminderBanners";
import { SaveNotices } from "../../components/athletePrompts/saveNotices";
import { Button } from "../../components/button/button";
import { Card } from "../../components/card/card";
import { Fact } from "../../components/card/fact";
import { OnOneDay } from "../../components/dayChart/chosenDay";
import { TotalsChart } from "../../components/dayChart/totalsChart";
import { EmptyState } from "../../components/emptyState/emptyState";
import { NotDownloaded } from "../../components/notLoaded/notDownloaded";
import { Page } from "../../components/page/page";
import { Heading } from "../../components/text/text";
import { useFormats } from "../../locales/useFormats";
import { useFreeDay } from "../../state/athlete/useFreeDay";
import { useRecords } from "../../state/athlete/useRecords";
import { useTeam } from "../../state/account/useSignedIn";
import { useToday } from "../../state/team/useToday";
import { EmptyDay } from "./components/emptyDay";
import { HistoryDay } from "./components/historyDay";
import { ItemCharts } from "./components/itemCharts";

const HistoryPage = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const formats = useFormats();
  const team = useTeam();
  const freeDayOn = useFreeDay();
  const records = useRecords();
  const { entries, loads, ownSessions, statuses, isDownloaded } = records;

  const dates = datesEnding(today, BASELINE_DAYS);
  const checkedIn = entries.map(({ date }) => date);
  const since = records.since ?? checkedIn[0] ?? today;
  const sessions = [...loads.filter(({ status }) => status !== "pending"), ...ownSessions];
  const days = dates.map((date) => ({
    date,
    outcome: outcomeOn({ team, statuses, checkedIn, since }, date, today),
    hasRecords: checkedIn.includes(date) || sessions.some((session) => session.date === date),
  }));
  const attendance = attendanceOf(days.map(({ outcome }) => outcome));
  const firstCounted = days.find(({ outcome }) => outcome !== null)?.date;
  const isEmpty = !days.some(({ hasRecords }) => hasRecords);
  const openCheckIn = () => navigation.navigate("Tabs", { screen: "CheckIn" });

  const nothingYet = () => {
    if (!isDownloaded) {
      return (
        <NotDownloaded
          offline={{ title: t("history.offline"), detail: t("history.offlineDetail") }}
        />
      );
    }
    const isNewcomer = entries.length === 0 && since > addDays(today, -BASELINE_DAYS);
    return (
      <EmptyState
        title={t(isNewcomer ? "history.empty" : "history.noneLately")}
        detail={t("history.emptyDetail")}
      >
        <Button label={t("reminder.open")} onPress={openCheckIn} />
      </EmptyState>
    );
  };

  return (
    <Page title={t("tabs.history")} footer={<AddSessionButton />}>
      <SaveNotices />
      {!isEmpty && <DueBanner onOpen={openCheckIn} />}
      <RatingsBanner />
      {isEmpty ? (
        nothingYet()
      ) : (
        <OnOneDay>
          <Card>
            <Heading>{t("history.period")}</Heading>
            <TotalsChart
              label={t("history.period")}
              days={BASELINE_DAYS}
              {...{ entries, today, freeDayOn }}
            />
            {firstCounted && attendance.expected > 0 && (
              <Fact
                label={
                  firstCounted === dates[0]
                    ? t("history.checkIns")
                    : t("history.since", { day: formats.dayAndMonth(firstCounted) })
                }
                value={t("history.ofDays", {
                  count: attendance.checkedIn,
                  days: attendance.expected,
                })}
              />
            )}
          </Card>
          {attendance.checkedIn > 1 && <ItemCharts dates={dates} />}
          {[...days]
            .reverse()
            .map(({ hasRecords, date, outcome }) =>
              hasRecords ? (
                <HistoryDay key={date} date={date} outcome={outcome} />
              ) : (
                outcome && <EmptyDay key={date} date={date} outcome={outcome} />
              ),
            )}
        </OnOneDay>
      )}
      {sessions.length > 0 && (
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
