import { useState } from "react";
import type { RatingPayload } from "../../../storage/formats/outbox";
import type { ShownLoad, ShownSession } from "../../../sync/staff/shownSessions";
import { useStaffRating } from "../useStaffRating";

export interface Tap {
  load: ShownLoad;
  rating: RatingPayload;
  outcome: "saving" | "saved" | "failed";
  error?: unknown;
}

/** Each athlete's latest tap, oldest first, and how its save went. The next name does not wait for the disk. */
export const useTaps = (session: ShownSession) => {
  const saveRating = useStaffRating(session);
  const [taps, setTaps] = useState<Tap[]>([]);

  const save = (load: ShownLoad, rating: RatingPayload) => {
    const tap: Tap = { load, rating, outcome: "saving" };
    const settle = (end: Pick<Tap, "outcome" | "error">) =>
      setTaps((all) => all.map((one) => (one === tap ? { ...tap, ...end } : one)));
    setTaps((all) => [...all.filter((one) => one.load.id !== load.id), tap]);
    saveRating(load, rating).then(
      () => settle({ outcome: "saved" }),
      (error: unknown) => settle({ outcome: "failed", error }),
    );
  };
  const forgetFailures = () => setTaps((all) => all.filter(({ outcome }) => outcome !== "failed"));
  return { taps, save, forgetFailures };
};
