import { firstExpectedDay } from "@athlete-monitor/domain/attendance";
import { isStaff } from "@athlete-monitor/domain/roles";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import type { Routes } from "../access/serveCalls";
import type { RouteContext } from "../context/context";
import { countUnrated } from "../load/unrated";
import { findReadableAthlete } from "../teams/memberships";
import { readNames } from "../teams/roster";
import { readCard, readDashboard } from "./dashboard";
import { readHistory } from "./metrics";
import { omitEmpty } from "./omitEmpty";
import { readSpells } from "./spells";
import { readWeeks } from "./weeks";

export const monitoringRoutes = ({ db, now }: RouteContext) =>
  ({
    dashboard: async ({ member, query }, reply) => {
      const dashboard = await readDashboard(db, member.team, now(), query);
      if (query.empty) reply.type("application/json; charset=utf-8").serializer(omitEmpty);
      return dashboard;
    },

    weeks: ({ member, query }) => readWeeks(db, member.team, now(), query),

    card: async ({ member, params }) => {
      await findReadableAthlete(db, member, params.id);
      return readCard(db, member.team, params.id, now());
    },

    metrics: async ({ member, params, query: { from, to, include } }) => {
      const {
        displayName: ownName,
        roleSince,
        dataDeletedAt,
        ...athlete
      } = await findReadableAthlete(db, member, params.id);
      const today = dateIn(member.team.timezone, now());
      const last = to < today ? to : today;
      const [history, unrated] = await Promise.all([
        readHistory(db, athlete, from, last),
        countUnrated(db, athlete, { date: last, timezone: member.team.timezone, now: now() }),
      ]);
      const since = firstExpectedDay(member.team, roleSince, dataDeletedAt);
      const displayName = isStaff(member.role)
        ? (await readNames(db, athlete.teamId))(params.id)
        : ownName;
      const entries = history.days.flatMap(({ entry }) => entry ?? []);
      const spells = include && (await readSpells(db, athlete, entries, { from, to: last }));
      return {
        displayName,
        since,
        unrated: unrated.get(athlete.athleteId) ?? 0,
        ...history,
        spells,
      };
    },
  }) satisfies Routes;
