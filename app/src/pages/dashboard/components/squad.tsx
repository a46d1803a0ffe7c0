import type { Dashboard } from "@athlete-monitor/domain/api/monitoring";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View, useWindowDimensions } from "react-native";
import { SetbackList } from "../../../components/athletePrompts/setbackList";
import { Banner } from "../../../components/banner/banner";
import { Button } from "../../../components/button/button";
import { EmptyState } from "../../../components/emptyState/emptyState";
import { PageList } from "../../../components/list/pageList";
import { Text } from "../../../components/text/text";
import { useFormats } from "../../../locales/useFormats";
import { SIZES } from "../../../themes/theme";
import { useFontScale } from "../../../themes/useTheme";
import { useDashboardStyles } from "../dashboardPageStyles";
import { AthleteTile } from "./athleteTile";
import { Filters, NO_FILTER, passes } from "./filters";

const NARROWEST_CARD = 340;

const useColumns = () => {
  const room = Math.min(useWindowDimensions().width, SIZES.wideColumn) - 2 * SIZES.pageMargin;
  const count = Math.max(1, Math.floor(room / (NARROWEST_CARD * useFontScale())));
  return { count, cardWidth: count > 1 ? (room - (count - 1) * SIZES.gap) / count : undefined };
};

interface SquadProps {
  dashboard: Dashboard;
  today: CalendarDate;
  /** When the server last answered, if what is shown may be out of date. */
  staleSince: number | null;
}

export const Squad = ({ dashboard, today, staleSince }: SquadProps) => {
  const { date, checkedIn, rosterSize, cards } = dashboard;
  const { t } = useTranslation();
  const styles = useDashboardStyles();
  const formats = useFormats();
  const navigation = useNavigation();
  const columns = useColumns();
  const [filter, setFilter] = useState(NO_FILTER);
  const open = useCallback(
    (athleteId: string) => navigation.navigate("Athlete", { athleteId }),
    [navigation],
  );

  const day = formats.dayAndMonth(date);
  const updated = staleSince && t("dashboard.updated", { time: formats.moment(staleSince) });
  const top = (
    <View style={styles.top}>
      {/* An athlete who was made staff may have had a save waiting. */}
      <SetbackList />
      {date !== today && <Banner icon="time-outline" title={t("dashboard.olderDay")} />}
      <View style={styles.summary}>
        <View style={styles.count}>
          <Text kind="quiet">
            <Text kind="large">{t("dashboard.count", { checkedIn, rosterSize })}</Text>
            {` ${date === today ? t("dashboard.checkedIn") : t("dashboard.checkedInOn", { day })}`}
          </Text>
          {updated ? <Text kind="quiet">{updated}</Text> : null}
        </View>
        <Filters filter={filter} onChange={setFilter} />
      </View>
    </View>
  );

  return (
    <PageList
      // A list cannot change its number of columns.
      key={columns.count}
      numColumns={columns.count}
      columnWrapperStyle={columns.count > 1 ? styles.columns : undefined}
      data={cards.filter((card) => passes(filter, card))}
      keyExtractor={(card) => card.athleteId}
      windowSize={7}
      ListHeaderComponent={top}
      ListEmptyComponent={
        <EmptyState title={t("dashboard.noMatch")}>
          <Button
            kind="outlined"
            label={t("dashboard.showAll")}
            onPress={() => setFilter(NO_FILTER)}
          />
        </EmptyState>
      }
      renderItem={({ item }) => (
        <AthleteTile
          card={item}
          date={date}
          today={today}
          width={columns.cardWidth}
          onOpen={open}
        />
      )}
    />
  );
};
