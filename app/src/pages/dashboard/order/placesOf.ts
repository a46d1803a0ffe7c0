import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";

/** All that can change a card's height. */
const shapeOf = (card: AthleteCard) =>
  [
    card.athleteId,
    card.displayName,
    card.version,
    card.mark?.at,
    card.talked?.at,
    card.sameAnswers,
    card.riskBand,
    card.ratioDate,
    card.unrated,
    card.freeDay,
    card.statusVersion,
    card.lastCheckIn?.reply?.at,
    card.flags.map(({ id }) => id),
  ].join();

/**
 * By athlete, a text that changes when anything above their button does. `top` stands for what is
 * above the list. It is worked out rather than measured, so it is known before the frame is drawn.
 */
export const placesOf = (cards: AthleteCard[], pinned: string[], top: string) => {
  const places = new Map<string, string>();
  let above = top;
  for (const card of cards) {
    // A pinned card keeps its height through the mark, and shrinks when it is let go.
    const mayShrink = (card.mark ?? card.talked) !== null && pinned.includes(card.athleteId);
    above += `${shapeOf(card)} ${mayShrink};`;
    places.set(card.athleteId, above);
  }
  return places;
};
