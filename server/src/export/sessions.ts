import type { LoadStatus } from "@athlete-monitor/domain/api/sessions";
import { LAST_DATE, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { sql } from "kysely";
import type { Sheet } from "./sheet";

const PAGE_RATINGS = 120;

export const sessions: Sheet = {
  columns: [
    "date",
    "athlete",
    "type",
    "plannedMinutes",
    "status",
    "rpe",
    "minutes",
    "load",
    "athleteId",
    "sessionId",
    "groups",
    "isOwn",
    "isImported",
  ],
  async *pages(
    db,
    { teamId, athleteId, displayName, groups },
    words,
    { from = "", to = LAST_DATE },
  ) {
    // An own session has no plan, and is rated as it is added.
    const own = db
      .selectFrom("ownSessions")
      .select(["teamId", "athleteId", "id", "date", "id as sessionId", "type"])
      .select(sql<null>`cast(null as integer)`.as("plannedMinutes"))
      .select(sql.lit<LoadStatus>("rated").as("status"))
      .select(["rpe", "minutes", "load", "importId"]);
    const all = db
      .selectFrom("sessionLoads as rating")
      .innerJoin("sessions", "sessions.id", "sessionId")
      .select(["rating.teamId", "athleteId", "rating.id", "rating.date", "sessionId", "type"])
      .select((eb) => eb.ref("plannedMinutes").$castTo<number | null>().as("plannedMinutes"))
      .select(["status", "rpe", "minutes", "load"])
      .select(sql<string | null>`cast(null as text)`.as("importId"))
      .unionAll(own);
    const pageAfter = ({ date, id }: { date: CalendarDate; id: string }) =>
      db
        .selectFrom(all.as("rating"))
        .selectAll()
        .where((eb) => eb.and({ teamId, athleteId }))
        .where((eb) => eb.between("date", date, to))
        .where((eb) => eb("date", ">", date).or("id", ">", id))
        .orderBy("date")
        .orderBy("id")
        .limit(PAGE_RATINGS)
        .execute();
    let rows = await pageAfter({ date: from, id: "" });
    while (rows.length > 0) {
      yield rows.map(({ date, type, plannedMinutes, status, rpe, minutes, load, ...row }) => [
        date,
        displayName,
        words.types[type],
        plannedMinutes,
        words.statuses[status],
        // Until it is rated, a row holds the planned minutes and a load of 0.
        ...(status === "rated" ? [rpe, minutes, load] : [null, null, null]),
        athleteId,
        row.sessionId,
        groups,
        words.answers[plannedMinutes === null ? "yes" : "no"],
        words.answers[row.importId === null ? "no" : "yes"],
      ]);
      const last = rows[PAGE_RATINGS - 1];
      rows = last ? await pageAfter(last) : [];
    }
  },
};
