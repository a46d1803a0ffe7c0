import type { SessionLoad } from "@athlete-monitor/domain/api/sessions";
import { hasValues } from "../helpers/hasValues";
import type { RatingPayload } from "../storage/formats/outbox";

/** Whether this rating is the one that counts for the load. */
export const holdsRating = (load: SessionLoad, rating: RatingPayload): boolean =>
  hasValues(load, "skipped" in rating ? { status: "skipped" } : rating);
