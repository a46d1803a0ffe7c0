import type { AthleteCard, Dashboard } from "@athlete-monitor/domain/api/monitoring";
import { dashboardOf } from "@athlete-monitor/domain/flags/cards";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { awaitsTalk } from "../../../components/staffCard/talk/talkLine";
import { sortedBy, type Sort } from "./sort";

const byAthlete = (cards: AthleteCard[]) => new Map(cards.map((card) => [card.athleteId, card]));

/**
 * The copies of the cards that decide their order. A card that staff have marked, or talked about,
 * is ranked as it was before, so that it and its Undo stay put, until news must get above it.
 */
const rankAgain = (ranked: AthleteCard[], { date, cards }: Dashboard): AthleteCard[] => {
  const earlier = byAthlete(ranked);
  const whenNew = ({ athleteId, version }: AthleteCard) => {
    const copy = earlier.get(athleteId);
    return copy?.isNew && copy.version === version ? copy : undefined;
  };
  const beforeTalk = (card: AthleteCard) => {
    const copy = earlier.get(card.athleteId);
    return copy && awaitsTalk(copy) && card.talked && !awaitsTalk(card) ? copy : undefined;
  };
  const hasNews = cards.some((card) => card.isNew && !whenNew(card) && !beforeTalk(card)?.isNew);
  const hasActed = cards.some((card) => (!card.isNew && whenNew(card)) || beforeTalk(card));
  if (hasNews || !hasActed) return cards;
  return dashboardOf(
    date,
    cards.map((card) => whenNew(card) ?? beforeTalk(card) ?? card),
  ).cards;
};

/** The present cards, in an order that does not change while the list `isHeld`. */
export const useSteadyOrder = (
  dashboard: Dashboard,
  sort: Sort,
  isHeld: boolean,
): AthleteCard[] => {
  const [order, setOrder] = useState({ of: dashboard, ranked: dashboard.cards });
  if (order.of.date !== dashboard.date) setOrder({ of: dashboard, ranked: dashboard.cards });
  else if (!isHeld && order.of !== dashboard) {
    setOrder({ of: dashboard, ranked: rankAgain(order.ranked, dashboard) });
  }
  // Leaving the screen lets the marked cards sink.
  useFocusEffect(useCallback(() => () => setOrder(({ of }) => ({ of, ranked: of.cards })), []));

  return useMemo(() => {
    const [present, ranked] = [byAthlete(dashboard.cards), byAthlete(order.ranked)];
    return [
      ...sortedBy(sort, order.ranked).flatMap(({ athleteId }) => present.get(athleteId) ?? []),
      ...dashboard.cards.filter(({ athleteId }) => !ranked.has(athleteId)),
    ];
  }, [dashboard, order, sort]);
};
