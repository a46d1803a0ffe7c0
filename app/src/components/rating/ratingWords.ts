import { LOAD_STATUSES, type SessionLoad } from "@athlete-monitor/domain/api/sessions";
import type { TFunction } from "i18next";
import { wordFor } from "../../locales/wordFor";

/** "Effort 7, 90 min", or "Did not take part" for no effort. */
export const givenWords = (t: TFunction, { rpe, minutes }: Pick<SessionLoad, "rpe" | "minutes">) =>
  rpe === null ? t("rating.skipped") : t("rating.given", { rpe, minutes });

/** What counts for a session, and whether staff entered it. */
export const standingWords = (t: TFunction, load: SessionLoad): string => {
  const rating = wordFor(LOAD_STATUSES, load.status, (status) =>
    status === "pending" ? t("rating.pending") : givenWords(t, load),
  );
  return load.isByStaff ? t("rating.byStaff", { rating }) : rating;
};
