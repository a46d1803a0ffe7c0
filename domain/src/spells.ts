// A spell is an unbroken stretch of days with one pain, with illness, or out, modified or away.
import { isAnswered } from "./answered";
import { addDays, daysBetween, type CalendarDate } from "./calendar";
import { hasPain, painKey, painParts, type Pain } from "./pain";
import { absenceOn, fitnessOn, type StatusPeriod } from "./statuses";

export const SPELL_KINDS = ["pain", "ill", "out", "modified", "away"] as const;
export type SpellKind = (typeof SPELL_KINDS)[number];

/** Nothing is known of a longer time without a check-in, so no spell is drawn across it. */
const LONGEST_SILENCE_DAYS = 7;

export interface Spell {
  /** One of `SPELL_KINDS`, or a newer server's value. */
  kind: string;
  /** For pain: the area, or the athlete's own words. */
  part: string | null;
  from: CalendarDate;
  to: CalendarDate;
  /** The notes of the statuses that it is made of, oldest first. */
  notes: string[];
}

type CheckIn = Pain & { date: CalendarDate; ill: boolean; isImported?: boolean };

export const isPartOfSpell = (entry: CheckIn): boolean => entry.ill || hasPain(entry);

/** From the first check-in that says a thing to the last. One that does not say it ends the spell. */
const reportedSpells = (entries: readonly CheckIn[]): Spell[] => {
  const spells: Spell[] = [];
  let open = new Map<string, Spell>();
  for (const entry of entries.filter(isAnswered)) {
    const { date } = entry;
    const said = [
      ...painParts(entry).map((part) => ({ key: `pain ${painKey(part)}`, kind: "pain", part })),
      ...(entry.ill ? [{ key: "ill", kind: "ill", part: null }] : []),
    ];
    const before = open;
    open = new Map();
    for (const { key, kind, part } of said) {
      let spell = open.get(key) ?? before.get(key);
      if (!spell || daysBetween(spell.to, date) - 1 > LONGEST_SILENCE_DAYS) {
        spell = { kind, part, from: date, to: date, notes: [] };
        spells.push(spell);
      }
      spell.to = date;
      open.set(key, spell);
    }
  }
  return spells;
};

/** Periods of one status that follow each other are one spell, since a new note starts a new period. */
const statusSpells = (
  periods: readonly StatusPeriod[],
  periodInForce: typeof fitnessOn,
  lastDay: CalendarDate,
): Spell[] => {
  const edges = periods.flatMap(({ from, until }) =>
    until && until < lastDay ? [from, addDays(until, 1)] : from,
  );
  const changes = [...new Set(edges)].filter((date) => date <= lastDay).sort();
  const spells: Spell[] = [];
  changes.forEach((from, index) => {
    const period = periodInForce(periods, from);
    if (!period || period.status === "available") return;
    let spell = spells.at(-1);
    if (spell?.kind !== period.status || addDays(spell.to, 1) !== from) {
      spell = { kind: period.status, part: null, from, to: from, notes: [] };
      spells.push(spell);
    }
    const next = changes[index + 1];
    spell.to = next ? addDays(next, -1) : lastDay;
    if (period.note !== null && !spell.notes.includes(period.note)) spell.notes.push(period.note);
  });
  return spells;
};

/**
 * The spells that touch some dates, the latest to end first. Each keeps its true first day, and
 * stops at `to`. Entries are oldest first, and none is after `to`.
 */
export const spellsBetween = (
  { entries, statuses }: { entries: readonly CheckIn[]; statuses: readonly StatusPeriod[] },
  from: CalendarDate,
  to: CalendarDate,
): Spell[] =>
  [
    ...statusSpells(statuses, fitnessOn, to),
    ...statusSpells(statuses, absenceOn, to),
    ...reportedSpells(entries),
  ]
    .filter((spell) => spell.to >= from)
    .sort((a, b) => daysBetween(a.to, b.to) || daysBetween(a.from, b.from));
