import { MOST_BREAKS, type Team, type TeamChange } from "@athlete-monitor/domain/api/teams";
import { addDays } from "@athlete-monitor/domain/calendar";
import { nextFlagChange } from "@athlete-monitor/domain/flags/deadlines";
import { withFormerZone } from "@athlete-monitor/domain/formerZones";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { withWeek, type Break } from "@athlete-monitor/domain/teamWeek";
import { lockTeam } from "../access/locks";
import type { Db } from "../db/tables";
import { describeTeam, formerZonesIn } from "../db/teamRows";
import { flagNewDays } from "../flags/catchUp";
import { excuseDays } from "../flags/excuse";
import { Refusal, invalidField } from "../http/refusal";
import { planRemindersAgain } from "../push/reminders";
import { movePromptsToZone } from "./movePrompts";

const isSame = (a: Break, b: Break | undefined) => a.from === b?.from && a.to === b.to;

const weekAfter = (before: Team, change: TeamChange) => {
  const {
    reminderTime = before.reminderTime,
    cutOffTime = before.cutOffTime,
    daysOff = before.daysOff,
    addDaysOff = [],
    removeDaysOff = [],
  } = change;
  if (reminderTime >= cutOffTime) {
    throw new Refusal(
      "reminder_after_cut_off",
      `The reminder, ${reminderTime}, must be before the cut-off, ${cutOffTime}`,
      change.reminderTime ? "reminderTime" : "cutOffTime",
    );
  }
  const kept = daysOff.filter((day) => !removeDaysOff.includes(day));
  return { reminderTime, cutOffTime, daysOff: [...new Set([...kept, ...addDaysOff])].sort() };
};

const breaksAfter = (
  before: Team,
  { breaks = before.breaks, addBreak, removeBreak }: TeamChange,
) => {
  const kept = breaks.filter((one) => !isSame(one, removeBreak) && !isSame(one, addBreak));
  const all = addBreak ? [...kept, addBreak] : kept;
  if (all.length > MOST_BREAKS) throw invalidField("breaks", `a team has at most ${MOST_BREAKS}`);
  return all.sort((a, b) => a.from.localeCompare(b.from));
};

/** Stored dates never move, and only a new break reaches back to days that have been judged. */
export const changeTeam = async (
  trx: Db,
  teamId: string,
  change: TeamChange,
  clock: () => number,
): Promise<Team> => {
  const { team: row } = await lockTeam(trx, teamId);
  if (!row) throw new Refusal("forbidden");
  const now = clock();
  const before = describeTeam(row);
  const {
    name = row.name,
    sport = row.sport,
    timezone = row.timezone,
    contact = row.contact,
  } = change;
  const hasMoved = timezone !== row.timezone;
  const [wasToday, today] = [dateIn(row.timezone, now), dateIn(timezone, now)];
  const weeks = withWeek(
    before.weeks,
    weekAfter(before, change),
    today > wasToday ? today : wasToday,
  );
  const breaks = breaksAfter(before, change);
  const values = { name, sport, timezone, contact, calendar: JSON.stringify({ weeks, breaks }) };
  const team = describeTeam({ id: teamId, ...values });
  await trx
    .updateTable("teams")
    .set({
      ...values,
      ...(hasMoved && {
        formerZones: JSON.stringify(
          withFormerZone(formerZonesIn(row.formerZones), row.timezone, now),
        ),
      }),
      catchUpDueAt: Math.min(row.catchUpDueAt, nextFlagChange(team, now)),
    })
    .where("id", "=", teamId)
    .execute();

  for (const added of breaks.filter((one) => !before.breaks.some((known) => isSame(one, known)))) {
    await excuseDays(trx, { teamId }, added.from, added.to);
  }
  if (today > wasToday) await flagNewDays(trx, teamId, addDays(wasToday, 1), today, now);
  if (hasMoved) await movePromptsToZone(trx, team);
  if (team.reminderTime !== before.reminderTime) await planRemindersAgain(trx, team, now);
  return team;
};
