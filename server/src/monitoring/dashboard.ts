import { isAnswered } from "@athlete-monitor/domain/answered";
import type { KnownCard } from "@athlete-monitor/domain/api/monitoring";
import type { Team } from "@athlete-monitor/domain/api/teams";
import { firstExpectedDay } from "@athlete-monitor/domain/attendance";
import { addDays, datesEnding, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { dashboardOf, ofGroup } from "@athlete-monitor/domain/flags/cards";
import { chipsOf, chipsOfDate } from "@athlete-monitor/domain/flags/chips";
import { isRequestToTalk } from "@athlete-monitor/domain/flags/kinds";
import { lastTalkedAbout } from "@athlete-monitor/domain/flags/onCard";
import { NO_LOAD, usesLastNightsRatio } from "@athlete-monitor/domain/load";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { awaitsAssessment, periodOn, periodsFrom } from "@athlete-monitor/domain/statuses";
import { freeDayOn } from "@athlete-monitor/domain/teamWeek";
import { SPARKLINE_DAYS } from "@athlete-monitor/domain/wellness";
import { inSnapshot } from "../db/dialect";
import type { Db } from "../db/tables";
import { writeVersion } from "../flags/cardVersion";
import { flagsOfDate, flagsOnCards, type StoredFlag } from "../flags/queries";
import { groupByAthlete } from "../db/groupByAthlete";
import { countUnrated } from "../load/unrated";
import { readGroup, readGroupNames } from "../teams/groups";
import type { Scope } from "../teams/memberships";
import { readStatuses, versionOfStatuses } from "../teams/statuses";
import { describeEntry, describeReply, type ShownEntry } from "../wellness/entries";
import { readCardRows } from "./cardRows";
import { recentDays, weekOf } from "./recentTotals";

/** Those who were in the team on an earlier date, and whose records of it have not been deleted. */
const readExpected = async (db: Db, team: Team, date: CalendarDate) => {
  const members = await db
    .selectFrom("memberships")
    .select(["userId", "roleSince", "dataDeletedAt"])
    .where("teamId", "=", team.id)
    .execute();
  const expected = members.filter(
    (one) => firstExpectedDay(team, one.roleSince, one.dataDeletedAt) <= date,
  );
  return new Set(expected.map(({ userId }) => userId));
};

/** A talk says nothing of a request that is open, so the card then leaves it out. */
const lastTalkOf = (records: readonly StoredFlag[]): KnownCard["talked"] => {
  const last = lastTalkedAbout(records);
  if (!last?.resolvedAt) return null;
  if (records.some(({ kind, resolvedAt }) => isRequestToTalk(kind) && !resolvedAt)) return null;
  return { at: new Date(last.resolvedAt).toISOString(), byName: last.talkerName || null };
};

/** Today's cards carry every flag that still stands; an earlier date's carry that date's flags. */
const readCards = async (
  db: Db,
  team: Team,
  scope: Scope,
  now: number,
  askedDate?: CalendarDate,
) => {
  const today = dateIn(team.timezone, now);
  const date = askedDate ?? today;
  const isPast = date < today;
  const eve = addDays(date, -1);
  // These are read at one moment, so that a card's version stands for the very flags that it shows.
  const { roster, unrated, records, statusesOf, expected } = await inSnapshot(
    db,
    async (snapshot) => ({
      roster: await readCardRows(snapshot, { scope, eve, ...recentDays(date) }),
      unrated: await countUnrated(snapshot, scope, {
        date: isPast ? date : today,
        timezone: team.timezone,
        now,
      }),
      records: await (isPast
        ? flagsOfDate(snapshot, scope, date)
        : flagsOnCards(snapshot, scope, now)),
      statusesOf: await readStatuses(snapshot, scope, date),
      expected: isPast ? await readExpected(snapshot, team, date) : undefined,
    }),
  );
  const recordsByAthlete = groupByAthlete(records);
  const weekDates = datesEnding(date, SPARKLINE_DAYS);

  const cards = roster.map(({ row, said }): KnownCard => {
    const { userId: athleteId, markedAt } = row;
    const stored = recordsByAthlete.get(athleteId) ?? [];
    const flags = (isPast ? chipsOfDate : chipsOf)(stored);
    // The join gives all of an entry's columns, or none.
    const entry = row.date === date ? describeEntry(row as ShownEntry) : null;
    const periods = statusesOf(athleteId);
    const isLastNights =
      !isPast && usesLastNightsRatio(row.acwr, row.eveAcwr, row.someLoadToday !== null);
    const lastSaid = { ill: said.ill === 1, canTrain: said.canTrain, savedAt: said.updatedAt ?? 0 };
    const isNew = flags.some((flag) => flag.isNew);
    // A mark of one flag, or of an earlier date's card, says nothing of today's answers.
    const isAllSeen = !isNew && (entry?.seen ?? true);
    const isMarked =
      isAllSeen && !isPast && markedAt !== null && dateIn(team.timezone, markedAt) === today;
    return {
      athleteId,
      displayName: row.displayName,
      groupIds: row.groupIds?.split(",").sort() ?? [],
      wellnessTotal: entry?.total ?? null,
      hasComment: Boolean(entry?.comment),
      entry,
      checkedInAt:
        entry && isAnswered(entry) ? new Date(Number(row.firstSavedAt)).toISOString() : null,
      usual: row.meanTotal && Math.round(row.meanTotal),
      week: weekOf(row.weekTotals, weekDates),
      sameAnswers: row.sameAnswers ?? 0,
      lastCheckIn: said.date === null ? null : { date: said.date, reply: describeReply(said) },
      freeDay:
        freeDayOn(team, date, periods) ??
        (expected?.has(athleteId) === false ? "notExpected" : null),
      status: periodOn(periods, date)?.status ?? "available",
      awaitsAssessment: awaitsAssessment(lastSaid, row.fitnessSetAt),
      statuses: periodsFrom(periods, date),
      statusVersion: versionOfStatuses(periods, date),
      yesterdayLoad: row.dailyLoad ?? NO_LOAD.dailyLoad,
      acwr: isLastNights ? row.eveAcwr : row.acwr,
      riskBand: (isLastNights ? row.eveRiskBand : row.riskBand) ?? NO_LOAD.riskBand,
      ratioDate: isLastNights ? eve : date,
      unrated: unrated.get(athleteId) ?? 0,
      flags,
      isNew,
      version: writeVersion({ date, isPast, revision: row.cardRevision }, flags),
      mark: isMarked
        ? { at: new Date(markedAt).toISOString(), byName: row.markerName || null }
        : null,
      talked: lastTalkOf(stored),
    };
  });
  return { date, cards };
};

export const readDashboard = async (
  db: Db,
  team: Team,
  now: number,
  { date: askedDate, group }: { date?: CalendarDate; group?: string } = {},
) => {
  if (group) await readGroup(db, team.id, group);
  const { date, cards } = await readCards(db, team, { teamId: team.id }, now, askedDate);
  const dashboard = { ...dashboardOf(date, cards), groups: await readGroupNames(db, team.id) };
  return group ? ofGroup(dashboard, group) : dashboard;
};

export const readCard = async (db: Db, team: Team, athleteId: string, now: number) => {
  const { date, cards } = await readCards(db, team, { teamId: team.id, athleteId }, now);
  return { date, card: cards[0] ?? null };
};
