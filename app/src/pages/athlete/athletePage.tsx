import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "../../components/banner/banner";
import { Button } from "../../components/button/button";
import { CardDialog, type CardTask } from "../../components/staffCard/actions/cardDialog";
import { OnOneDay } from "../../components/dayChart/chosenDay";
import { ExportDialog } from "../../components/export/exportDialog";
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
import { OwnSessionList } from "./components/ownSessionList";
import { RangePicker } from "./components/rangePicker";
import { SpellList } from "./components/spellList";
import { TodayCard } from "./components/todayCard";
import { WellnessView } from "./components/wellnessView";
import { WorkloadCard } from "./components/workloadCard";
import { useAthlete } from "./useAthlete";
import type { Range } from "./useRange";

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
  const [range, setRange] = useState<Range>("fourWeeks");
  const [exported, setExported] = useState<{ from: string; to: string }>();
  const { athlete, awaited } = useAthlete(athleteId, range, leftOn);
  const shows = (name: ViewName) => isWide || view === name;
  const isOnlyNotes = !isWide && view === "notes";
  const lastDay = athlete?.recentDays.at(-1);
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
      detail={t(`season.hasLeft.${athlete.season.range}`, {
        day: formats.dayAndMonth(athlete.season.to),
      })}
    />
  );
  const rangePicker = athlete && (
    <RangePicker
      chosen={range}
      season={athlete.season}
      onChoose={setRange}
      onExport={() => setExported({ from: athlete.season.from, to: athlete.season.to })}
    />
  );
  const spellList = athlete && (
    <SpellList season={athlete.season} cardDate={hasLeft ? undefined : athlete.today} />
  );
  const isOnlyCharts = !isWide && (view === "wellness" || view === "load");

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
                  ratioDay={athlete.recentDays.find(({ date }) => date === athlete.card?.ratioDate)}
                  unrated={athlete.unrated}
                />
              )}
              {isWide && spellList}
              <LatestInsight athleteId={athleteId} canAsk={!hasLeft} />
              {!isWide && rangePicker}
              {!isWide && spellList}
            </>
          )}
          {/* Hidden, never removed or moved, so that a half-written note survives any view and width. */}
          <View style={isOnlyNotes || (isWide && athlete) ? styles.view : styles.hidden}>
            <NotesView athleteId={athleteId} isMainAction={isOnlyNotes} />
          </View>
          {athlete && shows("today") && (
            <EarlierFlags season={athlete.season} card={athlete.card} today={athlete.today} />
          )}
        </View>
        <View style={[styles.view, isWide && styles.chartsColumn]}>
          {(isWide || isOnlyCharts) && rangePicker}
          <OnOneDay>
            {athlete && shows("wellness") && <WellnessView season={athlete.season} />}
            {athlete && shows("load") && (
              <LoadView days={athlete.season.days} spells={athlete.season.spells} />
            )}
          </OnOneDay>
          {athlete && (
            <OwnSessionList
              athleteId={athleteId}
              season={athlete.season}
              canCorrect={!hasLeft}
              isShown={shows("load")}
            />
          )}
          {isOnlyCharts && spellList}
        </View>
      </View>
      {task && <CardDialog {...task} onClose={() => setTask(undefined)} />}
      {athlete && exported && (
        <ExportDialog
          athlete={{ id: athleteId, displayName: athlete.displayName }}
          range={exported}
          onClose={() => setExported(undefined)}
        />
      )}
    </Page>
  );
};

export default AthletePage;
