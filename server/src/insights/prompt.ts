import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { FLAG_KINDS } from "@athlete-monitor/domain/flags/kinds";
import { FLAG_WORDS } from "@athlete-monitor/domain/flags/words";
import {
  squadWellness,
  type AthleteFacts,
  type InsightFacts,
} from "@athlete-monitor/domain/insights";
import type { Language } from "@athlete-monitor/domain/languages";
import { loadChangePercent } from "@athlete-monitor/domain/load";
import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";

/** A larger squad is given as totals and its most pressing athletes, so the prompt stays bounded. */
const MOST_LISTED = 40;

const LANGUAGE_NAMES: Record<Language, string> = { en: "English", pt: "Brazilian Portuguese" };

const LEGEND = FLAG_KINDS.map((kind) => `${FLAG_WORDS[kind].code} (${FLAG_WORDS[kind].meaning})`);

const instructions = (language: Language) => `You write a short note for a sports coach.
Say what changed, by how much, and whom to talk to first. Name at most five athletes, each by \
its exact label, such as A1. Use only the figures given. Do not diagnose, and never call a figure \
a chance of injury.
wellness: the latest self-rated total, 5 to 25, higher is better, with its date unless it is \
today's. Its five items run from 1 to 5, \
and 5 is always best. usual: the athlete's own mean. change: percent by which 7-day load is above \
the 4-week average, as of last night until today's training is rated; over 30 is a sharp rise. unrated: sessions missing from load. An empty cell \
is unknown.
Flags, each with its number of days: ${LEGEND.join(", ")}. * marks a resolved flag.
Reply as JSON, {"text": "..."}: under 700 characters of plain ${LANGUAGE_NAMES[language]}.`;

const row = (cells: (string | number | null | undefined)[]) => cells.join(",");

const athleteTable = (athletes: readonly AthleteFacts[], today: CalendarDate) => [
  "athlete,wellness,usual,change,unrated,flags",
  ...athletes.map(({ label, latest, usual, acwr, unrated, flags }) =>
    row([
      label,
      latest && `${latest.total}${latest.date === today ? "" : ` on ${latest.date}`}`,
      usual,
      acwr === null ? null : loadChangePercent(acwr),
      unrated,
      flags
        .map(
          ({ kind, days, isResolved }) => `${FLAG_WORDS[kind].code}${days}${isResolved ? "*" : ""}`,
        )
        .join(" "),
    ]),
  ),
];

/** In the order of their labels, which no name has a part in. */
const mostPressing = (athletes: readonly AthleteFacts[]) =>
  [...athletes]
    .sort((a, b) => a.label.localeCompare(b.label, "en", { numeric: true }))
    .slice(0, MOST_LISTED);

const teamData = ({ date, athletes }: InsightFacts & { about: "team" }) => {
  const { checkedIn, expected, mean } = squadWellness(athletes, date);
  const flagged = FLAG_KINDS.map((kind) => {
    const having = athletes.filter(({ flags }) => flags.some((flag) => flag.kind === kind));
    return `${FLAG_WORDS[kind].code} ${having.length}`;
  });
  return [
    `Squad: ${athletes.length}. Checked in today: ${checkedIn} of ${expected} expected, mean ${mean ?? "unknown"}.`,
    `Athletes with each flag: ${flagged.join(", ")}.`,
    "Most pressing first:",
    ...athleteTable(mostPressing(athletes), date),
  ];
};

const athleteData = ({ date, athlete, entries, loads }: InsightFacts & { about: "athlete" }) => [
  ...athleteTable([athlete], date),
  "",
  row(["date", ...WELLNESS_ITEMS, "wellness", "hours slept"]),
  ...entries.map((entry) =>
    row([entry.date, ...WELLNESS_ITEMS.map((item) => entry[item]), entry.total, entry.sleepHours]),
  ),
  "",
  "date,load (effort x minutes)",
  ...loads.filter(({ dailyLoad }) => dailyLoad > 0).map((day) => row([day.date, day.dailyLoad])),
];

export interface Prompt {
  system: string;
  user: string;
  /** The only labels that a reply may use. */
  labels: string[];
}

/** Everything that the model is told. Each value is picked by name: no record is passed whole. */
export const buildPrompt = (facts: InsightFacts, language: Language): Prompt => {
  const isTeam = facts.about === "team";
  const listed = isTeam ? mostPressing(facts.athletes) : [facts.athlete];
  return {
    system: instructions(language),
    user: [`Today: ${facts.date}`, ...(isTeam ? teamData(facts) : athleteData(facts))].join("\n"),
    labels: listed.map(({ label }) => label),
  };
};
