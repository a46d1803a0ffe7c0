import type { NamedGroup } from "@athlete-monitor/domain/api/groups";
import type { Dashboard } from "@athlete-monitor/domain/api/monitoring";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { ofGroup } from "@athlete-monitor/domain/flags/cards";
import { matchesSearch } from "@athlete-monitor/domain/typed";
import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SaveNotices } from "../../../components/athletePrompts/saveNotices";
import { Banner } from "../../../components/banner/banner";
import type { CardTask } from "../../../components/staffCard/actions/cardDialog";
import { PlacesContext } from "../../../components/staffCard/mark/places";
import { NotLoaded } from "../../../components/notLoaded/notLoaded";
import { AttentionBanner } from "../../../components/statusBanners/attentionBanner";
import { useServerDataOptions } from "../../../state/network/useServerData";
import { useDashboardStyles } from "../dashboardPageStyles";
import { placesOf } from "../order/placesOf";
import { READING_ORDER } from "../order/sort";
import { useHold } from "../order/useHold";
import { useSteadyOrder } from "../order/useSteadyOrder";
import { CardList } from "./cards/cardList";
import { DayStepper } from "./dayStepper";
import { Filters, NO_FILTER, passes } from "./filters";
import type { ListProps } from "./listProps";
import { Nobody } from "./nobody";
import { Summary } from "./summary";
import { SquadTable } from "./table/squadTable";

export interface SquadProps {
  /** Today's, or offline the last that was fetched. */
  latest: Dashboard;
  today: CalendarDate;
  /** When the server last answered, if `latest` may be out of date. */
  staleSince: number | null;
  isTable: boolean;
  group: NamedGroup | undefined;
  search: string;
  onSearch: (search: string) => void;
  onStart: (task: CardTask) => void;
}

export const Squad = (props: SquadProps) => {
  const { latest, today, staleSince, isTable, group, search, onSearch, onStart } = props;
  const { t } = useTranslation();
  const styles = useDashboardStyles();
  const navigation = useNavigation();
  const [filter, setFilter] = useState(NO_FILTER);
  const [sort, setSort] = useState(READING_ORDER);
  const [pickedDay, pickDay] = useState<CalendarDate | null>(null);
  const [topHeight, setTopHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const { isHeld, pinned, hold, pin } = useHold();
  const open = useCallback(
    (athleteId: string) => navigation.navigate("Athlete", { athleteId }),
    [navigation],
  );

  const earlierDay = isTable ? pickedDay : null;
  const earlier = useQuery({
    ...useServerDataOptions("dashboard", { query: { date: earlierDay ?? undefined } }),
    enabled: earlierDay !== null,
  });
  const whole = earlierDay ? earlier.data : latest;
  const groupId = group?.id;
  const dashboard = useMemo(
    () => (whole && groupId ? ofGroup(whole, groupId) : whole),
    [whole, groupId],
  );
  const ordered = useSteadyOrder(whole ?? latest, isTable ? sort : READING_ORDER, isHeld);
  const cards = useMemo(() => {
    const inGroup = new Set(dashboard?.cards);
    return ordered.filter(
      (card) =>
        inGroup.has(card) && passes(filter, card) && matchesSearch(card.displayName, search),
    );
  }, [dashboard, ordered, filter, search]);
  const places = useMemo(
    () => placesOf(cards, pinned, String(topHeight)),
    [cards, pinned, topHeight],
  );

  const onScroll: ListProps["onScroll"] = ({ nativeEvent }) => {
    hold();
    // Above the cards, the summary scrolls away first. Above the table, it stays.
    setIsScrolled(nativeEvent.contentOffset.y > (isTable ? 0 : topHeight));
  };
  // What cannot wait stands first among today's cards, and is in sight only while they do.
  const showsFirstCards =
    !isScrolled &&
    earlierDay === null &&
    (!isTable || (sort.column === READING_ORDER.column && !sort.isDescending));
  const inSight = new Set(showsFirstCards ? cards : []);
  const clearFilters = () => {
    setFilter(NO_FILTER);
    onSearch("");
  };

  const top = (
    <View
      style={styles.top}
      onLayout={({ nativeEvent }) => setTopHeight(nativeEvent.layout.height)}
    >
      {/* An athlete who was made staff may have had a save waiting. */}
      <SaveNotices />
      {latest.date !== today && <Banner icon="time-outline" title={t("dashboard.olderDay")} />}
      <View style={styles.summary}>
        <View style={styles.count}>
          {dashboard && (
            <Summary
              dashboard={dashboard}
              group={group}
              today={today}
              staleSince={earlierDay ? null : staleSince}
              isTable={isTable}
            />
          )}
        </View>
        {isTable && <DayStepper today={today} earlierDay={earlierDay} onChange={pickDay} />}
        <Filters filter={filter} onChange={setFilter} />
      </View>
    </View>
  );
  const empty = dashboard ? (
    <Nobody group={group} isFiltered={dashboard.cards.length > 0} onClear={clearFilters} />
  ) : (
    <NotLoaded key={earlierDay} query={earlier} />
  );
  const days = { date: earlierDay ?? latest.date, today: earlierDay ?? today };
  const handlers = { onOpen: open, onMark: pin, onStart, onScroll };
  const list = { cards, pinned, top, empty, ...days, ...handlers };

  return (
    <View style={styles.squad} onTouchStart={hold} onTouchMove={hold} onPointerMove={hold}>
      <AttentionBanner cards={latest.cards.filter((card) => !inSight.has(card))} />
      <PlacesContext value={places}>
        {isTable ? (
          // An earlier day is only read: its unmarked news is on today's row, where a mark has Undo.
          <SquadTable {...list} sort={sort} onSort={setSort} canMark={!earlierDay} />
        ) : (
          <CardList {...list} />
        )}
      </PlacesContext>
    </View>
  );
};
