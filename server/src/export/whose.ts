import type { ExportQuery } from "@athlete-monitor/domain/api/privacy";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";
import { readGroup, readGroups } from "../teams/groups";
import { readEveryone } from "../teams/roster";
import type { ExportedAthlete } from "./sheet";

/** Whose records a file holds, and the name of the athlete or group that it is limited to. */
export const readWhose = async (db: Db, teamId: string, query: ExportQuery) => {
  const groups = await readGroups(db, teamId);
  // Everyone who is or was in the team, since today's staff may once have been athletes.
  const everyone = (await readEveryone(db, teamId)).map(({ id, displayName }): ExportedAthlete => ({
    teamId,
    athleteId: id,
    displayName,
    groups: groups
      .filter(({ athleteIds }) => athleteIds.includes(id))
      .map(({ name }) => name)
      .join(" / "),
  }));

  if (query.athlete) {
    const athlete = everyone.find(({ athleteId }) => athleteId === query.athlete);
    if (!athlete) throw new Refusal("forbidden");
    return { athletes: [athlete], name: athlete.displayName };
  }
  if (query.group) {
    const { athleteIds, name } = await readGroup(db, teamId, query.group);
    return { athletes: everyone.filter(({ athleteId }) => athleteIds.includes(athleteId)), name };
  }
  return { athletes: everyone };
};
