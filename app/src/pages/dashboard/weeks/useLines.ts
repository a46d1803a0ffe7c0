import type { NamedGroup } from "@athlete-monitor/domain/api/groups";
import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import type { WeeksRow } from "@athlete-monitor/domain/api/weeks";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { compareWeeks, weeksOfGroup } from "@athlete-monitor/domain/weekComparisons";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../../locales/useFormats";
import { columnsOf, type Line } from "./columns";

/** The columns of an answer, with the lines of the group and of each of its athletes. */
export const useLines = (
  answer: { today: CalendarDate; rows: WeeksRow[] } | undefined,
  cards: AthleteCard[],
  group: NamedGroup | undefined,
) => {
  const { t } = useTranslation();
  const formats = useFormats();
  // As text, so that a check-in, which changes the cards and not who is in the group, redraws nothing.
  const members =
    group &&
    cards
      .flatMap(({ athleteId, groupIds }) => (groupIds.includes(group.id) ? athleteId : []))
      .sort()
      .join();
  const name = group?.name ?? t("insights.wholeTeam");

  return useMemo(() => {
    if (!answer) return undefined;
    const { today } = answer;
    const ids = members === undefined ? undefined : new Set(members.split(","));
    const rows = answer.rows.filter(({ athleteId }) => ids?.has(athleteId) ?? true);
    const mondays = answer.rows[0]?.weeks.map(({ from }) => from) ?? [];
    const groupLine: Line = {
      athleteId: null,
      displayName: name,
      ...compareWeeks(weeksOfGroup(rows), today),
    };
    const lines = rows.map(({ weeks, ...who }): Line => ({
      ...who,
      ...compareWeeks(weeks, today),
    }));
    return { today, mondays, columns: columnsOf(t, formats, mondays, today), groupLine, lines };
  }, [answer, members, name, t, formats]);
};
