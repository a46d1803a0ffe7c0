import type { Refusal } from "../../helpers/failures";
import type { SessionNotice, StaffWrite } from "../../storage/formats/outbox";

/** Unless `athletes` are given, it lists the athlete of a rating, with that rating. */
export const sessionNotice = (
  write: StaffWrite,
  reason: SessionNotice["reason"],
  athletes: SessionNotice["athletes"] = write.table === "staffRating"
    ? [{ ...write.athlete, rating: write.payload }]
    : [],
): SessionNotice => {
  const { id, date, teamId, table, updatedAt, session } = write;
  return { kind: "session", id, date, teamId, table, updatedAt, session, reason, athletes };
};

export const refusedNotice = (write: StaffWrite, { code, message }: Refusal): SessionNotice => ({
  ...sessionNotice(write, "refused"),
  refusal: { code, message },
});

/** Takes out the ratings that a deletion at `erasedAt` may have covered. The names stay. */
export const withoutErased = (
  notice: SessionNotice,
  erasedAt: string | null,
  presentIds: readonly string[] = [],
): SessionNotice =>
  erasedAt === null || notice.updatedAt > erasedAt
    ? notice
    : {
        ...notice,
        athletes: notice.athletes.map(({ rating, ...athlete }) =>
          presentIds.includes(athlete.athleteId) ? { ...athlete, rating } : athlete,
        ),
      };
