import { TEXT_LIMITS } from "./api/fields";
import type { CalendarDate } from "./calendar";
import { FLAG_RULES, isMissedCheckIn } from "./flags/kinds";
import { FLAG_WORDS, WELLNESS_PHRASE } from "./flags/words";
import {
  isLoadUp,
  isNotable,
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
  const { kind, date, days, value, total, usual, editedTo, isResolved } = flag;
  if (FLAG_RULES[kind].raisedBy === "ratio" && riskBand === "high") return [];
  const answers = lowAnswersPhrase(words, flag.lowAnswers);
  const mention = { day: dayOf(words, date), days, value, total, answers };
  const phrase =
    FLAG_WORDS[kind].phrase[words.language](mention) + (flag.cannotTrain ? words.cannotTrain : "");
  const edit = editedTo !== null && (total === null ? words.takenBack : words.edited(editedTo));
  return phrase + (edit || "") + usually(words, usual) + (isResolved ? words.resolved : "");
};

/** One check-in can raise both wellness flags, and is then told once. */
const flagPhrases = (words: InsightWords, athlete: AthleteFacts) => [
  ...new Set(athlete.flags.flatMap((flag) => flagPhrase(words, flag, athlete))),
];

/** All that the rules have to say of an athlete. `today` adds the loads behind the ratio. */
const athletePhrases = (words: InsightWords, athlete: AthleteFacts, today?: LoadDay) => {
  const { latest, usual, fallenItem: fallen, acwr, unrated, flags } = athlete;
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
  const loads = today ? words.against(whole(today.acute7), whole(today.chronic28Avg)) : "";
  phrases.push(
    acwr === null ? words.noRatio : loadChange(words, acwr) + loads + asOf(words, athlete),
  );
  if (unrated > 0) phrases.push(words.unrated(unrated));
  return phrases;
};

const athleteSummary = (words: InsightWords, athlete: AthleteFacts, today?: LoadDay) => {
  const sentences = athletePhrases(words, athlete, today).map(sentence);
  return `${words.advice[athlete.severity](athlete.label)}\n${sentences.join(" ")}`;
};

const bullet = ({ label }: AthleteFacts, phrases: string[]) => `• ${label}: ${phrases.join("; ")}.`;

const lineOn = (words: InsightWords, athlete: AthleteFacts) => {
  const { acwr } = athlete;
  const load =
    acwr !== null && isLoadUp(athlete) ? [loadChange(words, acwr) + asOf(words, athlete)] : [];
  return bullet(athlete, [...flagPhrases(words, athlete), ...load]);
};

/** The headings never change the order: whoever stands above someone to talk to is one as well. */
const linesOn = (words: InsightWords, named: readonly AthleteFacts[]) => {
  const toTalkTo = named.map(({ severity }) => severity).lastIndexOf("act") + 1;
  const under = (heading: string, group: AthleteFacts[]) =>
    group.length === 0 ? [] : ["", heading, ...group.map((athlete) => lineOn(words, athlete))];
  return [
    ...under(words.headings.act, named.slice(0, toTalkTo)),
    ...under(words.headings.watch, named.slice(toTalkTo)),
  ];
};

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
  const notable = athletes.filter(isNotable);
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

/** The rules' figures for the athletes that a model's text is about, in the order of their cards. */
export const figuresBehind = (text: string, facts: InsightFacts, language: Language): string => {
  const words = INSIGHT_WORDS[language];
  if (facts.about === "athlete") {
    return bullet(facts.athlete, athletePhrases(words, facts.athlete, facts.loads.at(-1)));
  }
  const named = labelsIn(text);
  return facts.athletes
    .filter(({ label }) => named.includes(label))
    .map((athlete) => bullet(athlete, athletePhrases(words, athlete)))
    .join("\n");
};
