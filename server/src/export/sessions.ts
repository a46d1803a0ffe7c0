import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import type { Sheet } from "./sheet";

const PAGE_RATINGS = 120;
/** With no last day, the file also holds the sessions that are planned. */
const LAST_DATE = "9999-12-31";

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
  ],
  async *pages(
    db,
    { teamId, athleteId, displayName, groups },
    words,
    { from = "", to = LAST_DATE },
  ) {
    const pageAfter = ({ date, id }: { date: CalendarDate; id: string }) =>
      db
        .selectFrom("sessionLoads as rating")
        .innerJoin("sessions", "sessions.id", "sessionId")
        .select(["rating.id", "rating.date", "sessionId", "type", "plannedMinutes"])
        .select(["status", "rpe", "minutes", "load"])
        .where("rating.teamId", "=", teamId)
        .where("athleteId", "=", athleteId)
        .where("rating.date", ">=", date)
        .where("rating.date", "<=", to)
        .where((eb) => eb("rating.date", ">", date).or("rating.id", ">", id))
        .orderBy("rating.date")
        .orderBy("rating.id")
        .limit(PAGE_RATINGS)
        .execute();
    let rows = await pageAfter({ date: from, id: "" });
    while (rows.length > 0) {
      yield rows.map(({ date, type, plannedMinutes, status, rpe, minutes, load, sessionId }) => [
        date,
        displayName,
        words.types[type],
        plannedMinutes,
        words.statuses[status],
        // Until it is rated, a row holds the planned minutes and a load of 0.
        ...(status === "rated" ? [rpe, minutes, load] : [null, null, null]),
        athleteId,
        sessionId,
        groups,
      ]);
      const last = rows[PAGE_RATINGS - 1];
      rows = last ? await pageAfter(last) : [];
    }
  },
};
