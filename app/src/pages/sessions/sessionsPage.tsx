import { SESSIONS_PAGE_SIZE } from "@athlete-monitor/domain/api/sessions";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/button/button";
import { IconButton } from "../../components/button/iconButton";
import { EmptyState } from "../../components/emptyState/emptyState";
import { PageList } from "../../components/list/pageList";
import { NotLoaded } from "../../components/notLoaded/notLoaded";
import { Page } from "../../components/page/page";
import { Heading } from "../../components/text/text";
import { useFormats } from "../../locales/useFormats";
import { useToday } from "../../state/team/useToday";
import { SessionRow } from "./components/sessionRow";
import { useSessionsStyles } from "./sessionsPageStyles";
import { useSessions } from "./useSessions";

const SessionsPage = () => {
  const { t } = useTranslation();
  const styles = useSessionsStyles();
  const formats = useFormats();
  const navigation = useNavigation();
  const today = useToday();
  const query = useSessions();
  const sessions = query.data;

  const headingOf = (date: CalendarDate) => {
    if (date === today) return t("sessions.today");
    const day = formats.day(date);
    return date > today ? `${day}, ${t("sessions.planned")}` : day;
  };
  const older = (
    <Button
      kind="outlined"
      label={t("sessions.older")}
      isBusy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );

  return (
    <Page title={t("tabs.sessions")} isList>
      <PageList
        data={sessions}
        keyExtractor={({ id }) => id}
        // A page at a time: rows drawn later would push "Show older" from under a thumb.
        initialNumToRender={SESSIONS_PAGE_SIZE}
        maxToRenderPerBatch={SESSIONS_PAGE_SIZE}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          sessions ? (
            <EmptyState title={t("sessions.empty")} detail={t("sessions.emptyDetail")} />
          ) : (
            <NotLoaded query={query} />
          )
        }
        ListFooterComponent={query.hasNextPage ? older : null}
        renderItem={({ item, index }) => (
          <View>
            {item.date !== sessions?.[index - 1]?.date && (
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
