import { dateIn, endOfDay, hourIn } from "@athlete-monitor/domain/teamDay";
import { nameInTeam } from "../teams/names";
import type { Sheet } from "./sheet";

const PAGE_NOTES = 50;

export const notes: Sheet = {
  columns: ["date", "athlete", "note", "noteAuthor", "athleteId"],
  async *pages(db, { teamId, athleteId, displayName }, _words, { from, to, timezone }) {
    const end = to ? endOfDay(timezone, to) : Number.MAX_SAFE_INTEGER;
    const pageAfter = ({ createdAt, id }: { createdAt: number; id: string }) =>
      db
        .selectFrom("notes")
        .select(["id", "text", "createdAt"])
        .select(nameInTeam(teamId, "notes.authorId").as("authorName"))
        .where((eb) => eb.and({ teamId, athleteId }))
        .where("createdAt", ">=", createdAt)
        .where("createdAt", "<", end)
        .where((eb) => eb("createdAt", ">", createdAt).or("id", ">", id))
        .orderBy("createdAt")
        .orderBy("id")
        .limit(PAGE_NOTES)
        .execute();
    let rows = await pageAfter({ createdAt: from ? hourIn(timezone, from, 0) : 0, id: "" });
    while (rows.length > 0) {
      yield rows.map(({ createdAt, text, authorName }) => [
        dateIn(timezone, createdAt),
        displayName,
        text,
        authorName,
        athleteId,
      ]);
      const last = rows[PAGE_NOTES - 1];
      rows = last ? await pageAfter(last) : [];
    }
  },
};
