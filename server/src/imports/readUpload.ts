import type { ImportAnswer, ImportChoices } from "@athlete-monitor/domain/api/imports";
import type { Team } from "@athlete-monitor/domain/api/teams";
import type { ReadRows } from "@athlete-monitor/domain/import/readRows";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";
import { readAthletes } from "../teams/roster";
import { planImport, type ImportPlan } from "./plan";

const FIRST_ROWS = 5;

type Upload = ImportChoices & { file: string };

/** The reader and its libraries are loaded on demand, since most servers never import. */
const loadReader = () => import("./readFile");

export const inspectUpload = async (db: Db, team: Team, { file, ...choices }: Upload) => {
  const { inspectFile } = await loadReader();
  return inspectFile(Buffer.from(file, "base64"), choices, await readAthletes(db, team.id));
};

export const readUpload = async (db: Db, team: Team, { file, ...choices }: Upload, now: number) => {
  const { readFile } = await loadReader();
  const roster = await readAthletes(db, team.id);
  const today = dateIn(team.timezone, now);
  return readFile(Buffer.from(file, "base64"), choices, roster, today, team.timezone);
};

export const answerOf = (
  id: string | null,
  { counts, dates, skipped }: Omit<ImportPlan, "additions">,
  { checkIns, loads }: ReadRows,
): ImportAnswer => ({
  id,
  ...counts,
  ...dates,
  skipped,
  first: { checkIns: checkIns.slice(0, FIRST_ROWS), loads: loads.slice(0, FIRST_ROWS) },
});

export const previewUpload = async (db: Db, team: Team, upload: Upload, now: number) => {
  const read = await readUpload(db, team, upload, now);
  return answerOf(null, await planImport(db, team, read), read);
};

/** Only the counts were stored, so the rest is read again from the file that the repeat brings. */
export const answerAgain = async (db: Db, team: Team, id: string, upload: Upload) => {
  const { createdAt, checkIns, ratings, alreadyThere, firstDate, lastDate } = await db
    .selectFrom("imports")
    .selectAll()
    .where((eb) => eb.and({ id, teamId: team.id }))
    .executeTakeFirstOrThrow(() => new Refusal("forbidden"));
  const read = await readUpload(db, team, upload, createdAt);
  const { skipped } = await planImport(db, team, read);
  const counts = { checkIns, ratings, alreadyThere };
  return answerOf(id, { counts, dates: { from: firstDate, to: lastDate }, skipped }, read);
};
