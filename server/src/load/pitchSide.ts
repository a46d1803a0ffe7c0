import { PITCH_SIDE_DAYS, type PitchSide } from "@athlete-monitor/domain/api/sessions";
import type { Team } from "@athlete-monitor/domain/api/teams";
import { addDays } from "@athlete-monitor/domain/calendar";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { inSnapshot } from "../db/dialect";
import type { Db } from "../db/tables";
import { readGroups } from "../teams/groups";
import { readAthletes } from "../teams/roster";
import { readStatuses } from "../teams/statuses";
import { readSessionsBetween } from "./sessionQueries";

/** All that a staff device needs to make and rate sessions with no signal. */
export const readPitchSide = (db: Db, team: Team, now: number): Promise<PitchSide> =>
  inSnapshot(db, async (snapshot) => {
    const today = dateIn(team.timezone, now);
    const [from, to] = [addDays(today, -PITCH_SIDE_DAYS), addDays(today, PITCH_SIDE_DAYS)];
    const statusesOf = await readStatuses(snapshot, { teamId: team.id }, from);
    const athletes = (await readAthletes(snapshot, team.id)).map((athlete) => ({
      ...athlete,
      // A note may say what is wrong with the athlete, which a picker has no use for.
      statuses: statusesOf(athlete.athleteId).map((period) => ({ ...period, note: null })),
    }));
    const groups = await readGroups(snapshot, team.id);
    const sessions = await readSessionsBetween(snapshot, team.id, from, to);
    return { from, to, athletes, groups, sessions };
  });
