import { TEXT_LIMITS } from "./api/fields";
import type { CalendarDate } from "./calendar";
import { FLAG_RULES, isMissedCheckIn } from "./flags/kinds";
import { FLAG_WORDS, WELLNESS_PHRASE } from "./flags/words";
import {
  labelsIn,
  squadWellness,
  type AthleteFacts,
  type FlagSummary,
  type InsightFacts,
} from "./insights";
import { INSIGHT_WORDS, type InsightWords } from "./insightsWords";
import { TAG_LENGTH } from "./names";
import type { Language } from "./languages";
import { loadChangePercent, type LoadDay } from "./load";
import type { LowAnswer } from "./wellness";

const MOST_NAMED = 6;
const MOST_ANSWERS = 2;

const dayOf = ({ locale }: InsightWords, date: CalendarDate) =>
  new Date(date).toLocaleDateString(locale, { day: "numeric", month: "long", timeZone: "UTC" });

const sentence = (phrase: string) => `${phrase.charAt(0).toUpperCase()}${phrase.slice(1)}.`;

const usually = (words: InsightWords, usual: number | null) =>
  usual === null ? "" : words.usually(usual);

const loadChange = (words: InsightWords, acwr: number) => {
  const percent = loadChangePercent(acwr);
  if (percent === 0) return words.level;
  return percent > 0 ? words.above(percent) : words.below(-percent);
};

const asOf = (words: InsightWords, { isRatioLastNights }: AthleteFacts) =>
  isRatioLastNights ? words.lastNight : "";

/** The lowest few, a short night first: "hours slept 3, mood 1 (usually 4)". */
const lowAnswersPhrase = (words: InsightWords, lowAnswers: readonly LowAnswer[]) => {
  const names: Record<string, string> = words.items;
  const weight = ({ item, score }: LowAnswer) => (item === "sleepHours" ? 0 : score);
  return [...lowAnswers]
    .sort((a, b) => weight(a) - weight(b))
    .slice(0, MOST_ANSWERS)
    .map(({ item, score, usual }) => {
      const was = usual === null ? "" : words.usuallyAside(usual);
      return `${names[item]} ${score.toLocaleString(words.locale)}${was}`;
    })
    .join(", ");
};

/** A ratio that is still high gets no phrase, because the change in load says it better. */
const flagPhrase = (words: InsightWords, flag: FlagSummary, { riskBand }: AthleteFacts) => {
  const { kind, date, days, total, usual, editedTo, isResolved } = flag;
  if (FLAG_RULES[kind].raisedBy === "ratio" && riskBand === "high") return [];
  const answers = lowAnswersPhrase(words, flag.lowAnswers);
  const mention = { day: dayOf(words, date), days, total, answers };
  const phrase =
    FLAG_WORDS[kind].phrase[words.language](mention) + (flag.cannotTrain ? words.cannotTrain : "");
  const edit = editedTo !== null && (total === null ? words.takenBack : words.edited(editedTo));
  return phrase + (edit || "") + usually(words, usual) + (isResolved ? words.resolved : "");
};

/** One check-in can raise both wellness flags, and is then told once. */
const flagPhrases = (words: InsightWords, athlete: AthleteFacts) => [
  ...new Set(athlete.flags.flatMap((flag) => flagPhrase(words, flag, athlete))),
];

const athleteSummary = (words: InsightWords, athlete: AthleteFacts, today?: LoadDay) => {
  const { label, severity, latest, usual, fallenItem: fallen, acwr, unrated, flags } = athlete;
  const phrases = flagPhrases(words, athlete);
  if (latest && !flags.some(({ date, total }) => date === latest.date && total !== null)) {
    const mention = { total: latest.total, day: dayOf(words, latest.date) };
    phrases.push(WELLNESS_PHRASE[words.language](mention) + usually(words, usual));
  }
  if (!latest && athlete.isExpected && !flags.some(({ kind }) => isMissedCheckIn(kind))) {
    phrases.push(words.noCheckIn);
  }
  const isTold = flags.some(({ lowAnswers }) =>
    lowAnswers.some(({ item }) => item === fallen?.item),
  );
  if (fallen && !isTold)
    phrases.push(words.fallen(words.items[fallen.item], fallen.score, fallen.usual));

  const whole = (load: number) => Math.round(load).toLocaleString(words.locale);
  phrases.push(
    acwr === null || !today
      ? words.noRatio
      : loadChange(words, acwr) +
          words.against(whole(today.acute7), whole(today.chronic28Avg)) +
          asOf(words, athlete),
  );
  if (unrated > 0) phrases.push(words.unrated(unrated));
  return `${words.advice[severity](label)}\n${phrases.map(sentence).join(" ")}`;
};

const isLoadUp = ({ riskBand }: AthleteFacts) => riskBand === "caution" || riskBand === "high";

const lineOn = (words: InsightWords, athlete: AthleteFacts) => {
  const { label, acwr } = athlete;
  const load =
    acwr !== null && isLoadUp(athlete) ? [loadChange(words, acwr) + asOf(words, athlete)] : [];
  return `• ${label}: ${[...flagPhrases(words, athlete), ...load].join("; ")}.`;
};

const linesOn = (words: InsightWords, named: readonly AthleteFacts[]) =>
  (["act", "watch"] as const).flatMap((level) => {
    const group = named.filter(({ severity }) => (severity === "act") === (level === "act"));
    if (group.length === 0) return [];
    return ["", words.headings[level], ...group.map((athlete) => lineOn(words, athlete))];
  });

const fitsWithAnyNames = (text: string) =>
  text.length + labelsIn(text).length * (TEXT_LIMITS.displayName + TAG_LENGTH) <=
  TEXT_LIMITS.insight;

const teamSummary = (words: InsightWords, athletes: AthleteFacts[], date: CalendarDate) => {
  if (athletes.length === 0) return words.noAthletes;
  const { checkedIn, expected, mean, usual } = squadWellness(athletes, date);
  const opening = sentence(
    (expected > 0
      ? words.checkedIn(checkedIn, expected, dayOf(words, date))
      : words.freeDay(dayOf(words, date))) +
      (mean === null ? "" : words.mean(mean) + usually(words, usual)),
  );
  const notable = athletes.filter((athlete) => athlete.flags.length > 0 || isLoadUp(athlete));
  if (notable.length === 0) return `${opening} ${words.calm}`;

  const naming = (count: number): string => {
    const more = notable.length > count ? [words.more(notable.length - count)] : [];
    const text = [opening, ...linesOn(words, notable.slice(0, count)), ...more].join("\n");
    return fitsWithAnyNames(text) ? text : naming(count - 1);
  };
  return naming(MOST_NAMED);
};

/** What changed, by how much and whom to talk to. Athletes appear by their labels. */
export const summaryByRules = (facts: InsightFacts, language: Language): string =>
  facts.about === "team"
    ? teamSummary(INSIGHT_WORDS[language], facts.athletes, facts.date)
    : athleteSummary(INSIGHT_WORDS[language], facts.athlete, facts.loads.at(-1));
