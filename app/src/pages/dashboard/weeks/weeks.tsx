import type { NamedGroup } from "@athlete-monitor/domain/api/groups";
import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import { WEEKS_SHOWN } from "@athlete-monitor/domain/api/weeks";
import { WEEK_DAYS, addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { matchesSearch } from "@athlete-monitor/domain/typed";
import { STANDS_OUT, isWeekOver } from "@athlete-monitor/domain/weekComparisons";
import { mondayOf, sundayOf } from "@athlete-monitor/domain/weeks";
import { useIsFocused } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { isReachableAtom } from "../../../api/connectionStatus";
import { SmallButton } from "../../../components/button/smallButton";
import { NotLoaded } from "../../../components/notLoaded/notLoaded";
import { AttentionBanner } from "../../../components/statusBanners/attentionBanner";
import { Text } from "../../../components/text/text";
import { usePrintout, type Printout } from "../../../device/printing";
import { useFormats } from "../../../locales/useFormats";
import { useTeam } from "../../../state/account/useSignedIn";
import { useWeeks } from "../../../state/dashboard/useWeeks";
import { Nobody } from "../components/nobody";
import { BY_NAME, FIRST_SORTS, sortedLines, type Measure } from "./columns";
import { printedTable } from "./printout";
import { useLines } from "./useLines";
import { useWeeksLayout } from "./useWeeksLayout";
import { WeeksControls } from "./weeksControls";
import { useWeeksStyles } from "./weeksStyles";
import { WeeksTable } from "./weeksTable";

interface WeeksProps {
  /** Today's, which say who is in which group and what cannot wait. */
  cards: AthleteCard[];
  today: CalendarDate;
  group: NamedGroup | undefined;
  search: string;
  onSearch: (search: string) => void;
}

export const Weeks = ({ cards, today, group, search, onSearch }: WeeksProps) => {
  const { t } = useTranslation();
  const styles = useWeeksStyles();
  const formats = useFormats();
  const team = useTeam();
  const layout = useWeeksLayout();
  const isFocused = useIsFocused();
  const isReachable = useAtomValue(isReachableAtom);
  const [weeksBack, setWeeksBack] = useState(0);
  const [measure, setMeasure] = useState<Measure>("load");
  const [sort, setSort] = useState(FIRST_SORTS.load);

  const to = addDays(today, -weeksBack * WEEK_DAYS);
  const query = useWeeks(to);
  // After a step that failed, each new try would bring the earlier weeks back for a moment.
  const hasFailedStep = query.isPlaceholderData && query.errorUpdateCount > 0;
  const table = useLines(hasFailedStep ? undefined : query.data, cards, group);
  const lines = useMemo(() => {
    if (!table) return [];
    const found = table.lines.filter(({ displayName }) => matchesSearch(displayName, search));
    return found.length > 0 ? [table.groupLine, ...sortedLines(found, table.columns, sort)] : [];
  }, [table, search, sort]);
  const columns = useMemo(
    () => table?.columns.filter((one) => layout.hasAllMeasures || one.measure === measure) ?? [],
    [table, layout, measure],
  );

  // While a step is on its way, the dates stay those of the figures on the screen.
  const lastMonday = table?.mondays.at(-1) ?? mondayOf(to);
  const firstMonday = addDays(lastMonday, (1 - WEEKS_SHOWN) * WEEK_DAYS);
  const isLastOver = isWeekOver(lastMonday, table?.today ?? today);
  const dates = (format: (date: CalendarDate) => string) =>
    `${format(firstMonday)} – ${format(isLastOver ? sundayOf(lastMonday) : today)}`;
  const lastWhole = addDays(lastMonday, isLastOver ? 0 : -WEEK_DAYS);
  const compared = {
    last: formats.tick(lastWhole),
    before: formats.tick(addDays(lastWhole, -WEEK_DAYS)),
    percent: STANDS_OUT.load * 100,
    points: STANDS_OUT.wellness,
  };
  const isStale = !isReachable || query.errorUpdatedAt > query.dataUpdatedAt;
  const updated = t("dashboard.updated", { time: formats.moment(query.dataUpdatedAt) });

  const printout = (): Printout => {
    const withYear = (date: CalendarDate) => `${formats.tick(date)} ${date.slice(0, 4)}`;
    const about = [
      dates(withYear),
      search && t("weeks.onlyNames", { search }),
      !query.isPlaceholderData && updated,
    ];
    return {
      title: `${team.name} · ${group?.name ?? t("insights.wholeTeam")}`,
      lines: [about.filter(Boolean).join(" · "), t("weeks.legend", compared)],
      ...printedTable(t, table?.columns ?? [], lines),
    };
  };
  usePrintout(isFocused && lines.length > 0 ? printout : null);

  const shortLegend = measure === "days" ? "weeks.daysLegend" : "weeks.shortLegend";
  const top = (
    <ScrollView style={styles.topFrame} contentContainerStyle={styles.top}>
      <WeeksControls
        dates={dates(formats.dayAndMonth)}
        weeksBack={weeksBack}
        measure={measure}
        layout={layout}
        canPrint={lines.length > 0}
        onStep={setWeeksBack}
        onMeasure={(chosen) => {
          setMeasure(chosen);
          setSort(FIRST_SORTS[chosen]);
        }}
      />
      {lines.length > 0 && (
        <View style={styles.legend}>
          <Text kind="caption" style={styles.shrinking}>
            {t(layout.isOneLine ? "weeks.legend" : shortLegend, compared)}
          </Text>
          {/* Names that stand above their figures have no column title to press. */}
          {!layout.isOneLine && (
            <SmallButton
              label={t("weeks.byName")}
              onPress={() =>
                setSort({ key: BY_NAME, isDescending: sort.key === BY_NAME && !sort.isDescending })
              }
            />
          )}
        </View>
      )}
      {isStale && table && !query.isPlaceholderData && <Text kind="quiet">{updated}</Text>}
    </ScrollView>
  );

  return (
    <>
      <AttentionBanner cards={cards} />
      {top}
      {lines.length > 0 ? (
        <WeeksTable lines={lines} columns={columns} layout={layout} sort={sort} onSort={setSort} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          {table ? (
            <Nobody
              group={group}
              isFiltered={table.lines.length > 0}
              onClear={() => onSearch("")}
            />
          ) : (
            <NotLoaded key={to} query={query} />
          )}
        </ScrollView>
      )}
    </>
  );
};
