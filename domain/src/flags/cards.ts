import type { FlagChip } from "../api/flags";
import type { AthleteCard } from "../api/monitoring";
import type { CalendarDate } from "../calendar";
import { byDisplayName, tellApart } from "../names";
import { isOfHeadOrChest } from "../pain";
import { SCORE_RANGE } from "../wellness";
import { URGENT_RANK, isMissedCheckIn, isRequestToTalk, ruleOf } from "./kinds";

/** The rank of a newer server's kind, which comes after every known one. */
const LAST_RANK = 99;

/** In the order of cards, it stands for the usual of an athlete who has too few check-ins for one. */
const COMMON_USUAL = 18;

const isUrgent = ({ kind, canTrain, parts, isNew, editedTo }: FlagChip) =>
  editedTo === null &&
  (canTrain === "no" ||
    (kind === "pain_reported" && isNew && parts.some(({ name }) => isOfHeadOrChest(name))));

/** A request to talk, illness, "cannot train" or a new head or chest pain that nobody has marked. */
export const cannotWait = (chip: FlagChip): boolean =>
  chip.isNew && chip.status !== "resolved" && (ruleOf(chip.kind)?.cannotWait ?? isUrgent(chip));

/** Whether an athlete's chips now hold a reason to notify staff that they did not hold before. */
export const callsForStaff = (before: readonly FlagChip[], after: readonly FlagChip[]): boolean => {
  const reasons = (chips: readonly FlagChip[]) =>
    chips.filter(cannotWait).map((chip) => `${chip.date} ${chip.kind} ${isUrgent(chip)}`);
  return reasons(after).some((reason) => !reasons(before).includes(reason));
};

/** Whether a check-in is expected and has not come. */
export const isMissing = ({ entry, freeDay }: AthleteCard): boolean => !entry && !freeDay;

/** Lower is more pressing. */
const rankOf = (chip: FlagChip): number =>
  Math.min(ruleOf(chip.kind)?.rank ?? LAST_RANK, isUrgent(chip) ? URGENT_RANK : LAST_RANK);

/** A card's chips as its lines: those of one day and rank, such as the wellness kinds, share one. */
export const linesOf = <Chip extends Pick<FlagChip, "kind" | "date" | "status">>(
  chips: readonly Chip[],
): Chip[][] => {
  const lines = new Map<string, Chip[]>();
  for (const chip of chips) {
    const key = `${chip.date} ${ruleOf(chip.kind)?.rank ?? chip.kind} ${chip.status === "resolved"}`;
    lines.set(key, [...(lines.get(key) ?? []), chip]);
  }
  return [...lines.values()];
};

/** The parts of a dashboard, from the top. */
const TIERS = [
  "standingNews",
  "resolvedNews",
  "openRequest",
  "answered",
  "missing",
  "free",
] as const;

/** The part that a card is in, and the chips that place it there. */
const tierOf = ({ flags, entry, freeDay }: AthleteCard): [(typeof TIERS)[number], FlagChip[]] => {
  const news = flags.filter(({ isNew }) => isNew);
  const standing = news.filter(({ status }) => status !== "resolved");
  if (standing.length > 0) return ["standingNews", standing];
  if (news.length > 0) return ["resolvedNews", news];
  const ongoing = flags.filter(({ kind }) => !isMissedCheckIn(kind));
  if (ongoing.some(({ kind, status }) => isRequestToTalk(kind) && status !== "resolved")) {
    return ["openRequest", ongoing];
  }
  return [entry ? "answered" : freeDay ? "free" : "missing", ongoing];
};

const hasWorstMoodOrStress = ({ lowAnswers }: FlagChip) =>
  lowAnswers.some(
    ({ item, score }) => ["mood", "stress"].includes(item) && score === SCORE_RANGE.min,
  );

/** Compared figure by figure, lower first. */
const placeOf = (card: AthleteCard): number[] => {
  const [tier, chips] = tierOf(card);
  if (chips.length === 0) return [TIERS.indexOf(tier), LAST_RANK + 1];
  const usual = card.usual ?? COMMON_USUAL;
  const total = card.entry?.total ?? chips.find((chip) => chip.total)?.total ?? usual;
  return [
    TIERS.indexOf(tier),
    Math.min(...chips.map(rankOf)),
    -Math.max(...chips.map(({ date }) => Date.parse(date))),
    chips.some(hasWorstMoodOrStress) ? 0 : 1,
    total - usual,
    total,
  ];
};

const comparePlaces = (a: number[], b: number[]) =>
  a.reduce((order, figure, index) => order || figure - (b[index] ?? 0), 0);

/** The one order of cards, which a team's insight follows too. */
export const inReadingOrder = <Card extends AthleteCard>(
  cards: readonly Card[],
  breakTie: (a: Card, b: Card) => number = byDisplayName,
): Card[] =>
  cards
    .map((card) => ({ card, place: placeOf(card) }))
    .sort((a, b) => comparePlaces(a.place, b.place) || breakTie(a.card, b.card))
    .map(({ card }) => card);

const withNamesApart = <Card extends AthleteCard>(cards: readonly Card[]): Card[] => {
  const names = tellApart(cards.map(({ athleteId: id, displayName }) => ({ id, displayName })));
  return cards.map((card) => {
    const displayName = names.get(card.athleteId) ?? card.displayName;
    return displayName === card.displayName ? card : { ...card, displayName };
  });
};

const countsOf = (cards: readonly AthleteCard[]) => ({
  checkedIn: cards.filter(({ entry }) => entry).length,
  expected: cards.filter(({ entry, freeDay }) => entry || !freeDay).length,
  rosterSize: cards.length,
});

/** The server makes a dashboard with this, and so does an app that has fetched one card again. */
export const dashboardOf = <Card extends AthleteCard>(
  date: CalendarDate,
  cards: readonly Card[],
) => ({ date, ...countsOf(cards), cards: inReadingOrder(withNamesApart(cards)) });

/** One group's part of a dashboard. Its names and its order stay those of the whole team. */
export const ofGroup = <Whole extends { cards: AthleteCard[] }>(
  dashboard: Whole,
  groupId: string,
): Whole => {
  const cards = dashboard.cards.filter(({ groupIds }) => groupIds.includes(groupId));
  return { ...dashboard, ...countsOf(cards), cards };
};
