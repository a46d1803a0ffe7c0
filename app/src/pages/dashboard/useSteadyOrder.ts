import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import { inReadingOrder } from "@athlete-monitor/domain/flags/cards";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";

/**
 * A card whose flags have been seen sinks, which would slide another athlete's flag under the
 * thumb that is still tapping. So a flag given to `hold` keeps its rank until the screen is left.
 */
export const useSteadyOrder = (cards: AthleteCard[]) => {
  const [held, setHeld] = useState<string[]>([]);
  useFocusEffect(useCallback(() => () => setHeld([]), []));
  const hold = useCallback((flagId: string) => setHeld((ids) => [...ids, flagId]), []);

  const ordered = useMemo(() => {
    if (held.length === 0) return cards;
    const asIfUnseen = cards.map((card) => ({
      ...card,
      flags: card.flags.map((flag) =>
        held.includes(flag.id) ? { ...flag, acknowledgedAt: null } : flag,
      ),
    }));
    const byId = new Map(cards.map((card) => [card.athleteId, card]));
    return inReadingOrder(asIfUnseen).flatMap(({ athleteId }) => byId.get(athleteId) ?? []);
  }, [cards, held]);

  return { ordered, hold };
};
