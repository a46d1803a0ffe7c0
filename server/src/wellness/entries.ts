import type { Entry } from "@athlete-monitor/domain/api/wellness";
import type { Answers } from "@athlete-monitor/domain/concerns";
import type { FlagState } from "@athlete-monitor/domain/flags/state";
import { mergedFrom, type SaveLog } from "@athlete-monitor/domain/mergeSaves";
import { painText } from "@athlete-monitor/domain/pain";
import type { PainChanges } from "@athlete-monitor/domain/painChanges";
import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import type { AthleteKey, Db, Tables } from "../db/tables";
import { nameInTeam } from "../teams/names";

export const entriesOf = (db: Db, { teamId, athleteId }: AthleteKey) =>
  db.selectFrom("wellnessEntries").where("teamId", "=", teamId).where("athleteId", "=", athleteId);

// prettier-ignore
export const SHOWN_COLUMNS = [
  "date", ...WELLNESS_ITEMS, "sleepHours", "painAreas", "painWords", "ill", "wantsToTalk",
  "canTrain", "comment", "total", "updatedAt", "syncedLate", "seenAt",
  "reply", "repliedAt", "painChanges", "talkedAt", "importId",
] as const;
export type ShownEntry = Pick<Tables["wellnessEntries"], (typeof SHOWN_COLUMNS)[number]> & {
  replierName: string | null;
  talkerName: string | null;
  /** Only the athlete's own form needs it. */
  saves?: string | null;
};

/** Every column of an athlete's entries, with the names of whoever replied and talked. */
export const wholeEntriesOf = (db: Db, athlete: AthleteKey) =>
  entriesOf(db, athlete)
    .selectAll("wellnessEntries")
    .select(nameInTeam(athlete.teamId, "wellnessEntries.repliedBy").as("replierName"))
    .select(nameInTeam(athlete.teamId, "wellnessEntries.talkedBy").as("talkerName"));

export const describeReply = ({
  reply,
  repliedAt,
  replierName,
}: Pick<ShownEntry, "reply" | "repliedAt" | "replierName">): Entry["reply"] =>
  reply === null || repliedAt === null
    ? null
    : { text: reply, authorName: replierName || null, at: new Date(repliedAt).toISOString() };

export const describeEntry = (row: ShownEntry): Entry => {
  const pain = { painAreas: JSON.parse(row.painAreas) as string[], painWords: row.painWords };
  const parts = row.saves && mergedFrom(JSON.parse(row.saves) as SaveLog);
  return {
    date: row.date,
    sleep: row.sleep,
    fatigue: row.fatigue,
    soreness: row.soreness,
    stress: row.stress,
    mood: row.mood,
    sleepHours: row.sleepHours,
    painArea: painText(pain, "en"),
    painAreas: pain.painAreas,
    painWords: pain.painWords,
    ...(row.painChanges && { painChanges: JSON.parse(row.painChanges) as PainChanges }),
    ill: row.ill === 1,
    wantsToTalk: row.wantsToTalk === 1,
    canTrain: row.canTrain,
    comment: row.comment,
    total: row.total,
    updatedAt: new Date(row.updatedAt).toISOString(),
    ...(parts && { mergedFrom: parts.map((stamp) => new Date(stamp).toISOString()) }),
    syncedLate: row.syncedLate === 1,
    seen: row.seenAt !== null,
    reply: describeReply(row),
    ...(row.talkedAt !== null && {
      talked: { at: new Date(row.talkedAt).toISOString(), byName: row.talkerName || null },
    }),
    ...(row.importId !== null && { isImported: true }),
  };
};

/** The entry with the slide that stands on its day, if `flags` hold one. */
export const withSlide = (
  entry: Entry,
  flags: readonly Pick<FlagState, "date" | "kind" | "value" | "particulars" | "tracking">[],
): Entry => {
  const flag = flags.find(({ date, kind }) => kind === "wellness_slide" && date === entry.date);
  const usual = flag?.particulars.usual;
  return usual && !flag.tracking.isTakenBack
    ? { ...entry, slide: { lowDays: flag.value, usual } }
    : entry;
};

export const answerColumns = (answers: Answers) => ({
  ...answers,
  painAreas: JSON.stringify(answers.painAreas),
  painChanges: answers.painChanges ? JSON.stringify(answers.painChanges) : null,
  ill: answers.ill ? (1 as const) : (0 as const),
  wantsToTalk: answers.wantsToTalk ? (1 as const) : (0 as const),
});
