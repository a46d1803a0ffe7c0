import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "../../components/banner/banner";
import { Button } from "../../components/button/button";
import { CardDialog, type CardTask } from "../../components/staffCard/actions/cardDialog";
import { OnOneDay } from "../../components/dayChart/chosenDay";
import { NotLoaded } from "../../components/notLoaded/notLoaded";
import { Page } from "../../components/page/page";
import { TopTabs } from "../../components/topTabs/topTabs";
import type { ScreenProps } from "../../helpers/routes";
import { useFormats } from "../../locales/useFormats";
import { useIsWide } from "../../themes/useTheme";
import { useAthleteStyles } from "./athletePageStyles";
import { EarlierFlags } from "./components/earlierFlags";
import { LatestInsight } from "./components/latestInsight";
import { LoadView } from "./components/loadView";
import { NotesView } from "./components/notesView";
import { TodayCard } from "./components/todayCard";
import { WellnessView } from "./components/wellnessView";
import { WorkloadCard } from "./components/workloadCard";
import { useAthlete } from "./useAthlete";

const VIEWS = ["today", "wellness", "load", "notes"] as const;
type ViewName = (typeof VIEWS)[number];

/** A phone shows one view at a time, and a laptop all of them: words at the left, charts at the right. */
const AthletePage = ({ navigation, route }: ScreenProps<"Athlete">) => {
  const { athleteId, lastDay: leftOn } = route.params;
  const { t } = useTranslation();
  const styles = useAthleteStyles();
  const formats = useFormats();
  const isWide = useIsWide();
  const [view, setView] = useState<ViewName>("today");
  const [task, setTask] = useState<CardTask>();
  const { athlete, awaited } = useAthlete(athleteId, leftOn);
  const shows = (name: ViewName) => isWide || view === name;
  const isOnlyNotes = !isWide && view === "notes";
  const lastDay = athlete?.days.at(-1);
  const hasLeft = athlete?.card === null;
  const logSession = (
    <View style={isWide && styles.wideFooter}>
      <Button
        label={t("athlete.logSession")}
        onPress={() => navigation.navigate("SessionForm", { athleteId })}
      />
    </View>
  );
  const leftNotice = athlete && (
    <Banner
      icon="information-circle-outline"
      title={t("athlete.hasLeft")}
      detail={t("athlete.hasLeftDetail", { day: formats.dayAndMonth(athlete.lastShown) })}
    />
  );

  return (
    <Page
      title={athlete?.displayName ?? t("athlete.title")}
      hasBack
      isWide={isWide}
      footer={hasLeft ? leftNotice : athlete && !isOnlyNotes && logSession}
    >
      {!isWide && (
        <TopTabs
          tabs={VIEWS.map((value) => ({ value, label: t(`athlete.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      {awaited && !isOnlyNotes && <NotLoaded query={awaited} />}
      <View style={isWide && styles.sideBySide}>
        <View style={[styles.view, isWide && styles.wordsColumn]}>
          {athlete && shows("today") && (
            <>
              <TodayCard
                card={athlete.card}
                entries={athlete.entries}
                today={athlete.today}
                onStart={setTask}
              />
              {lastDay?.date === athlete.today && (
                <WorkloadCard
                  today={lastDay}
                  ratioDay={athlete.days.find(({ date }) => date === athlete.card?.ratioDate)}
                  unrated={athlete.unrated}
                />
              )}
              <LatestInsight athleteId={athleteId} canAsk={!hasLeft} />
            </>
          )}
          {/* Hidden, never removed or moved, so that a half-written note survives any view and width. */}
          <View style={isOnlyNotes || (isWide && athlete) ? styles.view : styles.hidden}>
            <NotesView athleteId={athleteId} isMainAction={isOnlyNotes} />
          </View>
          {athlete && shows("today") && <EarlierFlags days={athlete.flagDays} />}
        </View>
        <View style={[styles.view, isWide && styles.chartsColumn]}>
          <OnOneDay>
            {athlete && shows("wellness") && (
              <WellnessView
                entries={athlete.entries}
                today={athlete.lastShown}
                days={athlete.days.length}
                freeDayOn={athlete.freeOn}
              />
            )}
            {athlete && shows("load") && <LoadView days={athlete.days} />}
          </OnOneDay>
        </View>
      </View>
      {task && <CardDialog {...task} onClose={() => setTask(undefined)} />}
    </Page>
  );
};

export default AthletePage;
