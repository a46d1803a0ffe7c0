import { chronicWindowStart } from "@athlete-monitor/domain/load";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/button/button";
import { NotLoaded } from "../../components/notLoaded/notLoaded";
import { Page } from "../../components/page/page";
import { TopTabs } from "../../components/topTabs/topTabs";
import { isForbidden } from "../../helpers/failures";
import type { ScreenProps } from "../../helpers/routes";
import { useServerData } from "../../state/useServerData";
import { useToday } from "../../state/useToday";
import { useAthleteStyles } from "./athletePageStyles";
import { LoadView } from "./components/loadView";
import { NotesView } from "./components/notesView";
import { TodayView } from "./components/todayView";
import { WellnessView } from "./components/wellnessView";

const VIEWS = ["today", "wellness", "load", "notes"] as const;

const AthletePage = ({ navigation, route }: ScreenProps<"Athlete">) => {
  const { athleteId } = route.params;
  const { t } = useTranslation();
  const styles = useAthleteStyles();
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]>("today");
  const query = useServerData("metrics", {
    params: { id: athleteId },
    query: { from: chronicWindowStart(today), to: today },
  });
  const metrics = isForbidden(query.error) ? undefined : query.data;
  const isOnNotes = view === "notes";
  const logSession = (
    <Button
      label={t("athlete.logSession")}
      onPress={() => navigation.navigate("SessionForm", { athleteId })}
    />
  );

  return (
    <Page
      title={metrics?.displayName ?? t("athlete.title")}
      hasBack
      footer={metrics && !isOnNotes && logSession}
    >
      <TopTabs
        tabs={VIEWS.map((value) => ({ value, label: t(`athlete.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {!metrics && !isOnNotes && <NotLoaded query={query} />}
      {metrics && view === "today" && <TodayView athleteId={athleteId} metrics={metrics} />}
      {metrics && view === "wellness" && <WellnessView days={metrics.days} today={today} />}
      {metrics && view === "load" && <LoadView days={metrics.days} />}
      {/* Hidden, not removed, so that a half-written note survives a look at the charts. */}
      <View style={isOnNotes ? styles.view : styles.hidden}>
        <NotesView athleteId={athleteId} />
      </View>
    </Page>
  );
};

export default AthletePage;
