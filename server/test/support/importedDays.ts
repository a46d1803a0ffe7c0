import type { Person } from "./person";
import { answers } from "./records";
import type { TestServer } from "./testServer";

/** Stores days as an import does, with no hours. */
export const storeImportedDays = async (
  { context: { db } }: TestServer,
  { id: athleteId }: Person,
  dates: string[],
  total: number,
  rest: object = {},
) => {
  const { teamId } = await db
    .selectFrom("memberships")
    .select("teamId")
    .where("userId", "=", athleteId)
    .executeTakeFirstOrThrow();
  const rows = dates.map((date) => ({
    ...{ teamId, athleteId, date, total, importId: "an import", painAreas: "[]" },
    ...{ ill: 0, wantsToTalk: 0, syncedLate: 0, sameAnswers: 1 },
    ...{ firstSavedAt: Date.parse(date), updatedAt: Date.parse(date) },
    ...answers(total, { sleepHours: null, ...rest }),
  }));
  await db.insertInto("wellnessEntries").values(rows).execute();
  return teamId;
};
