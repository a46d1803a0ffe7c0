import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/button/button";
import { IconButton } from "../../components/button/iconButton";
import { EmptyState } from "../../components/emptyState/emptyState";
import { PageList } from "../../components/list/pageList";
import { NotLoaded } from "../../components/notLoaded/notLoaded";
import { Page } from "../../components/page/page";
import { Heading, Text } from "../../components/text/text";
import { TopTabs } from "../../components/topTabs/topTabs";
import { useFormats } from "../../locales/useFormats";
import { useToday } from "../../state/team/useToday";
import { SessionRow } from "./components/sessionRow";
import { useSessionsStyles } from "./sessionsPageStyles";
import { useSessionList, type ListView } from "./useSessionList";

const VIEWS: ListView[] = ["past", "coming"];
const WORDS = {
  past: { empty: "empty", more: "older" },
  coming: { empty: "nonePlanned", more: "later" },
} as const;

const SessionsPage = () => {
  const { t } = useTranslation();
  const styles = useSessionsStyles();
  const formats = useFormats();
  const navigation = useNavigation();
  const today = useToday();
  const [view, setView] = useState<ListView>("past");
  const { sessions, query } = useSessionList(view);
  const words = WORDS[view];

  const headingOf = (date: CalendarDate) =>
    date === today ? t("sessions.today") : formats.day(date);
  const more = query.hasNextPage && (
    <Button
      kind="outlined"
      label={t(`sessions.${words.more}`)}
      isBusy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
  const lacksRest = sessions.length > 0 && !query.data && query.isFetched;
  const rest = lacksRest && <Text kind="quiet">{t("sessions.restNotLoaded")}</Text>;

  return (
    <Page title={t("tabs.sessions")} isList>
      <TopTabs
        tabs={VIEWS.map((value) => ({ value, label: t(`sessions.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <PageList
        key={view}
        data={sessions}
        keyExtractor={({ id }) => id}
        // All at once: rows drawn later would push "Show older" from under a thumb.
        initialNumToRender={sessions.length}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              title={t(`sessions.${words.empty}`)}
              detail={t(`sessions.${words.empty}Detail`)}
            />
          ) : (
            <NotLoaded query={query} />
          )
        }
        ListFooterComponent={more || rest || null}
        renderItem={({ item, index }) => (
          <View>
            {item.date !== sessions[index - 1]?.date && (
              <Heading style={styles.day}>{headingOf(item.date)}</Heading>
            )}
            <SessionRow
              session={item}
              onPress={() => navigation.navigate("Session", { sessionId: item.id })}
            />
          </View>
        )}
      />
      <IconButton
        kind="floating"
        icon="add"
        label={t("sessions.new")}
        onPress={() => navigation.navigate("SessionForm")}
      />
    </Page>
  );
};

export default SessionsPage;
