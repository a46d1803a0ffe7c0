import { randomUUID } from "node:crypto";
import {
  INSIGHTS_PER_DAY,
  type Insight,
  type InsightSource,
} from "@athlete-monitor/domain/api/insights";
import type { Team } from "@athlete-monitor/domain/api/teams";
import { labelsIn, withNames, worstSeverity } from "@athlete-monitor/domain/insights";
import { summaryByRules } from "@athlete-monitor/domain/insightsSummary";
import type { Language } from "@athlete-monitor/domain/languages";
import { endOfDay } from "@athlete-monitor/domain/teamDay";
import { countUse } from "../access/allowance";
import { inBatches } from "../db/batches";
import { lockTeam } from "../access/locks";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";
import { readGroup } from "../teams/groups";
import { readNames } from "../teams/roster";
import { gatherFacts } from "./facts";
import { LEASE_MS } from "./leases";
import { splitText } from "./storedText";

const LISTED = 100;

interface Request {
  team: Team;
  athleteId?: string;
  groupId?: string;
  language: Language;
  source: InsightSource;
}

/**
 * Records an insight and whom it covers. Under the team's lock, a deletion either comes first and
 * its records are not read, or comes after and removes the insight.
 */
export const createInsight = async (
  trx: Db,
  { team, athleteId, groupId, language, source }: Request,
  clock: () => number,
) => {
  if (!(await lockTeam(trx, team.id)).team) throw new Refusal("forbidden");
  const now = clock();
  const { from, covered, facts } = await gatherFacts(trx, team, now, { athleteId, groupId });
  // Counted apart from the insights themselves, which a deletion removes.
  const dayEnd = endOfDay(team.timezone, facts.date);
  const { count } = await countUse(trx, `insights ${team.id}`, now, dayEnd);
  if (count > INSIGHTS_PER_DAY) {
    const message = `The team has asked for its ${INSIGHTS_PER_DAY} insights today. Try again tomorrow`;
    throw new Refusal("insight_limit", message);
  }

  const { id, status } = await trx
    .insertInto("insights")
    .values({
      id: randomUUID(),
      teamId: team.id,
      athleteId,
      groupName: groupId && (await readGroup(trx, team.id, groupId)).name,
      severity: worstSeverity(covered.map((athlete) => athlete.facts)),
      inputsFrom: from,
      inputsTo: facts.date,
      source,
      createdAt: now,
      ...(source === "rules"
        ? { status: "ready", text: summaryByRules(facts, language) }
        : { status: "pending", text: "", leasedUntil: now + LEASE_MS }),
    })
    .returning(["id", "status"])
    .executeTakeFirstOrThrow();
  const labels = covered.map(({ athleteId, facts: { label } }) => ({
    insightId: id,
    athleteId,
    label,
  }));
  for (const batch of inBatches(labels)) {
    await trx.insertInto("insightAthletes").values(batch).execute();
  }
  return { id, status, facts };
};

const namesByInsight = async (
  db: Db,
  insights: { id: string; text: string }[],
  nameOf: (userId: string) => string,
) => {
  const names = new Map(
    insights.map(({ id }) => [id, new Map<string, { athleteId: string; displayName: string }>()]),
  );
  const labels = new Set(insights.flatMap(({ text }) => labelsIn(text)));
  if (labels.size === 0) return names;
  const rows = await db
    .selectFrom("insightAthletes")
    .select(["insightId", "label", "athleteId"])
    .where("insightId", "in", [...names.keys()])
    .where("label", "in", [...labels])
    .execute();
  for (const { insightId, label, athleteId } of rows) {
    names.get(insightId)?.set(label, { athleteId, displayName: nameOf(athleteId) });
  }
  return names;
};

/** A team's newest insights, or those on one athlete, with names in place of labels. */
export const listInsights = async (db: Db, teamId: string, now: number, athleteId?: string) => {
  const rows = await db
    .selectFrom("insights")
    .select(["id", "athleteId", "groupName", "createdAt"])
    .select(["severity", "text", "inputsFrom", "inputsTo", "status", "source", "leasedUntil"])
    .where((eb) => eb.and({ teamId, athleteId }))
    .orderBy("createdAt", "desc")
    .limit(LISTED)
    .execute();
  const nameOf = await readNames(db, teamId);
  const names = await namesByInsight(db, rows, nameOf);
  return rows.map(({ leasedUntil, ...row }): Insight => {
    const { written, figures } = splitText(row.text);
    const named = (text: string) => withNames(text, names.get(row.id) ?? new Map());
    const parts = named(written);
    return {
      ...row,
      athleteName: row.athleteId && nameOf(row.athleteId),
      createdAt: new Date(row.createdAt).toISOString(),
      text: parts.map(({ text }) => text).join(""),
      parts,
      figures: named(figures),
      // Its server stopped renewing the lease, and so will never write it.
      status: leasedUntil !== null && leasedUntil <= now ? "failed" : row.status,
    };
  });
};
